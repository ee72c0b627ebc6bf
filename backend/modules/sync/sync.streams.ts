import type { Holdings } from '../../../domain/holdings';
import type { Scope } from '../../core/context';
import { keyOf } from './sync.cursor';
import { chooseStandbyVehicles, type Head } from './sync.model';

/** One part of what a phone holds. Each is read from a position of its own. */
export interface Stream {
  key: string;
  audienceIds: string[];
  /** Only unstarted tasks that are due by tomorrow, and no proof. */
  standby?: boolean;
  /** What a phone holds once it has read to the end. */
  holdings?: Partial<Holdings>;
}

/** The most urgent comes first: the driver's own day, the company's lists, then the tasks. */
export const everydayStreams = (
  { companyId, now }: Scope,
  { operator, heldVehicleIds, timeZone }: Head,
): Stream[] => [
  { key: keyOf(operator), audienceIds: [operator.id] },
  { key: keyOf(companyId), audienceIds: [companyId], holdings: { vehiclesAt: now } },
  {
    // The time zone decides when each task falls due.
    key: keyOf([heldVehicleIds, timeZone]),
    audienceIds: heldVehicleIds,
    holdings: { heldVehicleIds },
  },
];

export async function standbyStream(scope: Scope, head: Head): Promise<Stream> {
  const vehicleIds = await chooseStandbyVehicles(scope, head.operator.id);
  const standby = { vehicleIds, dueBefore: head.tomorrowEnd };
  return {
    key: keyOf(standby),
    audienceIds: vehicleIds.filter((id) => !head.heldVehicleIds.includes(id)),
    standby: true,
    holdings: { standby: { ...standby, listedAt: scope.now } },
  };
}
