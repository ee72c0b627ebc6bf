import { Mutex } from 'async-mutex';

import { where } from '../../domain/collections';
import { droppedFromStandby, type Holdings } from '../../domain/holdings';
import {
  NO_RECORDS,
  RECORD_KINDS,
  withRecords,
  type RecordSet,
  type RecordUpdate,
} from '../../domain/replay/recordSet';
import type { RecordLists, SyncPage } from '../../domain/wire';
import type { Core } from '../core';
import { removeKeys, writeJson } from '../store/json';
import { NO_MANIFEST, readSnapshot, type Contents, type Manifest } from './snapshotManifest';
import { splitIntoParts } from './snapshotParts';

const MOST_ADDITIONS = 100;
const MOST_REPLACED_RECORDS = 1000;

const asLists = (records: RecordSet): RecordLists =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, [...records[kind].values()]]));

const countOf = (update: RecordUpdate) =>
  RECORD_KINDS.reduce((count, kind) => count + (update[kind]?.length ?? 0), 0);

/** Many small parts slow the opening down, and replaced records take up room. */
function isWorthRewriting({ additions, recordCount }: Manifest, records: RecordSet) {
  const needed = RECORD_KINDS.reduce((count, kind) => count + records[kind].size, 0);
  return additions >= MOST_ADDITIONS || recordCount - needed >= MOST_REPLACED_RECORDS;
}

function withUpdate({ records, incoming, ...rest }: Contents, update: RecordUpdate): Contents {
  return {
    ...rest,
    records: withRecords(records, [update]),
    incoming: incoming && withRecords(incoming, [update]),
  };
}

/** The page's records, less the tasks of vehicles that it takes off standby. */
function updateFrom({ changed, removed }: SyncPage, before: Contents, holdings: Holdings) {
  const dropped = droppedFromStandby(before.holdings, holdings).flatMap((vehicleId) =>
    where(before.records.tasks, (task) => task.assignedVehicleId === vehicleId)
      .map(({ id }) => id)
      .filter((id) => !changed.tasks?.some((task) => task.id === id)),
  );
  return { ...changed, removed: { ...removed, tasks: [...(removed.tasks ?? []), ...dropped] } };
}

/**
 * The records as last pulled. They are stored in parts, and the write of the manifest that lists
 * those parts is what commits a page. New records can be read at once, and stay readable even if
 * storing them fails.
 */
export async function openSnapshot(core: Core, key: string) {
  const { storage } = core.device;
  const partKey = (number: number) => `${key}/${number}`;
  const writing = new Mutex();
  const opened = await readSnapshot(core, key);
  let { manifest, contents } = opened;
  let nextPart = Math.max(0, ...manifest.outgoingParts, ...manifest.parts) + 1;
  let storedIsCurrent = true;

  async function append(update: RecordUpdate, to: Manifest): Promise<Manifest> {
    const parts = [...to.parts];
    for (const part of splitIntoParts(update)) {
      parts.push(nextPart);
      await writeJson(storage, partKey(nextPart++), part);
    }
    const additions = to.additions + Number(parts.length > to.parts.length);
    return { ...to, parts, additions, recordCount: to.recordCount + countOf(update) };
  }

  const listedParts = () => [...manifest.outgoingParts, ...manifest.parts];
  const rewrite = (records: RecordSet) =>
    append(asLists(records), { ...NO_MANIFEST, outgoingParts: listedParts() });

  function removeUnlistedParts() {
    const listed = new Set(listedParts().map(partKey));
    return removeKeys(storage, (name) => name.startsWith(`${key}/`) && !listed.has(name));
  }

  /** `update` leads from the last contents to these. Without one, they are written whole. */
  function change(next: Contents, update: RecordUpdate | null) {
    const { records, incoming, lastPull, holdings } = (contents = next);
    return writing.runExclusive(async () => {
      const canAppend =
        update && storedIsCurrent && !isWorthRewriting(manifest, incoming ?? records);
      const leavesParts = !canAppend || manifest.outgoingParts.length > 0;
      storedIsCurrent = false;
      try {
        const written = await (canAppend ? append(update, manifest) : rewrite(incoming ?? records));
        const listed = { ...written, lastPull, holdings, ...(!incoming && { outgoingParts: [] }) };
        await writeJson(storage, key, listed);
        manifest = listed;
        storedIsCurrent = true;
      } finally {
        if (leavesParts || !storedIsCurrent) await removeUnlistedParts();
      }
    });
  }

  return {
    wasDamaged: !opened.isWhole,
    read: (): Omit<Contents, 'incoming'> => contents,

    /** A full copy replaces the last only once it is whole, so nothing goes missing meanwhile. */
    absorb(page: SyncPage) {
      const { cursor, day, serverTime, reset, more } = page;
      const holdings = { ...contents.holdings, ...page.holdings };
      const update = updateFrom(page, contents, holdings);
      const { records, incoming } = withUpdate(
        reset ? { ...contents, incoming: NO_RECORDS } : contents,
        update,
      );
      const sets = more ? { records, incoming } : { records: incoming ?? records, incoming: null };
      const lastPull = { cursor, day, serverTime };
      return change({ ...sets, lastPull, holdings }, reset ? null : update);
    },

    /** For records that the server gave outside a pull. */
    add: (lists: RecordLists) => change(withUpdate(contents, lists), lists),

    /** Resolves once nothing is being written. */
    written: () => writing.waitForUnlock(),
  };
}

export type Snapshot = Awaited<ReturnType<typeof openSnapshot>>;
