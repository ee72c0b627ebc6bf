import type { Shift } from '../../../domain/records';
import { HOUR } from '../../../domain/time';
import { at, DAY_OF_TESTS, expect, test } from '../steps/test';

test.beforeEach(({ app, company }) => app.startShiftAt(at('06:00'), company.vehicle));

test('the Shift tab keeps the hours across a restart, and End shift checks the odometer', async ({
  app,
  company,
  dispatcher,
}) => {
  await app.openTab('Shift');
  await expect(app.text(company.vehicle.registration)).toBeVisible();
  await app.tap('Add start reading');
  await app.field('Odometer in miles').fill('48,210');
  await app.tap('Save');
  await expect(app.text('48,210 miles')).toBeVisible();
  await app.synced();

  await app.advanceClockTo(at('10:15'));
  await app.tap('I am still working it');
  await app.openTab('Shift');
  await expect(app.text('4 h 15 min')).toBeVisible();
  await app.tap('Start break');
  await expect(app.text('10:15 to now')).toBeVisible();
  await app.synced();
  await app.advanceClockTo(at('10:35'));

  await app.reload();
  await expect(app.heading('Tasks')).toBeVisible();
  await expect.poll(app.isLocationRunning).toBe(true);
  await app.openTab('Shift');
  await expect(app.text('On break since 10:15')).toBeVisible();
  await expect(app.text('4 h 15 min')).toBeVisible();

  await app.tap('End shift');
  await expect(app.notice('Everything is synced')).toBeVisible();
  for (const [typed, complaint] of [
    ['', /Enter the odometer/],
    ['48.3', /whole number/],
    ['4830', /lower than the last reading/],
  ] as const) {
    await app.field('Odometer in miles').fill(typed);
    await app.tap('End shift');
    await expect(app.notice(complaint)).toBeVisible();
  }
  await app.advanceClockTo(at('10:45'));
  await app.tap('Confirm lower reading');

  await expect(app.sheet('Shift ended')).toContainText('4 h 15 min');
  await expect(app.figure('breaks')).toHaveText('30 min');
  await expect.poll(app.isLocationRunning).toBe(false);
  await dispatcher
    .sees('/shifts')
    .toMatchObject([{ workedMinutes: 255, breaks: [{ end: expect.stringContaining('T10:45') }] }]);
  await dispatcher
    .sees('/sessions')
    .toMatchObject([{ startOdometer: 48_210, endOdometer: 4830, flags: ['odometer_lower'] }]);
});

test('a shift that crosses 15 h asks then, and says so when it ends', async ({
  app,
  dispatcher,
}) => {
  await app.advanceClockTo(at('20:58'));
  await app.tap('I am still working it');
  await app.openTab('Shift');
  await expect(app.text('14 h 58 min')).toBeVisible();

  await app.advanceClockTo(at('21:02'));
  await expect(app.heading('Your shift is over 15 hours')).toBeVisible();
  await app.tap('I am still working it');
  await app.openTab('Shift');
  await expect(app.text('Tracking on')).toBeVisible();
  await app.synced();

  await app.advanceClockTo(at('21:30'));
  await app.tap('End shift');
  await expect(app.text('06:00 to 21:30 · no breaks · over 15 hours')).toBeVisible();
  await app.confirmEndOfShift('48400');

  await expect(app.sheet('Shift ended')).toContainText('15 h 30 min');
  await dispatcher.sees('/shifts').toMatchObject([{ workedMinutes: 930, flags: ['over_15h'] }]);
});

test('a shift forgotten overnight is given its true end, and the new day needs a new scan', async ({
  app,
  company,
  dispatcher,
}) => {
  await app.set({ offline: true });
  await app.advanceClock(23.5 * HOUR);
  await app.reload();

  await expect(app.heading('Your shift is over 15 hours')).toBeVisible();
  await expect(app.text('Tracking off')).toBeVisible();
  await app.tap('End that shift');
  await app.field(/^Odometer/).fill('48400');
  await app.typeFinish('0545');
  await app.tap('End shift');
  await expect(app.notice(/Enter a time between .+ 06:00 and now/)).toBeVisible();
  await app.field(/^Finish time/).fill('1630');
  await app.tap('End shift');
  await expect(app.sheet('Shift ended')).toContainText('10 h 30 min');
  await app.tap('Done');

  await expect(app.text(/This clocks you in/)).toBeVisible();
  await app.tapTag(company.vehicle);
  await app.openTab('Shift');
  await expect(app.figure('clocked in')).toHaveText(/^05:3\d$/);

  await app.set({ offline: false });
  await dispatcher
    .sees('/shifts', { open: false })
    .toMatchObject([
      { clockOut: `${DAY_OF_TESTS}T16:30:00.000Z`, workedMinutes: 630, flags: ['corrected'] },
    ]);
  await dispatcher.sees('/shifts', { open: true }).toMatchObject([{ flags: [] }]);
});

test('a bouncing thumb starts one break, and a shift that the office ends shows its summary', async ({
  app,
  office,
  dispatcher,
}) => {
  await app.openTab('Shift');
  await app.button('Start break').dblclick({ delay: 30 });
  await dispatcher.sees('/shifts').toMatchObject([{ breaks: [{ end: null }] }]);
  await expect(app.button('End break')).toBeEnabled();

  await app.tap('End shift');
  const [shift] = await office.list<Shift>('/shifts');
  await office.post(`/shifts/${shift!.id}/end`);
  await expect(app.sheet('Shift ended')).toBeVisible();
});
