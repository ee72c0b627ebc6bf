import { where } from '../../domain/collections';
import { typedOdometer } from '../../domain/input/numbers';
import { Refusal } from '../../domain/refusal';
import { isLongShift, openBreak } from '../../domain/shifts';
import { HOUR, toEpochMs, toInstant } from '../../domain/time';
import { previousOdometer } from '../../domain/workday';
import type { Accounts } from '../account/accounts';
import type { Core } from '../core';

export const ODOMETER_LOWER = 'odometer_lower';

/** A new day always needs a new scan, even in a shift that really is still running. */
const NEW_DAY_AFTER = 20 * HOUR;

export interface OdometerEntry {
  typed: string;
  /** The driver has been told that it is below the last reading, and stands by it. */
  lowerConfirmed?: boolean;
}

export function createShiftActions({ stores, device, time }: Core, accounts: Accounts) {
  const workday = () => stores.records.getState().workday;

  function openShift() {
    const { shift } = workday();
    if (!shift) throw new Refusal('no_shift', 'This shift has already ended.');
    return shift;
  }

  function reading({ typed, lowerConfirmed }: OdometerEntry): number {
    const value = typedOdometer(typed);
    const previous = previousOdometer(workday());
    if (previous === null || value >= previous || lowerConfirmed) return value;
    throw new Refusal(
      ODOMETER_LOWER,
      'That is lower than the last reading. Check it, or confirm it.',
      'odometer',
    );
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

    async endBreak() {
      const { id: shiftId, breaks } = openShift();
      // Two phones can each have started one.
      const ends = breaks
        .filter(({ end }) => end === null)
        .map(({ id: breakId }) => ({ type: 'break.end' as const, data: { shiftId, breakId } }));
      if (ends.length > 0) await accounts.signedIn().commit(...ends);
    },

    async confirmStillWorking() {
      const { session } = workday();
      const confirmation = { type: 'shift.confirm' as const, data: { shiftId: openShift().id } };
      const isNewDay = session && time.now() - toEpochMs(session.startAt) > NEW_DAY_AFTER;
      const ends = isNewDay
        ? [{ type: 'session.end' as const, data: { sessionId: session.id } }]
        : [];
      await accounts.signedIn().commit(confirmation, ...ends);
    },

    /** `trueEnd` is for a shift that was left running. Resolves to the id of the ended shift. */
    async endShift(odometer: OdometerEntry, trueEnd?: number) {
      const { id: shiftId, clockIn } = openShift();
      const lastScan = toEpochMs(workday().lastSession?.startAt ?? clockIn);
      if (trueEnd !== undefined && (trueEnd < lastScan || trueEnd > time.now())) {
        throw new Refusal('invalid_input', 'Enter a time between your last scan and now.', 'time');
      }
      const correction = trueEnd === undefined ? {} : { trueEnd: toInstant(trueEnd) };
      const data = { shiftId, endOdometer: reading(odometer), ...correction };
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
