import { Refusal } from '../domain/refusal';

/** A refusal is already in words for the driver. Anything else is not. */
export const messageOf = (error: unknown) =>
  error instanceof Refusal ? error.message : 'That did not work. Try again.';
