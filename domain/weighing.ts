import type { Change } from './changes';
import { sortedBy, where } from './collections';
import type { Task, WeighKind, WeighRequest, WeighResult } from './records';
import type { RecordSet } from './replay/recordSet';
import { attemptOf } from './tasks';
import { SECOND, toEpochMs, type Instant } from './time';

export const WEIGH_TIME_OUT = 120 * SECOND;

export const weighDeadline = (weigh: WeighRequest) => toEpochMs(weigh.requestedAt) + WEIGH_TIME_OUT;

/** A time-out follows from the clock and is never stored, so it holds across restarts. */
export function weighAsOf(weigh: WeighRequest, now: number): WeighRequest {
  const expired = weigh.status === 'requested' && now >= weighDeadline(weigh);
  return expired ? { ...weigh, status: 'timed_out' } : weigh;
}

export const isUnanswered = ({ status }: WeighRequest) =>
  status === 'requested' || status === 'timed_out';

export function requestedWeigh(
  { type, at, data }: Change<'weigh.request' | 'weigh.manual'>,
  operatorId: string,
): WeighRequest {
  const { weighId, taskId, weighbridgeId, vehicleId, kind } = data;
  return {
    id: weighId,
    operatorId,
    taskId,
    attempt: attemptOf(data),
    weighbridgeId,
    vehicleId,
    kind,
    status: 'requested',
    weightKg: null,
    ticketNo: null,
    requestedAt: at,
    weighedAt: null,
    requestedWeighbridgeId: type === 'weigh.request' ? weighbridgeId : null,
    bridgeWeightKg: null,
    bridgeTicketNo: null,
  };
}

/** A result that crossed with the cancellation stands. */
export const cancelledWeighEffect = (weigh: WeighRequest): Partial<WeighRequest> =>
  isUnanswered(weigh) ? { status: 'cancelled' } : {};

/** The first typed weight stands, whatever the bridge said. */
export function manualWeighEffect(
  weigh: WeighRequest,
  { at, data }: Change<'weigh.manual'>,
): Partial<WeighRequest> {
  if (weigh.status === 'manual') return {};
  const { weightKg, ticketNo, weighbridgeId, vehicleId } = data;
  return { status: 'manual', weightKg, ticketNo, weighbridgeId, vehicleId, weighedAt: at };
}

/** The bridge's first answer is always kept. It stands unless the driver typed one or cancelled. */
export function bridgeResultEffect(
  weigh: WeighRequest,
  { weightKg, ticketNo }: WeighResult,
  at: Instant,
): Partial<WeighRequest> {
  if (weigh.bridgeWeightKg !== null) return {};
  const answer = { bridgeWeightKg: weightKg, bridgeTicketNo: ticketNo };
  if (weigh.status === 'manual' || weigh.status === 'cancelled') return answer;
  return { ...answer, status: 'weighed', weightKg, ticketNo, weighedAt: at };
}

export const weightsDiffer = ({ weightKg, bridgeWeightKg }: WeighRequest) =>
  weightKg !== null && bridgeWeightKg !== null && weightKg !== bridgeWeightKg;

/** Another attempt at a task is another load, so it needs weights of its own. */
export const weighsOfTask = (weighs: RecordSet['weighs'], task: Task) =>
  where(weighs, (weigh) => weigh.taskId === task.id && attemptOf(weigh) === attemptOf(task));

const newestFirst = (weighs: WeighRequest[]) =>
  sortedBy(weighs, (weigh) => weigh.requestedAt).reverse();

export const latestWeigh = (weighs: WeighRequest[], kind: WeighKind) =>
  newestFirst(weighs).find((weigh) => weigh.kind === kind);

/** From one attempt's weighs. A tare above the gross gives no net and asks for a re-weigh. */
export function netWeight(weighs: WeighRequest[]) {
  const weighed = weighs.filter((weigh) => weigh.weightKg !== null);
  const pairFrom = (some: WeighRequest[]) => ({
    grossKg: latestWeigh(some, 'gross')?.weightKg ?? null,
    tareKg: latestWeigh(some, 'tare')?.weightKg ?? null,
  });
  const ofOneVehicle = newestFirst(weighed)
    .map(({ vehicleId }) => pairFrom(weighed.filter((weigh) => weigh.vehicleId === vehicleId)))
    .find((pair) => pair.grossKg !== null && pair.tareKg !== null);

  const { grossKg, tareKg } = ofOneVehicle ?? pairFrom(weighed);
  const hasBoth = grossKg !== null && tareKg !== null;
  const mixedVehicles = hasBoth && !ofOneVehicle;
  const needsReweigh = hasBoth && !mixedVehicles && tareKg > grossKg;
  const netKg = hasBoth && !mixedVehicles && !needsReweigh ? grossKg - tareKg : null;
  return { grossKg, tareKg, netKg, needsReweigh, mixedVehicles };
}
