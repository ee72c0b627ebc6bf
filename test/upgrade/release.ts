import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createPool } from '../../backend/core/database';
import { newToken } from '../../backend/core/tokens';
import { createMemoryDevice } from '../../dev/node/memoryDevice';
import { linkTo, startNodePhone, type NodePhone } from '../../dev/node/nodePhone';
import { createVirtualClock } from '../../dev/node/virtualClock';
import { createOfficeClient } from '../../dev/office/officeClient';
import { createScratchDatabase } from '../../dev/server/databases';
import { startLoopbackBackend } from '../../dev/server/loopbackBackend';
import { toEpochMs } from '../../domain/time';
// Release 1.0.0 wrote everything in this folder, in mid-shift with no signal. Never edit it.
import saved from './1.0.0/phone.json';

/** The dump holds only the hashes of its key and token, so it is given new ones. */
async function loadDump(databaseUrl: string, laterSql: string) {
  const [office, driver] = [newToken('office'), newToken('driver')];
  const pool = createPool(databaseUrl, 1);
  const dump = readFileSync(path.join(__dirname, '1.0.0/database.sql'), 'utf8');
  // PostgreSQL 15 wrote it, and 14 has no unlogged sequences.
  await pool.query(dump.replace('UNLOGGED SEQUENCE', 'SEQUENCE') + laterSql);
  await pool.query('update public.companies set office_key_hash = $1', [office.tokenHash]);
  await pool.query('update public.sign_ins set token_hash = $1 where operator_id = $2', [
    driver.tokenHash,
    saved.operatorId,
  ]);
  await pool.end();
  return { officeKey: office.token, token: driver.token };
}

/** Today's server on the first release's database, and today's app on its phone. */
export async function upgradeFirstRelease(sqlBeforeUpgrade = '') {
  const clock = createVirtualClock(toEpochMs(saved.savedAt));
  const database = await createScratchDatabase();
  const { officeKey, token } = await loadDump(database.url, sqlBeforeUpgrade);
  const backend = await startLoopbackBackend({ databaseUrl: database.url, now: clock.now });
  let phone: NodePhone | undefined;

  return {
    backend,
    clock,
    token,
    operatorId: saved.operatorId,
    office: createOfficeClient(backend.url, officeKey),
    async startPhoneOffline() {
      const memory = createMemoryDevice(clock);
      const { hardware } = memory;
      hardware.set({ online: false });
      for (const [key, value] of Object.entries(saved.stored)) hardware.stored.set(key, value);
      for (const key of saved.secretKeys) hardware.secrets.set(key, token);
      for (const [id, file] of Object.entries(saved.photos))
        hardware.photos.set(id, Buffer.from(file, 'base64'));
      return (phone = await startNodePhone(memory, linkTo(backend.url, memory)));
    },
    async close() {
      await phone?.close();
      await backend.close();
      await database.drop();
    },
  };
}

export type Upgraded = Awaited<ReturnType<typeof upgradeFirstRelease>>;
