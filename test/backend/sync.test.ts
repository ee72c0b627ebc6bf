import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import type { Driver } from '../../backend/core/context';
import { inTransaction } from '../../backend/core/database';
import { createIdentify } from '../../backend/modules/auth/auth.identity';
import { trimFeed } from '../../backend/modules/feed/feed.model';
import { pull } from '../../backend/modules/sync/sync.service';
import { editVehicle } from '../../backend/modules/vehicles/vehicles.service';
import type { Vehicle } from '../../domain/records';
import { DAY, HOUR } from '../../domain/time';
import { refusal } from '../support/apiClient';
import { waitUntil } from '../support/waitUntil';
import { signInDriver, type WireDriver } from '../support/wireDriver';
import { fixAt, newTicket, photoOf, signatureFor } from './samples';
import { backendForTests, type Company } from './testBackend';

const backend = backendForTests();
let company: Company, driver: WireDriver, lorry: Vehicle;
beforeEach(async () => {
  company = await backend.addCompany();
  [driver, lorry] = [await company.signedInDriver(), await company.addVehicle()];
});

const kindsPulledBy = async (who: WireDriver) => Object.keys((await who.pull()).changed).sort();

async function daysPass(days: number) {
  backend.advance(days * DAY);
  await trimFeed(backend.context);
  driver = await signInDriver(backend, driver.login, backend.now);
}

test('the first pull is a full copy, and later ones hold only what changed', async () => {
  const first = await driver.pull();
  expect(first).toMatchObject({ reset: true, more: false, changed: { vehicles: [lorry] } });

  const { id } = await company.addTask(lorry);
  const cancelled = await company.office.post(`/tasks/${id}/cancel`);
  const second = await driver.pull(first.cursor);
  expect([second.reset, second.changed]).toEqual([false, { tasks: [cancelled] }]);
  expect((await driver.pull(second.cursor)).changed).toEqual({});
});

test('a flag reaches the phone, though nothing else about its record has changed', async () => {
  const { sessionId } = await driver.scans(lorry);
  const { cursor } = await driver.pull();
  const fixes = [{ ...fixAt(backend.instant()), mocked: true }];
  await driver.http.post('/v1/fixes', { vehicleSessionId: sessionId, fixes });
  expect((await driver.pull(cursor)).changed).toMatchObject({ sessions: [{ flags: ['mocked'] }] });
});

test('a cursor that is unreadable, or over a day old, gets a full copy', async () => {
  const { cursor } = await driver.pull();
  const fullCopy = { reset: true, changed: { vehicles: [lorry] } };
  expect(await driver.pull('yesterday')).toMatchObject(fullCopy);
  backend.advance(25 * HOUR);
  expect(await driver.pull(cursor)).toMatchObject(fullCopy);
});

test("the day is the company's, and has 25 hours when the clocks go back", async () => {
  backend.setTime('2027-10-31T12:00Z');
  expect((await (await company.signedInDriver()).pull()).day).toEqual({
    start: '2027-10-30T23:00:00.000Z',
    end: '2027-11-01T00:00:00.000Z',
  });
});

test('a long copy comes in pages, with whatever changes between them', async () => {
  await backend.sql(
    `with added as (
       insert into vehicles (company_id, registration, nfc_tag_uid, type)
       select $1, n, n, 'roro' from generate_series(1, 600) n returning id)
     insert into feed (kind, record_id, company_id, root_id) select 'vehicles', id, $1, id from added`,
    [company.companyId],
  );
  const first = await driver.pull();
  const renamed = await company.office.patch(`/vehicles/${lorry.id}`, { registration: 'NEW 1' });
  const second = await driver.pull(first.cursor);

  expect([first, second].map(({ reset, more }) => ({ reset, more }))).toEqual([
    { reset: true, more: true },
    { reset: false, more: false },
  ]);
  const pulled = [...first.changed.vehicles, ...second.changed.vehicles];
  const copy = new Map(pulled.map((vehicle) => [vehicle.id, vehicle]));
  expect([copy.size, copy.get(lorry.id)]).toEqual([601, renamed]);
});

const fillAPage = () =>
  backend.sql(
    `with added as (
       insert into weighbridges (company_id, site_name, lat, lng)
       select $1, n, 53, -1 from generate_series(1, 500) n returning id)
     insert into feed (kind, record_id, company_id, root_id) select 'weighbridges', id, $1, id from added`,
    [company.companyId],
  );

test('more full copies than the server has connections hold up no other work', async () => {
  await fillAPage();
  const { pool } = backend.context;
  const length = pool.options.max + 5;
  const { copies } = await inTransaction(pool, async (sql) => {
    await sql.rows('lock table weighbridges');
    const copies = Promise.all(Array.from({ length }, () => driver.pull()));
    const begun = () => sql.rows('select pulls from sign_ins where operator_id = $1', [driver.id]);
    await waitUntil(async () => (await begun())[0].pulls === length);
    await driver.scans(lorry);
    return { copies };
  });
  expect((await copies).map(({ more }) => more)).toEqual(Array(length).fill(true));
});

test('a full copy whose turn does not come is told to try again, and holds up no later one', async () => {
  await fillAPage();
  const firstPull = () => driver.http.get('/v1/sync');
  const { copies } = await inTransaction(backend.context.pool, async (sql) => {
    await sql.rows('lock table weighbridges');
    const copies = [firstPull(), firstPull()];
    expect(await Promise.race(copies)).toMatchObject({
      ...refusal(429, /Try again/),
      headers: { 'retry-after': '10' },
    });
    return { copies };
  });
  expect((await Promise.all(copies)).map(({ status }) => status).sort()).toEqual([200, 429]);
  expect(await firstPull()).toMatchObject({ status: 200, data: { more: true } });
});

test("a driver gets none of a colleague's hours, tickets or signatures", async () => {
  const [task, ticket] = [await company.addTask(lorry), newTicket()];
  await driver.scans(lorry);
  await driver.does('signature.add', signatureFor(task.id));
  await driver.does('ticket.create', ticket);
  await driver.does('photo.add', photoOf('ticket', ticket.ticketId));
  await company.office.post(`/tickets/${ticket.ticketId}/messages`, { body: 'On it' });

  expect(await kindsPulledBy(driver)).toHaveLength(8);
  expect(await kindsPulledBy(await company.signedInDriver())).toEqual(['tasks', 'vehicles']);
  expect(await kindsPulledBy(await (await backend.addCompany()).signedInDriver())).toEqual([]);
});

test('finished work leaves the phones after two days, and stays with the office', async () => {
  const [done, open] = [await company.addTask(lorry), await company.addTask(lorry)];
  const { shiftId } = await driver.scans(lorry);
  await driver.does('photo.add', photoOf('task', done.id));
  await driver.does('task.complete', { taskId: done.id });
  await driver.does('shift.end', { shiftId });

  await daysPass(1.9);
  await driver.scans(lorry);
  expect((await driver.pull()).changed).toMatchObject({ tasks: [{}, {}], photos: [{}] });
  await daysPass(0.2);
  const { tasks, photos } = (await driver.pull()).changed;
  expect([tasks, photos]).toEqual([[open], undefined]);
  expect(await company.office.list('/photos')).toHaveLength(1);
});

test('a ticket that has gone quiet comes back whole when the office replies', async () => {
  const ticket = newTicket();
  const reply = () =>
    company.office.post(`/tickets/${ticket.ticketId}/messages`, { body: 'News?' });
  await driver.does('ticket.create', ticket);
  await driver.does('photo.add', photoOf('ticket', ticket.ticketId));
  await reply();
  await daysPass(61);
  expect(await kindsPulledBy(driver)).toEqual(['vehicles']);

  await reply();
  expect((await driver.pull()).changed).toMatchObject({
    tickets: [{}],
    photos: [{}],
    messages: [{}, {}],
  });
});

test('a full copy has a record that changes while the copy is being read', async () => {
  const { shiftId } = await driver.scans(lorry);
  const { sql } = backend.context;
  const caller = (await createIdentify(backend.context)(driver.token, 'driver')) as Driver;
  let interrupt = () => driver.does('break.start', { shiftId, breakId: randomUUID() });
  async function rows<Row>(text: string, values?: unknown[]) {
    const answer = await sql.rows<Row>(text, values);
    await interrupt().then(() => (interrupt = async () => {}));
    return answer;
  }
  const scope = { sql: { rows }, companyId: company.companyId, now: backend.instant() };
  expect(await pull(scope, caller)).toMatchObject({
    more: false,
    changed: { shifts: [{ id: shiftId, breaks: [{}] }] },
  });
});

test('a cursor outlives a new sign-in', async () => {
  const { cursor } = await driver.pull((await driver.pull()).cursor);
  const again = await signInDriver(backend, driver.login, backend.now);
  const page = await again.pull(cursor);
  expect([page, await again.pull(page.cursor)]).toMatchObject(
    Array(2).fill({ reset: false, restored: false }),
  );
});

test('a pull never skips a change whose transaction commits late', async () => {
  const { cursor } = await driver.pull();
  const slow = new EventEmitter();
  const slowWrite = (await backend.secondServer()).context.write(
    company.companyId,
    async (write) => {
      await editVehicle(write, lorry.id, { registration: 'LATE 1' });
      slow.emit('written');
      await once(slow, 'commit');
    },
  );
  await once(slow, 'written');

  // Later writes, by this company and another, go as far as they can before the phone pulls.
  await (await backend.addCompany()).addVehicle();
  let overtook = false;
  const laterWrite = company.addVehicle({ registration: 'QUICK 1' }).then(() => (overtook = true));
  const waitingWrites = () =>
    backend.sql(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
  await waitUntil(async () => overtook || (await waitingWrites()).length > 0);
  const during = await driver.pull(cursor);
  slow.emit('commit');
  await Promise.all([slowWrite, laterWrite]);
  const after = await driver.pull(during.cursor);

  const pulled = [during, after].flatMap(({ changed }) => changed.vehicles ?? []);
  expect(pulled.map(({ registration }) => registration).sort()).toEqual(['LATE 1', 'QUICK 1']);
});
