import { setImmediate as nextTurn } from 'node:timers/promises';

import { createVirtualClock } from '../../dev/node/virtualClock';
import { startScratchBackend } from '../../dev/server/loopbackBackend';
import { MINUTE, SECOND } from '../../domain/time';
import { createRealServer } from '../contract/realServer';
import { MONDAY_MORNING } from '../standIn/samples';
import { openDepot } from './depot';

const clock = createVirtualClock(MONDAY_MORNING);
let backend: Awaited<ReturnType<typeof startScratchBackend>>;

beforeAll(async () => void (backend = await startScratchBackend({ now: clock.now })));
afterAll(() => backend.close());

test('a mis-tap that arrives from a phone with no signal leaves the driver tracking', async () => {
  const depot = await openDepot(clock, await createRealServer(backend), async (phones) => {
    await nextTurn();
    for (const phone of phones) await phone.sync.idle();
  });
  const ada = await depot.atWork();
  const { id } = ada.workday().session;
  const driveOn = () => ada.drive(5 * MINUTE, { kmh: 36, everyMs: 15 * SECOND });
  const ben = await depot.signedIn(await depot.office.addDriver('Ben'));
  await ben.set({ online: false });
  await ben.tapTag(depot.vehicle.nfcTagUid, { takeOver: true });
  await depot.pass(SECOND);
  await ben.shift.leaveVehicle();

  await driveOn();
  await ben.set({ online: true });
  await driveOn();

  expect([ada.workday().session?.id, ada.hardware.streaming]).toEqual([id, true]);
  const [drive, misTap] = await depot.server.client.list('/sessions');
  expect([drive.endAt, drive.flags, misTap.void]).toEqual([null, [], true]);
  expect(drive.distanceM).toBeGreaterThan(5700);
});
