import { invalid } from '../../backend/core/errors';
import type { Reading } from '../../domain/position/reading';
import { CLOCK_TOLERANCE, DAY } from '../../domain/time';
import type { TraceRow } from './trace';

/** The readings that the phone is handed together at one moment. */
export interface Handover {
  time: number;
  /** Time itself never goes back, so a `phone_time` that does is the phone's clock being set. */
  clockErrorMs: number;
  readings: Reading[];
}

const LONGEST_PAUSE_DAYS = 7;

/** For a row with no `phone_time`: its own time, unless the rows around it show that to be wrong. */
function likelyPhoneTime(rows: TraceRow[], index: number, phoneNow: number) {
  const { time } = rows[index]!;
  const carriesOnFromBefore = (row: TraceRow, place: number) =>
    place > index && row.time > phoneNow && row.time < time - CLOCK_TOLERANCE;
  const misdated = time - phoneNow > CLOCK_TOLERANCE && rows.some(carriesOnFromBefore);
  return misdated ? phoneNow : Math.max(phoneNow, time);
}

export function timetableOf(rows: TraceRow[]): Handover[] {
  const [first, last] = [rows[0]!, rows.at(-1)!];
  let current: Handover = { time: first.phoneTime ?? first.time, clockErrorMs: 0, readings: [] };
  const timetable = [current];
  for (const [index, row] of rows.entries()) {
    const phoneNow = current.time + current.clockErrorMs;
    const stepMs = (row.phoneTime ?? likelyPhoneTime(rows, index, phoneNow)) - phoneNow;
    if (stepMs > LONGEST_PAUSE_DAYS * DAY) {
      throw invalid(
        `${row.label} is over ${LONGEST_PAUSE_DAYS} days after the one before. Split the file there, or give phone_time.`,
      );
    }
    if (stepMs !== 0) {
      current = {
        time: current.time + Math.max(stepMs, 0),
        clockErrorMs: current.clockErrorMs + Math.min(stepMs, 0),
        readings: [],
      };
      timetable.push(current);
    }
    if (row.reading) current.readings.push(row.reading);
  }
  if (timetable.length === 1 && last.time < first.time) {
    throw invalid(`${first.label} is the newest row. Put the oldest first, or give phone_time.`);
  }
  return timetable;
}
