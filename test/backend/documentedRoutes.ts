import { apiClient, type Target } from '../support/apiClient';
import type { WorkingDay } from './workingDay';

type Content = Record<string, { schema?: object }>;

export interface DocumentedRoute {
  name: string;
  method: string;
  path: string;
  needs?: 'driverToken' | 'officeKey';
  parameters: { in: string; name: string }[];
  requestBody?: { content: Content };
  responses: Record<string, { content: Content }>;
}

/** Every route in the server's own description, reads first. */
export async function documentedRoutes(server: Target): Promise<DocumentedRoute[]> {
  const { paths } = (await apiClient(server).get('/openapi.json')).data;
  return Object.entries(paths)
    .flatMap(([path, operations]) =>
      Object.entries(operations).map(([method, operation]) => ({
        ...operation,
        name: `${method} ${path}`,
        method,
        path,
        needs: Object.keys(operation.security[0] ?? {})[0],
      })),
    )
    .sort((a, b) => Number(a.method !== 'get') - Number(b.method !== 'get'));
}

/** A request that the day's own company would have accepted. */
export function validRequest(
  day: WorkingDay,
  { name, method, path, requestBody }: DocumentedRoute,
) {
  return {
    method,
    url: path.replace(/([\w-]+)\/\{id\}/, (_, kind) => `${kind}/${day.ids[kind]}`),
    params: day.queries[name],
    data: day.bodies[name],
    headers: requestBody && { 'Content-Type': Object.keys(requestBody.content)[0] },
  };
}

export async function rightfulToken(day: WorkingDay, { needs, path }: DocumentedRoute) {
  if (needs === 'officeKey') return day.company.officeKey;
  if (path === '/v1/password') return day.passwordChanger.token;
  return path === '/v1/sign-out' ? (await day.anotherPhone()).token : day.driver.token;
}
