import { lastKnownOf } from '../../backend/modules/tracks/tracks.answers';
import { measureDueTracks } from '../../backend/modules/tracks/tracks.measure';
import type { VehicleTrack } from '../../backend/modules/tracks/tracks.validation';
import { seededChance } from '../../dev/routes/chance';
import { binRound, townRound } from '../../dev/routes/plans';
import { buildTrack } from '../../domain/position/track';
import { DAY, HOUR, MINUTE, toInstant } from '../../domain/time';
import { createCompany } from '../support/company';
import { daysOf, depotForTests, everyQuarterMinute, MARCH } from './depot';
import { errorOf, fixesOf, readingsOf, START, thrown } from './drives';

const { clock, backend, startDriving } = depotForTests(START + 5 * DAY);

describe('a day of rounds, with a long stop and a tunnel', () => {
  const legs = [...townRound(7, 70), { waitS: 5000 }, ...binRound(7), ...townRound(8, 70)];
  const readings = readingsOf(legs, { everyS: 5 });
  const fixes = fixesOf(readings.filter((_, index) => index < 690 || index > 770));

  test('read an hour at a time, it is the track that the phone shows', async () => {
    const lorry = await startDriving({ startMs: START });
    await lorry.sendAll(fixes);
    const [track, whole] = [await lorry.track(), buildTrack(fixes)];
    expect(track).toMatchObject({ fixes: whole.fixes, gaps: whole.gaps });
    expect(track.stops).toMatchObject(whole.stops.map(({ start, end }) => ({ start, end })));
    expect(errorOf(track.distanceM, whole.distanceM)).toBeLessThan(0.0002);
  });

  test.each([
    ['in order', [0, 1, 2, 3, 4, 5, 6, 7]],
    ['out of order', [5, 1, 7, 0, 3, 6, 2, 4, 3]],
  ])('sent %s, the session and its day agree with the track at every step', async (_, order) => {
    const lorry = await startDriving({ startMs: START });
    const size = Math.ceil(fixes.length / 8);
    for (const batch of order) {
      await lorry.sendAll(fixes.slice(batch * size, (batch + 1) * size));
      const [session, [day], { distanceM }] = await Promise.all([
        lorry.session(),
        daysOf(lorry),
        lorry.track(),
      ]);
      expect([session.distanceM, day.distanceM]).toEqual([distanceM, distanceM]);
    }
    await lorry.change('session.end', 9000);
    const { distanceM, stops } = await lorry.track();
    const stoppedMs = stops.reduce(
      (sum, { start, end }) => sum + Date.parse(end) - Date.parse(start),
      0,
    );
    const [day, ...others] = await daysOf(lorry);
    expect([day.distanceM, others]).toEqual([distanceM, []]);
    expect(Math.abs(day.stoppedMinutes - stoppedMs / MINUTE)).toBeLessThanOrEqual(1);
    expect(day.movingMinutes + day.stoppedMinutes + day.untrackedMinutes).toBe(150);
  });
});

test('a track with several fixes a second is read whole', async () => {
  const lorry = await startDriving({ secondsAgo: 3600 });
  await lorry.sendAll(Array.from({ length: 7001 }, (_, index) => lorry.fix(index / 2)));
  const { fixes, distanceM } = await lorry.track();
  expect([fixes.length, distanceM, (await lorry.session()).distanceM]).toEqual([
    7001, 35_000, 35_000,
  ]);
});

test('wild fixes are measured like any others', async () => {
  const { between, happens } = seededChance(1);
  const lorry = await startDriving({ startMs: START });
  let [second, metres] = [0, 0];
  const fixes = Array.from({ length: 3000 }, () => {
    second += happens(0.01) ? between(0, 4000) : between(0.002, 20);
    if (happens(0.3)) metres = 10 ** between(0, 6);
    return thrown(lorry.fix(second, { speedKmh: null, accuracyM: between(0, 200) }), metres);
  });
  await lorry.sendAll(fixes);
  const track = await lorry.track();
  expect(track.fixes).toHaveLength(3000);
  expect((await lorry.session()).distanceM).toBe(track.distanceM);
  const days = await daysOf(lorry);
  expect(days.reduce((sum, day) => sum + day.distanceM, 0)).toBe(track.distanceM);
  expect(days.flatMap(Object.values).filter((value) => value < 0)).toEqual([]);
});

test("every answer follows the office's corrections", async () => {
  const lorry = await startDriving({ startMs: START });
  const { company, sessionId, at, fix } = lorry;
  const other = await company.addVehicle();
  await lorry.sendAll(everyQuarterMinute(lorry, 0, 7200));
  await lorry.change('session.end', 3600);
  const { lat, lng } = fix(5000);

  async function answersAfter(correction: object) {
    await company.office.patch(`/sessions/${sessionId}`, { reason: 'Checked', ...correction });
    return {
      session: (await company.office.list<{ distanceM: number }>('/sessions'))[0].distanceM,
      days: (await daysOf(lorry, { ...MARCH, vehicleId: other.id })).map((day) => day.distanceM),
      track: (await company.office.get<VehicleTrack>(`/vehicles/${other.id}/track`, MARCH))
        .distanceM,
      visits: (await company.office.list('/visits', { ...MARCH, lat, lng, vehicleId: other.id }))
        .length,
    };
  }
  const driven = (metres: number, visits: number) => ({
    session: metres,
    days: [metres],
    track: metres,
    visits,
  });
  expect(await answersAfter({ vehicleId: other.id })).toEqual(driven(36_000, 0));
  expect(await answersAfter({ endAt: at(6000) })).toEqual(driven(60_000, 1));
  expect(await answersAfter({ startAt: at(4500) })).toEqual(driven(15_000, 1));
  expect(await answersAfter({ void: true })).toEqual({ ...driven(0, 0), days: [] });
  expect(await answersAfter({ void: false })).toEqual(driven(15_000, 1));
});

test('four minutes of refused location are a gap, once the phone has said so', async () => {
  const lorry = await startDriving({ startMs: START });
  await lorry.sendAll([
    ...everyQuarterMinute(lorry, 0, 60),
    ...everyQuarterMinute(lorry, 300, 360),
  ]);
  await lorry.change('session.end', 360);
  expect(await daysOf(lorry)).toMatchObject([{ movingMinutes: 6 }]);
  await lorry.change('tracking.report', 70, {
    problem: 'permission_refused',
    batteryPercent: 50,
    batteryRestricted: false,
  });
  expect(await daysOf(lorry)).toMatchObject([
    { distanceM: 3600, movingMinutes: 2, untrackedMinutes: 4 },
  ]);
  expect((await lorry.track()).gaps).toEqual([{ start: lorry.at(60), end: lorry.at(300) }]);
});

test("a vehicle's track runs across sessions, and is cut to the window", async () => {
  const first = await startDriving({ startMs: START });
  const { company, vehicle } = first;
  const second = await startDriving({ company, vehicle, startMs: START + 2 * HOUR });
  await first.sendAll(everyQuarterMinute(first, 0, 9000));
  await second.sendAll(everyQuarterMinute(second, 60, 600));
  const path = `/vehicles/${vehicle.id}/track?from=${first.at(7010)}&to=${second.at(300)}`;

  const track = await company.office.get<VehicleTrack>(path);
  expect(track).toMatchObject({
    distanceM: 1900 + 2400,
    fixes: [...everyQuarterMinute(first, 7020, 7200), ...everyQuarterMinute(second, 60, 285)],
    sessions: [{ id: first.sessionId }, { operatorId: second.driver.id }],
    gaps: [],
  });
  expect((await company.office.get<string>(`${path}&format=gpx`)).match(/<trkseg>/g)).toHaveLength(
    2,
  );
  const stranger = await createCompany(backend());
  await expect(stranger.office.get(path)).rejects.toThrow('no such vehicle');
});

test('a window past its limit is refused, and one of no length is empty', async () => {
  const { company, vehicle } = await startDriving({ startMs: START });
  const limits = {
    [`/vehicles/${vehicle.id}/track`]: 31,
    '/visits?lat=1&lng=1': 92,
    '/reports/vehicle-days': 366,
  };
  for (const [path, days] of Object.entries(limits)) {
    const lasting = (length: number) =>
      company.office.get(path, {
        from: '2027-03-02',
        to: toInstant(Date.UTC(2027, 2, 2 + length)),
      });
    await expect(lasting(days + 1)).rejects.toThrow(`at most ${days} days`);
    await expect(lasting(-1)).rejects.toThrow('before');
    expect(Object.values(await lasting(0))[0]).toEqual([]);
  }
});

test('the last known position follows the end of a session, and outlasts a session with no fix', async () => {
  const lorry = await startDriving({ secondsAgo: 3600 });
  const { company, vehicle, driver, fix } = lorry;
  const lastKnown = async () =>
    (await lastKnownOf(backend().context, [vehicle.id])).get(vehicle.id);
  const seenAt = (second: number) => {
    const { at, lat, lng } = fix(second);
    return { at, lat, lng, operatorId: driver.id };
  };
  expect(await lastKnown()).toBeUndefined();
  await lorry.sendAll([...everyQuarterMinute(lorry, 0, 600), thrown(fix(310), 5000)]);
  expect(await lastKnown()).toEqual(seenAt(600));
  await lorry.change('session.end', 312);
  expect(await lastKnown()).toEqual(seenAt(300));
  await startDriving({ company, vehicle });
  expect(await lastKnown()).toEqual(seenAt(300));
});

test('a track is measured within the hour, though nobody asks', async () => {
  const lorry = await startDriving();
  const { context } = backend();
  await lorry.sendAll(everyQuarterMinute(lorry, 0, 60));
  clock.advance(HOUR);
  await measureDueTracks(context);
  const total = 'select round(sum(distance_m)) as metres from track_totals where session_id = $1';
  expect(await context.sql.rows(total, [lorry.sessionId])).toEqual([{ metres: 600 }]);
});
