import dayjs from 'dayjs';
import { z } from 'zod';

import { sortedBy } from '../../domain/collections';
import { NO_HOLDINGS, type Holdings } from '../../domain/holdings';
import { NO_RECORDS, withRecords, type RecordSet } from '../../domain/replay/recordSet';
import type { Core } from '../core';
import { readStored } from '../store/json';
import { isWholePart } from './snapshotParts';

const ids = z.array(z.string());
const manifestShape = z.object({
  lastPull: z
    .object({
      cursor: z.string().nullable(),
      day: z.object({ start: z.string(), end: z.string() }),
      serverTime: z.string().nullable(),
    })
    .nullable(),
  holdings: z
    .object({
      vehiclesAt: z.string().nullable(),
      heldVehicleIds: ids,
      standby: z
        .object({ vehicleIds: ids, dueBefore: z.string(), listedAt: z.string() })
        .nullable(),
    })
    .optional(),
  parts: z.array(z.number()),
  /** The last full copy, which lies under `parts` until the next one is whole. */
  outgoingParts: z.array(z.number()).default([]),
  additions: z.number(),
  /** How many records `parts` hold, those that later ones replace included. */
  recordCount: z.number().default(0),
});

export type Manifest = z.infer<typeof manifestShape>;

export const NO_MANIFEST: Manifest = {
  lastPull: null,
  parts: [],
  outgoingParts: [],
  additions: 0,
  recordCount: 0,
};

export interface Contents {
  records: RecordSet;
  /** As much as has come of a full copy that is under way. */
  incoming: RecordSet | null;
  lastPull: Manifest['lastPull'];
  holdings: Holdings;
}

/** In place of one that is damaged. The phone's day stands in for the company's. */
function manifestOf(parts: number[], now: number): Manifest {
  const midnight = dayjs(now).startOf('day');
  const day = { start: midnight.toISOString(), end: midnight.add(1, 'day').toISOString() };
  const lastPull = { cursor: null, day, serverTime: null };
  return { ...NO_MANIFEST, lastPull, holdings: NO_HOLDINGS, parts: sortedBy(parts, Number) };
}

/** Release 1.0 stored no holdings. */
const holdingsOf = ({ tasks }: RecordSet, { lastPull }: Manifest): Holdings => ({
  vehiclesAt: lastPull?.serverTime ?? null,
  heldVehicleIds: [...new Set([...tasks.values()].flatMap((task) => task.assignedVehicleId ?? []))],
  standby: null,
});

async function readContents(manifest: Manifest, readPart: (number: number) => Promise<unknown>) {
  const outgoing = await Promise.all(manifest.outgoingParts.map(readPart));
  const current = await Promise.all(manifest.parts.map(readPart));
  const parts = [...outgoing, ...current];
  const readable = parts.filter(isWholePart);
  const isWhole = readable.length === parts.length;
  const records = withRecords(NO_RECORDS, readable);
  // A damaged copy need only serve until it is pulled again. So must 1.0's, which skipped removals.
  const canCarryOn = isWhole && manifest.holdings;
  const { lastPull } = manifest;
  const contents: Contents = {
    records,
    incoming: outgoing.length > 0 ? withRecords(NO_RECORDS, current.filter(isWholePart)) : null,
    lastPull: lastPull && !canCarryOn ? { ...lastPull, cursor: null } : lastPull,
    holdings: isWhole ? (manifest.holdings ?? holdingsOf(records, manifest)) : NO_HOLDINGS,
  };
  return { contents, isWhole };
}

export async function readSnapshot({ device: { storage }, errors, time }: Core, key: string) {
  const prefix = `${key}/`;
  const read = (name: string) =>
    readStored(storage, name, z.unknown()).catch(errors.noting('snapshot.read'));
  const stored = manifestShape.safeParse(await read(key)).data;
  const unlisted = (stored ? [] : await storage.keys())
    .filter((name) => name.startsWith(prefix))
    .map((name) => Number(name.slice(prefix.length)));
  const manifest = unlisted.length > 0 ? manifestOf(unlisted, time.now()) : (stored ?? NO_MANIFEST);
  const { contents, isWhole } = await readContents(manifest, (part) => read(prefix + part));
  return { manifest, contents, isWhole: isWhole && unlisted.length === 0 };
}
