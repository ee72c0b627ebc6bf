import { randomUUID } from 'node:crypto';

import { odometerDoubt } from '../../domain/hours/odometer';
import { previewEndShift, refuseImpossibleTimes } from '../../domain/hours/preview';
import { NO_RECORDS, withRecords } from '../../domain/replay/recordSet';
import { replayChanges } from '../../domain/replay/replayChanges';
import { recentShifts } from '../../domain/shifts';
import { workdayOf } from '../../domain/workday';
import { change, newScan } from '../support/wireDriver';

const on = (day: number, time: string) => new Date(`2027-01-${day}T${time}Z`).toISOString();
const SAM = { id: randomUUID(), name: 'Sam' };
const ADA = {
  sessionId: randomUUID(),
  operatorId: randomUUID(),
  operatorName: 'Ada',
  since: on(11, '06:00'),
};
const FREE = { id: randomUUID(), status: 'available', holder: null };
const ADAS = { id: randomUUID(), status: 'in_use', holder: ADA };
const FLEET = withRecords(NO_RECORDS, [{ vehicles: [FREE, ADAS] }]);

describe('on a phone with no signal', () => {
  const first = newScan(FREE);
  const { shiftId } = first;
  const second = { ...newScan(ADAS), shiftId };
  const scans = [
    change('session.start', first, on(11, '16:00')),
    change('session.start', second, on(12, '06:00')),
  ];

  test.each([
    ['session.undo', first.sessionId],
    ['session.end', undefined],
  ] as const)('a %s after a mis-tap gives the vehicle back to its holder', (type, stillDriving) => {
    const mended = change(type, { sessionId: second.sessionId }, on(12, '06:01'));
    const records = replayChanges(FLEET, [...scans, mended], SAM);
    expect(records.vehicles.get(ADAS.id)).toEqual(ADAS);
    expect(records.sessions.get(second.sessionId).void).toBe(true);
    expect(workdayOf(records, [first.sessionId]).session?.id).toBe(stillDriving);
  });

  test('the preview of End Shift is what saving it leaves, and stays for 14 days', () => {
    const records = replayChanges(FLEET, scans, SAM);
    const [end, now] = [{ shiftId, trueEnd: on(11, '22:00') }, on(12, '14:00')];
    const saved = replayChanges(records, [change('shift.end', end, now)], SAM);
    const minutes = (shifts: { workedMinutes: number }[]) => shifts.map((it) => it.workedMinutes);

    expect(minutes(previewEndShift(records, end, now))).toEqual([360, 480]);
    expect(minutes(recentShifts(saved.shifts, now))).toEqual([480, 360]);
    expect(minutes(recentShifts(saved.shifts, on(26, '14:00')))).toEqual([480]);
  });

  test('replaying a change twice redraws nothing', () => {
    const records = replayChanges(FLEET, scans, SAM);
    expect(replayChanges(records, scans, SAM)).toBe(records);
  });
});

test.each([
  [{ trueEnd: on(11, '06:59') }, 'time'],
  [{ trueEnd: on(11, '16:01') }, 'time'],
  [{ breakEnds: [{ breakId: 'lunch', end: on(11, '11:59') }] }, 'lunch'],
])('End Shift refuses %j', (times, field) => {
  const breaks = [{ id: 'lunch', start: on(11, '12:00'), end: null }];
  const shift = { clockIn: on(11, '07:00'), clockOut: null, breaks };
  expect(() => refuseImpossibleTimes(shift, times, on(11, '16:00'))).toThrow(
    expect.objectContaining({ field }),
  );
});

test.each([
  [-1, 'km', on(11, '15:00'), 'odometer_lower'],
  [0, 'km', on(11, '07:00'), null],
  [900, 'km', on(11, '15:00'), null],
  [900, 'mi', on(11, '15:00'), 'odometer_high'],
  [2000, 'km', on(12, '07:00'), 'odometer_high'],
  [2000, 'km', on(18, '07:00'), null],
] as const)('a reading %i %s on by %s is doubted as %s', (gain, unit, at, doubt) => {
  const previous = { value: 154_700, at: on(11, '07:00') };
  expect(odometerDoubt(previous, { value: previous.value + gain, at }, unit)).toBe(doubt);
});
