import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

/** An immediate stop is as a crash. */
const STOP_SIGNALS = { fast: 'SIGINT', immediate: 'SIGQUIT' } as const;
type StopMode = keyof typeof STOP_SIGNALS;

const execute = promisify(execFile);
const outputOf = async (program: string, ...words: string[]) =>
  (await execute(program, words)).stdout.trim();

/** PostgreSQL will not run as root. */
async function accountToRunAs() {
  if (process.getuid?.() !== 0) return null;
  const idOf = async (flag: string) => Number(await outputOf('id', flag, 'nobody'));
  return { uid: await idOf('-u'), gid: await idOf('-g') };
}

/**
 * A PostgreSQL in a temporary folder, for a test or benchmark that must restart or rewind it. It
 * listens only on a socket in that folder.
 */
export async function startOwnPostgres() {
  const programs = await outputOf('pg_config', '--bindir');
  const folder = await mkdtemp(path.join(tmpdir(), 'binnacle-pg-'));
  const account = await accountToRunAs();
  if (account) await chown(folder, account.uid, account.gid);

  const inFolder = (program: string, ...words: string[]) =>
    execute(program, words, { cwd: folder, ...account });
  const run = (program: string, ...words: string[]) =>
    inFolder(path.join(programs, program), ...words);

  /** As a child, so that Ctrl-C reaches it too. The result stops it. */
  async function start() {
    const words = ['-D', 'data', '-h', '', '-k', folder];
    const server = spawn(path.join(programs, 'postgres'), words, { cwd: folder, ...account });
    const ended = once(server, 'exit');
    await new Promise((resolve, reject) => {
      let lastWords = '';
      server.stderr.on(
        'data',
        (text) => /ready to accept/.test((lastWords = `${text}`)) && resolve(null),
      );
      ended.then(() => reject(new Error(`PostgreSQL did not start: ${lastWords}`)), reject);
    });
    return (mode: StopMode) => server.kill(STOP_SIGNALS[mode]) && ended;
  }

  async function whileStopped(work: () => Promise<unknown>, mode: StopMode = 'fast') {
    await stop(mode);
    await work();
    stop = await start();
  }

  await run(
    'initdb',
    'data',
    '-U',
    'binnacle',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  let stop = await start();

  return {
    url: `postgres://binnacle@/postgres?host=${folder}`,
    /** Runs one of PostgreSQL's programs in the folder. */
    run,
    restart: (mode?: StopMode) => whileStopped(async () => {}, mode),
    /** Comes back as a standby, which is then promoted. */
    async failOver() {
      await whileStopped(() => inFolder('touch', 'data/standby.signal'));
      await run('pg_ctl', 'promote', '-D', 'data');
    },
    /** The result puts the files back as they are now, as a disk's snapshot would. */
    async copyFiles() {
      await whileStopped(() => inFolder('cp', '-Rp', 'data', 'copy'));
      return () => whileStopped(() => inFolder('sh', '-c', 'rm -r data && mv copy data'));
    },
    async close() {
      await stop('immediate');
      await rm(folder, { recursive: true });
    },
  };
}

export type OwnPostgres = Awaited<ReturnType<typeof startOwnPostgres>>;
