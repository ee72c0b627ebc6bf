import { typedText } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import type { Place, TaskStatus, TaskType } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { attemptOf, isFinished, missingProof, proofHeld, signatureOf } from '../../domain/tasks';
import type { WorkContext } from './workContext';

type TextField = 'customerName' | 'address' | 'containerSize' | 'instructions' | 'orderRef';

export interface TaskForm extends Place, Record<TextField, string> {
  type: TaskType;
  pinnedByDriver?: boolean;
}

/** The attempt that the driver has in hand, and where they are. */
export const hereOnTask = ({ task, whereabouts }: WorkContext, taskId: string) => ({
  taskId,
  attempt: attemptOf(task(taskId)),
  ...whereabouts.lately(),
});

export function createTaskActions(context: WorkContext) {
  const { commit, device, records, task, vehicleId } = context;

  /** A second tap finds the task already moved on, and does nothing. */
  const stepFrom =
    (status: TaskStatus, type: 'task.start' | 'task.arrive') => async (taskId: string) => {
      if (task(taskId).status === status) await commit({ type, data: hereOnTask(context, taskId) });
    };

  return {
    start: stepFrom('assigned', 'task.start'),
    arrive: stepFrom('en_route', 'task.arrive'),

    async markNoOneOnSite(taskId: string, noOneOnSite: boolean) {
      const current = task(taskId);
      const signature = signatureOf(records(), current);
      if (signature && noOneOnSite)
        throw new Refusal('signed', `${signature.signerName} has signed for this task.`);
      const data = { taskId, attempt: attemptOf(current), noOneOnSite };
      await commit({ type: 'task.noOneOnSite', data });
    },

    async complete(taskId: string) {
      const current = task(taskId);
      if (isFinished(current)) return;
      const missing = missingProof(current, proofHeld(records(), current));
      if (missing) throw new Refusal('proof_missing', missing);
      if (current.status !== 'on_site')
        throw new Refusal('not_on_site', 'To complete this task, start it and tap Arrive first.');
      await commit({ type: 'task.complete', data: hereOnTask(context, taskId) });
    },

    async fail(taskId: string, typedReason: string) {
      const reason = typedText(typedReason, {
        field: 'reason',
        name: 'a reason',
        max: LIMITS.notes,
      });
      if (isFinished(task(taskId))) return;
      await commit({ type: 'task.fail', data: { ...hereOnTask(context, taskId), reason } });
    },

    async create(form: TaskForm) {
      const { type, lat, lng, pinnedByDriver } = form;
      const text = (field: TextField, max: number, name?: string) =>
        typedText(form[field], { field, max, name });
      const data = {
        taskId: device.newId(),
        vehicleId: vehicleId(),
        type,
        lat,
        lng,
        pinnedByDriver,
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
