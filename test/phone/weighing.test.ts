import type { WeighKind } from '../../domain/records';
import { SECOND } from '../../domain/time';
import { netWeight, weighAsOf } from '../../domain/weighing';
import { TIP } from '../standIn/samples';
import { dayBegun, listOf, type TestPhone } from './depot';

const weighsOn = (phone: TestPhone) =>
  listOf(phone.records().weighs).map((weigh) => weighAsOf(weigh, phone.now()));

async function onTheBridge() {
  const day = await dayBegun();
  const { phone, office, task, pass } = day;
  const { id: weighbridgeId } = await office.addWeighbridge(TIP);
  await phone.tasks.fail(task.id, 'Finished before the tip');
  await phone.weighing.request(task.id, 'gross', weighbridgeId);
  await pass();
  const form = { weighbridgeId, ticketNo: 'T1' };
  return {
    ...day,
    async bridgeSays(weightKg: number) {
      await office.giveWeight(weighsOn(phone)[0].id, { weightKg, ticketNo: 'W1' });
      await pass();
    },
    typeIn: async (kind: WeighKind, weight: string, photoIds?: string[]) =>
      phone.weighing.enterByHand(task.id, kind, {
        ...form,
        weight,
        photoIds: photoIds ?? [await phone.takePhoto()],
      }),
  };
}

test('a gross of 18,400 from the bridge and a typed tare of 11,200 give 7,200', async () => {
  const { phone, bridgeSays, typeIn } = await onTheBridge();
  await bridgeSays(18_400);
  await typeIn('tare', '11.200');
  expect(weighsOn(phone)).toMatchObject([
    { status: 'weighed', ticketNo: 'W1' },
    { status: 'manual' },
  ]);
  expect(netWeight(weighsOn(phone)).netKg).toBe(7200);
});

test('a request times out after 120 s across a restart, and a late result still counts', async () => {
  const { phone, restart, pass, bridgeSays } = await onTheBridge();
  const reopened = await restart(phone, 119 * SECOND);
  expect(weighsOn(reopened)[0].status).toBe('requested');
  await pass(2 * SECOND);
  expect(weighsOn(reopened)[0].status).toBe('timed_out');
  await bridgeSays(18_400);
  expect(weighsOn(reopened)[0].status).toBe('weighed');
});

test('a typed weight answers the request and stands beside a late one', async () => {
  const { phone, pass, bridgeSays, typeIn, atOffice } = await onTheBridge();
  await typeIn('gross', '18 000');
  await pass();
  await bridgeSays(18_400);
  expect(weighsOn(phone)).toMatchObject([
    { status: 'manual', weightKg: 18_000, bridgeWeightKg: 18_400 },
  ]);
  expect(listOf(atOffice().photos)).toMatchObject([
    { parentId: weighsOn(phone)[0].id, uploadState: 'uploaded' },
  ]);
});

test('a weight typed while the bridge answers is kept beside that answer', async () => {
  const { phone, task, bridgeSays } = await onTheBridge();
  const requestId = phone.weighing.unansweredRequestId(task.id, 'gross');
  await bridgeSays(14_950);
  const form = { requestId, weighbridgeId: null, weight: '11,200', ticketNo: '' };
  await phone.weighing.enterByHand(task.id, 'gross', {
    ...form,
    photoIds: [await phone.takePhoto()],
  });
  expect(weighsOn(phone)).toMatchObject([{ weightKg: 11_200, bridgeWeightKg: 14_950 }]);
});

test('a typed weight is whole, at most 60,000 kg, and comes with a photo', async () => {
  const { phone, typeIn } = await onTheBridge();
  for (const weight of ['', '-1', '18.4', '60001'])
    await expect(typeIn('gross', weight)).rejects.toMatchObject({ field: 'weight' });
  await expect(typeIn('gross', '100', [])).rejects.toMatchObject({ field: 'photos' });
  await typeIn('gross', '60,000');
  await typeIn('tare', '0');
  expect(netWeight(weighsOn(phone)).netKg).toBe(60_000);
});

test('a tare above the gross asks for a re-weigh, and the latest one counts', async () => {
  const { phone, bridgeSays, typeIn } = await onTheBridge();
  await bridgeSays(10_000);
  await typeIn('tare', '11200');
  expect(netWeight(weighsOn(phone))).toMatchObject({ netKg: null, needsReweigh: true });
  await typeIn('gross', '18400');
  expect(netWeight(weighsOn(phone))).toMatchObject({ netKg: 7200, needsReweigh: false });
});

test("a weight typed in another vehicle does not answer the first vehicle's request", async () => {
  const { phone, office, pass, vehicle, typeIn } = await onTheBridge();
  const other = await office.addVehicle();
  await pass(180 * SECOND);
  await phone.shift.leaveVehicle();
  await phone.tapTag(other.nfcTagUid);
  await typeIn('gross', '18400');
  expect(weighsOn(phone)).toMatchObject([
    { vehicleId: vehicle.id, status: 'timed_out' },
    { vehicleId: other.id, status: 'manual' },
  ]);
});
