import type { VehicleChanges } from '../changes';
import type { Replays } from './replays';

export const VEHICLE_REPLAYS: Replays<keyof VehicleChanges> = {
  // Only the office keeps unknown tags.
  'tag.sighting'() {},
};
