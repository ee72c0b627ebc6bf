import { randomUUID } from 'node:crypto';
import Ajv from 'ajv';

import { CHANGE_TYPES } from '../../backend/modules/changes/changes.types';
import { replaceOfficeKey } from '../../backend/modules/companies/companies.service';
import { apiClient } from '../support/apiClient';
import { listen } from '../support/listener';
import { waitUntil } from '../support/waitUntil';
import {
  documentedRoutes,
  rightfulToken,
  validRequest,
  type DocumentedRoute,
} from './documentedRoutes';
import { fixAt } from './samples';
import { backendForTests, today } from './testBackend';
import { workingDay, type WorkingDay } from './workingDay';

const backend = backendForTests();
let day: WorkingDay, routes: DocumentedRoute[];
beforeEach(async () => {
  [day, routes] = [await workingDay(backend), await documentedRoutes(backend)];
});

const call = (route: DocumentedRoute, token?: string) =>
  apiClient(backend, token).request(validRequest(day, route));

/** The routes that answer this token with anything but that status. */
async function routesNotAnswering(status: number, among: DocumentedRoute[], token?: string) {
  const names = [];
  for (const route of among)
    if ((await call(route, token)).status !== status) names.push(route.name);
  return names.sort();
}

async function deadTokens() {
  const signedOut = await day.anotherPhone();
  await signedOut.http.post('/v1/sign-out');
  await replaceOfficeKey(backend.context.sql, day.company.companyId);
  return [undefined, 'made-up', signedOut.token, day.company.officeKey];
}

const ajv = new Ajv();

/** A field that the schema does not name is a fault too. */
function faultsIn(value: unknown, schema = {}) {
  const closed = JSON.parse(JSON.stringify(schema), (_, node) =>
    node?.properties ? { additionalProperties: false, ...node } : node,
  );
  return ajv.validate(closed, value) ? '' : ajv.errorsText();
}

describe('every documented route', () => {
  test('takes and gives what its description says', async () => {
    for (const route of routes) {
      const { name, requestBody, responses } = route;
      const { status, data, headers } = await call(route, await rightfulToken(day, route));
      const mediaType = headers['content-type']?.split(';')[0];
      const described = responses[status]?.content;
      expect({
        name,
        described: status === 204 || mediaType in (described ?? {}),
        request: faultsIn(day.bodies[name], requestBody?.content['application/json']?.schema),
        answer: faultsIn(data, described?.[mediaType]?.schema),
        emptyList: data.items?.length === 0 && !name.endsWith('/pending'),
      }).toEqual({ name, described: true, request: '', answer: '', emptyList: false });
    }

    const { content } = routes.find(({ path }) => path === '/v1/changes').requestBody;
    expect(faultsIn({ changes: day.changes }, content['application/json'].schema)).toBe('');
    expect(day.changes.map(({ type }) => type).sort()).toEqual(Object.keys(CHANGE_TYPES).sort());
  });

  test('but four refuses no token, a made-up one, a revoked one and a replaced key', async () => {
    for (const token of await deadTokens()) {
      expect(await routesNotAnswering(401, routes, token)).toEqual([
        'get /health',
        'get /ping',
        'get /v1/time',
        'post /v1/sign-in',
      ]);
    }
  });

  test("of the office refuses a driver, and of a driver refuses the office's key", async () => {
    const office = routes.filter(({ path }) => path.startsWith('/v1/office/'));
    const drivers = routes.filter(({ needs }) => needs === 'driverToken');
    expect(await routesNotAnswering(401, office, day.driver.token)).toEqual([]);
    expect(await routesNotAnswering(401, drivers, day.company.officeKey)).toEqual([]);
  });

  test('but the uploads refuses a deactivated driver', async () => {
    await day.company.office.patch(`/operators/${day.driver.id}`, { active: false });
    const guarded = routes.filter(({ needs, path }) => needs && path !== '/v1/sign-out');
    expect(await routesNotAnswering(401, guarded, day.driver.token)).toEqual([
      'post /v1/changes',
      'post /v1/fixes',
      'post /v1/refused-work',
      'put /v1/errors',
      'put /v1/photos/{id}/file',
      'put /v1/refused-work/{id}/file',
    ]);
  });

  test("hides a company's records from another company, and a driver's from a colleague", async () => {
    const rival = await backend.addCompany();
    const strangers = [
      { needs: 'officeKey', token: rival.officeKey, hidden: Object.values(day.ids) },
      {
        needs: 'driverToken',
        token: (await rival.signedInDriver()).token,
        hidden: [...Object.values(day.ids), 'Dock Street'],
      },
      {
        needs: 'driverToken',
        token: day.colleague.token,
        hidden: [day.ids.shifts, day.ids.tickets, day.ids.photos],
      },
    ];
    for (const { needs, token, hidden } of strangers) {
      const theirs = routes.filter((route) => route.needs === needs);
      const namingARecord = theirs.filter(({ name }) =>
        /\{id\}|post .*\/(fixes|tasks)$/.test(name),
      );
      expect(await routesNotAnswering(404, namingARecord, token)).toEqual([]);

      for (const route of theirs.filter(({ method }) => method === 'get')) {
        const answer = JSON.stringify((await call(route, token)).data);
        expect([route.name, hidden.filter((id) => answer.includes(id))]).toEqual([route.name, []]);
      }
    }
  });
});

test("no change touches another company's records, or a colleague's", async () => {
  const acceptedFrom = async ({ upload }: WorkingDay['driver']) => {
    // New ids for whatever is added, so that only its parent can be the cause of a refusal.
    const onRecords = day.changes.filter(({ type }) => type !== 'tag.sighting');
    const changes = onRecords.map(({ data, ...change }) => {
      const added = ['photoId', 'signatureId', 'messageId'].find((key) => key in data);
      return {
        ...change,
        id: randomUUID(),
        data: added ? { ...data, [added]: randomUUID() } : data,
      };
    });
    return (await upload(changes)).flatMap(({ error }, index) =>
      error ? [] : changes[index].type,
    );
  };

  expect(await acceptedFrom(await (await backend.addCompany()).signedInDriver())).toEqual([]);
  expect(await acceptedFrom(day.colleague)).toEqual([]);
});

describe('a socket', () => {
  async function speakInEveryRoom() {
    const {
      company: { office },
      driver,
      ids,
      vehicle,
    } = day;
    await day.company.addTask(vehicle);
    await office.post(`/tasks/${ids.tasks}/cancel`);
    await office.post(`/weigh-requests/${ids['weigh-requests']}/result`, {
      weightKg: 1,
      ticketNo: 'W-3',
    });
    await office.post(`/tickets/${ids.tickets}/messages`, { body: 'Hello' });
    await office.patch(`/vehicles/${vehicle.id}`, { registration: 'NEW 1' });
    await driver.does('session.odometer', { sessionId: ids.sessions, startOdometer: 1100 });
    await driver.does('tracking.report', {
      sessionId: ids.sessions,
      problem: 'location_off',
      batteryPercent: 80,
      batteryRestricted: false,
    });
    await driver.http.post('/v1/fixes', {
      vehicleSessionId: ids.sessions,
      fixes: [fixAt(today('18:00'))],
    });
  }

  test('is turned away without a live token', async () => {
    for (const token of [...(await deadTokens()), 42, { token: day.driver.token }, '\0']) {
      for (const transport of ['websocket', 'polling']) {
        await expect(listen(backend, token, transport)).rejects.toThrow(/token|sign in|key/i);
      }
    }
  });

  test('hears only its own rooms, whatever it asks for', async () => {
    const rival = await backend.addCompany();
    await day.colleague.scans(await day.company.addVehicle());
    const tokens = [
      day.driver.token,
      day.company.officeKey,
      day.colleague.token,
      rival.officeKey,
      (await rival.signedInDriver()).token,
    ];
    const listeners = await Promise.all(tokens.map((token) => backend.listen(token)));
    for (const { socket } of listeners) {
      for (const event of ['join', 'error', 'operator:moved']) {
        socket.emit(event, `vehicle:${day.vehicle.id}`, `office:${day.company.companyId}`);
      }
    }

    await speakInEveryRoom();
    await listeners[1].hears('fleet:positions', { at: today('18:00') });
    await listeners[2].hears('sync:hint');

    expect(await Promise.all(listeners.map(backend.allHeardBy))).toEqual([
      ['sync:hint', 'task:cancel', 'task:upsert', 'ticket:message', 'weigh:result'],
      ['fleet:positions', 'fleet:session', 'fleet:tracking', 'office:changed'],
      ['sync:hint'],
      [],
      [],
    ]);
  });

  test("follows the vehicle's holder, on whichever server it is", async () => {
    const second = await backend.secondServer();
    const [displaced, holder] = [
      await listen(second, day.driver.token),
      await listen(second, day.colleague.token),
    ];
    await day.colleague.scans(day.vehicle);
    await displaced.hears('sync:hint');
    await waitUntil(async () => {
      await day.company.addTask(day.vehicle);
      return holder.heard('task:upsert').length > 0;
    });

    await speakInEveryRoom();

    expect(await backend.allHeardBy(displaced)).toEqual(['sync:hint', 'ticket:message']);
    expect(await backend.allHeardBy(holder)).toEqual([
      'sync:hint',
      'task:cancel',
      'task:upsert',
      'weigh:result',
    ]);
  });
});
