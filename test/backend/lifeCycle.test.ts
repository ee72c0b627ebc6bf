import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { inTransaction, type Sql } from '../../backend/core/database';
import { eraseDriver } from '../../backend/modules/driverData/driverData.erase';
import { exportDriver, ROWS_ON_DRIVER } from '../../backend/modules/driverData/driverData.export';
import { housekeeping } from '../../backend/modules/registry';
import { DAY } from '../../domain/time';
import { asType, refusal } from '../support/apiClient';
import { waitUntil } from '../support/waitUntil';
import { fixAt, JPEG, LEEDS, newTicket, photoOf, signatureFor } from './samples';
import { backendForTests, today, type Company } from './testBackend';

const backend = backendForTests();
let company: Company;
let days = 0;
beforeEach(async () => {
  company = await backend.addCompany();
});

const asAdmin = <T>(work: (sql: Sql) => Promise<T>) => inTransaction(backend.context.pool, work);
const tables = async () =>
  (await backend.sql("select tablename from pg_tables where schemaname = 'public' order by 1")).map(
    ({ tablename }) => tablename,
  );

async function tablesHolding(text: string) {
  const holding = [];
  for (const table of await tables()) {
    const found = await backend.sql(`select from ${table} r where strpos(r::text, $1) > 0`, [text]);
    if (found.length > 0) holding.push(table);
  }
  return holding;
}

async function keepHouseAfter(ms: number) {
  backend.advance(ms);
  for (const job of housekeeping) await job(backend.context);
}

/** Everything that the driver records is at a longitude of their own, which can be searched for. */
async function dayOf(name: string) {
  const here = { lat: LEEDS.lat, lng: Number(`-1.54713579${(days += 1)}1`) };
  const [driver, vehicle] = [await company.signedInDriver(name), await company.addVehicle()];
  const { id: taskId } = await company.addTask(vehicle, LEEDS);
  const { sessionId, shiftId } = await driver.scans(vehicle, today('08:00'));
  const fixes = ['08:01', '08:02', '08:03'].map((time, index) => ({
    ...fixAt(today(time)),
    lat: here.lat + index / 200,
    lng: here.lng,
    speedKmh: 33,
  }));
  await driver.http.post('/v1/fixes', { vehicleSessionId: sessionId, fixes });
  const photo = { ...photoOf('task', taskId), ...here };
  await driver.does('photo.add', photo);
  await driver.http.put(`/v1/photos/${photo.photoId}/file`, JPEG, asType('image/jpeg'));
  await driver.does('bin.scan', {
    scanId: crypto.randomUUID(),
    taskId,
    chipCode: '00AB12',
    ...here,
  });
  await driver.does('signature.add', signatureFor(taskId));
  await driver.does('task.complete', { taskId, ...here });
  await driver.does('ticket.create', { ...newTicket(taskId), ...here });
  await driver.attempt('ticket.create', {
    ...newTicket(),
    ...here,
    category: 'gossip',
    notes: JSON.stringify(here),
  });
  await driver.does('shift.end', { shiftId });
  await company.office.patch(`/shifts/${shiftId}`, {
    reason: `${name} left early`,
    clockOut: today('17:00'),
  });

  const { office } = company;
  const companyRecords = async () => ({
    distanceM: (await office.get(`/sessions/${sessionId}`)).distanceM,
    workedMinutes: (await office.get(`/shifts/${shiftId}`)).workedMinutes,
    status: (await office.get(`/tasks/${taskId}`)).status,
    signatures: await office.list('/signatures', { taskId }),
    chips: (await office.list('/bin-scans', { taskId })).map(({ chipCode }) => chipCode),
    notes: (await office.list('/tickets', { taskId })).map(({ notes }) => notes),
  });
  const photoFile = () => company.http.get(`/v1/office/photos/${photo.photoId}/file`);
  return {
    driver,
    place: String(here.lng),
    photoId: photo.photoId,
    photoFile,
    companyRecords,
    before: await companyRecords(),
  };
}

test('nothing is deleted until a company sets a retention, which then covers every place', async () => {
  const { place, photoFile, companyRecords, before } = await dayOf('Driver One');
  const holding = await tablesHolding(place);
  expect(holding).toEqual(
    expect.arrayContaining([
      'applied_changes',
      'bin_scans',
      'photos',
      'position_fixes',
      'refused_work',
      'task_steps',
      'tickets',
    ]),
  );
  await (
    await backend.addCompany()
  ).office.patch('/company', { positionRetentionDays: 1, photoRetentionDays: 1 });
  await keepHouseAfter(10 * DAY);
  expect(await tablesHolding(place)).toEqual(holding);

  await company.office.patch('/company', { positionRetentionDays: 11 });
  await keepHouseAfter(0);
  expect(await tablesHolding(place)).toEqual(holding);

  await keepHouseAfter(2 * DAY);
  expect(await tablesHolding(place)).toEqual([]);
  expect(before.distanceM).toBeGreaterThan(1000);
  expect(await companyRecords()).toEqual(before);
  expect((await photoFile()).status).toBe(200);
  expect(await company.office.list('/refused-work')).toMatchObject([
    { change: { data: { lat: null, lng: null, category: 'gossip' } } },
  ]);
});

test('a server that is told to stop leaves the rest of a clean-up for the next start', async () => {
  const worked = [await dayOf('Driver One'), await dayOf('Driver Two')];
  await company.office.patch('/company', { positionRetentionDays: 1 });
  backend.advance(2 * DAY);
  const tracksLeft = async () => {
    const holding = await Promise.all(worked.map(({ place }) => tablesHolding(place)));
    return holding.filter((tables) => tables.includes('position_fixes')).length;
  };

  const { stopped } = await inTransaction(backend.context.pool, async (sql) => {
    await sql.rows('lock table position_fixes');
    const { close, context } = await backend.startAnother();
    const stopped = close();
    await waitUntil(() => context.pool.ending);
    return { stopped };
  });
  await stopped;

  expect(await tracksLeft()).toBeGreaterThan(0);
  await keepHouseAfter(0);
  expect(await tracksLeft()).toBe(0);
});

test("a photo's file goes after the company's retention for photos, and its record stays", async () => {
  const { photoFile } = await dayOf('Driver One');
  await company.office.patch('/company', { photoRetentionDays: 30 });
  await keepHouseAfter(29 * DAY);
  expect((await photoFile()).status).toBe(200);

  await keepHouseAfter(2 * DAY);
  expect(await photoFile()).toMatchObject(refusal(404, /deleted/));
  expect(await company.office.list('/photos')).toMatchObject([
    { uploadState: 'deleted', lat: LEEDS.lat },
  ]);
});

test("erasing a driver leaves no name, e-mail or place, and the vehicle's and customer's records whole", async () => {
  const [erased, colleague] = [await dayOf('Driver Leaving'), await dayOf('Driver Staying')];
  const { id, login } = erased.driver;
  const holdingColleague = await tablesHolding(colleague.place);
  const erase = () => asAdmin((sql) => eraseDriver(sql, ` ${login.email.toUpperCase()}`));
  await expect(erase()).rejects.toThrow(/deactivate them first/);

  await company.office.patch(`/operators/${id}`, { active: false });
  await erase();

  for (const text of ['Driver Leaving', login.email, erased.place])
    expect([text, await tablesHolding(text)]).toEqual([text, []]);
  expect(await erased.companyRecords()).toEqual(erased.before);
  expect((await erased.photoFile()).status).toBe(200);
  expect((await erased.driver.http.post('/v1/changes', { changes: [] })).data.error.code).toBe(
    'token_revoked',
  );
  expect(await tablesHolding(colleague.place)).toEqual(holdingColleague);
});

test("a driver's export holds their records and photos, and no secret or colleague", async () => {
  const [own, colleague] = [await dayOf('Driver Asking'), await dayOf('Driver Two')];
  const parent = mkdtempSync(path.join(tmpdir(), 'binnacle-'));
  const folder = path.join(parent, 'export');
  const run = () => asAdmin((sql) => exportDriver(sql, own.driver.id, folder));
  await run();

  const read = (table: string) => readFileSync(path.join(folder, `${table}.jsonl`), 'utf8');
  const count = (table: string) =>
    read(table)
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)).length;
  const whole = Object.keys(ROWS_ON_DRIVER).map(read).join();
  expect(
    ['operators', 'shifts', 'corrections', 'position_fixes', 'tasks', 'tickets'].map(count),
  ).toEqual([1, 1, 1, 3, 1, 1]);
  expect(readdirSync(path.join(folder, 'photos'))).toEqual([`${own.photoId}.jpg`]);
  expect(readFileSync(path.join(folder, 'photos', `${own.photoId}.jpg`))).toEqual(JPEG);
  expect(
    [colleague.place, colleague.driver.id, 'password_hash', 'token_hash'].filter((text) =>
      whole.includes(text),
    ),
  ).toEqual([]);
  await expect(run()).rejects.toThrow(/does not exist yet/);
  rmSync(parent, { recursive: true });
});

test('each table is exported, is derived from one that is, or holds nothing on a driver', async () => {
  const derived = ['feed', 'session_positions', 'track_lines', 'track_summaries'];
  const impersonal = [
    'addresses',
    'announced_tracking',
    'companies',
    'migrations',
    'office_keys',
    'sign_in_attempts',
    'socket_io_attachments',
    'vehicles',
    'weighbridges',
    'worker_tags',
  ];
  const accountedFor = [...Object.keys(ROWS_ON_DRIVER), ...derived, ...impersonal];
  expect((await tables()).filter((table) => !accountedFor.includes(table))).toEqual([]);
});
