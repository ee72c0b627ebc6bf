import { recordSighting } from './unknownTags.model';
import { tagSighting } from './vehicles.validation';

export const vehicleChanges = {
  'tag.sighting': { data: tagSighting, apply: recordSighting },
};
