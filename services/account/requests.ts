import { z } from 'zod';

import { normaliseEmail, typedText } from '../../domain/input/text';
import { LIMITS } from '../../domain/limits';
import { Refusal } from '../../domain/refusal';
import { ApiFailure } from '../api/api';
import { explainFailure } from '../api/explainFailure';
import type { Core } from '../core';
import type { Device } from '../device/device';
import { KEYS } from '../store/format';
import { readStored, writeJson } from '../store/json';
import { isTokenProblem, type Credential } from './credential';

const typedPassword = (typed: string, field: string, name: string) =>
  typedText(typed, { field, name, max: LIMITS.typedPassword });

/** Tells the server that this is a phone which its driver has used before. */
async function deviceIdOf({ storage, newId }: Device) {
  const stored = await readStored(storage, KEYS.deviceId, z.guid());
  const deviceId = stored ?? newId();
  if (!stored) await writeJson(storage, KEYS.deviceId, deviceId);
  return deviceId;
}

/** Rejects with a `Refusal` that says what went wrong, in words for the driver. */
export async function requestSignIn(
  { api, device, time }: Core,
  typedEmail: string,
  typed: string,
) {
  const email = typedText(normaliseEmail(typedEmail), {
    field: 'email',
    name: 'your company e-mail',
    max: LIMITS.email,
  });
  if (!/^[^\s@]+@[^\s@]+$/.test(email)) {
    throw new Refusal('invalid_input', 'Enter an e-mail like name@company.com.', 'email');
  }
  const request = {
    email,
    password: typedPassword(typed, 'password', 'your password'),
    device: device.description,
    deviceId: await deviceIdOf(device),
  };
  try {
    return await time.measuring(() => api.signIn(request));
  } catch (error) {
    if (error instanceof ApiFailure && error.kind === 'unauthorised' && !isTokenProblem(error.code))
      throw new Refusal(error.kind, 'The e-mail or password is wrong.');
    return explainFailure(device, 'Signing in')(error);
  }
}

/** This phone stays signed in. Rejects with a `Refusal`, beside the field at fault if one is. */
export async function requestPasswordChange(
  { api, device }: Core,
  credential: Credential,
  typedCurrent: string,
  typedNew: string,
) {
  const currentPassword = typedPassword(typedCurrent, 'currentPassword', 'your current password');
  const newPassword = typedPassword(typedNew, 'newPassword', 'a new password');
  const refuseNew = (message: string) => new Refusal('invalid_input', message, 'newPassword');
  if (newPassword.normalize('NFKC').length < LIMITS.shortestPassword)
    throw refuseNew(`Use at least ${LIMITS.shortestPassword} characters.`);
  try {
    await credential.use((token) => api.changePassword(token, { currentPassword, newPassword }));
  } catch (error) {
    const code = error instanceof ApiFailure && error.code;
    if (code === 'wrong_password')
      throw new Refusal(code, 'The current password is wrong.', 'currentPassword');
    // Its length in bytes is the one rule that is left to the server.
    if (code === 'invalid_input') throw refuseNew('That is too long. Use a shorter password.');
    await explainFailure(device, 'Changing your password')(error);
  }
}
