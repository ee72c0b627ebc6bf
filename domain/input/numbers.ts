import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { withPlainDigits } from './text';

// One separator throughout, ending on a group of three. Pairs allow for Indian grouping.
const GROUPED = /^[1-9]\d{0,2}([\s,.'’٬،])(?:\d{2,3}\1)*\d{3}$/;

function typedWholeNumber(typed: string, field: string, name: string, max: number): number {
  const text = withPlainDigits(typed);
  const refuse = (message: string) => new Refusal('invalid_input', message, field);
  if (text === '') throw refuse(`Enter ${name}.`);
  if (!/^\d+$/.test(text) && !GROUPED.test(text)) {
    throw refuse(`Enter ${name} as a whole number, in digits only.`);
  }
  const value = Number(text.replace(/\D/g, ''));
  if (value > max) throw refuse(`That is too high. The most is ${max.toLocaleString('en-GB')}.`);
  return value;
}

export const typedOdometer = (typed: string) =>
  typedWholeNumber(typed, 'odometer', 'the odometer reading', LIMITS.odometer);

export const typedWeightKg = (typed: string) =>
  typedWholeNumber(typed, 'weight', 'the weight in kg', LIMITS.weightKg);

/** Reads 17:30, 17.30, 1730, 17h30, 17 and 5:30 pm. */
export function typedTimeOfDay(typed: string): { hour: number; minute: number } {
  const [, hours, minutes = '0', half] =
    /^(\d{1,2})(?:[\s:.,h٫-]?(\d{2}))?\s*(?:([ap])\.?m\.?)?$/.exec(
      withPlainDigits(typed).toLowerCase(),
    ) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes)];
  if (!(hour <= (half ? 12 : 23) && minute <= 59)) {
    throw new Refusal('invalid_input', 'Enter a time on the 24-hour clock, like 17:30.', 'time');
  }
  return { hour: half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour, minute };
}
