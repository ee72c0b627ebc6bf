import { LRUCache } from 'lru-cache';

import type { RecordKind, RecordTypes } from '../../../domain/records';
import type { Scope } from '../../core/context';
import type { Table } from '../../core/table';
import { photos } from '../photos/photos.model';
import { binScans, signatures } from '../proof/proof.model';
import { workerTags } from '../proximity/proximity.model';
import { sessions } from '../sessions/sessions.model';
import { shifts } from '../shifts/shifts.model';
import { tasks } from '../tasks/tasks.model';
import { messages, tickets } from '../tickets/tickets.model';
import { vehicles } from '../vehicles/vehicles.model';
import { weighbridges, weighs } from '../weighing/weighing.model';
import type { FeedLot } from './sync.model';

const TABLES: { [K in RecordKind]: Pick<Table<RecordTypes[K]>, 'withIds'> } = {
  vehicles,
  sessions,
  shifts,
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

/** These are the same for every phone of a company, and never change but by moving up the feed. */
const SHARED_KINDS: RecordKind[] = ['vehicles', 'tasks'];
const shared = new LRUCache<string, { epoch: string; position: number; json: string }>({
  maxSize: 24 * 1024 * 1024,
  sizeCalculation: ({ json }) => json.length,
});

/** Where another driver stood for a scan or a photo is for the office alone. */
function asSeenBy(operatorId: string, record: object) {
  const isOthersPlace =
    'lat' in record && 'operatorId' in record && record.operatorId !== operatorId;
  return isOthersPlace ? { ...record, lat: null, lng: null } : record;
}

/** A list of the records, each as it was at its position or later. */
export async function recordsAsJson(
  scope: Scope,
  operatorId: string,
  epoch: string,
  { kind, ids, positions }: FeedLot,
) {
  const list: string[] = [];
  const unread = new Map<string, number>();
  for (const [index, id] of ids.entries()) {
    const [kept, position] = [shared.get(id), positions[index]!];
    if (kept?.position === position && kept.epoch === epoch) list.push(kept.json);
    else unread.set(id, position);
  }

  const records = unread.size > 0 ? await TABLES[kind].withIds(scope, [...unread.keys()]) : [];
  for (const record of records) {
    const json = JSON.stringify(asSeenBy(operatorId, record));
    list.push(json);
    if (SHARED_KINDS.includes(kind))
      shared.set(record.id, { epoch, position: unread.get(record.id)!, json });
  }
  return `[${list.join()}]`;
}
