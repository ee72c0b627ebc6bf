import { stringify } from 'csv-stringify/sync';
import Joi from 'joi';

import { periodQuery, refuseIfLongerThan, type Period } from './period';
import { FileAnswer, officeRoute, type Call } from './route';
import { oneOf, pageOf, shape } from './schemas';

const PAGE_SIZE = 10_000;

export interface Slice {
  offset: number;
  limit: number;
}

interface ReportSpec<Row, Filters> {
  summary: string;
  /** Its fields are also the CSV's columns, in order. */
  row: Joi.ObjectSchema<Row>;
  /** Query parameters beside `from` and `to`. */
  filters: Record<keyof Filters, Joi.Schema>;
  longestDays: number;
  /** In a fixed order. */
  rows(call: Call<'office', unknown, Filters & Period>, slice: Slice): Promise<Row[]>;
}

/** The byte order mark tells a spreadsheet that it is UTF-8, and no cell can start a formula. */
const asCsv = (rows: unknown[], columns: string[], isStart: boolean) =>
  stringify(rows, {
    columns,
    header: isStart,
    bom: isStart,
    record_delimiter: 'windows',
    quoted_string: true,
    escape_formulas: true,
    cast: {
      object: (list) => ({ value: Object.values(list).join('; '), quoted: true }),
      number: (value) => ({ value: String(value), escape_formulas: false }),
      boolean: String,
    },
  });

/** A report on a period: a list like any other, or whole as CSV. */
export function reportRoute<Row, Filters>(
  path: `/v1/office/${string}`,
  spec: ReportSpec<Row, Filters>,
) {
  type Query = Filters & Period & { format: 'json' | 'csv'; cursor: number };
  const columns = Object.keys(spec.row.describe().keys);

  async function* wholeAsCsv(call: Call<'office', unknown, Query>, firstRows: Row[]) {
    let rows = firstRows;
    yield asCsv(rows, columns, true);
    for (let offset = PAGE_SIZE; rows.length === PAGE_SIZE; offset += PAGE_SIZE) {
      rows = await spec.rows(call, { offset, limit: PAGE_SIZE });
      yield asCsv(rows, columns, false);
    }
  }

  return officeRoute(`GET ${path}`, {
    summary: `${spec.summary}, for up to ${spec.longestDays} days`,
    query: shape<Query>({
      ...spec.filters,
      ...periodQuery,
      format: oneOf(['json', 'csv']).empty('').default('json'),
      cursor: Joi.number()
        .integer()
        .min(0)
        .empty('')
        .default(0)
        .description('The "next" of the page before'),
    }),
    answer: pageOf(spec.row),
    produces: ['text/csv'],
    async handle(call) {
      const { format, cursor } = call.query;
      refuseIfLongerThan(spec.longestDays, call.query);
      const offset = format === 'csv' ? 0 : cursor;
      const items = await spec.rows(call, { offset, limit: PAGE_SIZE });
      if (format === 'csv')
        return new FileAnswer('text/csv', wholeAsCsv(call, items), `${path.split('/').at(-1)}.csv`);
      return { items, next: items.length === PAGE_SIZE ? String(offset + PAGE_SIZE) : null };
    },
  });
}
