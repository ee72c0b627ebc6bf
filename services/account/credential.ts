import { ApiFailure } from '../api/api';
import type { Secrets } from '../device/secrets/secrets';
import { tokenKey } from '../store/format';
import { notSaved } from '../store/json';

/** One operator's token. A failed read only fails that request; it is never a sign-out. */
export function createCredential(secrets: Secrets, operatorId: string) {
  const key = tokenKey(operatorId);
  let known: string | null = null;

  return {
    operatorId,
    async token(): Promise<string> {
      const stored = known ?? (await secrets.get(key));
      known ??= stored;
      if (known === null) throw new ApiFailure('unauthorised');
      return known;
    },
    async replace(token: string) {
      await secrets.set(key, token).catch(notSaved);
      known = token;
    },
    forget: () => secrets.remove(key),
  };
}

export type Credential = ReturnType<typeof createCredential>;
