import { buildTrack } from '../../domain/position/track';
import { HOUR, MINUTE, SECOND } from '../../domain/time';
import { readingAt } from '../standIn/samples';
import { dayBegun, type TestPhone } from './depot';

type Day = Awaited<ReturnType<typeof dayBegun>>;

const distanceOn = (phone: TestPhone, sessionId: string) =>
  buildTrack(
    phone.tracking().trail.flatMap((each) => (each.sessionId === sessionId ? each.fix : [])),
  ).distanceM;
const officeDistance = async ({ office, sessionId }: Day) =>
  buildTrack(await office.fixesOf(sessionId)).distanceM;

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
    expect(distanceOn(reopened, day.sessionId)).toBe(await officeDistance(day));
  },
);

test('the day’s distance outlasts signing out and in', async () => {
  const day = await dayBegun();
  const { phone, driver, vehicle, pass, sessionId } = day;
  await phone.drive(10 * MINUTE);
  await phone.shift.signOut();
  await pass(10 * MINUTE);
  await phone.signIn(driver.email, driver.password);
  await pass();
  await phone.tapTag(vehicle.nfcTagUid!);
  await pass();
  expect(distanceOn(phone, sessionId)).toBe(await officeDistance(day));
  expect(distanceOn(phone, sessionId)).toBeGreaterThan(5900);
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
    expect(distanceOn(reopened, day.sessionId)).toBe(await officeDistance(day));
    expect(await officeDistance(day)).toBeCloseTo(12_000, -3);
    const { at } = (await day.office.fixesOf(day.sessionId)).at(-1)!;
    expect(reopened.tracking()).toMatchObject({ sentUpTo: at, problem: null });
  },
);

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
