import { randomUUID } from 'node:crypto';

import type { Vehicle } from '../../domain/records';
import { SECOND } from '../../domain/time';
import type { WireDriver } from '../support/wireDriver';
import { WEIGHBRIDGE } from './samples';
import { backendForTests, today, type Company } from './testBackend';

const backend = backendForTests();
let company: Company, driver: WireDriver, lorry: Vehicle;
beforeEach(async () => {
  company = await backend.addCompany();
  [driver, lorry] = [await company.signedInDriver(), await company.addVehicle()];
  await driver.scans(lorry, today('06:00'));
});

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
const answer = ({ weighId }: { weighId: string }, weightKg: number, ticketNo = 'W-1') =>
  company.office.post(`/weigh-requests/${weighId}/result`, { weightKg, ticketNo });

async function request(kind: string, at?: string) {
  const weigh = newWeigh(kind);
  backend.advance(SECOND);
  await driver.does('weigh.request', weigh, at);
  return weigh;
}

test('the bridge is offered a request, and its answer reaches the cab', async () => {
  const phone = await backend.listen(driver.token);
  const gross = await request('gross');
  expect(await pending()).toMatchObject([{ id: gross.weighId, registration: lorry.registration }]);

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

test('a gross and a tare from two vehicles give no net', async () => {
  await answer(await request('gross'), 18_400);
  const first = lorry;
  lorry = await company.addVehicle();
  await driver.scans(lorry);
  await answer(await request('tare'), 14_900);
  expect(await weights()).toMatchObject({ netKg: null, mixedVehicles: true });

  await driver.does('weigh.manual', { ...newWeigh('tare'), vehicleId: first.id, weightKg: 11_200 });
  await answer(await request('tare'), 14_920);
  expect(await weights()).toMatchObject({ tareKg: 11_200, netKg: 7200, mixedVehicles: false });
});

test.each(['before', 'after'])(
  "a weight typed %s the bridge's stands, and each keeps its site and ticket",
  async (order) => {
    const picked = await company.office.post('/weighbridges', {
      ...WEIGHBRIDGE,
      siteName: 'Picked',
    });
    const tare = await request('tare');
    if (order === 'after') await answer(tare, 14_950);
    await driver.does('weigh.manual', { ...tare, weighbridgeId: picked.id, weightKg: 11_200 });
    if (order === 'before') await answer(tare, 14_950);

    expect(await company.office.list('/weigh-requests')).toMatchObject([
      {
        ...{ status: 'manual', weightKg: 11_200, ticketNo: null, weighbridgeId: picked.id },
        ...{ bridgeWeightKg: 14_950, bridgeTicketNo: 'W-1', requestedWeighbridgeId: weighbridgeId },
        flags: ['weights_differ'],
      },
    ]);
  },
);

test('a second result is kept and flagged, and the first stands', async () => {
  const gross = await request('gross');
  await answer(gross, 18_400);
  expect(await answer(gross, 18_400)).toMatchObject({ flags: [], extraResults: [] });
  expect(await answer(gross, 9000, 'W-2')).toMatchObject({
    weightKg: 18_400,
    ticketNo: 'W-1',
    extraResults: [{ weightKg: 9000, ticketNo: 'W-2' }],
    flags: ['weighed_twice'],
  });
});

test('a request that is retried after its weight was typed is taken, and not offered', async () => {
  const gross = newWeigh('gross');
  await driver.does('weigh.manual', { ...gross, weightKg: 18_400 });
  await driver.does('weigh.request', gross);
  expect([await pending(), (await weights()).grossKg]).toEqual([[], 18_400]);
});

test('a cancelled request is not offered, and its answer replaces nothing', async () => {
  await answer(await request('gross'), 18_400);
  const again = await request('gross');
  await driver.does('weigh.cancel', { weighId: again.weighId });
  expect(await pending()).toEqual([]);
  expect(await answer(again, 11_200)).toMatchObject({
    status: 'cancelled',
    bridgeWeightKg: 11_200,
    flags: ['weighed_but_cancelled'],
  });
  expect((await weights()).grossKg).toBe(18_400);
});

test("a stranger cannot change a colleague's net", async () => {
  await answer(await request('gross'), 18_400);
  const tare = await request('tare');
  await answer(tare, 11_200);
  const [stranger, ownLorry] = [await company.signedInDriver(), await company.addVehicle()];
  const types = async (weigh: object) =>
    (await stranger.attempt('weigh.manual', { ...weigh, weightKg: 17_600 })).status;
  backend.advance(SECOND);

  expect(await types(newWeigh('tare'))).toBe('refused');
  await stranger.scans(ownLorry);
  expect(await types({ ...newWeigh('tare'), vehicleId: ownLorry.id })).toBe('refused');
  expect((await weights()).netKg).toBe(7200);

  await company.office.patch(`/tasks/${taskId}`, { assignedVehicleId: ownLorry.id });
  expect(await types(newWeigh('tare'))).toBe('refused');
  expect(await types({ ...tare, vehicleId: ownLorry.id })).toBe('refused');
});

test("another attempt does not use the first one's tare", async () => {
  await answer(await request('tare'), 11_200);
  await driver.does('task.fail', { taskId, reason: 'Blocked' });
  await company.office.post(`/tasks/${taskId}/reopen`, {});
  await answer(await request('gross'), 18_400);
  expect(await weights()).toMatchObject({ grossKg: 18_400, tareKg: null, netKg: null });
  expect(await company.office.list('/weigh-requests')).toMatchObject([
    { attempt: 1 },
    { attempt: 2 },
  ]);
});

test('the office hears of a request, and can read it by that id', async () => {
  const desk = await backend.listen(company.officeKey);
  const { weighId: id } = await request('gross');
  await desk.hears('office:changed', { kind: 'weigh_request', id });
  expect(await company.office.get(`/weigh-requests/${id}`)).toMatchObject({ status: 'requested' });
});

test('a typed weight is whole kilograms from 0 to 60,000', async () => {
  const accepted = [];
  for (const weightKg of [-1, 0, 18.4, '18.000', 60_000, 60_001]) {
    const { error } = await driver.attempt('weigh.manual', { ...newWeigh('gross'), weightKg });
    if (!error) accepted.push(weightKg);
  }
  expect(accepted).toEqual([0, 60_000]);
});

test("last night's driver changes a colleague's net only with a flag, and not once deactivated", async () => {
  const night = await company.signedInDriver();
  await night.scans(lorry, today('01:00'));
  await answer(await request('gross'), 18_400);
  await answer(await request('tare'), 11_200);
  backend.advance(SECOND);
  const typeTare = (weightKg: number) =>
    night.attempt('weigh.manual', { ...newWeigh('tare'), weightKg, ticketNo: null });

  await typeTare(11_300);
  expect(await company.office.list('/flags', { name: 'replaces_colleague' })).toHaveLength(1);

  await company.office.patch(`/operators/${night.id}`, { active: false });
  expect([(await typeTare(17_600)).status, (await weights()).netKg]).toEqual(['refused', 7100]);
});
