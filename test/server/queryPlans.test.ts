import { createPool, PLAN_ONCE, type Sql, sqlOn } from '../../backend/core/database';
import { migrate } from '../../backend/core/migrate';
import { sha256 } from '../../backend/core/tokens';
import { findTokenHolders } from '../../backend/modules/auth/auth.model';
import { vehiclesInDoubt, whereaboutsOf } from '../../backend/modules/fleet/fleet.model';
import { beginPull } from '../../backend/modules/sync/sync.model';
import { vehicles } from '../../backend/modules/vehicles/vehicles.model';
import {
  type Driver,
  seedCompany,
  seedOpenSessions,
  seedPastSessions,
} from '../../bench/server/seed';
import { createScratchDatabase } from '../../dev/server/databases';
import { HOUR, toInstant } from '../../domain/time';

const now = Date.now();
let database: Awaited<ReturnType<typeof createScratchDatabase>>;
let pool: ReturnType<typeof createPool>, tokenPool: typeof pool, driver: Driver;

// Statistics and the kept plan date from a night with nothing open. Then the whole fleet starts.
beforeAll(async () => {
  database = await createScratchDatabase();
  await migrate(database.url);
  pool = createPool(database.url, 1);
  tokenPool = createPool(database.url, 1, undefined, PLAN_ONCE);
  const sql = sqlOn(pool);
  const { drivers } = await seedCompany(sql, 300);
  await seedPastSessions(sql, drivers, now, 10);
  await pool.query('analyze');
  await findTokenHolders(sqlOn(tokenPool, { prepared: true }), []);

  await seedOpenSessions(sql, drivers, now - HOUR);
  await pool.query(
    `insert into session_positions (session_id, company_id, oldest_at, trail, doubted)
     select id, company_id, start_at, json_build_array(json_build_object('at', start_at)), false
     from vehicle_sessions where end_at is null`,
  );
  driver = drivers.at(-1)!;
});
afterAll(() => Promise.all([pool.end(), tokenPool.end()]).then(database.drop));

const stepsOf = (step) => [step, ...(step.Plans ?? []).flatMap(stepsOf)];

/** The sessions, shifts and positions that a statement reads only to throw away. */
async function rowsPassedOver(on: typeof pool, statement: string, values?: unknown[]) {
  const { rows } = await on.query(`explain (analyze, format json) ${statement}`, values);
  return stepsOf(rows[0]['QUERY PLAN'][0].Plan)
    .filter((step) => /session|shift/.test(step['Relation Name']))
    .reduce((sum, step) => sum + (step['Rows Removed by Filter'] ?? 0), 0);
}

const scopeOn = (sql: Sql) => ({ sql, companyId: driver.companyId, now: toInstant(now) });

test.each<[string, (sql: Sql) => Promise<unknown>]>([
  ["a vehicle's holder", (sql) => vehicles.withIds(scopeOn(sql), [driver.vehicleId])],
  ["a vehicle's position", (sql) => whereaboutsOf(sql, [driver.vehicleId])],
  ["a driver's shift", (sql) => beginPull(scopeOn(sql), driver, 0)],
  ['the silent vehicles', (sql) => vehiclesInDoubt(sql, toInstant(now))],
])('in the morning, finding %s goes straight to its rows', async (_what, read) => {
  const counts: number[] = [];
  await read({
    rows: async (text, values) => (counts.push(await rowsPassedOver(pool, text, values)), []),
  });
  expect(counts).toEqual([0]);
});

test('in the morning, so does checking a token', async () => {
  const hash = `decode('${sha256(driver.token).toString('hex')}', 'hex')`;
  const [{ name }] = (await tokenPool.query('select name from pg_prepared_statements')).rows;
  expect(await rowsPassedOver(tokenPool, `execute "${name}"(array[${hash}])`)).toBe(0);
});
