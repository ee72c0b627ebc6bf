import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { createServer } from 'node:net';
import { basename } from 'node:path';

import { readSettings } from '../../backend/config/settings';
import { arrivedOverTls } from '../../backend/core/middleware/requireTls';
import { toInstant } from '../../domain/time';
import { apiClient, asType, refusal } from '../support/apiClient';
import { listen } from '../support/listener';
import { waitUntil } from '../support/waitUntil';
import { productionForTests, type RunningServer } from './production';

const production = productionForTests();
let server: RunningServer;
beforeAll(async () => {
  server = await production.behindProxy();
});

const TRANSPORTS = ['websocket', 'polling'];
const oneLine = (advice: string) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^.*${advice}.*\n$`)),
});

describe('a mistake in the settings', () => {
  test.each([
    [{ DATABASE_URL: '' }, /Set DATABASE_URL/],
    [{ DATABASE_URL: 'localhost:5432' }, /Set DATABASE_URL/],
    [{ PORT: '70000' }, /Set PORT/],
    [{ TRUST_PROXY: 'false' }, /only over TLS/],
    [{ TRUST_PROXY: 'our nginx' }, /Set TRUST_PROXY/],
    [{ TLS_CERT_FILE: 'cert.pem' }, /Set both/],
    [{ TLS_CERT_FILE: __filename, TLS_KEY_FILE: __filename }, /PEM certificate/],
    [{ REQUESTS_PER_MINUTE: 'lots' }, /Set REQUESTS_PER_MINUTE/],
  ])('%j is named', (mistake, advice) => {
    const settings = { DATABASE_URL: 'postgres:///binnacle', TRUST_PROXY: 'loopback', ...mistake };
    expect(() => readSettings(settings)).toThrow(advice);
  });

  test('ends the server with one line: no TLS, no database, or a port in use', async () => {
    const notPostgres = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    await once(notPostgres, 'listening');
    const DATABASE_URL = `postgres://me:hunter2@127.0.0.1:${notPostgres.address().port}/binnacle`;
    const endings = await Promise.all([
      production.run('server').ended,
      production.run('server', { TRUST_PROXY: 'loopback', DATABASE_URL }).ended,
      production.run('server', { TRUST_PROXY: 'loopback', PORT: `${server.port}` }).ended,
    ]);
    notPostgres.close();

    expect(endings).toEqual(
      ['Set TLS_CERT_FILE', 'Start PostgreSQL', 'another HOST or PORT'].map(oneLine),
    );
    expect(endings[1].stderr).not.toContain('hunter2');
  });
});

describe('plain HTTP', () => {
  test('is refused by a server with its own certificate', async () => {
    const secure = await production.withOwnTls();
    const plain = { url: secure.url.replace('https', 'http'), headers: server.headers };
    const { driver } = await production.driverAtWork(secure);

    await expect(apiClient(plain).get('/health')).rejects.toThrow();
    for (const transport of TRANSPORTS) {
      (await listen(secure, driver.token, transport)).socket.disconnect();
      await expect(listen(plain, driver.token, transport)).rejects.toThrow();
    }
    secure.child.kill();
  });

  test('is refused behind a proxy, where the server listens on loopback only', async () => {
    const { driver } = await production.driverAtWork(server);
    expect(server.host).toBe('127.0.0.1');

    for (const protocol of [undefined, 'http', 'https, http']) {
      const plain = { url: server.url, headers: protocol && { 'X-Forwarded-Proto': protocol } };
      for (const path of ['/health', '/openapi.json', '/docs/', '/v1/sync']) {
        expect(await apiClient(plain, driver.token).get(path)).toMatchObject(refusal(403, /HTTPS/));
      }
      for (const transport of TRANSPORTS) {
        await expect(listen(plain, driver.token, transport)).rejects.toThrow();
      }
    }
  });

  test('is refused when anyone but the proxy says that it was HTTPS', () => {
    const settings = { DATABASE_URL: 'postgres:///binnacle', TRUST_PROXY: '192.0.2.1' };
    const isSecure = arrivedOverTls(readSettings(settings).trustProxy);
    const claimFrom = (remoteAddress: string) =>
      isSecure({ headers: { 'x-forwarded-proto': 'https' }, socket: { remoteAddress } });
    expect(['192.0.2.1', '192.0.2.2', '127.0.0.1'].map(claimFrom)).toEqual([true, false, false]);
  });
});

describe('the admin command', () => {
  const admin = (...words: string[]) => production.run('admin', {}, ...words).ended;
  const companyFor = (key: string) => apiClient(server, key).get('/v1/office/company');

  test('adds a company, and replaces its key at once, on sockets too', async () => {
    const added = JSON.parse(
      (await admin('add-company', 'Aire', 'Skips', '--time-zone', 'america/new york')).stdout,
    );
    expect((await companyFor(added.officeKey)).data).toMatchObject({
      id: added.companyId,
      name: 'Aire Skips',
      timeZone: 'America/New_York',
    });
    const office = await listen(server, added.officeKey);

    const [replaced, listed] = await Promise.all([
      admin('replace-office-key', added.companyId),
      admin('list-companies'),
    ]);

    const { officeKey } = JSON.parse(replaced.stdout);
    expect([
      (await companyFor(added.officeKey)).status,
      (await companyFor(officeKey)).status,
    ]).toEqual([401, 200]);
    expect(office.socket.connected).toBe(false);
    expect(listed.stdout).toContain(added.companyId);
  });

  test('answers a mistake with one line', async () => {
    expect(
      await Promise.all([
        admin('add-company', 'Aire Skips'),
        admin('add-company', 'Aire Skips', '--time-zone', 'Leeds'),
      ]),
    ).toEqual(['Use: ', 'not a time zone'].map(oneLine));
  });
});

test('the log names each migration as it starts, so that a long upgrade is seen to move', () => {
  const names = readdirSync('backend/migrations').map((file) => basename(file, '.sql'));
  expect(server.output.stdout).toMatch(new RegExp([...names, 'is listening'].join('.+'), 's'));
});

test('the log holds no token, password or position, even when the database turns a row down', async () => {
  const { driver, officeKey, sessionId } = await production.driverAtWork(server);
  const { email, password } = driver.login;
  const fix = { at: toInstant(Date.now()), lat: 53.796512, lng: -1.547834 };
  await driver.http.post('/v1/sign-in', { email, password: `${password}!` });
  await driver.http.post('/v1/sign-in', `{"password":${password}`, asType('application/json'));
  await driver.http.get(`/v1/nowhere/${driver.token}?key=${officeKey}&lat=${fix.lat}`);
  await driver.http.get('/v1/office/fleet');
  await production.sql('alter table position_fixes add check (lat < 50)');
  expect(
    await driver.http.post('/v1/fixes', { vehicleSessionId: sessionId, fixes: [fix] }),
  ).toMatchObject(refusal(500, /^The server had a problem/));

  await waitUntil(() => server.output.stderr.includes('check constraint'));
  const log = server.output.stdout + server.output.stderr;
  expect(log).toContain('wrong_credentials');
  for (const secret of [
    driver.token,
    officeKey,
    email,
    password.slice(0, 8),
    '53.7965',
    '1.5478',
  ]) {
    expect(log).not.toContain(secret);
  }
});
