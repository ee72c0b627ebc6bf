import { noteManualWeight, requestWeigh } from './weighing.service';
import { manualWeight, weighRequested } from './weighing.validation';

export const weighingChanges = {
  'weigh.request': { data: weighRequested, apply: requestWeigh },
  'weigh.manual': { data: manualWeight, apply: noteManualWeight },
};
