import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { createVirtualClock } from '../../dev/node/virtualClock';
import { startScratchBackend } from '../../dev/server/loopbackBackend';
import type { Action, Change } from '../../domain/changes';
import { HOUR, MINUTE, toInstant } from '../../domain/time';
import type { RealtimeConnection } from '../../services/api/realtime';
import { MONDAY_MORNING, newJpeg, TIP, YARD } from '../standIn/samples';
import { createStandInServer } from '../standIn/standInServer';
import { createRealServer } from './realServer';

const clock = createVirtualClock(MONDAY_MORNING);
const connections: RealtimeConnection[] = [];
let backend: Awaited<ReturnType<typeof startScratchBackend>>;

beforeAll(async () => void (backend = await startScratchBackend({ now: clock.now })));
afterEach(() => connections.splice(0).forEach((connection) => connection.close()));
afterAll(() => backend.close());

const UNAUTHORISED = { kind: 'unauthorised' };
const instant = (fromNowMs = 0) => toInstant(clock.now() + fromNowMs);
const fixAt = (at: string) => ({ at, ...YARD, speedKmh: 0, heading: null, accuracyM: 5 });

function aMinuteOn(action: Action): Change {
  clock.advance(MINUTE);
  return { id: randomUUID(), at: instant(), ...action };
}

const ticket = (ticketId = randomUUID()) =>
  aMinuteOn({
    type: 'ticket.create',
    data: { ticketId, taskId: null, category: 'access', notes: 'Locked', ...YARD, accuracyM: 5 },
  });

describe.each([
  ['the stand-in', async () => createStandInServer(clock)],
  ['the real backend', () => createRealServer(backend)],
])('%s', (_name, createServer) => {
  async function arrange() {
    const { api, realtime, office } = await createServer();
    const vehicle = await office.addVehicle();

    async function driverInCab(name?: string) {
      const driver = await office.addDriver(name);
      const { token } = await api.signIn({ email: driver.email, password: driver.password });
      const ids = { sessionId: randomUUID(), shiftId: randomUUID() };
      const send = async (...changes: Change[]) =>
        (await api.sendChanges(token, { changes })).results.map((r) => r.error?.code ?? r.status);
      const scan = aMinuteOn({
        type: 'session.start',
        data: { ...ids, vehicleId: vehicle.id, method: 'nfc' },
      });
      await send(scan);
      const copy = async () => (await api.pull(token, null)).changed;
      return { ...ids, driver, token, scan, send, copy };
    }

    async function listen(token: string) {
      const socket = new EventEmitter();
      const connection = realtime.connect(token, {
        onConnect: () => socket.emit('answer', 'connected'),
        onTurnedAway: () => socket.emit('answer', 'turned away'),
        onEvent: (name, payload) => socket.emit(name, payload),
      });
      connections.push(connection);
      const next = async (name: string) => (await once(socket, name))[0];
      return { answer: await next('answer'), next };
    }

    return { api, office, vehicle, driverInCab, listen, ...(await driverInCab()) };
  }

  test('signs in whatever the e-mail’s case, and only with the right password', async () => {
    const { api, driver } = await arrange();
    const { password, id, companyId, name, email, active } = driver;
    const operator = { id, companyId, name, email, active };
    const answer = await api.signIn({ email: driver.email.toUpperCase(), password });
    expect(answer).toEqual({ token: expect.any(String), operator, serverTime: instant() });
    const guess = api.signIn({ email: driver.email, password: 'not the password' });
    await expect(guess).rejects.toMatchObject(UNAUTHORISED);
  });

  test('a token that has signed out can do nothing, but anyone can ask the time', async () => {
    const { api, token, send, copy, listen } = await arrange();
    await api.signOut(token);
    await expect(copy()).rejects.toMatchObject(UNAUTHORISED);
    await expect(send(ticket())).rejects.toMatchObject(UNAUTHORISED);
    expect((await listen(token)).answer).toBe('turned away');
    expect(await api.readTime()).toEqual({ serverTime: instant(), databaseId: expect.any(String) });
  });

  test('applies each change id once, and refuses one change without the rest', async () => {
    const { send, copy } = await arrange();
    const [first, second] = [ticket(), ticket()];
    const orphan = aMinuteOn({ type: 'task.start', data: { taskId: randomUUID() } });
    expect(await send(first, orphan, second)).toEqual(['applied', 'not_found', 'applied']);
    expect(await send(first, orphan)).toEqual(['duplicate', 'not_found']);
    expect((await copy()).tickets).toHaveLength(2);
  });

  test('a batch over the size limit is turned back whole, to be split', async () => {
    const { send, office, vehicle } = await arrange();
    const { id: taskId } = await office.addTask(vehicle);
    const data = { taskId, signerName: 'Site manager', svgPath: `M0 0${'L9 9'.repeat(14_000)}` };
    const batch = Array.from({ length: 20 }, () =>
      aMinuteOn({ type: 'signature.add', data: { ...data, signatureId: randomUUID() } }),
    );
    await expect(send(...batch)).rejects.toMatchObject({ kind: 'too_large' });
    expect(await send(...batch.slice(0, 10))).toEqual(Array(10).fill('applied'));
  });

  test('a cursor brings only what changed, and one it cannot follow a full copy', async () => {
    const { api, token, office, vehicle } = await arrange();
    const full = await api.pull(token, null);
    const task = await office.addTask(vehicle);
    const next = await api.pull(token, full.cursor);
    expect([full.reset, next.reset, next.changed]).toEqual([true, false, { tasks: [task] }]);
    expect((await api.pull(token, next.cursor)).changed).toEqual({});
    expect((await api.pull(token, 'nonsense')).reset).toBe(true);
  });

  test('another vehicle’s tasks come in a full copy, and then only while none is held', async () => {
    const { api, token, office, vehicle, send, sessionId } = await arrange();
    const spare = await office.addVehicle();
    const first = await office.addTask(spare);
    const full = await api.pull(token, null);
    const second = await office.addTask(spare);
    const inCab = await api.pull(token, full.cursor);
    clock.advance(10 * MINUTE);
    await send(aMinuteOn({ type: 'session.end', data: { sessionId } }));
    const onFoot = await api.pull(token, inCab.cursor);

    const pages = [full, inCab, onFoot];
    const standby = [vehicle.id, spare.id].sort();
    expect(pages.map(({ changed }) => changed.tasks?.map(({ id }) => id))).toEqual([
      [first.id],
      undefined,
      [second.id],
    ]);
    expect(pages.map(({ holdings }) => holdings.standby?.vehicleIds)).toEqual([
      standby,
      undefined,
      standby,
    ]);
    expect(onFoot.holdings).toMatchObject({ vehiclesAt: instant(), heldVehicleIds: [vehicle.id] });
  });

  test('a pull brings the driver’s new name, once', async () => {
    const { api, token, office, driver } = await arrange();
    const { cursor } = await api.pull(token, null);
    await office.changeAccount(driver.id, { name: 'Sam Okafor' });
    const page = await api.pull(token, cursor);
    expect(page.operator).toMatchObject({ id: driver.id, name: 'Sam Okafor' });
    expect((await api.pull(token, page.cursor)).operator).toBeUndefined();
  });

  test('a 401 says why', async () => {
    const { api, office, driver, copy } = await arrange();
    await expect(api.pull('bnd_unheard-of', null)).rejects.toMatchObject({ code: 'token_unknown' });
    await office.changeAccount(driver.id, { password: randomUUID() });
    await expect(copy()).rejects.toMatchObject({ code: 'password_changed' });
    await office.changeAccount(driver.id, { active: false });
    await expect(copy()).rejects.toMatchObject({ code: 'account_deactivated' });
    await office.revokeSignIns(driver.id);
    await expect(copy()).rejects.toMatchObject({ code: 'token_revoked' });
  });

  test('ending a shift closes its break and its session, and frees the vehicle', async () => {
    const { send, copy, shiftId, scan } = await arrange();
    const pause = aMinuteOn({ type: 'break.start', data: { shiftId, breakId: randomUUID() } });
    await send(pause, aMinuteOn({ type: 'shift.end', data: { shiftId, endOdometer: 1200 } }));
    expect(await copy()).toMatchObject({
      shifts: [
        { clockIn: scan.at, clockOut: instant(), breaks: [{ start: pause.at, end: instant() }] },
      ],
      sessions: [{ endAt: instant(), endedBy: 'driver', endOdometer: 1200 }],
      vehicles: [{ status: 'available', holder: null, lastOdometer: 1200 }],
    });
  });

  test.each(['before', 'after'])(
    'a shift end sent %s a later scan leaves that scan a shift of its own',
    async (when) => {
      const { send, copy, shiftId, vehicle } = await arrange();
      const end = aMinuteOn({ type: 'shift.end', data: { shiftId } });
      const data = {
        sessionId: randomUUID(),
        shiftId,
        vehicleId: vehicle.id,
        method: 'nfc' as const,
      };
      const scan = aMinuteOn({ type: 'session.start', data });
      await (when === 'before' ? send(end, scan) : send(scan, end));
      const { shifts, sessions } = await copy();
      expect(shifts).toMatchObject([
        { clockOut: end.at },
        { clockOut: null, vehicleSessionId: data.sessionId },
      ]);
      expect(sessions).toMatchObject([{ endAt: end.at }, { endAt: null }]);
    },
  );

  test('a true end before the last scan splits the shift', async () => {
    const { send, copy, shiftId, scan: first } = await arrange();
    const scan = aMinuteOn({
      type: first.type,
      data: { ...first.data, sessionId: randomUUID() },
    } as Action);
    await send(scan, aMinuteOn({ type: 'shift.end', data: { shiftId, trueEnd: first.at } }));
    expect((await copy()).shifts).toMatchObject([{ clockOut: first.at }, { clockIn: scan.at }]);
  });

  test('the later scan takes the vehicle, and each driver sees only their own day', async () => {
    const first = await arrange();
    await first.send(ticket());
    const second = await first.driverInCab('Driver Two');
    expect(await first.copy()).toMatchObject({
      sessions: [{ id: first.sessionId, endAt: second.scan.at, endedBy: 'takeover' }],
      shifts: [{ clockOut: null }],
      vehicles: [{ status: 'in_use', holder: { operatorName: 'Driver Two' } }],
    });
    expect((await second.copy()).tickets).toBeUndefined();
  });

  test('stores a fix once, refuses a bad one alone, and needs the session first', async () => {
    const { api, token, office, sessionId } = await arrange();
    clock.advance(MINUTE);
    const fixes = [fixAt(instant(-15_000)), { ...fixAt(instant()), lat: 91 }];
    const request = { vehicleSessionId: sessionId, fixes };
    await api.sendFixes(token, request);
    expect(await api.sendFixes(token, request)).toMatchObject({ refused: [{ index: 1 }] });
    expect(await office.fixesOf(sessionId)).toMatchObject([fixes[0]]);
    const stray = api.sendFixes(token, { ...request, vehicleSessionId: randomUUID() });
    await expect(stray).rejects.toMatchObject({ kind: 'refused' });
  });

  test('shifts what a wrong clock dated', async () => {
    const { api, token, office, sessionId, copy } = await arrange();
    const change = ticket();
    const sentAt = instant(3 * HOUR);
    await api.sendChanges(token, { sentAt, changes: [{ ...change, at: sentAt }] });
    await api.sendFixes(token, { sentAt, vehicleSessionId: sessionId, fixes: [fixAt(sentAt)] });
    expect((await copy()).tickets).toMatchObject([{ createdAt: instant() }]);
    expect(await office.fixesOf(sessionId)).toMatchObject([{ at: instant() }]);
  });

  test('takes a photo’s file after its record, as often as it is sent', async () => {
    const { api, token, office, vehicle, send, copy } = await arrange();
    const [photoId, jpeg, task] = [randomUUID(), newJpeg(), await office.addTask(vehicle)];
    const upload = () => api.sendPhotoFile(token, photoId, jpeg);
    await expect(upload()).rejects.toMatchObject({ kind: 'refused' });
    const data = { photoId, parentType: 'task' as const, parentId: task.id, ...YARD };
    await send(aMinuteOn({ type: 'photo.add', data }));
    await upload().then(upload);
    expect(await office.photoFile(photoId)).toEqual(jpeg);
    expect((await copy()).photos).toMatchObject([
      { uploadState: 'uploaded', remoteUrl: `/v1/photos/${photoId}/file` },
    ]);
  });

  test('deactivation stops reads and the socket, but takes earlier work', async () => {
    const { office, driver, token, send, copy, listen } = await arrange();
    const answer = (await listen(token)).next('answer');
    const earlier = ticket();
    await office.changeAccount(driver.id, { active: false });
    expect(await answer).toBe('turned away');
    await expect(copy()).rejects.toMatchObject(UNAUTHORISED);
    expect(await send(earlier, { ...ticket(), at: '2027-01-13T08:00:00Z' })).toEqual([
      'applied',
      'sign_in_again',
    ]);
    await office.revokeSignIns(driver.id);
    await expect(send(earlier)).rejects.toMatchObject(UNAUTHORISED);
  });

  test('fires the four events at the driver', async () => {
    const { office, vehicle, token, send, listen } = await arrange();
    const { next } = await listen(token);
    const [upserted, task] = await Promise.all([next('task:upsert'), office.addTask(vehicle)]);
    expect(upserted).toEqual(task);

    const [ticketId, weighId] = [randomUUID(), randomUUID()];
    const { id: weighbridgeId } = await office.addWeighbridge(TIP);
    const data = { weighId, weighbridgeId, taskId: task.id, vehicleId: vehicle.id };
    await send(
      ticket(ticketId),
      aMinuteOn({ type: 'weigh.request', data: { ...data, kind: 'gross' } }),
    );
    const heard = Promise.all(['ticket:message', 'weigh:result', 'task:cancel'].map(next));
    await office.reply(ticketId, 'Code 1234');
    await office.giveWeight(weighId, { weightKg: 18_400, ticketNo: 'W1' });
    await office.cancelTask(task.id);
    expect(await heard).toMatchObject([
      { ticketId, author: 'office', body: 'Code 1234' },
      { id: weighId, status: 'weighed', weightKg: 18_400 },
      { id: task.id, reason: 'cancelled' },
    ]);
  });

  test('a reassigned task reaches its old vehicle as a removal', async () => {
    const { office, vehicle, token, listen } = await arrange();
    const [{ id }, other] = [await office.addTask(vehicle), await office.addVehicle()];
    const heard = (await listen(token)).next('task:cancel');
    await office.editTask(id, { assignedVehicleId: other.id });
    expect(await heard).toEqual({ id, reason: 'reassigned' });
  });

  test('gives phones the worker tags, and finds addresses without their accents', async () => {
    const { api, token, office, vehicle, copy } = await arrange();
    const tag = await office.addWorkerTag({
      tagId: 'AB'.repeat(16),
      workerName: 'Yard hand',
      active: true,
    });
    await office.addTask(vehicle, { customerName: 'Café Léon' });
    expect((await copy()).workerTags).toEqual([tag]);
    expect(await api.findAddresses(token, 'CAFE')).toMatchObject([{ customerName: 'Café Léon' }]);
  });
});
