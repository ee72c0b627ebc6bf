import { getRoute, listRoute, periodOf } from '../../core/readRoutes';
import { officeRoute } from '../../core/route';
import { id, pageOf, pageQuery, shape } from '../../core/schemas';
import { publishToCompany } from '../feed/feed.model';
import { weighbridges, weighs } from './weighing.model';
import { noteBridgeResult, pendingWeighs, weightsOfTask } from './weighing.service';
import {
  bridgeResult,
  newWeighbridge,
  taskWeights,
  weighbridgeEdits,
  weighbridgeRecord,
  weighRecord,
} from './weighing.validation';

export const weighingRoutes = [
  listRoute('/v1/office/weighbridges', weighbridges, {
    summary: 'List weighbridges',
    forWeighbridges: true,
    record: weighbridgeRecord,
  }),
  officeRoute('POST /v1/office/weighbridges', {
    summary: 'Add a weighbridge',
    body: newWeighbridge,
    status: 201,
    answer: weighbridgeRecord,
    handle: ({ write, body }) =>
      write(async (tx) =>
        publishToCompany(tx, 'weighbridges', await weighbridges.insert(tx, body)),
      ),
  }),
  officeRoute('PATCH /v1/office/weighbridges/:id', {
    summary: 'Edit a weighbridge, or take it out of use',
    body: weighbridgeEdits,
    answer: weighbridgeRecord,
    handle: ({ write, id, body }) =>
      write(async (tx) =>
        publishToCompany(tx, 'weighbridges', await weighbridges.update(tx, id, body)),
      ),
  }),
  listRoute('/v1/office/weigh-requests', weighs, {
    summary: 'List weigh requests',
    record: weighRecord,
    parameters: {
      taskId: [id, 'r.task_id = ?'],
      vehicleId: [id, 'r.vehicle_id = ?'],
      ...periodOf('requested_at'),
    },
  }),
  officeRoute('GET /v1/office/weigh-requests/pending', {
    summary: 'List the requests that a bridge should answer now',
    forWeighbridges: true,
    query: shape<{ weighbridgeId?: string; cursor?: string }>({
      weighbridgeId: id.empty('').optional(),
      ...pageQuery,
    }),
    answer: pageOf(weighRecord),
    handle: ({ scope, query }) => pendingWeighs(scope, query),
  }),
  getRoute('/v1/office/weigh-requests/:id', weighs, weighRecord),
  officeRoute('POST /v1/office/weigh-requests/:id/result', {
    summary: "Give the bridge's weight and ticket number",
    forWeighbridges: true,
    body: bridgeResult,
    answer: weighRecord,
    handle: ({ write, id, body }) => write((tx) => noteBridgeResult(tx, id, body)),
  }),
  officeRoute('GET /v1/office/tasks/:id/weights', {
    summary: "Read a task's latest gross and tare, and its net weight",
    answer: taskWeights,
    handle: ({ scope, id }) => weightsOfTask(scope, id),
  }),
];
