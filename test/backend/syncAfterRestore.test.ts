import { startLoopbackBackend, type LoopbackBackend } from '../../dev/server/loopbackBackend';
import { startOwnPostgres, type OwnPostgres } from '../../dev/server/ownPostgres';
import { apiClient } from '../support/apiClient';
import { createCompany } from '../support/company';
import { keptLog } from '../support/keptLog';
import { waitUntil } from '../support/waitUntil';
import { signInDriver } from '../support/wireDriver';

let postgres: OwnPostgres, backend: LoopbackBackend;
beforeAll(async () => {
  postgres = await startOwnPostgres();
  backend = await startLoopbackBackend({ databaseUrl: postgres.url, log: keptLog() });
});
afterAll(async () => {
  await backend?.close();
  await postgres.close();
});

const isBack = () =>
  waitUntil(async () => (await apiClient(backend).get('/health')).status === 200);

async function driverAtWork() {
  const company = await createCompany(backend);
  const [{ email, password }, lorry] = [await company.addDriver(), await company.addVehicle()];
  const driver = await signInDriver(backend, { email, password });
  await driver.scans(lorry);
  return { driver, first: await driver.pull(), addTask: () => company.addTask(lorry) };
}

test.each(['fast', 'immediate'] as const)('a cursor outlives a restart (%s)', async (mode) => {
  const { driver, first, addTask } = await driverAtWork();
  await postgres.restart(mode).then(isBack);
  const { id } = await addTask();
  const { reset, restored, databaseId, changed } = await driver.pull(first.cursor);
  expect([reset, restored, databaseId]).toEqual([false, false, first.databaseId]);
  expect(changed).toEqual({ tasks: [expect.objectContaining({ id })] });
});

test('pg_restore gives the database another id, and a phone one full copy', async () => {
  const { driver, first } = await driverAtWork();
  await postgres.run('pg_dump', '-Fc', '-f', 'dump', postgres.url);
  await postgres.run(
    'psql',
    '-c',
    'drop schema public cascade; create schema public',
    postgres.url,
  );
  await postgres.run('pg_restore', '-d', postgres.url, 'dump');

  const page = await driver.pull(first.cursor);
  expect(page).toMatchObject({ reset: true, restored: true, changed: { shifts: [{}] } });
  expect(page.databaseId).not.toBe(first.databaseId);
  expect(await driver.pull(page.cursor)).toMatchObject({ reset: false, restored: false });
});

test('so does the promotion that ends a point-in-time recovery or a fail-over', async () => {
  const { driver, first } = await driverAtWork();
  await postgres.failOver().then(isBack);
  const page = await driver.pull(first.cursor);
  expect([page.restored, page.databaseId === first.databaseId]).toEqual([true, false]);
});

test('files put back as they were are noticed, however much is written afterwards', async () => {
  const { driver, first, addTask } = await driverAtWork();
  const rewind = await postgres.copyFiles();
  await isBack().then(addTask);
  const { cursor } = await driver.pull(first.cursor);

  await rewind().then(isBack);
  const added = [await addTask(), await addTask()].map(({ id }) => ({ id }));
  const fullCopy = { reset: true, restored: true, changed: { tasks: added } };
  // The first answer may never reach the phone.
  expect(await driver.pull(cursor)).toMatchObject(fullCopy);
  const page = await driver.pull(cursor);
  expect(page).toMatchObject(fullCopy);
  const signedInAgain = await signInDriver(backend, driver.login);
  expect(await signedInAgain.pull(cursor)).toMatchObject(fullCopy);
  expect(await driver.pull(page.cursor)).toMatchObject({ reset: false, restored: false });
});
