import { z } from 'zod';

import { isChangeType, linksOf, type Change } from '../../domain/changes';

export interface QueuedChange {
  change: Change;
  era: number;
}

/** Enough to show and send a change. Whether its data is right is for the server to say. */
export const changeSchema = z.object({
  id: z.string(),
  at: z.iso.datetime(),
  type: z.string().refine(isChangeType),
  data: z.object(),
});

export const queuedChangeSchema = z.object({ change: changeSchema, era: z.number() });

export const photoIdOf = ({ change }: QueuedChange) =>
  change.type === 'photo.add' ? change.data.photoId : null;

export const photoIdsOf = (items: QueuedChange[]) => items.flatMap((item) => photoIdOf(item) ?? []);

/** The items that have failed, and those that need a record which one of them would have made. */
export function withDependents(items: QueuedChange[], hasFailed: (item: QueuedChange) => boolean) {
  const missing = new Set<string | null>();
  return items.filter((item) => {
    const { creates, needs } = linksOf(item.change);
    const isStuck = hasFailed(item) || needs.some((id) => missing.has(id));
    creates.forEach((id) => (isStuck ? missing.add(id) : missing.delete(id)));
    return isStuck;
  });
}
