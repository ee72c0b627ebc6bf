import { MINUTE } from '../../domain/time';
import { KEYS } from '../../services/store/format';
import { newJpeg } from '../standIn/samples';
import { dayBegun, listOf } from './depot';

const half = (text: string) => text.slice(0, text.length / 2);
const HARMS: [string, (text: string) => string | null][] = [
  ['half a value', half],
  ['{}', () => '{}'],
  ['[null]', () => '[null]'],
  ['nothing', () => null],
];

async function withUnsentWork() {
  const day = await dayBegun();
  const { phone, task, driver } = day;
  await phone.raiseTicket('Sent');
  await phone.drive(MINUTE);
  await phone.set({ online: false });
  const photo = await phone.doTask(task.id);
  await phone.drive(MINUTE);
  const { stored } = phone.hardware;
  const chunkOf = (lane: 'changes' | 'telemetry') =>
    [...stored.keys()].find((key) => key.startsWith(KEYS.of(driver.id)[lane]))!;
  return { ...day, ...photo, stored, chunkOf };
}

test.each(HARMS)('%s under any key but the queue’s own costs no work', async (_name, harm) => {
  const keysOf = (stored: Map<string, string>) =>
    [...stored.keys()].filter((key) => !/\/(changes|telemetry)\//.test(key));
  for (const index of keysOf((await withUnsentWork()).stored).keys()) {
    const { phone, stored, task, driver, server, restart, atOffice } = await withUnsentWork();
    await phone.close();
    const key = keysOf(stored)[index];
    const harmed = harm(stored.get(key)!);
    if (harmed === null) stored.delete(key);
    else stored.set(key, harmed);

    const reopened = await restart(phone);
    const { storage, operator } = reopened.account();
    await reopened.set({ online: true });
    await reopened.raiseTicket('Afterwards');
    await reopened.sync.runNow();
    expect({
      key,
      opened: [storage, operator?.id],
      arrived: [atOffice().tasks.get(task.id)!.status, server.tables.photoFiles.size],
      shown: [reopened.records().tickets.size, reopened.hardware.streaming],
      ...reopened.status(),
    }).toMatchObject({
      key,
      opened: ['open', driver.id],
      arrived: ['completed', 1],
      shown: [2, true],
      unsynced: [],
      telemetryWaiting: 0,
      trouble: null,
    });
  }
});

test('with no note left of who uses the phone, their queue still goes', async () => {
  const { phone, stored, server, restart, photoId, jpeg } = await withUnsentWork();
  stored.delete(KEYS.accounts);
  stored.set(KEYS.accountsCopy, '{}');
  await (await restart(phone)).set({ online: true });
  expect(server.tables.photoFiles.get(photoId)).toEqual(jpeg);
});

test.each([false, true])(
  'of a torn chunk the whole changes are applied, and the rest and its photo go to the office (full: %s)',
  async (storageFull) => {
    const { phone, stored, chunkOf, task, server, restart, atOffice, jpeg } =
      await withUnsentWork();
    const [key, whole] = [chunkOf('changes'), stored.get(chunkOf('changes'))!];
    const torn = whole.slice(0, whole.indexOf('photo.add'));
    stored.set(key, torn);
    phone.hardware.set({ storageFull });
    const reopened = await restart(await restart(phone));
    expect(reopened.toast()).toContain('damaged');

    await reopened.set({ online: true, storageFull: false });
    expect(atOffice().tasks.get(task.id)!.status).toBe('on_site');
    expect(listOf(server.tables.leftWork)).toMatchObject([
      { change: { type: 'damaged.photo' }, jpeg: Buffer.from(jpeg) },
      { change: { type: 'damaged.value', data: { key, text: torn } } },
    ]);
    expect((await restart(reopened)).toast()).toBeUndefined();
  },
);

test.each(['{}', '[{}]', '[null]'])('%s in a telemetry chunk stops no fixes', async (text) => {
  const { phone, stored, chunkOf, server, restart } = await withUnsentWork();
  stored.set(chunkOf('telemetry'), text);
  const reopened = await restart(phone);
  await reopened.set({ online: true });
  const before = server.tables.fixes.size;
  await reopened.drive(MINUTE);
  expect(server.tables.fixes.size - before).toBeGreaterThan(2);
  expect(listOf(server.tables.leftWork)).toMatchObject([{ change: { data: { text } } }]);
});

test('photos outlive the loss of all stored values, and a restore after that', async () => {
  const { phone, stored, server, driver, restart, pass, jpeg } = await withUnsentWork();
  const restore = server.backUp();
  await phone.close();
  stored.clear();
  phone.hardware.set({ online: true });
  let app = await restart(phone);
  for (const mishap of [() => {}, restore]) {
    mishap();
    app = await restart(app);
    await app.signIn(driver.email, driver.password);
    await pass();
    expect(listOf(server.tables.leftWork)).toMatchObject([{ jpeg: Buffer.from(jpeg) }]);
  }
});

test('the sweep takes a photo that was never attached, and spares a draft’s', async () => {
  const { phone, stored, driver, restart, photoId } = await withUnsentWork();
  const [, inDraft] = [await phone.takePhoto(), await phone.takePhoto()];
  stored.set(KEYS.of(driver.id).ticketDraft, JSON.stringify({ photoIds: [inDraft] }));
  await restart(phone);
  expect([...phone.hardware.photos.keys()]).toEqual([photoId, inDraft]);
});

test('a full phone frees its oldest uploaded photos, no more than it must, and never an unsent one', async () => {
  const { phone, pass } = await dayBegun();
  const { photos } = phone.hardware;
  const raise = async () => phone.raiseTicket('A photo', [await phone.takePhoto(newJpeg())]);
  for (let count = 0; count < 3; count += 1) await raise().then(() => pass());
  await phone.set({ online: false });
  await raise();
  const ids = [...photos.keys()];
  const { set } = phone.device.storage;
  let roomFor = 2;
  phone.device.storage.set = (key, value) =>
    photos.size > roomFor ? Promise.reject(new Error('Full')) : set(key, value);

  await phone.raiseTicket();
  expect([...photos.keys()]).toEqual(ids.slice(2));
  roomFor = 0;
  await expect(phone.raiseTicket()).rejects.toThrow('storage is full');
  expect([...photos.keys()]).toEqual(ids.slice(3));
});

test('a phone that is nearly full lets uploaded photos go, before the camera would fail', async () => {
  const { phone, restart, pass } = await dayBegun();
  const { photos } = phone.hardware;
  const ids = [await phone.takePhoto(), await phone.takePhoto()];
  await phone.raiseTicket('Two photos', ids);
  phone.device.photoFiles.hasRoom = async () => photos.size < 2;
  await pass();
  await restart(phone);
  expect([...photos.keys()]).toEqual(ids.slice(1));
});
