import { DAY, HOUR, toEpochMs, toInstant } from '../../../domain/time';
import type { Context } from '../../core/context';
import { unauthorised } from '../../core/errors';
import { grouped } from '../../core/grouped';
import type { Identify } from '../../core/middleware/identifyCaller';
import { findDrivers, findOffice, noteUse } from './auth.model';
import { sha256 } from './auth.secrets';

const TOKEN_LIFE = 30 * DAY;
const UPLOAD_GRACE = 7 * DAY;
/** A write for every request would double the cost of a fix. */
const USE_NOTED_EVERY = HOUR;

/** Every call asks PostgreSQL, with no cache, so a revocation holds at once on every server. */
export function createIdentify({ sql, now }: Context): Identify {
  const findDriver = grouped((tokenHashes: Buffer[]) => findDrivers(sql, tokenHashes));

  return async (token, access) => {
    if (access === 'office') {
      const office = await findOffice(sql, sha256(token));
      if (!office) throw unauthorised("This needs the company's current office key.");
      return office;
    }

    const driver = await findDriver(sha256(token));
    if (!driver) throw unauthorised('This sign-in is not known, or was revoked. Sign in again.');
    const idle = now() - toEpochMs(driver.lastUsedAt);
    if (idle > TOKEN_LIFE) throw unauthorised('This sign-in has expired. Sign in again.');
    if (driver.cutOffAt !== null) {
      const mayUpload = access === 'uploader' && now() - toEpochMs(driver.cutOffAt) <= UPLOAD_GRACE;
      if (!mayUpload) throw unauthorised('The office has changed this account. Sign in again.');
    }
    if (idle > USE_NOTED_EVERY) await noteUse(sql, driver.signInId, toInstant(now()));
    return driver;
  };
}
