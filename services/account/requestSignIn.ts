import { normaliseEmail, typedText } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';
import { ApiFailure } from '../api/api';
import type { Core } from '../core';

function explain({ kind, code, message }: ApiFailure): string {
  if (kind === 'unauthorised') return 'The e-mail or password is wrong.';
  if (kind === 'unreachable') return 'You are offline. Signing in needs a connection.';
  if (kind === 'throttled')
    return code === 'too_many_tries' ? message : 'Too many tries. Wait a minute.';
  return kind === 'refused' ? message : 'The server is having trouble. Try again in a moment.';
}

/** Rejects with a `Refusal` that says what went wrong, in words for the driver. */
export async function requestSignIn(
  { api, device, time }: Core,
  typedEmail: string,
  typedPassword: string,
) {
  const email = typedText(normaliseEmail(typedEmail), {
    field: 'email',
    name: 'your company e-mail',
    max: LIMITS.email,
  });
  if (!/^[^\s@]+@[^\s@]+$/.test(email)) {
    throw new Refusal('invalid_input', 'Enter an e-mail like name@company.com.', 'email');
  }
  const password = typedText(typedPassword, {
    field: 'password',
    name: 'your password',
    max: LIMITS.typedPassword,
  });
  try {
    return await time.measuring(() => api.signIn({ email, password, device: device.description }));
  } catch (error) {
    throw error instanceof ApiFailure ? new Refusal(error.kind, explain(error)) : error;
  }
}
