import { laterOf, type Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { invalid } from '../../core/errors';
import { ANY_OWNER, ownedBy } from '../../core/table';
import type { ChangeHandler } from '../../core/changeHandler';
import { raiseFlag, setFlags } from '../flags/flags.model';
import { shifts } from '../shifts/shifts.model';
import { settleShift } from '../shifts/shifts.settle';
import { vehicles } from '../vehicles/vehicles.model';
import { noteDriverEnd, odometerChecks, sessions, type SessionRecord } from './sessions.model';
import { settleSessions } from './sessions.settle';

export const startSession: ChangeHandler<'session.start'> = async (
  write,
  { at, data },
  { operatorId },
) => {
  const { sessionId, shiftId, vehicleId, method } = data;
  const vehicle = await vehicles.get(write, vehicleId);
  if (await shifts.find(write, shiftId, ownedBy(operatorId))) {
    const sameScan = { 'r.shift_id = ?': shiftId, 'r.vehicle_id = ?': vehicleId };
    if (await sessions.find(write, sessionId, sameScan)) return;
  } else {
    await shifts.insert(write, {
      id: shiftId,
      operatorId,
      vehicleSessionId: sessionId,
      clockIn: at,
    });
  }
  await sessions.insert(write, {
    id: sessionId,
    operatorId,
    vehicleId,
    shiftId,
    method,
    startAt: at,
  });
  await noteOdometer(write, sessionId, 'startOdometer', data.startOdometer);
  if (method === 'manual') await raiseFlag(write, 'sessions', sessionId, 'manual');
  if (vehicle.status === 'off_road') await raiseFlag(write, 'sessions', sessionId, 'off_road');
  await settleSessions(write, shiftId, sessionId);
  await settleShift(write, shiftId);
};

export async function noteOdometer(
  write: Write,
  sessionId: string,
  reading: 'startOdometer' | 'endOdometer',
  value: number | null | undefined,
) {
  if (value == null) return;
  await sessions.update(
    write,
    sessionId,
    reading === 'startOdometer' ? { startOdometer: value } : { endOdometer: value },
  );
  await setFlags(write, 'sessions', 'odometer_lower', await odometerChecks(write.sql, sessionId));
}

export const noteStartOdometer: ChangeHandler<'session.odometer'> = async (
  write,
  { data },
  { operatorId },
) => {
  const { id, shiftId } = await sessions.get(write, data.sessionId, ownedBy(operatorId));
  await noteOdometer(write, id, 'startOdometer', data.startOdometer);
  await settleSessions(write, shiftId, id);
};

export const endSession: ChangeHandler<'session.end'> = async (
  write,
  { at, data },
  { operatorId },
) => {
  const { id, shiftId } = await sessions.get(write, data.sessionId, ownedBy(operatorId));
  await noteDriverEnd(write.sql, id, at);
  await noteOdometer(write, id, 'endOdometer', data.endOdometer);
  await settleSessions(write, shiftId, id);
};

/** The time of an end from the office, which must lie between the last scan and now. */
export async function officeEnd(write: Write, lastScan: SessionRecord, asked: Instant | undefined) {
  const { id, startAt, flags } = lastScan;
  const end = asked ?? write.now;
  if (end > write.now) throw invalid('"at" is in the future. Leave it out to end now.');
  if (flags.includes('future') && startAt > write.now) {
    // Left at its date, this scan would take the vehicle from everyone who scans it until then.
    await sessions.update(write, id, { startAt: write.now });
    return write.now;
  }
  if (asked && asked < startAt) throw invalid(`"at" is before the last scan, at ${startAt}.`);
  return laterOf(startAt, end);
}

export async function endSessionAsOffice(write: Write, id: string, at?: Instant) {
  const session = await sessions.get(write, id, ANY_OWNER);
  const { endAt } = session;
  if (endAt && endAt <= write.now && !at) return session;
  const officeEndAt = await officeEnd(write, session, at);
  await sessions.update(write, id, { officeEndAt });
  if (!endAt || officeEndAt < endAt) await raiseFlag(write, 'sessions', id, 'ended_by_office');
  await settleSessions(write, session.shiftId, id);
  await settleShift(write, session.shiftId);
  return sessions.get(write, id, ANY_OWNER);
}
