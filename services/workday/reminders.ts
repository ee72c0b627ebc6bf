import type { Activity } from '../../domain/activity';
import { droveOffAt } from '../../domain/forgottenBreak';
import { questionDueAt } from '../../domain/forgottenShift';
import { toEpochMs } from '../../domain/time';
import type { RecordState } from '../../stores/recordStore';
import { interruptionOf, offRoadWarning } from '../../utils/sessionWords';
import type { Core } from '../core';
import type { Unsubscribe } from '../device/unsubscribe';

// Silent, since the first may well come in the night, and the second has its own chime.
const STILL_WORKING = {
  id: 'still-working',
  title: 'Are you still working?',
  body: 'Your shift is still running. Open Binnacle to end it or carry on.',
  silent: true,
};
const STILL_ON_BREAK = {
  id: 'still-on-break',
  title: 'Still on break?',
  body: 'You are driving with a break running. End it when you next stop.',
  silent: true,
};

const BAD_NEWS = 'workday-news';

const badNewsIn = (records: RecordState) => interruptionOf(records) ?? offRoadWarning(records);

/** Each chime follows from a change in what is stored, so a restart never repeats one. */
export function startReminders({ device, stores, time }: Core): Unsubscribe[] {
  const { alerts, notifications } = device;
  const workday = () => stores.records.getState().workday;
  let dueAt: number | null = null;
  let drivesOnBreak = false;

  function followQuestions() {
    const activity = stores.activity.getState();
    const was = { dueAt, drivesOnBreak };
    dueAt = questionDueAt(workday(), activity);
    drivesOnBreak = droveOffAt(activity, workday().shift) !== null;

    if (was.drivesOnBreak && !drivesOnBreak) void notifications.cancel(STILL_ON_BREAK.id);
    if (dueAt === was.dueAt) return;
    if (was.dueAt !== null) void notifications.cancel(STILL_WORKING.id);
    const delayMs = dueAt === null ? 0 : dueAt - time.now();
    if (delayMs > 0) void notifications.schedule(STILL_WORKING, delayMs);
  }

  function chimeIfDriving(now: Activity, before: Activity) {
    const { shift } = workday();
    const movedInDoubt = ({ movedAt }: Activity) =>
      movedAt !== null && dueAt !== null && toEpochMs(movedAt) >= dueAt;
    const hasDrivenOff = droveOffAt(now, shift) && !droveOffAt(before, shift);
    if (hasDrivenOff) void notifications.schedule(STILL_ON_BREAK);
    if (hasDrivenOff || (movedInDoubt(now) && !movedInDoubt(before))) alerts.chime();
  }

  function announceBadNews(now: RecordState, before: RecordState) {
    const [news, known] = [badNewsIn(now), badNewsIn(before)];
    if (news?.cause === known?.cause) return;
    if (!news) return void notifications.cancel(BAD_NEWS);
    if (!before.workday.shift) return;
    alerts.chime();
    void notifications.schedule({
      id: BAD_NEWS,
      title: news.cause,
      body: news.effect,
      silent: true,
    });
  }

  return [
    stores.records.subscribe(announceBadNews),
    stores.records.subscribe(followQuestions),
    stores.activity.subscribe(followQuestions),
    stores.activity.subscribe(chimeIfDriving),
  ];
}
