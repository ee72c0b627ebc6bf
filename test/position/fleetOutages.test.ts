import { reviewTracking } from '../../backend/modules/fleet/fleet.events';
import { startLoopbackBackend } from '../../dev/server/loopbackBackend';
import type { Outage } from '../../domain/outages';
import type { FleetTracking } from '../../domain/position/fleet';
import { MINUTE, SECOND, toEpochMs } from '../../domain/time';
import { listen } from '../support/listener';
import { waitUntil } from '../support/waitUntil';
import { depotForTests } from './depot';

const { clock, backend, startDriving } = depotForTests();

/** Times are in seconds from the scan. */
async function driving(secondsAgo = 3000) {
  const drive = await startDriving({ secondsAgo });
  const secondOf = (at: string | null) => at && (toEpochMs(at) - toEpochMs(drive.at(0))) / SECOND;
  const list = (filters = {}) => drive.company.office.list<Outage>('/outages', filters);
  return {
    ...drive,
    list,
    outages: async (filters = {}) =>
      (await list(filters)).map(({ start, end, cause }) => [secondOf(start), secondOf(end), cause]),
    tracked(from: number, to: number) {
      const seconds = Array.from({ length: (to - from) / 15 + 1 }, (_, index) => from + 15 * index);
      return drive.send(seconds.map((second) => drive.fix(second))).expect(200);
    },
    report: (second: number, problem: string | null, more = {}) =>
      drive.change('tracking.report', second, {
        problem,
        batteryPercent: 80,
        batteryRestricted: false,
        ...more,
      }),
  };
}

describe('an outage', () => {
  test('that the phone reports is listed however short, and not drawn as a road, in any order of arrival', async () => {
    const { tracked, report, list, at, vehicle, driver, sessionId, track } = await driving(600);
    await Promise.all([tracked(0, 120), tracked(360, 600)]);
    await report(360, null);
    await report(130, 'permission_refused', {
      batteryPercent: 42,
      silence: { cause: 'permission_refused', seconds: 8 },
    });
    await report(1, null);
    expect(await list()).toEqual([
      {
        vehicleId: vehicle.id,
        operatorId: driver.id,
        sessionId,
        start: at(122),
        end: at(360),
        cause: 'permission_refused',
        batteryPercent: 42,
      },
    ]);
    expect((await track()).gaps).toEqual([{ start: at(120), end: at(360) }]);
  });

  test('from a gap has no cause until the phone gives one, and shows the battery that ran out', async () => {
    const { tracked, report, outages, list } = await driving();
    await tracked(0, 300);
    await report(200, null, { batteryPercent: 3 });
    expect(await outages()).toEqual([[300, null, 'unknown']]);
    await tracked(2850, 3000);
    expect(await outages()).toEqual([[300, 2850, 'unknown']]);
    await report(2851, null, { silence: { cause: 'app_closed', seconds: 2545 } });
    expect(await outages()).toEqual([[300, 2850, 'app_closed']]);
    expect(await list()).toMatchObject([{ batteryPercent: 3 }]);
  });

  test('is split and then removed by late fixes', async () => {
    const { tracked, outages } = await driving();
    await tracked(1500, 3000);
    expect(await outages()).toEqual([[0, 1500, 'unknown']]);
    await tracked(750, 750);
    expect(await outages()).toEqual([
      [0, 750, 'unknown'],
      [750, 1500, 'unknown'],
    ]);
    await tracked(0, 1500);
    expect(await outages()).toEqual([]);
  });

  test('ends at a change of cause, a good fix or the end of the session', async () => {
    const { tracked, report, outages, change, send, fix } = await driving();
    await Promise.all([tracked(0, 60), tracked(1200, 1260), send([fix(900, { accuracyM: 2000 })])]);
    await report(70, 'location_off');
    await report(400, 'location_off', { batteryPercent: 70 });
    await report(800, 'approximate_only');
    await report(1270, 'paused');
    await change('session.end', 1300);
    expect(await outages()).toEqual([
      [60, 800, 'location_off'],
      [800, 1200, 'approximate_only'],
      [1270, 1300, 'paused'],
    ]);
  });

  test('is not made of a silence that fixes gainsay, as when a clock is put forward', async () => {
    const { tracked, report, outages } = await driving(600);
    await tracked(0, 600);
    await report(500, null, { silence: { cause: 'app_closed', seconds: 10_800 } });
    expect(await outages()).toEqual([]);
  });

  test('is found by vehicle and by any period that it touches, and only by its own company', async () => {
    const { tracked, outages, at, vehicle, company } = await driving();
    await Promise.all([tracked(0, 300), tracked(900, 3000), driving()]);
    const found = [
      {},
      { vehicleId: vehicle.id },
      { from: at(899) },
      { to: at(301) },
      { from: at(0).slice(0, 10) },
    ];
    for (const filters of found) expect(await outages(filters)).toEqual([[300, 900, 'unknown']]);
    const missed = [
      { vehicleId: (await company.addVehicle()).id },
      { from: at(900) },
      { to: at(300) },
    ];
    for (const filters of missed) expect(await outages(filters)).toEqual([]);
  });
});

test('the office hears once that tracking stops, goes stale or returns, though two servers look', async () => {
  const { tracked, report, change, company, vehicle } = await driving(60);
  const second = await startLoopbackBackend({ databaseUrl: backend().databaseUrl, now: clock.now });
  const office = await listen(second, company.officeKey);
  const heard = () => office.heard('fleet:tracking') as FleetTracking[];
  const bothLook = () =>
    Promise.all([backend(), second].map(({ context }) => reviewTracking(context)));
  const hearsNews = (count: number) => waitUntil(() => heard().length >= count);

  try {
    await report(1, null).then(bothLook);
    await tracked(0, 15).then(bothLook);
    await hearsNews(1);
    await report(20, 'location_off');
    await hearsNews(2);
    await report(30, null);
    await hearsNews(3);
    clock.advance(5 * MINUTE);
    await bothLook().then(bothLook);
    await hearsNews(4);
    // This one is left to the servers' own timers.
    await tracked(360, 360);
    await hearsNews(5);
    await change('session.end', 360).then(bothLook);
    await hearsNews(6);
  } finally {
    office.socket.close();
    await second.close();
  }
  expect(heard()).toEqual(
    [
      ['live', null],
      ['off', 'location_off'],
      ['live', null],
      ['stale', 'unknown'],
      ['live', null],
      ['off', null],
    ].map(([tracking, cause]) => ({ vehicleId: vehicle.id, tracking, cause })),
  );
});

test('a vehicle keeps its last known position and driver, parked or with a driver not yet seen', async () => {
  const { tracked, change, entry, fix, driver, company, vehicle } = await driving(600);
  expect((await entry()).lastKnown).toBeNull();
  await tracked(0, 300);
  const lastKnownAt = (second: number) => {
    const { at, lat, lng } = fix(second);
    return { at, lat, lng, operatorId: driver.id };
  };
  expect((await entry()).lastKnown).toEqual(lastKnownAt(300));
  await change('session.end', 275);
  expect(await entry()).toMatchObject({ operator: null, lastKnown: lastKnownAt(270) });
  await startDriving({ company, vehicle });
  expect(await entry()).toMatchObject({ position: null, lastKnown: lastKnownAt(270) });
});
