import { TOKEN_PROBLEMS, UPLOADS_AFTER_CUT_OFF, type TokenProblem } from '../../../domain/access';
import { DAY, MINUTE, toEpochMs, toInstant } from '../../../domain/time';
import { batched } from '../../core/batched';
import type { Context } from '../../core/context';
import { HttpRefusal, unauthorised } from '../../core/errors';
import type { Identify } from '../../core/middleware/identifyCaller';
import type { Access } from '../../core/route';
import { sha256 } from '../../core/tokens';
import { findOffice } from '../officeKeys/officeKeys.model';
import { findTokenHolders, noteUse, type TokenHolder } from './auth.model';

const TOKEN_LIFE = 30 * DAY;
/** A write for every request would double the cost of a fix. */
const USE_NOTED_EVERY = 5 * MINUTE;

function problemWith(holder: TokenHolder, access: Access, now: number): TokenProblem | null {
  const { revokedAt, cutOffAt, lastUsedAt, active } = holder;
  if (revokedAt) return 'token_revoked';
  // Being cut off gives a token its full time to upload, but revives none that had expired.
  const lastValidAt = cutOffAt ? toEpochMs(cutOffAt) : now;
  const hasExpired = lastValidAt - toEpochMs(lastUsedAt) > TOKEN_LIFE;
  if (!cutOffAt) return hasExpired ? 'token_expired' : null;
  if (access === 'uploader' && !hasExpired && now - lastValidAt <= UPLOADS_AFTER_CUT_OFF)
    return null;
  return active ? 'password_changed' : 'account_deactivated';
}

export const tokenRefusal = (problem: TokenProblem) =>
  new HttpRefusal(401, problem, TOKEN_PROBLEMS[problem]);

/** Every call asks PostgreSQL, with no cache, so a revocation holds at once on every server. */
export function createIdentify({ sql, now }: Context): Identify {
  const findHolder = batched((tokenHashes: readonly Buffer[]) =>
    findTokenHolders(sql, tokenHashes),
  );

  return async (token, access, namedVersion) => {
    if (access === 'office') {
      const office = await findOffice(sql, sha256(token));
      if (!office) throw unauthorised("This needs one of the company's current office keys.");
      return office;
    }

    const holder = await findHolder(sha256(token));
    if (!holder) throw tokenRefusal('token_unknown');
    const problem = problemWith(holder, access, now());
    if (problem) throw tokenRefusal(problem);
    const appVersion = namedVersion ?? holder.appVersion;
    if (
      now() - toEpochMs(holder.lastUsedAt) > USE_NOTED_EVERY ||
      appVersion !== holder.appVersion
    ) {
      await noteUse(sql, holder.signInId, toInstant(now()), appVersion);
    }
    return holder;
  };
}
