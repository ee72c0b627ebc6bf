import type { Instant } from '../time';

export const ERRORS_KEPT = 10;
export const FRAMES_KEPT = 8;

/** The form of every word in an entry: a name from the program, which no sentence can pass for. */
export const PROGRAM_WORD = /^[\w$.:@<>/-]{1,120}$/;

/** One kind of error on a phone. It has no message, since a message can quote anything. */
export interface PhoneError {
  /** What the app was doing, such as `screen.Task`. */
  where: string;
  name: string;
  code: string | null;
  /** The innermost calls, each as `function@file:line:column`. */
  stack: string[];
  count: number;
  lastAt: Instant;
}
