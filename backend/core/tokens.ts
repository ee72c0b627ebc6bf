import { hash, randomBytes } from 'node:crypto';

export const TOKEN_PREFIX = { driver: 'bnd_', office: 'bno_' };

export const sha256 = (text: string) => hash('sha256', text, 'buffer');

/** Only the hash is stored. */
export function newToken(holder: keyof typeof TOKEN_PREFIX) {
  const token = TOKEN_PREFIX[holder] + randomBytes(32).toString('base64url');
  return { token, tokenHash: sha256(token) };
}
