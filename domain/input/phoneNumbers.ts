import { withPlainDigits } from './text';

/** Groups of digits, as every country writes them, that are not part of a longer code or a time. */
const DIGIT_GROUPS =
  /(?<![A-Za-z\d]-?)\+?(?:\(\d+\)|\d)(?:[ .-]?(?:\(\d+\)|\d))*(?![A-Za-z\d]|:\d)/g;
const DATE = /^(?:20\d\d([.-])\d\d\1\d\d|\d\d?([.-])\d\d\2(?:20)\d\d)\b/;
const OPENING_HOURS = /^[012]\d\.?[0134][05]-[012]\d\.?[0134][05]$/;
/** As in "07700 900123 30 minutes before". */
const NEXT_WORD = /(?<=\d{4}) \d\d?$/;

/** The phone numbers in some text: each as it is written, and as it is dialled. */
export function phoneNumbersIn(text: string) {
  const runs = withPlainDigits(text).match(DIGIT_GROUPS) ?? [];
  return [...new Set(runs.map((run) => run.replace(NEXT_WORD, '')))]
    .filter((written) => !DATE.test(written) && !OPENING_HOURS.test(written))
    .map((written) => ({
      written,
      dialled: written.replace(/^(\+\d+ ?)\(0\)/, '$1').replace(/[^+\d]/g, ''),
    }))
    .filter(({ dialled }) => /^\+?\d{8,15}$/.test(dialled));
}
