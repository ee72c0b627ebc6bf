import type { PhoneProblem } from '../../domain/changes/telemetry';
import { isIdle, unansweredDoubt } from '../../domain/forgottenShift';
import { MINUTE } from '../../domain/time';
import { TRACKING_PROBLEM_WORDS } from '../../utils/trackingWords';
import type { Core } from '../core';
import type { LocalNotification } from '../device/notifications/notifications';
import { timeSince } from '../time/timers';
import type { Progress } from './progress';

/** Android may add three quarters to a delay. */
const STOPPED_AFTER = 6 * MINUTE;
const REMIND_EVERY = 10 * MINUTE;
const POSTPONE_EVERY = MINUTE;

/** Not the id of the warning that the app has died, which stays armed during any other problem. */
const PROBLEM_ID = 'tracking.problem';

function about(problem: PhoneProblem): LocalNotification {
  const { title, advice } = TRACKING_PROBLEM_WORDS[problem];
  return { id: problem === 'app_closed' ? 'tracking.stopped' : PROBLEM_ID, title, body: advice };
}

const STOPPED = about('app_closed');

/** Android drops a notification that fell due while the phone was off, unless it repeats. */
const REMINDER: LocalNotification = {
  id: 'tracking.reminder',
  title: 'Your vehicle is not being tracked',
  body: 'Tap to resume, or to end your shift.',
  silent: true,
  repeats: true,
};

const NO_ALERTS: LocalNotification = {
  id: 'tracking.headless',
  title: 'Proximity alerts have stopped',
  body: 'Binnacle was closed. Tap to reopen it.',
};

export const cancelWarnings = ({ device }: Core) =>
  Promise.all(
    [PROBLEM_ID, STOPPED.id, REMINDER.id, NO_ALERTS.id].map((id) =>
      device.notifications.cancel(id),
    ),
  );

/**
 * Tells the driver of a problem, once. A dead app can tell nobody, so it leaves a notification with
 * the system and keeps putting it off.
 */
export async function warnDriver(
  core: Core,
  progress: Progress,
  before: PhoneProblem | null,
  problem: PhoneProblem | null,
) {
  if (problem === 'paused') return void (await cancelWarnings(core));
  const { alerts, clock, lifecycle, notifications } = core.device;
  const { activity, records, tracking } = core.stores;
  const now = core.time.now();
  const isHeadless = lifecycle.isHeadless();
  const isRunning = !isHeadless || tracking.getState().started;
  // The driver of a forgotten shift may well be asleep. A headless run may not know of the shift.
  const hushed =
    isIdle(activity.getState(), now) ||
    unansweredDoubt(records.getState().workday, activity.getState(), now) !== null;
  // All are asked for at once, so that the end of the session cannot come between them.
  const calls: Promise<void>[] = [];

  function postpone(notification: LocalNotification, delayMs: number) {
    calls.push(
      notifications.cancel(notification.id),
      notifications.schedule(notification, delayMs),
    );
  }

  if (problem && problem !== before) {
    // A headless run ends too soon to play a sound of its own.
    if (!before && !hushed && !isHeadless) alerts.chime();
    calls.push(notifications.schedule({ ...about(problem), silent: hushed || !isHeadless }));
  }

  if (before && !problem) calls.push(notifications.cancel(PROBLEM_ID));

  const isDue =
    problem !== before || timeSince(clock, progress.warningPostponedAt) >= POSTPONE_EVERY;
  if (isRunning && isDue) {
    progress.warningPostponedAt = clock.now();
    postpone({ ...STOPPED, silent: hushed }, STOPPED_AFTER);
    postpone(REMINDER, REMIND_EVERY);
  }

  if (isRunning && isHeadless !== progress.toldOfHeadlessRun) {
    progress.toldOfHeadlessRun = isHeadless;
    calls.push(isHeadless ? notifications.schedule(NO_ALERTS) : notifications.cancel(NO_ALERTS.id));
  }
  await Promise.all(calls);
}
