import { isUnread } from '../../domain/tickets';
import { HOUR, MINUTE, SECOND, toInstant } from '../../domain/time';
import { readingAt, YARD } from '../standIn/samples';
import { dayBegun, listOf, standInDepot } from './depot';

const form = { category: 'damage' as const, notes: 'Wall scraped', taskId: null, photoIds: [] };

test('a ticket carries its position, task and photos, and replies turn its status', async () => {
  const { phone, task, office, server, pass, atOffice } = await dayBegun();
  await phone.drive(5 * SECOND, { kmh: 0 });
  const photoIds = [await phone.takePhoto(), await phone.takePhoto()];
  const id = await phone.tickets.raise({ ...form, taskId: task.id, photoIds });
  await pass();
  expect(atOffice().tickets.get(id)).toMatchObject({ ...YARD, accuracyM: 5, taskId: task.id });
  expect([...server.tables.photoFiles.keys()]).toEqual(photoIds);

  await office.reply(id, 'Which wall?');
  await pass();
  expect(phone.records().tickets.get(id)!.status).toBe('answered');
  expect(phone.toast()).toBe('The office replied to your ticket.');
  await phone.tickets.reply(id, 'By the gate');
  expect(phone.records().tickets.get(id)!.status).toBe('open');
  expect(listOf(phone.records().messages)).toMatchObject([
    { author: 'office' },
    { author: 'operator' },
  ]);
});

const NOWHERE = { lat: null, lng: null };

test('with no GPS for 40 min a ticket saves at once, with the time of its old position', async () => {
  const { phone, pass } = await dayBegun();
  await phone.drive(5 * SECOND, { kmh: 0 });
  const positionAt = toInstant(phone.now());
  await pass(40 * MINUTE);
  phone.device.location.current = () => new Promise(() => {});

  const id = await phone.raiseTicket('Wall scraped', [await phone.takePhoto()]);
  expect(phone.records().tickets.get(id)).toMatchObject({ ...YARD, positionAt });
  expect(listOf(phone.records().photos)).toMatchObject([NOWHERE]);

  await phone.drive(5 * SECOND);
  const next = await phone.raiseTicket();
  expect(phone.records().tickets.get(next)!.positionAt).toBe(toInstant(phone.now()));
});

test.each([
  [120, YARD],
  [121, NOWHERE],
])('a photo taken %i s after the last reading is placed at %j', async (seconds, place) => {
  const { phone, task, pass } = await dayBegun();
  await phone.drive(5 * SECOND, { kmh: 0 });
  await pass(seconds * SECOND);
  await phone.proof.addPhoto(task.id, await phone.takePhoto());
  expect(listOf(phone.records().photos)).toMatchObject([place]);
});

test('no position is given from before the scan, or after leaving the vehicle', async () => {
  const { phone, pass } = await dayBegun();
  phone.device.location.current = async () => readingAt(phone.now() - 10 * HOUR, 30_000, 0);
  expect(await phone.freshPosition()).toBeNull();
  await phone.raiseTicket();

  await phone.drive(3 * MINUTE, { kmh: 0 });
  await phone.shift.leaveVehicle();
  await phone.raiseTicket();
  await pass();
  expect(listOf(phone.records().tickets)).toMatchObject([NOWHERE, NOWHERE]);
});

test('a ticket being written survives a restart with its photos, and is then sent once', async () => {
  const { phone, restart, pass, server, atOffice } = await dayBegun();
  const draft = { ...form, id: phone.device.newId(), photoIds: [await phone.takePhoto()] };
  await phone.tickets.keepDraft(draft);

  const reopened = await restart(phone, HOUR);
  expect(reopened.stores.ticketDraft.getState()).toEqual({ draft });
  await reopened.tickets.raise(draft);
  await pass();

  expect(listOf(atOffice().tickets)).toMatchObject([{ id: draft.id, notes: form.notes }]);
  expect([...server.tables.photoFiles.keys()]).toEqual(draft.photoIds);
  expect((await restart(reopened)).stores.ticketDraft.getState()).toEqual({ draft: null });
});

test('the next driver on the phone does not get the draft', async () => {
  const { signedIn, office, driver, pass } = await standInDepot();
  const phone = await signedIn();
  await phone.raiseTicket();
  const draft = { ...form, id: phone.device.newId() };
  await phone.tickets.keepDraft(draft);

  for (const [who, expected] of [
    [await office.addDriver(), null],
    [driver, draft],
  ] as const) {
    await phone.shift.signOut();
    await phone.signIn(who.email, who.password);
    await pass();
    expect(phone.stores.ticketDraft.getState().draft).toEqual(expected);
  }
});

test('a reply is unread until the driver reads it, on any phone', async () => {
  const { phone, office, pass, signedIn } = await dayBegun();
  const unreadOn = ({ records }: typeof phone) =>
    listOf(records().messages)
      .filter((message) => isUnread(message, records().tickets.get(id)))
      .map(({ body }) => body);
  const id = await phone.raiseTicket();
  await pass(MINUTE);
  const { sentAt } = await office.reply(id, 'Which gate?');
  await pass(MINUTE);
  expect(unreadOn(phone)).toEqual(['Which gate?']);

  await phone.set({ online: false });
  await phone.tickets.markRead(id, sentAt);
  expect(unreadOn(phone)).toEqual([]);
  await office.reply(id, 'Try 4471');
  await phone.set({ online: true });
  expect([unreadOn(phone), unreadOn(await signedIn())]).toEqual([['Try 4471'], ['Try 4471']]);
});

test('no notes, or a sixth photo, saves nothing', async () => {
  const { phone } = await dayBegun();
  const six = await Promise.all(Array.from({ length: 6 }, () => phone.takePhoto()));
  await expect(phone.raiseTicket(' ')).rejects.toMatchObject({ field: 'notes' });
  await expect(phone.raiseTicket('Six', six)).rejects.toThrow('up to 5 photos');
  expect([phone.records().tickets.size, phone.badge()]).toEqual([0, 0]);
});
