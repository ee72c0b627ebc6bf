import Joi from 'joi';

import type { RecordLists, SyncPage } from '../../../domain/wire';
import { driverRoute, FileAnswer } from '../../core/route';
import { instant, shape } from '../../core/schemas';
import { photoRecord } from '../photos/photos.validation';
import { binScanRecord, signatureRecord } from '../proof/proof.validation';
import { workerTagRecord } from '../proximity/proximity.validation';
import { sessionRecord } from '../sessions/sessions.validation';
import { shiftRecord } from '../shifts/shifts.validation';
import { taskRecord } from '../tasks/tasks.validation';
import { messageRecord, ticketRecord } from '../tickets/tickets.validation';
import { vehicleRecord } from '../vehicles/vehicles.validation';
import { weighbridgeRecord, weighRecord } from '../weighing/weighing.validation';
import { pull } from './sync.service';

const listOf = (record: Joi.Schema) => Joi.array().items(record).optional();

const syncPage = shape<SyncPage>({
  changed: shape<RecordLists>({
    vehicles: listOf(vehicleRecord),
    sessions: listOf(sessionRecord),
    shifts: listOf(shiftRecord),
    tasks: listOf(taskRecord),
    binScans: listOf(binScanRecord),
    photos: listOf(photoRecord),
    signatures: listOf(signatureRecord),
    weighbridges: listOf(weighbridgeRecord),
    weighs: listOf(weighRecord),
    tickets: listOf(ticketRecord),
    messages: listOf(messageRecord),
    workerTags: listOf(workerTagRecord),
  }).description('A removal arrives as the record itself: cancelled, reassigned or inactive'),
  reset: Joi.boolean().description('This page starts a full copy, replacing all pulled before'),
  cursor: Joi.string(),
  more: Joi.boolean().description('Ask again at once with the new cursor'),
  serverTime: instant,
  day: shape({ start: instant, end: instant }).description("Today in the company's time zone"),
});

export const syncRoutes = [
  driverRoute('GET /v1/sync', {
    summary: 'Pull what has changed since a cursor',
    query: shape<{ cursor?: string }>({ cursor: Joi.string().empty('').optional() }),
    answer: syncPage,
    handle: async ({ scope, driver, query }) =>
      new FileAnswer('application/json', await pull(scope, driver.operatorId, query.cursor)),
  }),
];
