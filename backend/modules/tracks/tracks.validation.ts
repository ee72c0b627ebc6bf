import Joi from 'joi';

import { type Stop, SUSPECT_REASONS, type Track } from '../../../domain/position/track';
import { type Period, periodQuery } from '../../core/period';
import { coordinates, id, instant, name, oneOf, shape } from '../../core/schemas';
import type { StoredFix } from '../positions/positions.model';
import { fixFields } from '../positions/positions.validation';
import type { NamedSession } from './tracks.model';

const FORMAT_NAMES = ['json', 'gpx', 'geojson'] as const;

export type TrackFormat = (typeof FORMAT_NAMES)[number];
export type VehicleTrack = Track & { sessions: NamedSession[] };

const format = oneOf(FORMAT_NAMES).empty('').default('json');

export const trackQuery = shape<{ format: TrackFormat }>({ format });
export const windowQuery = shape<Period & { format: TrackFormat }>({ ...periodQuery, format });

const span = { start: instant, end: instant };

const trackFields = {
  distanceM: Joi.number(),
  fixes: Joi.array().items(
    shape<StoredFix>({
      ...fixFields,
      suspect: oneOf(SUSPECT_REASONS).allow(null),
      clockShiftMs: Joi.number().description('What was added to the time that the phone sent'),
    }),
  ),
  stops: Joi.array().items(shape<Stop>({ ...span, ...coordinates })),
  gaps: Joi.array().items(shape(span)),
};

export const trackRecord = shape<Track>(trackFields);

export const vehicleTrackRecord = shape<VehicleTrack>({
  ...trackFields,
  sessions: Joi.array()
    .items(
      shape<NamedSession>({
        id,
        vehicleId: id,
        registration: name,
        operatorId: id,
        operatorName: name,
        startAt: instant,
        endAt: instant.allow(null),
      }),
    )
    .description('No line joins one session to the next'),
});
