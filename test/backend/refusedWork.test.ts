import { randomUUID } from 'node:crypto';

import { trimRefusedWork } from '../../backend/modules/refusedWork/refusedWork.model';
import { REFUSED_WORK_LIMITS } from '../../domain/refusedWork';
import { startScratchBackend } from '../../dev/server/loopbackBackend';
import { asType } from '../support/apiClient';
import { createCompany } from '../support/company';
import { keptLog } from '../support/keptLog';
import { change, signInDriver } from '../support/wireDriver';
import { JPEG, newTicket } from './samples';
import { backendForTests } from './testBackend';

const backend = backendForTests();
const error = { code: 'held_back', message: 'Its ticket was refused.' };
const replyTo = (ticketId: string, body = 'Still locked') =>
  change('ticket.reply', { messageId: randomUUID(), ticketId, body }, backend.instant());

async function arrange() {
  const { office, signedInDriver } = await backend.addCompany();
  const list = (params?: object) => office.list('/refused-work', params);
  return { office, list, driver: await signedInDriver(), colleague: await signedInDriver() };
}

test('a refused change is listed once, until a later try is applied', async () => {
  const { driver, colleague, list } = await arrange();
  const ticket = newTicket();
  const reply = replyTo(ticket.ticketId);
  await driver.upload([reply, reply]);
  const [result] = await driver.upload([reply]);
  expect(await list({ operatorId: driver.id, from: '2027-06-14' })).toMatchObject([
    { receivedAt: backend.instant(), change: reply, error: result.error, leftAt: null },
  ]);
  expect(await list({ operatorId: colleague.id })).toEqual([]);

  await driver.does('ticket.create', ticket);
  await driver.upload([reply]);
  expect(await list()).toEqual([]);
});

test('whatever was sent is kept as sent, or cut short if it is too long', async () => {
  const { driver, list } = await arrange();
  const odd = [null, 7, 'text', { id: 'x' }, replyTo(randomUUID(), 'a\0b\ud800')];
  await driver.upload([...odd, replyTo(randomUUID(), 'x'.repeat(200_000))]);
  const kept = (await list()).map((work) => work.change);
  expect(kept).toEqual(expect.arrayContaining(odd));
  expect(kept.map((each) => each?.length)).toContain(REFUSED_WORK_LIMITS.charactersPerItem);
});

test('left work keeps its first file, and stays listed even if its change was applied', async () => {
  const { driver, office, list } = await arrange();
  const applied = change('ticket.create', newTicket(), backend.instant());
  await driver.upload([applied]);
  const { id } = (await driver.http.post('/v1/refused-work', { change: applied, error })).data;
  for (const file of [JPEG, Buffer.from('other')])
    await driver.http.put(`/v1/refused-work/${id}/file`, file, asType('image/jpeg'));
  await trimRefusedWork(backend.context);
  expect(await list()).toMatchObject([{ error, fileUrl: `/v1/office/refused-work/${id}/file` }]);
  expect(Buffer.from(await office.bytes(`/refused-work/${id}/file`))).toEqual(JPEG);
});

test('past its bound nothing is pushed out, and the phone is told to keep its own', async () => {
  const { driver, colleague, list } = await arrange();
  const { items, keptFor } = REFUSED_WORK_LIMITS;
  const leave = (who: typeof driver, work: object) =>
    who.http.post('/v1/refused-work', { change: work, error });
  for (let sent = 0; sent <= items; sent += 450)
    await driver.upload(Array.from({ length: 450 }, (_, index) => ({ number: sent + index })));
  expect(await list()).toHaveLength(items);
  expect((await leave(driver, { number: -1 })).data.error.code).toBe('refused_work_full');
  expect((await leave(driver, { number: 0 })).status).toBe(200);
  expect((await leave(colleague, { number: -1 })).status).toBe(200);

  backend.advance(keptFor + 1);
  await trimRefusedWork(backend.context);
  expect(await list()).toEqual([]);
});

test('a change that makes the server fail is listed too, and applies nothing', async () => {
  const failing = await startScratchBackend({ log: keptLog(), now: backend.now });
  try {
    await failing.context.sql.rows("alter table tickets add check (notes <> 'Unlucky')");
    const { office, addDriver } = await createCompany(failing);
    const { email, password } = await addDriver();
    const driver = await signInDriver(failing, { email, password });
    const changes = ['Fine', 'Unlucky'].map((notes) =>
      change('ticket.create', { ...newTicket(), notes }, backend.instant()),
    );
    expect((await driver.http.post('/v1/changes', { changes })).status).toBe(500);
    expect(await office.list('/tickets')).toEqual([]);
    expect(await office.list('/refused-work')).toMatchObject([
      { change: changes[1], error: { code: 'server_error' } },
    ]);
  } finally {
    await failing.close();
  }
});
