import { EDDYSTONE_SERVICE } from '../../domain/proximity';
import { HOUR, MINUTE, SECOND } from '../../domain/time';
import { listOf, standInDepot } from './depot';

const [WORKER, LEAVER, STRANGER] = ['A1', 'B2', 'C3'].map((byte) => byte.repeat(16));

async function inTheYard() {
  const depot = await standInDepot();
  await depot.office.addWorkerTag({ tagId: WORKER, workerName: 'Yard hand', active: true });
  await depot.office.addWorkerTag({ tagId: LEAVER, workerName: 'Has left', active: false });
  const phone = await depot.atWork();
  return {
    ...depot,
    phone,
    shown: phone.stores.proximity.getState,
    alarms: () => phone.hardware.alerts.filter((kind) => kind === 'alarm').length,
    hear(signals: (number | null)[], tagId = WORKER) {
      const serviceData = { [EDDYSTONE_SERVICE]: Buffer.from(`00EC${tagId}`, 'hex') };
      const advert = {
        deviceId: tagId,
        name: null,
        serviceUuids: [EDDYSTONE_SERVICE],
        serviceData,
      };
      for (const rssi of signals)
        phone.hardware.scans.forEach((scan) => scan.onAdvert({ ...advert, rssi }));
    },
  };
}

test.each([
  [[-60, -60], 'danger'],
  [[-61, -61], 'near'],
  [[-75, -75], 'near'],
  [[-50, null, 127, -50], 'danger'],
  [[-76, -76], undefined],
  [[-50], undefined],
  [[-50, -80, -50], undefined],
  [[0, 0, null, null], undefined],
])('reads of %j give %s', async (signals, band) => {
  const { hear, shown, alarms } = await inTheYard();
  hear(signals);
  expect([shown().nearby[0]?.band, shown().alerting, alarms()]).toEqual([
    band,
    !!band,
    band ? 1 : 0,
  ]);
});

test('only active tags count', async () => {
  const { hear, alarms } = await inTheYard();
  for (const tagId of [LEAVER, STRANGER]) hear([-50, -50], tagId);
  expect(alarms()).toBe(0);
});

test('an alert is not repeated for 20 s, while its band stays live, and each is recorded', async () => {
  const { phone, hear, shown, alarms, pass, server } = await inTheYard();
  await phone.set({ online: false });
  hear([-70, -70]);
  phone.proximity.dismiss();
  for (let second = 1; second < 20; second += 1) await pass(SECOND).then(() => hear([-50]));
  expect(shown()).toMatchObject({
    alerting: false,
    nearby: [{ workerName: 'Yard hand', band: 'danger' }],
  });
  await pass(1100).then(() => hear([-50]));
  expect([shown().alerting, alarms(), phone.badge()]).toEqual([true, 2, 0]);
  await pass(10 * SECOND);
  expect(shown()).toMatchObject({ alerting: false, nearby: [] });

  await phone.set({ online: true });
  const events = listOf(server.tables.applied).filter(({ type }) => type === 'proximity.record');
  expect(events).toMatchObject([
    { data: { band: 'near' } },
    { data: { band: 'danger', rssi: -50 } },
  ]);
});

test('a full phone still sounds the alarm, and says that it could not save', async () => {
  const { phone, hear, alarms, pass } = await inTheYard();
  await phone.set({ storageFull: true });
  hear([-50, -50]);
  await pass();
  expect([alarms(), phone.toast()]).toEqual([1, expect.stringContaining('Not saved')]);
});

test('yard mode ends 300 m out; alerts are then armed only while moving, and never on foot', async () => {
  const { phone, shown, pass } = await inTheYard();
  const state = () => [shown().yardMode, phone.hardware.scans.size, phone.hardware.screenKeptOn];
  await phone.drive(30 * SECOND);
  expect(state()).toEqual([true, 1, true]);
  await phone.drive(10 * SECOND);
  expect(state()).toEqual([false, 1, true]);
  await phone.drive(2 * MINUTE, { kmh: 0 });
  expect(state()).toEqual([false, 1, false]);
  phone.proximity.setYardMode(true);
  expect(state()).toEqual([true, 1, true]);
  await phone.shift.leaveVehicle();
  await pass();
  expect(state()).toEqual([false, 0, false]);
});

describe('with yard mode off, after 5 min standing beside a worker', () => {
  async function standing(everyMs: number) {
    const yard = await inTheYard();
    yard.phone.proximity.setYardMode(false);
    for (let stood = 0; stood < 5 * MINUTE; stood += everyMs) {
      await yard.phone.drive(everyMs, { kmh: 0, everyMs });
      yard.hear([-50]);
    }
    expect([yard.alarms(), yard.shown().nearby]).toEqual([0, []]);
    return yard;
  }

  test.each([SECOND, 5 * SECOND])(
    'the first reading at 5 km/h gives the alert, with readings %i ms apart, and it stays',
    async (everyMs) => {
      const { phone, hear, shown } = await standing(everyMs);
      for (let driven = 0; driven < MINUTE; driven += everyMs) {
        await phone.drive(everyMs, { kmh: 5, everyMs });
        hear([-50]);
        expect([shown().alerting, phone.hardware.screenKeptOn]).toEqual([true, true]);
      }
    },
  );

  test('readings that stop count as moving', async () => {
    const { phone, pass, hear, alarms } = await standing(SECOND);
    await pass(12 * SECOND);
    hear([-50, -50]);
    expect([alarms(), phone.hardware.screenKeptOn]).toEqual([1, true]);
  });
});

test('a restart on the long-shift question still warns of a worker, or says that it cannot', async () => {
  const { phone, restart, hear, alarms } = await inTheYard();
  phone.proximity.setYardMode(false);
  const nextMorning = await restart(phone, 17 * HOUR);
  hear([-50, -50]);
  expect([nextMorning.tracking().problem, alarms()]).toEqual(['paused', 1]);
  await nextMorning.set({ bluetooth: 'off' });
  expect(nextMorning.stores.proximity.getState().unavailable).toBe('off');
});

test('yard mode switched on with no GPS is centred where the vehicle is next seen', async () => {
  const { phone, pass, shown } = await inTheYard();
  await phone.drive(MINUTE);
  await pass(MINUTE);
  phone.proximity.setYardMode(true);
  await phone.drive(MINUTE, { everyMs: MINUTE });
  await phone.drive(10 * SECOND);
  expect(shown().yardMode).toBe(true);
});

test('the yard switch lasts through a restart, and is on again for a new session', async () => {
  const { phone, restart, vehicle } = await inTheYard();
  phone.proximity.setYardMode(false);
  const { stores, shift, tapTag } = await restart(phone);
  expect(stores.proximity.getState().yardMode).toBe(false);
  await shift.leaveVehicle();
  await tapTag(vehicle.nfcTagUid);
  expect(stores.proximity.getState().yardMode).toBe(true);
});

test.each(['off', 'permission_refused', 'unsupported'] as const)(
  'Bluetooth %s is shown until it is fixed',
  async (state) => {
    const { phone, shown } = await inTheYard();
    await phone.set({ bluetooth: state });
    expect([shown().unavailable, phone.hardware.scans.size]).toEqual([state, 0]);
    await phone.set({ bluetooth: 'on' });
    expect([shown().unavailable, phone.hardware.scans.size]).toEqual([null, 1]);
  },
);

test('a failed scan is shown, and tried again', async () => {
  const { phone, shown, pass } = await inTheYard();
  const [failed] = phone.hardware.scans;
  failed.onError();
  await pass(5 * SECOND);
  expect(shown().unavailable).toBe('scan_failed');
  await pass(5 * SECOND);
  expect([shown().unavailable, phone.hardware.scans.size]).toEqual([null, 1]);
  expect(phone.hardware.scans.has(failed)).toBe(false);
});
