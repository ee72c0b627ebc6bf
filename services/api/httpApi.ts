import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { UPDATE_REQUIRED, VERSION_HEADER } from '../../domain/access';
import type { Vehicle } from '../../domain/records';
import { DATABASE_RESTORED } from '../../domain/refusedWork';
import { MINUTE, SECOND, type Instant } from '../../domain/time';
import type {
  AddressSuggestion,
  ChangesAnswer,
  FixesAnswer,
  SignInAnswer,
  SyncPage,
  WireError,
} from '../../domain/wire';
import app from '../../package.json';
import { ApiFailure, type Api, type ApiFailureKind } from './api';

const TIME_OUT = 30 * SECOND;
/** A photo or a full copy of the records, over a weak signal. */
const LARGE_TIME_OUT = 2 * MINUTE;

const FAILURE_BY_STATUS: Record<number, ApiFailureKind> = {
  408: 'unreachable',
  413: 'too_large',
  429: 'throttled',
};

const FAILURE_BY_CODE = new Map<string, ApiFailureKind>([
  [UPDATE_REQUIRED, 'outdated'],
  [DATABASE_RESTORED, 'restored'],
]);

function failureOf({ status, data, headers }: AxiosResponse): ApiFailure {
  const error: WireError | undefined =
    typeof data?.error?.code === 'string' ? data.error : undefined;
  // Only our own API can refuse or sign out. The same status from a Wi-Fi portal means nothing.
  const ours = status === 401 ? 'unauthorised' : 'refused';
  const byAuthor = error ? (FAILURE_BY_CODE.get(error.code) ?? ours) : 'unreachable';
  const kind =
    status >= 500
      ? 'server_trouble'
      : status < 400
        ? 'unreachable'
        : (FAILURE_BY_STATUS[status] ?? byAuthor);
  return new ApiFailure(kind, error, Number(headers['retry-after']) * SECOND || 0);
}

export function createHttpApi(baseUrl: string, http = axios.create()): Api {
  const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });
  let requests = new AbortController();

  async function call<T>(
    token: string | null,
    request: AxiosRequestConfig,
    isWellFormed: (answer: Partial<T>) => unknown,
  ): Promise<T> {
    const response = await http
      .request({
        baseURL: baseUrl,
        timeout: TIME_OUT,
        validateStatus: null,
        signal: requests.signal,
        ...request,
        headers: {
          [VERSION_HEADER]: app.version,
          ...(token ? bearer(token) : {}),
          ...request.headers,
        },
      })
      .catch(() => {
        throw new ApiFailure('unreachable');
      });
    if (response.status === 200 && response.data && isWellFormed(response.data))
      return response.data;
    throw failureOf(response);
  }

  async function list<T>(token: string, url: string, params: object) {
    const page = await call<{ items: T[] }>(token, { url, params }, ({ items }) =>
      Array.isArray(items),
    );
    return page.items;
  }

  async function putFile(token: string, collection: string, id: string, jpeg: Uint8Array) {
    const request = {
      method: 'put',
      url: `/v1/${collection}/${id}/file`,
      headers: { 'Content-Type': 'image/jpeg' },
      // axios sends a view's whole buffer, which may hold more than the view.
      data: new Uint8Array(jpeg).buffer,
      timeout: LARGE_TIME_OUT,
    };
    await call<{ id: string }>(token, request, (answer) => answer.id === id);
  }

  return {
    readTime: () =>
      call<{ serverTime: Instant; databaseId: string }>(
        null,
        { url: '/v1/time' },
        (answer) => answer.serverTime,
      ),

    signIn: (data) =>
      call<SignInAnswer>(
        null,
        { method: 'post', url: '/v1/sign-in', data },
        (answer) => answer.token && answer.operator?.id,
      ),

    async signOut(token) {
      await call<{ revokedAt: string }>(
        token,
        { method: 'post', url: '/v1/sign-out' },
        (answer) => answer.revokedAt,
      );
    },

    async changePassword(token, data) {
      const request = { method: 'post', url: '/v1/password', data };
      await call<{ id: string; email: string }>(token, request, ({ id, email }) => id && email);
    },

    sendChanges: (token, data) =>
      call<ChangesAnswer>(token, { method: 'post', url: '/v1/changes', data }, ({ results }) =>
        data.changes.every(({ id }, index) => {
          const result = results?.[index];
          return (
            result?.id === id && (result.error || ['applied', 'duplicate'].includes(result.status))
          );
        }),
      ),

    sendFixes: (token, data) =>
      call<FixesAnswer>(token, { method: 'post', url: '/v1/fixes', data }, ({ refused }) =>
        Array.isArray(refused),
      ),

    sendPhotoFile: (token, photoId, jpeg) => putFile(token, 'photos', photoId, jpeg),

    async sendErrors(token, errors) {
      const request = { method: 'put', url: '/v1/errors', data: { errors } };
      await call<{ stored: number }>(token, request, ({ stored }) => typeof stored === 'number');
    },

    async leaveWork(token, data, jpeg) {
      const request = { method: 'post', url: '/v1/refused-work', data };
      const { id } = await call<{ id: string; leftAt: Instant }>(
        token,
        request,
        (answer) => answer.id && answer.leftAt,
      );
      if (jpeg) await putFile(token, 'refused-work', id, jpeg);
    },

    pull: (token, cursor) =>
      call<SyncPage>(
        token,
        { url: '/v1/sync', params: { cursor }, timeout: cursor ? TIME_OUT : LARGE_TIME_OUT },
        (page) => page.cursor && page.changed && page.day && page.serverTime,
      ),

    findAddresses: (token, q) => list<AddressSuggestion>(token, '/v1/addresses', { q }),

    findVehicle: async (token, query) =>
      (await list<Vehicle>(token, '/v1/vehicles', query))[0] ?? null,

    abortRequests() {
      requests.abort();
      requests = new AbortController();
    },

    photoSource: (token, remoteUrl) => ({ uri: baseUrl + remoteUrl, headers: bearer(token) }),
  };
}
