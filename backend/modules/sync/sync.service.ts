import { DAY, toEpochMs } from '../../../domain/time';
import type { SyncPage } from '../../../domain/wire';
import type { Scope } from '../../core/context';
import { readFeed, readFeedHead } from './sync.model';
import { recordsAsJson } from './sync.records';

const PAGE_SIZE = 1000;
/** A full copy each day is what clears finished work off the phone. */
const CURSOR_LIFE = DAY;

/** A cursor is the feed's epoch, the time of the phone's last full copy, and a position. */
function readCursor(cursor = '') {
  const [, epoch, copiedAt, position] = /^(\w+)\.(\d{1,15})\.(\d{1,15})$/.exec(cursor) ?? [];
  return { epoch, copiedAt: Number(copiedAt), position: Number(position) };
}

/** A `SyncPage` as JSON. A cursor that cannot be followed is never an error: it gets a full copy. */
export async function pull(scope: Scope, operatorId: string, cursor?: string): Promise<string> {
  const now = toEpochMs(scope.now);
  const head = await readFeedHead(scope);
  const last = readCursor(cursor);
  const reset = last.epoch !== head.epoch || now - last.copiedAt > CURSOR_LIFE;
  const after = reset ? 0 : last.position;

  const range = { after, upTo: head.position, limit: PAGE_SIZE };
  const lots = after < head.position ? await readFeed(scope, operatorId, range) : [];
  const lists: string[] = [];
  for (const lot of lots) {
    lists.push(`"${lot.kind}":${await recordsAsJson(scope, operatorId, head.epoch, lot)}`);
  }

  const positions = lots.flatMap((lot) => lot.positions);
  const more = positions.length === PAGE_SIZE;
  const position = more ? Math.max(...positions) : Math.max(after, head.position);
  const rest: Omit<SyncPage, 'changed'> = {
    reset,
    more,
    cursor: [head.epoch, reset ? now : last.copiedAt, position].join('.'),
    serverTime: scope.now,
    day: { start: head.dayStart, end: head.dayEnd },
  };
  return `{"changed":{${lists.join()}},${JSON.stringify(rest).slice(1)}`;
}
