import { MINUTE } from '../../../domain/time';
import { deskOf } from '../support/desk';
import { expect, test } from '../steps/test';

test('the desk kills the app: the driver is warned, a tap resumes, and the office sees why', async ({
  app,
  company,
  dispatcher,
}) => {
  const desk = deskOf(app.page);
  const warning = app.page.getByRole('button', { name: /^Tracking has stopped/ });
  await app.startShift();
  await dispatcher.seesInFleet(company.vehicle).toMatchObject({ tracking: 'live' });

  await desk.open('The phone');
  await desk.panel('The app').getByRole('button', { name: 'Kill the app' }).click();
  await desk.close();
  await app.advanceClock(7 * MINUTE);
  await expect(warning).toBeVisible();
  await dispatcher.sees('/outages').toMatchObject([{ cause: 'unknown', end: null }]);

  await warning.click();
  await expect(app.text('Tracking on')).toBeVisible();
  await dispatcher.seesInFleet(company.vehicle).toMatchObject({ tracking: 'live' });
  await desk.open('As the office');
  await expect(desk.panel('Tracking outages')).toContainText(/App closed.*05:30 to 05:37.*86%/);
});
