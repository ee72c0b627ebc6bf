import type { OfAttempt, WeighKind } from '../records';
import { adds, edits, type ChangeTable } from './links';

interface WeighTarget extends OfAttempt {
  weighId: string;
  taskId: string;
  vehicleId: string;
  kind: WeighKind;
}

export interface WeighingChanges {
  'weigh.request': WeighTarget & { weighbridgeId: string };
  'weigh.cancel': { weighId: string };
  /** Answers the request with this `weighId`, or stands alone if there was none. */
  'weigh.manual': WeighTarget & {
    weighbridgeId: string | null;
    weightKg: number;
    ticketNo: string | null;
  };
}

const addsWeigh = ({ weighId, taskId }: WeighTarget) => adds('weighs', weighId, taskId);

export const WEIGHING_CHANGES: ChangeTable<WeighingChanges> = {
  'weigh.request': { label: 'Weigh request', links: addsWeigh },
  'weigh.cancel': { label: 'Cancelled weigh', links: ({ weighId }) => edits('weighs', weighId) },
  'weigh.manual': { label: 'Typed weight', links: addsWeigh },
};
