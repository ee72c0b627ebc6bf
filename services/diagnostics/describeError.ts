import { FRAMES_KEPT, PROGRAM_WORD, type PhoneError } from '../../domain/records/diagnostics';

/** A line of a stack as Hermes or V8 writes it: the function, if named, and the file's last part. */
const FRAME = /^\s*at (?:(?:async |new )?([\w$.<>]+) .*?\(?)?.*?([\w.-]+)(?:\?\S*?)?(:\d+:\d+)\)?$/;

const programWord = (value: unknown) =>
  PROGRAM_WORD.test(String(value ?? '')) ? String(value) : null;

function framesOf({ stack, message }: Error) {
  // The message comes first, and any line of it could look like a frame.
  const lines = String(stack).split('\n').slice(String(message).split('\n').length);
  return lines.slice(0, FRAMES_KEPT).flatMap((line) => {
    const [, name = '', file, place] = FRAME.exec(line.slice(0, 500)) ?? [];
    return (file && programWord(`${name}@${file}${place}`)) || [];
  });
}

/** What an error says about the program, and nothing that it says about the data. */
export function describeError(error: unknown): Pick<PhoneError, 'name' | 'code' | 'stack'> {
  if (typeof error !== 'object' || error === null)
    return { name: typeof error, code: null, stack: [] };
  // Expo's modules give a `code`, and the Bluetooth library an `errorCode`.
  const known = error as Error & { code?: unknown; errorCode?: unknown };
  return {
    name: programWord(known.name) ?? 'Error',
    code: programWord(known.code ?? known.errorCode),
    stack: framesOf(known),
  };
}
