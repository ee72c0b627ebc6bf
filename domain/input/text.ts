import { Refusal } from '../refusal';

// With the u flag the surrogate range matches only unpaired halves. PostgreSQL can store neither.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const INVISIBLE = /\p{Cf}/gu;

export const isStorable = (text: string) => !UNSTORABLE.test(text);

export interface TextRule {
  field: string;
  /** As it reads after "Enter". Only text that is required has one. */
  name?: string;
  max: number;
}

export function typedText(typed: string, { field, name, max }: TextRule): string {
  const text = typed.trim();
  const refuse = (message: string) => new Refusal('invalid_input', message, field);
  if (name && text.replace(INVISIBLE, '').trim() === '') throw refuse(`Enter ${name}.`);
  if (text.length > max) throw refuse(`Shorten this to ${max} characters. It has ${text.length}.`);
  if (!isStorable(text))
    throw refuse('This holds a character that cannot be saved. Type it again.');
  return text;
}

/** Unicode lays out every script's digits in runs of ten from zero. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0)!;
  let runStart = code;
  while (/\p{Nd}/u.test(String.fromCodePoint(runStart - 1))) runStart -= 1;
  return (code - runStart) % 10;
}

const plainForm = (text: string) => text.normalize('NFKC').replace(INVISIBLE, '').trim();

/** Full-width forms and any script's digits become ASCII; direction marks go. */
export const withPlainDigits = (text: string) =>
  plainForm(text).replace(/(?![0-9])\p{Nd}/gu, (digit) => String(digitValue(digit)));

/** A code without its separators or a reader's framing. Leading zeros stay. */
export const bareCode = (text: string) =>
  withPlainDigits(text)
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();

export const normaliseEmail = (email: string) => plainForm(email).toLowerCase();
