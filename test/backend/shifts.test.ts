import { randomUUID } from 'node:crypto';

import type { Vehicle } from '../../domain/records';
import { DAY, HOUR, MINUTE, SECOND, toEpochMs, toInstant } from '../../domain/time';
import { refusal } from '../support/apiClient';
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
      { vehicleSessionId: second.sessionId, workedMinutes: 465, flags: ['late'] },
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
  test('does not take the hours of later ones', async () => {
    await driver.scans(lorry, today('05:00'));
    const { shiftId } = await driver.scans(lorry, today('09:00'));
    await driver.does('shift.end', { shiftId }, today('17:00'));
    expect(await shifts()).toMatchObject([{ workedMinutes: 240 }, { workedMinutes: 480 }]);
  });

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
});

describe('a break left running', () => {
  async function breakLeftOpen() {
    const { shiftId } = await driver.scans(lorry, today('07:00'));
    const breakId = randomUUID();
    await driver.does('break.start', { shiftId, breakId }, today('12:00'));
    backend.advance(12 * HOUR);
    return { shiftId, breakId };
  }

  test('is mended at End Shift next morning', async () => {
    const { shiftId, breakId } = await breakLeftOpen();
    const breakEnds = [{ breakId, end: today('12:30') }];
    await driver.does('shift.end', { shiftId, trueEnd: today('15:30'), breakEnds });
    expect(await shifts()).toMatchObject([
      { workedMinutes: 480, flags: ['break_changed', 'break_left_open', 'corrected'] },
    ]);
  });

  test('can be ended at the time of moving off', async () => {
    const { shiftId, breakId } = await breakLeftOpen();
    await driver.does('break.end', { shiftId, breakId, trueEnd: today('12:30') }, today('12:50'));
    await driver.does('shift.end', { shiftId }, today('15:30'));
    expect(await shifts()).toMatchObject([{ workedMinutes: 480, flags: ['break_changed'] }]);
  });

  test('is flagged if nobody mends it, and then the office can', async () => {
    const { shiftId } = await breakLeftOpen();
    await driver.does('shift.end', { shiftId }, today('15:30'));
    expect(await shifts()).toMatchObject([{ workedMinutes: 300, flags: ['break_left_open'] }]);
    const breaks = [{ start: today('12:00'), end: today('12:30') }];
    expect(
      await company.office.patch(`/shifts/${shiftId}`, { reason: 'Tachograph', breaks }),
    ).toMatchObject({ workedMinutes: 480, flags: ['corrected_by_office'] });
  });
});

describe('an end before a later scan splits the shift', () => {
  const yesterday = (time: string) => toInstant(toEpochMs(today(time)) - DAY);
  const TWO_DAYS = [
    { clockIn: yesterday('16:00'), workedMinutes: 360, breaks: [] },
    { clockIn: today('06:00'), workedMinutes: 480, breaks: [{ start: today('10:00') }] },
  ];

  async function twoDaysInOneShift() {
    const { shiftId } = await driver.scans(lorry, yesterday('16:00'));
    await driver.scans(await company.addVehicle(), today('06:00'), { shiftId });
    await takeBreak(shiftId, today('10:00'), today('10:30'));
    return shiftId;
  }

  test('when the driver gives it at End Shift', async () => {
    const shiftId = await twoDaysInOneShift();
    const end = { shiftId, trueEnd: yesterday('22:00'), endOdometer: 900 };
    await driver.does('shift.end', end, today('14:30'));
    expect(await shifts()).toMatchObject(TWO_DAYS);
    expect(await shifts()).toMatchObject([{ flags: ['corrected'] }, { flags: ['split'] }]);
    expect(await sessions()).toMatchObject([
      { shiftId, endAt: yesterday('22:00'), endOdometer: null },
      { shiftId: (await shifts())[1].id, endAt: today('14:30'), endOdometer: 900 },
    ]);
  });

  test.each(['before', 'after'])('when the office gives it, %s the driver’s end', async (order) => {
    const shiftId = await twoDaysInOneShift();
    const steps = [
      () => company.office.post(`/shifts/${shiftId}/end`, { at: yesterday('22:00') }),
      () => driver.does('shift.end', { shiftId }, today('14:30')),
    ];
    for (const step of order === 'before' ? steps : steps.reverse()) await step();
    expect(await shifts()).toMatchObject(TWO_DAYS);
    expect(await shifts()).toMatchObject([
      { flags: ['ended_by_office'] },
      { flags: ['split'], splitFrom: shiftId },
    ]);
  });

  test('which the office can join and split again', async () => {
    const shiftId = await twoDaysInOneShift();
    const endAt = (clockOut: string) =>
      company.office.patch(`/shifts/${shiftId}`, { reason: 'Time sheet', clockOut });
    await endAt(yesterday('22:00'));
    await driver.does('shift.end', { shiftId: (await shifts())[1].id }, today('14:30'));
    expect(
      await company.http.post(`/v1/office/shifts/${shiftId}/end`, { at: today('14:30') }),
    ).toMatchObject(refusal(409, /End that one, or join/));

    await endAt(today('14:30'));
    expect(await shifts()).toMatchObject([{ workedMinutes: 1320 }]);
    await endAt(yesterday('22:00'));
    expect(await shifts()).toMatchObject(TWO_DAYS);
  });
});

describe('a late change', () => {
  async function finishedDay() {
    const { shiftId, sessionId } = await driver.scans(lorry, today('07:00'));
    const rest = { shiftId, breakId: randomUUID() };
    await driver.does('break.start', rest, today('12:00'));
    await driver.does('break.end', rest, today('12:30'));
    await driver.does('shift.end', { shiftId }, today('15:30'));
    return {
      'break.end': () => driver.does('break.end', rest, today('12:01')),
      'session.start': () => driver.scans(lorry, today('02:00'), { shiftId }),
      'session.end': () => driver.does('session.end', { sessionId }, today('07:05')),
      'session.undo': () => driver.does('session.undo', { sessionId }, today('07:01')),
      'shift.confirm': () => driver.does('shift.confirm', { shiftId }, today('15:00')),
      flags: async () => (await company.office.get(`/shifts/${shiftId}`)).flags,
    };
  }

  describe.each([0, 20])('%i days after the driver ended the shift', (days) => {
    test.each(['break.end', 'session.start', 'session.end', 'session.undo'])(
      'is flagged: an earlier %s',
      async (type) => {
        const day = await finishedDay();
        backend.advance(days * DAY);
        await day[type]();
        expect(await day.flags()).toEqual(['late']);
      },
    );
  });

  test('is not flagged if it alters nothing', async () => {
    const day = await finishedDay();
    await day['shift.confirm']();
    expect(await day.flags()).toEqual([]);
  });

  test('shows in when the clock-in and clock-out reached the server', async () => {
    const { shiftId } = await driver.scans(lorry, today('07:00'));
    backend.advance(8 * DAY);
    await driver.does('shift.end', { shiftId }, today('15:00'));
    expect(await shifts()).toMatchObject([
      { clockInReceivedAt: today('18:00'), clockOutReceivedAt: backend.instant(), flags: ['late'] },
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

  test('moves a typed finish with the stamps, so the hours that the driver saw hold', async () => {
    const scan = newScan(lorry);
    const end = { shiftId: scan.shiftId, trueEnd: today('18:00') };
    await driver.upload(
      [change('session.start', scan, today('10:00')), change('shift.end', end, today('20:00'))],
      today('21:00'),
    );
    expect(await shifts()).toMatchObject([{ clockOut: today('15:00'), workedMinutes: 480 }]);
  });

  test('that dates a change in the future gives it its time of arrival', async () => {
    const { shiftId } = await driver.scans(lorry, backend.instant(DAY));
    backend.advance(HOUR);
    await driver.does('shift.end', { shiftId }, backend.instant(365 * DAY));
    expect(await shifts()).toMatchObject([
      { clockIn: today('18:00'), workedMinutes: 60, flags: ['future'] },
    ]);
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
