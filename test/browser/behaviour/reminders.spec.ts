import type { Shift } from '../../../domain/records';
import { HOUR } from '../../../domain/time';
import { inspector } from '../look/inspect';
import { at } from '../steps/test';
import { expect, test } from '../support/test';

test.use({ startTime: at('16:00') });

test('a running break shows on the task list, and can be ended there', async ({
  phone,
  office,
}) => {
  const { inspect, tap } = inspector(phone);
  await phone.startShift();
  await tap('Shift', 'tab');
  await tap('Start break');
  await tap('Tasks', 'tab');
  await inspect('break-strip', 'Your break is running');
  await tap('Back to work');
  await expect
    .poll(() => office.list<Shift>('/shifts'))
    .toMatchObject([{ breaks: [{ end: expect.any(String) }] }]);
});

test('an evening shift left running is given its true end the next morning', async ({
  phone,
  office,
}) => {
  const { inspect, tap, type } = inspector(phone);
  await phone.startShift();
  await tap('Shift', 'tab');
  await tap('Leave vehicle');
  await phone.screen.getByRole('dialog').getByRole('button', { name: 'Leave vehicle' }).click();
  await expect(phone.screen.getByText('Hold your phone to the cab tag')).toBeVisible();
  await phone.advanceClock(13.5 * HOUR);

  await inspect('still-running', 'You left your vehicle hours ago');
  await tap('End that shift');
  await tap('Another time', 'radio');
  await type(/^Finish time/, '2000');
  await type(/^Odometer/, '18400');
  await tap('End shift');
  await expect.poll(() => office.list('/shifts')).toMatchObject([{ workedMinutes: 240 }]);
});

test('sign-out does not promise to send work that needs the password', async ({
  phone,
  company,
  office,
  consoleWatch,
}) => {
  const { inspect, tap } = inspector(phone);
  consoleWatch.allow(/401/);
  await phone.startShift();
  await office.patch(`/operators/${company.driver.id}`, { password: company.otherDriver.password });
  await expect(phone.screen.getByText('Enter your password to sync')).toBeVisible();
  // The old token hands in a day's work, and no more.
  await phone.set({ noReadings: true });
  await phone.advanceClock(25 * HOUR);
  await tap('I am still working it');
  await expect(phone.screen.getByText('Hold your phone to the cab tag')).toBeVisible();
  await tap('Switch driver');
  await inspect('needs-password', 'Your work is waiting for your password');
});
