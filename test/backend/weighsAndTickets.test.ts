import { randomUUID } from 'node:crypto';

import type { Vehicle } from '../../domain/records';
import { SECOND } from '../../domain/time';
import type { WireDriver } from '../support/wireDriver';
import { LEEDS, newTicket, WEIGHBRIDGE, WORKER_TAG_ID } from './samples';
import { backendForTests, today, type Company } from './testBackend';

const backend = backendForTests();
let company: Company, driver: WireDriver, lorry: Vehicle, sessionId: string;
beforeEach(async () => {
  company = await backend.addCompany();
  [driver, lorry] = [await company.signedInDriver(), await company.addVehicle()];
  ({ sessionId } = await driver.scans(lorry, today('06:00')));
});

describe('weighing', () => {
  let taskId: string, weighbridgeId: string;
  beforeEach(async () => {
    taskId = (await company.addTask(lorry)).id;
    weighbridgeId = (await company.office.post('/weighbridges', WEIGHBRIDGE)).id;
  });

  const newWeigh = (kind: string) => ({
    weighId: randomUUID(),
    taskId,
    weighbridgeId,
    vehicleId: lorry.id,
    kind,
  });
  const pending = () => company.office.list('/weigh-requests/pending', { weighbridgeId });
  const weights = () => company.office.get(`/tasks/${taskId}/weights`);
  const answer = ({ weighId }: { weighId: string }, weightKg: number) =>
    company.office.post(`/weigh-requests/${weighId}/result`, { weightKg, ticketNo: 'W-1' });

  async function request(kind: string, at?: string) {
    const weigh = newWeigh(kind);
    backend.advance(SECOND);
    await driver.does('weigh.request', weigh, at);
    return weigh;
  }

  test('the bridge is offered a request, and its answer reaches the cab', async () => {
    const phone = await backend.listen(driver.token);
    const gross = await request('gross');
    expect(await pending()).toMatchObject([
      { id: gross.weighId, registration: lorry.registration },
    ]);

    await answer(gross, 18_400);
    await answer(await request('tare'), 11_200);

    await phone.hears('weigh:result', { id: gross.weighId, status: 'weighed', ticketNo: 'W-1' });
    expect(await pending()).toEqual([]);
    expect(await weights()).toMatchObject({ netKg: 7200, needsReweigh: false });
  });

  test('a tare above the gross gives no net until it is weighed again', async () => {
    await answer(await request('gross'), 9000);
    await answer(await request('tare'), 11_200);
    expect(await weights()).toMatchObject({ netKg: null, needsReweigh: true });
    await answer(await request('gross'), 19_000);
    expect(await weights()).toMatchObject({ netKg: 7800, needsReweigh: false });
  });

  test('a request times out after 120 s, even on the phone, and a late result counts', async () => {
    await request('tare', today('17:00'));
    const gross = await request('gross');
    backend.advance(119 * SECOND);
    expect(await pending()).toMatchObject([{ kind: 'gross' }]);
    backend.advance(SECOND);
    expect(await pending()).toEqual([]);
    expect(await company.office.list('/weigh-requests')).toMatchObject(
      Array(2).fill({ status: 'timed_out' }),
    );
    expect(await answer(gross, 18_400)).toMatchObject({ status: 'weighed', weightKg: 18_400 });
  });

  test("a typed weight stands, with the bridge's kept beside it", async () => {
    const gross = await request('gross');
    await driver.does('weigh.manual', { ...gross, weightKg: 18_000 });
    expect(await answer(gross, 18_400)).toMatchObject({
      status: 'manual',
      weightKg: 18_000,
      bridgeWeightKg: 18_400,
    });
  });

  test('a typed weight is whole kilograms from 0 to 60,000', async () => {
    const accepted = [];
    for (const weightKg of [-1, 0, 18.4, '18.000', 60_000, 60_001]) {
      const { error } = await driver.attempt('weigh.manual', { ...newWeigh('gross'), weightKg });
      if (!error) accepted.push(weightKg);
    }
    expect(accepted).toEqual([0, 60_000]);
  });
});

test("a ticket is answered by the office's reply, and open again after the driver's", async () => {
  const phone = await backend.listen(driver.token);
  const { ticketId, ...fields } = newTicket();
  const ticket = () => company.office.get(`/tickets/${ticketId}`);
  await driver.does('ticket.create', { ticketId, ...fields }, today('17:00'));
  expect(await ticket()).toMatchObject({ status: 'open', ...LEEDS, accuracyM: 8 });

  const reply = await company.office.post(`/tickets/${ticketId}/messages`, { body: 'Code 1234' });
  expect(await phone.hears('ticket:message')).toEqual(reply);
  expect((await ticket()).status).toBe('answered');

  await company.office.patch(`/tickets/${ticketId}`, { status: 'closed' });
  expect((await driver.pull()).changed.tickets).toMatchObject([{ status: 'closed' }]);
  backend.advance(SECOND);
  await driver.does('ticket.reply', { messageId: randomUUID(), ticketId, body: 'No luck' });
  expect((await ticket()).status).toBe('open');
  expect(await company.office.list(`/tickets/${ticketId}/messages`)).toMatchObject([
    { author: 'office', body: 'Code 1234' },
    { author: 'operator', body: 'No luck' },
  ]);
});

test("a worker's tag reaches the phones, and its alerts reach the office", async () => {
  const fields = { tagId: '00112233445566778899-aabbccddeeff', workerName: 'Sam' };
  const tag = await company.office.post('/worker-tags', fields);
  await expect(company.office.post('/worker-tags', fields)).rejects.toThrow(/already has this tag/);
  const { cursor, changed } = await driver.pull();
  expect(changed.workerTags).toMatchObject([{ tagId: WORKER_TAG_ID, active: true }]);

  const heard = { tagId: WORKER_TAG_ID, rssi: -55, band: 'danger' };
  await driver.does('proximity.record', { sessionId, ...heard });
  expect(await company.office.list('/proximity-events', { sessionId })).toMatchObject([heard]);

  await company.office.patch(`/worker-tags/${tag.id}`, { active: false });
  expect((await driver.pull(cursor)).changed).toEqual({ workerTags: [{ ...tag, active: false }] });
});
