import { setTimeout as pause } from 'node:timers/promises';

import type { FleetPosition } from '../../../domain/position/fleet';
import type { Context } from '../../core/context';
import { grouped } from '../../core/grouped';

/** Each event passes through PostgreSQL to the other servers, so a busy fleet shares them. */
const BETWEEN_EVENTS_MS = 40;

/** Sends `fleet:positions`: at once after a quiet spell, and otherwise in the next list. */
export function createPositionFeed({ live }: Context) {
  const feeds = new Map<string, (position: FleetPosition) => Promise<void>>();

  const feedFor = (companyId: string) =>
    grouped<FleetPosition, void>(async (positions) => {
      live.toOffice(companyId, 'fleet:positions', positions);
      await pause(BETWEEN_EVENTS_MS);
      return [];
    }, Infinity);

  return (companyId: string, position: FleetPosition) => {
    const feed = feeds.get(companyId) ?? feedFor(companyId);
    feeds.set(companyId, feed);
    void feed(position);
  };
}
