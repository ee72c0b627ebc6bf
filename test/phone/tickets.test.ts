import { MINUTE, SECOND } from '../../domain/time';
import { YARD } from '../standIn/samples';
import { dayBegun, listOf } from './depot';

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

test.each([
  ['the last known position', MINUTE, YARD],
  ['none', 0, { lat: null, lng: null }],
])('with no fix in 10 s it saves with %s', async (_name, parkedMs, place) => {
  const { phone, pass } = await dayBegun();
  await phone.drive(parkedMs, { kmh: 0 });
  await pass(MINUTE);
  phone.device.location.current = () => new Promise(() => {});
  const saving = phone.tickets.raise(form);
  await pass(10 * SECOND);
  const id = await saving;
  expect(phone.records().tickets.get(id)).toMatchObject(place);
});

test('no notes, or a sixth photo, saves nothing', async () => {
  const { phone } = await dayBegun();
  const six = await Promise.all(Array.from({ length: 6 }, () => phone.takePhoto()));
  await expect(phone.raiseTicket(' ')).rejects.toMatchObject({ field: 'notes' });
  await expect(phone.raiseTicket('Six', six)).rejects.toThrow('up to 5 photos');
  expect([phone.records().tickets.size, phone.badge()]).toEqual([0, 0]);
});
