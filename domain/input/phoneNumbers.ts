import { withPlainDigits } from './text';

// A company's country is not known, and a driver's phone may be set to another, so numbers are told
// by their shape alone.

const DIGIT_GROUPS = /(?<![A-Za-z\d])\+?(?:\(\d+\)|\d)(?:[ .-]?(?:\(\d+\)|\d))*(?![A-Za-z\d])/g;

const OTHER_FIGURES = [
  // PO-2027-000481, but not Tel-07700 900123
  /[A-Za-z]-[\d-]+(?![\d-]| \d{2})/g,
  // 2027-06-14 and 14.06.2027
  /\b(?:20\d\d([.-])[01]\d\1[0-3]\d|[0-3]?\d([.-])[01]\d\2(?:20)\d\d)\b/g,
  // 9-5, 0800-1700, 08.30-16.45 and 10:30
  /(?<![\d.-])[012]?\d(?:[.:]?[0134][05])?-[012]?\d(?:[.:]?[0134][05])?(?![.-]?\d)|\d\d?:\d\d/g,
  // The 30 of "07700 900123 30 minutes before"
  /(?<=(?:\d ?){6}\d{4} )\d\d?(?= ?[A-Za-z])/g,
];

/** The phone numbers in some text: each as it is written, and as it is dialled. */
export function phoneNumbersIn(text: string) {
  const rest = OTHER_FIGURES.reduce(
    (left, other) => left.replace(other, ';'),
    withPlainDigits(text),
  );
  return [...new Set(rest.match(DIGIT_GROUPS))]
    .map((written) => ({
      written,
      dialled: written.replace(/^(\+\d+ ?)\(0\)/, '$1').replace(/[^+\d]/g, ''),
    }))
    .filter(({ dialled }) => /^\+?\d{8,15}$/.test(dialled));
}
