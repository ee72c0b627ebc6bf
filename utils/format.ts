import dayjs from 'dayjs';

import type { Coordinates } from '../domain/records';
import { DAY, HOUR, MINUTE, SECOND, toEpochMs, type Instant } from '../domain/time';

const METRES_IN_MILE = 1609.344;

interface Preferences {
  languageTag: string;
  usesMiles: boolean;
  uses24HourClock: boolean | null;
}

export const hoursAndMinutes = (minutes: number) =>
  minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')} min`;

export function ago(instant: Instant, now: number): string {
  const age = Math.max(0, now - toEpochMs(instant));
  if (age < 5 * SECOND) return 'just now';
  if (age < MINUTE) return `${Math.floor(age / SECOND)} s ago`;
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  return age < 2 * DAY ? `${Math.floor(age / HOUR)} h ago` : `${Math.floor(age / DAY)} days ago`;
}

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** The same in every locale, since it can end up in a record. */
export const degrees = ({ lat, lng }: Coordinates) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** Numbers and times as this phone's owner reads them, in the phone's time zone. */
export function createFormat({ languageTag, usesMiles, uses24HourClock }: Preferences) {
  const unitM = usesMiles ? METRES_IN_MILE : 1000;
  const clockStyle: Intl.DateTimeFormatOptions = {
    hour: uses24HourClock === false ? 'numeric' : '2-digit',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  };

  const number = (value: number, decimals = 0) =>
    value.toLocaleString(languageTag, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  const time = (instant: Instant) => new Date(instant).toLocaleTimeString(languageTag, clockStyle);
  const day = (instant: Instant) =>
    new Date(instant).toLocaleDateString(languageTag, {
      weekday: 'short',
      day: 'numeric',
      month: 'short',
    });
  /** The time alone today, and with its day otherwise. */
  const when = (instant: Instant, now: number) =>
    dayjs(instant).isSame(now, 'day') ? time(instant) : `${day(instant)} ${time(instant)}`;
  const distance = (metres: number) => number(metres / unitM, metres < 100 * unitM ? 1 : 0);
  const distanceUnit = usesMiles ? 'miles' : 'km';

  return {
    number,
    day,
    time,
    when,
    /** The end names its day only where that differs from the start's. No end is "now". */
    span: (start: Instant, end: Instant | null, now: number) =>
      `${when(start, now)} to ${end ? when(end, toEpochMs(start)) : 'now'}`,
    kilograms: (kg: number) => `${number(kg)} kg`,
    distance,
    distanceUnit,
    away: (metres: number) => `${distance(metres)} ${distanceUnit} away`,
    speed: (kmh: number) => number((kmh * 1000) / unitM),
    speedUnit: usesMiles ? 'mph' : 'km/h',
  };
}
