import { randomUUID } from 'node:crypto';

import { MINUTE, SECOND } from '../../domain/time';
import type { WireDriver } from '../support/wireDriver';
import { LEEDS, newTicket } from './samples';
import { backendForTests, today, type Company } from './testBackend';

const backend = backendForTests();
let company: Company, driver: WireDriver, ticketId: string;
beforeEach(async () => {
  company = await backend.addCompany();
  driver = await company.signedInDriver();
  ticketId = randomUUID();
});

const raise = (at = today('17:00'), fields = {}) =>
  driver.does('ticket.create', { ...newTicket(), ticketId, ...fields }, at);
const ticket = () => company.office.get(`/tickets/${ticketId}`);
const close = () => company.office.patch(`/tickets/${ticketId}`, { status: 'closed' });
const officeSays = (body: string) => company.office.post(`/tickets/${ticketId}/messages`, { body });
const driverSays = (body: string, at?: string, after?: string) =>
  driver.does('ticket.reply', { messageId: randomUUID(), ticketId, body, after }, at);
const thread = async () =>
  (await company.office.list(`/tickets/${ticketId}/messages`)).map(({ body }) => body);

test("a ticket is answered by the office's reply, and open again after the driver's", async () => {
  const phone = await backend.listen(driver.token);
  await raise();
  expect(await ticket()).toMatchObject({ status: 'open', ...LEEDS, accuracyM: 8 });

  const reply = await officeSays('Code 1234');
  expect(await phone.hears('ticket:message')).toEqual(reply);
  expect((await ticket()).status).toBe('answered');

  await close();
  expect((await driver.pull()).changed.tickets).toMatchObject([{ status: 'closed' }]);
  backend.advance(SECOND);
  await driverSays('No luck');
  expect([(await ticket()).status, await thread()]).toEqual(['open', ['Code 1234', 'No luck']]);
});

test.each([3, -3])('a thread keeps its order with a phone that is %i min out', async (minutes) => {
  const phoneTime = () => backend.instant(minutes * MINUTE);
  await raise(phoneTime());
  await driverSays('Hello?', phoneTime());
  await driverSays('What is the code?', phoneTime());
  const { sentAt } = await officeSays('Which gate?');
  await driverSays('The back one', phoneTime(), sentAt);
  await officeSays('4471');
  const { handledAt } = await close();
  await driverSays('No luck', phoneTime(), handledAt);

  expect(await thread()).toEqual([
    'Hello?',
    'What is the code?',
    'Which gate?',
    'The back one',
    '4471',
    'No luck',
  ]);
  expect((await ticket()).status).toBe('open');
  expect(sentAt < backend.instant(SECOND)).toBe(true);
});

test('a reply written offline does not reopen a ticket that was closed since', async () => {
  await raise();
  await close();
  await driverSays('Any news?', today('17:10'));
  expect([(await ticket()).status, await thread()]).toEqual(['closed', ['Any news?']]);
});

test('an old position keeps its time', async () => {
  await raise(today('17:00'), { positionAgeMs: 40 * MINUTE });
  expect((await ticket()).positionAt).toBe(today('16:20'));
});

test('a driver can mark as read only what the office has written', async () => {
  await raise();
  const { sentAt } = await officeSays('Which gate?');
  await driver.does('ticket.read', { ticketId, upTo: today('23:00') });
  expect((await ticket()).readUpTo).toBe(sentAt);
});

test('the office hears of a ticket and of a message, and can read each by its id', async () => {
  const desk = await backend.listen(company.officeKey);
  await raise();
  await desk.hears('office:changed', { kind: 'ticket', id: ticketId });
  await driverSays('Hello?');
  const { id } = await desk.hears('office:changed', { kind: 'message' });
  expect(await company.office.get(`/messages/${id}`)).toMatchObject({ ticketId, body: 'Hello?' });
});
