import { MINUTE } from '../../../domain/time';
import { expect, test } from '../steps/test';

test('the alert covers the camera and a sheet, and leaves both as they were', async ({
  app,
  company,
  dispatcher,
}) => {
  const [jo, idris, retired] = company.workerTags;
  await app.placeWorker(retired!, 1);
  await app.startShift();
  await app.draftTicket('Oil on the ramp');
  await app.tap('Add photo');

  await app.placeWorker(jo!, 4);
  await expect(app.proximityAlert).toContainText(`Near the vehicle${jo!.workerName}`);
  await app.placeWorker(jo!, 1);
  await expect(app.proximityAlert).toContainText('Danger: very close');
  await expect(app.proximityAlert).not.toContainText(retired!.workerName);
  // A tap lands only on what is on top, and Dismiss lies over the shutter.
  await app.tap('Dismiss');
  await app.placeWorker(jo!, 4);
  await expect(app.notice(jo!.workerName)).toContainText('Near the vehicle');
  await app.placeWorker(jo!, null);
  await app.tap('Take photo');
  await expect(app.field('What happened?')).toHaveValue('Oil on the ramp');
  await app.tap('Send ticket');
  await app.advanceClock(MINUTE);
  await expect(app.notice(jo!.workerName)).toBeHidden();

  await app.openTab('Shift');
  await app.tap('End shift');
  await app.field(/^Odometer/).fill('482');
  await app.placeWorker(idris!, 1);
  await expect(app.proximityAlert).toContainText(idris!.workerName);
  await app.tap('Dismiss');
  await expect(app.field(/^Odometer/)).toHaveValue('482');
  await dispatcher.sees('/proximity-events').toMatchObject([
    { tagId: jo!.tagId, band: 'near' },
    { tagId: idris!.tagId, band: 'danger' },
  ]);
});

test('alerts are armed only in yard mode or on the move, and a strip says when they cannot work', async ({
  app,
  company,
}) => {
  const worker = company.workerTags[0]!;
  const yardMode = app.toggle('Yard mode');
  const strip = app.notice('Proximity alerts unavailable');
  await app.startShift();

  await app.set({ bluetooth: 'off' });
  await expect(strip).toBeVisible();
  await app.openTab('Shift');
  await app.tap('Fix: Proximity alerts unavailable');
  await app.tap('Open settings');
  await app.answerSystem('Turn Bluetooth on');
  await expect(strip).toBeHidden();
  for (const trouble of [
    { bluetooth: 'permission_refused' },
    { bluetoothScanFails: true },
  ] as const) {
    await app.set(trouble);
    await app.advanceClock(MINUTE);
    await expect(strip).toBeVisible();
    await app.set({ bluetooth: 'on', bluetoothScanFails: false });
    await app.advanceClock(MINUTE);
    await expect(strip).toBeHidden();
  }

  await expect(yardMode).toBeChecked();
  await yardMode.click();
  await app.placeWorker(worker, 1);
  // Long enough for the tag to be heard several times.
  await app.page.waitForTimeout(1500);
  expect(await app.alerts()).toMatchObject({ alarm: 0, screenKeptOn: false });
  await app.placeWorker(worker, null);

  await yardMode.click();
  await expect(yardMode).toBeChecked();
  await app.drive();
  await app.advanceClock(MINUTE);
  await expect(yardMode).not.toBeChecked();
  await app.placeWorker(worker, 1);
  await expect(app.proximityAlert).toBeVisible();
  expect(await app.alerts()).toMatchObject({ alarm: 1, screenKeptOn: true });
});
