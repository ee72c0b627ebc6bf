import { randomUUID } from 'node:crypto';

import type { Vehicle } from '../../domain/records';
import { HOUR, MINUTE, SECOND } from '../../domain/time';
import { change, newScan, signInDriver, type WireDriver } from '../support/wireDriver';
import { backendForTests, today, type Company } from './testBackend';

const backend = backendForTests();
let company: Company, driver: WireDriver, lorry: Vehicle;
beforeEach(async () => {
  company = await backend.addCompany();
  [driver, lorry] = [await company.signedInDriver(), await company.addVehicle()];
});

const shifts = () => company.office.list('/shifts');
const sessions = () => company.office.list('/sessions');

async function takeBreak(shiftId: string, start: string, end?: string) {
  const data = { shiftId, breakId: randomUUID() };
  await driver.does('break.start', data, start);
  if (end) await driver.does('break.end', data, end);
}

describe('worked minutes', () => {
  test.each([
    [480, '2027-06-14T07:00+01:00', '2027-06-14T15:30+01:00', '2027-06-14T11'],
    [390, '2027-03-27T22:00+00:00', '2027-03-28T06:00+01:00', '2027-03-28T02'],
    [510, '2027-10-30T22:00+01:00', '2027-10-31T06:00+00:00', '2027-10-31T02'],
  ])('are %i from %s to %s with a 30 min break', async (workedMinutes, start, end, breakHour) => {
    backend.setTime(end);
    driver = await company.signedInDriver();
    const { shiftId } = await driver.scans(lorry, start);
    await takeBreak(shiftId, `${breakHour}:00Z`, `${breakHour}:30Z`);
    await driver.does('shift.end', { shiftId }, end);
    expect(await shifts()).toMatchObject([{ workedMinutes, flags: [] }]);
  });

  test('cut each time to its minute, and End Shift closes an open break', async () => {
    const { shiftId } = await driver.scans(lorry, today('07:00:59'));
    await takeBreak(shiftId, today('08:00:01'));
    await driver.does('shift.end', { shiftId, endOdometer: 18_400 }, today('08:20'));
    expect(await shifts()).toMatchObject([
      { workedMinutes: 60, breaks: [{ end: today('08:20') }] },
    ]);
    expect(await sessions()).toMatchObject([{ endAt: today('08:20'), endOdometer: 18_400 }]);
  });

  test('run on between vehicles, and on a spare phone', async () => {
    const { shiftId, sessionId } = await driver.scans(lorry, today('07:00'));
    const spare = await signInDriver(backend, driver.login);
    const second = await spare.scans(await company.addVehicle(), today('10:00'), { shiftId });
    await spare.does('shift.end', { shiftId }, today('15:00'));

    await takeBreak(shiftId, today('08:00'), today('08:15'));
    await driver.does('session.end', { sessionId }, today('09:00'));

    expect(await shifts()).toMatchObject([
      { vehicleSessionId: second.sessionId, workedMinutes: 465, flags: [] },
    ]);
    expect(await sessions()).toMatchObject([{ endAt: today('09:00') }, { endAt: today('15:00') }]);
  });

  test('are not counted twice where shifts overlap', async () => {
    const first = await driver.scans(lorry, today('07:00'));
    const second = await driver.scans(lorry, today('11:00'));
    await driver.does('shift.end', { shiftId: second.shiftId }, today('15:00'));
    await driver.does('shift.end', { shiftId: first.shiftId }, today('12:00'));
    expect(await shifts()).toMatchObject([
      { workedMinutes: 300, flags: ['overlap'] },
      { workedMinutes: 180, flags: ['overlap'] },
    ]);
  });
});

describe('a shift left running', () => {
  test('never closes by itself, and is flagged once confirmed and ended', async () => {
    const { shiftId } = await driver.scans(lorry, today('02:00'));
    expect(await shifts()).toMatchObject([{ clockOut: null, workedMinutes: 16 * 60 }]);
    await driver.does('shift.confirm', { shiftId });
    await driver.does('shift.end', { shiftId });
    expect(await shifts()).toMatchObject([{ confirmedAt: today('18:00'), flags: ['over_15h'] }]);
  });

  test('keeps both times when the driver gives the true end', async () => {
    const { shiftId } = await driver.scans(lorry, today('02:00'));
    await driver.does('shift.end', { shiftId, trueEnd: today('10:00') });
    expect(await shifts()).toMatchObject([
      { clockOut: today('10:00'), uncorrectedEndAt: today('18:00'), flags: ['corrected'] },
    ]);
    expect(await sessions()).toMatchObject([{ endAt: today('10:00') }]);
  });

  test('closes even if the true end is before a scan that the phone did not know of', async () => {
    const { shiftId } = await driver.scans(lorry, today('02:00'));
    await driver.scans(lorry, today('11:00'), { shiftId });
    await driver.does('shift.end', { shiftId, trueEnd: today('10:00') });
    expect(await shifts()).toMatchObject([{ clockOut: today('11:00'), flags: ['corrected'] }]);
  });

  test('can be ended by the office, and a later scan in it reopens it', async () => {
    const { shiftId } = await driver.scans(lorry, today('06:00'));
    await company.office.post(`/shifts/${shiftId}/end`, { at: today('14:00') });
    expect((await driver.pull()).changed).toMatchObject({
      shifts: [{ clockOut: today('14:00') }],
      sessions: [{ endAt: today('14:00'), endedBy: 'office' }],
    });

    await driver.scans(lorry, today('15:00'), { shiftId });
    expect(await shifts()).toMatchObject([
      { clockOut: null, flags: ['ended_by_office', 'reopened'] },
    ]);
  });
});

describe('a wrong phone clock', () => {
  test('is shifted by one amount across uploads, so durations hold', async () => {
    const scan = newScan(lorry);
    const phoneTime = (fromNowMs: number) => backend.instant(fromNowMs + 3 * HOUR);
    const start = change('session.start', scan, phoneTime(-8 * HOUR));
    await driver.upload([start], phoneTime(0));
    const end = change('shift.end', { shiftId: scan.shiftId }, phoneTime(0));
    backend.advance(HOUR);
    await driver.upload([end], phoneTime(-20 * SECOND));

    expect(await shifts()).toMatchObject([
      { clockIn: today('10:00'), clockOut: today('18:00'), flags: ['clock'] },
    ]);
    expect(
      await backend.sql('select phone_at, clock_shift_ms from applied_changes where id = $1', [
        start.id,
      ]),
    ).toEqual([{ phone_at: today('13:00'), clock_shift_ms: -3 * HOUR }]);
  });

  test('is left alone within five minutes', async () => {
    const start = change('session.start', newScan(lorry), today('07:00'));
    await driver.upload([start], backend.instant(5 * MINUTE));
    expect(await sessions()).toMatchObject([{ startAt: today('07:00'), flags: [] }]);
  });

  test('never puts an end before its start', async () => {
    const { sessionId, shiftId } = await driver.scans(lorry, today('07:00'));
    await takeBreak(shiftId, today('07:00'), today('06:30'));
    await driver.does('session.end', { sessionId }, today('06:00'));
    await driver.does('shift.end', { shiftId }, today('06:00'));
    expect(await sessions()).toMatchObject([{ endAt: today('07:00') }]);
    expect(await shifts()).toMatchObject([
      { clockOut: today('07:00'), workedMinutes: 0, breaks: [{ end: today('07:00') }] },
    ]);
  });
});
