import type { ChangeData } from '../../domain/changes';
import { where } from '../../domain/collections';
import { refuseImpossibleTimes } from '../../domain/hours/preview';
import { typedOdometer } from '../../domain/input/numbers';
import { Refusal } from '../../domain/refusal';
import { canUndo } from '../../domain/sessions';
import { isLongShift, openBreak } from '../../domain/shifts';
import { HOUR, toEpochMs, toInstant, type Instant } from '../../domain/time';
import { doubtAboutOdometer } from '../../domain/workday';
import type { Accounts } from '../account/accounts';
import type { Core } from '../core';
import { noteActivity } from './activityLog';

const ODOMETER_DOUBTS = {
  odometer_lower: 'That is lower than the last reading. Check it, or confirm it.',
  odometer_high: 'That is further than this vehicle could have gone. Check it, or confirm it.',
};

/** A new day always needs a new scan, even in a shift that really is still running. */
const NEW_DAY_AFTER = 20 * HOUR;

export interface OdometerEntry {
  typed: string;
  /** The driver has been told that it is doubtful, and stands by it. */
  confirmed?: boolean;
}

export function createShiftActions(core: Core, accounts: Accounts) {
  const { stores, device, time } = core;
  const workday = () => stores.records.getState().workday;

  function openShift() {
    const { shift } = workday();
    if (!shift) throw new Refusal('no_shift', 'This shift has already ended.');
    return shift;
  }

  function reading({ typed, confirmed }: OdometerEntry): number {
    const value = typedOdometer(typed);
    const doubt = doubtAboutOdometer(workday(), value, time.now());
    if (doubt && !confirmed) throw new Refusal(doubt, ODOMETER_DOUBTS[doubt], 'odometer');
    return value;
  }

  async function leaveVehicle(odometer?: OdometerEntry) {
    const hasReading = !!odometer?.typed.trim();
    // A reading typed while the vehicle was being taken over still belongs to that session.
    const sessionId = hasReading ? openShift().vehicleSessionId : workday().session?.id;
    if (!sessionId) return;
    if (!workday().session && !workday().lastSession?.endAt) {
      throw new Refusal(
        'other_phone',
        'You have scanned on another phone. Enter the reading there.',
      );
    }
    const endOdometer = odometer && hasReading ? reading(odometer) : null;
    await accounts.signedIn().commit({ type: 'session.end', data: { sessionId, endOdometer } });
  }

  return {
    leaveVehicle,

    async undoScan() {
      const { session } = workday();
      if (!session || !canUndo(session, time.now()))
        throw new Refusal('too_late', 'That scan can no longer be undone. Leave the vehicle.');
      await accounts.signedIn().commit({ type: 'session.undo', data: { sessionId: session.id } });
      stores.toast.setState({ toast: { tone: 'success', text: 'Scan undone.' } });
    },

    async noteStartOdometer(odometer: OdometerEntry) {
      const data = { sessionId: openShift().vehicleSessionId, startOdometer: reading(odometer) };
      await accounts.signedIn().commit({ type: 'session.odometer', data });
    },

    async startBreak() {
      const shift = openShift();
      if (openBreak(shift)) return;
      await accounts
        .signedIn()
        .commit({ type: 'break.start', data: { shiftId: shift.id, breakId: device.newId() } });
    },

    /** `trueEnd` is for a break that was left running. */
    async endBreak(trueEnd?: Instant) {
      const { id: shiftId, breaks } = openShift();
      // Two phones can each have started one.
      const ends = breaks
        .filter(({ end }) => end === null)
        .map(({ id: breakId }) => ({
          type: 'break.end' as const,
          data: { shiftId, breakId, trueEnd },
        }));
      if (ends.length > 0) await accounts.signedIn().commit(...ends);
    },

    /** The answer to "Still on break?". It is asked again on driving off from the next halt. */
    stayOnBreak: async () =>
      stores.activity.setState({ droveOffAt: null, stayedOnBreakAt: toInstant(time.now()) }),

    async confirmStillWorking() {
      const { session } = workday();
      const confirmation = { type: 'shift.confirm' as const, data: { shiftId: openShift().id } };
      const isNewDay = session && time.now() - toEpochMs(session.startAt) > NEW_DAY_AFTER;
      const ends = isNewDay
        ? [{ type: 'session.end' as const, data: { sessionId: session.id } }]
        : [];
      await accounts.signedIn().commit(confirmation, ...ends);
      noteActivity(core);
    },

    /** `trueEnd` and `breakEnds` mend what was left running. Resolves to the ended shift's id. */
    async endShift(
      odometer: OdometerEntry,
      trueEnd?: number,
      breakEnds: ChangeData['shift.end']['breakEnds'] = [],
    ) {
      const shiftId = openShift().id;
      const correction = trueEnd === undefined ? {} : { trueEnd: toInstant(trueEnd) };
      const mended = { ...correction, ...(breakEnds.length > 0 && { breakEnds }) };
      refuseImpossibleTimes(openShift(), mended, toInstant(time.now()));
      const data = { shiftId, endOdometer: reading(odometer), ...mended };
      // A phone that had no signal may have clocked in as well. One left from another day is asked about.
      const twins = where(
        stores.records.getState().shifts,
        (other) => other.id !== shiftId && !other.clockOut && !isLongShift(other, time.now()),
      );
      const ends = [data, ...twins.map(({ id }) => ({ shiftId: id, ...correction }))];
      await accounts
        .signedIn()
        .commit(...ends.map((end) => ({ type: 'shift.end' as const, data: end })));
      return shiftId;
    },

    /** Tracking stops with the sign-in, so the vehicle is left too. An open shift keeps running. */
    async signOut() {
      await leaveVehicle();
      await accounts.signOut();
    },
  };
}
