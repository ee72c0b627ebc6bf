import path from 'node:path';
import { runner } from 'node-pg-migrate';

import { createPool } from '../../backend/core/database';
import { newToken } from '../../backend/core/tokens';
import { createOfficeClient } from '../../dev/office/officeClient';
import { createScratchDatabase } from '../../dev/server/databases';
import { startLoopbackBackend } from '../../dev/server/loopbackBackend';
import { sortedBy } from '../../domain/collections';
import { shareVehicles } from '../../domain/hours/claims';
import { deriveWorkdays } from '../../domain/hours/deriveWorkdays';
import { clockInOrder, hoursOf } from '../../domain/shifts';
// Rows that release 1.0.0 wrote, and its answers: a reopened shift, a mis-tap that counted, a true
// end before a later scan, two shifts that overlap, and a scan dated in the future.
import { answers, tables } from './1.0.0/awkwardShifts.json';

const NOW = '2027-06-14T18:00:00.000Z';
let database: Awaited<ReturnType<typeof createScratchDatabase>>;
let backend: Awaited<ReturnType<typeof startLoopbackBackend>>;
let office: ReturnType<typeof createOfficeClient>;

beforeAll(async () => {
  database = await createScratchDatabase();
  const pool = createPool(database.url, 1);
  const dbClient = await pool.connect();
  const dir = path.join(__dirname, '../../backend/migrations');
  await runner({
    dbClient,
    dir,
    migrationsTable: 'migrations',
    direction: 'up',
    count: 5,
    log: () => {},
  });
  for (const [table, rows] of Object.entries(tables)) {
    await dbClient.query(
      `insert into ${table} select * from json_populate_recordset(null::${table}, $1)`,
      [JSON.stringify(rows)],
    );
  }
  const key = newToken('office');
  await dbClient.query('update companies set office_key_hash = $1', [key.tokenHash]);
  dbClient.release();
  await pool.end();
  backend = await startLoopbackBackend({ databaseUrl: database.url, now: () => Date.parse(NOW) });
  office = createOfficeClient(backend.url, key.token);
});

afterAll(async () => {
  await backend.close();
  await database.drop();
});

test('sessions and shifts keep their times and minutes, even if derived again', async () => {
  expect(await office.list('/sessions')).toMatchObject(answers.sessions);
  expect(await office.list('/shifts')).toMatchObject(answers.shifts);
  expect((await office.list('/shifts'))[0]).toMatchObject({ clockInReceivedAt: NOW });

  const factsIn = async (table: string) =>
    (await backend.context.sql.rows(`select facts from ${table}`)).map(({ facts }) => facts);
  const { sessions, shifts } = deriveWorkdays({
    scans: await factsIn('vehicle_sessions'),
    shifts: await factsIn('shifts'),
  });
  expect(
    shareVehicles(sessions.map(({ claim, endOdometer }) => ({ ...claim, endOdometer }))),
  ).toMatchObject(answers.sessions);
  expect(
    sortedBy(shifts, clockInOrder).map((shift) => {
      const own = shifts.filter(({ operatorId }) => operatorId === shift.operatorId);
      return { ...shift, ...hoursOf(shift, own, NOW) };
    }),
  ).toMatchObject(answers.shifts);
});

test('an old mis-tap can be voided, and its victim gets their session back', async () => {
  const victim = answers.sessions.find(({ endedBy }) => endedBy === 'takeover');
  const misTap = answers.sessions.find(({ startAt }) => startAt === victim.endAt);
  await office.patch(`/sessions/${misTap.id}`, { reason: 'Mis-tap', void: true });
  expect(await office.get(`/sessions/${victim.id}`)).toMatchObject({
    endAt: '2027-06-11T11:00:00.000Z',
  });
});

test('a scan that was stored in the future can still be ended', async () => {
  const ended = await office.post(`/sessions/${answers.sessions.at(-1).id}/end`);
  expect(ended).toMatchObject({ startAt: NOW, endAt: NOW });
});
