import { io } from 'socket.io-client';

import type { FleetPosition } from '../../domain/position/fleet';
import { MINUTE } from '../../domain/time';
import { depotForTests } from './depot';
import { thrown } from './drives';

const { clock, backend, startDriving } = depotForTests();
const healthy = { problem: null, batteryPercent: 80, batteryRestricted: false };

/** Gives a function that waits for the position of one time, and returns all heard up to it. */
async function listenAs(officeKey: string) {
  const socket = io(backend().url, { auth: { token: officeKey }, transports: ['websocket'] });
  const next = (event: string) => new Promise((resolve) => socket.once(event, resolve));
  const heard: FleetPosition[] = [];
  socket.on('fleet:positions', (positions) => heard.push(...positions));
  await next('connect');
  return async (lastAt: string) => {
    while (heard.at(-1)?.at !== lastAt) await next('fleet:positions');
    socket.close();
    return heard;
  };
}

test('a vehicle is stale until its first fix, live for 5 min after each, and off once left', async () => {
  const { driver, sessionId, fix, send, change, entry } = await startDriving();
  expect(await entry()).toMatchObject({
    operator: { id: driver.id, name: driver.name },
    session: { id: sessionId },
    position: null,
    tracking: 'stale',
  });
  await send([fix(60)]);
  clock.advance(5 * MINUTE);
  expect(await entry()).toMatchObject({ position: fix(60), tracking: 'live' });
  clock.advance(1);
  expect(await entry()).toMatchObject({ position: fix(60), tracking: 'stale' });
  await change('session.end', 100);
  expect(await entry()).toMatchObject({
    operator: null,
    session: null,
    position: null,
    tracking: 'off',
  });
});

test('the office hears each new plausible position of its own vehicles, and no other', async () => {
  const { company, vehicle, driver, at, fix, send, entry, track } = await startDriving();
  const stranger = await startDriving();
  const heardUpTo = await listenAs(company.officeKey);
  await send([fix(0), fix(15)]);
  await stranger.send([stranger.fix(20)]);
  const ignored = [
    fix(15),
    fix(5),
    thrown(fix(30), 5000),
    fix(35, { accuracyM: 2000 }),
    fix(40, { at: at(86_400) }),
  ];
  for (const each of ignored) {
    await send([each]);
    expect((await entry()).position).toMatchObject(fix(15));
  }
  await send([fix(45)]);
  const ids = { vehicleId: vehicle.id, operatorId: driver.id };
  expect(await heardUpTo(at(45))).toMatchObject(
    [15, 45].map((second) => ({ ...ids, ...fix(second) })),
  );
  const { fixes, distanceM } = await track();
  expect(fixes.flatMap(({ suspect }) => suspect ?? [])).toEqual(['jump', 'inaccurate', 'future']);
  expect(distanceM).toBe(450);
});

test('three minutes of bad fixes never become the live position', async () => {
  const { fix, send, entry } = await startDriving({ secondsAgo: 500 });
  await send(Array.from({ length: 21 }, (_, index) => fix(15 * index)));
  for (let second = 315; second < 495; second += 15) {
    await send([thrown(fix(second), 5000)]);
    expect((await entry()).position).toMatchObject(fix(300));
  }
  await send([fix(495)]);
  expect((await entry()).position).toMatchObject(fix(495));
});

test('a bad first fix gives way once two others agree', async () => {
  const { fix, send, entry } = await startDriving();
  for (const each of [thrown(fix(0), 30_000), fix(5), fix(10)]) await send([each]);
  expect((await entry()).position).toMatchObject(fix(10));
});

test("a displaced driver's later fixes are stored, but are not the vehicle's position", async () => {
  const first = await startDriving();
  const { company, vehicle } = first;
  const second = await startDriving({ company, vehicle, secondsAgo: 30 });
  const heardUpTo = await listenAs(company.officeKey);
  await first.send([first.fix(15), first.fix(55)]).expect(200, { refused: [] });
  await second.send([second.fix(5)]);
  expect(await heardUpTo(second.at(5))).toMatchObject([{ operatorId: second.driver.id }]);
  expect(await first.entry()).toMatchObject({
    operator: { id: second.driver.id },
    position: second.fix(5),
  });
  expect(await first.stored()).toHaveLength(2);
  expect((await first.track()).fixes).toMatchObject([first.fix(15)]);
});

test('a mocked position shows, and its flag stays on the session', async () => {
  const { fix, send, entry } = await startDriving();
  await send([fix(0, { mocked: true })]);
  expect((await entry()).position?.mocked).toBe(true);
  await send([fix(15)]);
  expect(await entry()).toMatchObject({
    position: { mocked: false },
    session: { flags: ['mocked'] },
  });
});

test('the latest report gives the cause and the battery, whatever order reports arrive in', async () => {
  const { at, fix, send, change, entry } = await startDriving();
  const switchedOff = { problem: 'location_off', batteryPercent: 9, batteryRestricted: true };
  await send([fix(15)]);
  await change('tracking.report', 20, switchedOff);
  await change('tracking.report', 1, healthy);
  expect(await entry()).toMatchObject({
    tracking: 'off',
    position: fix(15),
    report: { ...switchedOff, at: at(20) },
  });
  await send([fix(30)]);
  expect((await entry()).tracking).toBe('live');

  clock.advance(6 * MINUTE);
  await change('tracking.report', 300, { ...healthy, problem: 'no_readings' });
  expect(await entry()).toMatchObject({ tracking: 'stale', report: { problem: 'no_readings' } });
});
