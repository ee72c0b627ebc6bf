import { parseInstant } from '../../backend/core/schemas';
import { withPlainDigits } from '../../domain/input/text';
import { SECOND } from '../../domain/time';

/** How to read one kind of cell. `parse` gives NaN for text that is not of that kind. */
export interface CellKind {
  parse(text: string): number;
  expected: string;
}

const UNKNOWN = /^(?:|-|#?n\/?a|nan|null|none)$/i;
const DECIMAL = /^[+-]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d+)?$/i;
const EPOCH_SECONDS = /^\d{9,10}(?:\.\d+)?$/;
const EPOCH_MS = /^\d{12,13}$/;
const YEAR_FIRST = /^(\d{4})[-/](\d\d)[-/](\d\d)[T ]([\d:.,]+) ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

function parseTime(text: string) {
  if (EPOCH_SECONDS.test(text)) return Math.round(Number(text) * SECOND);
  if (EPOCH_MS.test(text)) return Number(text);
  const [, year, month, day, time = '', hours = '+00', minutes = '00'] =
    YEAR_FIRST.exec(text) ?? [];
  return parseInstant(`${year}-${month}-${day}T${time.replace(',', '.')}${hours}:${minutes}`);
}

export const TIME: CellKind = {
  parse: parseTime,
  expected: 'a time with the year first, like 2027-01-07T05:30:00Z',
};

export const NUMBER: CellKind = {
  parse: (text) => (DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN),
  expected: 'a number',
};

export const degreesUpTo = (most: number): CellKind => ({
  parse: (text) => (Math.abs(NUMBER.parse(text)) <= most ? NUMBER.parse(text) : NaN),
  expected: `decimal degrees from -${most} to ${most}`,
});

/** Null for a cell that says "unknown". */
export function readCell(cell: string, kind: CellKind): number | null {
  const text = withPlainDigits(cell).replace('−', '-');
  return UNKNOWN.test(text) ? null : kind.parse(text);
}
