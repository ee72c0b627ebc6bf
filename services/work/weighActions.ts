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
  /** The request that was open when the form was, which the bridge may since have answered. */
  requestId?: string;
  weight: string;
  ticketNo: string;
  photoIds: string[];
}

export function createWeighActions(context: WorkContext) {
  const { commit, device, operatorId, records, task, vehicleId } = context;

  const newWeigh = (taskId: string, kind: WeighKind) => ({
    weighId: device.newId(),
    taskId,
    attempt: task(taskId).attempt,
    kind,
    vehicleId: vehicleId(),
  });

  /** A typed weight answers the request that the bridge did not. */
  function unansweredRequestId(taskId: string, kind: WeighKind) {
    const own = weighsOfTask(records().weighs, task(taskId)).filter(
      (weigh) => weigh.operatorId === operatorId() && weigh.vehicleId === vehicleId(),
    );
    const latest = latestWeigh(own, kind);
    return latest && isUnanswered(latest) ? latest.id : undefined;
  }

  return {
    unansweredRequestId,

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
      const weighId = form.requestId ?? unansweredRequestId(taskId, kind) ?? data.weighId;
      await commit(
        { type: 'weigh.manual', data: { ...data, weighId } },
        ...attachPhotos(context, { parentType: 'weigh', parentId: weighId }, photoIds),
      );
    },
  };
}
