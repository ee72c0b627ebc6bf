import type { VehicleSession } from '../records';
import type { Instant } from '../time';
import { adds, edits, type ChangeTable } from './links';

export interface WorkdayChanges {
  'session.start': {
    sessionId: string;
    shiftId: string;
    vehicleId: string;
    method: VehicleSession['method'];
    /** Why the vehicle was chosen from a list. */
    manualReason?: string;
    startOdometer?: number | null;
  };
  'session.odometer': { sessionId: string; startOdometer: number };
  'session.end': { sessionId: string; endOdometer?: number | null };
  'session.undo': { sessionId: string };
  'break.start': { shiftId: string; breakId: string };
  /** `trueEnd` is for a break that was left running. */
  'break.end': { shiftId: string; breakId: string; trueEnd?: Instant };
  'shift.confirm': { shiftId: string };
  /** The times are only those that the driver changed. The odometer is of the last vehicle scanned. */
  'shift.end': {
    shiftId: string;
    endOdometer?: number | null;
    trueEnd?: Instant;
    breakEnds?: { breakId: string; end: Instant }[];
  };
}

export const editsSession = ({ sessionId }: { sessionId: string }) => edits('sessions', sessionId);
const editsShift = ({ shiftId }: { shiftId: string }) => edits('shifts', shiftId);

export const WORKDAY_CHANGES: ChangeTable<WorkdayChanges> = {
  // The shift may be on the server already, so a refused scan must not hold back its hours.
  'session.start': { label: 'Vehicle scan', links: ({ sessionId }) => adds('sessions', sessionId) },
  'session.odometer': { label: 'Odometer reading', links: editsSession },
  'session.end': { label: 'Left vehicle', links: editsSession },
  'session.undo': { label: 'Scan undone', links: editsSession },
  'break.start': {
    label: 'Break started',
    links: (data) => ({ ...editsShift(data), creates: [data.breakId] }),
  },
  'break.end': {
    label: 'Break ended',
    links: (data) => ({ ...editsShift(data), needs: [data.shiftId, data.breakId] }),
  },
  'shift.confirm': { label: 'Long shift confirmed', links: editsShift },
  'shift.end': { label: 'Shift ended', links: editsShift },
};
