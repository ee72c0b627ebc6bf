import { toInstant } from '../../domain/time';
import { fixAt } from '../backend/samples';
import { apiClient, type Target } from '../support/apiClient';
import { listen, type Listener } from '../support/listener';
import { waitUntil } from '../support/waitUntil';
import { startLoad } from './load';
import { productionForTests, type DriverAtWork, type RunningServer } from './production';

const production = productionForTests();
/** The driver is on the first server, which the faults hit, and the office on the second. */
let first: RunningServer, second: RunningServer;
let work: DriverAtWork, office: Listener, load: ReturnType<typeof startLoad>;

beforeAll(async () => {
  // Together, on an empty database: both have the schema to make.
  [first, second] = await Promise.all([production.behindProxy(), production.behindProxy()]);
});

beforeEach(async () => {
  if (first.child.killed) first = await production.behindProxy({ PORT: `${first.port}` });
  work = await production.driverAtWork(first);
  office = await listen(second, work.officeKey);
});

afterEach(() => load?.abandon());

const column = async (query: string, value: string) =>
  (await production.sql(query, [value])).flatMap(Object.values).sort();

async function expectNothingLost() {
  const { tickets, fixes } = await load.finish();
  expect(await column('select id from tickets where company_id = $1', work.companyId)).toEqual(
    tickets.sort(),
  );
  expect(
    await column('select at from position_fixes where session_id = $1', work.sessionId),
  ).toEqual(fixes.sort());
}

async function expectLiveBothWays(driversServer: Target, phone: Listener) {
  const fields = {
    assignedVehicleId: work.vehicleId,
    type: 'skip_delivery',
    customerName: 'Wharf Café',
    address: '2 Dock Street',
  };
  const task = await apiClient(second, work.officeKey).post('/v1/office/tasks', fields);
  await phone.hears('task:upsert', { id: task.data.id });

  const at = toInstant(Date.now());
  await apiClient(driversServer, work.driver.token).post('/v1/fixes', {
    vehicleSessionId: work.sessionId,
    fixes: [fixAt(at)],
  });
  await office.hears('fleet:positions', { vehicleId: work.vehicleId, at });
}

const cutDatabaseConnections = () =>
  production.sql(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'binnacle' and pid <> pg_backend_pid()`);

test('a driver on one server and the office on another hear each other', async () => {
  await expectLiveBothWays(first, await listen(first, work.driver.token));
});

test('database connections cut under load lose nothing, and both servers recover', async () => {
  const phone = await listen(first, work.driver.token);
  load = startLoad(() => first, work);
  for (let cuts = 0; cuts < 5; cuts += 1) {
    await load.makesProgress();
    await cutDatabaseConnections();
  }
  await load.makesProgress();
  await expectNothingLost();
  expect(load.failures).toContain(500);

  // Each server says when it hears the others again, since events may have been missed.
  await waitUntil(async () => {
    const listening = await production.sql(
      "select from pg_stat_activity where datname = current_database() and query like 'LISTEN%' and state = 'idle'",
    );
    return listening.length === 2;
  });
  await Promise.all([phone.hears('sync:hint'), office.hears('sync:hint')]);
  await expectLiveBothWays(first, phone);
});

test('a revocation that a server did not hear drops its socket once it hears again', async () => {
  const phone = await listen(first, work.driver.token);
  await production.sql('update sign_ins set revoked_at = now() where operator_id = $1', [
    work.driver.id,
  ]);
  const onFirst = await listen(first, work.officeKey);
  await cutDatabaseConnections();

  await Promise.all([onFirst.hears('sync:hint'), office.hears('sync:hint'), phone.dropped()]);
  expect(phone.events).toEqual([]);
});

test('a server killed under load loses nothing, and the other carries on', async () => {
  const phone = await listen(first, work.driver.token);
  load = startLoad(() => (first.child.killed ? second : first), work);
  await load.makesProgress();

  first.child.kill('SIGKILL');

  await load.makesProgress();
  await expectNothingLost();
  expect(load.failures).toContain('no answer');
  await phone.dropped();
  await expectLiveBothWays(second, await listen(second, work.driver.token));
});

test('SIGTERM lets requests under way finish, with their events, and takes no more', async () => {
  const { companyId, sessionId, driver } = work;
  const phone = await listen(first, driver.token);
  load = startLoad(() => (first.child.exitCode === null ? first : second), work);
  await load.makesProgress();
  await production.sql('select pg_advisory_lock(hashtextextended($1, 0))', [companyId]);
  const held = driver.attempt('session.odometer', { sessionId, startOdometer: 777 });
  await driver.pull();

  first.child.kill('SIGTERM');

  await phone.dropped();
  await waitUntil(() => load.failures.length > 0);
  await production.sql('select pg_advisory_unlock_all()');
  expect((await held).status).toBe('applied');
  await office.hears('fleet:session', { startOdometer: 777 });
  expect(await first.ended).toMatchObject({ code: 0, stderr: '' });
  await expectNothingLost();
  expect(new Set(load.failures)).toEqual(new Set(['no answer']));
});
