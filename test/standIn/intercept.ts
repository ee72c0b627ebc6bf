import type { Api } from '../../services/api/api';

export type RequestName = Exclude<keyof Api, 'photoSource' | 'abortRequests'>;
export type Interceptor = (
  name: RequestName,
  args: unknown[],
  proceed: () => Promise<unknown>,
) => Promise<unknown>;

/** The same API, with every request passing through the interceptor. */
export function intercept(
  { photoSource, abortRequests, ...requests }: Api,
  interceptor: Interceptor,
): Api {
  const wrapped = Object.entries(requests).map(([name, request]) => [
    name,
    (...args: unknown[]) =>
      interceptor(name as RequestName, args, () => Reflect.apply(request, undefined, args)),
  ]);
  return { ...Object.fromEntries(wrapped), photoSource, abortRequests };
}
