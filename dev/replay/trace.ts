import { CsvError, parse } from 'csv-parse/sync';

import { invalid } from '../../backend/core/errors';
import { bareCode } from '../../domain/input/text';
import type { Reading } from '../../domain/position/reading';
import { type CellKind, degreesUpTo, NUMBER, readCell, TIME } from './cells';

export interface TraceRow {
  line: number;
  time: number;
  phoneTime: number | null;
  /** Null for a row without coordinates. */
  reading: Reading | null;
}

interface Line {
  number: number;
  cells: string[];
}

const REQUIRED = ['time', 'lat', 'lng'];
const DELIMITERS = [',', ';', '\t', '|'];
const [LATITUDE, LONGITUDE] = [degreesUpTo(90), degreesUpTo(180)];

const isHeader = (cells: string[]) =>
  REQUIRED.every((name) => cells.map(bareCode).includes(bareCode(name)));

/** The header, which may have a title above it, and then the rows. */
function linesOf(text: string): Line[] {
  for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
    const delimiter = DELIMITERS.find((each) => isHeader(line.split(each)));
    if (!delimiter) continue;
    const lines: Line[] = [];
    parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: index + 1,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_records_with_empty_values: true,
      on_record: (cells, info) => void lines.push({ number: info.lines, cells }),
    });
    return lines;
  }
  throw invalid('The file needs a header with the columns time, lat and lng, saved as UTF-8.');
}

function readRow(header: string[], { number, cells }: Line): TraceRow {
  if (cells.slice(header.length).some(Boolean)) {
    throw invalid(`Line ${number} has more cells than the header. Use "." in decimals.`);
  }
  const read = (column: string, kind: CellKind) => {
    const cell = cells[header.indexOf(bareCode(column))] ?? '';
    const value = readCell(cell, kind);
    if (!Number.isNaN(value)) return value;
    throw invalid(`Line ${number}: ${column} is "${cell.slice(0, 40)}". Give ${kind.expected}.`);
  };
  const phoneTime = read('phone_time', TIME);
  const time = read('time', TIME) ?? phoneTime;
  if (time === null) throw invalid(`Line ${number} has no time. Give ${TIME.expected}.`);
  const [lat, lng] = [read('lat', LATITUDE), read('lng', LONGITUDE)];
  const values = {
    speedKmh: read('speed_kmh', NUMBER),
    heading: read('heading', NUMBER),
    accuracyM: read('accuracy_m', NUMBER),
  };
  const reading =
    lat === null || lng === null ? null : { time, lat, lng, ...values, mocked: false };
  return { line: number, time, phoneTime, reading };
}

export function readTrace(text: string): TraceRow[] {
  let lines;
  try {
    lines = linesOf(text);
  } catch (error) {
    throw error instanceof CsvError ? invalid(`This is not valid CSV. ${error.message}`) : error;
  }
  const header = lines.shift()?.cells.map(bareCode) ?? [];
  const rows = lines.filter(({ cells }) => !isHeader(cells)).map((line) => readRow(header, line));
  if (!rows.some(({ reading }) => reading)) throw invalid('No row has both lat and lng.');
  return rows;
}
