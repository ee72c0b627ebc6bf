import { workedMinutes } from '../../domain/shifts';
import { HOUR, MINUTE } from '../../domain/time';
import { interruptionOf } from '../../utils/sessionWords';
import { dayBegun, listOf, standInDepot } from './depot';

test('07:00 to 15:30 with a 30 min break, offline and restarted, is 480 minutes', async () => {
  const { phone, restart, pass, atOffice } = await dayBegun();
  await phone.set({ online: false });
  const atLunch = await restart(phone, 5 * HOUR);
  await Promise.all([atLunch.shift.startBreak(), atLunch.shift.startBreak()]);
  await pass(30 * MINUTE);
  await atLunch.shift.endBreak();
  const atDepot = await restart(atLunch, 3 * HOUR);
  await atDepot.shift.endShift({ typed: '18,400' });
  await pass(HOUR);
  await atDepot.set({ online: true });
  const [shift] = listOf(atOffice().shifts);
  expect([workedMinutes(shift, shift.clockOut!), shift.breaks.length]).toEqual([480, 1]);
  expect(listOf(atOffice().sessions)).toMatchObject([
    { endAt: shift.clockOut, endOdometer: 18_400 },
  ]);
});

test('End Shift needs an odometer, has a lower one confirmed, and closes a break', async () => {
  const { phone } = await dayBegun();
  await phone.shift.noteStartOdometer({ typed: '١٨٤٠٠' });
  await phone.shift.startBreak();
  await expect(phone.shift.endShift({ typed: '' })).rejects.toThrow('Enter the odometer');
  await expect(phone.shift.endShift({ typed: '18.4' })).rejects.toThrow('whole number');
  await expect(phone.shift.endShift({ typed: '18 399' })).rejects.toThrow('lower');
  const id = await phone.shift.endShift({ typed: '18 399', confirmed: true });
  const { breaks, clockOut } = phone.records().shifts.get(id)!;
  expect([breaks[0].end, phone.workday().shift]).toEqual([clockOut, null]);
});

test('a reading with a digit too many is questioned, and a day’s true distance is not', async () => {
  const { phone, pass } = await dayBegun();
  await phone.shift.noteStartOdometer({ typed: '154,700' });
  await pass(2 * HOUR);
  await expect(phone.shift.endShift({ typed: '1,547,540' })).rejects.toMatchObject({
    code: 'odometer_high',
    field: 'odometer',
  });
  await phone.shift.endShift({ typed: '154,754' });
  expect(phone.workday().shift).toBeNull();
});

test('changing vehicle keeps one shift running', async () => {
  const { phone, office, pass, atOffice } = await dayBegun();
  const other = await office.addVehicle();
  await phone.shift.leaveVehicle({ typed: '500' });
  await pass(10 * MINUTE);
  expect(phone.workday()).toMatchObject({ session: null, shift: { clockOut: null } });
  await phone.tapTag(other.nfcTagUid);
  const { id } = phone.workday().session!;
  expect(listOf(atOffice().shifts)).toMatchObject([{ vehicleSessionId: id, clockOut: null }]);
  expect(listOf(atOffice().vehicles)).toMatchObject([
    { status: 'available', lastOdometer: 500 },
    { status: 'in_use' },
  ]);
});

test('a reading typed while the vehicle was being taken over is kept', async () => {
  const { phone, atWork, office, pass, atOffice, sessionId } = await dayBegun();
  await pass(MINUTE);
  await atWork(await office.addDriver('Driver Two'));
  await pass(MINUTE);
  await phone.shift.leaveVehicle({ typed: '500' });
  await pass();
  expect(atOffice().sessions.get(sessionId)).toMatchObject({
    endedBy: 'takeover',
    endOdometer: 500,
  });
});

test('a reading is refused in words once the driver has moved to another phone', async () => {
  const { phone, atWork, pass } = await dayBegun();
  const spare = await atWork();
  await expect(phone.shift.leaveVehicle({ typed: '500' })).rejects.toThrow('another phone');
  await spare.shift.endShift({ typed: '500' });
  await pass();
  await expect(phone.shift.leaveVehicle({ typed: '500' })).rejects.toThrow('already ended');
});

describe('a spare phone', () => {
  test('adopts the open shift, and tracks only after its own scan', async () => {
    const { phone, signedIn, vehicle, pass, atOffice } = await dayBegun();
    await phone.set({ online: false });
    await phone.raiseTicket();
    await pass(HOUR);
    const spare = await signedIn();
    expect([spare.workday().session, spare.hardware.streaming]).toEqual([null, false]);
    expect(await spare.tapTag(vehicle.nfcTagUid)).toBeNull();
    await phone.set({ online: true });
    expect([atOffice().shifts.size, atOffice().tickets.size]).toEqual([1, 1]);
    expect([phone.hardware.streaming, spare.hardware.streaming]).toEqual([false, true]);
    expect(interruptionOf(phone.records())?.cause).toContain('another phone');
  });

  test('End Shift also ends the shift that the first phone began with no signal', async () => {
    const { signedIn, atWork, vehicle, server, pass } = await standInDepot();
    const first = await signedIn();
    await first.set({ online: false });
    await first.tapTag(vehicle.nfcTagUid);
    await pass(HOUR);
    const spare = await atWork();
    await first.set({ online: true });
    expect([spare.records().shifts.size, spare.hardware.streaming]).toEqual([2, true]);
    await spare.shift.endShift({ typed: '100' });
    await pass();
    expect(listOf(server.tables.records.shifts).filter(({ clockOut }) => !clockOut)).toEqual([]);
  });
});
