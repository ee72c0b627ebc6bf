/** What drivers did, with times in whole minutes. */
export interface Scan {
  id: string;
  shiftId: string;
  operatorId: string;
  vehicleId: string;
  minute: number;
  manual: boolean;
  left?: { minute: number; odometer: number };
}

export interface ShiftEnd {
  shiftId: string;
  minute: number;
}

const LAST_MINUTE = 60;
const minutesFrom = (first: number, until = LAST_MINUTE) =>
  Array.from({ length: until - first }, (_, index) => first + index);
const namesOf = (flags: Record<string, unknown>) =>
  Object.keys(flags).filter((name) => flags[name]);
const inOrder = <T extends { id: string; minute: number }>(items: T[]) =>
  items.toSorted((a, b) => a.minute - b.minute || (a.id < b.id ? -1 : 1));

/** Watches each session minute by minute until something ends it. Shares no code with the server. */
export function expectedSessions(allScans: Scan[], shiftEnds: ShiftEnd[]) {
  const scans = inOrder(allScans);
  const ends = scans.map((scan, index) => {
    for (const minute of minutesFrom(scan.minute)) {
      const clockedOut = shiftEnds.some((e) => e.shiftId === scan.shiftId && e.minute === minute);
      if (clockedOut || scan.left?.minute === minute) return { minute, by: 'driver' };
      const scansNow = scans.slice(index + 1).filter((later) => later.minute === minute);
      if (scansNow.some((later) => later.operatorId === scan.operatorId)) {
        return { minute, by: 'next_scan' };
      }
      const taker = scansNow.find((later) => later.vehicleId === scan.vehicleId);
      if (taker) return { minute, by: 'takeover', taker };
    }
    return undefined;
  });

  return scans.map((scan, index) => {
    const before = scans.slice(0, index).findLast((s) => s.vehicleId === scan.vehicleId && s.left);
    return {
      id: scan.id,
      start: scan.minute,
      end: ends[index]?.minute ?? null,
      endedBy: ends[index]?.by ?? null,
      flags: namesOf({
        conflict: ends[index]?.taker ?? ends.some((end) => end?.taker === scan),
        manual: scan.manual,
        odometer_lower: scan.left && before && scan.left.odometer < before.left.odometer,
      }),
    };
  });
}

export function expectedShifts(allScans: Scan[], shiftEnds: ShiftEnd[]) {
  const shifts = [...new Set(allScans.map(({ shiftId }) => shiftId))].map((id) => {
    const scans = inOrder(allScans.filter(({ shiftId }) => shiftId === id));
    const [{ minute, operatorId }, last] = [scans[0], scans.at(-1)];
    const ends = shiftEnds.filter(({ shiftId }) => shiftId === id).map((end) => end.minute);
    const end = minutesFrom(last.minute).find((each) => ends.includes(each));
    const reopened = ends.some((each) => each < last.minute);
    const minutes = minutesFrom(minute, end).map((each) => `${operatorId} ${each}`);
    const isPaused = (now: number) =>
      ends.some(
        (ended) => ended <= now && !scans.some((scan) => scan.minute > ended && scan.minute <= now),
      );
    return { id, operatorId, minute, end, reopened, minutes, isPaused, lastScanId: last.id };
  });

  const paid = new Set<string>();
  return inOrder(shifts).map((shift, place, ordered) => {
    const { id, operatorId, minute, end, reopened, minutes, isPaused, lastScanId } = shift;
    const next = ordered.slice(place + 1).find((other) => other.operatorId === operatorId);
    const others = shifts.filter((other) => other.id !== id).flatMap((other) => other.minutes);
    const unpaid = minutesFrom(minute, end ?? next?.minute)
      .filter((each) => !isPaused(each))
      .map((each) => `${operatorId} ${each}`)
      .filter((each) => !paid.has(each));
    unpaid.forEach((each) => paid.add(each));
    return {
      id,
      start: minute,
      end: end ?? null,
      vehicleSessionId: lastScanId,
      workedMinutes: unpaid.length,
      flags: namesOf({ overlap: minutes.some((each) => others.includes(each)), reopened }),
    };
  });
}
