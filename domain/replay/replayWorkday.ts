import type { WorkdayChanges } from '../changes';
import { where } from '../collections';
import { claimAsItStands, shareVehicles, type Claim } from '../hours/claims';
import type { DerivedSession } from '../hours/deriveWorkdays';
import { withChange, type WorkdayChange } from '../hours/driverFacts';
import { factsOf } from '../hours/facts';
import { isSame, revisionsBetween } from '../hours/revisions';
import type { Operator, VehicleHolder, VehicleSession } from '../records';
import type { Draft, RecordSet } from './recordSet';
import type { Replays } from './replays';

/** Those known to have held the vehicle: now, and before each scan that is still queued. */
function knownHolders({ vehicles, sessions }: RecordSet, vehicleId: string) {
  const earlier = where(sessions, (it) => it.vehicleId === vehicleId).map(
    (it) => it.previousHolder,
  );
  const holders = [...earlier, vehicles.get(vehicleId)?.holder].flatMap((holder) => holder ?? []);
  return new Map(holders.map((holder) => [holder.sessionId, holder]));
}

/** A phone holds no colleague's sessions. It knows of them only as holders and as takeovers. */
function colleaguesClaims(records: RecordSet, vehicleId: string): Claim[] {
  const own = where(records.sessions, (session) => session.vehicleId === vehicleId);
  const holding = where(
    knownHolders(records, vehicleId),
    ({ sessionId }) => !records.sessions.has(sessionId),
  ).map(({ sessionId: id, operatorId, since }) =>
    claimAsItStands({ id, operatorId, vehicleId, startAt: since, endAt: null, endedBy: null }),
  );
  const takeovers = own.flatMap(({ id, endAt, endedBy }) => {
    const isKnown = [...own, ...holding].some(
      (other) => other.id !== id && !other.void && other.startAt === endAt,
    );
    if (!endAt || endedBy !== 'takeover' || isKnown) return [];
    const colleague = { id: `takeover of ${id}`, operatorId: 'colleague', vehicleId };
    return claimAsItStands({ ...colleague, startAt: endAt, endAt, endedBy: 'driver' });
  });
  return [...holding, ...takeovers];
}

function showHolder(draft: Draft, vehicleId: string, holder: VehicleHolder | null) {
  const vehicle = draft.records.vehicles.get(vehicleId);
  if (!vehicle || vehicle.holder?.sessionId === holder?.sessionId) return;
  const isInService = vehicle.status === 'available' || vehicle.status === 'in_use';
  const status = isInService ? (holder ? 'in_use' : 'available') : vehicle.status;
  draft.put('vehicles', { ...vehicle, holder, status });
}

function showSessionsOf(draft: Draft, vehicleId: string, derived: DerivedSession[], by: Operator) {
  const { sessions, vehicles } = draft.records;
  const holders = knownHolders(draft.records, vehicleId);
  const own = derived.filter(({ claim }) => claim.vehicleId === vehicleId);
  const claims = own.map(({ claim }) => claim);
  const outcomes = shareVehicles([...claims, ...colleaguesClaims(draft.records, vehicleId)]);
  const outcomeOf = new Map(outcomes.map((outcome) => [outcome.id, outcome]));
  const driverOf = (id: string) =>
    outcomeOf.get(id)?.operatorId === by.id ? by.name : holders.get(id)?.operatorName;

  for (const { claim, ...fields } of own) {
    const { operatorId, startAt, endAt, endedBy, takenOverById, ...outcome } = outcomeOf.get(
      claim.id,
    )!;
    const shown = sessions.get(claim.id);
    const { method, manualReason = null } = fields.facts;
    const session: VehicleSession = {
      ...(shown ?? {
        method,
        manualReason,
        flags: [],
        previousHolder: vehicles.get(vehicleId)?.holder,
      }),
      ...fields,
      ...{ operatorId, vehicleId, startAt, endAt, endedBy, void: !!outcome.void },
      takenOverBy: takenOverById ? (driverOf(takenOverById) ?? shown?.takenOverBy ?? null) : null,
    };
    if (!isSame(shown, session)) draft.put('sessions', session);
  }

  const open = outcomes.find(({ endAt }) => endAt === null);
  const holder = open && {
    sessionId: open.id,
    operatorId: open.operatorId,
    operatorName: driverOf(open.id) ?? 'Another driver',
    since: open.startAt,
  };
  showHolder(draft, vehicleId, holder ?? null);
}

const lastReadingOf = (session?: DerivedSession) =>
  session?.endOdometer ?? session?.startOdometer ?? null;

/** Adds the change to the facts that the records carry, and derives them as the server will. */
function replay(draft: Draft, change: WorkdayChange, by: Operator) {
  const facts = factsOf(draft.records.sessions.values(), draft.records.shifts.values());
  const revised = revisionsBetween(facts, withChange(facts, change, { operatorId: by.id }));

  for (const { after } of revised.shifts) {
    const shown = draft.records.shifts.get(after.id);
    draft.put('shifts', { ...shown, ...after, flags: shown?.flags ?? [] });
  }
  for (const vehicleId of new Set(revised.sessions.map(({ after }) => after.claim.vehicleId)))
    showSessionsOf(draft, vehicleId, revised.after.sessions, by);
  for (const { before, after } of revised.sessions) {
    const { vehicleId, startAt: lastOdometerAt } = after.claim;
    const lastOdometer = lastReadingOf(after);
    if (lastOdometer !== null && lastOdometer !== lastReadingOf(before))
      draft.edit('vehicles', vehicleId, () => ({ lastOdometer, lastOdometerAt }));
  }
}

export const WORKDAY_REPLAYS: Replays<keyof WorkdayChanges> = {
  'session.start': replay,
  'session.odometer': replay,
  'session.end': replay,
  'session.undo': replay,
  'break.start': replay,
  'break.end': replay,
  'shift.confirm': replay,
  'shift.end': replay,
};
