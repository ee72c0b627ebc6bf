import { holdsTasksOf } from '../../domain/holdings';
import type { Task } from '../../domain/records';
import { attemptOf, isOnList, withdrawalOf, workingDayOf } from '../../domain/tasks';
import { toEpochMs } from '../../domain/time';
import type { RecordState } from '../../stores/recordStore';
import type { NewsCheck } from '../sync/newsCheck';

const WORDS = {
  cancelled: (what: string) => `The office cancelled ${what}.`,
  reassigned: (what: string) => `The office took ${what} off this vehicle.`,
  postponed: (what: string) => `The office moved ${what} to a later day.`,
  finished: (what: string) => `Another driver finished ${what}.`,
  changed: (what: string) => `The office changed ${what}.`,
  new: (what: string) => `The office added ${what}.`,
};

type News = keyof typeof WORDS;

/** What a driver must know to do the job. A new place in the order is no news. */
const BRIEF: (keyof Task)[] = [
  'type',
  'customerName',
  'address',
  'lat',
  'lng',
  'containerSize',
  'expectedBinChips',
  'instructions',
];

const isRebriefed = (was: Task, task: Task) =>
  attemptOf(was) !== attemptOf(task) ||
  BRIEF.some((field) => String(was[field]) !== String(task[field]));

/** What others did to the driver's list between two states of the records. */
export function listChanges(before: RecordState, after: RecordState) {
  const { session } = after.workday;
  const day = workingDayOf(after.workday, after.day);
  if (!session || !day || before.tasks === after.tasks) return [];
  const hadList = holdsTasksOf(before.holdings, day.vehicleId, toEpochMs(session.startAt));

  const newsOf = (task: Task, was?: Task): News | null => {
    if (was && isOnList(was, day)) {
      if (task.finishedAt && task.finishedBy !== day.operatorId) return 'finished';
      if (!isOnList(task, day)) return withdrawalOf(task, day);
      return isRebriefed(was, task) ? 'changed' : null;
    }
    const isDriversOwn = !was && task.source === 'driver' && attemptOf(task) === 1;
    const isAdded = hadList && isOnList(task, day) && task.status === 'assigned';
    return isAdded && !isDriversOwn ? 'new' : null;
  };

  return [...after.tasks.values()].flatMap((task) => {
    const was = before.tasks.get(task.id);
    const news = was !== task && newsOf(task, was);
    return news ? { task, news } : [];
  });
}

export const taskNews: NewsCheck = (before, after) => {
  const changes = listChanges(before, after);
  const parts = Object.entries(WORDS).flatMap(([kind, words]) => {
    const alike = changes.filter(({ news }) => news === kind);
    if (alike.length === 0) return [];
    return words(alike.length > 1 ? `${alike.length} tasks` : alike[0]!.task.customerName);
  });
  return parts.length > 0 ? { tone: 'warning', text: parts.join(' ') } : null;
};
