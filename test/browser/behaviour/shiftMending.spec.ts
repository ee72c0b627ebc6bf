import type { Shift } from '../../../domain/records';
import { HOUR, MINUTE } from '../../../domain/time';
import { at, expect, test } from '../steps/test';

test.beforeEach(({ app, company }) => app.startShiftAt(at('07:00'), company.vehicle));

test('a break and a shift both left running come to 480 minutes the next morning', async ({
  app,
  dispatcher,
}) => {
  await app.advanceClockTo(at('12:00'));
  await app.tap('I am still working it');
  await app.openTab('Shift');
  await app.tap('Start break');
  await app.synced();
  await app.advanceClockTo(at('12:30'));
  await app.drive();
  await app.advanceClock(5 * MINUTE);
  await expect(app.notice('Still on break?')).toBeVisible();
  await app.pullOver();
  await app.set({ noReadings: true });
  await app.advanceClock(18 * HOUR);
  await app.reload();

  await app.tap('End that shift');
  await expect(app.text('Until you moved off at 12:30')).toBeVisible();
  await app.typeFinish('330');
  await expect(app.text('8 h 00 min worked')).toBeVisible();
  await app.confirmEndOfShift('48400');
  await dispatcher.sees('/shifts').toMatchObject([{ workedMinutes: 480 }]);
});

test('730 is previewed before it is saved, and the driver sees the office put it right', async ({
  app,
  office,
  dispatcher,
}) => {
  await app.set({ noReadings: true });
  await app.advanceClockTo(at('20:00'));
  await app.tap('End that shift');
  await app.typeFinish('730');
  await app.choice('19:30').click();
  await expect(app.text('12 h 30 min worked')).toBeVisible();
  await app.choice('07:30').click();
  await expect(app.text('30 min worked')).toBeVisible();
  await app.confirmEndOfShift('48400');
  await app.tap('Done');
  await dispatcher.sees('/shifts').toMatchObject([{ workedMinutes: 30 }]);

  const [shift] = await office.list<Shift>('/shifts');
  await office.patch(`/shifts/${shift!.id}`, { reason: 'Meant 7:30 pm', clockOut: at('19:30') });
  await app.card('Your hours and account').click();
  await expect(app.card('Corrected by the office')).toContainText('12 h 30 min');
  await app.card('Corrected by the office').click();
  await expect(app.text('Clock-out: 19:30 (was 07:30)')).toBeVisible();
  await expect(app.text('“Meant 7:30 pm”')).toBeVisible();
});

test('what the office does in mid-task stays on the screen, down to locking the driver out', async ({
  app,
  company,
  office,
  consoleWatch,
}) => {
  const { driver, vehicle } = company;
  await app.openTask(await company.addTask(vehicle));
  await office.patch(`/vehicles/${vehicle.id}`, { status: 'off_road' });
  await expect(app.notice(`${vehicle.registration} is off the road`)).toBeVisible();

  await company.otherDriverTakes();
  await expect(app.notice(/took over .+ at 07:0/)).toContainText('Tracking has stopped, but not');
  const [shift] = await office.list<Shift>('/shifts', { operatorId: driver.id });
  await office.post(`/shifts/${shift!.id}/end`);
  await expect(app.notice(/ended your shift at 07:0/)).toContainText('hours and tracking have');
  await expect(app.text('Aire Valley Joinery')).toBeVisible();

  await office.patch(`/operators/${driver.id}`, { name: 'Alex Reyes', email: `x${driver.email}` });
  await app.reload();
  await expect(app.notice(/ended your shift at 07:0/)).toBeVisible();
  await app.tap('Switch driver');
  await expect(app.sheet('Sign out?')).toContainText(`Alex Reyesx${driver.email}`);

  consoleWatch.allow(/401/);
  await office.patch(`/operators/${driver.id}`, { active: false });
  await expect(app.notice('The office has deactivated Alex Reyes’s account')).toBeVisible();
  await expect(app.sheet('Sign out?')).toBeHidden();
});
