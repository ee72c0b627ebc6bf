import { DAY } from './time';

/** The codes of a driver's 401, each with the message that goes with it. */
export const TOKEN_PROBLEMS = {
  token_unknown: 'This sign-in is not known. Sign in again.',
  token_expired: 'This sign-in has expired. Sign in again.',
  password_changed: 'Your password has been changed. Sign in again.',
  token_revoked: 'This phone has been signed out. Sign in again.',
  account_deactivated: 'The office has deactivated this account.',
};

export type TokenProblem = keyof typeof TOKEN_PROBLEMS;

/** These end the driver's work on this phone. After any other, the password is all it needs. */
export const locksOut = (code: string | undefined) =>
  code === 'token_revoked' || code === 'account_deactivated';

/** After deactivation or a new password, a token hands in work for this long, */
export const UPLOADS_AFTER_CUT_OFF = 30 * DAY;
/** if it is dated no later than this after the change: a phone with no signal cannot know of it. */
export const WORK_AFTER_CUT_OFF = DAY;

/** Each request from the app names its version in this header. */
export const VERSION_HEADER = 'Binnacle-Version';
/** The code of a 426. Signing in and uploading never get it, so queued work is not stranded. */
export const UPDATE_REQUIRED = 'update_required';
