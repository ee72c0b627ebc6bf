import { parse } from 'csv-parse/sync';

import type { VehicleDay } from '../../backend/modules/reports/reports.vehicleDays';
import { lastKnownOf, silencesOf } from '../../backend/modules/tracks/tracks.answers';
import { measureDueTracks } from '../../backend/modules/tracks/tracks.measure';
import type { VehicleTrack } from '../../backend/modules/tracks/tracks.validation';
import { binRound, townRound } from '../../dev/routes/plans';
import { buildTrack } from '../../domain/position/track';
import { DAY, HOUR, MINUTE, toInstant } from '../../domain/time';
import { createCompany } from '../support/company';
import { depotForTests } from './depot';
import { errorOf, fixesOf, readingsOf, START, thrown } from './drives';

const { clock, backend, startDriving } = depotForTests(START + 5 * DAY);
const MARCH = { from: '2027-03-01', to: '2027-04-01' };

type Lorry = Awaited<ReturnType<typeof startDriving>>;

/** At 10 m/s. */
const everyQuarterMinute = ({ fix }: Lorry, from: number, to: number) =>
  Array.from({ length: (to - from) / 15 + 1 }, (_, index) => fix(from + 15 * index));

const daysOf = ({ company }: Lorry, period: object = MARCH) =>
  company.office.list<VehicleDay>('/reports/vehicle-days', period);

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

describe("a vehicle's days", () => {
  test("are split at the company's midnight, whatever its zone is now", async () => {
    const company = await createCompany(backend(), 'Asia/Kathmandu');
    const lorry = await startDriving({ company, startMs: Date.UTC(2027, 2, 1, 18, 5) });
    await lorry.sendAll(everyQuarterMinute(lorry, 0, 3600));
    await lorry.change('session.end', 3900);
    const ids = { vehicleId: lorry.vehicle.id, operatorIds: [lorry.driver.id], stoppedMinutes: 0 };
    expect(await daysOf(lorry)).toMatchObject([
      { ...ids, date: '2027-03-01', distanceM: 6000, movingMinutes: 10, untrackedMinutes: 0 },
      { ...ids, date: '2027-03-02', distanceM: 30_000, movingMinutes: 50, untrackedMinutes: 5 },
    ]);
    expect(await daysOf(lorry, { from: '2027-03-01', to: '2027-03-02' })).toHaveLength(1);
    expect(await daysOf(lorry, { from: lorry.at(900), to: lorry.at(901) })).toMatchObject([
      { distanceM: 30_000 },
    ]);

    await company.office.patch('/company', { timeZone: 'Asia/Kolkata' });
    expect(await daysOf(lorry)).toMatchObject([{ distanceM: 15_000 }, { distanceM: 21_000 }]);
  });

  test('count a gap as untracked, until late fixes fill it', async () => {
    const lorry = await startDriving({ startMs: Date.UTC(2027, 2, 1, 23, 30) });
    const { context } = backend();
    await lorry.sendAll([
      ...everyQuarterMinute(lorry, 600, 1200),
      ...everyQuarterMinute(lorry, 3000, 3600),
    ]);
    expect(await silencesOf(context, [lorry.sessionId])).toMatchObject([
      { start: lorry.at(0), end: lorry.at(600) },
      { start: lorry.at(1200), end: lorry.at(3000) },
      { start: lorry.at(3600), end: null },
    ]);
    await lorry.change('session.end', 3600);
    expect(await daysOf(lorry)).toMatchObject([
      { distanceM: 12_000, movingMinutes: 10, untrackedMinutes: 20 },
      { distanceM: 18_000, movingMinutes: 10, untrackedMinutes: 20 },
    ]);
    await lorry.sendAll(everyQuarterMinute(lorry, 0, 3000));
    expect(await daysOf(lorry)).toMatchObject(
      Array(2).fill({ distanceM: 18_000, untrackedMinutes: 0 }),
    );
    expect(await silencesOf(context, [lorry.sessionId])).toEqual([]);
  });

  test('have 25 hours when the clocks go back, and need no fix', async () => {
    const lorry = await startDriving({ startMs: Date.UTC(2026, 9, 24, 22) });
    expect(await daysOf(lorry, { from: '2026-10-20', to: '2026-10-26' })).toMatchObject([
      { date: '2026-10-24', distanceM: 0, untrackedMinutes: 60 },
      { date: '2026-10-25', distanceM: 0, untrackedMinutes: 1500 },
    ]);
  });

  test("come as CSV in which users' text stays text", async () => {
    const company = await createCompany(backend());
    const vehicle = await company.addVehicle({ registration: '=1+1' });
    const names = ['@SUM(A1), "Zoë"', '+李\n-2'];
    for (const [hours, name] of names.entries()) {
      const lorry = await startDriving({ company, vehicle, name, startMs: START + hours * HOUR });
      await lorry.sendAll(everyQuarterMinute(lorry, 0, 60));
      await lorry.change('session.end', 600);
    }
    const file = Buffer.from(
      await company.office.bytes('/reports/vehicle-days?from=2027-03-01&to=2027-03-02&format=csv'),
    );
    expect(String(file)).toMatch(/^\uFEFF"date"/);
    expect(parse(file, { bom: true, columns: true })).toMatchObject([
      {
        date: '2027-03-01',
        registration: "'=1+1",
        operatorNames: `'${names.join('; ')}`,
        distanceM: '1200',
      },
    ]);
  });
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
