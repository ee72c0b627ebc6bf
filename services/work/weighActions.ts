import { typedWeightKg } from '../../domain/input/numbers';
import { typedText } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import type { WeighKind } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { isUnanswered, latestWeigh, weighsOfTask } from '../../domain/weighing';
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

  const newWeigh = (taskId: string, kind: WeighKind) => ({
    weighId: device.newId(),
    taskId,
    attempt: records().tasks.get(taskId)?.attempt,
    kind,
    vehicleId: vehicleId(),
  });

  return {
    async request(taskId: string, kind: WeighKind, weighbridgeId: string) {
      await commit({ type: 'weigh.request', data: { ...newWeigh(taskId, kind), weighbridgeId } });
    },

    cancel: (weighId: string) => commit({ type: 'weigh.cancel', data: { weighId } }),

    async enterByHand(taskId: string, kind: WeighKind, form: ManualWeighForm) {
      const weightKg = typedWeightKg(form.weight);
      const ticketNo = typedText(form.ticketNo, { field: 'ticketNo', max: LIMITS.name }) || null;
      if (form.photoIds.length === 0)
        throw new Refusal('invalid_input', 'Take a photo of the printed ticket.', 'photos');

      const { weighbridgeId, photoIds } = form;
      const data = { ...newWeigh(taskId, kind), weighbridgeId, weightKg, ticketNo };
      const own = weighsOfTask(records(), taskId).filter(
        (weigh) => weigh.operatorId === operatorId() && weigh.vehicleId === data.vehicleId,
      );
      // A typed weight answers the request that the bridge did not.
      const latest = latestWeigh(own, kind);
      const weighId = latest && isUnanswered(latest) ? latest.id : data.weighId;
      await commit(
        { type: 'weigh.manual', data: { ...data, weighId } },
        ...attachPhotos(context, { parentType: 'weigh', parentId: weighId }, photoIds),
      );
    },
  };
}
