import { DAY, MINUTE, SECOND } from '../../domain/time';
import type { ChangesRequest } from '../../domain/wire';
import { ApiFailure } from '../../services/api/api';
import { dayBegun, listOf, standInDepot } from './depot';

const countOf = (requests: string[], name: string) => requests.filter((r) => r === name).length;

test('a task done offline with a photo and a signature counts 3, and all of it arrives', async () => {
  const { phone, task, restart, office, atOffice } = await dayBegun();
  await phone.set({ online: false });
  const { photoId, jpeg } = await phone.doTask(task.id);
  await phone.drive(MINUTE);
  expect([phone.badge(), phone.status().trouble]).toEqual([3, 'offline']);

  const reopened = await restart(phone);
  expect([reopened.badge(), reopened.records().tasks.get(task.id)!.status]).toEqual([
    3,
    'completed',
  ]);
  await reopened.set({ online: true });
  expect(reopened.status()).toMatchObject({ unsynced: [], telemetryWaiting: 0, trouble: null });
  expect(atOffice().tasks.get(task.id)!.status).toBe('completed');
  expect(await office.photoFile(photoId)).toEqual(jpeg);
});

test.each([
  ['sendChanges', { tickets: 1, fixes: true, files: 1 }],
  ['sendFixes', { tickets: 2, fixes: false, files: 1 }],
  ['sendPhotoFile', { tickets: 2, fixes: true, files: 0 }],
])('while %s fails, the other lanes carry on', async (stuck, expected) => {
  const { phone, server, pass, atOffice } = await dayBegun();
  server.trouble.fail = (name) => name === 'sendPhotoFile' && new ApiFailure('server_trouble');
  await phone.raiseTicket('With a photo', [await phone.takePhoto()]);
  await pass();
  server.trouble.fail = (name) => name === stuck && new ApiFailure('server_trouble');
  await phone.raiseTicket();
  await phone.drive(MINUTE);
  const { fixes, photoFiles } = server.tables;
  const arrived = {
    tickets: atOffice().tickets.size,
    fixes: fixes.size > 0,
    files: photoFiles.size,
  };
  expect(arrived).toEqual(expected);
});

test('a refused record holds back only what depends on it, until Retry', async () => {
  const { phone, server, task, pass, atOffice } = await dayBegun();
  server.trouble.refuse = ({ type }) => type === 'ticket.create' && 'Not today.';
  const ticketId = await phone.raiseTicket();
  await pass();
  await phone.tickets.reply(ticketId, 'Still locked');
  await phone.tasks.start(task.id);
  await pass(10 * MINUTE);
  expect(phone.status().unsynced).toMatchObject([
    { id: ticketId, refusal: 'Not today.' },
    { refusal: null },
  ]);
  expect(atOffice().tasks.get(task.id)!.status).toBe('en_route');
  expect(phone.records().messages.size).toBe(1);

  server.trouble = {};
  await phone.sync.retryAll();
  expect([phone.badge(), atOffice().messages.size]).toEqual([0, 1]);
});

test('a refused scan holds back its fixes, but not the hours of the shift it joined', async () => {
  const { phone, server, vehicle, pass, atOffice } = await dayBegun();
  await phone.shift.leaveVehicle();
  server.trouble.refuse = ({ type }) => type === 'session.start' && 'No such vehicle.';
  await phone.tapTag(vehicle.nfcTagUid);
  await phone.drive(MINUTE);
  await phone.shift.endShift({ typed: '100' });
  await pass();
  expect(listOf(atOffice().shifts)).toMatchObject([{ clockOut: expect.any(String) }]);
  expect(server.requests).not.toContain('sendFixes');

  server.trouble = {};
  await phone.sync.retryAll();
  expect(phone.status()).toMatchObject({ unsynced: [], telemetryWaiting: 0 });
  expect(server.tables.fixes.size).toBeGreaterThan(3);
});

test('with one of 500 refused, the other 499 go, in order and in a few batches', async () => {
  const { phone, server, atOffice } = await dayBegun();
  const notes = Array.from({ length: 500 }, (_, index) => `Ticket ${index}`);
  server.trouble.refuse = ({ data }) => 'notes' in data && data.notes === notes[250] && 'Bad.';
  await phone.set({ online: false });
  for (const each of notes) await phone.raiseTicket(each);
  server.requests.length = 0;
  await phone.set({ online: true });
  expect(listOf(atOffice().tickets).map((each) => each.notes)).toEqual(notes.toSpliced(250, 1));
  expect(phone.status().unsynced).toMatchObject([{ refusal: 'Bad.' }]);
  expect(countOf(server.requests, 'sendChanges')).toBeLessThan(8);
});

test('a 413 splits the batch, and an item too large by itself is shown as refused', async () => {
  const { phone, server, atOffice } = await dayBegun();
  await phone.set({ online: false });
  for (let count = 0; count < 60; count += 1) await phone.raiseTicket();
  const longOne = await phone.raiseTicket('x'.repeat(3000));
  server.requests.length = 0;
  server.trouble.fail = (_name, args) =>
    JSON.stringify(args).length > 2500 && new ApiFailure('too_large');
  await phone.set({ online: true });
  expect(atOffice().tickets.size).toBe(60);
  expect(phone.status().unsynced).toMatchObject([
    { id: longOne, refusal: 'The server did not take this.' },
  ]);
  expect(countOf(server.requests, 'sendChanges')).toBeLessThan(16);
});

test('a 429 is waited out for as long as it asks, whatever else is recorded', async () => {
  const { phone, server, pass, atOffice } = await dayBegun();
  server.trouble.fail = () => new ApiFailure('throttled', undefined, MINUTE);
  await phone.raiseTicket();
  await pass();
  server.trouble = {};
  await phone.raiseTicket();
  await pass(59 * SECOND);
  expect(phone.status().unsynced).toMatchObject([{ refusal: null }, { refusal: null }]);
  await pass(SECOND);
  expect(atOffice().tickets.size).toBe(2);
});

test('through a day’s outage a change keeps its id, backs off and is never dropped', async () => {
  const { signedIn, server, clock, pass } = await standInDepot();
  const phone = await signedIn();
  const tries: { at: number; id: string }[] = [];
  server.trouble.fail = (name, [, request]) => {
    const [change] = name === 'sendChanges' ? (request as ChangesRequest).changes : [];
    if (change) tries.push({ at: clock.now(), id: change.id });
    return new ApiFailure('server_trouble');
  };
  await phone.raiseTicket();
  await pass(DAY);
  const waits = tries.slice(1).map(({ at }, index) => at - tries[index].at);
  expect(waits[0]).toBeLessThan(2 * SECOND);
  expect(Math.min(...waits.slice(6))).toBeGreaterThanOrEqual(45 * SECOND);
  expect(Math.max(...waits, clock.now() - tries.at(-1)!.at)).toBeLessThanOrEqual(75 * SECOND);
  expect(new Set(tries.map(({ id }) => id)).size).toBe(1);
  expect([phone.badge(), phone.status().trouble]).toEqual([1, 'server']);

  server.trouble = {};
  await pass(75 * SECOND);
  expect(phone.status()).toMatchObject({ unsynced: [], trouble: null });
  expect(server.tables.records.tickets.size).toBe(1);
});

test('a server that fails and turns sockets away is not pestered', async () => {
  const { signedIn, server, pass } = await standInDepot();
  server.trouble.fail = (name) => name === 'pull' && new ApiFailure('server_trouble');
  const connect = jest.spyOn(server.realtime, 'connect').mockImplementation((_token, listeners) => {
    queueMicrotask(listeners.onTurnedAway);
    return { reconnect() {}, close() {} };
  });
  await signedIn();
  await pass(10 * MINUTE);
  expect(connect).toHaveBeenCalledTimes(1);
  expect(countOf(server.requests, 'pull')).toBeLessThan(25);
  server.trouble = {};
  await pass(75 * SECOND);
  expect(connect.mock.calls.length).toBeGreaterThan(1);
});

test('a background run sends what is waiting, with timers stalled', async () => {
  const { phone, server, pass, atOffice } = await dayBegun();
  await phone.set({ timersStalled: true });
  server.trouble.fail = () => new ApiFailure('unreachable');
  await phone.raiseTicket();
  await pass();
  server.trouble = {};
  await pass(15 * MINUTE);
  expect(atOffice().tickets.size).toBe(0);
  for (const run of phone.hardware.backgroundHandlers) await run();
  expect(atOffice().tickets.size).toBe(1);
});

test.each(['pull', 'sendChanges'])(
  'a slow answer to %s never undoes a step on screen',
  async (slow) => {
    const { phone, server, task, pass } = await dayBegun();
    const shown: string[] = [];
    phone.stores.records.subscribe(({ tasks }) => {
      const { status, noOneOnSite } = tasks.get(task.id)!;
      if (shown.at(-1) !== `${status} ${noOneOnSite}`) shown.push(`${status} ${noOneOnSite}`);
    });
    server.trouble.delay = (name) => (name === slow ? 7 * SECOND : 0);
    for (const step of [
      () => phone.tasks.start(task.id),
      () => phone.tasks.markNoOneOnSite(task.id, true),
      () => phone.tasks.arrive(task.id),
      () => phone.tasks.markNoOneOnSite(task.id, false),
    ]) {
      await step();
      await pass(3 * SECOND);
    }
    await pass(MINUTE);
    expect(shown).toEqual(['en_route false', 'en_route true', 'on_site true', 'on_site false']);
    expect([...phone.hardware.stored.keys()].filter((key) => key.includes('/changes/'))).toEqual(
      [],
    );
  },
);
