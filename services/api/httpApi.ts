import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { MINUTE, SECOND, type Instant } from '../../domain/time';
import type {
  AddressSuggestion,
  ChangesAnswer,
  FixesAnswer,
  SignInAnswer,
  SyncPage,
  WireError,
} from '../../domain/wire';
import { ApiFailure, type Api, type ApiFailureKind } from './api';

const TIME_OUT = 30 * SECOND;
/** A photo or a full copy of the records, over a weak signal. */
const LARGE_TIME_OUT = 2 * MINUTE;

const FAILURE_BY_STATUS: Record<number, ApiFailureKind> = {
  408: 'unreachable',
  413: 'too_large',
  429: 'throttled',
};

function failureOf({ status, data, headers }: AxiosResponse): ApiFailure {
  const error: WireError | undefined =
    typeof data?.error?.code === 'string' ? data.error : undefined;
  // Only our own API can refuse or sign out. The same status from a Wi-Fi portal means nothing.
  const byAuthor = !error ? 'unreachable' : status === 401 ? 'unauthorised' : 'refused';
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
        ...request,
        headers: { ...(token ? bearer(token) : {}), ...request.headers },
      })
      .catch(() => {
        throw new ApiFailure('unreachable');
      });
    if (response.status === 200 && response.data && isWellFormed(response.data))
      return response.data;
    throw failureOf(response);
  }

  return {
    readTime: () =>
      call<{ serverTime: Instant }>(null, { url: '/v1/time' }, (answer) => answer.serverTime),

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

    async sendPhotoFile(token, photoId, jpeg) {
      const request = {
        method: 'put',
        url: `/v1/photos/${photoId}/file`,
        headers: { 'Content-Type': 'image/jpeg' },
        // axios sends a view's whole buffer, which may hold more than the view.
        data: new Uint8Array(jpeg).buffer,
        timeout: LARGE_TIME_OUT,
      };
      await call<{ id: string }>(token, request, ({ id }) => id === photoId);
    },

    pull: (token, cursor) =>
      call<SyncPage>(
        token,
        { url: '/v1/sync', params: { cursor }, timeout: cursor ? TIME_OUT : LARGE_TIME_OUT },
        (page) => page.cursor && page.changed && page.day && page.serverTime,
      ),

    async findAddresses(token, q) {
      const request = { url: '/v1/addresses', params: { q } };
      return (
        await call<{ items: AddressSuggestion[] }>(token, request, ({ items }) =>
          Array.isArray(items),
        )
      ).items;
    },

    photoSource: (token, remoteUrl) => ({ uri: baseUrl + remoteUrl, headers: bearer(token) }),
  };
}
