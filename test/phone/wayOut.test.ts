import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';
import { ApiFailure } from '../../services/api/api';
import { newJpeg } from '../standIn/samples';
import { dayBegun, listOf } from './depot';

const errsOn = (text: string) => (name: string, args: unknown[]) =>
  name.startsWith('send') &&
  JSON.stringify(args).includes(text) &&
  new ApiFailure('server_trouble');

describe('an item that always gets a 500', () => {
  test('is set apart from 199 others within seconds, and goes by itself once it can', async () => {
    const { phone, server, pass, atOffice } = await dayBegun();
    const notes = Array.from({ length: 200 }, (_, index) => `Ticket ${index}.`);
    await phone.set({ online: false });
    for (const each of notes) await phone.raiseTicket(each);
    server.trouble.fail = errsOn(notes[70]);
    await phone.set({ online: true });
    await pass(10 * SECOND);
    expect(listOf(atOffice().tickets).map((each) => each.notes)).toEqual(notes.toSpliced(70, 1));
    const setApart = { trouble: null, unsynced: [{ refusal: expect.stringContaining('error') }] };
    expect(phone.status()).toMatchObject(setApart);

    server.requests.length = 0;
    await pass(HOUR);
    expect(server.requests.filter((name) => name === 'sendChanges').length).toBeLessThan(20);
    server.trouble = {};
    await pass(HOUR);
    expect([atOffice().tickets.size, phone.badge()]).toEqual([200, 0]);
  });

  test('holds up no other photo or fix', async () => {
    const { phone, server, pass } = await dayBegun();
    await phone.set({ online: false });
    const [bad, good] = [await phone.takePhoto(), await phone.takePhoto()];
    await phone.raiseTicket('Two photos', [bad, good]);
    await phone.drive(5 * SECOND);
    const badFix = errsOn(`"lat":${phone.tracking().latest!.lat}`);
    await phone.drive(2 * MINUTE);
    server.trouble.fail = (name, args) =>
      (name === 'sendPhotoFile' ? errsOn(bad) : badFix)(name, args);
    await phone.set({ online: true });
    await pass(10 * SECOND);
    expect([...server.tables.photoFiles.keys()]).toEqual([good]);
    expect(phone.status()).toMatchObject({
      unsynced: [{ id: bad, refusal: expect.any(String) }],
      telemetryWaiting: 1,
      telemetryRefusal: expect.any(String),
    });
  });
});

test('a photo whose file has gone is reported and cleared', async () => {
  const { phone, server } = await dayBegun();
  await phone.set({ online: false });
  const [lost, kept] = [await phone.takePhoto(), await phone.takePhoto()];
  await phone.raiseTicket('Two photos', [lost, kept]);
  phone.hardware.photos.delete(lost);
  await phone.set({ online: true });
  expect([phone.badge(), [...server.tables.photoFiles.keys()]]).toEqual([0, [kept]]);
  expect(listOf(server.tables.leftWork)).toMatchObject([
    { change: { data: { photoId: lost } }, error: { code: 'file_missing' } },
  ]);
});

describe('refused work', () => {
  test('is left with the office along with all that hangs on it, and only once that is confirmed', async () => {
    const { phone, server, vehicle, restart, pass } = await dayBegun();
    await phone.shift.leaveVehicle();
    await pass(3 * MINUTE);
    server.trouble.refuse = ({ type }) =>
      ['ticket.create', 'session.start'].includes(type) && 'No.';
    const jpeg = newJpeg();
    await phone.tapTag(vehicle.nfcTagUid);
    await phone.raiseTicket('Refused', [await phone.takePhoto(jpeg)]);
    await phone.drive(MINUTE);

    await phone.set({ online: false });
    await expect(phone.sync.leaveFailed()).rejects.toThrow('You are offline');
    expect(phone.badge()).toBe(3);

    await phone.set({ online: true });
    await phone.sync.leaveFailed();
    await pass();
    const left = Object.fromEntries(
      listOf(server.tables.leftWork).map((it) => [it.change.type, it]),
    );
    expect(left).toMatchObject({
      'session.start': { error: { message: 'No.' } },
      'ticket.create': { change: { data: { notes: 'Refused' } } },
      'photo.add': { jpeg: Buffer.from(jpeg) },
      fixes: { error: { code: 'held_back' } },
    });
    expect(left.fixes.change.data.fixes.length).toBeGreaterThan(3);
    expect([(await restart(phone)).badge(), phone.records().tickets.size]).toEqual([0, 0]);
  });

  test('once left is never applied, though a restore has it handed in again', async () => {
    const { phone, server, pass, atOffice } = await dayBegun();
    const restore = server.backUp();
    server.trouble.refuse = ({ type }) => type === 'ticket.create' && 'No.';
    await phone.raiseTicket('Left', [await phone.takePhoto()]);
    await pass().then(phone.sync.leaveFailed);
    server.trouble = {};
    restore();
    await phone.comeToFront();
    expect([atOffice().tickets.size, phone.records().tickets.size, phone.badge()]).toEqual([
      0, 0, 0,
    ]);
    expect(listOf(server.tables.leftWork).map(({ jpeg }) => !!jpeg)).toEqual([false, true]);
  });

  test('is left even where a file is too large or cannot be read, with a note of that', async () => {
    const { phone, server, pass } = await dayBegun();
    const [large, unreadable] = [await phone.takePhoto(), await phone.takePhoto()];
    const { photos } = phone.hardware;
    const read = photos.get.bind(photos);
    photos.get = (id) => {
      if (id === unreadable) throw new Error('EIO');
      return read(id);
    };
    server.trouble.fail = (_name, args) => !!args[2] && new ApiFailure('too_large');
    await phone.raiseTicket('Two photos', [large, unreadable]);
    await pass(10 * SECOND).then(phone.sync.leaveFailed);
    expect([
      phone.badge(),
      ...listOf(server.tables.leftWork).map(({ error }) => error.message),
    ]).toEqual([
      0,
      expect.stringContaining('too large'),
      expect.stringContaining('no readable file'),
    ]);
  });

  test('that lacks a record goes by itself once the record is there, even after sign-out', async () => {
    const { phone, server, task, pass, atOffice } = await dayBegun();
    const lacking = jest.spyOn(server.tables, 'holds').mockImplementation((id) => id !== task.id);
    await phone.doTask(task.id);
    await phone.shift.signOut();
    await pass(HOUR);
    lacking.mockRestore();
    await pass(HOUR);
    expect([atOffice().tasks.get(task.id)!.status, server.tables.leftWork.size]).toEqual([
      'completed',
      0,
    ]);
  });

  test('goes to the office by itself after sign-out, and the token is then revoked', async () => {
    const { phone, server, pass } = await dayBegun();
    server.trouble.refuse = ({ type }) => type === 'ticket.create' && 'No.';
    await phone.raiseTicket();
    await phone.shift.signOut();
    await pass();
    expect([server.tables.leftWork.size, server.tables.signIns.size]).toEqual([1, 0]);
    expect(phone.account().waitingWork).toEqual([]);
  });

  test('but what only gets a 500 is tried for a week first', async () => {
    const { phone, server, restart, pass } = await dayBegun();
    server.trouble.fail = errsOn('Unlucky');
    await phone.raiseTicket('Unlucky');
    await phone.shift.signOut();
    const later = await restart(phone, 6 * DAY);
    await pass(MINUTE);
    expect([server.tables.leftWork.size, later.account().waitingWork.length]).toEqual([0, 1]);
    await pass(DAY + HOUR);
    expect([server.tables.leftWork.size, later.account().waitingWork.length]).toEqual([1, 0]);
  });
});

describe('the trouble that is shown', () => {
  test('is "offline" only when the phone has no connection', async () => {
    const { phone, server } = await dayBegun();
    server.trouble.fail = () => new ApiFailure('unreachable');
    await phone.sync.retryAll();
    expect(phone.status().trouble).toBe('no_answer');
    await phone.set({ online: false });
    expect(phone.status().trouble).toBe('offline');
  });

  test('is never full storage for a programming error', async () => {
    const { phone, server, task } = await dayBegun();
    server.trouble.fail = (name) => name === 'pull' && (new Error('A bug') as ApiFailure);
    await phone.sync.retryAll();
    expect(phone.status().trouble).toBe('app_fault');
    jest.spyOn(phone.device.storage, 'set').mockRejectedValue(new TypeError('Another bug'));
    await expect(phone.tasks.start(task.id)).rejects.toThrow('Another bug');
  });

  test('is "update required" while work still goes', async () => {
    const { phone, server, task, pass, atOffice } = await dayBegun();
    server.trouble.fail = (name) => name === 'pull' && new ApiFailure('outdated');
    await phone.doTask(task.id);
    await pass();
    expect(phone.status()).toMatchObject({ trouble: 'update_required', unsynced: [] });
    for (const side of [atOffice(), phone.records()])
      expect(side.tasks.get(task.id)!.status).toBe('completed');
  });
});

test('Sync now drops a hung request at once', async () => {
  const { phone, server, pass } = await dayBegun();
  server.trouble.delay = () => HOUR;
  await phone.raiseTicket('Hung', [await phone.takePhoto()]);
  await pass(5 * SECOND);
  server.trouble = {};
  await phone.sync.retryAll();
  expect(phone.status()).toMatchObject({ unsynced: [], trouble: null });
});
