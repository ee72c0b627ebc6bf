import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { where } from '../../domain/collections';
import { droppedFromStandby, NO_HOLDINGS, type Holdings } from '../../domain/holdings';
import {
  NO_RECORDS,
  RECORD_KINDS,
  withRecords,
  type RecordSet,
  type RecordUpdate,
} from '../../domain/replay/recordSet';
import type { RecordLists, SyncPage } from '../../domain/wire';
import type { Core } from '../core';
import { readStored, removeKeys, writeJson } from '../store/json';
import { isWholePart, splitIntoParts } from './snapshotParts';

const ADDITIONS_BEFORE_REWRITE = 100;

const ids = z.array(z.string());
const manifestShape = z.object({
  lastPull: z
    .object({
      cursor: z.string().nullable(),
      day: z.object({ start: z.string(), end: z.string() }),
      serverTime: z.string(),
    })
    .nullable(),
  holdings: z
    .object({
      vehiclesAt: z.string().nullable(),
      heldVehicleIds: ids,
      standby: z.object({ vehicleIds: ids, dueBefore: z.string() }).nullable(),
    })
    .optional(),
  parts: z.array(z.number()),
  /** The last full copy, which lies under `parts` until the next one is whole. */
  outgoingParts: z.array(z.number()).default([]),
  additions: z.number(),
});

type Manifest = z.infer<typeof manifestShape>;

const NO_MANIFEST: Manifest = { lastPull: null, parts: [], outgoingParts: [], additions: 0 };

interface Contents {
  records: RecordSet;
  /** As much as has come of a full copy that is under way. */
  incoming: RecordSet | null;
  lastPull: Manifest['lastPull'];
  holdings: Holdings;
}

const asLists = (records: RecordSet): RecordLists =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, [...records[kind].values()]]));

/** Release 1.0 stored no holdings, since it held every vehicle's tasks. */
const everything = ({ vehicles }: RecordSet, { lastPull }: Manifest): Holdings => ({
  vehiclesAt: lastPull?.serverTime ?? null,
  heldVehicleIds: [...vehicles.keys()],
  standby: null,
});

async function readContents(
  manifest: Manifest,
  readPart: (number: number) => Promise<unknown>,
): Promise<Contents> {
  const outgoing = await Promise.all(manifest.outgoingParts.map(readPart));
  const current = await Promise.all(manifest.parts.map(readPart));
  const parts = [...outgoing, ...current];
  const records = withRecords(NO_RECORDS, parts.filter(isWholePart));
  const incoming =
    outgoing.length > 0 ? withRecords(NO_RECORDS, current.filter(isWholePart)) : null;
  const { lastPull, holdings = everything(records, manifest) } = manifest;
  if (parts.every(isWholePart)) return { records, incoming, lastPull, holdings };
  // The server has all of this too, so what is left need only serve until it is pulled again.
  return {
    records,
    incoming,
    lastPull: lastPull && { ...lastPull, cursor: null },
    holdings: NO_HOLDINGS,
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
export async function openSnapshot({ device: { storage }, errors }: Core, key: string) {
  const read = (name: string) =>
    readStored(storage, name, z.unknown()).catch(errors.noting('snapshot.read'));
  const partKey = (number: number) => `${key}/${number}`;
  const writing = new Mutex();
  let manifest = manifestShape.catch(NO_MANIFEST).parse(await read(key));
  let contents = await readContents(manifest, (part) => read(partKey(part)));
  let nextPart = Math.max(0, ...manifest.outgoingParts, ...manifest.parts) + 1;
  let storedIsCurrent = true;

  async function writeParts(update: RecordUpdate) {
    const numbers: number[] = [];
    for (const part of splitIntoParts(update)) {
      numbers.push(nextPart);
      await writeJson(storage, partKey(nextPart++), part);
    }
    return numbers;
  }

  async function append(update: RecordUpdate) {
    const added = await writeParts(update);
    const { parts, outgoingParts, additions } = manifest;
    return { parts: [...parts, ...added], outgoingParts, additions: additions + added.length };
  }

  const rewrite = async (records: RecordSet) => ({
    parts: await writeParts(asLists(records)),
    outgoingParts: [...manifest.outgoingParts, ...manifest.parts],
    additions: 0,
  });

  function removeUnlistedParts() {
    const listed = new Set([...manifest.outgoingParts, ...manifest.parts].map(partKey));
    return removeKeys(storage, (name) => name.startsWith(`${key}/`) && !listed.has(name));
  }

  /** `update` leads from the last contents to these. Without one, they are written whole. */
  function change(next: Contents, update: RecordUpdate | null) {
    const { records, incoming, lastPull, holdings } = (contents = next);
    return writing.runExclusive(async () => {
      const canAppend = update && storedIsCurrent && manifest.additions < ADDITIONS_BEFORE_REWRITE;
      const leavesParts = !canAppend || manifest.outgoingParts.length > 0;
      storedIsCurrent = false;
      try {
        const written = await (canAppend ? append(update) : rewrite(incoming ?? records));
        const listed = { ...written, lastPull, holdings, ...(!incoming && { outgoingParts: [] }) };
        await writeJson(storage, key, listed);
        manifest = listed;
        storedIsCurrent = true;
      } finally {
        if (leavesParts || !storedIsCurrent) await removeUnlistedParts();
      }
    });
  }

  function withUpdate({ records, incoming, ...rest }: Contents, update: RecordUpdate): Contents {
    return {
      ...rest,
      records: withRecords(records, [update]),
      incoming: incoming && withRecords(incoming, [update]),
    };
  }

  return {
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
