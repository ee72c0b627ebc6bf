import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';
import utc from 'dayjs/plugin/utc';

import { DAY, HOUR, MINUTE, SECOND } from '../../domain/time';
import { badCell, textIn, type TextRow } from './cells';

dayjs.extend(customParseFormat);
dayjs.extend(utc);

const DATE_FORMATS = {
  'day-first': ['DD MM YYYY', 'DD MM YY'],
  'month-first': ['MM DD YYYY', 'MM DD YY'],
};
const PLAIN_FORMATS = ['YYYY MM DD', 'YYYYMMDD', 'DD MMM YYYY', 'DD MMM YY', 'MMM DD YYYY'];

type TimeColumn = 'time' | 'phone_time';
export type DateOrder = keyof typeof DATE_FORMATS;
export const DATE_ORDERS = Object.keys(DATE_FORMATS) as DateOrder[];

/** The day on which a trace with no dates is played. */
const SOME_DAY = Date.UTC(2000, 0, 1);
export const TIME_ADVICE = 'Give a time like 2027-01-07T05:30:00Z.';

const EPOCH_SECONDS = /^\d{9,10}(?:[.,]\d+)?$/;
const EPOCH_MS = /^\d{12,13}$/;
const CLOCK = /(?<!\d)([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d(?:[.,]\d+)?))? ?(?:([ap])\.?m\.?)?/;
const ZONE = / ?(?:Z|UTC|GMT)? ?(?:([+-])(\d\d?):?(\d\d)?)?$/;
const DATE_AND_TIME = new RegExp(`^(.*?)T?${CLOCK.source}${ZONE.source}`, 'i');

/** NaN unless it is a real date. Its separators, weekday and leading zeros make no difference. */
function parseDate(text: string, order: DateOrder) {
  const plain = (text.toLowerCase().match(/\d+|[a-z]{3,}/g) ?? [])
    .filter((word) => !/^(?:mon|tue|wed|thu|fri|sat|sun)/.test(word))
    .map((word) =>
      /\d/.test(word) ? word.padStart(2, '0') : word[0]!.toUpperCase() + word.slice(1, 3),
    )
    .join(' ');
  const dates = [...PLAIN_FORMATS, ...DATE_FORMATS[order]].map((form) =>
    dayjs.utc(plain, form, true),
  );
  return (
    dates.find((date) => date.isValid() && date.year() >= 1970 && date.year() < 3000)?.valueOf() ??
    NaN
  );
}

/** The date's text, and the time from that day's midnight in UTC. */
function splitTime(text: string) {
  const match = DATE_AND_TIME.exec(text.replace(/\s+/g, ' '));
  if (!match) return null;
  const [, date, hour, minutes, seconds = '0', half, sign, zoneHours = 0, zoneMinutes = 0] = match;
  if (half && Number(hour) > 12) return null;
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const clockMs = hours * HOUR + Number(minutes) * MINUTE + secondsToMs(seconds);
  const zoneMs = Number(zoneHours) * HOUR + Number(zoneMinutes) * MINUTE;
  return { date, ms: clockMs + (sign === '-' ? zoneMs : -zoneMs) };
}

const secondsToMs = (text: string) => Math.round(Number(text.replace(',', '.')) * SECOND);

/** Each row's time in epoch milliseconds: null if unknown, and NaN if it cannot be read. */
function readInOrder(rows: TextRow[], column: TimeColumn, order: DateOrder) {
  const days = new Map<string, number>();
  let previous: number | undefined;

  return rows.map((row) => {
    const text = textIn(row, column);
    if (text === null) return null;
    if (EPOCH_SECONDS.test(text)) return secondsToMs(text);
    if (EPOCH_MS.test(text)) return Number(text);
    const parts = splitTime(text);
    if (!parts) return NaN;
    const date = parts.date || textIn(row, 'date');
    if (date && !days.has(date)) days.set(date, parseDate(date, order));
    // With no date, the day is the one that puts it nearest to the row before, even over midnight.
    const nearestDay = previous ? Math.round((previous - parts.ms) / DAY) * DAY : SOME_DAY;
    return (previous = (date ? days.get(date)! : nearestDay) + parts.ms);
  });
}

/** Whether 01/02 is in January is decided for the whole column, and never guessed. */
export function timesIn(rows: TextRow[], column: TimeColumn, order?: DateOrder) {
  const readings = (order ? [order] : DATE_ORDERS).map((each) => readInOrder(rows, column, each));
  const [times, otherTimes = times] = readings.filter((each) => !each.includes(NaN));
  if (!times) {
    const row = rows[Math.max(...readings.map((each) => each.findIndex(Number.isNaN)))]!;
    const isDateAtFault = splitTime(textIn(row, column)!)?.date === '';
    throw isDateAtFault
      ? badCell(row, 'date', 'Give a date like 2027-01-07.')
      : badCell(row, column, TIME_ADVICE);
  }
  const unclear = rows.find((_, index) => times[index] !== otherTimes![index]);
  if (!unclear) return times;
  const advice = 'Add --dates day-first or --dates month-first.';
  throw badCell(unclear, textIn(unclear, 'date') ? 'date' : column, advice);
}
