import { replay } from '../../dev/replay/replay';
import { timetableOf } from '../../dev/replay/timetable';
import { readTrace } from '../../dev/replay/trace';
import { drive } from '../../dev/routes/drive';
import { townRound } from '../../dev/routes/plans';
import { SECOND, toInstant } from '../../domain/time';
import { DEPOT, readingsOf, START } from './drives';

const HEADER = 'time,lat,lng,speed_kmh';

test("a trace reaches the office through the phone's services and the backend", async () => {
  const legs = townRound(1, 6);
  const rows = readingsOf(legs, { everyS: 2 }).map(
    ({ time, lat, lng }) => `${toInstant(time)},${lat},${lng},`,
  );
  const track = await replay(readTrace([HEADER, ...rows].join('\n')));
  expect(track.fixes[0].at).toBe(toInstant(START));
  expect(track.distanceM / drive(DEPOT, legs).lengthM).toBeCloseTo(1, 1);
  expect(track.stops).toHaveLength(1);
});

test.each([
  `${HEADER}\n2027-03-01T06:00:00.000Z,53.5,-1.5,`,
  'Drive 1\r\n\r\nLng; Lat ;Note;TIME;Speed kmh\r\n-1,5;53,5;"a;b";2027-03-01 06:00:00;N/A\r\n;;;;',
  'time\tlat\tlng\n2027-03-01T11:30+0530\t53.5\t−1.5',
  `${HEADER}\n${START / SECOND},53.5,-1.5`,
])('%j is read', (text) => {
  const unknown = { speedKmh: null, heading: null, accuracyM: null, mocked: false };
  const reading = { time: START, lat: 53.5, lng: -1.5, ...unknown };
  expect(readTrace(text)).toMatchObject([{ reading }]);
});

test("the clock follows phone_time, and neither goes back nor follows a reading's wrong date", () => {
  const rows = readTrace(`time,lat,lng,phone_time
    2027-02-28T19:00:00Z,53,1,2027-03-01T06:00:00Z
    2027-03-01T06:00:05Z,,,
    2027-03-02T06:00:10Z,53,1,
    2027-03-01T06:00:15Z,53,1,
    2027-03-01T06:00:12Z,53,1,
    2027-03-01T06:00:16Z,53,1,2027-03-01T05:00:15Z
    2027-03-01T06:00:21Z,53,1,2027-03-01T05:00:20Z`);
  const timetable = timetableOf(rows).map(({ time, clockErrorMs, readings }) => [
    (time - START) / SECOND,
    clockErrorMs / SECOND,
    readings.length,
  ]);
  expect(timetable).toEqual([
    [0, 0, 1],
    [5, 0, 1],
    [15, 0, 2],
    [15, -3600, 1],
    [20, -3600, 1],
  ]);
});

test.each([
  ['', 'needs a header'],
  [HEADER, 'No row'],
  [`${HEADER}\n01/02/2027 06:00,53,1,`, 'Line 2: time is "01/02/2027 06:00"'],
  [`${HEADER}\n\n2027-03-01T06:00Z,153,27,`, 'Line 3: lat is "153"'],
  [`${HEADER}\n2027-03-01T06:00Z,53,5,1,5,0`, 'Line 2 has more cells'],
  [`${HEADER}\n"2027`, 'not valid CSV'],
  [`${HEADER}\n2007-03-01T06:00Z,53,1,\n2027-03-01T06:00Z,53,1,`, 'Line 3 is over 7 days'],
  [`${HEADER}\n2027-03-01T06:01Z,53,1,\n2027-03-01T06:00Z,53,1,`, 'oldest first'],
])('%j is refused with its cause', (text, cause) => {
  expect(() => timetableOf(readTrace(text))).toThrow(cause);
});
