import { HOUR } from '../../../domain/time';
import { at, expect, test } from '../steps/test';

test('a driver on site can finish the job when it is cancelled and the vehicle is taken', async ({
  app,
  company,
  office,
  dispatcher,
}) => {
  const task = await company.addTask(company.vehicle);
  await app.startShift();
  await app.arriveAt(task);
  await app.photograph();
  await app.card(/^Signature/).click();
  await app.field('Signer’s name').fill('Dana Whitlock');
  await app.drawSignature();

  await office.post(`/tasks/${task.id}/cancel`);
  await company.otherDriverTakes();
  await expect(app.text('Tracking off')).toBeVisible();

  await app.tap('Save signature');
  await expect(app.notice('Complete it only if the work is already done')).toBeVisible();
  await app.tap('Complete');
  await expect(app.heading('Scan vehicle')).toBeVisible();
  await dispatcher
    .sees('/tasks')
    .toMatchObject([{ status: 'completed', flags: ['done_but_cancelled'] }]);
  await dispatcher.sees('/signatures').toMatchObject([{ signerName: 'Dana Whitlock' }]);
});

test('a refused item shows in the badge with its reason, and does not stop the shift from ending', async ({
  app,
  company,
  dispatcher,
  consoleWatch,
}) => {
  consoleWatch.allow(/status of 400/);
  const error = { code: 'invalid_input', message: 'The file is not a picture.' };
  await app.page.route('**/v1/photos/*/file', (route) =>
    route.fulfill({ status: 400, json: { error } }),
  );
  const task = await company.addTask(company.vehicle, { type: 'bin_collection' });
  await app.startShift();
  await app.arriveAt(task);
  await app.photograph();
  await app.tap('Complete');

  await app.badge('1 failed').click();
  await expect(app.sheet('Sync')).toContainText(`Photo · ${task.customerName}${error.message}`);
  await app.tap('Close');
  await dispatcher.sees('/tasks').toMatchObject([{ status: 'completed' }]);

  await app.openTab('Shift');
  await app.tap('End shift');
  await expect(app.notice('1 item failed')).toContainText(error.message);
  await app.confirmEndOfShift('48210');
  await dispatcher.sees('/shifts', { open: false }).toHaveLength(1);

  await app.page.unrouteAll();
  await app.tap('Retry');
  await expect(app.notice('Everything is synced')).toBeVisible();
  await dispatcher.sees('/photos').toMatchObject([{ uploadState: 'uploaded' }]);
});

test('a phone whose clock is hours out still shows and records the true times', async ({
  app,
  company,
  dispatcher,
}) => {
  await app.set({ clockErrorMs: -3 * HOUR });
  await app.startShiftAt(at('06:00'), company.vehicle);
  await app.openTab('Shift');
  await expect(app.figure('clocked in')).toHaveText('06:00');

  await app.set({ clockErrorMs: 5 * HOUR });
  await app.advanceClockTo(at('08:00'));
  await app.bringToFront();
  await dispatcher.seesInFleet(company.vehicle).toMatchObject({ tracking: 'live' });
  // Until the jump was measured, the shift may have looked forgotten, which closes the tabs.
  await app.openTab('Shift');
  await expect(app.text('2 h 00 min').first()).toBeVisible();
  await app.tap('End shift');
  await app.confirmEndOfShift('48210');
  await dispatcher.sees('/shifts').toMatchObject([{ workedMinutes: 120 }]);
});
