import type Joi from 'joi';

import { officeRoute } from './route';
import { instant, pageOf, pageQuery, shape } from './schemas';
import type { Table } from './table';

/** Query parameters: each with its schema and the SQL condition that it fills. */
type Parameters = Record<string, [schema: Joi.Schema, condition: string]>;

interface ListSpec {
  summary: string;
  record: Joi.Schema;
  parameters?: Parameters;
}

type Path = `/v1/office/${string}`;

export function listRoute<T extends { id: string }>(path: Path, table: Table<T>, spec: ListSpec) {
  const parameters = Object.entries(spec.parameters ?? {});
  return officeRoute(`GET ${path}`, {
    summary: spec.summary,
    query: shape<Record<string, string | undefined>>({
      ...Object.fromEntries(
        parameters.map(([name, [schema]]) => [name, schema.empty('').optional()]),
      ),
      ...pageQuery,
    }),
    answer: pageOf(spec.record),
    handle({ scope, query }) {
      const filters = parameters.map(([name, [, condition]]) => [condition, query[name]]);
      return table.page(scope, query.cursor, Object.fromEntries(filters));
    },
  });
}

export function getRoute<T extends { id: string }>(
  path: Path,
  table: Table<T>,
  record: Joi.Schema,
) {
  return officeRoute(`GET ${path}`, {
    summary: `Read one ${table.noun}`,
    answer: record,
    handle: ({ scope, id }) => table.get(scope, id),
  });
}

export const periodOf = (column: string): Parameters => ({
  from: [instant.description('At or after this time'), `r.${column} >= ?`],
  to: [instant.description('Before this time'), `r.${column} < ?`],
});
