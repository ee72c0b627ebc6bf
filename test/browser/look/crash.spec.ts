import type { Track } from '../../../domain/position/track';
import type { VehicleSession } from '../../../domain/records';
import { MINUTE } from '../../../domain/time';
import { expect, test } from '../support/test';
import { inspector } from './inspect';

test('a screen that crashes offers a way back, and tracking goes on', async ({
  phone,
  company,
  office,
  consoleWatch,
}) => {
  const { inspect, tap } = inspector(phone);
  consoleWatch.allow(/Cannot read properties of null/);
  await company.addTask(company.vehicle);
  // Only the task's own screen reads this field.
  await phone.page.route('**/v1/sync*', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(
      '"expectedBinChips":[]',
      '"expectedBinChips":null',
    );
    await route.fulfill({ response, body });
  });
  await phone.startShift();

  await tap(/^Aire Valley Joinery/);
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
});
