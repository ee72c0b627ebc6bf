import type { Shift } from '../../../domain/records';
import { at, expect, test } from '../steps/test';

test('the desk corrects a running shift, and the phone follows', async ({ app, company, desk }) => {
  await app.startShiftAt(at('07:00'), company.vehicle);
  await desk.open('As the office');
  const hours = desk.panel('Hours');
  await hours.getByRole('button', { name: 'Correct', exact: true }).click();
  const clockIn = hours.getByLabel('Clock-in');
  await clockIn.fill((await clockIn.inputValue()).replace('T07', 'T05'));
  await hours.getByLabel('Reason').first().fill('Yard work before the scan');
  await hours.getByRole('button', { name: 'Correct shift' }).click();

  await expect(hours).toContainText('Yard work before the scan');
  expect(await company.office.list<Shift>('/shifts')).toMatchObject([
    { flags: ['corrected_by_office'] },
  ]);
  await desk.close();
  await app.openTab('Shift');
  await expect(app.text(/^2 h 0?0 min/).first()).toBeVisible();
});
