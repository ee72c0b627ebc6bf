import type { Reading } from '../../../domain/position/reading';
import { SECOND } from '../../../domain/time';
import type { Clock } from '../clock/clock';

/** Satellites alone do worse than this under a roof, where the task's feed has Wi-Fi to go by. */
const SHARP_M = 30;
/** A feed has stopped once it has missed a few of its readings. */
const SYSTEM_STOPPED_AFTER = 4 * SECOND;
const TASK_STOPPED_AFTER = 12 * SECOND;

/**
 * Lets one feed through at a time, since two that disagree by a few metres would look like movement.
 * The system's is the quicker to show a vehicle moving off, so it leads while it is sharp.
 */
export function createFeedChoice(clock: Clock) {
  let sharpAt = -Infinity;
  let taskHeardAt = -Infinity;
  const since = (time: number) => Math.abs(clock.now() - time);
  const systemLeads = () => since(sharpAt) < SYSTEM_STOPPED_AFTER;

  return {
    admitFromSystem({ accuracyM }: Reading) {
      if ((accuracyM ?? 0) <= SHARP_M) sharpAt = clock.now();
      return systemLeads() || since(taskHeardAt) >= TASK_STOPPED_AFTER;
    },
    admitFromTask() {
      taskHeardAt = clock.now();
      return !systemLeads();
    },
  };
}
