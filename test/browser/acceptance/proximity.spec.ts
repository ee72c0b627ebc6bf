import type { ProximityEvent } from '../../../domain/records';
import { SECOND, toEpochMs } from '../../../domain/time';
import { expect, test } from '../steps/test';

test('acceptance 10: an active tag within 1 m gives a red banner and vibration, not repeated within 20 s', async ({
  app,
  company,
  office,
  dispatcher,
}) => {
  const worker = company.workerTags[0]!;
  await app.startShift();

  await app.placeWorker(worker, 1);

  await expect(app.proximityAlert).toContainText(worker.workerName);
  await expect(app.proximityAlert).toContainText('Danger');
  const colour = await app.proximityAlert.evaluate(
    (banner) => getComputedStyle(banner).backgroundColor,
  );
  const [red, green, blue] = colour.match(/\d+/g)!.map(Number);
  expect(red).toBeGreaterThan(2 * Math.max(green!, blue!));
  expect(await app.proximityAlert.boundingBox()).toEqual(await app.screen.boundingBox());
  expect(await app.alerts()).toMatchObject({ alarm: 1 });

  await app.tap('Dismiss');
  await expect(app.notice(worker.workerName)).toContainText('Danger');
  await expect(app.proximityAlert).toBeHidden();

  // The tag is heard throughout, and the last seconds pass in real time, so an early repeat would show.
  await app.advanceClock(17 * SECOND);
  await expect(app.proximityAlert).toBeVisible();
  const event = { tagId: worker.tagId, band: 'danger' };
  await dispatcher.sees('/proximity-events').toMatchObject([event, event]);
  const [one, other] = await office.list<ProximityEvent>('/proximity-events');
  expect(Math.abs(toEpochMs(one!.at) - toEpochMs(other!.at))).toBeGreaterThan(19.99 * SECOND);
  expect(await app.alerts()).toMatchObject({ alarm: 2 });
});
