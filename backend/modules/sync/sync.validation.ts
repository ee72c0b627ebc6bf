import Joi from 'joi';

import type { Holdings } from '../../../domain/holdings';
import type { RecordLists, SyncPage } from '../../../domain/wire';
import { id, instant, shape } from '../../core/schemas';
import { operatorRecord } from '../operators/operators.validation';
import { photoRecord } from '../photos/photos.validation';
import { binScanRecord, signatureRecord } from '../proof/proof.validation';
import { workerTagRecord } from '../proximity/proximity.validation';
import { phoneSessionRecord } from '../sessions/sessions.validation';
import { phoneShiftRecord } from '../shifts/shifts.validation';
import { taskRecord } from '../tasks/tasks.validation';
import { messageRecord, ticketRecord } from '../tickets/tickets.validation';
import { vehicleRecord } from '../vehicles/vehicles.validation';
import { weighbridgeRecord, weighRecord } from '../weighing/weighing.validation';

const ids = Joi.array().items(id);
const listOf = (record: Joi.Schema) => Joi.array().items(record).optional();

export const syncPage = shape<SyncPage>({
  changed: shape<RecordLists>({
    vehicles: listOf(vehicleRecord),
    sessions: listOf(phoneSessionRecord),
    shifts: listOf(phoneShiftRecord),
    tasks: listOf(taskRecord),
    binScans: listOf(binScanRecord),
    photos: listOf(photoRecord),
    signatures: listOf(signatureRecord),
    weighbridges: listOf(weighbridgeRecord),
    weighs: listOf(weighRecord),
    tickets: listOf(ticketRecord),
    messages: listOf(messageRecord),
    workerTags: listOf(workerTagRecord),
  }).description('Most removals arrive as the record itself: cancelled, reassigned or inactive'),
  removed: Joi.object()
    .pattern(Joi.string(), ids)
    .description("By kind, the records that no longer exist or are now another driver's"),
  holdings: shape<Holdings>({
    vehiclesAt: instant.optional(),
    heldVehicleIds: ids.optional(),
    standby: shape({ vehicleIds: ids, dueBefore: instant, listedAt: instant }).optional(),
  }).description('The lists that are whole with this page. One that is left out is as it was.'),
  operator: operatorRecord.optional().description('In a full copy, and after a change'),
  reset: Joi.boolean().description('This page starts a full copy, replacing all pulled before'),
  databaseId: Joi.string().description('Changes at a restore or a fail-over, not at a restart'),
  restored: Joi.boolean().description('Work that was acknowledged may be gone: send it again'),
  cursor: Joi.string(),
  more: Joi.boolean().description('Ask again at once with the new cursor'),
  serverTime: instant,
  day: shape({ start: instant, end: instant }).description("Today in the company's time zone"),
});
