import { laterOf, type Instant } from '../../../domain/time';
import type { Write } from '../../core/companyWrite';
import { invalid } from '../../core/errors';
import { ownedBy } from '../../core/table';
import type { ChangeHandler } from '../changes/changes.handler';
import { raiseFlag, setFlags } from '../flags/flags.model';
import { shifts } from '../shifts/shifts.model';
import { settleShift } from '../shifts/shifts.settle';
import { vehicles } from '../vehicles/vehicles.model';
import { noteDriverEnd, odometerCheck, sessions } from './sessions.model';
import { settleSessions } from './sessions.settle';

export const startSession: ChangeHandler<'session.start'> = async (
  write,
  { at, data },
  operatorId,
) => {
  const { sessionId, shiftId, vehicleId, method } = data;
  const vehicle = await vehicles.get(write, vehicleId);
  if (!(await shifts.find(write, shiftId, ownedBy(operatorId)))) {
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
  await sessions.update(write, sessionId, { [reading]: value });
  await setFlags(write, 'sessions', 'odometer_lower', await odometerCheck(write.sql, sessionId));
}

export const noteStartOdometer: ChangeHandler<'session.odometer'> = async (
  write,
  { data },
  operatorId,
) => {
  const { id, shiftId } = await sessions.get(write, data.sessionId, ownedBy(operatorId));
  await noteOdometer(write, id, 'startOdometer', data.startOdometer);
  await settleSessions(write, shiftId, id);
};

export const endSession: ChangeHandler<'session.end'> = async (write, { at, data }, operatorId) => {
  const { id, shiftId } = await sessions.get(write, data.sessionId, ownedBy(operatorId));
  await noteDriverEnd(write.sql, id, at);
  await noteOdometer(write, id, 'endOdometer', data.endOdometer);
  await settleSessions(write, shiftId, id);
};

/** The office may end things only between their start and now. */
export function officeEnd(write: Write, start: Instant, asked: Instant | undefined): Instant {
  if (asked === undefined) return laterOf(start, write.now);
  if (asked < start) throw invalid(`"at" is before the last scan, at ${start}.`);
  if (asked > write.now) throw invalid('"at" is in the future. Leave it out to end now.');
  return asked;
}

export async function endSessionAsOffice(write: Write, id: string, at?: Instant) {
  const { shiftId, startAt } = await sessions.get(write, id);
  await sessions.update(write, id, { officeEndAt: officeEnd(write, startAt, at) });
  await raiseFlag(write, 'sessions', id, 'ended_by_office');
  await settleSessions(write, shiftId, id);
  return sessions.get(write, id);
}
