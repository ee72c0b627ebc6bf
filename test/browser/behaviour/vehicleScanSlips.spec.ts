import { UNREGISTERED_TAG } from '../../../dev/demo/company';
import { MINUTE } from '../../../domain/time';
import { expect, test } from '../steps/test';

test('a new tag does not stop the day, and is enrolled from the driver’s tap', async ({
  app,
  company,
  dispatcher,
}) => {
  const hired = await company.addVehicle({ registration: 'HIRE 1', nfcTagUid: null });
  await app.signIn();
  await app.tapTag(UNREGISTERED_TAG);
  await expect(app.heading('Tag not registered')).toBeVisible();
  await app.tap('Choose from the list');
  await app.tap('Back to the tag');
  await app.tap('Tag won’t read?');
  await app.card('The tag is not registered').click();
  await app.card('HIRE 1').click();

  await dispatcher
    .sees('/sessions')
    .toMatchObject([{ manualReason: 'The tag is not registered', flags: ['manual'] }]);
  await dispatcher
    .sees('/unknown-tags')
    .toMatchObject([{ nfcTagUid: UNREGISTERED_TAG, likelyVehicleId: hired.id }]);
});

test('a scan in the wrong name is undone, and another cab is offered on any screen', async ({
  app,
  company,
  dispatcher,
}) => {
  const { driver, vehicle, otherVehicle } = company;
  const task = await company.addTask(vehicle);
  await app.startShift();
  await expect(app.notice(`Clocked in as ${driver.name}. Not you?`)).toBeVisible();
  await app.tap('Undo');
  await expect(app.text(/This clocks you in/)).toBeVisible();
  await dispatcher.sees('/sessions').toMatchObject([{ void: true }]);
  await dispatcher.sees('/shifts').toEqual([]);

  await app.tapTag(vehicle);
  await app.openTask(task);
  await app.page.evaluate((uid) => window.standInPhone.touchTag(uid), otherVehicle.nfcTagUid);
  await expect(app.heading(`Change to ${otherVehicle.registration}?`)).toBeVisible();
  await app.tap('Change vehicle');
  await expect(app.notice(`You are driving ${otherVehicle.registration}.`)).toBeVisible();
  await dispatcher.seesInFleet(otherVehicle).toMatchObject({ operator: { id: driver.id } });
  await app.advanceClock(2 * MINUTE);
  await expect(app.button('Undo')).toBeHidden();
});
