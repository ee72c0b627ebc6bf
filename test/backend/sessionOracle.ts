// Works out a day minute by minute. It shares no code with the rules that it checks.

export interface Scan {
  id: string;
  shiftId: string;
  operatorId: string;
  vehicleId: string;
  minute: number;
  leftAt?: number;
  undone?: boolean;
  /** The office's word on whether it counts. */
  void?: boolean;
}

/** What drivers and the office did, with times in whole minutes. */
export interface Day {
  scans: Scan[];
  breaks: { shiftId: string; from: number; until?: number }[];
  ends: { shiftId: string; pressedAt: number; finish: number }[];
  officeEnds: Map<string, number>;
}

interface Shift {
  scans: Scan[];
  end?: number;
  endedBy?: string;
  /** Breaks begun after this minute are its own. */
  previousEnd: number;
}

export const LAST_MINUTE = 60;
const minutesFrom = (first: number, until = LAST_MINUTE) =>
  Array.from({ length: until - first }, (_, index) => first + index);
const inOrder = (scans: Scan[]) =>
  scans.toSorted((a, b) => a.minute - b.minute || (a.id < b.id ? -1 : 1));
const counts = (scan: Scan) => !(scan.void ?? (scan.undone && scan.leftAt - scan.minute <= 2));

function shiftsOf({ scans, ends, officeEnds }: Day): Shift[] {
  return [...new Set(scans.map(({ shiftId }) => shiftId))].flatMap((id) => {
    const own = inOrder(scans.filter(({ shiftId }) => shiftId === id));
    const ownEnds = ends.filter(({ shiftId }) => shiftId === id);
    const shifts: Shift[] = [];
    let open: Shift | undefined;
    for (const minute of minutesFrom(0)) {
      for (const scan of own.filter((each) => each.minute === minute)) {
        if (!open) shifts.push((open = { scans: [], previousEnd: shifts.at(-1)?.end ?? -1 }));
        open.scans.push(scan);
      }
      const isCorrected = shifts.length === 1 && officeEnds.has(id);
      const endsNow = isCorrected
        ? officeEnds.get(id) === minute
        : ownEnds.some(({ finish }) => Math.max(finish, own[0].minute) === minute);
      if (!open || !endsNow) continue;
      Object.assign(open, { end: minute, endedBy: isCorrected ? 'office' : 'driver' });
      open = undefined;
    }
    const pressed = minutesFrom(own.at(-1).minute).find((minute) =>
      ownEnds.some(({ pressedAt }) => pressedAt === minute),
    );
    if (open) Object.assign(open, { end: pressed, endedBy: 'driver' });
    return shifts;
  });
}

export function expectedSessions(day: Day) {
  const shifts = shiftsOf(day);
  const givenEndAt = (scan: Scan, minute: number) => {
    const shift = shifts.find(({ scans }) => scans.includes(scan));
    return scan.leftAt === minute ? 'driver' : shift.end === minute && shift.endedBy;
  };
  const real = inOrder(day.scans).filter(
    (it) => counts(it) && givenEndAt(it, it.minute) !== 'office',
  );
  const ownEndOf = (scan: Scan) => {
    const next = real.slice(real.indexOf(scan) + 1).find((it) => it.operatorId === scan.operatorId);
    for (const end of minutesFrom(scan.minute)) {
      const endedBy = givenEndAt(scan, end) || (next?.minute === end && 'next_scan');
      if (endedBy) return { end, endedBy };
    }
    return { end: null, endedBy: null };
  };

  const inCab = new Map<string, { end: number | null; endedBy: string | null }>();
  return inOrder(day.scans).map((scan) => {
    const { id, vehicleId, minute: start } = scan;
    const session = { id, vehicleId, start, ...ownEndOf(scan), void: false };
    const holder = inCab.get(vehicleId);
    const takesOver = real.includes(scan) && holder && (holder.end ?? Infinity) > start;
    const isBrief = session.endedBy !== 'office' && (session.end ?? Infinity) - start <= 2;
    if (!counts(scan) || (takesOver && isBrief && scan.void !== false))
      return { id, start, end: start, void: true };
    if (takesOver) Object.assign(holder, { end: start, endedBy: 'takeover' });
    if (real.includes(scan)) inCab.set(vehicleId, session);
    return session;
  });
}

/** By the id of each shift's latest session. */
export function expectedShifts(day: Day) {
  const standing = shiftsOf(day).flatMap(({ scans, end, endedBy, previousEnd }) => {
    const counted = scans.filter(counts);
    if (counted.length === 0 && (endedBy !== 'office' || scans.every((it) => it.void))) return [];
    const { minute: start, shiftId } = counted[0] ?? scans[0];
    const isResting = (minute: number) =>
      day.breaks.some(
        ({ from, until = Infinity, ...rest }) =>
          rest.shiftId === shiftId && previousEnd < from && from <= minute && minute < until,
      );
    const hours = end !== undefined && {
      breakMinutes: minutesFrom(start, end).filter(isResting).length,
    };
    return [[(counted.at(-1) ?? scans[0]).id, { start, end: end ?? null, ...hours }]];
  });
  return Object.fromEntries(standing);
}
