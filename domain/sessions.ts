import type { VehicleSession } from './records';
import { MINUTE, toEpochMs } from './time';

/** A scan can be undone for this long, and one given up within it was a mis-tap. */
export const UNDO_WINDOW = 2 * MINUTE;

export const canUndo = ({ startAt, endAt }: VehicleSession, now: number) =>
  endAt === null && now - toEpochMs(startAt) < UNDO_WINDOW;
