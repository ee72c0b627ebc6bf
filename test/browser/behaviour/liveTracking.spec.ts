import { DEPOT } from '../../../dev/demo/company';
import type { FleetPosition } from '../../../domain/position/fleet';
import { distanceM } from '../../../domain/position/geometry';
import { MINUTE, SECOND, toEpochMs } from '../../../domain/time';
import { listen } from '../../support/listener';
import { expect, test } from '../steps/test';

test('the office sees who drives what and where, and a reload with no signal loses nothing', async ({
  app,
  backend,
  company,
  dispatcher,
}) => {
  const { driver, vehicle, officeKey } = company;
  const who = { operatorId: driver.id, vehicleId: vehicle.id };
  const task = await company.addTask(vehicle);
  const { socket, heard } = await listen(backend, officeKey);
  const positions = () => heard('fleet:positions').flat() as FleetPosition[];

  await app.startShift();
  await expect(app.card(task.customerName)).toBeVisible();
  await expect.poll(() => heard('fleet:session')[0]).toMatchObject(who);
  await expect.poll(() => positions()[0]).toMatchObject({ ...who, ...DEPOT });

  await app.drive();
  await app.advanceClock(MINUTE);
  await expect.poll(() => distanceM(DEPOT, positions().at(-1)!)).toBeGreaterThan(200);
  await dispatcher.seesInFleet(vehicle).toMatchObject({
    vehicle: { status: 'in_use' },
    operator: { name: driver.name },
    position: { lat: expect.not.closeTo(DEPOT.lat, 4) },
    tracking: 'live',
  });

  await app.set({ offline: true });
  await app.advanceClock(10 * MINUTE);
  const drivenUntil = await app.now();
  await app.arriveAt(task);
  await app.badge('1 pending').click();
  await expect(app.text(/^[34]\d waiting$/)).toBeVisible();
  await app.reload();
  await expect(app.card(task.customerName)).toContainText('On site');
  await app.badge('1 pending').click();

  await app.set({ offline: false });
  await expect(app.text('All sent')).toHaveCount(2);
  await dispatcher.sees('/tasks').toMatchObject([{ status: 'on_site' }]);
  const track = await dispatcher.track();
  const driven = track.fixes.filter((fix) => toEpochMs(fix.at) <= drivenUntil);
  const waitsOnTheMove = driven.flatMap((fix, index) => {
    const next = driven[index + 1];
    return fix.speedKmh! > 10 ? (next ? toEpochMs(next.at) : drivenUntil) - toEpochMs(fix.at) : [];
  });
  expect(Math.max(...waitsOnTheMove), 'a lost fix leaves 30 s').toBeLessThan(20 * SECOND);
  expect(track.gaps).toEqual([]);
  expect(track.fixes.filter(({ suspect }) => suspect)).toEqual([]);
  expect(track.distanceM).toBeGreaterThan(3000);
  socket.close();
});

test('driver and office both see what is wrong with tracking, and the driver can put it right', async ({
  app,
  company,
  dispatcher,
}) => {
  const officeSees = (entry: Record<string, unknown>) =>
    dispatcher.seesInFleet(company.vehicle).toMatchObject(entry);
  const driveCard = app.card('accuracy');
  await app.startShift();
  await app.openTab('Map');
  await expect(driveCard).toContainText(/Live.*Office saw you/);
  await officeSees({ tracking: 'live', report: { problem: null, batteryPercent: 86 } });

  await test.step('permission taken away', async () => {
    await app.set({ location: 'permission_refused' });
    await expect(driveCard).toContainText('No position');
    await expect(app.text('Tracking off')).toBeVisible();
    await officeSees({ tracking: 'off', report: { problem: 'permission_refused' } });
    await dispatcher.sees('/shifts').toMatchObject([{ clockOut: null }]);

    await app.tap('Fix: Location is not allowed');
    await expect(app.sheet('Tracking')).toContainText('Your hours keep running');
    await app.tap('Open settings');
    await app.answerSystem('Allow precise location');
    await app.tap('Close');
    await expect(app.text('Tracking on')).toBeVisible();
    await officeSees({ tracking: 'live', report: { problem: null } });
  });

  await test.step('no readings', async () => {
    await app.set({ noReadings: true });
    await app.advanceClock(6 * MINUTE);
    await expect(app.notice('No GPS signal')).toBeVisible();
    await expect(driveCard).toContainText(/Office saw you [67] min ago/);
    await officeSees({ tracking: 'stale', report: { problem: 'no_readings' } });

    await app.set({ noReadings: false, mockedLocation: true });
    await app.advanceClock(5 * SECOND);
    await expect(app.notice('No GPS signal')).toBeHidden();
    await officeSees({ tracking: 'live', position: { mocked: true } });
  });

  await test.step('a low, restricted battery', async () => {
    await app.set({ batteryPercent: 9, batterySaver: true });
    await officeSees({ report: { batteryPercent: 9, batteryRestricted: true } });
    await driveCard.click();
    await expect(app.button('Fix: Battery saver may stop tracking')).toBeVisible();
    await expect(app.text('Nothing is waiting to be sent')).toBeVisible();
  });

  await test.step('no signal, and then no room', async () => {
    await app.set({ offline: true });
    await app.advanceClock(2 * MINUTE);
    await expect(app.sheet('Tracking')).toContainText(/Offline.*1 saved on this phone/);
    await app.set({ storageFull: true });
    await app.advanceClock(2 * MINUTE);
    await expect(app.notice('Positions are not being saved')).toBeVisible();

    await app.set({ storageFull: false });
    await app.advanceClock(2 * MINUTE);
    await expect(app.sheet('Tracking')).toContainText('3 saved on this phone');
    await app.set({ offline: false });
    await expect(app.sheet('Tracking')).toContainText(/Live.*Nothing is waiting to be sent/);
  });
});
