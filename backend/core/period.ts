import Joi from 'joi';

import { DAY, HOUR, toEpochMs, type Instant } from '../../domain/time';
import type { Scope } from './context';
import { invalid } from './errors';
import { calendarDate, instant } from './schemas';

export interface Period {
  from: Instant;
  to: Instant;
}

const PLAIN_DATE = /^\s*[\d-]+\s*$/;

const timeOrDate = (meaning: string) =>
  Joi.string()
    .custom((text: string) => {
      const { value, error } = (PLAIN_DATE.test(text) ? calendarDate : instant).validate(text);
      if (error)
        throw invalid('Give a real time like 2027-01-07T05:30:00Z, or a date like 2027-01-07.');
      return value;
    })
    .description(`${meaning}. A plain date is that midnight in the company's time zone.`);

/** A route's handler gets both as instants. */
export const periodQuery = {
  from: timeOrDate('At or after this time'),
  to: timeOrDate('Before this time'),
};

export async function withDatesAsMidnights({ sql, companyId }: Scope, query: Partial<Period>) {
  const resolved = { ...query };
  for (const end of ['from', 'to'] as const) {
    if (!PLAIN_DATE.test(query[end] ?? '')) continue;
    const [company] = await sql.rows<{ midnight: Instant }>(
      'select $2::timestamp at time zone time_zone as midnight from companies where id = $1',
      [companyId, query[end]],
    );
    resolved[end] = company!.midnight;
  }
  return resolved;
}

export function refuseIfLongerThan(days: number, { from, to }: Period) {
  if (to < from) throw invalid('"to" is before "from".');
  // The day on which the clocks go back is an hour longer.
  if (toEpochMs(to) - toEpochMs(from) > days * DAY + HOUR) {
    throw invalid(`Ask for at most ${days} days between "from" and "to".`);
  }
}
