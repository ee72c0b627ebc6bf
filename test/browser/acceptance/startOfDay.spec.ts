import { UNREGISTERED_TAG } from '../../../dev/demo/company';
import { at, expect, test } from '../steps/test';

test('acceptance 1: an unregistered tag says so and creates no session', async ({
  app,
  office,
}) => {
  await app.signIn();
  await app.tapTag(UNREGISTERED_TAG);

  await expect(app.heading('Tag not registered')).toBeVisible();
  await expect(app.text('04 D3 77 2E 9B 1C 80')).toBeVisible();

  // Anything queued would be replayed and sent when the app next opens.
  await app.reload();
  await app.readyToScan();
  expect(await office.list('/sessions')).toEqual([]);
  expect(await office.list('/shifts')).toEqual([]);
});

test('acceptance 2: a registered tag starts a session and a shift, and lists that vehicle’s tasks', async ({
  app,
  company,
  dispatcher,
}) => {
  const { driver, vehicle, otherVehicle } = company;
  const task = await company.addTask(vehicle);
  await company.addTask(otherVehicle, { customerName: 'On another round' });

  await app.signIn();
  await app.tapTag(vehicle);

  await expect(app.screen.getByRole('tab', { name: 'Tasks', selected: true })).toBeVisible();
  await expect(app.card(task.customerName)).toContainText(task.address);
  await expect(app.card('On another round')).toBeHidden();
  await dispatcher
    .sees('/sessions')
    .toMatchObject([
      { operatorId: driver.id, vehicleId: vehicle.id, method: 'nfc', endAt: null, flags: [] },
    ]);
  await dispatcher.sees('/shifts').toMatchObject([{ operatorId: driver.id, clockOut: null }]);
});

test('acceptance 11: 07:00 to 15:30 with a 30 min break is 480 worked minutes', async ({
  app,
  company,
  dispatcher,
}) => {
  await app.startShiftAt(at('07:00'), company.vehicle);
  await app.openTab('Shift');

  await app.advanceClockTo(at('11:00'));
  await app.tap('Start break');
  await expect(app.text('On break since 11:00')).toBeVisible();
  await app.synced();
  await app.advanceClockTo(at('11:30'));
  await app.tap('End break');
  await expect(app.text('11:00 to 11:30')).toBeVisible();
  await app.synced();

  await app.advanceClockTo(at('15:30'));
  await app.tap('End shift');
  await app.confirmEndOfShift('48210');

  await expect(app.sheet('Shift ended')).toContainText('8 h 00 min');
  await expect(app.figure('clocked in')).toHaveText('07:00');
  await expect(app.figure('breaks')).toHaveText('30 min');
  await expect(app.figure('clocked out')).toHaveText('15:30');
  await dispatcher.sees('/shifts').toMatchObject([{ workedMinutes: 480, flags: [] }]);
});

test('acceptance 12: with location refused there is an explanation and no shift', async ({
  app,
  company,
  office,
}) => {
  await app.set({ location: 'not_asked' });
  await app.signIn();
  await app.tapTag(company.vehicle);
  await app.answerSystem('Do not allow');

  await expect(app.heading('A shift needs your location')).toBeVisible();
  await expect(app.notice('Location is not allowed')).toBeVisible();
  await expect(app.button('Open settings')).toBeVisible();
  expect(await app.isLocationRunning()).toBe(false);

  await app.reload();
  await app.readyToScan();
  expect(await office.list('/shifts')).toEqual([]);
  expect(await office.list('/sessions')).toEqual([]);
});
