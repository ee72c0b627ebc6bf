import { instantsMeant } from '../../utils/typedTime';

/** In the zone of whatever machine runs this, as on a phone. */
const local = (day: number, time: string) => new Date(`2027-01-${day}T${time}`).toISOString();
const [CLOCK_IN, NOW] = [local(11, '07:00:20'), local(12, '08:00')];

test.each([
  ['730', [local(11, '07:30'), local(11, '19:30'), local(12, '07:30')]],
  ['0730', [local(11, '07:30'), local(12, '07:30')]],
  ['7.30 pm', [local(11, '19:30')]],
  ['١٩٣٠', [local(11, '19:30')]],
  ['1215', [local(11, '12:15'), local(12, '00:15')]],
  ['0700', [CLOCK_IN, local(12, '07:00')]],
  ['0659', [local(12, '06:59')]],
])('%j, typed the morning after clocking in at 07:00', (typed, meant) => {
  expect(instantsMeant(typed, CLOCK_IN, NOW)).toEqual(meant);
});

test('a time that has not yet come means nothing', () => {
  expect(instantsMeant('1730', CLOCK_IN, local(11, '15:00'))).toEqual([]);
});
