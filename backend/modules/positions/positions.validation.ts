import Joi from 'joi';

import { LIMITS } from '../../../domain/limits';
import { isRealPlace } from '../../../domain/position/reading';
import type { Stop } from '../../../domain/position/stops';
import { SUSPECT_REASONS, type Track, type TrackFix } from '../../../domain/position/track';
import type { PositionFix } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { FixesAnswer } from '../../../domain/wire';
import { invalid } from '../../core/errors';
import {
  checked,
  coordinates,
  id,
  instant,
  oneOf,
  parseInstant,
  shape,
  wireError,
} from '../../core/schemas';

export interface FixBatch {
  vehicleSessionId: string;
  sentAt?: Instant;
  fixes: unknown[];
}

export interface SentFix extends Required<Omit<PositionFix, 'at'>> {
  phoneMs: number;
}

export type StoredFix = TrackFix & { clockShiftMs: number };

const MOST = { speedKmh: 2000, heading: 360, accuracyM: 20_000_000 };

const measure = (most: number) =>
  Joi.number()
    .unsafe()
    .max(most)
    .allow(null)
    .default(null)
    .description('Null or negative if unknown');

const fixFields = {
  at: instant,
  ...coordinates,
  speedKmh: measure(MOST.speedKmh),
  heading: measure(MOST.heading),
  accuracyM: measure(MOST.accuracyM),
  mocked: Joi.boolean().empty(null).default(false),
};

export const positionFix = shape<PositionFix>(fixFields).unknown();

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
  value == null || (typeof value === 'number' && value <= most);

/** Passes a fix as the app sends it, at a fraction of Joi's cost. Joi judges all the others. */
function isPlainFix(item: unknown): item is PositionFix {
  const {
    at,
    lat,
    lng,
    speedKmh,
    heading,
    accuracyM,
    mocked = false,
  } = (item ?? {}) as PositionFix;
  return (
    typeof at === 'string' &&
    typeof lat === 'number' &&
    typeof lng === 'number' &&
    isRealPlace({ lat, lng }) &&
    isMeasure(speedKmh, MOST.speedKmh) &&
    isMeasure(heading, MOST.heading) &&
    isMeasure(accuracyM, MOST.accuracyM) &&
    typeof mocked === 'boolean'
  );
}

const known = (value: number | null) => (value !== null && value >= 0 ? value : null);

const toSentFix = (fix: PositionFix): SentFix => ({
  phoneMs: parseInstant(fix.at),
  lat: fix.lat,
  lng: fix.lng,
  speedKmh: known(fix.speedKmh),
  heading: known(fix.heading),
  accuracyM: known(fix.accuracyM),
  mocked: fix.mocked ?? false,
});

export function checkedFix(item: unknown): SentFix {
  const plain = isPlainFix(item) && toSentFix(item);
  if (plain && !Number.isNaN(plain.phoneMs)) return plain;
  const fix = checked(positionFix, item);
  if (!isRealPlace(fix)) throw invalid('"lat" and "lng" are both 0, which means no position.');
  return toSentFix(fix);
}

export const fixesAnswer = shape<FixesAnswer>({
  refused: Joi.array().items(shape({ index: Joi.number(), error: wireError })),
});

const TRACK_FORMATS = ['json', 'gpx', 'geojson'] as const;

export const trackQuery = shape<{ format: (typeof TRACK_FORMATS)[number] }>({
  format: oneOf(TRACK_FORMATS).empty('').default('json'),
});

const period = { start: instant, end: instant };

export const trackRecord = shape<Track>({
  distanceM: Joi.number(),
  fixes: Joi.array().items(
    shape<StoredFix>({
      ...fixFields,
      suspect: oneOf(SUSPECT_REASONS).allow(null),
      clockShiftMs: Joi.number().description('What was added to the time that the phone sent'),
    }),
  ),
  stops: Joi.array().items(shape<Stop>({ ...period, ...coordinates })),
  gaps: Joi.array().items(shape(period)),
});
