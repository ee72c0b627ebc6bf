import type { Weighbridge, WeighRequest, WeighResult } from '../../../domain/records';
import { toEpochMs, type Instant } from '../../../domain/time';
import { weighAsOf } from '../../../domain/weighing';
import { defineTable } from '../../core/table';
import { flagsOn } from '../flags/flags.model';

export interface WeighRecord extends WeighRequest {
  registration: string;
  /** Results that came after the first from the same source. */
  extraResults: (WeighResult & { at: Instant })[];
  flags: string[];
}

export const weighbridges = defineTable<Weighbridge>({
  name: 'weighbridges',
  noun: 'weighbridge',
  columns: ['id', 'siteName', 'lat', 'lng', 'active'],
  orderBy: 'created_at',
});

export const weighs = defineTable<WeighRecord, WeighRequest & { extraResults: string }>({
  name: 'weigh_requests',
  noun: 'weigh request',
  columns: [
    'id',
    'operatorId',
    'taskId',
    'attempt',
    'weighbridgeId',
    'vehicleId',
    'kind',
    'status',
    'weightKg',
    'requestedWeighbridgeId',
    'bridgeWeightKg',
    'bridgeTicketNo',
    'extraResults',
    'ticketNo',
    'requestedAt',
    'weighedAt',
  ],
  computed: {
    registration: 'select registration from vehicles where id = r.vehicle_id',
    flags: flagsOn('weighs'),
  },
  orderBy: 'requested_at',
  finish: (weigh, now) => ({ ...weigh, ...weighAsOf(weigh, toEpochMs(now)) }),
});
