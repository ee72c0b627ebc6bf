import { sortedBy, where } from '../../domain/collections';
import { STANDBY_VEHICLES } from '../../domain/holdings';
import type { Operator, Task } from '../../domain/records';
import { RECORD_KINDS, type RecordSet } from '../../domain/replay/recordSet';
import { DAY, toInstant } from '../../domain/time';
import type { SyncPage } from '../../domain/wire';
import type { Tables } from './tables';

interface AnyRecord {
  id: string;
  taskId?: string | null;
  ticketId?: string;
  parentId?: string;
}

/** Sessions, shifts, and tickets with all that hangs on them, are one operator's alone. */
function ownerOf({ sessions, shifts, tickets }: RecordSet, record: AnyRecord) {
  const id = record.ticketId ?? record.parentId ?? record.id;
  return (sessions.get(id) ?? shifts.get(id) ?? tickets.get(id))?.operatorId;
}

function taskOf({ tasks, weighs }: RecordSet, record: AnyRecord) {
  const id = record.taskId ?? record.parentId ?? record.id;
  return tasks.get(weighs.get(id)?.taskId ?? id);
}

function vehiclesFor({ records, plannedVehicleIds }: Tables, operatorId: string) {
  const own = where(records.sessions, (session) => session.operatorId === operatorId);
  const latestFirst = sortedBy(own, (session) => session.startAt).reverse();
  const inThisShift = own.filter(({ shiftId }) => records.shifts.get(shiftId)?.clockOut === null);
  const candidates = [
    plannedVehicleIds.get(operatorId) ?? [],
    latestFirst.map((session) => session.vehicleId),
    where(records.vehicles, ({ status }) => status !== 'off_road').map(({ id }) => id),
  ].flat();
  return {
    onFoot: own.every((session) => session.endAt !== null),
    heldVehicleIds: [...new Set(inThisShift.map((session) => session.vehicleId))].sort(),
    standbyIds: [...new Set(candidates)].slice(0, STANDBY_VEHICLES).sort(),
  };
}

const byKind = <T>(listOf: (kind: keyof RecordSet) => T[]) =>
  Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, listOf(kind)] as const).filter(([, list]) => list.length > 0),
  );

/** What the phone had been sent when it was given a cursor. */
interface Sent {
  databaseId: string;
  /** The tables' version at the last full copy. */
  copyVersion: number;
  /** By a description of each stream: the version up to which it was read. */
  versions: Record<string, number>;
  standbyKey: string;
  ownIds: Record<string, string[]>;
}

/** `GET /v1/sync` in memory. Everything comes in one page, and finished work never leaves. */
export function createStandInPull(tables: Tables, now: () => number) {
  const cursors = new Map<string, Sent>();

  return (operator: Operator, cursor: string | null): SyncPage => {
    const { records, databaseId, version } = tables;
    const given = cursors.get(cursor ?? '');
    const last = given?.databaseId === databaseId ? given : undefined;
    const copyVersion = last?.copyVersion ?? version;
    const midnight = now() - (now() % DAY);
    const { onFoot, heldVehicleIds, standbyIds } = vehiclesFor(tables, operator.id);
    const standby = { vehicleIds: standbyIds, dueBefore: toInstant(midnight + 2 * DAY) };
    const withStandby = onFoot || !last;

    const [ownKey, heldKey] = [JSON.stringify(operator), JSON.stringify(heldVehicleIds)];
    const standbyKey = withStandby ? JSON.stringify(standby) : last.standbyKey;
    const versions = {
      company: version,
      [ownKey]: version,
      [heldKey]: version,
      [standbyKey]: withStandby ? version : last.versions[standbyKey]!,
    };

    const wasOn = (task: Task, vehicleIds: (string | null)[]) =>
      tables.taskVehicleIds.get(task.id)!.some((id) => vehicleIds.includes(id));
    const isOnStandby = (task: Task) =>
      task.status === 'assigned' &&
      !task.cancelledAt &&
      standbyIds.includes(task.assignedVehicleId!) &&
      (task.dueFrom ?? '') < standby.dueBefore;

    function isNews(record: AnyRecord) {
      const changedAt = tables.versionOf(record);
      const isUnread = (key: string) => changedAt > (last?.versions[key] ?? 0);
      const [owner, task] = [ownerOf(records, record), taskOf(records, record)];
      if (owner) return owner === operator.id && isUnread(ownKey);
      if (!task) return isUnread('company');
      if (wasOn(task, heldVehicleIds)) return isUnread(heldKey);
      if (!withStandby || record !== task || !wasOn(task, standbyIds)) return false;
      return isUnread(standbyKey) && (isOnStandby(task) || changedAt > copyVersion);
    }

    const all = (kind: keyof RecordSet): AnyRecord[] => [...records[kind].values()];
    const ownIds = byKind((kind) =>
      all(kind).flatMap((record) => (ownerOf(records, record) === operator.id ? record.id : [])),
    );
    const next = `page-${cursors.size}`;
    cursors.set(next, { databaseId, copyVersion, versions, standbyKey, ownIds });
    return {
      changed: byKind((kind) => all(kind).filter(isNews)),
      removed: byKind(
        (kind) => last?.ownIds[kind]?.filter((id) => !ownIds[kind]?.includes(id)) ?? [],
      ),
      holdings: {
        vehiclesAt: toInstant(now()),
        heldVehicleIds,
        ...(withStandby && { standby: { ...standby, listedAt: toInstant(now()) } }),
      },
      ...(last?.versions[ownKey] === undefined && { operator }),
      reset: !last,
      databaseId,
      restored: given !== last,
      cursor: next,
      more: false,
      serverTime: toInstant(now()),
      day: { start: toInstant(midnight), end: toInstant(midnight + DAY) },
    };
  };
}
