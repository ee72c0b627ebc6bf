import { locksOut, TOKEN_PROBLEMS, type TokenProblem } from '../../domain/access';
import { ApiFailure } from '../api/api';
import type { Secrets } from '../device/secrets/secrets';
import { tokenKey } from '../store/format';
import { notRead, notSaved } from '../store/json';

export const isTokenProblem = (code: unknown): code is TokenProblem =>
  Object.keys(TOKEN_PROBLEMS).some((problem) => problem === code);

/** One operator's token. A failed read only fails that request; it is never a sign-out. */
export function createCredential(secrets: Secrets, operatorId: string, onLockedOut: () => void) {
  const key = tokenKey(operatorId);
  let known: string | null = null;
  let problem: TokenProblem | null = null;

  async function find() {
    const stored = known ?? (await secrets.get(key).catch(notRead));
    return (known ??= stored);
  }

  async function token() {
    const found = await find();
    if (found === null) throw new ApiFailure('unauthorised');
    return found;
  }

  return {
    operatorId,
    find,
    token,
    /** What the server last said against the present token. */
    problem: () => problem,

    /** Makes a request, and heeds a 401 unless a new sign-in has replaced the token meanwhile. */
    async use<T>(request: (token: string) => Promise<T>): Promise<T> {
      const used = await token();
      return request(used).catch((error: unknown) => {
        if (used === known && error instanceof ApiFailure && isTokenProblem(error.code)) {
          problem = error.code;
          if (locksOut(problem)) onLockedOut();
        }
        throw error;
      });
    },

    async replace(next: string) {
      await secrets.set(key, next).catch(notSaved);
      [known, problem] = [next, null];
    },

    async forget() {
      await secrets.remove(key).catch(notSaved);
      known = null;
    },
  };
}

export type Credential = ReturnType<typeof createCredential>;
