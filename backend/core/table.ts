import type { Instant } from '../../domain/time';
import type { Write } from './companyWrite';
import type { Scope } from './context';
import { arrayOf, isUniqueViolation, type Sql } from './database';
import { HttpRefusal, invalid, notFound } from './errors';

const PAGE_SIZE = 200;

export interface Page<T> {
  items: T[];
  next: string | null;
}

/** A record with the operator who made it. */
export type Authored<T> = T & { operatorId: string };

/** SQL conditions on the row `r`, each with the value for its `?`. Undefined leaves one out. */
export type Filters = Record<string, unknown>;

/** Values by field name. Undefined leaves one out. */
type Fields = object;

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

const columnOf = (field: string) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const given = (values: object) => Object.entries(values).filter(([, value]) => value !== undefined);

/** Reads and writes of one kind of record, always within one company. */
export function defineTable<T extends { id: string }>(spec: TableSpec<T>) {
  const { name, noun, orderBy, finish } = spec;
  const selection = [
    ...spec.columns.map((field) => `r.${columnOf(field)} as "${field}"`),
    ...Object.entries(spec.computed ?? {}).map(([field, sql]) => `(${sql}) as "${field}"`),
  ].join(', ');

  async function select(scope: Scope, run: Sql['rows'], filters: Filters, limit?: number) {
    const { companyId, now } = scope;
    const conditions = given({ 'r.company_id = ?': companyId, ...filters });
    const where = conditions.map(([text], index) => `(${text.replaceAll('?', `$$${index + 1}`)})`);
    const rows = await run<T>(
      `select ${selection} from ${name} r where ${where.join(' and ')}
       order by r.${orderBy}, r.id limit ${limit ?? 'all'}`,
      conditions.map(([, value]) => value),
    );
    return finish ? rows.map((row) => finish(row, now)) : rows;
  }

  const all = (scope: Scope, filters: Filters) => select(scope, scope.sql.rows, filters);

  const withIds = (scope: Scope, ids: string[]) =>
    all(scope, { [`r.id = any(${arrayOf('uuid', '?')})`]: ids });

  async function find(scope: Scope, id: string, filters?: Filters): Promise<T | undefined> {
    return (await all(scope, { 'r.id = ?': id, ...filters }))[0];
  }

  async function get(scope: Scope, id: string, filters?: Filters): Promise<T> {
    const record = await find(scope, id, filters);
    if (!record) throw notFound(noun);
    return record;
  }

  async function page(
    scope: Scope,
    cursor: string | undefined,
    filters?: Filters,
  ): Promise<Page<T>> {
    const afterCursor = `(r.${orderBy}, r.id) > (select ${orderBy}, id from ${name} where company_id = $1 and id = ?)`;
    const wanted = { ...filters, [afterCursor]: cursor };
    const rows = await select(scope, scope.sql.search, wanted, PAGE_SIZE + 1);
    if (cursor && rows.length === 0 && !(await find(scope, cursor))) {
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

  function insert(write: Write, fields: Fields): Promise<T> {
    const entries = given({ ...fields, companyId: write.companyId });
    const columns = entries.map(([field]) => columnOf(field));
    const slots = entries.map((_, index) => `$${index + 1}`);
    const values = entries.map(([, value]) => value);
    return change(write, `insert into ${name} as r (${columns}) values (${slots})`, values);
  }

  function update(write: Write, id: string, fields: Fields): Promise<T> {
    const entries = given(fields);
    if (entries.length === 0) return get(write, id);
    const assignments = entries.map(([field], index) => `${columnOf(field)} = $${index + 3}`);
    return change(write, `update ${name} r set ${assignments} where company_id = $1 and id = $2`, [
      write.companyId,
      id,
      ...entries.map(([, value]) => value),
    ]);
  }

  return { noun, all, withIds, find, get, page, insert, update };
}

export type Table<T extends { id: string }> = ReturnType<typeof defineTable<T>>;

export const ownedBy = (operatorId: string) => ({ 'r.operator_id = ?': operatorId });
