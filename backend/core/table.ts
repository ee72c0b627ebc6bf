import type { Instant } from '../../domain/time';
import type { Write } from './companyWrite';
import type { Scope } from './context';
import { isUniqueViolation } from './database';
import { HttpRefusal, invalid, notFound } from './errors';

const PAGE_SIZE = 200;

export interface Page<T> {
  items: T[];
  next: string | null;
}

/** A record with the operator who made it. */
export type Authored<T> = T & { operatorId: string };

type FilterValue = string | number | boolean | readonly string[];

/** SQL conditions on the row `r`, each with the value for its `?`. */
export type Filters = Record<string, FilterValue>;

/** Whoever asks for an operator's record by its id must say whose it may be. */
type Owner<T> = T extends { operatorId: string } ? [owner: Filters] : [owner?: Filters];

/** Values for some of a row's columns and nothing else, spread or not. Undefined leaves one be. */
type Columns<Row, F> = F & Partial<Row> & Record<Exclude<keyof F, keyof Row>, never>;

interface TableSpec<T> {
  name: string;
  noun: string;
  /** Fields that are plain columns. */
  columns: (keyof T & string)[];
  /** Fields that are SQL expressions on the row `r`. */
  computed?: Record<string, string>;
  /** The time column by which lists run, oldest first. */
  orderBy: string;
  /** The message for a row that breaks a unique constraint. */
  clash?: string;
  finish?(row: T, now: Instant): T;
}

const IN_COMPANY = 'r.company_id = $1';
/** The same in a form that no index serves, so that no plan looks for an id among a company's rows. */
const FOUND_IN_COMPANY = 'r.company_id is not distinct from $1';

const columnOf = (field: string) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const given = (values: object) => Object.entries(values).filter(([, value]) => value !== undefined);

/** Reads and writes of one kind of record, always within one company. `Row` is what it stores. */
export function defineTable<T extends { id: string }, Row = T>(spec: TableSpec<T>) {
  const { name, noun, orderBy, finish } = spec;
  const selection = [
    ...spec.columns.map((field) => `r.${columnOf(field)} as "${field}"`),
    ...Object.entries(spec.computed ?? {}).map(([field, sql]) => `(${sql}) as "${field}"`),
  ].join(', ');

  async function select(scope: Scope, filters: Filters, company = IN_COMPANY, limit?: number) {
    const { companyId, now } = scope;
    const conditions = Object.entries({ [company]: companyId, ...filters });
    const where = conditions.map(([text], index) => `(${text.replaceAll('?', `$$${index + 1}`)})`);
    const rows = await scope.sql.rows<T>(
      `select ${selection} from ${name} r where ${where.join(' and ')}
       order by r.${orderBy}, r.id limit ${limit ?? 'all'}`,
      conditions.map(([, value]) => value),
    );
    return finish ? rows.map((row) => finish(row, now)) : rows;
  }

  const all = (scope: Scope, filters: Filters) => select(scope, filters);

  const withIds = (scope: Scope, ids: string[]) =>
    select(scope, { 'r.id = any(?::uuid[])': ids }, FOUND_IN_COMPANY);

  async function find(scope: Scope, id: string, ...[owner]: Owner<T>): Promise<T | undefined> {
    return (await select(scope, { 'r.id = ?': id, ...owner }, FOUND_IN_COMPANY))[0];
  }

  async function get(scope: Scope, id: string, ...owner: Owner<T>): Promise<T> {
    const record = await find(scope, id, ...owner);
    if (!record) throw notFound(noun);
    return record;
  }

  async function page(
    scope: Scope,
    cursor: string | undefined,
    filters?: Filters,
  ): Promise<Page<T>> {
    const afterCursor = `(r.${orderBy}, r.id) > (select ${orderBy}, id from ${name} where company_id = $1 and id = ?)`;
    const wanted = { ...filters, ...ifGiven({ [afterCursor]: cursor }) };
    const rows = await select(scope, wanted, IN_COMPANY, PAGE_SIZE + 1);
    if (cursor && rows.length === 0 && (await withIds(scope, [cursor])).length === 0) {
      throw invalid('"cursor" must be the "next" of an earlier page of this list.');
    }
    const items = rows.slice(0, PAGE_SIZE);
    return { items, next: rows.length > PAGE_SIZE ? items.at(-1)!.id : null };
  }

  async function change(write: Write, statement: string, values: unknown[]): Promise<T> {
    const [row] = await write.sql
      .rows<T>(`${statement} returning ${selection}`, values)
      .catch((error: unknown) => {
        if (!isUniqueViolation(error)) throw error;
        throw new HttpRefusal(409, 'already_exists', spec.clash ?? `Another ${noun} has this id.`);
      });
    if (!row) throw notFound(noun);
    return finish ? finish(row, write.now) : row;
  }

  function insert<F>(write: Write, fields: Columns<Row, F>): Promise<T> {
    const entries = given({ ...fields, companyId: write.companyId });
    const columns = entries.map(([field]) => columnOf(field));
    const slots = entries.map((_, index) => `$${index + 1}`);
    const values = entries.map(([, value]) => value);
    return change(write, `insert into ${name} as r (${columns}) values (${slots})`, values);
  }

  function update<F>(write: Write, id: string, fields: Columns<Row, F>): Promise<T> {
    // The id makes an edit of nothing a valid statement.
    const entries = given({ ...fields, id });
    const assignments = entries.map(([field], index) => `${columnOf(field)} = $${index + 3}`);
    return change(
      write,
      `update ${name} r set ${assignments} where ${FOUND_IN_COMPANY} and id = $2`,
      [write.companyId, id, ...entries.map(([, value]) => value)],
    );
  }

  /** Adds or replaces one or more rows by their ids, in one statement. All give the same fields. */
  async function saveAll<F>(write: Write, rows: Columns<Row, F>[]): Promise<T[]> {
    const owned = rows.map((row) => ({ ...row, companyId: write.companyId }));
    const names = new Map(given(owned[0]!).map(([field]) => [field, columnOf(field)]));
    const records = owned.map((row) =>
      Object.fromEntries(given(row).map(([field, value]) => [names.get(field), value])),
    );
    const columns = [...names.values()];
    const saved = await write.sql.rows<T>(
      `insert into ${name} as r (${columns})
       select ${columns} from json_populate_recordset(null::${name}, $1)
       on conflict (id) do update set ${columns.map((column) => `${column} = excluded.${column}`)}
       where r.company_id = excluded.company_id returning ${selection}`,
      [JSON.stringify(records)],
    );
    return finish ? saved.map((row) => finish(row, write.now)) : saved;
  }

  return { noun, all, withIds, find, get, page, insert, update, saveAll };
}

export type Table<T extends { id: string }> = Omit<
  ReturnType<typeof defineTable<T>>,
  'insert' | 'update' | 'saveAll'
>;

export const ownedBy = (operatorId: string) => ({ 'r.operator_id = ?': operatorId });

/** For the office, and for a record whose id did not come from the caller. */
export const ANY_OWNER: Filters = {};

/** For filters that a caller may leave out. */
export const ifGiven = (filters: Partial<Filters>): Filters => Object.fromEntries(given(filters));
