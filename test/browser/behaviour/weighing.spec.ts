import { inspector, SIZES } from '../look/inspect';
import { expect, test } from '../steps/test';

test.use({ viewport: SIZES[0] });

test('the weighbridge screen says what was sent, shows both weights and asks before replacing one', async ({
  app,
  company,
  office,
  dispatcher,
}) => {
  const { inspect } = inspector(app);
  const task = await company.addTask(company.vehicle);
  await app.startShift();
  await app.openTask(task);
  await app.card(/^Weigh/).click();

  await app.set({ offline: true });
  await app.choice('Cross Green').click();
  await app.tap('Request gross weigh');
  await expect(app.notice('Request not sent yet')).toBeInViewport();
  await app.set({ offline: false });
  await expect(app.notice('Stay on the plate.')).toBeVisible();
  const [request] = await office.list<{ id: string }>('/weigh-requests/pending');

  await app.choice('Stourton').click();
  await app.tap('Enter weight by hand');
  await app.field('Gross weight in kg').fill('18400');
  await app.addPhoto();
  await app.tap('Save weight');
  await office.post(`/weigh-requests/${request!.id}/result`, { weightKg: 14_950, ticketNo: 'W7' });
  await expect(app.notice('Gross 18,400 kg')).toContainText('Entered by hand · Stourton');
  await expect(app.notice('Gross 18,400 kg')).toBeInViewport();
  await expect(app.notice('The weighbridge said 14,950 kg')).toContainText('W7 · Cross Green');
  await expect(app.button('Request tare weigh')).toBeVisible();

  await app.choice('Gross').click();
  await inspect('two-weights', 'Request gross again');
  await app.tap('Request gross again');
  await inspect('replace', 'Replace the gross?');
  await app.tap('Replace it');
  await app.tap('Cancel request');
  await dispatcher
    .sees('/weigh-requests')
    .toMatchObject([{ status: 'manual' }, { status: 'cancelled' }]);
  await expect(app.notice('Gross 18,400 kg')).toBeVisible();
});
