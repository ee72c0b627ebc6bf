import { breakMinutes, workedMinutes } from '../../domain/shifts';

const at = (time: string) => new Date(`2027-01-11T${time}Z`).toISOString();
const shift = (clockIn: string, clockOut: string | null, ...breaks: [string, string | null][]) => ({
  clockIn: at(clockIn),
  clockOut: clockOut && at(clockOut),
  breaks: breaks.map(([start, end]) => ({ id: start, start: at(start), end: end && at(end) })),
});
const NOW = at('20:00');

test.each([
  ['07:00 to 15:30 with a 30 min break', shift('07:00', '15:30', ['12:00', '12:30']), 480, 30],
  [
    'each instant cut to its minute',
    shift('07:00:59', '15:30:00', ['12:00:00', '12:30:59']),
    480,
    30,
  ],
  ['a break left open at the end', shift('07:00', '15:30', ['15:00', null]), 480, 30],
  ['a break after a corrected end', shift('07:00', '15:00', ['16:00', '16:30']), 480, 0],
  [
    'breaks that overlap, from two phones',
    shift('07:00', '15:30', ['12:00', '12:20'], ['12:10', '12:30']),
    480,
    30,
  ],
  ['an open shift on an open break', shift('11:30', null, ['19:30', null]), 480, 30],
])('%s', (_name, times, worked, rested) => {
  expect([workedMinutes(times, NOW), breakMinutes(times, NOW)]).toEqual([worked, rested]);
});

test('minutes of an earlier, overlapping shift are not counted twice', () => {
  expect(workedMinutes(shift('10:00', '16:00'), NOW, [shift('07:00', '12:00')])).toBe(240);
});
