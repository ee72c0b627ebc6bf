import type { Change } from '../changes';
import type { Task, TaskProgress } from '../records';
import { attemptFor, attemptOf } from './attempts';
import { isFinished, NOT_STARTED } from './task';

export type TaskStep = Change<
  'task.start' | 'task.arrive' | 'task.noOneOnSite' | 'task.complete' | 'task.fail'
>;

/** Status never goes back. A completion outranks a failure, and of two alike the later holds. */
function progressAfter(
  progress: TaskProgress,
  step: TaskStep,
  operatorId: string,
): Partial<TaskProgress> {
  const { status, finishedAt } = progress;
  const isLatest = finishedAt === null || finishedAt <= step.at;
  const finish = { finishedAt: step.at, finishedBy: operatorId };

  switch (step.type) {
    case 'task.start':
      return status === 'assigned' ? { status: 'en_route' } : {};
    case 'task.arrive':
      return isFinished(progress) ? {} : { status: 'on_site' };
    case 'task.noOneOnSite':
      return finishedAt && finishedAt < step.at ? {} : { noOneOnSite: step.data.noOneOnSite };
    case 'task.complete':
      if (status === 'completed' && !isLatest) return {};
      return { ...finish, status: 'completed', completedAt: step.at, failReason: null };
    case 'task.fail':
      if (status === 'completed' || !isLatest) return {};
      return { ...finish, status: 'failed', failReason: step.data.reason };
  }
}

/**
 * The fields that a driver's step sets. A step of an earlier attempt is kept with that attempt, but
 * its completion also finishes the task, unless the office has asked for the work to be done again.
 */
export function stepEffect(task: Task, step: TaskStep, operatorId: string): Partial<Task> {
  const { earlierAttempts = [] } = task;
  const attempt = attemptFor(task, step);
  const earlier = earlierAttempts[attempt - 1];
  // Of two completed attempts the later holds, whenever each was done, and with it its weights.
  const lead = task.completedAt && step.type === 'task.complete' ? attempt - attemptOf(task) : 0;
  const effect = lead < 0 ? {} : progressAfter(lead > 0 ? NOT_STARTED : task, step, operatorId);
  if (!earlier) return effect.finishedAt ? { ...effect, attempt } : effect;

  const isWantedAgain = earlierAttempts.slice(attempt - 1).some((each) => each.completedAt);
  const finishesTask = effect.completedAt && !isWantedAgain;
  return {
    ...(finishesTask && { ...effect, attempt, noOneOnSite: earlier.noOneOnSite }),
    earlierAttempts: earlierAttempts.map((each) =>
      each === earlier ? { ...each, ...progressAfter(each, step, operatorId) } : each,
    ),
  };
}
