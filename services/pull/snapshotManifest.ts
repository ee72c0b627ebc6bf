import { z } from 'zod';

import { NO_HOLDINGS, type Holdings } from '../../domain/holdings';
import { NO_RECORDS, withRecords, type RecordSet } from '../../domain/replay/recordSet';
import { isWholePart } from './snapshotParts';

const ids = z.array(z.string());
export const manifestShape = z.object({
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

/** Release 1.0 stored no holdings, since it held every vehicle's tasks. */
const everything = ({ vehicles }: RecordSet, { lastPull }: Manifest): Holdings => ({
  vehiclesAt: lastPull?.serverTime ?? null,
  heldVehicleIds: [...vehicles.keys()],
  standby: null,
});

export async function readContents(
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
