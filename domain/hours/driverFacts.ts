import type { Change, WorkdayChanges } from '../changes';
import { earlierOf, laterOf, type Instant } from '../time';
import {
  addIfNew,
  editById,
  editScan,
  editShift,
  originalShiftId,
  type BreakFacts,
  type EndFacts,
  type Facts,
  type ScanFacts,
  type Sender,
  type Stated,
} from './facts';

export type WorkdayChange = Change<keyof WorkdayChanges>;

const earliest = (known: Instant | undefined, at: Instant) => earlierOf(known ?? at, at);

function latestStated<T>(known: Stated<T> | undefined, value: T | null | undefined, at: Instant) {
  return value == null || (known && known.at > at) ? known : { value, at };
}

export function withScan(facts: Facts, scan: ScanFacts): Facts {
  if (facts.scans.some(({ id }) => id === scan.id)) return facts;
  const shiftId = originalShiftId(facts, scan.shiftId);
  const added = {
    scans: [...facts.scans, { ...scan, shiftId }],
    shifts: addIfNew(facts.shifts, { id: shiftId, firstScanAt: scan.at, ends: [], breaks: [] }),
  };
  return editShift(added, shiftId, ({ firstScanAt }) => ({
    firstScanAt: firstScanAt && earlierOf(firstScanAt, scan.at),
  }));
}

const isSameEnd = (a: EndFacts, b: EndFacts) =>
  a.by === b.by && a.at === b.at && a.trueEnd === b.trueEnd && a.odometer === b.odometer;

export const withShiftEnd = (facts: Facts, shiftId: string, end: EndFacts) =>
  editShift(facts, shiftId, ({ ends }) => ({
    ends: ends.some((known) => isSameEnd(known, end)) ? ends : [...ends, end],
  }));

const editBreak = (
  facts: Facts,
  { shiftId, breakId }: WorkdayChanges['break.start'],
  edit: (known: BreakFacts) => Partial<BreakFacts>,
) =>
  editShift(facts, shiftId, ({ breaks }) => ({
    breaks: editById(addIfNew(breaks, { id: breakId }), breakId, edit),
  }));

/** The facts with one more thing that a driver did. Neither order nor repeats change the result. */
export function withChange(facts: Facts, { type, at, data }: WorkdayChange, sender: Sender): Facts {
  switch (type) {
    case 'session.start': {
      const { sessionId: id, ...scan } = data;
      const startOdometer = latestStated(undefined, data.startOdometer, at);
      return withScan(facts, { id, ...scan, ...sender, at, startOdometer });
    }
    case 'session.odometer':
      return editScan(facts, data.sessionId, (scan) => ({
        startOdometer: latestStated(scan.startOdometer, data.startOdometer, at),
      }));
    case 'session.end':
      return editScan(facts, data.sessionId, (scan) => ({
        leftAt: earliest(scan.leftAt, at),
        endOdometer: latestStated(scan.endOdometer, data.endOdometer, at),
      }));
    case 'session.undo':
      return editScan(facts, data.sessionId, (scan) => ({
        leftAt: earliest(scan.leftAt, at),
        undoneAt: earliest(scan.undoneAt, at),
      }));
    case 'break.start':
      return editBreak(facts, data, ({ start }) => ({ start: earliest(start, at) }));
    case 'break.end':
      return editBreak(facts, data, ({ end, trueEnd }) => ({
        end: earliest(end, at),
        trueEnd: latestStated(trueEnd, data.trueEnd, at),
      }));
    case 'shift.confirm':
      return editShift(facts, data.shiftId, ({ confirmedAt = at }) => ({
        confirmedAt: laterOf(confirmedAt, at),
      }));
    case 'shift.end': {
      const { shiftId, trueEnd, breakEnds = [] } = data;
      const odometer = data.endOdometer ?? undefined;
      return breakEnds.reduce(
        (known, { breakId, end }) =>
          editBreak(known, { shiftId, breakId }, (each) => ({
            trueEnd: latestStated(each.trueEnd, end, at),
          })),
        withShiftEnd(facts, shiftId, { ...sender, by: 'driver', at, trueEnd, odometer }),
      );
    }
  }
}
