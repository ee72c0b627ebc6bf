import type { WorkdayChanges } from '../../../domain/changes';
import { deriveWorkdays } from '../../../domain/hours/deriveWorkdays';
import { withChange, withShiftEnd } from '../../../domain/hours/driverFacts';
import type { Facts } from '../../../domain/hours/facts';
import type { Instant } from '../../../domain/time';
import type { ChangeHandler, ChangeHandlers } from '../../core/changeHandler';
import type { Write } from '../../core/companyWrite';
import type { Driver } from '../../core/context';
import { HttpRefusal, notFound } from '../../core/errors';
import { raiseFlag } from '../flags/flags.model';
import { operators } from '../operators/operators.model';
import { vehicles } from '../vehicles/vehicles.model';
import { flagLateChange } from './workdays.late';
import { factsOfSession, factsOfShift } from './workdays.model';
import { deriveInContext, saveRevisions } from './workdays.service';
import * as schemas from './workdays.validation';

const senderOf = ({ now }: Write, { operatorId, cutOffAt }: Driver) => ({
  operatorId,
  receivedAt: now,
  cutOffAt: cutOffAt ?? undefined,
});

/** Those that the driver scanned, and those that the office has given them. */
const sessionsOf = ({ operatorId }: Driver, facts: Facts) =>
  deriveWorkdays(facts).sessions.filter(
    (session) => session.facts.operatorId === operatorId || session.claim.operatorId === operatorId,
  );

const taken = (noun: string) =>
  new HttpRefusal(409, 'already_exists', `Another ${noun} has this id.`);

async function save(write: Write, stored: Facts, edited: Facts, at: Instant) {
  const revisions = await deriveInContext(write, stored, edited);
  await flagLateChange(write, revisions, at);
  await saveRevisions(write, revisions);
}

const startSession: ChangeHandler<'session.start'> = async (write, change, driver) => {
  const { sessionId, shiftId, vehicleId, method } = change.data;
  const vehicle = await vehicles.get(write, vehicleId);
  const stored = await factsOfShift(write, shiftId);
  if (stored.scans.length > 0 && sessionsOf(driver, stored).length === 0) throw taken('shift');
  const known = stored.scans.find(({ id }) => id === sessionId);
  if (known?.vehicleId === vehicleId) return;
  if (known) throw taken('session');

  if (method === 'manual') await raiseFlag(write, 'sessions', sessionId, 'manual');
  if (vehicle.status === 'off_road') await raiseFlag(write, 'sessions', sessionId, 'off_road');
  let edited = withChange(stored, change, senderOf(write, driver));
  // Deactivation could not end a shift that had not reached the server.
  if (driver.cutOffAt && !(await operators.get(write, driver.operatorId)).active)
    edited = withShiftEnd(edited, shiftId, { by: 'deactivation', at: driver.cutOffAt });
  await save(write, stored, edited, change.at);
};

const addToWorkday: ChangeHandler<Exclude<keyof WorkdayChanges, 'session.start'>> = async (
  write,
  change,
  driver,
) => {
  const { data } = change;
  const sessionId = 'sessionId' in data ? data.sessionId : undefined;
  const stored = await ('sessionId' in data
    ? factsOfSession(write, data.sessionId)
    : factsOfShift(write, data.shiftId));
  if (!sessionsOf(driver, stored).some(({ id }) => id === (sessionId ?? id)))
    throw notFound(sessionId ? 'session' : 'shift');
  await save(write, stored, withChange(stored, change, senderOf(write, driver)), change.at);
};

export const workdayChanges: ChangeHandlers<keyof WorkdayChanges> = {
  'session.start': { data: schemas.sessionStarted, apply: startSession },
  'session.odometer': { data: schemas.sessionOdometer, apply: addToWorkday },
  'session.end': { data: schemas.sessionEnded, apply: addToWorkday },
  'session.undo': { data: schemas.sessionUndone, apply: addToWorkday },
  'break.start': { data: schemas.breakStarted, apply: addToWorkday },
  'break.end': { data: schemas.breakEnded, apply: addToWorkday },
  'shift.confirm': { data: schemas.shiftConfirmed, apply: addToWorkday },
  'shift.end': { data: schemas.shiftEnded, apply: addToWorkday },
};
