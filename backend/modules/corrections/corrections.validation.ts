import Joi from 'joi';

import type { ScanCorrections } from '../../../domain/hours/facts';
import type { MissedSession, ShiftEdits } from '../../../domain/hours/officeFacts';
import type { Break } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import { id, ignoring, instant, shape, text } from '../../core/schemas';
import { odometer } from '../sessions/sessions.validation';
import { MOST_BREAKS } from '../workdays/workdays.validation';

const LONGEST_REASON = 500;

type Explained<T> = T & { reason: string };

export type ShiftCorrection = Omit<ShiftEdits, 'breaks'> & { breaks?: Omit<Break, 'id'>[] };

const reason = text(LONGEST_REASON).description('The driver sees this');

function correctionOf<T>(fields: Record<keyof T, Joi.Schema>) {
  const names = Object.keys(fields);
  const optional = Object.entries<Joi.Schema>(fields).map(([name, it]) => [name, it.optional()]);
  return shape<Explained<T>>({ reason, ...Object.fromEntries(optional) })
    .or(...names)
    .messages({ 'object.missing': `Give at least one of ${names.join(', ')}` });
}

export const shiftCorrection = correctionOf<ShiftCorrection>({
  clockIn: instant,
  clockOut: instant.description('Before a later scan, it splits the shift'),
  breaks: Joi.array()
    .max(MOST_BREAKS)
    .items(ignoring(['id'], shape({ start: instant, end: instant.allow(null) })))
    .description('Replaces all of them. One that is still running has no end.'),
  operatorId: id,
});

export const sessionCorrection = correctionOf<ScanCorrections>({
  startAt: instant,
  endAt: instant,
  vehicleId: id,
  startOdometer: odometer.allow(null),
  endOdometer: odometer.allow(null),
  void: Joi.boolean().description('False makes a void scan count again'),
});

export const missedSession = shape<Explained<MissedSession>>({
  reason,
  operatorId: id,
  vehicleId: id,
  startAt: instant,
  endAt: instant.optional(),
});

export const officeEnding = shape<Explained<{ at?: Instant }>>({
  at: instant.optional().description('When it really ended. Now, if left out.'),
  reason: reason.default('Ended by the office'),
});
