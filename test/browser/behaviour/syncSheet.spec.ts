import { inspector, SIZES } from '../look/inspect';
import { expect, test } from '../steps/test';

test.use({ viewport: SIZES[0] });

test('the sync sheet names what waits and why, and gives failed work a way out', async ({
  app,
  phone,
  company,
  dispatcher,
  consoleWatch,
}) => {
  const { page } = app;
  const { inspect } = inspector(phone);
  consoleWatch.allow(/status of 415|ERR_FAILED/);
  const error = { code: 'not_a_photo', message: 'The file is not a JPEG or PNG picture.' };
  await page.route('**/v1/photos/*/file', (route) =>
    route.fulfill({ status: 415, json: { error } }),
  );
  const task = await company.addTask(company.vehicle);
  await app.startShift();
  await app.draftTicket('The yard is locked, and nobody answers the bell at the gate.');
  await app.addPhoto();
  await app.tap('Send ticket');
  await app.openTab('Tasks');
  await expect(app.badge('1 failed')).toBeVisible();

  await test.step('a stopped server', async () => {
    await page.route('**/v1/changes', (route) => route.abort());
    await app.arriveAt(task);
    await app.tap('Back');
    await inspect('badge', /1 pending\s1 failed/);
    await app.badge('1 pending, 1 failed').click();
    await expect(app.sheet('Sync')).toContainText('Photo · Incident: The yard is locked');
    await expect(app.sheet('Sync')).toContainText(`Arrived on site · ${task.customerName}`);
    for (const size of SIZES) {
      await page.setViewportSize(size);
      await inspect(`sheet-${size.width}`, 'The server is not answering');
    }
  });

  await test.step('a hung request', async () => {
    await new Promise((hung) => void page.route('**/v1/changes', hung));
    await page.route('**/v1/changes', (route) => route.continue());
    await app.tap('Sync now');
    await dispatcher.sees('/tasks').toMatchObject([{ status: 'on_site' }]);
  });

  await app.tap('Leave with the office');
  await dispatcher.sees('/refused-work').toMatchObject([{ error, fileUrl: expect.any(String) }]);
  await app.tap('Close');
  await app.synced();
});
