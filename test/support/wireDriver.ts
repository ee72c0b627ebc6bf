import { randomUUID } from 'node:crypto';

import type { ChangeType } from '../../domain/changes';
import { toInstant } from '../../domain/time';
import type { ChangeResult, SignInRequest, SyncPage } from '../../domain/wire';
import { apiClient, type Target } from './apiClient';

export const change = (type: ChangeType, data: object, at: string) => ({
  id: randomUUID(),
  type,
  at,
  data,
});

/** A signed-in driver who speaks the HTTP API directly, with none of the phone's code between. */
export async function signInDriver(target: Target, login: SignInRequest, now = Date.now) {
  const signedIn = await apiClient(target).post('/v1/sign-in', login);
  expect(signedIn.status).toBe(200);
  const token: string = signedIn.data.token;
  const http = apiClient(target, token);

  async function upload(changes: unknown[], sentAt?: string): Promise<ChangeResult[]> {
    const { status, data } = await http.post('/v1/changes', { changes, sentAt });
    expect({ status, error: data.error }).toEqual({ status: 200 });
    return data.results;
  }

  const attempt = async (type: ChangeType, data: object, at = toInstant(now())) =>
    (await upload([change(type, data, at)]))[0];

  async function does(type: ChangeType, data: object, at?: string) {
    expect(await attempt(type, data, at)).toEqual({ id: expect.any(String), status: 'applied' });
  }

  return {
    id: signedIn.data.operator.id as string,
    login,
    token,
    http,
    upload,
    attempt,
    does,
    async scans(vehicle: { id: string }, at?: string, fields = {}) {
      const scan = { ...newScan(vehicle), ...fields };
      await does('session.start', scan, at);
      return scan;
    },
    pull: async (cursor?: string): Promise<SyncPage> =>
      (await http.get('/v1/sync', { params: { cursor } })).data,
  };
}

export const newScan = (vehicle: { id: string }) => ({
  sessionId: randomUUID() as string,
  shiftId: randomUUID() as string,
  vehicleId: vehicle.id,
  method: 'nfc',
});

export type WireDriver = Awaited<ReturnType<typeof signInDriver>>;
