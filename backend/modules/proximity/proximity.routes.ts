import { listRoute, periodOf } from '../../core/readRoutes';
import { officeRoute } from '../../core/route';
import { id } from '../../core/schemas';
import { publishToCompany } from '../feed/feed.model';
import { proximityEvents, workerTags } from './proximity.model';
import {
  newWorkerTag,
  proximityRecord,
  tagId,
  workerTagEdits,
  workerTagRecord,
} from './proximity.validation';

export const proximityRoutes = [
  listRoute('/v1/office/worker-tags', workerTags, {
    summary: "List yard workers' tags",
    record: workerTagRecord,
  }),
  officeRoute('POST /v1/office/worker-tags', {
    summary: "Register a yard worker's tag",
    body: newWorkerTag,
    status: 201,
    answer: workerTagRecord,
    handle: ({ write, body }) =>
      write(async (tx) => publishToCompany(tx, 'workerTags', await workerTags.insert(tx, body))),
  }),
  officeRoute('PATCH /v1/office/worker-tags/:id', {
    summary: 'Edit or deactivate a worker tag',
    body: workerTagEdits,
    answer: workerTagRecord,
    handle: ({ write, id, body }) =>
      write(async (tx) =>
        publishToCompany(tx, 'workerTags', await workerTags.update(tx, id, body)),
      ),
  }),
  listRoute('/v1/office/proximity-events', proximityEvents, {
    summary: 'List the proximity alerts that drivers were given',
    record: proximityRecord,
    parameters: {
      sessionId: [id, 'r.vehicle_session_id = ?'],
      tagId: [tagId, 'r.tag_id = ?'],
      ...periodOf('at'),
    },
  }),
];
