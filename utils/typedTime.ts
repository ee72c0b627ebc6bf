import dayjs from 'dayjs';

import { typedTimesOfDay } from '../domain/input/numbers';
import { laterOf, type Instant } from '../domain/time';

/** Every instant in the span, oldest first, that a driver could mean by this time of day. */
export function instantsMeant(typed: string, from: Instant, to: Instant): Instant[] {
  const times = typedTimesOfDay(typed);
  const meant: Instant[] = [];
  for (let day = dayjs(from).startOf('day'); !day.isAfter(to); day = day.add(1, 'day')) {
    for (const { hour, minute } of times) {
      const time = day.hour(hour).minute(minute);
      if (!time.isBefore(from, 'minute') && !time.isAfter(to))
        meant.push(laterOf(from, time.toISOString()));
    }
  }
  return meant;
}
