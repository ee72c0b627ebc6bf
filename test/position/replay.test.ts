import { replay } from '../../dev/replay/replay';
import type { DateOrder } from '../../dev/replay/times';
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

test('a trace that outlasts a shift is refused, and not cut short in silence', async () => {
  const rows = readTrace(`${HEADER}\n2027-03-01T06:00Z,53,1,\n2027-03-02T06:00Z,53,1,`);
  await expect(replay(rows)).rejects.toThrow('By 2027-03-02T06:00:00.000Z the phone has paused');
});

test.each([
  `${HEADER}\n2027-03-01T06:00:00.000Z,53.5,-1.5,`,
  'Drive 1\r\n\r\nLng; Lat ;Note;TIME;Speed kmh\r\n-1,5;53,5;"a;b";2027-03-01 06:00:00;N/A\r\n;;;;',
  'time\tlat\tlng\n2027-03-01T11:30+0530\t53.5\t−1.5',
  `${HEADER}\n${START / SECOND},53.5,-1.5`,
  'Date,Time,Latitude,Longitude,Speed\n2027/3/1,6:00 am,53.5 N,1.5°W,12',
  'Timestamp (UTC),Lat,Lon\n"Mon, 1 March 2027 06:00:00 GMT",53.5,-1.5',
  'date time,latitude,long\n"Feb 28, 2027 10:00:00 PM -08:00",53.5,-1.5',
  `<gpx xmlns="http://www.topografix.com/GPX/1/1"><metadata><time>2027-04-01T00:00:00Z</time></metadata>
   <wpt lat="1" lon="2"/><trk><trkseg><trkpt lon="-1.5" lat="53.5"><time>2027-03-01T07:00:00+01:00</time>
   </trkpt></trkseg></trk></gpx>`,
])('%j is read', (text) => {
  const unknown = { speedKmh: null, heading: null, accuracyM: null, mocked: false };
  const reading = { time: START, lat: 53.5, lng: -1.5, ...unknown };
  expect(readTrace(text)).toMatchObject([{ reading }]);
});

const timesOf = (times: string[], order?: DateOrder) =>
  readTrace(
    ['Time,Latitude,Longitude', ...times.map((time) => `${time},53,1`)].join('\n'),
    order,
  ).map(({ time }) => toInstant(time).slice(0, 19));

test('times of day alone run on over midnight', () => {
  expect(timesOf(['09:11:02 PM', '11:59:59 PM', '12:00:01 AM'])).toEqual([
    '2000-01-01T21:11:02',
    '2000-01-01T23:59:59',
    '2000-01-02T00:00:01',
  ]);
});

test('day and month are told apart by any row, or else by the option', () => {
  expect(timesOf(['12/02/2027 23:59', '13/02/2027 00:01'])[0]).toBe('2027-02-12T23:59:00');
  expect(timesOf(['2/12/27 23:59', '2/13/27 00:01'])[0]).toBe('2027-02-12T23:59:00');
  expect(timesOf(['01/02/2027 12:05 PM'], 'month-first')).toEqual(['2027-01-02T12:05:00']);
  expect(() => timesOf(['01/02/2027 12:05 PM'])).toThrow('Add --dates day-first or');
});

const POINT = '<trkpt lat="53" lon="1"><time>2027-03-01T06:00:00Z</time>';

test.each([
  'time,lat,lon,accuracy(m),speed(m/s),bearing(deg)\n06:00,53,1,4,10,90\n06:01,53,1,4,10,90',
  `<gpx><trk><trkseg>${POINT}<speed>10</speed><course>90</course><extensions><hAcc>4</hAcc></extensions></trkpt></trkseg></trk>
   <trk><trkseg>${POINT}<extensions><x:TrackPointExtension><x:speed>10</x:speed><x:bearing>90</x:bearing>
   </x:TrackPointExtension><accuracy>4</accuracy></extensions></trkpt></trkseg></trk></gpx>`,
])('speed, heading and accuracy are read from %j', (text) => {
  const reading = { speedKmh: 36, heading: 90, accuracyM: 4 };
  expect(readTrace(text)).toMatchObject([{ reading }, { reading }]);
});

test.each([
  ['53.5', '1,200', 1200],
  ['53,5', '1.200', 1200],
  ['53,5', '1 200,5', 1200.5],
  ['53,5', '1,200', 1.2],
])('beside a latitude of %s, an accuracy of %s is %d', (lat, accuracy, accuracyM) => {
  const rows = readTrace(`time;lat;lng;accuracy\n06:00;${lat};1;${accuracy}`);
  expect(rows).toMatchObject([{ reading: { accuracyM } }]);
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
  ['<kml></kml>', 'no GPX track points'],
  ['<gpx><trk><trkseg><trkpt lat="53" lo', 'not valid GPX'],
  [
    `<gpx><trk><trkseg>${POINT}</trkpt><trkpt lat="53" lon="1"/></trkseg></trk></gpx>`,
    'Point 2 has no time',
  ],
  ['date,time,lat,lng\n2027-02-30,06:00,53,1', 'Line 2: date is "2027-02-30"'],
  [`${HEADER}\n2027-03-01 06:00 CEST,53,1,`, 'Line 2: time is'],
  [`${HEADER}\n2027-03-01 25:10:00,53,1,`, 'Line 2: time is'],
  [`${HEADER}\n01/02/2027 06:00,53,1,`, 'Line 2: time is "01/02/2027 06:00"'],
  [`${HEADER}\n\n2027-03-01T06:00Z,153,27,`, 'Line 3: lat is "153"'],
  [`${HEADER}\n2027-03-01T06:00Z,53,5,1,5,0`, 'Line 2 has more cells'],
  [`${HEADER}\n"2027`, 'not valid CSV'],
  [`${HEADER}\n2007-03-01T06:00Z,53,1,\n2027-03-01T06:00Z,53,1,`, 'Line 3 is over 7 days'],
  [`${HEADER}\n2027-03-01T06:01Z,53,1,\n2027-03-01T06:00Z,53,1,`, 'oldest first'],
])('%j is refused with its cause', (text, cause) => {
  expect(() => timetableOf(readTrace(text))).toThrow(cause);
});
