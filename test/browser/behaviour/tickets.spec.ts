import type { Ticket } from '../../../domain/records';
import { SECOND } from '../../../domain/time';
import { expect, test } from '../steps/test';

test('a ticket with no fix outlives a restart, with five photos and its task, and the thread runs both ways', async ({
  app,
  company,
  office,
  dispatcher,
}) => {
  const task = await company.addTask(company.vehicle);
  const notes = 'Asbestos sheets under the rubble.';
  await app.set({ noReadings: true });
  await app.startShift();

  await app.draftTicket('');
  await expect(app.text('Finding your position…')).toBeVisible();
  await app.tap('Send ticket');
  await expect(app.field('What happened?')).toBeFocused();
  await app.field('What happened?').fill(notes);
  await app.choice('Contamination').click();
  await app.advanceClock(10 * SECOND);
  await expect(app.text('No GPS position')).toBeVisible();

  for (let taken = 0; taken < 5; taken += 1) await app.addPhoto();
  await expect(app.button('Add photo')).toBeHidden();
  await app.tap('View photo 2');
  await app.tap('Remove photo');
  await app.addPhoto();
  await app.tap('Link a task');
  await app.card(task.customerName).click();
  await app.set({ offline: true });

  await app.reload();
  await app.openTab('Tickets');
  await app.card(/Asbestos.*Draft/).click();
  await app.tap('Send ticket');
  await expect(app.card(notes)).toContainText('Waiting to send');
  await app.set({ offline: false });
  await expect(app.card(notes)).toContainText('Open');
  await app.synced();
  const tickets = await office.list<Ticket>('/tickets');
  expect(tickets).toMatchObject([
    { taskId: task.id, category: 'contamination', lat: null, lng: null, accuracyM: null },
  ]);
  expect(await office.list('/photos')).toHaveLength(5);
  const path = `/tickets/${tickets[0]!.id}`;

  await office.post(`${path}/messages`, { body: 'Leave it. Where are you?' });
  await expect(app.notice('The office replied to your ticket.')).toBeVisible();
  await expect(app.card(notes)).toContainText(/New reply.*Answered/);

  // By now the phone has let go of its own copies, so this picture comes from the server.
  await app.card(notes).click();
  await expect(app.button('View photo 1').locator('img')).not.toHaveJSProperty('naturalWidth', 0);

  await app.set({ offline: true });
  await app.field('Reply').fill('Round the back.');
  await app.tap('Send');
  await expect(app.text(/waiting to send$/)).toBeVisible();
  await expect(app.field('Reply')).toHaveValue('');
  await expect(app.text('Open')).toBeVisible();
  await app.set({ offline: false });
  await expect(app.text(/waiting to send$/)).toBeHidden();
  await dispatcher
    .sees(`${path}/messages`)
    .toMatchObject([{ author: 'office' }, { author: 'operator', body: 'Round the back.' }]);

  await office.patch(path, { status: 'closed' });
  await expect(app.text('Closed')).toBeVisible();

  await app.tap('Back');
  await app.leaveVehicle();
  await app.tap('Tickets');
  await expect(app.card(notes)).toContainText(/\dClosed$/);
});
