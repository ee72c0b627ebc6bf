import type { Change } from './changes';
import { sortedBy } from './collections';
import type { WeighKind, WeighRequest } from './records';
import { SECOND, toEpochMs, type Instant } from './time';

export const WEIGH_TIME_OUT = 120 * SECOND;

export const weighDeadline = (weigh: WeighRequest) => toEpochMs(weigh.requestedAt) + WEIGH_TIME_OUT;

/** A time-out follows from the clock and is never stored, so it holds across restarts. */
export function weighAsOf(weigh: WeighRequest, now: number): WeighRequest {
  const expired = weigh.status === 'requested' && now >= weighDeadline(weigh);
  return expired ? { ...weigh, status: 'timed_out' } : weigh;
}

export function requestedWeigh(
  { at, data }: Change<'weigh.request' | 'weigh.manual'>,
  operatorId: string,
): WeighRequest {
  const { weighId, taskId, weighbridgeId, vehicleId, kind } = data;
  return {
    id: weighId,
    operatorId,
    taskId,
    weighbridgeId,
    vehicleId,
    kind,
    status: 'requested',
    weightKg: null,
    bridgeWeightKg: null,
    ticketNo: null,
    requestedAt: at,
    weighedAt: null,
  };
}

export function manualWeighEffect(
  weigh: WeighRequest,
  { at, data }: Change<'weigh.manual'>,
): Partial<WeighRequest> {
  return {
    status: 'manual',
    weightKg: data.weightKg,
    ticketNo: data.ticketNo ?? weigh.ticketNo,
    weighedAt: at,
  };
}

/** A weight the driver typed stands; the bridge's is kept beside it. */
export function bridgeResultEffect(
  weigh: WeighRequest,
  { weightKg, ticketNo }: { weightKg: number; ticketNo: string },
  at: Instant,
): Partial<WeighRequest> {
  if (weigh.status === 'manual')
    return { bridgeWeightKg: weightKg, ticketNo: weigh.ticketNo ?? ticketNo };
  return { status: 'weighed', weightKg, bridgeWeightKg: weightKg, ticketNo, weighedAt: at };
}

export function latestWeigh(weighs: WeighRequest[], kind: WeighKind): WeighRequest | undefined {
  const ofKind = weighs.filter((weigh) => weigh.kind === kind);
  return sortedBy(ofKind, (weigh) => weigh.requestedAt).at(-1);
}

/** From one task's weighs. A tare above the gross gives no net and asks for a re-weigh. */
export function netWeight(weighs: WeighRequest[]) {
  const weighed = weighs.filter((weigh) => weigh.weightKg !== null);
  const grossKg = latestWeigh(weighed, 'gross')?.weightKg ?? null;
  const tareKg = latestWeigh(weighed, 'tare')?.weightKg ?? null;
  const difference = grossKg !== null && tareKg !== null ? grossKg - tareKg : null;
  const needsReweigh = difference !== null && difference < 0;
  return { grossKg, tareKg, netKg: needsReweigh ? null : difference, needsReweigh };
}
