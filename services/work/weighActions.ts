import { where } from '../../domain/collections';
import { typedWeightKg } from '../../domain/input/numbers';
import { typedText } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import type { WeighKind } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { isUnanswered, latestWeigh } from '../../domain/weighing';
import { attachPhotos } from './photos';
import type { WorkContext } from './workContext';

export interface ManualWeighForm {
  weighbridgeId: string | null;
  weight: string;
  ticketNo: string;
  photoIds: string[];
}

export function createWeighActions(context: WorkContext) {
  const { commit, device, operatorId, records, vehicleId } = context;

  return {
    async request(taskId: string, kind: WeighKind, weighbridgeId: string) {
      const data = { weighId: device.newId(), taskId, kind, weighbridgeId, vehicleId: vehicleId() };
      await commit({ type: 'weigh.request', data });
    },

    cancel: (weighId: string) => commit({ type: 'weigh.cancel', data: { weighId } }),

    async enterByHand(taskId: string, kind: WeighKind, form: ManualWeighForm) {
      const weightKg = typedWeightKg(form.weight);
      const ticketNo = typedText(form.ticketNo, { field: 'ticketNo', max: LIMITS.name }) || null;
      if (form.photoIds.length === 0)
        throw new Refusal('invalid_input', 'Take a photo of the printed ticket.', 'photos');

      // A typed weight answers the request that the bridge did not.
      const latest = latestWeigh(
        where(
          records().weighs,
          (weigh) => weigh.taskId === taskId && weigh.vehicleId === vehicleId(),
        ),
        kind,
      );
      const isOwnAndUnanswered =
        latest && isUnanswered(latest) && latest.operatorId === operatorId();
      const weighId = isOwnAndUnanswered ? latest.id : device.newId();
      const { weighbridgeId, photoIds } = form;
      await commit(
        {
          type: 'weigh.manual',
          data: {
            weighId,
            taskId,
            kind,
            weighbridgeId,
            vehicleId: vehicleId(),
            weightKg,
            ticketNo,
          },
        },
        ...attachPhotos(context, { parentType: 'weigh', parentId: weighId }, photoIds),
      );
    },
  };
}
