import Joi from 'joi';

import { LIMITS } from '../../../domain/limits';
import { isRealPlace } from '../../../domain/position/reading';
import type { PositionFix } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { FixesAnswer } from '../../../domain/wire';
import { invalid } from '../../core/errors';
import {
  checked,
  coordinates,
  id,
  instant,
  parseInstant,
  shape,
  wireError,
} from '../../core/schemas';

export interface FixBatch {
  vehicleSessionId: string;
  sentAt?: Instant;
  fixes: unknown[];
}

const MOST = { speedKmh: 2000, heading: 360, accuracyM: 20_000_000 };

const measure = (most: number) =>
  Joi.number()
    .unsafe()
    .max(most)
    .allow(null)
    .default(null)
    .description('Null or negative if unknown');

export const fixFields = {
  at: instant,
  ...coordinates,
  speedKmh: measure(MOST.speedKmh),
  heading: measure(MOST.heading),
  accuracyM: measure(MOST.accuracyM),
  mocked: Joi.boolean().empty(null).default(false),
};

export const positionFix = shape<Required<PositionFix>>(fixFields).unknown();

const batchOf = (fixes: Joi.ArraySchema) =>
  shape<FixBatch>({
    vehicleSessionId: id,
    sentAt: instant
      .optional()
      .description('The time of sending, on the clock that stamped the fixes'),
    fixes: fixes.max(LIMITS.fixesPerBatch),
  });

/** Fixes are checked one by one, so that a bad one does not sink the rest. */
export const uncheckedFixes = batchOf(Joi.array());
export const documentedFixes = batchOf(Joi.array().items(positionFix));

const isMeasure = (value: unknown, most: number) =>
  value === null || (Number.isFinite(value) && Number(value) <= most);

/** A fix as the app writes it skips Joi, which would halve the speed of a backlog. */
const isPlainFix = (fix: PositionFix | null): fix is PositionFix =>
  typeof fix?.at === 'string' &&
  /\.\d{3}Z$/.test(fix.at) &&
  [parseInstant(fix.at), fix.lat, fix.lng].every(Number.isFinite) &&
  isRealPlace(fix) &&
  isMeasure(fix.speedKmh, MOST.speedKmh) &&
  isMeasure(fix.heading, MOST.heading) &&
  isMeasure(fix.accuracyM, MOST.accuracyM) &&
  typeof (fix.mocked ?? false) === 'boolean';

const known = (value: number | null) => (value !== null && value >= 0 ? value : null);

export function checkedFix(item: unknown): Required<PositionFix> {
  const sent = item as PositionFix | null;
  const fix = isPlainFix(sent) ? sent : checked(positionFix, item);
  if (!isRealPlace(fix)) throw invalid('"lat" and "lng" are both 0, which means no position.');
  return {
    at: fix.at,
    lat: fix.lat,
    lng: fix.lng,
    speedKmh: known(fix.speedKmh),
    heading: known(fix.heading),
    accuracyM: known(fix.accuracyM),
    mocked: fix.mocked ?? false,
  };
}

export const fixesAnswer = shape<FixesAnswer>({
  refused: Joi.array().items(shape({ index: Joi.number(), error: wireError })),
});
