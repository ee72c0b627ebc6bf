import Joi from 'joi';

import type { ChangeData } from '../../../domain/changes';
import { LIMITS } from '../../../domain/limits';
import type { BinScan, Signature } from '../../../domain/records';
import { SIGNATURE_BOX, SIGNATURE_PATH } from '../../../domain/signature';
import { id, instant, name, place, shape, withWholePlace } from '../../core/schemas';
import type { Authored } from '../../core/table';
import { chipCode } from '../tasks/tasks.validation';

const scanFields = { taskId: id, chipCode, ...place };

const signatureFields = {
  taskId: id,
  signerName: name.pattern(/[^\s\p{Cf}]/u).message('{{#label}} must not be blank'),
  svgPath: Joi.string()
    .max(LIMITS.signaturePath)
    .pattern(SIGNATURE_PATH)
    .message('{{#label}} must be an SVG path of M and L steps')
    .pattern(/L *\d/)
    .message('{{#label}} must draw at least one line')
    .description(`An SVG path in a box of ${SIGNATURE_BOX.width} by ${SIGNATURE_BOX.height}`),
};

export const binScanned = withWholePlace(
  shape<ChangeData['bin.scan']>({ ...scanFields, scanId: id }),
);

export const signatureTaken = shape<ChangeData['signature.add']>({
  ...signatureFields,
  signatureId: id,
});

export const binScanRecord = shape<Authored<BinScan>>({
  ...scanFields,
  id,
  operatorId: id,
  scannedAt: instant,
  matched: Joi.boolean().description('True also when the task expects no chips'),
});

export const signatureRecord = shape<Authored<Signature>>({
  ...signatureFields,
  id,
  operatorId: id,
  signedAt: instant,
});
