import { randomUUID } from 'node:crypto';
import http from 'node:http';
import { gzipSync } from 'node:zlib';

import { LIMITS } from '../../domain/limits';
import { apiClient, asType, refusal } from '../support/apiClient';
import { waitUntil } from '../support/waitUntil';
import { change, type WireDriver } from '../support/wireDriver';
import { JPEG, newTicket, photoOf } from './samples';
import { backendForTests, today, type Company } from './testBackend';

const backend = backendForTests({ requestsPerMinute: 60 });
let company: Company, driver: WireDriver;
beforeEach(async () => {
  company = await backend.addCompany();
  driver = await company.signedInDriver();
});

const postChanges = (body: string) =>
  driver.http.post('/v1/changes', body, asType('application/json'));

test('a JSON body may be 1 MB, however well it compresses', async () => {
  const bodyOf = (bytes: number) => '{"changes":[]}'.padEnd(bytes);
  expect((await postChanges(bodyOf(LIMITS.jsonBytes))).status).toBe(200);
  expect(await postChanges(bodyOf(LIMITS.jsonBytes + 1))).toMatchObject(refusal(413, /1048576/));

  const headers = { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' };
  const packed = gzipSync(bodyOf(5 * LIMITS.jsonBytes));
  expect(await driver.http.post('/v1/changes', packed, { headers })).toMatchObject(refusal(413));
});

test('a sign-in may be 8 kB', async () => {
  const body = JSON.stringify(driver.login).padEnd(LIMITS.signInBytes + 1);
  expect(
    await apiClient(backend).post('/v1/sign-in', body, asType('application/json')),
  ).toMatchObject(refusal(413, /8192/));
});

test('a body of too many values is refused before any is checked', async () => {
  const task = { expectedBinChips: Array(250_000).fill('A') };
  expect(await company.http.post('/v1/office/tasks', task)).toMatchObject(
    refusal(413, /25000 values/),
  );
});

test("a driver's stalled uploads hold at most 16 MB, and nobody else up", async () => {
  const statuses: number[] = [];
  const headers = {
    Authorization: `Bearer ${driver.token}`,
    'Content-Type': 'image/jpeg',
    'Content-Length': LIMITS.photoBytes,
  };
  const stalled = Array.from({ length: 10 }, () =>
    http
      .request(`${backend.url}/v1/photos/${randomUUID()}/file`, {
        method: 'PUT',
        headers,
        agent: false,
      })
      .on('response', ({ statusCode }) => statuses.push(statusCode))
      .on('error', () => {}),
  );
  stalled.forEach((request) => request.write(JPEG));
  await waitUntil(() => statuses.length === 7);
  expect(statuses).toEqual(Array(7).fill(429));

  const sendLarge = async ({ http }: WireDriver) =>
    (
      await http.put(
        `/v1/photos/${randomUUID()}/file`,
        Buffer.concat([JPEG], 2_000_000),
        asType('image/jpeg'),
      )
    ).status;
  expect(await sendLarge(await company.signedInDriver())).toBe(404);
  stalled.forEach((request) => request.destroy());
  await waitUntil(async () => (await sendLarge(driver)) === 404);
});

test('a driver may hold ten sockets, however fast they are opened', async () => {
  const attempts = await Promise.allSettled(
    Array.from({ length: 15 }, () => backend.listen(driver.token)),
  );
  const open = attempts.filter(({ status }) => status === 'fulfilled');
  expect(open).toHaveLength(10);
  await expect(backend.listen(driver.token)).rejects.toThrow(/10 sockets/);

  open[0].value.socket.close();
  await waitUntil(() => backend.listen(driver.token).catch(() => false));
});

test('a body may be nested ten deep', async () => {
  const nested = (depth: number) => `{"changes":${'['.repeat(depth - 1)}${']'.repeat(depth - 1)}}`;
  expect((await postChanges(nested(10))).status).toBe(200);
  expect(await postChanges(nested(11))).toMatchObject(refusal(400, /nested over 10/));
});

test('a batch may hold 500 changes or 1,000 fixes', async () => {
  const { sessionId } = await driver.scans(await company.addVehicle());
  const changes = (count: number) =>
    driver.http.post('/v1/changes', { changes: Array(count).fill({}) });
  const fixes = (count: number) =>
    driver.http.post('/v1/fixes', { vehicleSessionId: sessionId, fixes: Array(count).fill({}) });

  expect([(await changes(500)).status, (await fixes(1000)).status]).toEqual([200, 200]);
  expect(await changes(501)).toMatchObject(refusal(400, /"changes".*500/));
  expect(await fixes(1001)).toMatchObject(refusal(400, /"fixes".*1000/));
});

test('notes may run to 4,000 characters', async () => {
  const raise = (length: number) =>
    driver.attempt('ticket.create', { ...newTicket(), notes: 'é'.repeat(length) });
  expect((await raise(4000)).status).toBe('applied');
  expect((await raise(4001)).error.message).toMatch(/"notes".*4000/);
});

test("a ticket takes two phones' worth of photos, of 5 MB each", async () => {
  const ticket = newTicket();
  await driver.does('ticket.create', ticket);
  const photos = Array.from({ length: 11 }, () => photoOf('ticket', ticket.ticketId));
  const results = await driver.upload(
    photos.map((photo) => change('photo.add', photo, today('09:00'))),
  );
  expect(results.map(({ status }) => status)).toEqual([...Array(10).fill('applied'), 'refused']);

  const sendFile = (bytes: number) =>
    driver.http.put(
      `/v1/photos/${photos[0].photoId}/file`,
      Buffer.concat([JPEG], bytes),
      asType('image/jpeg'),
    );
  expect(await sendFile(LIMITS.photoBytes + 1)).toMatchObject(refusal(413, /5242880/));
  expect((await sendFile(LIMITS.photoBytes)).status).toBe(200);
});

test('a token over its rate is told to wait, and holds nobody else up', async () => {
  for (let count = 0; count < 60; count += 1)
    expect((await driver.http.get('/v1/addresses')).status).toBe(200);
  expect(await driver.http.get('/v1/sync')).toMatchObject({
    ...refusal(429, /60 requests a minute/),
    headers: { 'retry-after': '60' },
  });
  expect((await (await company.signedInDriver()).http.get('/v1/sync')).status).toBe(200);
});

test('an address gets 600 sign-ins a minute, whoever it claims to forward for', async () => {
  const client = apiClient(await backend.secondServer());
  const signIn = (count: number) =>
    client.post('/v1/sign-in', {}, { headers: { 'X-Forwarded-For': `192.0.2.${count % 250}` } });
  for (let count = 0; count < 600; count += 1) expect((await signIn(count)).status).toBe(400);
  expect(await signIn(600)).toMatchObject(refusal(429, /address/));
  expect((await client.get('/health')).status).toBe(200);
});

test('a phone is spared the headers that only guard pages', async () => {
  const [toPhone, toBrowser] = [await driver.http.get('/v1/sync'), await driver.http.get('/docs/')];
  for (const { headers } of [toPhone, toBrowser]) {
    expect(headers['strict-transport-security']).toMatch(/max-age/);
    expect([headers['x-content-type-options'], headers['x-powered-by']]).toEqual([
      'nosniff',
      undefined,
    ]);
  }
  expect(toBrowser.headers['content-security-policy']).toMatch(/default-src/);
  expect(toPhone.headers['content-security-policy']).toBeUndefined();
});
