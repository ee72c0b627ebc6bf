import type { WeighingChanges } from '../changes';
import { cancelledWeighEffect, manualWeighEffect, requestedWeigh } from '../weighing';
import type { Replays } from './replays';

export const WEIGHING_REPLAYS: Replays<keyof WeighingChanges> = {
  'weigh.request': (draft, change, by) => draft.add('weighs', requestedWeigh(change, by.id)),
  'weigh.cancel': (draft, { data }) => draft.edit('weighs', data.weighId, cancelledWeighEffect),
  'weigh.manual'(draft, change, by) {
    draft.add('weighs', requestedWeigh(change, by.id));
    draft.edit('weighs', change.data.weighId, (weigh) => manualWeighEffect(weigh, change));
  },
};
