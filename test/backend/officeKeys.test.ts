import { apiClient, refusal } from '../support/apiClient';
import { listen } from '../support/listener';
import { documentedRoutes, validRequest } from './documentedRoutes';
import { fixAt } from './samples';
import { backendForTests, today } from './testBackend';
import { workingDay, type WorkingDay } from './workingDay';

const backend = backendForTests();
let day: WorkingDay;
beforeEach(async () => {
  day = await workingDay(backend);
});

const addKey = (role: string) => day.company.office.post('/keys', { name: 'Gatehouse', role });

async function officeRoutesOpenTo(key: string) {
  const routes = (await documentedRoutes(backend)).filter(({ needs }) => needs === 'officeKey');
  const open = [];
  for (const route of routes) {
    const { status } = await apiClient(backend, key).request(validRequest(day, route));
    if (status !== 403) open.push(route.name);
  }
  return { open, all: routes.map(({ name }) => name) };
}

test('a read-only key reads everything and changes nothing', async () => {
  const { open, all } = await officeRoutesOpenTo((await addKey('Read-only')).key);
  expect(open).toEqual(all.filter((name) => name.startsWith('get ')));
});

test("a weighbridge's key only answers weigh requests, and hears of no position", async () => {
  const { key } = await addKey('weighbridge');
  const [bridge, office] = [await backend.listen(key), await backend.listen(day.company.officeKey)];
  await day.driver.http.post('/v1/fixes', {
    vehicleSessionId: day.ids.sessions,
    fixes: [fixAt(today('18:00'))],
  });
  await office.hears('fleet:positions');
  expect(await backend.allHeardBy(bridge)).toEqual([]);

  expect((await officeRoutesOpenTo(key)).open.sort()).toEqual([
    'get /v1/office/weigh-requests/pending',
    'get /v1/office/weighbridges',
    'post /v1/office/weigh-requests/{id}/result',
  ]);
});

test('a revoked key stops at once on every server, but the last full key cannot be revoked', async () => {
  const { http, office } = day.company;
  const [first] = await office.list('/keys');
  expect(await http.post(`/v1/office/keys/${first.id}/revoke`)).toMatchObject(
    refusal(409, /last full key/),
  );

  const second = await addKey('full');
  const socket = await listen(await backend.secondServer(), second.key);
  await office.post(`/keys/${second.id}/revoke`);

  await socket.dropped();
  expect((await apiClient(backend, second.key).get('/v1/office/fleet')).status).toBe(401);
  expect(JSON.stringify(await office.list('/keys'))).not.toContain(second.key);
});

test('the office hears of each new flag', async () => {
  const socket = await listen(await backend.secondServer(), day.company.officeKey);
  await day.colleague.scans(day.vehicle);
  const [{ id }] = await day.company.office.list('/flags?name=conflict');
  await socket.hears('office:changed', { id });
  expect(socket.heard('office:changed')).toContainEqual({ kind: 'flag', id });
});
