import { flagsWhere, type WorkdayFlag } from '../../../domain/flags/workday';
import type { Claim } from '../../../domain/hours/claims';
import type { DerivedShift } from '../../../domain/hours/deriveShifts';
import type { DerivedSession } from '../../../domain/hours/deriveWorkdays';
import type { Revision } from '../../../domain/hours/revisions';
import type { VehicleSession } from '../../../domain/records';
import type { Write } from '../../core/companyWrite';
import { defineTable } from '../../core/table';
import { raiseFlag, setFlags } from '../flags/flags.model';

const shiftRows = defineTable<{ id: string }, Omit<DerivedShift, 'breaks'> & { breaks: string }>({
  name: 'shifts',
  noun: 'shift',
  columns: ['id'],
  orderBy: 'clock_in',
});

const sessionRows = defineTable<{ id: string }, VehicleSession & DerivedSession>({
  name: 'vehicle_sessions',
  noun: 'session',
  columns: ['id'],
  orderBy: 'start_at',
});

export async function changeFlags(
  write: Write,
  kind: 'shifts' | 'sessions',
  id: string,
  { before = [], after }: Revision<WorkdayFlag[]>,
) {
  for (const name of after) if (!before.includes(name)) await raiseFlag(write, kind, id, name);
  for (const name of before)
    if (!after.includes(name)) await setFlags(write, kind, name, [{ id, flagged: false }]);
}

export async function saveShift(write: Write, { before, after }: Revision<DerivedShift>) {
  const { flags, breaks, ...fields } = after;
  const { id, splitFrom } = after;
  const row = { ...fields, breaks: JSON.stringify(breaks) };
  // A part that was merged away has left a void row, which a new split brings back.
  const exists =
    before ?? (splitFrom && (await shiftRows.find(write, id, { 'r.split_from = ?': splitFrom })));
  await (exists ? shiftRows.update(write, id, row) : shiftRows.insert(write, row));
  await changeFlags(write, 'shifts', id, { before: before?.flags, after: flags });
}

const flagsOf = (outcome?: Claim) =>
  flagsWhere({ conflict: outcome?.conflict, void: outcome?.void });

/** `derived` is left out where only another driver's scan has changed the outcome. */
export async function saveSession(
  write: Write,
  outcome: Revision<Claim>,
  derived?: DerivedSession,
) {
  const { before, after } = outcome;
  const { id, operatorId, vehicleId, startAt, endAt, endedBy } = after;
  const row = {
    ...derived,
    ...{ operatorId, vehicleId, startAt, endAt, endedBy },
    method: derived?.facts.method,
    void: after.void ?? false,
    takenOverBy: after.takenOverById ?? null,
  };
  await (before ? sessionRows.update(write, id, row) : sessionRows.insert(write, row));
  await changeFlags(write, 'sessions', id, { before: flagsOf(before), after: flagsOf(after) });
}
