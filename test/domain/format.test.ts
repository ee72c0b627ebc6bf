import { createFormat, hoursAndMinutes } from '../../utils/format';

test.each([
  ['en-GB', true, '31 mph', '6.2 miles away', '18,400 kg'],
  ['de-DE', false, '50 km/h', '10,0 km away', '18.400 kg'],
  ['ar-EG', false, '٥٠ km/h', '١٠٫٠ km away', '١٨٬٤٠٠ kg'],
])('%s reads its own numbers and units', (languageTag, usesMiles, ...expected) => {
  const format = createFormat({ languageTag, usesMiles, uses24HourClock: null });
  expect([
    `${format.speed(50)} ${format.speedUnit}`,
    format.away(10_000),
    format.kilograms(18_400),
  ]).toEqual(expected);
});

test('hours and minutes', () => {
  expect([0, 59, 60, 485].map(hoursAndMinutes)).toEqual([
    '0 min',
    '59 min',
    '1 h 00 min',
    '8 h 05 min',
  ]);
});
