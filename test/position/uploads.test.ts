import { randomUUID } from 'node:crypto';

import { checkedFix } from '../../backend/modules/positions/positions.validation';
import { startLoopbackBackend } from '../../dev/server/loopbackBackend';
import { HOUR, toInstant } from '../../domain/time';
import { SIGN_IN_AGAIN } from '../../domain/wire';
import { depotForTests } from './depot';
import { fixAt } from './drives';

const { clock, backend, startDriving } = depotForTests();
const timesOf = ({ fixes }: { fixes: { at: string }[] }) => fixes.map(({ at }) => at);

test('a batch sent twice is stored once, exactly as sent', async () => {
  const { fix, send, track } = await startDriving();
  const fixes = [fix(0), fix(15), fix(30)];
  await send([...fixes].reverse()).expect(200, { refused: [] });
  await send([...fixes, fix(30, { speedKmh: 99 })]).expect(200, { refused: [] });
  expect(await track()).toMatchObject({ distanceM: 300, fixes, stops: [], gaps: [] });
});

test('a time repeated within the first batch is stored once', async () => {
  const { fix, send, track } = await startDriving();
  await send([fix(0), fix(15), fix(15, { speedKmh: 99 })]).expect(200, { refused: [] });
  expect((await track()).fixes).toMatchObject([fix(0), fix(15)]);
});

test('one bad fix of 500 is refused, and the other 499 are stored', async () => {
  const { fix, send, stored } = await startDriving({ secondsAgo: 7500 });
  const fixes = Array.from({ length: 500 }, (_, index) => fix(15 * index));
  fixes[123].lat = 91;
  const { body } = await send(fixes).expect(200);
  expect(body.refused).toEqual([
    { index: 123, error: { code: 'invalid_input', message: expect.stringContaining('"lat"') } },
  ]);
  expect(await stored()).toHaveLength(499);
});

test('each malformed fix is refused with its cause', async () => {
  const { fix, send, stored } = await startDriving();
  const cases: [unknown, string][] = [
    [null, 'object'],
    ['here', 'object'],
    [{ ...fix(0), at: '2027-02-30T06:00:00Z' }, '"at"'],
    [{ ...fix(0), at: 'now\0' }, '"at"'],
    [{ ...fix(0), lng: undefined }, '"lng"'],
    [{ ...fix(0), lat: 0, lng: 0 }, 'no position'],
    [{ ...fix(0), speedKmh: 1e308 }, '"speedKmh"'],
    [{ ...fix(0), heading: '}' }, '"heading"'],
    [{ ...fix(0), mocked: 'perhaps' }, '"mocked"'],
  ];
  const { body } = await send(cases.map(([item]) => item)).expect(200);
  expect(body.refused).toMatchObject(
    cases.map(([, cause], index) => ({
      index,
      error: { message: expect.stringContaining(cause) },
    })),
  );
  expect(await stored()).toEqual([]);
  await send(Array(1001).fill(fix(0))).expect(400, /1000/);
});

test('a fix that skips Joi is judged as Joi would judge it', () => {
  function outcomeOf(fix: object) {
    try {
      return checkedFix(fix);
    } catch {
      return 'refused';
    }
  }
  const times = ['06:00:00.000Z', '06:00:00Z', '06:00:00.0001Z', '06:61:00.000Z'];
  const values = [undefined, null, true, '7', [], -1, 0, 91, 181, 361, 2001, 3e7, -Infinity];
  for (const at of times.map((time) => `2027-03-01T${time}`)) {
    for (const field of ['lat', 'lng', 'speedKmh', 'heading', 'accuracyM', 'mocked']) {
      const fixes = values.map((value) => ({ ...fixAt(0), at, [field]: value }));
      // Only Joi takes a time with a space before it.
      expect(fixes.map(outcomeOf)).toEqual(fixes.map((fix) => outcomeOf({ ...fix, at: ` ${at}` })));
    }
  }
});

test('unknown values are null however they are sent, and times may carry an offset', async () => {
  const { fix, send, track } = await startDriving();
  const { at, lat, lng } = fix(15);
  const inDelhi = fix(30 + 5.5 * 3600).at.replace('Z', '+05:30');
  await send([
    fix(0, { speedKmh: -1, heading: -1, accuracyM: -1 }),
    { at, lat, lng },
    { at: ` ${inDelhi} `, lat: String(lat), lng, speedKmh: null, heading: '-1', mocked: null },
  ]).expect(200, { refused: [] });
  const unknown = { speedKmh: null, heading: null, accuracyM: null, mocked: false };
  expect((await track()).fixes).toMatchObject(
    [0, 15, 30].map((second) => ({ at: fix(second).at, ...unknown })),
  );
});

test("a session that is unknown or somebody else's takes no fixes and shows no track", async () => {
  const owner = await startDriving();
  const colleague = await startDriving({ company: owner.company });
  const stranger = await startDriving();
  for (const { send, fix } of [colleague, stranger]) {
    await send([fix(0)], { vehicleSessionId: owner.sessionId }).expect(404);
    await send([fix(0)], { vehicleSessionId: randomUUID() }).expect(404);
  }
  expect(await owner.stored()).toEqual([]);
  await expect(stranger.company.office.get(`/sessions/${owner.sessionId}/track`)).rejects.toThrow(
    'no such session',
  );
});

test('a wrong clock is corrected and flagged, and a retry with another shift adds nothing', async () => {
  const { at, fix, send, track, entry } = await startDriving();
  const ahead = [0, 15].map((second) => fix(second, { at: at(second + 3 * 3600) }));
  await send(ahead, { sentAt: toInstant(clock.now() + 3 * HOUR) });
  await send(ahead, { sentAt: toInstant(clock.now() + 2.95 * HOUR) });
  expect((await track()).fixes).toMatchObject(
    [0, 15].map((second) => ({ at: at(second), clockShiftMs: -3 * HOUR, suspect: null })),
  );
  expect((await entry()).session?.flags).toEqual(['clock']);
});

test("a deactivated driver's token hands in a day more of fixes at most, flagged", async () => {
  const { company, driver, at, fix, send, track, session } = await startDriving();
  await company.office.patch(`/operators/${driver.id}`, { active: false });
  clock.advance(25 * HOUR);
  const { body } = await send([fix(45), fix(24 * 3600 + 75)]).expect(200);
  expect(body.refused).toMatchObject([{ index: 1, error: { code: SIGN_IN_AGAIN } }]);
  expect(timesOf(await track())).toEqual([at(45)]);
  expect((await session()).flags).toContain('after_cut_off');
});

test('fixes outside the session are left out, also when its end is corrected later', async () => {
  const { company, sessionId, at, fix, send, change, track } = await startDriving();
  await send([-15, 0, 15, 30, 45].map((second) => fix(second))).expect(200, { refused: [] });
  await change('session.end', 30);
  expect(timesOf(await track())).toEqual([0, 15, 30].map(at));
  await company.office.post(`/sessions/${sessionId}/end`, { at: at(20) });
  expect(await track()).toMatchObject({ distanceM: 150, fixes: [fix(0), fix(15)] });
});

test('an upload whose commit fails is not acknowledged, and its retry is stored', async () => {
  const { fix, send, stored, entry } = await startDriving();
  const { context, databaseUrl } = backend();
  const log = { info: jest.fn(), warn: jest.fn(), error: jest.fn() };
  const quiet = await startLoopbackBackend({ databaseUrl, now: clock.now, log });
  await context.sql.rows(`
    create function fail() returns trigger language plpgsql as 'begin raise ''disk full''; end';
    create constraint trigger at_commit after insert on session_positions
      initially deferred for each row execute function fail()`);
  const { status } = await send([fix(0)], {}, quiet.url);
  await context.sql.rows('drop function fail cascade');
  await quiet.close();
  expect([status, await stored(), (await entry()).position]).toEqual([500, [], null]);
  await send([fix(0)]).expect(200);
  expect(await stored()).toHaveLength(1);
});

test('overlapping uploads to two servers at once store each fix once', async () => {
  const second = await startLoopbackBackend({ databaseUrl: backend().databaseUrl, now: clock.now });
  const drivers = await Promise.all([1, 2, 3, 4].map(() => startDriving({ secondsAgo: 900 })));
  const uploads = drivers.flatMap(({ fix, send }) => {
    const fixes = Array.from({ length: 60 }, (_, index) => fix(15 * index));
    return [fixes, fixes.slice(20), ...fixes.slice(50).map((one) => [one])].map(
      (batch) => (url: string) => send(batch, {}, url).expect(200),
    );
  });
  await Promise.all([
    ...uploads.map((upload) => upload(backend().url)),
    ...uploads.reverse().map((upload) => upload(second.url)),
  ]).finally(second.close);
  for (const { at, stored, entry } of drivers) {
    expect(await stored()).toHaveLength(60);
    expect((await entry()).position?.at).toBe(at(885));
  }
});
