import type Joi from 'joi';

import { notFound } from './errors';
import { periodQuery } from './period';
import { officeRoute } from './route';
import { pageOf, pageQuery, shape } from './schemas';
import { ifGiven, type Table } from './table';

/** Query parameters: each with its schema and the SQL condition that it fills. */
type Parameters = Record<string, [schema: Joi.Schema, condition: string]>;

interface ListSpec {
  summary: string;
  forWeighbridges?: boolean;
  record: Joi.Schema;
  parameters?: Parameters;
}

type Path = `/v1/office/${string}`;

export function listRoute<T extends { id: string }>(path: Path, table: Table<T>, spec: ListSpec) {
  const parameters = Object.entries(spec.parameters ?? {});
  return officeRoute(`GET ${path}`, {
    summary: spec.summary,
    forWeighbridges: spec.forWeighbridges,
    query: shape<Record<string, string | undefined>>({
      ...Object.fromEntries(
        parameters.map(([name, [schema]]) => [name, schema.empty('').optional()]),
      ),
      ...pageQuery,
    }),
    answer: pageOf(spec.record),
    handle({ scope, query }) {
      const filters = parameters.map(([name, [, condition]]) => [condition, query[name]]);
      return table.page(scope, query.cursor, ifGiven(Object.fromEntries(filters)));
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
    async handle({ scope, id }) {
      const [found] = await table.withIds(scope, [id]);
      if (!found) throw notFound(table.noun);
      return found;
    },
  });
}

export const periodOf = (column: string): Parameters => ({
  from: [periodQuery.from, `r.${column} >= ?`],
  to: [periodQuery.to, `r.${column} < ?`],
});
