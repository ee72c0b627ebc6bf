import {
  NO_RECORDS,
  RECORD_KINDS,
  withRecords,
  type RecordSet,
} from '../../domain/replay/recordSet';
import type { RecordLists, SyncPage } from '../../domain/wire';
import type { Storage } from '../device/storage/storage';
import { readOrNull, removeKeys, writeJson } from './json';

/** Android cannot read back a value over about 2 MB. */
const PART_CHARACTERS = 200_000;
const ADDITIONS_BEFORE_REWRITE = 100;

type LastPull = Pick<SyncPage, 'cursor' | 'day' | 'serverTime'>;

interface Manifest {
  lastPull: LastPull;
  parts: number[];
  additions: number;
}

function splitIntoParts(lists: RecordLists[]): RecordLists[] {
  const parts: Record<string, unknown[]>[] = [];
  let room = 0;
  for (const kind of RECORD_KINDS) {
    for (const record of lists.flatMap((list): unknown[] => list[kind] ?? [])) {
      if (room <= 0) {
        parts.push({});
        room = PART_CHARACTERS;
      }
      (parts.at(-1)![kind] ??= []).push(record);
      room -= JSON.stringify(record).length;
    }
  }
  return parts;
}

const asLists = (records: RecordSet): RecordLists =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, [...records[kind].values()]]));

/**
 * The records as last pulled. They are stored in parts, and the write of the manifest that lists
 * those parts is what commits a pull.
 */
export async function openSnapshot(storage: Storage, key: string) {
  const partKey = (number: number) => `${key}/${number}`;
  // The server has all of this too, so a copy that cannot be read is simply pulled again.
  let manifest = await readOrNull<Manifest>(storage, key);
  let nextPart = Math.max(0, ...(manifest?.parts ?? [])) + 1;
  const stored = await Promise.all(
    (manifest?.parts ?? []).map((part) => readOrNull<RecordLists>(storage, partKey(part))),
  );
  if (stored.includes(null)) manifest = null;
  let storedIsCurrent = true;

  async function commit(lists: RecordLists[], next: Manifest) {
    for (const part of splitIntoParts(lists)) {
      next.parts.push(nextPart);
      await writeJson(storage, partKey(nextPart++), part);
    }
    await writeJson(storage, key, next);
    manifest = next;
  }

  function removeUnlistedParts() {
    const listed = new Set(manifest?.parts.map(partKey));
    return removeKeys(storage, (name) => name.startsWith(`${key}/`) && !listed.has(name));
  }

  const snapshot = {
    records: manifest ? withRecords(NO_RECORDS, stored as RecordLists[]) : NO_RECORDS,
    lastPull: manifest?.lastPull ?? null,

    /** The new records can be read at once, and stay readable even if storing them fails. */
    async absorb(pages: SyncPage[]) {
      const { cursor, day, serverTime } = pages.at(-1)!;
      const lastPull = { cursor, day, serverTime };
      const { reset } = pages[0]!;
      const lists = pages.map(({ changed }) => changed);
      snapshot.records = withRecords(reset ? NO_RECORDS : snapshot.records, lists);
      snapshot.lastPull = lastPull;

      const canAddTo = storedIsCurrent && !reset ? manifest : null;
      const base = canAddTo && canAddTo.additions < ADDITIONS_BEFORE_REWRITE ? canAddTo : null;
      storedIsCurrent = false;
      try {
        if (base) {
          const additions =
            base.additions + Number(lists.some((list) => Object.keys(list).length > 0));
          await commit(lists, { lastPull, parts: [...base.parts], additions });
        } else {
          await commit([asLists(snapshot.records)], { lastPull, parts: [], additions: 0 });
        }
        storedIsCurrent = true;
      } finally {
        if (!base || !storedIsCurrent) await removeUnlistedParts();
      }
    },
  };
  return snapshot;
}
