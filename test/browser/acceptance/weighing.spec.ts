import type { WeighRequest } from '../../../domain/records';
import { SECOND, toEpochMs, toInstant } from '../../../domain/time';
import { expect, test } from '../steps/test';

test.beforeEach(async ({ app, company }) => {
  const task = await company.addTask(company.vehicle);
  await app.startShift();
  await app.openTask(task);
  await app.card(/^Weigh/).click();
  await app.tap('Request gross weigh');
  await expect(app.notice('Waiting for the weighbridge')).toBeVisible();
});

test('acceptance 6: a weigh with no result for 120 s times out and offers manual entry', async ({
  app,
  office,
  dispatcher,
}) => {
  await dispatcher.sees('/weigh-requests').toMatchObject([{ kind: 'gross', status: 'requested' }]);
  const [request] = await office.list<WeighRequest>('/weigh-requests');
  const after = (seconds: number) => toInstant(toEpochMs(request!.requestedAt) + seconds * SECOND);

  await app.advanceClockTo(after(105));
  await expect(app.notice('Waiting for the weighbridge')).toContainText(/\D1?\d s/);
  expect(await office.list('/weigh-requests/pending')).toHaveLength(1);

  await app.advanceClockTo(after(120));
  await expect(app.notice('Timed out')).toBeVisible({ timeout: 5 * SECOND });
  expect(await office.list('/weigh-requests')).toMatchObject([{ status: 'timed_out' }]);
  expect(await office.list('/weigh-requests/pending')).toEqual([]);
  await app.tap('Enter weight by hand');
  await expect(app.field('Gross weight in kg')).toBeVisible();
});

test('acceptance 7: a gross of 18,400 kg and a tare of 11,200 kg give a net of 7,200 kg', async ({
  app,
  office,
  dispatcher,
}) => {
  await dispatcher.answerWeigh(18_400, 'WB-1041');
  await expect(app.notice('Gross 18,400 kg')).toContainText('Ticket WB-1041');

  await app.tap('Request tare weigh');
  await dispatcher.answerWeigh(11_200, 'WB-1042');

  await expect(app.figure('net kg')).toHaveText('7,200');
  await app.tap('Back');
  await expect(app.card(/^Weigh/)).toContainText('Net 7,200 kg');
  const [request] = await office.list<WeighRequest>('/weigh-requests');
  await dispatcher
    .seesOne(`/tasks/${request!.taskId}/weights`)
    .toMatchObject({ grossKg: 18_400, tareKg: 11_200, netKg: 7200 });
});
