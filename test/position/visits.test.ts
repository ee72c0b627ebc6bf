import type { Visit } from '../../backend/modules/visits/visits.service';
import { drive, type Leg, moved } from '../../dev/routes/drive';
import { receive, type Receiver } from '../../dev/routes/receiver';
import type { Coordinates } from '../../domain/records';
import { DAY } from '../../domain/time';
import { depotForTests } from './depot';
import { DEPOT, fixesOf, northbound, secondOf, START } from './drives';

const { startDriving } = depotForTests(START + DAY);
const CUSTOMER = moved(DEPOT, 2000, 0);

async function lorryOn(legs: Leg[], receiver: Receiver = {}, start = DEPOT) {
  const lorry = await startDriving({ startMs: START });
  return {
    ...lorry,
    fixes: fixesOf(receive(drive(start, legs), START, { everyS: 5, ...receiver })),
    visitsTo: (place: Coordinates, more: object = {}) =>
      lorry.company.office.list<Visit>('/visits', {
        ...place,
        radiusM: 50,
        from: '2027-03-01',
        to: '2027-03-02',
        ...more,
      }),
  };
}

test('driving past between two fixes is one visit, with no time stopped', async () => {
  const { at, fix, send, visitsTo, vehicle, driver, sessionId } = await lorryOn([northbound(1)]);
  await send([0, 15, 30, 45].map((second) => fix(second)));
  const gate = moved(fix(22), 30, 0);
  const [visit, ...others] = await visitsTo(gate);
  expect(visit).toMatchObject({
    vehicleId: vehicle.id,
    operatorId: driver.id,
    sessionId,
    stoppedSeconds: 0,
    nearestM: 30,
  });
  expect([visit.start, visit.end, others]).toEqual([at(18), at(26), []]);
  expect(await visitsTo(gate, { radiusM: 29 })).toEqual([]);
  expect(await (await lorryOn([northbound(1)])).visitsTo(gate)).toEqual([]);
});

test.each([
  [10, 0],
  [30, 30],
  [4000, 4000],
])('a halt of %d s counts as %d s stopped', async (waitS, stoppedS) => {
  const { fixes, sendAll, visitsTo } = await lorryOn([
    northbound(2000),
    { waitS },
    northbound(900),
  ]);
  await sendAll(fixes);
  const visits = await visitsTo(CUSTOMER);
  expect(visits).toHaveLength(1);
  expect(Math.abs(visits[0].stoppedSeconds - stoppedS)).toBeLessThanOrEqual(6);
});

test.each([48, 52])(
  'parking %d m off, and drifting across the edge, is one visit',
  async (metres) => {
    const legs = [northbound(2000), { waitS: 3600 }, northbound(900)];
    const { fixes, sendAll, visitsTo } = await lorryOn(legs, { noiseM: 8 });
    await sendAll(fixes);
    const visits = await visitsTo(moved(CUSTOMER, metres, 90));
    expect(visits).toHaveLength(1);
    expect(visits[0].stoppedSeconds).toBeGreaterThan(3000);
  },
);

test('coming back is another visit, whatever the order of uploads, until the session is cut short', async () => {
  const back = { ...northbound(1500), bearing: 180 };
  const { fixes, sendAll, visitsTo, change, at } = await lorryOn([
    northbound(2000),
    { waitS: 120 },
    northbound(300),
    back,
  ]);
  await sendAll(fixes.filter((fix) => secondOf(fix) > 370));
  expect(await visitsTo(CUSTOMER)).toHaveLength(1);
  await sendAll(fixes.toReversed());
  expect((await visitsTo(CUSTOMER)).map(({ stoppedSeconds }) => stoppedSeconds > 0)).toEqual([
    true,
    false,
  ]);
  expect(await visitsTo(CUSTOMER, { from: at(240), to: at(250) })).toMatchObject([
    { start: at(240), end: at(250), stoppedSeconds: 10 },
  ]);
  await change('session.end', 150);
  expect(await visitsTo(CUSTOMER)).toEqual([]);
});

test('ten minutes under a roof are one visit, stopped throughout', async () => {
  const { fixes, sendAll, visitsTo } = await lorryOn([
    northbound(2000),
    { waitS: 600 },
    northbound(900),
  ]);
  await sendAll(fixes.filter((fix) => secondOf(fix) < 215 || secondOf(fix) > 800));
  expect(await visitsTo(CUSTOMER)).toMatchObject([{ stoppedSeconds: expect.closeTo(600, -1.5) }]);
});

test('the straight line across a gap visits nothing, but a lone fix does', async () => {
  const { fix, send, visitsTo, at } = await lorryOn([northbound(1)]);
  await send([0, 600, 1200].map((second) => fix(second)));
  expect(await visitsTo(moved(fix(300), 1, 0))).toEqual([]);
  expect(await visitsTo(moved(fix(600), 1, 0))).toMatchObject([{ start: at(600), end: at(600) }]);
});

test.each([
  ['on the date line', { lat: -16.8, lng: -180 }],
  ['at 78° north', { lat: 78.2, lng: 15.6 }],
])('a place %s is visited like any other', async (_, place) => {
  const start = moved(moved(place, 1000, 270), 20, 0);
  const { fixes, sendAll, visitsTo } = await lorryOn(
    [{ metres: 2000, kmh: 60, bearing: 90 }],
    { noiseM: 0 },
    start,
  );
  await sendAll(fixes);
  expect(await visitsTo(place)).toMatchObject([
    { stoppedSeconds: 0, nearestM: expect.closeTo(20, -0.5) },
  ]);
});
