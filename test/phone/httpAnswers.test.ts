import axios from 'axios';

import type { Change } from '../../domain/changes';
import type { Api } from '../../services/api/api';
import { createHttpApi } from '../../services/api/httpApi';

const OURS = { error: { code: 'some_code', message: 'The cause.' } };
const PORTAL = '<html>Accept the terms to get online</html>';
const change: Change = { id: 'a', at: '', type: 'task.start', data: { taskId: 't' } };

const answering = (status: number, data: unknown, headers = {}) =>
  createHttpApi(
    'https://api.example.test',
    axios.create({
      adapter: async (config) => ({ status, statusText: '', data, headers, config }),
    }),
  );
const upload = (api: Api) => api.sendChanges('token', { changes: [change] });

test.each([
  [400, OURS, 'refused'],
  [404, OURS, 'refused'],
  [401, OURS, 'unauthorised'],
  [409, { error: { code: 'database_restored' } }, 'restored'],
  [426, { error: { code: 'update_required' } }, 'outdated'],
  [408, OURS, 'unreachable'],
  [413, PORTAL, 'too_large'],
  [429, OURS, 'throttled'],
  [500, OURS, 'server_trouble'],
  [502, PORTAL, 'server_trouble'],
  [302, '', 'unreachable'],
  [401, PORTAL, 'unreachable'],
  [403, PORTAL, 'unreachable'],
])('status %i with %j is %s', async (status, body, kind) => {
  await expect(upload(answering(status, body))).rejects.toMatchObject({ kind });
});

test('a 429 carries its wait', async () => {
  const api = answering(429, OURS, { 'retry-after': '60' });
  await expect(upload(api)).rejects.toMatchObject({ retryAfterMs: 60_000 });
});

test.each(
  [
    PORTAL,
    '',
    { ok: true },
    [],
    { results: [] },
    { results: [{ id: 'b', status: 'applied' }] },
  ].map((body) => [body]),
)('a 200 holding %j acknowledges nothing', async (body) => {
  const api = answering(200, body);
  const outcomes = await Promise.allSettled([
    upload(api),
    api.sendFixes('token', { vehicleSessionId: 's', fixes: [] }),
    api.sendPhotoFile('token', 'p', new Uint8Array(1)),
    api.pull('token', null),
    api.signIn({ email: 'e', password: 'p' }),
    api.signOut('token'),
    api.readTime(),
    api.changePassword('token', { currentPassword: 'a', newPassword: 'b' }),
    api.leaveWork('token', { change, error: OURS.error }, null),
    api.sendErrors('token', []),
    api.findVehicle('token', { id: 'v' }),
    api.findAddresses('token', 'q'),
  ]);
  for (const outcome of outcomes)
    expect(outcome).toMatchObject({ reason: { kind: 'unreachable' } });
});
