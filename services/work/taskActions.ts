import { where } from '../../domain/collections';
import { typedText } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import type { Place, TaskStatus, TaskType } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { isFinished, missingProof } from '../../domain/tasks';
import type { WorkContext } from './workContext';

export interface TaskForm extends Place {
  type: TaskType;
  customerName: string;
  address: string;
  containerSize: string;
  instructions: string;
  orderRef: string;
}

export function createTaskActions({ commit, device, records, task, vehicleId }: WorkContext) {
  /** A second tap finds the task already moved on, and does nothing. */
  const stepFrom =
    (status: TaskStatus, type: 'task.start' | 'task.arrive') => async (taskId: string) => {
      if (task(taskId).status === status) await commit({ type, data: { taskId } });
    };

  return {
    start: stepFrom('assigned', 'task.start'),
    arrive: stepFrom('en_route', 'task.arrive'),

    markNoOneOnSite: (taskId: string, noOneOnSite: boolean) =>
      commit({ type: 'task.noOneOnSite', data: { taskId, noOneOnSite } }),

    async complete(taskId: string) {
      const current = task(taskId);
      if (isFinished(current)) return;
      const missing = missingProof(current, {
        photo: where(records().photos, ({ parentId }) => parentId === taskId).length > 0,
        signature: where(records().signatures, (each) => each.taskId === taskId).length > 0,
      });
      if (missing) throw new Refusal('proof_missing', missing);
      if (current.status !== 'on_site')
        throw new Refusal('not_on_site', 'To complete this task, start it and tap Arrive first.');
      await commit({ type: 'task.complete', data: { taskId } });
    },

    async fail(taskId: string, typedReason: string) {
      const reason = typedText(typedReason, {
        field: 'reason',
        name: 'a reason',
        max: LIMITS.notes,
      });
      if (!isFinished(task(taskId))) await commit({ type: 'task.fail', data: { taskId, reason } });
    },

    async create(form: TaskForm) {
      const { type, lat, lng } = form;
      const text = (field: Exclude<keyof TaskForm, keyof Place>, max: number, name?: string) =>
        typedText(form[field], { field, max, name });
      const data = {
        taskId: device.newId(),
        vehicleId: vehicleId(),
        type,
        lat,
        lng,
        customerName: text('customerName', LIMITS.name, 'the customer’s name'),
        address: text('address', LIMITS.address, 'the address, or use your position'),
        containerSize: text('containerSize', LIMITS.name),
        instructions: text('instructions', LIMITS.notes),
        orderRef: text('orderRef', LIMITS.name) || null,
      };
      await commit({ type: 'task.create', data });
      return data.taskId;
    },
  };
}
