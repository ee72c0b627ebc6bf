import https from 'node:https';
import axios, { type AxiosRequestConfig } from 'axios';

/** Where a backend listens, and what it takes to get through to it. */
export interface Target {
  url: string;
  /** The certificate to trust. */
  ca?: string;
  /** What a proxy in front of it would add. */
  headers?: Record<string, string>;
}

/** Calls the API with a token, and resolves with any answer, whatever its status. */
export function apiClient({ url, ca, headers }: Target, token?: string) {
  return axios.create({
    baseURL: url,
    headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
    httpsAgent: new https.Agent({ ca }),
    proxy: false,
    maxRedirects: 0,
    validateStatus: null,
  });
}

/** Sends the body exactly as given. */
export const asType = (mediaType: string): AxiosRequestConfig => ({
  headers: { 'Content-Type': mediaType },
  transformRequest: (body) => body,
});

/** Matches an answer that refuses, for `toMatchObject`. */
export const refusal = (status: number, cause = /./) => ({
  status,
  data: { error: { code: expect.any(String), message: expect.stringMatching(cause) } },
});
