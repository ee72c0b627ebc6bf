import { DAY, HOUR, MINUTE, SECOND, toInstant } from '../../domain/time';
import { MONDAY_MORNING } from '../standIn/samples';
import { dayBegun, listOf, standInDepot } from './depot';

test('a scan after a night without a vehicle does not join the old shift unasked', async () => {
  const { phone, vehicle, restart } = await dayBegun();
  await phone.shift.leaveVehicle();
  const nextMorning = await restart(phone, 9 * HOUR);
  expect(await nextMorning.tapTag(vehicle.nfcTagUid)).toMatchObject({
    message: expect.stringContaining('still open'),
  });
  await nextMorning.shift.confirmStillWorking();
  expect(await nextMorning.tapTag(vehicle.nfcTagUid)).toBeNull();
});

test('a new day needs a new scan, even in a shift that is confirmed', async () => {
  const { phone, restart, pass } = await dayBegun();
  const nextMorning = await restart(phone, 23 * HOUR);
  await nextMorning.shift.confirmStillWorking();
  await pass();
  expect(nextMorning.workday()).toMatchObject({ session: null, shift: { clockOut: null } });
  expect(nextMorning.hardware.streaming).toBe(false);
});

test('crossing 15 hours chimes once', async () => {
  const { phone, restart } = await dayBegun();
  const late = await restart(phone, 15 * HOUR - MINUTE);
  await late.drive(3 * MINUTE);
  expect(late.hardware.alerts.filter((kind) => kind === 'chime')).toHaveLength(1);
});

test('a true end typed on a phone whose date has jumped is the time that was typed', async () => {
  const { phone, restart, atOffice } = await dayBegun();
  const evening = await restart(phone, 9 * HOUR);
  await evening.set({ online: false, clockErrorMs: DAY });
  await evening.shift.endShift({ typed: '18400' }, evening.now() - HOUR);
  await evening.set({ online: true });
  expect(listOf(atOffice().shifts)).toMatchObject([
    { clockOut: toInstant(MONDAY_MORNING + 8 * HOUR) },
  ]);
});

test('a stream that failed to start is asked for again within 15 s', async () => {
  const { signedIn, vehicle, pass } = await standInDepot();
  const phone = await signedIn();
  jest.spyOn(phone.device.location, 'start').mockRejectedValue(new Error('In the background'));
  await phone.tapTag(vehicle.nfcTagUid);
  await pass(SECOND);
  jest.restoreAllMocks();
  await pass(15 * SECOND);
  expect(phone.hardware.streaming).toBe(true);
});
