import { sortedBy } from '../collections';
import type { Vehicle, VehicleSession } from '../records';
import { DAY, HOUR, toEpochMs, type Instant } from '../time';
import type { EndFacts, Stated } from './facts';
import type { Scan } from './splits';

const TOP_SPEED_KMH = 120;
const MOST_KM_IN_A_DAY = 1500;
/** Readings are often typed well after they were taken. */
const LEEWAY_KM = 200;
const KM_PER = { km: 1, mi: 1.609344 };

export const ODOMETER_DOUBTS = ['odometer_lower', 'odometer_high'] as const;
export type OdometerDoubt = (typeof ODOMETER_DOUBTS)[number];

type Reading = Stated<number>;
type Unit = Vehicle['odometerUnit'];

export function odometerDoubt(
  previous: Reading,
  reading: Reading,
  unit: Unit,
): OdometerDoubt | null {
  const km = (reading.value - previous.value) * KM_PER[unit];
  const elapsed = Math.max(0, toEpochMs(reading.at) - toEpochMs(previous.at));
  const reach = Math.min(
    (elapsed / HOUR) * TOP_SPEED_KMH,
    Math.ceil(elapsed / DAY) * MOST_KM_IN_A_DAY,
  );
  if (km < 0) return 'odometer_lower';
  return km > reach + LEEWAY_KM ? 'odometer_high' : null;
}

export type ReadSession = Pick<
  VehicleSession,
  'id' | 'startAt' | 'endAt' | 'startOdometer' | 'endOdometer' | 'void'
>;

/** For one vehicle's sessions, in order. The true reading that follows a slip is not doubted. */
export function doubtfulReadings(sessions: ReadSession[], unit: Unit, now: Instant) {
  const counted = sessions.filter((session) => !session.void);
  const readings = counted.flatMap(({ id, startAt, endAt, startOdometer, endOdometer }) => [
    ...(startOdometer === null ? [] : [{ id, value: startOdometer, at: startAt }]),
    ...(endOdometer === null ? [] : [{ id, value: endOdometer, at: endAt ?? now }]),
  ]);
  return readings.flatMap((reading, index) => {
    const [earlier, previous] = [readings[index - 2], readings[index - 1]];
    const doubt = previous && odometerDoubt(previous, reading, unit);
    if (!doubt) return [];
    const followsSlip =
      earlier && odometerDoubt(earlier, previous, unit) && !odometerDoubt(earlier, reading, unit);
    return followsSlip ? [] : [{ sessionId: reading.id, doubt }];
  });
}

/** Gives each scan's readings. One typed at End Shift is of the last vehicle scanned by then. */
export function odometersOf(scans: Scan[], ends: EndFacts[]) {
  const counted = scans.filter((scan) => !scan.void);
  const endReadings = new Map(scans.map((scan) => [scan, scan.endOdometer]));
  for (const { at, odometer } of sortedBy(ends, (end) => `${end.at}${end.odometer}`)) {
    const scan = counted.filter(({ startAt }) => startAt <= at).at(-1) ?? counted[0];
    if (scan && odometer !== undefined && at >= (endReadings.get(scan)?.at ?? at))
      endReadings.set(scan, { value: odometer, at });
  }
  return (scan: Scan) => {
    const {
      startOdometer = scan.startOdometer?.value ?? null,
      endOdometer = endReadings.get(scan)?.value ?? null,
    } = scan.corrected ?? {};
    return { startOdometer, endOdometer };
  };
}
