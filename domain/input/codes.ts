import { LIMITS } from '../limits';
import { Refusal } from '../refusal';
import { bareCode, typedText, withPlainDigits } from './text';

const bareHex = (text: string) => bareCode(text.replace(/\b0x/gi, ''));

/** Android and iOS read an 8-byte ISO 15693 UID in opposite orders; it is kept E0 first. */
export function normaliseTagUid(read: string): string {
  const uid = bareHex(read);
  if (uid.length !== 16 || !uid.endsWith('E0')) return uid;
  const reversed = uid.match(/../g)!.reverse().join('');
  // With E0 at both ends the order cannot be told, so both readings take the lower one.
  return uid.startsWith('E0') && uid < reversed ? uid : reversed;
}

/** Refuses a UID that no phone would ever read from the tag. */
export function registrableTagUid(typed: string): string {
  const uid = normaliseTagUid(typed);
  const refuse = (cause: string) => new Refusal('invalid_input', cause);
  const bytes = uid.length / 2;
  if (!/^(?:[0-9A-F]{2})+$/.test(uid)) {
    throw refuse('A tag UID is pairs of hex digits, like 04:A2:5B:1A:6C:70:80.');
  }
  if (uid.startsWith('88') && (bytes === 4 || bytes === 5)) {
    throw refuse('A UID starting 88 is a partial read of a longer one. Read the tag with a phone.');
  }
  if (uid.startsWith('08') && bytes === 4) {
    throw refuse('A 4-byte UID starting 08 is random and changes at each read. Use an NTAG tag.');
  }
  if (![4, 7, 10].includes(bytes) && !(bytes === 8 && uid.startsWith('E0'))) {
    throw refuse(`A tag UID has 4, 7 or 10 bytes, or 8 starting E0. This one has ${bytes}.`);
  }
  return uid;
}

/** What the keys for digits and hex letters give on layouts such as the French or Russian. */
const OTHER_LAYOUT = /[&"'§]|(?![A-Za-z])\p{L}/u;

export function typedChipCode(typed: string): string {
  if (OTHER_LAYOUT.test(withPlainDigits(typed))) {
    throw new Refusal(
      'invalid_input',
      'A chip code has only digits and A to Z. If a reader typed this, set its keyboard layout to the one that this device uses.',
      'chipCode',
    );
  }
  const rule = { field: 'chipCode', name: 'the chip code', max: LIMITS.chipCode };
  return typedText(bareCode(typed), rule);
}

export function registrableWorkerTagId(typed: string): string {
  const tagId = bareHex(typed);
  if (/^[0-9A-F]{32}$/.test(tagId)) return tagId;
  throw new Refusal(
    'invalid_input',
    'A worker tag id is its Eddystone-UID namespace and instance: 32 hex digits.',
  );
}
