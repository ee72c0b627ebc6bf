import type { Change, WorkdayChanges } from '../changes';
import { sortedBy, where } from '../collections';
import type { Operator, Vehicle, VehicleHolder, VehicleSession } from '../records';
import { isLaterScan, sessionEnd, type Scan, type SessionEnd } from '../sessions';
import { breaksUpTo, driverEnd, withBreakEnded, withBreakStarted } from '../shifts';
import { earlierOf, laterOf, type Instant } from '../time';
import type { Draft } from './recordSet';
import type { Replays } from './replays';

const heldBy = (vehicle: Vehicle, holder: VehicleHolder | null): Partial<Vehicle> => ({
  holder,
  status: vehicle.status === 'off_road' ? 'off_road' : holder ? 'in_use' : 'available',
});

const sessionsOf = (draft: Draft, shiftId: string) =>
  sortedBy(
    where(draft.records.sessions, (session) => session.shiftId === shiftId),
    ({ startAt, id }) => startAt + id,
  );

function settle(draft: Draft, session: VehicleSession, given: SessionEnd[], laterScans: Scan[]) {
  const { endAt, endedBy } = session;
  const known = endAt && endedBy ? [{ at: endAt, cause: endedBy }] : [];
  const end = sessionEnd(session, [...known, ...given], laterScans);
  if (!end) return;
  draft.edit('sessions', session.id, () => ({ endAt: end.at, endedBy: end.cause }));
  draft.edit('vehicles', session.vehicleId, (vehicle) =>
    vehicle.holder?.sessionId === session.id ? heldBy(vehicle, null) : {},
  );
}

function startSession(draft: Draft, { at, data }: Change<'session.start'>, by: Operator) {
  const { sessionId, ...fields } = data;
  const session: VehicleSession = {
    ...fields,
    id: sessionId,
    operatorId: by.id,
    startAt: at,
    endAt: null,
    endedBy: null,
    takenOverBy: null,
    startOdometer: data.startOdometer ?? null,
    endOdometer: null,
    flags: [],
  };
  const rivals = where(
    draft.records.sessions,
    (other) => other.operatorId === by.id || other.vehicleId === data.vehicleId,
  );
  if (!draft.add('sessions', session)) return;

  const holder = { sessionId, operatorId: by.id, operatorName: by.name, since: at };
  draft.edit('vehicles', data.vehicleId, (vehicle) =>
    vehicle.holder && vehicle.holder.since > at ? {} : heldBy(vehicle, holder),
  );
  for (const rival of rivals) if (isLaterScan(session, rival)) settle(draft, rival, [], [session]);
  settle(
    draft,
    session,
    [],
    rivals.filter((rival) => isLaterScan(rival, session)),
  );

  const times = { clockIn: at, clockOut: null, confirmedAt: null, breaks: [] };
  const owner = { operatorId: by.id, vehicleSessionId: sessionId };
  draft.add('shifts', { id: data.shiftId, ...owner, ...times, flags: [] });
  draft.edit('shifts', data.shiftId, ({ clockIn, clockOut }) => ({
    vehicleSessionId: sessionsOf(draft, data.shiftId).at(-1)!.id,
    clockIn: earlierOf(clockIn, at),
    // A scan after the clock-out means that the driver is still at work.
    clockOut: clockOut && clockOut >= at ? clockOut : null,
  }));
}

function noteOdometer(
  draft: Draft,
  sessionId: string,
  reading: 'startOdometer' | 'endOdometer',
  value: number | null | undefined,
) {
  const session = draft.records.sessions.get(sessionId);
  if (!session || value == null) return;
  draft.put('sessions', { ...session, [reading]: value });
  draft.edit('vehicles', session.vehicleId, () => ({ lastOdometer: value }));
}

function endSession(draft: Draft, sessionId: string, at: Instant) {
  const session = draft.records.sessions.get(sessionId);
  if (session) settle(draft, session, [{ at, cause: 'driver' }], []);
}

function endShift(draft: Draft, change: Change<'shift.end'>) {
  const { at, data } = change;
  const shift = draft.records.shifts.get(data.shiftId);
  if (!shift) return;
  const sessions = sessionsOf(draft, shift.id);
  const driven = sessions.filter(({ startAt }) => startAt <= laterOf(shift.clockIn, at));
  const last = driven.at(-1);
  const end = driverEnd(change, shift.clockIn, last?.startAt ?? shift.clockIn);
  for (const { id } of driven) endSession(draft, id, end);
  if (last) noteOdometer(draft, last.id, 'endOdometer', data.endOdometer);
  if (driven.length < sessions.length) return;
  const clockOut = earlierOf(end, shift.clockOut ?? end);
  draft.put('shifts', { ...shift, clockOut, breaks: breaksUpTo(clockOut, shift.breaks) });
}

function noteBreak(draft: Draft, { type, at, data }: Change<'break.start' | 'break.end'>) {
  const rule = type === 'break.start' ? withBreakStarted : withBreakEnded;
  draft.edit('shifts', data.shiftId, ({ breaks }) => ({ breaks: rule(breaks, data.breakId, at) }));
}

export const WORKDAY_REPLAYS: Replays<keyof WorkdayChanges> = {
  'session.start': startSession,
  'session.odometer': (draft, { data }) =>
    noteOdometer(draft, data.sessionId, 'startOdometer', data.startOdometer),
  'session.end'(draft, { at, data }) {
    endSession(draft, data.sessionId, at);
    noteOdometer(draft, data.sessionId, 'endOdometer', data.endOdometer);
  },
  'break.start': noteBreak,
  'break.end': noteBreak,
  'shift.confirm': (draft, { at, data }) =>
    draft.edit('shifts', data.shiftId, () => ({ confirmedAt: at })),
  'shift.end': endShift,
};
