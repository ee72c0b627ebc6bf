import { MINUTE } from '../../../domain/time';
import { appOn } from '../steps/app';
import { at, expect, test } from '../steps/test';

test('a takeover warns the second driver, and the first keeps the shift but stops tracking', async ({
  app,
  openAnotherPhone,
  company,
  office,
  dispatcher,
}) => {
  const { driver, otherDriver, vehicle, otherVehicle } = company;
  await app.startShiftAt(at('06:00'), vehicle);
  await app.advanceClockTo(at('06:20'));

  const second = appOn(await openAnotherPhone());
  await second.signIn(otherDriver);
  await second.tapTag(vehicle);
  await expect(second.heading(`${vehicle.registration} is in use`)).toBeVisible();
  await expect(second.text(new RegExp(`^${driver.name} has had it since 06:00`))).toBeVisible();
  await second.tap('Cancel');
  expect(await office.list('/sessions')).toMatchObject([{ operatorId: driver.id, endAt: null }]);

  await second.tapTag(vehicle);
  await second.tap('Continue');
  await expect(second.heading('Tasks')).toBeVisible();
  await dispatcher
    .seesInFleet(vehicle)
    .toMatchObject({ operator: { id: otherDriver.id }, session: { flags: ['conflict'] } });
  await dispatcher
    .sees('/sessions', { operatorId: driver.id })
    .toMatchObject([{ endedBy: 'takeover', flags: ['conflict'] }]);

  const lastingNotice = app.notice(`${otherDriver.name} took over ${vehicle.registration} at 06:2`);
  await expect(lastingNotice).toBeVisible();
  await expect(app.text('Tracking off')).toBeVisible();
  await expect.poll(app.isLocationRunning).toBe(false);
  expect(await app.alerts()).toMatchObject({ chime: 1 });
  await app.reload();
  await expect(lastingNotice).toBeVisible();
  await expect(app.card('On shift since 06:00')).toBeVisible();

  await app.tapTag(otherVehicle);
  await expect(app.text('Tracking on')).toBeVisible();
  await dispatcher.seesInFleet(otherVehicle).toMatchObject({ operator: { id: driver.id } });
  await dispatcher.sees('/shifts', { operatorId: driver.id }).toMatchObject([{ clockOut: null }]);
});

test('changing vehicle keeps one shift, and the office can end a session from its side', async ({
  app,
  company,
  office,
  dispatcher,
}) => {
  const { vehicle, otherVehicle } = company;
  await company.addTask(vehicle, { customerName: 'First round' });
  await company.addTask(otherVehicle, { customerName: 'Second round' });
  await app.startShiftAt(at('06:00'), vehicle);

  await app.leaveVehicle('18 400');
  await expect.poll(app.isLocationRunning).toBe(false);
  await expect(app.text(/This clocks you in/)).toBeHidden();
  await dispatcher.sees('/sessions').toMatchObject([{ endedBy: 'driver', endOdometer: 18_400 }]);
  await dispatcher.seesInFleet(vehicle).toMatchObject({ operator: null, tracking: 'off' });

  await app.advanceClockTo(at('06:45'));
  await app.tapTag(otherVehicle);
  await expect(app.card('Second round')).toBeVisible();
  await expect(app.card('First round')).toBeHidden();
  await app.openTab('Shift');
  await expect(app.figure('clocked in')).toHaveText('06:00');
  await expect(app.text('45 min')).toBeVisible();
  await app.synced();

  const [session] = await office.list<{ id: string }>('/sessions', { open: true });
  await office.post(`/sessions/${session!.id}/end`);
  await expect(
    app.notice(`The office ended your session in ${otherVehicle.registration} at`),
  ).toBeVisible();

  await app.card('On shift since 06:00').click();
  await app.tap('End shift');
  await app.confirmEndOfShift('900');
  await expect(app.sheet('Shift ended')).toContainText(
    `${vehicle.registration} · ${otherVehicle.registration}`,
  );
  await app.tap('Done');
  await expect(app.text(/This clocks you in/)).toBeVisible();
  await dispatcher.sees('/shifts').toMatchObject([{ clockOut: expect.any(String) }]);
});

test('a spare phone adopts the open shift, and the first phone’s work still arrives later', async ({
  app,
  openAnotherPhone,
  company,
  dispatcher,
}) => {
  const { vehicle } = company;
  const task = await company.addTask(vehicle, { type: 'bin_collection' });
  await app.startShiftAt(at('06:00'), vehicle);
  await app.set({ offline: true });
  await app.arriveAt(task);
  await app.photograph();
  await app.tap('Complete');
  await expect(app.heading('All done')).toBeVisible();
  await app.advanceClock(30 * MINUTE);

  const spare = appOn(await openAnotherPhone());
  await spare.signIn();
  await expect(spare.card('On shift since 06:00')).toBeVisible();
  await spare.tapTag(vehicle);
  await expect(spare.card(task.customerName)).toContainText('Assigned');
  await spare.synced();

  await app.set({ offline: false });
  await expect(app.notice('another phone at')).toBeVisible();
  await expect.poll(app.isLocationRunning).toBe(false);
  await expect(spare.heading('All done')).toBeVisible();
  await dispatcher.sees('/tasks').toMatchObject([{ status: 'completed', flags: [] }]);
  await dispatcher.sees('/shifts').toMatchObject([{ clockOut: null, flags: [] }]);
  await dispatcher.sees('/sessions').toMatchObject([{ flags: [] }, { flags: [] }]);
});

test('on a shared phone the next driver sees none of the last one’s work, which is still sent', async ({
  app,
  company,
  dispatcher,
  consoleWatch,
}) => {
  const { driver, otherDriver, otherVehicle } = company;
  await app.startShift();
  await app.synced();
  await app.set({ offline: true });
  await app.draftTicket('The nearside mirror is cracked.');
  await app.addPhoto();
  await app.tap('Send ticket');

  await app.openTab('Shift');
  await app.tap('Sign out');
  await expect(app.notice('Your shift is still running')).toBeVisible();
  await expect(app.notice('You are offline')).toBeVisible();
  await app.tap('End shift first');
  await app.confirmEndOfShift('52000');
  await expect(app.sheet('Shift ended')).toContainText('3 items queued');
  await app.tap('Done and sign out');
  await expect(app.notice(`${driver.name} has work waiting on this phone`)).toBeVisible();
  await app.reload();

  // The photo is held up, so that the first driver's queue outlasts the second one's sign-in.
  consoleWatch.allow(/ERR_FAILED/);
  await app.page.route('**/v1/photos/*/file', (route) => route.abort());
  await app.set({ offline: false });
  await app.startShift(otherVehicle, otherDriver);
  await app.openTab('Tickets');
  await app.synced();
  await expect(app.heading('No tickets')).toBeVisible();
  await dispatcher.sees('/tickets').toMatchObject([{ operatorId: driver.id }]);
  await dispatcher.sees(`/operators/${driver.id}/sign-ins`).toMatchObject([{ revokedAt: null }]);

  await app.page.unrouteAll();
  await app.grantBackgroundRun();
  await dispatcher.sees('/photos').toMatchObject([{ uploadState: 'uploaded' }]);
  await dispatcher
    .sees(`/operators/${driver.id}/sign-ins`)
    .toMatchObject([{ revokedAt: expect.any(String) }]);

  await app.leaveVehicle();
  await app.tap('Switch driver');
  await app.tap('Sign out anyway');
  await expect(app.field('Company e-mail')).toBeEmpty();
  await dispatcher.sees('/shifts', { open: true }).toMatchObject([{ operatorId: otherDriver.id }]);
});
