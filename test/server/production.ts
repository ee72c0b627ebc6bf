import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createPool, sqlOn } from '../../backend/core/database';
import { addCompany } from '../../backend/modules/companies/companies.service';
import { createScratchDatabase } from '../../dev/server/databases';
import { loopbackCertificate } from '../../dev/server/loopbackCertificate';
import { HOUR, toInstant } from '../../domain/time';
import { apiClient, type Target } from '../support/apiClient';
import { waitUntil } from '../support/waitUntil';
import { signInDriver } from '../support/wireDriver';

type Settings = Record<string, string>;

const TSX = pathToFileURL(require.resolve('tsx')).href;
/** The machine's own way to its database, and none of its other settings. */
const PG_SETTINGS = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => /^(PG|HOME$|USER$|TMPDIR$)/.test(name)),
);

/** Runs the production programs as processes, on a database of this test file's own. */
export function productionForTests() {
  // Programs run from here, so that they read no developer's `.env`.
  const folder = mkdtempSync(path.join(tmpdir(), 'binnacle-'));
  const children: ChildProcess[] = [];
  let database: Awaited<ReturnType<typeof createScratchDatabase>>;
  let pool: ReturnType<typeof createPool>;

  beforeAll(async () => {
    database = await createScratchDatabase();
    pool = createPool(database.url, 1);
  });
  afterAll(async () => {
    for (const child of children) child.kill('SIGKILL');
    rmSync(folder, { recursive: true });
    await pool.end();
    await database.drop();
  });

  function run(program: 'server' | 'admin', settings: Settings = {}, ...words: string[]) {
    const entry = path.join(__dirname, `../../backend/${program}.ts`);
    const env = { ...PG_SETTINGS, DATABASE_URL: database.url, PORT: '0', ...settings };
    const child = spawn(process.execPath, ['--import', TSX, entry, ...words], { cwd: folder, env });
    children.push(child);
    const output = { stdout: '', stderr: '' };
    child.stdout.on('data', (text) => (output.stdout += text));
    child.stderr.on('data', (text) => (output.stderr += text));
    return { child, output, ended: once(child, 'close').then(([code]) => ({ code, ...output })) };
  }

  async function serve(scheme: string, settings: Settings) {
    const server = run('server', settings);
    const [line] = await waitUntil(() => {
      if (server.child.exitCode !== null) throw new Error(server.output.stderr);
      return /.*is listening.*\n/.exec(server.output.stdout);
    });
    const { host, port } = JSON.parse(line);
    return { ...server, host, port, url: `${scheme}://127.0.0.1:${port}` };
  }

  return {
    run,
    sql: (text: string, values?: unknown[]) => sqlOn(pool).rows(text, values),

    behindProxy: async (settings: Settings = {}) => ({
      ...(await serve('http', { TRUST_PROXY: 'loopback', ...settings })),
      headers: { 'X-Forwarded-Proto': 'https' },
    }),

    async withOwnTls() {
      const { cert, key } = await loopbackCertificate();
      writeFileSync(path.join(folder, 'cert.pem'), cert);
      writeFileSync(path.join(folder, 'key.pem'), key);
      const settings = { HOST: '127.0.0.1', TLS_CERT_FILE: 'cert.pem', TLS_KEY_FILE: 'key.pem' };
      return { ...(await serve('https', settings)), ca: cert };
    },

    /** A new company whose driver scanned its vehicle an hour ago. */
    async driverAtWork(server: Target) {
      const { companyId, officeKey } = await addCompany(sqlOn(pool), 'Test Haulage', 'UTC');
      const office = apiClient(server, officeKey);
      const login = { email: `${companyId}@example.test`, password: randomUUID() };
      await office.post('/v1/office/operators', { name: 'Driver One', ...login });
      const lorry = { registration: 'YX24 ABC', type: 'roro', nfcTagUid: '04A25B1A6C7080' };
      const vehicle = (await office.post('/v1/office/vehicles', lorry)).data;
      const driver = await signInDriver(server, login);
      const { sessionId } = await driver.scans(vehicle, toInstant(Date.now() - HOUR));
      return { companyId, officeKey, driver, vehicleId: vehicle.id as string, sessionId };
    },
  };
}

type Production = ReturnType<typeof productionForTests>;
export type RunningServer = Awaited<ReturnType<Production['behindProxy']>>;
export type DriverAtWork = Awaited<ReturnType<Production['driverAtWork']>>;
