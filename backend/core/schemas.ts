import Joi from 'joi';

import { isStorable } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import type { Place } from '../../domain/records';
import { toInstant, type Instant } from '../../domain/time';
import { invalid } from './errors';

function withPresence(schema: Joi.Schema) {
  const isOptional = ['presence', 'default'].some((flag) => schema.$_getFlag(flag) !== undefined);
  if (!isOptional) return schema.required();
  // Many programs write null for a field that they leave out.
  const nullMeansNothing = schema.validate(null).error && !schema.$_getFlag('empty');
  return nullMeansNothing ? schema.empty(null) : schema;
}

/** An object with exactly the fields of `T`. Each is required unless optional or given a default. */
export function shape<T>(fields: Record<keyof T, Joi.Schema>): Joi.ObjectSchema<T> {
  const entries = Object.entries<Joi.Schema>(fields);
  return Joi.object(
    Object.fromEntries(entries.map(([name, schema]) => [name, withPresence(schema)])),
  );
}

/** Lets a body carry fields of its record that only the server sets. */
export const ignoring = <T>(names: string[], schema: Joi.ObjectSchema<T>) =>
  schema.pattern(Joi.valid(...names), Joi.any().strip());

/** The body of a PATCH: any of these fields, and at least one. */
export function edits<T>(fields: Record<keyof T, Joi.Schema>): Joi.ObjectSchema<Partial<T>> {
  return Joi.object(fields).min(1).prefs({ noDefaults: true });
}

export function checked<T>(schema: Joi.Schema<T>, input: unknown): T {
  const { value, error } = schema.validate(input);
  if (!error) return value;
  const { type, context, message } = error.details[0]!;
  // A field's name is the caller's own text, and could be any length.
  const cause =
    type === 'any.custom' ? `"${context?.label}": ${context?.error.message}` : `${message}.`;
  throw invalid(cause.slice(0, 300));
}

const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DATE = /(?:19[6-9]\d|2\d{3})-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])/;
const TIME = /T(?:[01]\d|2[0-3]):\d{2}(?::\d{2}(?:\.\d+)?)?(?:Z|[+-]\d{2}:\d{2})/;
const DATE_ALONE = new RegExp(`^${DATE.source}$`);
const INSTANT = new RegExp(`^${DATE.source}${TIME.source}$`);

// Date.parse lets 30 February run on into March.
function dayExists(text: string) {
  const day = Number(text.slice(8, 10));
  return day <= 28 || new Date(text.slice(0, 10)).getUTCDate() === day;
}

const isCalendarDate = (text: string) => DATE_ALONE.test(text) && dayExists(text);

/** NaN unless the text is a real ISO 8601 instant with its offset. */
export const parseInstant = (text: string) =>
  INSTANT.test(text) && dayExists(text) ? Date.parse(text) : NaN;

export const id = Joi.string()
  .trim()
  .lowercase()
  .pattern(UUID)
  .message('{{#label}} must be a UUID');

export const instant = Joi.string()
  .trim()
  .custom((text: string): Instant => {
    // An offset's plus sign, typed straight into an address, arrives as a space.
    const epochMs = parseInstant(text.replace(' ', '+'));
    if (Number.isNaN(epochMs))
      throw invalid('Give a real time in ISO 8601, like 2027-01-07T05:30:00Z.');
    return toInstant(epochMs);
  })
  .meta({ format: 'date-time' })
  .description('ISO 8601 time');

export const calendarDate = Joi.string()
  .trim()
  .custom((text: string) => {
    if (!isCalendarDate(text)) throw invalid('Give a real date, like 2027-01-07.');
    return text;
  })
  .meta({ format: 'date' })
  .description('YYYY-MM-DD');

export const text = (max: number) =>
  Joi.string()
    .trim()
    .max(max)
    .custom((value: string) => {
      if (!isStorable(value)) throw invalid('This holds a NUL or a broken character.');
      return value;
    });

export const name = text(LIMITS.name);
export const oneOf = (values: readonly string[]) =>
  Joi.string()
    .trim()
    .lowercase()
    .valid(...values);
// Strict, or the text "18.000" would be read as 18.
export const wholeNumber = (max: number) => Joi.number().strict().integer().min(0).max(max);
export const flagNames = Joi.array().items(Joi.string());

export const coordinates = {
  lat: Joi.number().min(-90).max(90),
  lng: Joi.number().min(-180).max(180),
};

export const place = {
  lat: coordinates.lat.allow(null).default(null),
  lng: coordinates.lng.allow(null).default(null),
};

/** Half a position is no position. */
export const withWholePlace = <T extends Partial<Place>>(schema: Joi.ObjectSchema<T>) =>
  schema.custom((value: T) => {
    if (typeof value.lat === typeof value.lng) return value;
    throw invalid('Give both "lat" and "lng", or neither.');
  });

export const pageQuery = {
  cursor: id.empty('').optional().description('The "next" of the page before'),
};

export const cursorOnly = shape<{ cursor?: string }>(pageQuery);

export const pageOf = (item: Joi.Schema) =>
  shape({ items: Joi.array().items(item), next: Joi.string().allow(null) });

export const wireError = shape({ code: Joi.string(), message: Joi.string() });
