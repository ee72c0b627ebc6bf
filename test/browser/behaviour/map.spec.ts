import { MINUTE } from '../../../domain/time';
import { expect, test } from '../steps/test';

const METRES_IN_MILE = 1609.344;
const NEAR = { customerName: 'Next door', lat: 53.7835, lng: -1.516 };
const FAR = { customerName: 'Across town', lat: 53.85, lng: -1.62 };

test('the map follows the vehicle, fits everything, opens tasks from pins and draws the trail', async ({
  app,
  company,
  dispatcher,
}) => {
  await company.addTask(company.vehicle, FAR);
  await company.addTask(company.vehicle, NEAR);
  const vehicle = app.screen.getByRole('img', { name: 'Your vehicle' });
  await app.startShift();
  await app.openTab('Map');

  await expect(app.choice('Follow the vehicle')).toBeChecked();
  await expect(vehicle).toBeInViewport();
  await expect(app.screen.getByTestId('map-accuracy-ring')).toBeAttached();
  await expect(app.figure('accuracy')).toHaveText('±5 m');
  await expect(app.button('Across town, Assigned')).not.toBeInViewport();

  await app.choice('Show everything').click();
  await expect(app.button('Next door, Assigned')).toBeInViewport();
  await expect(app.button('Across town, Assigned')).toBeInViewport();
  await app.tap('Across town, Assigned');
  await expect(app.heading('Across town')).toBeVisible();
  await app.tap('Start');
  await app.tap('Back');
  await expect(app.button('Across town, En route')).toBeInViewport();

  await app.choice('Follow the vehicle').click();
  const map = app.screen.getByRole('img', { name: 'Map' });
  await map.dragTo(map, { sourcePosition: { x: 60, y: 120 }, targetPosition: { x: 100, y: 160 } });
  await expect(app.choice('Follow the vehicle')).not.toBeChecked();
  await app.drive();
  await app.advanceClock(4 * MINUTE);
  await app.pullOver();
  await expect(vehicle).not.toBeInViewport();
  await app.choice('Follow the vehicle').click();
  await expect(vehicle).toBeInViewport();

  await app.reload();
  await app.openTab('Map');
  await expect(app.screen.getByTestId('map-trail')).toHaveAttribute('d', /^M[^L]+(L[^L]+){8,}/);
  await expect(async () => {
    const miles = (await dispatcher.track()).distanceM / METRES_IN_MILE;
    expect(miles).toBeGreaterThan(1);
    expect(await app.figure('miles today').innerText()).toBe(miles.toFixed(1));
  }).toPass({ timeout: 20_000 });
});

test('with no Play services or no map key the tab shows the card and the tasks by distance, and tracking goes on', async ({
  app,
  company,
  dispatcher,
}) => {
  for (const task of [{ customerName: 'Not on the map' }, FAR, NEAR])
    await company.addTask(company.vehicle, task);
  await app.set({ noPlayServices: true });
  await app.reload();
  await app.startShift();
  await app.openTab('Map');

  await expect(app.figure('mph')).toHaveText('0');
  await expect(app.card('Assigned')).toHaveText([
    /Next door.*0\.1 miles away/,
    /Across town.*6\.3 miles away/,
    /Not on the map.*Distance unknown/,
  ]);
  await app.set({ noPlayServices: false, noMapKey: true });
  await app.reload();
  await app.openTab('Map');
  await expect(app.card('Across town')).toContainText('6.3 miles away');
  await app.openTask(FAR);
  await dispatcher.seesInFleet(company.vehicle).toMatchObject({ tracking: 'live' });
});
