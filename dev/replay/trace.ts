import { invalid } from '../../backend/core/errors';
import type { Reading } from '../../domain/position/reading';
import { degreesIn, KMH_IN, numberIn, type Column, type TextRow } from './cells';
import { csvRows } from './csv';
import { gpxRows } from './gpx';
import { TIME_ADVICE, timesIn, type DateOrder } from './times';

export interface TraceRow {
  label: string;
  time: number;
  phoneTime: number | null;
  /** Null for a row without coordinates. */
  reading: Reading | null;
}

function readingIn(row: TextRow, time: number): Reading | null {
  const [lat, lng] = [degreesIn(row, 'lat'), degreesIn(row, 'lng')];
  if (lat === null || lng === null) return null;
  const [speedKmh = null] = Object.entries(KMH_IN).flatMap(([column, kmh]) => {
    const speed = numberIn(row, column as Column);
    return speed === null ? [] : speed * kmh;
  });
  const [heading, accuracyM] = [numberIn(row, 'heading'), numberIn(row, 'accuracy_m')];
  return { time, lat, lng, speedKmh, heading, accuracyM, mocked: false };
}

export function readTrace(text: string, dateOrder?: DateOrder): TraceRow[] {
  const textRows = text.trimStart().startsWith('<') ? gpxRows(text) : csvRows(text);
  const times = timesIn(textRows, 'time', dateOrder);
  const phoneTimes = timesIn(textRows, 'phone_time', dateOrder);

  const rows = textRows.map((row, index) => {
    const phoneTime = phoneTimes[index] ?? null;
    const time = times[index] ?? phoneTime;
    if (time === null) throw invalid(`${row.label} has no time. ${TIME_ADVICE}`);
    return { label: row.label, time, phoneTime, reading: readingIn(row, time) };
  });
  if (!rows.some(({ reading }) => reading)) throw invalid('No row has both lat and lng.');
  return rows;
}
