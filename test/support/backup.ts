import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { dropDatabase, ensureDatabase } from '../../dev/server/databases';

const run = promisify(execFile);

/** Takes a real `pg_dump` of a scratch database. The result drops it, and runs `pg_restore`. */
export async function backUp(databaseUrl: string) {
  const [name] = /binnacle_scratch_\w+/.exec(databaseUrl)!;
  const { stdout: dump } = await run('pg_dump', ['--format=custom', databaseUrl], {
    encoding: 'buffer',
    maxBuffer: Infinity,
  });
  return async () => {
    await dropDatabase(name);
    const restoring = run('pg_restore', ['--single-transaction', '-d', await ensureDatabase(name)]);
    restoring.child.stdin!.end(dump);
    await restoring;
  };
}
