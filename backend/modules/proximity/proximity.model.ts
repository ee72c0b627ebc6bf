import type { ProximityEvent, YardWorkerTag } from '../../../domain/records';
import { defineTable } from '../../core/table';

export const workerTags = defineTable<YardWorkerTag>({
  name: 'worker_tags',
  noun: 'worker tag',
  columns: ['id', 'tagId', 'workerName', 'active'],
  orderBy: 'created_at',
  clash: 'Another worker already has this tag.',
});

export const proximityEvents = defineTable<ProximityEvent>({
  name: 'proximity_events',
  noun: 'proximity event',
  columns: ['id', 'vehicleSessionId', 'tagId', 'rssi', 'band', 'at'],
  orderBy: 'at',
});
