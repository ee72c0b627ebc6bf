import { buildTrack } from '../../domain/position/track';
import { HOUR, MINUTE, SECOND, toEpochMs } from '../../domain/time';
import { tracksOf } from '../../domain/trail';
import { MONDAY_MORNING, readingAt } from '../standIn/samples';
import { dayBegun, type TestPhone } from './depot';

type Day = Awaited<ReturnType<typeof dayBegun>>;

const distanceOn = (phone: TestPhone) =>
  tracksOf(phone.tracking().trail, phone.records().sessions)[0].distanceM;

async function officeDistance({ office, sessionId }: Day) {
  const fixes = await office.fixesOf(sessionId);
  return buildTrack(fixes.filter(({ at }) => toEpochMs(at) >= MONDAY_MORNING)).distanceM;
}

test.each([{ online: false }, { location: 'permission_refused' as const }])(
  'after a restart with %j, the last position, when the office saw it and the distance hold',
  async (switches) => {
    const day = await dayBegun();
    await day.phone.drive(10 * MINUTE + 5 * SECOND);
    await day.pass();
    await day.phone.set(switches);
    const reopened = await day.restart(day.phone, 10 * MINUTE);
    const { at } = (await day.office.fixesOf(day.sessionId)).at(-1)!;
    expect(reopened.tracking()).toMatchObject({ sentUpTo: at, latest: { at } });
    expect(distanceOn(reopened)).toBe(await officeDistance(day));
  },
);

test('the day’s distance outlasts signing out and in', async () => {
  const day = await dayBegun();
  const { phone, driver, vehicle, pass } = day;
  await phone.drive(10 * MINUTE);
  await phone.shift.signOut();
  await pass(10 * MINUTE);
  await phone.signIn(driver.email, driver.password);
  await pass();
  await phone.tapTag(vehicle.nfcTagUid!);
  await pass();
  expect(distanceOn(phone)).toBe(await officeDistance(day));
  expect(distanceOn(phone)).toBeGreaterThan(5900);
});

test.each([true, false])(
  'after a restart with the clock 3 h fast (online: %s), phone and office agree',
  async (online) => {
    const day = await dayBegun();
    await day.phone.drive(10 * MINUTE);
    await day.phone.close();
    day.phone.hardware.set({ online, clockErrorMs: 3 * HOUR });
    const reopened = await day.startPhone(day.phone.memory);
    await reopened.drive(5 * MINUTE);
    await reopened.set({ online: true });
    await reopened.drive(5 * MINUTE);
    await day.pass();
    expect(distanceOn(reopened)).toBe(await officeDistance(day));
    expect(await officeDistance(day)).toBeCloseTo(12_000, -3);
    const { at } = (await day.office.fixesOf(day.sessionId)).at(-1)!;
    expect(reopened.tracking()).toMatchObject({ sentUpTo: at, problem: null });
  },
);

test('a fast clock put right between readings that satellites dated adds no distance and no problem', async () => {
  const day = await dayBegun();
  await day.phone.drive(10 * MINUTE);
  await day.phone.close();
  day.phone.hardware.set({ online: false, clockErrorMs: 3 * HOUR });
  const reopened = await day.startPhone(day.phone.memory);
  for (const metres of [6100, 6200, 6300]) {
    await day.pass(10 * SECOND);
    await reopened.deliver(readingAt(day.clock.now(), metres, 36));
    await reopened.set({ online: true });
  }
  expect(distanceOn(reopened)).toBe(await officeDistance(day));
  expect(distanceOn(reopened)).toBeLessThan(6300);
  expect(reopened.hardware.alerts).not.toContain('chime');
});

test('a reading is recorded and sent though the pulled records cannot be opened', async () => {
  const { phone, restart, clock, office, sessionId, pass } = await dayBegun();
  await phone.drive(MINUTE);
  const { storage } = phone.memory.device;
  const { get } = storage;
  storage.get = (key) => (key.includes('/snapshot') ? new Promise(() => {}) : get(key));
  void restart(phone);
  await pass(20 * SECOND);
  const reading = readingAt(clock.now(), 800, 36);
  await phone.deliver(reading);
  await pass();
  expect((await office.fixesOf(sessionId)).at(-1)).toMatchObject({ lat: reading.lat });
});
