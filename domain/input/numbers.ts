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

/** Reads 17:30, 17.30, 1730, 17h30, 17 and 5:30 pm. 730 gives both 07:30 and 19:30; 0730 does not. */
export function typedTimesOfDay(typed: string): { hour: number; minute: number }[] {
  const [, hours, minutes = '0', half] =
    /^(\d{1,2})(?:[\s:.,h٫-]?(\d{2}))?\s*(?:([ap])\.?m\.?)?$/.exec(
      withPlainDigits(typed).toLowerCase(),
    ) ?? [];
  const [hour, minute] = [Number(hours), Number(minutes)];
  if (!(hour <= (half ? 12 : 23) && minute <= 59)) {
    throw new Refusal('invalid_input', 'Enter a time on the 24-hour clock, like 17:30.', 'time');
  }
  const [morning, evening] = [hour % 12, (hour % 12) + 12];
  if (half) return [{ hour: half === 'p' ? evening : morning, minute }];
  const is24Hour = hour > 12 || hours!.startsWith('0');
  return (is24Hour ? [hour] : [morning, evening]).map((each) => ({ hour: each, minute }));
}
