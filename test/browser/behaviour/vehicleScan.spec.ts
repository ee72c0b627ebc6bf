import { UNREGISTERED_TAG } from '../../../dev/demo/company';
import { HOUR, MINUTE } from '../../../domain/time';
import { expect, test } from '../steps/test';

const PROMPT = 'Hold your phone to the cab tag';

test('a returning driver with no signal opens the app, holds it to the tag and is at work', async ({
  app,
  company,
  dispatcher,
}) => {
  const { driver, vehicle } = company;
  const task = await company.addTask(vehicle);
  await app.signIn();
  await app.readyToScan();
  await app.set({ offline: true });
  await app.advanceClock(24 * HOUR);

  await app.reload();
  await expect(app.text(`Signed in as ${driver.name}`)).toBeVisible();
  await expect(app.text(/This clocks you in.+The office sees your position/)).toBeVisible();
  await app.tapTag(vehicle);

  await expect(app.notice(`Clocked in as ${driver.name}`)).toContainText(vehicle.registration);
  await expect(app.card(task.customerName)).toBeVisible();
  await expect(app.text('Tracking on')).toBeVisible();
  expect(await app.alerts()).toMatchObject({ success: 1, error: 0 });

  const scannedBy = await app.now();
  await app.advanceClock(4 * MINUTE);
  await app.set({ offline: false });
  await dispatcher
    .sees('/sessions', { at: new Date(scannedBy + MINUTE) })
    .toMatchObject([{ operatorId: driver.id, vehicleId: vehicle.id, flags: [] }]);
});

test('Vehicle Scan lists what is not ready, each with a button that fixes it', async ({
  app,
  company,
}) => {
  await app.set({ nfc: 'off', location: 'not_asked', batterySaver: true });
  await app.signIn();

  await expect(app.heading('NFC is switched off')).toBeVisible();
  await app.tap('Open NFC settings');
  await app.answerSystem('Turn NFC on');
  await expect(app.heading(PROMPT)).toBeVisible();

  await app.tap('Allow: Location is not allowed yet');
  await app.answerSystem('Approximate only');
  await app.tap('Fix: Location is only approximate');
  await app.answerSystem('Allow precise location');
  await expect(app.text('Precise location allowed')).toBeVisible();

  await app.tap('Fix: Battery saver may stop tracking');
  await app.answerSystem('Turn battery saver off');
  await expect(app.text('No battery restrictions')).toBeVisible();

  await app.set({ offline: true });
  await app.advanceClock(3.5 * HOUR);
  await expect(app.button('Sync: Vehicles and tasks from 3 h ago')).toBeVisible();
  await app.set({ offline: false });
  await app.readyToScan();

  await expect(app.text('Tracking off')).toBeVisible();
  await app.tapTag(company.vehicle);
  await expect(app.heading('Tasks')).toBeVisible();
});

test('each scan that cannot start a shift says why, writes nothing and keeps listening', async ({
  app,
  company,
  office,
  dispatcher,
}) => {
  const { vehicle, offRoadVehicle } = company;
  await app.signIn();
  await app.readyToScan();

  await test.step('a failed read', async () => {
    await app.endNfcRead({ outcome: 'failed' });
    await expect(app.heading('Could not read the tag')).toBeVisible();
  });

  await test.step('off the road', async () => {
    await app.tapTag(offRoadVehicle);
    await expect(app.heading(`${offRoadVehicle.registration} is off the road`)).toBeVisible();
  });

  await test.step('an unknown tag with no signal', async () => {
    await app.set({ offline: true });
    await app.advanceClock(2.5 * HOUR);
    await app.tapTag(UNREGISTERED_TAG);
    await expect(app.heading('Tag not registered')).toBeVisible();
    await expect(app.notice('Could not ask the office')).toContainText('updated 2 h ago');
  });

  await test.step('full storage', async () => {
    await app.set({ storageFull: true });
    await app.tapTag(vehicle);
    await expect(app.heading('The scan did not count')).toBeVisible();
    await expect(app.text(/storage is full/)).toBeVisible();
    await app.set({ storageFull: false, offline: false });
  });

  await test.step('one location problem, fixed into another', async () => {
    await app.set({ location: 'approximate_only' });
    await app.tapTag(vehicle);
    await expect(app.heading('A shift needs your location')).toBeVisible();
    await expect(app.notice('Location is only approximate')).toBeVisible();
    await app.set({ location: 'location_off' });
    await expect(app.notice('Location is switched off')).toBeVisible();
  });
  expect(await office.list('/sessions')).toEqual([]);

  await test.step('once location is on, the same scan goes through', async () => {
    await app.tap('Open settings');
    await app.answerSystem('Turn location on');
    await app.tap(`Continue with ${vehicle.registration}`);
    await expect(app.heading('Tasks')).toBeVisible();
    await dispatcher.sees('/sessions').toMatchObject([{ vehicleId: vehicle.id, method: 'nfc' }]);
  });
});

test('where the system’s sheet does the reading, a cancelled or expired read waits for Scan again', async ({
  app,
  company,
  dispatcher,
}) => {
  await app.set({ nfcSheet: true });
  await app.signIn();
  await app.answerSystem('Cancel');
  await expect(app.heading('Scan stopped')).toBeVisible();

  await app.tap('Scan again');
  await expect(app.systemPrompt).toContainText('Ready to Scan');
  await app.advanceClock(MINUTE);
  await expect(app.heading('Scan stopped')).toBeVisible();

  await app.tap('Scan again');
  await app.tapTag(UNREGISTERED_TAG);
  await expect(app.heading('Tag not registered')).toBeVisible();
  await expect(app.systemPrompt).toBeHidden();

  const numberReadOut = await app.text(/^04( \w\w)+$/).innerText();
  const added = await company.addVehicle({ nfcTagUid: numberReadOut });
  await app.tap('Scan again');
  await app.tapTag(UNREGISTERED_TAG);
  await expect(app.heading('Tasks')).toBeVisible();
  await dispatcher.sees('/sessions').toMatchObject([{ vehicleId: added.id }]);
});

test('a phone with no NFC offers a searchable list, and the office sees the choice flagged', async ({
  app,
  company,
  dispatcher,
}) => {
  const { vehicle, otherVehicle, offRoadVehicle } = company;
  await company.otherDriverTakes(otherVehicle);
  await app.set({ nfc: 'unsupported' });
  await app.signIn();

  await expect(app.card(otherVehicle.registration)).toContainText('In use');
  await app.card(offRoadVehicle.registration).click();
  await expect(app.heading(/is off the road/)).toBeVisible();
  await app.tap('Choose again');

  await app.field('Search by registration').fill('ZZ99');
  await expect(app.text(/^No vehicle found/)).toBeVisible();
  await app
    .field('Search by registration')
    .fill(vehicle.registration.replace(' ', '').toLowerCase());
  await expect(app.card(otherVehicle.registration)).toBeHidden();
  await app.card(vehicle.registration).dblclick();

  await app.synced();
  await dispatcher
    .sees('/sessions', { operatorId: company.driver.id })
    .toMatchObject([{ vehicleId: vehicle.id, method: 'manual', flags: ['manual'] }]);
});
