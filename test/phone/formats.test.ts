import { createMemoryDevice } from '../../dev/node/memoryDevice';
import { NO_RECORDS, withRecords } from '../../domain/replay/recordSet';
import { breakMinutes } from '../../domain/shifts';
import { HOUR, toEpochMs, toInstant } from '../../domain/time';
import { newJpeg } from '../standIn/samples';
import { listOf, standInDepot } from './depot';
// Phones in the field hold data like this. Never edit it: a new format gets a new file beside it.
import version1 from './formats/version1.json';

async function openVersion1({ storageFull = false } = {}) {
  const depot = await standInDepot();
  const { savedAt, clockErrorMs, secretKeys, photoIds, stored } = version1;
  depot.clock.advanceTo(toEpochMs(savedAt) + HOUR);
  const memory = createMemoryDevice(depot.clock);
  const { hardware } = memory;
  hardware.set({ online: false, clockErrorMs, storageFull });
  for (const [key, value] of Object.entries(stored)) hardware.stored.set(key, value);
  for (const id of photoIds) hardware.photos.set(id, newJpeg());

  const { tables } = depot.server;
  const pulled = Object.entries(stored).filter(([key]) => key.includes('/snapshot/'));
  tables.replace(
    withRecords(
      NO_RECORDS,
      pulled.map(([, part]) => JSON.parse(part)),
    ),
  );
  for (const key of secretKeys) {
    hardware.secrets.set(key, key);
    tables.signIns.set(key, { driver: { ...depot.driver, id: key.split('.')[1] }, cutOffAt: null });
  }
  return { ...depot, tables, phone: await depot.startPhone(memory) };
}

test('version 1 opens whole with no signal', async () => {
  const { phone, clock } = await openVersion1();
  const { account, proximity, reader } = phone.stores;
  expect(account.getState()).toMatchObject({ storage: 'open', operator: { name: 'Driver One' } });
  expect(phone.now()).toBe(clock.now());
  expect(phone.workday()).toMatchObject({
    session: { startOdometer: 18_400 },
    vehicle: { registration: 'YX24 BN1' },
  });
  expect(breakMinutes(phone.workday().shift!, toInstant(phone.now()))).toBe(30);
  expect(listOf(phone.records().tasks)).toMatchObject([
    { status: 'completed' },
    { status: 'failed' },
  ]);
  expect(phone.records().workerTags.size).toBe(1);
  expect([phone.hardware.streaming, phone.tracking().trail.length]).toEqual([true, 2]);
  expect([proximity.getState().yardMode, reader.getState().remembered?.name]).toEqual([
    false,
    'Bin wand',
  ]);
});

test('version 1 becomes version 2, and opens as well on a phone too full to say so', async () => {
  const { hardware, status } = (await openVersion1()).phone;
  expect([hardware.stored.get('format'), hardware.stored.has('accountsCopy')]).toEqual(['2', true]);
  const { phone } = await openVersion1({ storageFull: true });
  expect([phone.account().storage, phone.hardware.streaming]).toEqual(['open', true]);
  expect(phone.status().unsynced).toEqual(status().unsynced);
});

test('all that version 1 had queued arrives, a signed-out driver’s too', async () => {
  const { phone, tables } = await openVersion1();
  await phone.set({ online: true });
  expect(phone.status()).toMatchObject({ unsynced: [], telemetryWaiting: 0, trouble: null });
  expect(new Set(listOf(tables.applied).map(({ type }) => type)).size).toBe(22);
  expect([[...tables.photoFiles.keys()], tables.fixes.size]).toEqual([version1.photoIds, 2]);
  expect(new Set(listOf(tables.records.tickets).map(({ operatorId }) => operatorId)).size).toBe(2);
  expect(breakMinutes(listOf(tables.records.shifts)[1], toInstant(phone.now()))).toBe(30);
});
