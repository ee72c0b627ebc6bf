import { sortedBy } from '../collections';
import { earlierOf, laterOf, type Instant } from '../time';
import {
  splitShiftId,
  type EndFacts,
  type ScanFacts,
  type ShiftCorrections,
  type ShiftFacts,
} from './facts';

/** A scan with the office's word on its time and on whether it counts. */
export interface Scan extends ScanFacts {
  startAt: Instant;
  void: boolean;
}

interface End extends EndFacts {
  /** When it takes effect. */
  finish: Instant;
}

/** The scans that make one shift. */
export interface ShiftPart {
  id: string;
  scans: [Scan, ...Scan[]];
  corrected: ShiftCorrections;
  end?: End;
  /** The end that was given for it, which the office may have overruled. */
  givenEnd?: End;
}

const officeEnd = (at: Instant, receivedAt?: Instant): End => ({
  by: 'office',
  at,
  finish: at,
  receivedAt,
});

/** In order of effect. No end precedes the first scan, and a deactivation before it ends nothing. */
function endsFrom(start: Instant, ends: EndFacts[]): End[] {
  const timed = ends
    .filter(({ by, at }) => by !== 'deactivation' || at >= start)
    .map((end) => {
      const finish = laterOf(start, earlierOf(end.trueEnd ?? end.at, end.at));
      return { ...end, finish };
    });
  return sortedBy(timed, ({ finish, by, at, trueEnd = '' }) => finish + by + at + trueEnd);
}

/** For the last part, when no end of its own has been given. */
function impliedEnd(ends: EndFacts[], last: Scan): End | undefined {
  // Whoever gives yesterday's finish at End Shift is also finishing today.
  const pressed = sortedBy(ends, ({ at, by }) => at + by).find(({ at }) => at >= last.startAt);
  if (pressed) return { ...pressed, trueEnd: undefined, finish: pressed.at };
  const deactivation = last.cutOffAt && ends.find(({ by }) => by === 'deactivation');
  if (!deactivation) return undefined;
  return { ...deactivation, finish: laterOf(last.startAt, last.leftAt ?? last.startAt) };
}

/** No phone will end a shift whose sessions the office put there, so it ends with the last. */
function endOfOfficeSessions({ scans }: ShiftPart, before?: End) {
  const counted = scans.filter((scan) => !scan.void);
  const endAt = counted.at(-1)?.corrected?.endAt;
  const isPutThere = ({ addedByOffice, at }: Scan) =>
    addedByOffice || (before && at <= before.finish);
  return endAt && counted.every(isPutThere)
    ? officeEnd(endAt, counted.at(-1)!.receivedAt)
    : undefined;
}

/** A shift runs from a scan to the first end after it. A scan after that end starts another. */
export function splitAtEnds(facts: ShiftFacts, scans: Scan[]): ShiftPart[] {
  if (!scans[0]) return [];
  const hasFirstScan = scans.some(({ at }) => at <= (facts.firstScanAt ?? at));
  const ends = endsFrom(hasFirstScan ? scans[0].startAt : facts.firstScanAt!, facts.ends);

  function idOfPartFrom(index: number, end?: End) {
    if (index === 0 && hasFirstScan) return facts.id;
    const ids = scans
      .slice(index)
      .filter(({ startAt }) => !end || startAt <= end.finish)
      .map(({ id }) => splitShiftId(id));
    // A corrected shift keeps its id, and so its corrections, if an earlier scan arrives late.
    return ids.find((id) => facts.corrected?.[id]) ?? ids[0]!;
  }

  function partFrom(scan: Scan, index: number): ShiftPart {
    const givenEnd = ends.find(({ finish }) => finish >= scan.startAt);
    const id = idOfPartFrom(index, givenEnd);
    const corrected = facts.corrected?.[id] ?? {};
    const { clockOut } = corrected;
    const end = clockOut ? officeEnd(clockOut.value, clockOut.receivedAt) : givenEnd;
    return { id, scans: [scan], corrected, end, givenEnd };
  }

  const awaitsItsScan = (part: ShiftPart) =>
    part.id !== facts.id && !part.scans.some(({ id }) => id === splitShiftId(part.id));

  const parts: ShiftPart[] = [];
  for (const [index, scan] of scans.entries()) {
    let part = parts.at(-1);
    const hasEnded = part?.end && part.end.finish < scan.startAt;
    if (part && (!hasEnded || awaitsItsScan(part))) part.scans.push(scan);
    else parts.push((part = partFrom(scan, index)));

    const drivenUntil = !scan.void && scan.corrected?.endAt;
    if (drivenUntil && part.end && part.end.finish < drivenUntil && !part.corrected.clockOut)
      part.end = officeEnd(drivenUntil);
  }

  return parts.map((part, index) => {
    const isPassedOn = part.givenEnd === parts[index + 1]?.givenEnd;
    const end =
      part.end ??
      endOfOfficeSessions(part, parts[index - 1]?.end) ??
      impliedEnd(facts.ends, part.scans.at(-1)!);
    return { ...part, end, givenEnd: isPassedOn ? undefined : part.givenEnd };
  });
}
