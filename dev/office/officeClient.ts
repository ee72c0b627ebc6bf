import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

import type { WireError } from '../../domain/wire';

/** A client of the office API. Paths are those under `/v1/office`, like `/vehicles`. */
export function createOfficeClient(apiUrl: string, officeKey: string) {
  const http = axios.create({
    baseURL: `${apiUrl}/v1/office`,
    headers: { Authorization: `Bearer ${officeKey}` },
    proxy: false,
  });

  async function call<T>(request: AxiosRequestConfig): Promise<T> {
    try {
      return (await http.request<T>(request)).data;
    } catch (error) {
      const refusal = isAxiosError<{ error?: WireError }>(error) && error.response?.data.error;
      throw refusal ? new Error(refusal.message) : error;
    }
  }

  const get = <T>(url: string, params?: object) => call<T>({ url, params });

  return {
    get,
    post: <T>(url: string, data: object = {}) => call<T>({ method: 'post', url, data }),
    patch: <T>(url: string, data: object) => call<T>({ method: 'patch', url, data }),
    bytes: async (url: string) =>
      new Uint8Array(await call<ArrayBuffer>({ url, responseType: 'arraybuffer' })),
    /** Every page of a list. */
    async list<T>(url: string, params?: object): Promise<T[]> {
      const items: T[] = [];
      let cursor: string | null = null;
      do {
        const page: { items: T[]; next: string | null } = await get(url, { ...params, cursor });
        items.push(...page.items);
        cursor = page.next;
      } while (cursor);
      return items;
    },
  };
}

export type OfficeClient = ReturnType<typeof createOfficeClient>;
