import type { Track } from '../../../domain/position/track';
import type { VehicleSession } from '../../../domain/records';
import { MINUTE } from '../../../domain/time';
import { appOn } from '../steps/app';
import { expect, test } from '../support/test';
import { inspector } from './inspect';

test('a screen that crashes offers a way back and is reported, and tracking goes on', async ({
  phone,
  company,
  office,
  consoleWatch,
}) => {
  const { inspect, tap } = inspector(phone);
  consoleWatch.allow(/TypeError/);
  await company.addTask(company.vehicle);
  // Only the task's own screen shows this field.
  await phone.page.route('**/v1/sync*', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace('"instructions":""', '"instructions":{}');
    await route.fulfill({ response, body });
  });
  await phone.startShift();

  await tap(/Aire Valley Joinery/);
  await inspect('crashed', 'This screen hit a problem');
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.drive();
  await phone.advanceClock(2 * MINUTE);
  const [session] = await office.list<VehicleSession>('/sessions');
  await expect
    .poll(async () => (await office.get<Track>(`/sessions/${session.id}/track`)).distanceM)
    .toBeGreaterThan(300);

  await tap('Go back');
  await expect(phone.screen.getByRole('heading', { name: 'Tasks' })).toBeVisible();
  await expect
    .poll(() => office.list(`/operators/${company.driver.id}/sign-ins`))
    .toMatchObject([{ recentErrors: [{ where: 'screen.Task', name: 'TypeError' }] }]);
});

test("a newer server's statuses and kinds of record take down no screen", async ({
  phone,
  company,
  office,
}) => {
  const app = appOn(phone);
  const task = await company.addTask(company.vehicle, { lat: 53.79, lng: -1.52 });
  const fromTheFuture = (key: string, value: unknown) => {
    if (key === 'changed') return { ...(value as object), inspections: [{ id: task.id }] };
    return ['status', 'type', 'category'].includes(key) ? 'on_hold' : value;
  };
  await phone.page.route('**/v1/sync*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: JSON.parse(await response.text(), fromTheFuture) });
  });
  await app.startShift();

  await app.openTask(task);
  await app.card(/^Weigh/).click();
  await app.tap('Request gross weigh');
  await app.button('Request gross again').waitFor();
  await app.tap('Back');
  await app.tap('Back');
  await app.draftTicket('The gate is locked.');
  await app.tap('Send ticket');
  await app.card(/locked.*Unknown/).click();
  await app.tap('Back');
  for (const tab of ['Map', 'Shift'] as const) {
    await app.openTab(tab);
    await expect(app.heading(tab)).toBeVisible();
  }

  await phone.page.unrouteAll({ behavior: 'wait' });
  expect(await office.list(`/operators/${company.driver.id}/sign-ins`)).toMatchObject([
    { recentErrors: [] },
  ]);
});
