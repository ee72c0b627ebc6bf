import { setImmediate as nextTurn } from 'node:timers/promises';

import { createVirtualClock } from '../../dev/node/virtualClock';
import { startScratchBackend } from '../../dev/server/loopbackBackend';
import { HOUR, MINUTE } from '../../domain/time';
import app from '../../package.json';
import { createRealServer } from '../contract/realServer';
import { createEmitter } from '../standIn/emitter';
import { MONDAY_MORNING } from '../standIn/samples';
import { backUp } from '../support/backup';
import { keptLog } from '../support/keptLog';
import { openDepot } from './depot';

const clock = createVirtualClock(MONDAY_MORNING);
let backend: Awaited<ReturnType<typeof startScratchBackend>>;
beforeAll(
  async () => void (backend = await startScratchBackend({ now: clock.now, log: keptLog() })),
);
afterAll(() => backend.close());

async function atWork() {
  // The real socket is left out, so that no request begins while time is being moved.
  const server = { ...(await createRealServer(backend)), ...createEmitter(() => 'anyone') };
  const uploads = jest.spyOn(server.api, 'sendPhotoFile');
  const depot = await openDepot(clock, server, async (phones) => {
    await nextTurn();
    await Promise.all(phones.map(({ sync }) => sync.idle()));
    await nextTurn();
  });
  const { office, vehicle } = depot;
  const tasks = [await office.addTask(vehicle), await office.addTask(vehicle)];
  return { ...depot, client: server.client, uploads, tasks, phone: await depot.atWork() };
}

describe('after pg_restore', () => {
  test('hours, fixes and proof all come back, and the shift never leaves the screen', async () => {
    const { phone, office, client, vehicle, tasks, uploads, restart, pass } = await atWork();
    await phone.doTask(tasks[0].id);
    await phone.drive(MINUTE);
    await phone.shift.leaveVehicle();
    await pass();
    const restore = await backUp(backend.databaseUrl);

    await pass(3 * MINUTE);
    await phone.tapTag(vehicle.nfcTagUid);
    const sessionId = phone.workday().session!.id;
    await phone.drive(2 * MINUTE);
    const { photoId, jpeg } = await phone.doTask(tasks[1].id);
    await phone.shift.startBreak();
    await pass();
    const later = await restart(phone, HOUR);
    const read = () => Promise.all([office.fixesOf(sessionId), client.list('/signatures')]);
    const before = await read();
    const shown = new Set<string | undefined>();
    later.stores.records.subscribe(({ workday }) => shown.add(workday.session?.id));
    uploads.mockClear();

    await restore();
    expect(await client.list('/signatures')).toHaveLength(1);
    await later.shift.endBreak();
    await pass();

    expect(before[0].length).toBeGreaterThan(7);
    expect(await read()).toEqual(before);
    expect(await client.list('/tasks')).toMatchObject(
      tasks.map(() => ({ status: 'completed', flags: [] })),
    );
    expect(await client.list('/shifts')).toMatchObject([{ breaks: [{ end: expect.any(String) }] }]);
    expect(new Uint8Array(await office.photoFile(photoId))).toEqual(jpeg);
    expect(uploads.mock.calls.map(([, id]) => id)).toEqual([photoId]);
    expect([[...shown], later.hardware.streaming]).toEqual([[sessionId], true]);
    expect(later.status()).toMatchObject({ unsynced: [], telemetryWaiting: 0, trouble: null });
    expect(await client.list('/refused-work')).toEqual([]);
  });

  test('a lost sign-in asks for the password, and proof of a lost task goes to the office', async () => {
    const { phone, office, client, vehicle, driver, pass } = await atWork();
    const restore = await backUp(backend.databaseUrl);
    const task = await office.addTask(vehicle);
    await phone.signIn(driver.email, driver.password);
    await pass();
    const { jpeg } = await phone.doTask(task.id);
    await phone.raiseTicket();
    await pass();

    await restore();
    await phone.comeToFront();
    expect(phone.status()).toMatchObject({
      trouble: 'needs_password',
      tokenProblem: 'token_unknown',
    });
    await phone.signIn(driver.email, driver.password);
    await pass();
    expect(await client.list('/tickets')).toHaveLength(1);

    await phone.sync.leaveFailed();
    await pass();
    const refused = await client.list('/refused-work');
    const byType = Object.fromEntries(refused.map((work) => [work.change.type, work]));
    expect([refused.length, phone.badge()]).toEqual([5, 0]);
    expect(byType['signature.add']).toMatchObject({
      operatorId: driver.id,
      change: { data: { signerName: 'Site manager' } },
      error: { code: 'not_found' },
    });
    const file = await client.bytes(byType['photo.add'].fileUrl.replace('/v1/office', ''));
    expect(new Uint8Array(file)).toEqual(jpeg);
  });

  test('the work of a driver whose account was lost is handed in under their new one', async () => {
    const { phone, office, client, vehicle, tasks, pass } = await atWork();
    await phone.shift.signOut();
    await pass(3 * MINUTE);
    const restore = await backUp(backend.databaseUrl);
    const { id, name, email, password } = await office.addDriver('New Starter');
    await phone.signIn(email, password).then(() => pass());
    await phone.tapTag(vehicle.nfcTagUid).then(() => pass());
    await phone.drive(MINUTE);
    await phone.doTask(tasks[0].id).then(() => pass());

    await restore();
    await client.post('/operators', { name, email, password });
    await phone.signIn(email, password).then(() => pass());
    const { waitingWork } = phone.account();
    expect(waitingWork).toMatchObject([
      { needsSignIn: true },
      { operatorId: id, needsSignIn: true },
    ]);
    for (const { operatorId } of waitingWork)
      await phone.sync.leaveWorkOf(operatorId).then(() => pass());

    const refused = await client.list('/refused-work');
    // The first driver's work was all in the backup.
    expect(refused.filter(({ madeBy }) => madeBy.id !== id)).toEqual([]);
    const theirs = { madeBy: { id, name }, error: { code: 'orphaned' } };
    expect(Object.fromEntries(refused.map((work) => [work.change.type, work]))).toMatchObject({
      'session.start': theirs,
      'signature.add': theirs,
      'photo.add': { ...theirs, fileUrl: expect.any(String) },
      fixes: theirs,
    });
    expect([phone.account().waitingWork, phone.hardware.secrets.size]).toEqual([[], 1]);
  });
});

test('work done offline across a password reset arrives after sign-out, flagged', async () => {
  const { phone, office, client, driver, tasks, pass } = await atWork();
  await phone.set({ online: false });
  await office.changeAccount(driver.id, { password: 'a new password' });
  await pass(10 * MINUTE);
  await phone.doTask(tasks[0].id);
  await phone.shift.endShift({ typed: '100' });
  await phone.shift.signOut();
  expect(phone.account().waitingWork).toMatchObject([{ driver: { name: driver.name } }]);

  await phone.set({ online: true });
  const flags = expect.arrayContaining(['after_cut_off']);
  expect(await client.get(`/tasks/${tasks[0].id}`)).toMatchObject({ status: 'completed', flags });
  expect(await client.list('/shifts')).toMatchObject([{ workedMinutes: 10, flags }]);
  expect(await client.list('/photos')).toMatchObject([{ uploadState: 'uploaded' }]);
  expect(phone.account().waitingWork).toEqual([]);
});

test('a driver changes their password, and guesses from elsewhere do not lock their phone out', async () => {
  const { phone, server, client, driver, pass } = await atWork();
  const refusal = (current: string, next: string) =>
    phone.changePassword(current, next).catch((e) => e);
  expect(await refusal('wrong', 'long enough')).toMatchObject({ field: 'currentPassword' });
  for (const unfit of ['short', 'é'.repeat(40)])
    expect(await refusal(driver.password, unfit)).toMatchObject({ field: 'newPassword' });
  await phone.changePassword(driver.password, ' a new password ');
  await phone.comeToFront();
  expect(phone.status().trouble).toBeNull();
  expect(await client.list(`/operators/${driver.id}/sign-ins`)).toMatchObject([
    { appVersion: app.version },
  ]);

  await phone.shift.signOut();
  await pass();
  const guess = () => server.api.signIn({ email: driver.email, password: 'guess' }).catch((e) => e);
  await Promise.all(Array.from({ length: 10 }, guess));
  expect(await guess()).toMatchObject({ code: 'too_many_tries' });
  await phone.signIn(driver.email, 'a new password');
  expect(phone.account().operator?.id).toBe(driver.id);
  await pass();
});
