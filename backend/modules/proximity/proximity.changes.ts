import { recordProximity } from './proximity.service';
import { proximityHeard } from './proximity.validation';

export const proximityChanges = {
  'proximity.record': { data: proximityHeard, apply: recordProximity },
};
