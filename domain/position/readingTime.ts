import { CLOCK_TOLERANCE, DAY, SECOND } from '../time';

/** When readings were handed over: on the phone's raw clock, and on the one that stamps records. */
export interface Delivery {
  phoneNow: number;
  stampNow: number;
}

/** What earlier deliveries showed about the clock that dates the readings. */
export interface ReceiverClock {
  newest: number;
  /** How far that reading was behind the phone's clock when it was delivered. */
  lagMs: number;
  /** A lag that held steady, so it is a difference between clocks and not the readings' age. */
  offsetMs: number | null;
}

/** A live reading is delivered within this time. */
export const FRESH = 10 * SECOND;
const STEADY = 5 * SECOND;
/** GPS counts weeks in ten bits, and some receivers lose track of the wraps. */
const WEEK_ROLLOVER = 1024 * 7 * DAY;

function repairRollover(time: number, { phoneNow, stampNow }: Delivery) {
  const repaired = time + Math.round((stampNow - time) / WEEK_ROLLOVER) * WEEK_ROLLOVER;
  return Math.abs(stampNow - repaired) < Math.abs(phoneNow - time) ? repaired : time;
}

/** Oldest first, without any that leap into the future from the rest of their batch. */
function inOrder<T extends { time: number }>(readings: T[], delivery: Delivery): T[] {
  const sorted = readings
    .map((reading) => ({
      ...reading,
      time: reading.time > 0 ? repairRollover(reading.time, delivery) : delivery.phoneNow,
    }))
    .sort((a, b) => a.time - b.time);
  const future = Math.max(delivery.phoneNow, delivery.stampNow) + FRESH;
  const leap = sorted.findIndex(
    ({ time }, index) =>
      time > future && time - (sorted[index - 1]?.time ?? time) > CLOCK_TOLERANCE,
  );
  return leap < 0 ? sorted : sorted.slice(0, leap);
}

/** The least age that any of these clocks gives. Nothing is read after it is delivered. */
function ageOn(clocks: number[], time: number) {
  const ages = clocks.map((now) => now - time).filter((age) => age >= -FRESH);
  return Math.max(0, ages.sort((a, b) => Math.abs(a) - Math.abs(b))[0] ?? 0);
}

/** A cached reading stands still as the phone's clock runs; a live stream keeps pace with it. */
const keepsPace = (before: ReceiverClock, newest: number, lagMs: number) =>
  Math.abs(lagMs - before.lagMs) < Math.min(STEADY, (newest - before.newest) / 2);

/** Brings a delivery onto the stamp's clock by one shift, so the times between readings hold. */
export function stampReadings<T extends { time: number }>(
  before: ReceiverClock | null,
  readings: T[],
  delivery: Delivery,
): { clock: ReceiverClock | null; stamped: T[] } {
  const ordered = inOrder(readings, delivery);
  const newest = ordered.at(-1)?.time;
  if (newest === undefined || newest === before?.newest) return { clock: before, stamped: [] };

  const { phoneNow, stampNow } = delivery;
  const lagMs = phoneNow - newest;
  let offsetMs = null;
  if (before && ageOn([phoneNow, stampNow], newest) > FRESH) {
    offsetMs = keepsPace(before, newest, lagMs) ? lagMs : before.offsetMs;
  }
  const age = ageOn([phoneNow, stampNow, phoneNow - (offsetMs ?? 0)], newest);
  return {
    clock: { newest, lagMs, offsetMs },
    stamped: ordered.map((reading) => ({
      ...reading,
      time: Math.round(stampNow - age - (newest - reading.time)),
    })),
  };
}
