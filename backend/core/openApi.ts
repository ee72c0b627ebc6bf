import type Joi from 'joi';

import { version } from '../package.json';
import type { Route } from './route';
import { id, shape, wireError } from './schemas';

interface JsonSchema {
  type?: string | string[];
  enum?: unknown[];
  properties?: Record<string, object>;
  required?: string[];
}

/** A field with a default may be left out of an input, and is always in an output. */
type Side = 'input' | 'output';

function jsonSchema(schema: Joi.Schema, side: Side = 'input'): JsonSchema {
  const fromJoi = schema['~standard'].jsonSchema[side]({ target: 'draft-2020-12' });
  return JSON.parse(JSON.stringify(fromJoi), (key, node: JsonSchema | null) => {
    // A client made from this document must go on working when an answer gains a field.
    if (key === 'additionalProperties' && side === 'output') return undefined;
    // Joi gives a choice that may be null the type "null", yet leaves null out of its values.
    if (node?.enum && node.type?.includes('null')) return { ...node, enum: [...node.enum, null] };
    return node;
  });
}

const content = (side: Side, json: Joi.Schema | undefined, fileTypes: string[] = []) => ({
  ...(json && { 'application/json': { schema: jsonSchema(json, side) } }),
  ...Object.fromEntries(fileTypes.map((type) => [type, {}])),
});

function parameters({ path, query }: Route) {
  const { properties = {}, required = [] } = query ? jsonSchema(query) : {};
  return [
    ...(path.includes(':id')
      ? [{ in: 'path', name: 'id', required: true, schema: jsonSchema(id) }]
      : []),
    ...Object.entries(properties).map(([name, schema]) => ({
      in: 'query',
      name,
      required: required.includes(name),
      schema,
    })),
  ];
}

function operation(route: Route) {
  const { access, summary, accepts, answer, produces } = route;
  const body = route.documentedBody ?? route.body;
  const isOffice = access === 'office';
  return {
    summary,
    tags: [isOffice ? 'Office' : route.path.startsWith('/v1/') ? 'Driver' : 'Service'],
    security: access === 'public' ? [] : [{ [isOffice ? 'officeKey' : 'driverToken']: [] }],
    parameters: parameters(route),
    requestBody: body && {
      required: true,
      content: content('input', accepts ? undefined : body, accepts),
    },
    responses: {
      [route.status ?? 200]: { description: 'Done', content: content('output', answer, produces) },
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

export function describeApi(routes: Route[]) {
  const paths: Record<string, object> = {};
  for (const route of routes) {
    const path = route.path.replace(':id', '{id}');
    paths[path] = { ...paths[path], [route.method]: operation(route) };
  }
  const bearer = { type: 'http', scheme: 'bearer' };
  return {
    openapi: '3.1.0',
    info: { title: 'Binnacle API', version },
    paths,
    components: {
      securitySchemes: { driverToken: bearer, officeKey: bearer },
      responses: {
        Error: {
          description: 'The message names the cause',
          content: content('output', shape({ error: wireError })),
        },
      },
    },
  };
}
