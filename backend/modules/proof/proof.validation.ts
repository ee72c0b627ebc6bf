import Joi from 'joi';

import type { ChangeData } from '../../../domain/changes';
import { typedChipCode } from '../../../domain/input/codes';
import { bareCode } from '../../../domain/input/text';
import { LIMITS } from '../../../domain/limits';
import type { BinScan, Signature } from '../../../domain/records';
import { SIGNATURE_BOX, SIGNATURE_PATH } from '../../../domain/signature';
import { id, instant, name, place, shape } from '../../core/schemas';
import { attempt, chipText, ofAttempt, withRealPlace } from '../tasks/tasks.validation';

/** A code that a phone has already recorded is taken as it is. */
export const chipCode = chipText.custom((code: string) =>
  code === bareCode(code) && code.length <= LIMITS.chipCode ? code : typedChipCode(code),
);

/** The `removed` parameter of a list. */
export const removedFilter: [Joi.Schema, string] = [
  Joi.boolean().default(false).description('Those that the driver took back'),
  '(r.removed_at is not null) = ?',
];

export const proofFields = { id, operatorId: id, attempt };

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

export const binScanned = withRealPlace(
  shape<ChangeData['bin.scan']>({ ...scanFields, ...ofAttempt, scanId: id }),
);

export const binScanRemoved = shape<ChangeData['bin.remove']>({ scanId: id, taskId: id });

export const signatureTaken = shape<ChangeData['signature.add']>({
  ...signatureFields,
  ...ofAttempt,
  signatureId: id,
});

export const binScanRecord = shape<BinScan>({
  ...scanFields,
  ...proofFields,
  scannedAt: instant,
  removedAt: instant.allow(null),
  matched: Joi.boolean().description('True also when the task expects no chips'),
});

export const signatureRecord = shape<Signature>({
  ...signatureFields,
  ...proofFields,
  signedAt: instant,
});
