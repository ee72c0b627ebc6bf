import { inTransaction } from '../../backend/core/database';
import { lastKnownOf, silencesOf } from '../../backend/modules/tracks/tracks.answers';
import {
  forgetOldPositions,
  forgetPositionsOf,
} from '../../backend/modules/tracks/tracks.retention';
import { DAY, HOUR, SECOND } from '../../domain/time';
import { depotForTests, everyQuarterMinute } from './depot';
import { DEPOT } from './drives';

const { clock, backend, startDriving } = depotForTests();
const days = (count: number) => (count * DAY) / SECOND;
const onThreeServers = () =>
  Promise.all([1, 2, 3].map(() => forgetOldPositions(backend().context)));

/** Three hours at 10 m/s. */
async function driven(daysAgo: number) {
  const lorry = await startDriving({ secondsAgo: days(daysAgo) });
  const fixes = everyQuarterMinute(lorry, 0, 10_800);
  await lorry.sendAll(fixes);
  const period = { from: lorry.at(0), to: lorry.at(10_800) };
  return {
    ...lorry,
    fixes,
    report: () => lorry.company.office.list('/reports/vehicle-days', period),
    visits: () => lorry.company.office.list('/visits', { ...period, ...DEPOT }),
  };
}

/** The tables that hold one of the session's latitudes. */
async function tablesWithPlacesOf({ sessionId }: { sessionId: string }) {
  const holding = [];
  for (const table of [
    'position_fixes',
    'session_positions',
    'track_summaries',
    'track_lines',
    'track_totals',
  ]) {
    const rows = await backend().context.sql.rows(
      `select to_json(t) from ${table} t where session_id = $1`,
      [sessionId],
    );
    if (/(lat":|,)53\.7\d{3}/.test(JSON.stringify(rows))) holding.push(table);
  }
  return holding;
}

test('positions are kept until the company sets a period, and then only its own go', async () => {
  const [ours, theirs] = await Promise.all(
    [1, 2].map(() => startDriving({ secondsAgo: days(20) })),
  );
  const fixes = [0, 12, 14].map((day) => ours.fix(0, { at: ours.at(days(day)) }));
  await Promise.all([ours.send(fixes), theirs.send(fixes)]);
  await ours.company.office.patch('/company', { positionRetentionDays: 7 });
  await onThreeServers();
  expect((await ours.track()).fixes).toMatchObject([fixes[2]]);
  expect((await ours.entry()).position).toMatchObject(fixes[2]);

  await ours.send([fixes[0]]);
  await onThreeServers();
  expect(await ours.stored()).toHaveLength(1);

  clock.advance(2 * DAY);
  await onThreeServers();
  expect([await ours.stored(), (await ours.entry()).position]).toEqual([[], null]);
  expect(await theirs.stored()).toHaveLength(3);
});

test('totals outlive their fixes, also when those go by the hour or are sent again', async () => {
  const lorry = await driven(7);
  await lorry.change('session.end', 10_800);
  const report = await lorry.report();
  expect(await tablesWithPlacesOf(lorry)).toHaveLength(4);
  expect(await lorry.visits()).toHaveLength(1);
  await lorry.company.office.patch('/company', { positionRetentionDays: 7 });

  for (let hours = 1; hours <= 4; hours++) {
    clock.advance(HOUR - 7 * SECOND);
    await lorry.sendAll(lorry.fixes.slice(0, 10));
    await onThreeServers();
    expect((await lorry.session()).distanceM).toBe(108_000);
  }
  expect(await lorry.report()).toEqual(report);
  expect([await tablesWithPlacesOf(lorry), await lorry.visits()]).toEqual([[], []]);
  expect(await silencesOf(backend().context, [lorry.sessionId])).toEqual([]);
  expect((await lastKnownOf(backend().context, [lorry.vehicle.id])).size).toBe(0);

  await lorry.company.office.post(`/sessions/${lorry.sessionId}/end`, { at: lorry.at(4000) });
  expect((await lorry.session()).distanceM).toBe(40_000);
});

test('an outage that fixes ended keeps its end when they go', async () => {
  const lorry = await startDriving({ secondsAgo: days(9) });
  const { office } = lorry.company;
  await lorry.sendAll([
    ...everyQuarterMinute(lorry, 0, 60),
    ...everyQuarterMinute(lorry, 180, 6000),
  ]);
  await lorry.change('tracking.report', 70, {
    problem: 'location_off',
    batteryPercent: 50,
    batteryRestricted: false,
  });
  await lorry.change('session.end', 6000);
  await office.patch('/company', { positionRetentionDays: 7 });
  await onThreeServers();
  expect(await lorry.stored()).toEqual([]);
  expect(await office.list('/outages')).toMatchObject([
    { start: lorry.at(70), end: lorry.at(180) },
  ]);
});

test("fixes after a driver's own end go after 30 days, and those after the office's stay", async () => {
  const [own, office] = [await driven(29), await driven(29)];
  await own.change('session.end', 3600);
  await office.company.office.post(`/sessions/${office.sessionId}/end`, { at: office.at(3600) });
  await onThreeServers();
  expect(await own.stored()).toHaveLength(721);

  clock.advance(2 * DAY);
  await onThreeServers();
  expect((await own.stored()).at(-1)).toBe(own.at(3600));
  expect((await own.session()).distanceM).toBe(36_000);
  const trails = 'select trail from session_positions where session_id = $1';
  expect(await backend().context.sql.rows(trails, [own.sessionId])).toEqual([{ trail: [] }]);
  expect(await office.stored()).toHaveLength(721);
});

test('a phone that brings an old end forward does not have that day erased at once', async () => {
  const lorry = await driven(40);
  await lorry.change('session.end', 10_800);
  await lorry.change('session.end', 60);
  await onThreeServers();
  expect((await lorry.session()).distanceM).toBe(600);
  expect(await lorry.stored()).toHaveLength(721);
});

test("erasing a driver's positions leaves the vehicle's totals and every other driver's", async () => {
  const [erased, other] = [await driven(1), await driven(1)];
  await erased.change('session.end', 10_800);
  await inTransaction(backend().context.pool, (sql) => forgetPositionsOf(sql, erased.driver.id));
  expect(await tablesWithPlacesOf(erased)).toEqual([]);
  expect(await erased.report()).toMatchObject([{ distanceM: 108_000, movingMinutes: 180 }]);
  expect(await other.stored()).toHaveLength(721);
});
