import { createPool } from '../../backend/core/database';

interface DemoState {
  /** The backend keeps only a hash of the office key, and the desk needs the key itself. */
  company?: { companyId: string; officeKey: string };
  /** Records made after the desk moved the clock would be in the future without this. */
  clockAheadMs?: number;
}

/** What one run of the demo leaves for the next. It lives and goes with the demo's database. */
export async function openDemoState(databaseUrl: string) {
  const pool = createPool(databaseUrl, 1);
  await pool.query(`
    create schema if not exists demo;
    create table if not exists demo.state (name text primary key, value jsonb not null)`);
  const { rows } = await pool.query('select name, value from demo.state');

  return {
    ...(Object.fromEntries(rows.map(({ name, value }) => [name, value])) as DemoState),
    async save<Name extends keyof DemoState>(name: Name, value: DemoState[Name]) {
      await pool.query(
        'insert into demo.state values ($1, $2) on conflict (name) do update set value = $2',
        [name, JSON.stringify(value)],
      );
    },
    close: () => pool.end(),
  };
}
