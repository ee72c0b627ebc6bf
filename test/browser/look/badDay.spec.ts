import type { Shift } from '../../../domain/records';
import { MINUTE } from '../../../domain/time';
import { at, test } from '../steps/test';
import { addAwkwardData } from './awkwardData';
import { inspector, SIZES } from './inspect';

for (const viewport of SIZES) {
  test.describe(`${viewport.width} wide`, () => {
    test.use({ viewport });
    test.slow();

    test('bad day screens', async ({ app, phone, company, office, dispatcher, consoleWatch }) => {
      const { inspect, tap, type } = inspector(phone);
      consoleWatch.allow(/401/);
      await addAwkwardData(company);
      await phone.startShift();
      await phone.advanceClock(3 * MINUTE);

      await tap('Search');
      await type('Search tasks', 'demolition');
      await inspect('search', /Société/);
      await tap(/Société/);
      await tap(/^Weigh/);
      await tap('Request gross weigh');
      await dispatcher.answerWeigh(18_400, 'WB-1041');
      await app.notice('Gross 18,400 kg').waitFor();
      await tap('Gross', 'radio');
      await tap('Request gross again');
      await inspect('replace-weight', 'Replace the gross?');
      for (const step of ['Close', 'Back', 'Back']) await app.tap(step);

      await app.draftTicket('The gate is locked.');
      await tap('Link a task');
      await inspect('task-picker', 'Which task?');
      for (const step of ['Close', 'Send ticket']) await app.tap(step);

      await app.openTab('Shift');
      await tap('Change password');
      await inspect('change-password', 'Current password');
      for (const step of ['Close', 'Start break']) await app.tap(step);
      await phone.drive();
      await phone.advanceClock(3 * MINUTE);
      await phone.pullOver();
      await office.patch(`/vehicles/${company.vehicle.id}`, { status: 'off_road' });
      await inspect('strips', /is off the road/);
      await tap(/^Answer/);
      await inspect('still-on-break', /You moved off at/);
      await tap(/^End it at/);
      await app.synced();

      const [shift] = await office.list<Shift>('/shifts');
      await office.post(`/shifts/${shift.id}/end`);
      const reason = 'Yard work before the scan, as agreed with the transport manager';
      await office.patch(`/shifts/${shift.id}`, { reason, clockIn: at('04:45') });
      await inspect('ended-by-office', /The office ended your shift/);
      await tap(/Your hours and account/);
      await tap(/Corrected by the office/);
      await phone.screen.getByText(reason).last().scrollIntoViewIfNeeded();
      await inspect('past-shift', reason);
      for (const step of ['Close', 'Back']) await app.tap(step);

      await phone.set({ offline: true });
      await phone.tapTag(company.otherVehicle);
      await app.openTab('Tasks');
      const [signIn] = await office.list<{ id: string }>(
        `/operators/${company.driver.id}/sign-ins`,
      );
      await office.post(`/sign-ins/${signIn.id}/revoke`);
      await phone.set({ offline: false });
      await inspect('locked-out', /cannot be sent until they sign in/);
      await phone.startShift(company.otherVehicle, company.otherDriver);
      await tap(/^Sync:/);
      await inspect('others-work', 'Leave their work with the office');
    });
  });
}
