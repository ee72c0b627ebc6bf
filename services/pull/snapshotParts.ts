import { z } from 'zod';

import { RECORD_KINDS, type RecordUpdate } from '../../domain/replay/recordSet';

/** Android cannot read back a value over about 2 MB. */
const PART_CHARACTERS = 200_000;

const partShape = z
  .object({ removed: z.record(z.string(), z.array(z.string())).optional() })
  .catchall(z.array(z.object({ id: z.string() })))
  // No part is written empty.
  .refine((part) => Object.keys(part).length > 0);

export const isWholePart = (part: unknown): part is RecordUpdate =>
  partShape.safeParse(part).success;

export function splitIntoParts({ removed = {}, ...lists }: RecordUpdate): RecordUpdate[] {
  const parts: Record<string, unknown[]>[] = [];
  let room = 0;
  for (const kind of RECORD_KINDS) {
    for (const record of lists[kind] ?? []) {
      if (room <= 0) {
        parts.push({});
        room = PART_CHARACTERS;
      }
      (parts.at(-1)![kind] ??= []).push(record);
      room -= JSON.stringify(record).length;
    }
  }
  return Object.values(removed).flat().length > 0 ? [...parts, { removed }] : parts;
}
