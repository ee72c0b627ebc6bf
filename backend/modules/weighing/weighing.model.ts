import type { Weighbridge, WeighRequest } from '../../../domain/records';
import { toEpochMs } from '../../../domain/time';
import { weighAsOf } from '../../../domain/weighing';
import { defineTable } from '../../core/table';

export type WeighRecord = WeighRequest & { registration: string };

export const weighbridges = defineTable<Weighbridge>({
  name: 'weighbridges',
  noun: 'weighbridge',
  columns: ['id', 'siteName', 'lat', 'lng', 'active'],
  orderBy: 'created_at',
});

export const weighs = defineTable<WeighRecord>({
  name: 'weigh_requests',
  noun: 'weigh request',
  columns: [
    'id',
    'operatorId',
    'taskId',
    'weighbridgeId',
    'vehicleId',
    'kind',
    'status',
    'weightKg',
    'bridgeWeightKg',
    'ticketNo',
    'requestedAt',
    'weighedAt',
  ],
  computed: { registration: 'select registration from vehicles where id = r.vehicle_id' },
  orderBy: 'requested_at',
  finish: (weigh, now) => ({ ...weigh, ...weighAsOf(weigh, toEpochMs(now)) }),
});
