import type { RecordKind, RecordTypes } from '../../../domain/records';
import { RECORD_KINDS } from '../../../domain/replay/recordSet';
import { DAY, toEpochMs } from '../../../domain/time';
import type { SyncPage } from '../../../domain/wire';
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
import { readFeed, readFeedHead } from './sync.model';

const PAGE_SIZE = 1000;
/** A full copy each day is what clears finished work off the phone. */
const CURSOR_LIFE = DAY;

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

/** A cursor is the feed's epoch, the time of the phone's last full copy, and a position. */
function readCursor(cursor = '') {
  const [, epoch, copiedAt, position] = /^(\w+)\.(\d{1,15})\.(\d{1,15})$/.exec(cursor) ?? [];
  return { epoch, copiedAt: Number(copiedAt), position: Number(position) };
}

/** Where another driver stood for a scan or a photo is for the office alone. */
function asSeenBy(operatorId: string, record: object) {
  const isOthersPlace =
    'lat' in record && 'operatorId' in record && record.operatorId !== operatorId;
  return isOthersPlace ? { ...record, lat: null, lng: null } : record;
}

/** A cursor that cannot be followed is never an error: it gets a full copy. */
export async function pull(scope: Scope, operatorId: string, cursor?: string): Promise<SyncPage> {
  const now = toEpochMs(scope.now);
  const head = await readFeedHead(scope);
  const last = readCursor(cursor);
  const reset = last.epoch !== head.epoch || now - last.copiedAt > CURSOR_LIFE;
  const after = reset ? 0 : last.position;

  const range = { after, upTo: head.position, limit: PAGE_SIZE };
  const entries = after < head.position ? await readFeed(scope, operatorId, range) : [];
  const changed: Record<string, unknown[]> = {};
  for (const kind of RECORD_KINDS) {
    const ids = entries.filter((entry) => entry.kind === kind).map(({ id }) => id);
    if (ids.length === 0) continue;
    const records = await TABLES[kind].withIds(scope, ids);
    changed[kind] = records.map((record) => asSeenBy(operatorId, record));
  }

  const more = entries.length === PAGE_SIZE;
  const position = more ? entries.at(-1)!.position : Math.max(after, head.position);
  return {
    changed,
    reset,
    more,
    cursor: [head.epoch, reset ? now : last.copiedAt, position].join('.'),
    serverTime: scope.now,
    day: { start: head.dayStart, end: head.dayEnd },
  };
}
