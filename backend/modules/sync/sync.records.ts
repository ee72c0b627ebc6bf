import type { RecordKind, RecordTypes } from '../../../domain/records';
import type { RecordIds, RecordLists } from '../../../domain/wire';
import type { Scope } from '../../core/context';
import type { Table } from '../../core/table';
import { photos } from '../photos/photos.model';
import { binScans, signatures } from '../proof/proof.model';
import { workerTags } from '../proximity/proximity.model';
import { phoneSessions } from '../sessions/sessions.model';
import { phoneShifts } from '../shifts/shifts.model';
import { tasks } from '../tasks/tasks.model';
import { messages, tickets } from '../tickets/tickets.model';
import { vehicles } from '../vehicles/vehicles.model';
import { weighbridges, weighs } from '../weighing/weighing.model';
import type { FeedEntry } from './sync.model';

const TABLES: { [K in RecordKind]: Pick<Table<RecordTypes[K]>, 'withIds'> } = {
  vehicles,
  sessions: phoneSessions,
  shifts: phoneShifts,
  tasks,
  binScans,
  photos,
  signatures,
  weighbridges,
  weighs,
  tickets,
  messages,
  workerTags,
};

const isAnothers = (record: object, operatorId: string) =>
  'operatorId' in record && record.operatorId !== operatorId;

/** Where another driver stood for a scan or a photo is for the office alone. */
const asSeenBy = (operatorId: string, record: object) =>
  'lat' in record && isAnothers(record, operatorId) ? { ...record, lat: null, lng: null } : record;

/** Each record as it was at its entry's position, or later. */
export async function readRecords(scope: Scope, operatorId: string, entries: FeedEntry[]) {
  const changed: Record<string, object[]> = {};
  const removed: RecordIds = {};
  const ownIds = new Set(
    entries.filter(({ audienceId }) => audienceId === operatorId).map(({ id }) => id),
  );

  for (const kind of new Set(entries.map((entry) => entry.kind))) {
    const ids = new Set(entries.filter((entry) => entry.kind === kind).map(({ id }) => id));
    for (const record of await TABLES[kind].withIds(scope, [...ids])) {
      if (ownIds.has(record.id) && isAnothers(record, operatorId)) continue;
      (changed[kind] ??= []).push(asSeenBy(operatorId, record));
      ids.delete(record.id);
    }
    if (ids.size > 0) removed[kind] = [...ids];
  }
  return { changed: changed as RecordLists, removed };
}
