import { CsvError, parse } from 'csv-parse/sync';

import { invalid } from '../../backend/core/errors';
import { bareCode } from '../../domain/input/text';
import type { Column, TextRow } from './cells';

const DELIMITERS = [',', ';', '\t', '|'];

/**
 * Each column's usual names, best first, without case or punctuation. A bare "speed" is not among
 * them: loggers mean m/s, km/h or knots by it, and movement shows in the positions anyway.
 */
const NAMES: Record<Column, RegExp[]> = {
  date: [/^(UTC|GPS)?DATE(UTC)?$/],
  time: [
    /^TIME$/,
    /^(UTC|GPS|FIX|UNIX|LOCAL)?(DATE)?TIME(STAMP)?(UTC|GMT|MS|S|MILLIS)?$/,
    /^(AT|RECORDEDAT|UTC|DATE)$/,
  ],
  phone_time: [/^PHONETIME$/],
  lat: [/^(GPS)?LAT(ITUDE)?(DEG|DEGREES)?$/],
  lng: [/^(GPS)?(LNG|LON|LONG|LONGITUDE)(DEG|DEGREES)?$/],
  speed_kmh: [/^SPEED(KMH|KPH|KMPH)$/],
  speed_mps: [/^SPEED(MS|MPS)$/],
  speed_mph: [/^SPEEDMPH$/],
  speed_knots: [/^SPEED(KN|KT|KTS|KNOTS)$/],
  heading: [/^(HEADING|BEARING|COURSE)(DEG|DEGREES)?$/],
  accuracy_m: [/^(H?ACC|(HORIZONTAL)?ACCURACY)(M|METERS|METRES)?$/],
};

/** Where each column is, or null if these cells are no header. */
function readHeader(cells: string[]) {
  const names = cells.map(bareCode);
  const columns = Object.entries(NAMES).flatMap(([column, patterns]) => {
    const places = patterns.map((pattern) => names.findIndex((name) => pattern.test(name)));
    const index = places.find((place) => place !== -1);
    return index === undefined ? [] : { column, index };
  });
  const has = (required: Column) => columns.some(({ column }) => column === required);
  return has('time') && has('lat') && has('lng') ? columns : null;
}

/** The header may have a title above it, and comes again where files were joined. */
function parseFromHeader(text: string) {
  for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
    const delimiter = DELIMITERS.find((each) => readHeader(line.split(each)));
    if (!delimiter) continue;
    const lines: { label: string; cells: string[] }[] = [];
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: index + 1,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record: (cells, info) => void lines.push({ label: `Line ${info.lines}`, cells }),
    });
    return lines;
  }
  return [];
}

export function csvRows(text: string): TextRow[] {
  let lines;
  try {
    lines = parseFromHeader(text);
  } catch (error) {
    throw error instanceof CsvError ? invalid(`This is not valid CSV. ${error.message}`) : error;
  }
  let header = lines[0]?.cells ?? [];
  let columns = readHeader(header);
  if (!columns) {
    throw invalid(
      'The file needs a header with the columns time, lat and lng, or to be GPX, saved as UTF-8.',
    );
  }

  return lines.flatMap(({ label, cells }) => {
    if (readHeader(cells)) {
      [header, columns] = [cells, readHeader(cells)];
      return [];
    }
    if (cells.slice(header.length).some(Boolean))
      throw invalid(`${label} has more cells than the header. Use "." in decimals.`);
    const named = columns!.map(({ column, index }) => [column, cells[index]]);
    return { label, cells: Object.fromEntries(named) };
  });
}
