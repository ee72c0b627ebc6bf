import { z } from 'zod';

import type { TokenProblem } from '../../domain/access';
import type { Core } from '../core';
import { KEYS, ownerOfKey } from '../store/format';
import { readStored, writeJson } from '../store/json';
import { isTokenProblem } from './credential';

const operatorSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  email: z.string(),
  active: z.boolean(),
});

const accountsSchema = z.object({
  signedIn: operatorSchema.nullable(),
  /** Everyone with a token or work on this phone. */
  operatorIds: z.array(z.string()),
  /** Who they are. Format 1 did not say. */
  drivers: z.array(operatorSchema).default([]),
  lockOut: z
    .object({ name: z.string(), reason: z.custom<TokenProblem>(isTokenProblem) })
    .nullable()
    .default(null),
});

type AccountsValue = z.infer<typeof accountsSchema>;

const NOBODY: AccountsValue = { signedIn: null, operatorIds: [], drivers: [], lockOut: null };

/** Stored twice, since without it a driver who has no signal could not work. */
export async function openStoredAccounts({ device: { storage }, errors }: Core) {
  const [main, copy] = await Promise.all(
    [KEYS.accounts, KEYS.accountsCopy].map((key) => readStored(storage, key, accountsSchema)),
  );
  const found = main ?? copy;
  // Queues are found by their keys, so that they outlive both copies.
  const owners = (await storage.keys()).flatMap((key) => ownerOfKey(key) ?? []);
  const operatorIds = [...new Set([...(found?.operatorIds ?? []), ...owners])];
  let value = { ...(found ?? NOBODY), operatorIds };

  async function update(change: Partial<AccountsValue>) {
    const next = { ...value, ...change };
    const { signedIn } = next;
    next.drivers = next.drivers
      .filter(({ id }) => next.operatorIds.includes(id) && id !== signedIn?.id)
      .concat(signedIn ?? []);
    // The second write commits, so the copy can never sign in a driver who has left.
    await writeJson(storage, KEYS.accountsCopy, next);
    await writeJson(storage, KEYS.accounts, next);
    value = next;
  }
  if (found && !(main && copy)) await update({}).catch(errors.noting('accounts.mend'));

  return { wasFound: !!found, get: () => value, update };
}
