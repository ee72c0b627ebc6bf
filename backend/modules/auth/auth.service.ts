import type { PasswordChange, SignInAnswer, SignInRequest } from '../../../domain/wire';
import type { Write } from '../../core/companyWrite';
import type { Context } from '../../core/context';
import { HttpRefusal } from '../../core/errors';
import { rooms } from '../../core/live';
import type { Call } from '../../core/route';
import { ANY_OWNER } from '../../core/table';
import { newToken, sha256 } from '../../core/tokens';
import { operators } from '../operators/operators.model';
import { tokenRefusal } from './auth.identity';
import { cutOffSignIns, findAccount, signIns } from './auth.model';
import { hashPassword, passwordMatches, whenHasherIsFree } from './auth.passwords';
import { clearAttempts, countAttempt, type Guesser } from './auth.throttle';

/** An unknown e-mail takes the same steps as a wrong password, and so the same time. */
const isRight = (context: Context, guesser: Guesser, password: string, passwordHash?: string) =>
  whenHasherIsFree(async () => {
    await countAttempt(context, guesser);
    const matches = await passwordMatches(password, passwordHash);
    if (matches) await clearAttempts(context.sql, guesser);
    return matches;
  });

/** The office may have changed the account while its password was being checked. */
async function refuseIfChanged(write: Write, checked: { email: string; passwordHash: string }) {
  const current = await findAccount(write.sql, checked.email);
  if (current?.passwordHash !== checked.passwordHash) throw tokenRefusal('password_changed');
  if (!current.active) throw tokenRefusal('account_deactivated');
}

export async function signIn(context: Context, request: SignInRequest): Promise<SignInAnswer> {
  const { email, password, device, deviceId } = request;
  const deviceHash = deviceId ? sha256(deviceId) : undefined;
  const account = await findAccount(context.sql, email, deviceHash);
  const guesser = { email, knownDevice: account?.knowsDevice ? deviceHash : undefined };
  if (!(await isRight(context, guesser, password, account?.passwordHash)) || !account) {
    throw new HttpRefusal(401, 'wrong_credentials', 'The e-mail or password is wrong.');
  }

  return context.write(account.companyId, async (write) => {
    await refuseIfChanged(write, account);
    const { token, tokenHash } = newToken('driver');
    const times = { createdAt: write.now, lastUsedAt: write.now };
    await signIns.insert(write, {
      operatorId: account.id,
      tokenHash,
      device,
      deviceHash,
      ...times,
    });
    return { token, operator: await operators.get(write, account.id), serverTime: write.now };
  });
}

/** The phone that asks stays signed in. The driver's others need the new password. */
export async function changePassword({
  context,
  scope,
  write,
  driver,
  body,
}: Call<'driver', PasswordChange>) {
  const { id, email } = await operators.get(scope, driver.operatorId);
  const account = await findAccount(scope.sql, email);
  const guesser = { email, knownDevice: sha256(driver.signInId) };
  if (!account || !(await isRight(context, guesser, body.currentPassword, account.passwordHash))) {
    // Not a 401, which would tell the phone that its token is at fault.
    throw new HttpRefusal(403, 'wrong_password', 'The current password is wrong.');
  }
  const passwordHash = await hashPassword(body.newPassword);
  return write(async (tx) => {
    await refuseIfChanged(tx, account);
    await cutOffSignIns(tx, id, driver.signInId);
    return operators.update(tx, id, { passwordHash });
  });
}

export async function revokeSignIn(write: Write, id: string) {
  const { revokedAt } = await signIns.get(write, id, ANY_OWNER);
  write.announce((live) => live.disconnect(rooms.signIn(id)));
  return signIns.update(write, id, { revokedAt: revokedAt ?? write.now });
}
