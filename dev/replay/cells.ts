import { invalid } from '../../backend/core/errors';
import { withPlainDigits } from '../../domain/input/text';

export const KMH_IN = { speed_kmh: 1, speed_mps: 3.6, speed_mph: 1.609344, speed_knots: 1.852 };

export type Column =
  keyof typeof KMH_IN | ('date' | 'time' | 'phone_time' | 'lat' | 'lng' | 'heading' | 'accuracy_m');

/** A CSV row or a GPX point, still as text. */
export interface TextRow {
  /** How a message names it, such as "Line 3". */
  label: string;
  cells: Partial<Record<Column, string>>;
}

const UNKNOWN = /^(?:|-|#?n\/?a|nan|null|none)$/i;
const DECIMAL = /^[+-]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d+)?$/i;

/** Null for a cell that says "unknown". */
export function textIn({ cells }: TextRow, column: Column) {
  const text = withPlainDigits(cells[column] ?? '').replace('−', '-');
  return UNKNOWN.test(text) ? null : text;
}

export const badCell = ({ label, cells }: TextRow, column: Column, advice: string) =>
  invalid(`${label}: ${column} is "${cells[column]?.slice(0, 40)}". ${advice}`);

const toNumber = (text: string) => (DECIMAL.test(text) ? Number(text.replace(',', '.')) : NaN);

export function numberIn(row: TextRow, column: Column) {
  const text = textIn(row, column);
  if (text === null) return null;
  // The coordinates show which mark is the decimal one, and so what 1,200 means.
  const hasDecimalComma = `${row.cells.lat}${row.cells.lng}`.includes(',');
  const groupMark = hasDecimalComma
    ? /(?<=^[1-9]\d{0,2})[. ](?=\d{3}\b)/
    : /(?<=^[1-9]\d{0,2})[, ](?=\d{3}\b)/;
  const value = toNumber(text.replace(groupMark, ''));
  if (Number.isNaN(value)) throw badCell(row, column, 'Give a number.');
  return value;
}

const AXES = {
  lat: { most: 90, positive: /^([\d.,]+) ?N$/i, negative: /^([\d.,]+) ?S$/i },
  lng: { most: 180, positive: /^([\d.,]+) ?E$/i, negative: /^([\d.,]+) ?W$/i },
};

export function degreesIn(row: TextRow, column: keyof typeof AXES) {
  const { most, positive, negative } = AXES[column];
  const text = textIn(row, column);
  if (text === null) return null;
  const degrees = toNumber(text.replace('°', '').replace(positive, '$1').replace(negative, '-$1'));
  if (Math.abs(degrees) <= most) return degrees;
  throw badCell(row, column, `Give decimal degrees from -${most} to ${most}.`);
}
