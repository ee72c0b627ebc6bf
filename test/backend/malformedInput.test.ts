import { randomUUID } from 'node:crypto';
import fc from 'fast-check';

import { linksOf } from '../../domain/changes';
import { LIMITS } from '../../domain/limits';
import { apiClient, asType } from '../support/apiClient';
import {
  documentedRoutes,
  rightfulToken,
  validRequest,
  type DocumentedRoute,
} from './documentedRoutes';
import { JPEG, photoOf, PNG } from './samples';
import { backendForTests } from './testBackend';
import { workingDay, type WorkingDay } from './workingDay';

const backend = backendForTests();
let day: WorkingDay, routes: DocumentedRoute[];
beforeEach(async () => {
  [day, routes] = [await workingDay(backend), await documentedRoutes(backend)];
});

// Whatever was let in must not break the reading of it.
afterEach(async () => {
  for (const route of routes.filter(({ method }) => method === 'get')) {
    expect([route.name, (await send(route)).status]).toEqual([
      route.name,
      route.path === '/ping' ? 204 : 200,
    ]);
  }
});

const SEED = 2027;
const ODD_TEXTS = [
  ...['', ' ', 'a\0b', '\ud800', '\u200b', 'ﷺ'.repeat(100), "'; drop table tasks; --", '$1 ? {"\\'],
  ...[
    'constructor',
    'NaN',
    '-1',
    '00000000-0000-0000-0000-000000000000',
    '2027-02-30',
    '2027-13-01',
  ],
  ...[
    '2027-02-30T10:00:00Z',
    '2027-06-14T24:00:00Z',
    '2027-06-14T23:59:60Z',
    '2027-06-14T10:00:00+99:99',
  ],
  ...[
    '0000-01-01T00:00:00Z',
    '1960-01-01T00:00:00+23:59',
    '2999-12-31T23:59:59-23:59',
    '+275760-09-13T00:00:00Z',
  ],
];
/** As JSON text, because some of these no JavaScript value would give. */
const ODD_JSON = [
  ...[...ODD_TEXTS, 'x'.repeat(LIMITS.notes + 1)].map((text) => JSON.stringify(text)),
  ...[
    'null',
    'true',
    '0',
    '-0',
    '-1',
    '0.5',
    '5e-324',
    '2147483648',
    '9007199254740993',
    '1e308',
    '1e999',
    '-1e999',
  ],
  ...['[]', '[null]', '{}', '{"toString":1,"length":1e9}', '{"\\u0000":1}'],
];
const ODD_STRUCTURES = ['['.repeat(50_000) + ']'.repeat(50_000), '{"__proto__":{"id":1}}'];

function pathsIn(value: unknown): string[][] {
  const entries = typeof value === 'object' ? Object.entries(value ?? {}) : [];
  return [[], ...entries.flatMap(([key, inner]) => pathsIn(inner).map((path) => [key, ...path]))];
}

/** The value as JSON, with other JSON at the path, or with nothing there. */
function withJsonAt(value: unknown, [key, ...rest]: string[], json?: string): string | undefined {
  if (key === undefined) return json;
  const inner = withJsonAt(value[key], rest, json);
  const marked = Object.assign(structuredClone(value), { [key]: inner && 'HERE' });
  return JSON.stringify(marked).replace('"HERE"', () => inner);
}

async function send(route: DocumentedRoute, differences = {}) {
  const request = { ...validRequest(day, route), ...differences };
  const answer = await apiClient(backend, await rightfulToken(day, route)).request(request);
  const { status, data } = answer;
  if (status >= 500 || (status >= 400 && !data.error?.message)) {
    throw new Error(
      `${route.name} answered ${status} to ${JSON.stringify(differences).slice(0, 500)}`,
    );
  }
  return answer;
}

const sendJson = (route: DocumentedRoute, data?: string) =>
  send(route, { data, ...asType('application/json') });

test('no malformed body gets a 5xx from any route', async () => {
  const json = fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(undefined, ...ODD_JSON, ...ODD_STRUCTURES) },
    { weight: 1, arbitrary: fc.json({ stringUnit: 'binary' }) },
  );
  for (const [index, route] of routes.entries()) {
    if (!route.requestBody?.content['application/json']) continue;
    const body = day.bodies[route.name];
    const paths = pathsIn(body);
    const property = fc.asyncProperty(fc.constantFrom(...paths), json, async (path, odd) => {
      await sendJson(route, withJsonAt(body, path, odd));
    });
    await fc.assert(property, { seed: SEED + index, numRuns: 3 * paths.length, unbiased: true });

    const whole = JSON.stringify(body);
    for (const broken of [whole.slice(0, -1), `{"__proto__":${whole}}`]) {
      expect([route.name, (await sendJson(route, broken)).status]).toEqual([route.name, 400]);
    }
  }
});

test('no malformed id or query gets a 5xx from any route', async () => {
  const encoded = ODD_TEXTS.map((text) => encodeURIComponent(text.toWellFormed()));
  const text = fc.constantFrom(...encoded, '%', '%E0%A4%A', '%ED%A0%80', 'x'.repeat(5000));
  for (const [index, route] of routes.entries()) {
    if (route.parameters.length === 0) continue;
    const property = fc.asyncProperty(
      fc.constantFrom(...route.parameters),
      text,
      fc.boolean(),
      async (parameter, odd, twice) => {
        const query = `${parameter.name}=${odd}&`.repeat(twice ? 2 : 1);
        const url =
          parameter.in === 'path'
            ? route.path.replace('{id}', () => odd)
            : `${validRequest(day, route).url}?${query}`;
        await send(route, {
          url,
          params: { ...day.queries[route.name], [parameter.name]: undefined },
        });
      },
    );
    await fc.assert(property, {
      seed: SEED + index,
      numRuns: 3 * route.parameters.length,
      unbiased: true,
    });
  }
});

test('every odd value in every field of every change gets a result of its own', async () => {
  const route = routes.find(({ path }) => path === '/v1/changes');
  for (const change of day.changes) {
    const { creates } = linksOf(change);
    // With new ids, a value that passes validation goes all the way to its table.
    const afresh = () =>
      JSON.parse(JSON.stringify(change), (_, value) =>
        [change.id, ...creates].includes(value) ? randomUUID() : value,
      );
    const fields = [['at'], ...pathsIn(change.data).map((path) => ['data', ...path])];
    for (const path of change === day.changes[0] ? pathsIn(change) : fields) {
      const changes = [...ODD_JSON, undefined].map(
        (odd) => withJsonAt(afresh(), path, odd) ?? 'null',
      );
      const { data } = await sendJson(route, `{"changes":[${changes}]}`);
      expect(data.results).toHaveLength(changes.length);
    }
  }
});

test('every odd value in every field of a fix is stored or refused by itself', async () => {
  const route = routes.find(({ path }) => path === '/v1/fixes');
  const body = day.bodies[route.name];
  let millisecond = 0;
  const nextFix = () => ({ ...body.fixes[0], at: backend.instant((millisecond -= 1)) });
  const fixes = pathsIn(nextFix()).flatMap((path) =>
    ODD_JSON.map((odd) => withJsonAt(nextFix(), path, odd)),
  );

  for (const sentAt of [body.sentAt, '1960-01-01T00:00:00Z', '2999-12-31T00:00:00Z']) {
    const { data } = await sendJson(
      route,
      withJsonAt({ ...body, sentAt }, ['fixes'], `[${fixes}]`),
    );
    expect(data.refused.length).toBeGreaterThan(fixes.length / 2);
    expect(data.refused.length).toBeLessThan(fixes.length);
  }
});

test('no damaged picture gets a 5xx', async () => {
  const route = routes.find(({ name }) => name === 'put /v1/photos/{id}/file');
  const property = fc.asyncProperty(
    fc.constantFrom(JPEG, PNG),
    fc.nat(30),
    fc.uint8Array(),
    async (file, kept, rest) => {
      const photo = photoOf('task', day.ids.tasks);
      await day.driver.does('photo.add', photo);
      const data = Buffer.concat([file.subarray(0, kept), rest]);
      await send(route, { url: `/v1/photos/${photo.photoId}/file`, data });
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 20, endOnFailure: true });
});
