import { randomUUID } from 'node:crypto';

import axios, { type InternalAxiosRequestConfig } from 'axios';

import type { Operator, PositionFix, Vehicle, YardWorkerTag } from '../../../domain/records';
import { NO_RECORDS, type RecordSet } from '../../../domain/replay/recordSet';
import { replayChanges } from '../../../domain/replay/replayChanges';
import { HOUR, toInstant } from '../../../domain/time';
import type { ChangesRequest, FixesRequest } from '../../../domain/wire';
import { build } from './build';

const companyId = randomUUID();
const token = randomUUID();

export const driver: Operator = {
  id: randomUUID(),
  companyId,
  name: 'Driver One',
  email: `${randomUUID()}@haulier.example`,
  active: true,
};
export const password = randomUUID();

export const vehicle: Vehicle = {
  id: randomUUID(),
  companyId,
  registration: 'YX24 KLM',
  nfcTagUid: '04A25B1A6C7080',
  type: 'skip_loader',
  status: 'available',
  odometerUnit: 'km',
  lastOdometer: null,
  holder: null,
};

export const workerTag: YardWorkerTag = {
  id: randomUUID(),
  tagId: 'AB'.repeat(16),
  workerName: 'Yard Worker',
  active: true,
};

export const server = {
  reachable: true,
  records: {
    ...NO_RECORDS,
    vehicles: new Map([[vehicle.id, vehicle]]),
    workerTags: new Map([[workerTag.id, workerTag]]),
  } as RecordSet,
  fixes: [] as PositionFix[],
};

const inHours = (hours: number) => toInstant(Date.now() + hours * HOUR);

const routes: Record<string, (body: never) => object> = {
  '/v1/sign-in': () => ({ token, operator: driver, serverTime: inHours(0) }),
  '/v1/time': () => ({ serverTime: inHours(0) }),
  '/v1/sync': () => ({
    changed: Object.fromEntries(
      Object.entries(server.records).map(([kind, byId]) => [kind, [...byId.values()]]),
    ),
    reset: true,
    cursor: 'everything',
    more: false,
    serverTime: inHours(0),
    day: { start: inHours(-12), end: inHours(12) },
  }),
  '/v1/changes'({ changes }: ChangesRequest) {
    server.records = replayChanges(server.records, changes, driver);
    return { results: changes.map(({ id }) => ({ id, status: 'applied' })) };
  },
  '/v1/fixes'({ fixes }: FixesRequest) {
    server.fixes.push(...fixes);
    return { refused: [] };
  },
};

/** Answers the phone's real HTTP client, at the built-in address and for this driver's token only. */
export function installServer(): void {
  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const { baseURL, url = '', headers, data } = config;
    const known =
      ['/v1/sign-in', '/v1/time'].includes(url) || headers.Authorization === `Bearer ${token}`;
    if (!server.reachable || baseURL !== build.extra.apiUrl || !known) throw new Error('No answer');
    const answer = routes[url](JSON.parse(data ?? '{}') as never);
    return { status: 200, statusText: 'OK', headers: {}, config, data: answer };
  };
}
