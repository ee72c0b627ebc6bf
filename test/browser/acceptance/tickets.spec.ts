import { DEPOT } from '../../../dev/demo/company';
import type { Ticket } from '../../../domain/records';
import { expect, test } from '../steps/test';

test('acceptance 9: a ticket with 2 photos carries GPS, and the office’s reply makes it answered', async ({
  app,
  office,
  dispatcher,
}) => {
  const notes = 'The gate is chained and nobody answers.';
  await app.startShift();
  await app.draftTicket(notes);
  await app.choice('Access').click();
  await app.addPhoto();
  await app.addPhoto();
  await app.tap('Send ticket');

  await app.card(notes).click();
  await expect(app.text('53.78250, -1.51600 · ±5 m')).toBeVisible();
  await expect(app.text('Open')).toBeVisible();
  await dispatcher
    .sees('/tickets')
    .toMatchObject([{ category: 'access', notes, ...DEPOT, accuracyM: 5, status: 'open' }]);
  const [ticket] = await office.list<Ticket>('/tickets');
  const photo = { parentType: 'ticket', parentId: ticket!.id, uploadState: 'uploaded' };
  await dispatcher.sees('/photos').toMatchObject([photo, photo]);

  await office.post(`/tickets/${ticket!.id}/messages`, { body: 'The code is 4471.' });

  await expect(app.text('The code is 4471.')).toBeVisible();
  await expect(app.text('Answered')).toBeVisible();
  await dispatcher.sees('/tickets').toMatchObject([{ status: 'answered' }]);
});
