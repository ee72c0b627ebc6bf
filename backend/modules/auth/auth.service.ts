import type { SignInAnswer, SignInRequest } from '../../../domain/wire';
import type { Write } from '../../core/companyWrite';
import type { Context } from '../../core/context';
import { HttpRefusal } from '../../core/errors';
import { rooms } from '../../core/live';
import { findAccount, signIns } from './auth.model';
import { newToken, passwordMatches, whenHasherIsFree } from './auth.secrets';
import { clearAttempts, countAttempt } from './auth.throttle';

const wrongCredentials = () =>
  new HttpRefusal(401, 'wrong_credentials', 'The e-mail or password is wrong.');

export async function signIn(context: Context, request: SignInRequest): Promise<SignInAnswer> {
  const { email, password, device } = request;
  // An unknown e-mail takes the same steps as a wrong password, and so the same time.
  const { passwordHash, ...operator } = await whenHasherIsFree(async () => {
    await countAttempt(context, email);
    const account = await findAccount(context.sql, email);
    const matches = await passwordMatches(password, account?.passwordHash);
    if (!account || !matches) throw wrongCredentials();
    return account;
  });

  return context.write(operator.companyId, async (write) => {
    // The office may have reset the password while it was being checked.
    const current = await findAccount(write.sql, email);
    if (current?.passwordHash !== passwordHash) throw wrongCredentials();
    const { token, tokenHash } = newToken('driver');
    const times = { createdAt: write.now, lastUsedAt: write.now };
    await signIns.insert(write, { operatorId: operator.id, tokenHash, device, ...times });
    await clearAttempts(write.sql, email);
    return { token, operator, serverTime: write.now };
  });
}

export async function revokeSignIn(write: Write, id: string) {
  const { revokedAt } = await signIns.get(write, id);
  write.announce((live) => live.disconnect(rooms.signIn(id)));
  return signIns.update(write, id, { revokedAt: revokedAt ?? write.now });
}
