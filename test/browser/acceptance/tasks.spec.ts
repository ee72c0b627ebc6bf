import { STRAY_CHIP } from '../../../dev/demo/company';
import { SECOND } from '../../../domain/time';
import { expect, test } from '../steps/test';

test('acceptance 3: a task that the office adds is listed within 5 s', async ({ app, company }) => {
  await app.startShift();
  await expect(app.heading('No tasks yet')).toBeVisible();
  await app.synced();

  const task = await company.addTask(company.vehicle);

  await expect(app.card(task.customerName)).toContainText('Assigned', { timeout: 5 * SECOND });
});

test('acceptance 4: a task completed offline is 3 pending, and reaches the office on reconnecting', async ({
  app,
  company,
  office,
  dispatcher,
}) => {
  const task = await company.addTask(company.vehicle);
  await app.startShift();
  await app.synced();

  await app.set({ offline: true });
  await app.arriveAt(task);
  await app.photograph();
  await app.getSignature('Dana Whitlock');
  await app.tap('Complete');
  await expect(app.heading('All done')).toBeVisible();
  await expect(app.badge('3 pending')).toBeVisible();
  expect(await office.list('/tasks')).toMatchObject([{ status: 'assigned' }]);

  await app.set({ offline: false });
  await app.synced();
  await dispatcher.sees('/tasks').toMatchObject([{ status: 'completed', flags: [] }]);
  await dispatcher.sees('/photos').toMatchObject([{ parentId: task.id, uploadState: 'uploaded' }]);
  await dispatcher
    .sees('/signatures')
    .toMatchObject([
      { taskId: task.id, signerName: 'Dana Whitlock', svgPath: expect.stringMatching(/^M.+L/) },
    ]);
});

test('acceptance 5: Complete is blocked with a message on a skip task with no photo', async ({
  app,
  company,
  dispatcher,
}) => {
  const task = await company.addTask(company.vehicle, { type: 'skip_collection' });
  await app.startShift();
  await app.arriveAt(task);
  await app.getSignature('Dana Whitlock');

  await app.tap('Complete');

  await expect(app.notice('To complete this task, take at least one photo.')).toBeVisible();
  await expect(app.text('On site')).toBeVisible();
  await app.synced();
  await dispatcher.sees('/tasks').toMatchObject([{ status: 'on_site', completedAt: null }]);
});

test('acceptance 8: an unexpected chip is unmatched and warned of, and Complete is still allowed', async ({
  app,
  company,
  dispatcher,
}) => {
  const task = await company.addTask(company.vehicle, {
    type: 'bin_collection',
    expectedBinChips: ['E2801160600002095C7D0001'],
  });
  await app.startShift();
  await app.arriveAt(task);
  await app.card('Scan bin').click();
  await app.tap(/^Use Bin reader/);

  await app.readChip(STRAY_CHIP);

  await expect(app.notice('This bin is not expected here')).toBeVisible();
  await dispatcher
    .sees('/bin-scans')
    .toMatchObject([{ taskId: task.id, chipCode: STRAY_CHIP, matched: false }]);

  await app.tap('Done');
  await expect(app.text('Not expected at this site')).toBeVisible();
  await app.photograph();
  await app.tap('Complete');
  await expect(app.heading('All done')).toBeVisible();
  await dispatcher.sees('/tasks').toMatchObject([{ status: 'completed' }]);
});
