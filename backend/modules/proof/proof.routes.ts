import Joi from 'joi';

import { listRoute, periodOf } from '../../core/readRoutes';
import { id } from '../../core/schemas';
import { binScans, signatures } from './proof.model';
import { binScanRecord, chipCode, removedFilter, signatureRecord } from './proof.validation';

export const proofRoutes = [
  listRoute('/v1/office/bin-scans', binScans, {
    summary: 'List bin scans',
    record: binScanRecord,
    parameters: {
      taskId: [id, 'r.task_id = ?'],
      chipCode: [chipCode, 'r.chip_code = ?'],
      matched: [Joi.boolean(), 'r.matched = ?'],
      removed: removedFilter,
      ...periodOf('scanned_at'),
    },
  }),
  listRoute('/v1/office/signatures', signatures, {
    summary: 'List signatures',
    record: signatureRecord,
    parameters: { taskId: [id, 'r.task_id = ?'], ...periodOf('signed_at') },
  }),
];
