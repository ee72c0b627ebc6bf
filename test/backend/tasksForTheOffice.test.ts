import { randomUUID } from 'node:crypto';

import { MINUTE } from '../../domain/time';
import { asType, refusal } from '../support/apiClient';
import { oneTask } from './oneTask';
import { JPEG, LEEDS, newTicket, photoOf } from './samples';
import { backendForTests } from './testBackend';

const backend = backendForTests();
let day: Awaited<ReturnType<typeof oneTask>>;
beforeEach(async () => {
  day = await oneTask(backend);
});

describe('an import', () => {
  const job = (number: number, fields = {}) => ({
    externalId: `JOB-${number}`,
    assignedVehicleId: day.lorry.id,
    type: 'bin_collection',
    customerName: `Shop ${number}`,
    address: `${number} Briggate`,
    expectedBinChips: [`0${number}`],
    ...fields,
  });
  const put = (tasks: unknown[]) => day.company.http.put('/v1/office/tasks', { tasks });
  const statuses = async (tasks: unknown[]) =>
    (await put(tasks)).data.results.map(({ status, error }) => error?.message ?? status);
  const stored = async (externalId: string) => (await day.office.list('/tasks', { externalId }))[0];

  test('of 300 jobs, sent three times at once, makes 300', async () => {
    const jobs = Array.from({ length: 300 }, (_, number) => job(number));
    const phone = await backend.listen(day.driver.token);
    const all = (await Promise.all([jobs, jobs, jobs].map(statuses))).flat();
    expect(all.sort()).toEqual([...Array(300).fill('added'), ...Array(600).fill('unchanged')]);
    expect(await day.office.list('/tasks', { q: 'briggate' })).toHaveLength(300);
    await phone.hears('task:upsert', { externalId: 'JOB-299' });
  });

  test('keeps its order', async () => {
    const jobs = Array.from({ length: 20 }, (_, number) => job(number));
    await put(jobs);
    expect(await day.office.list('/tasks', { q: 'briggate' })).toMatchObject(jobs);
  });

  test('changes only what it names, by the rules of an edit', async () => {
    await put([job(1, { instructions: '{"Back\\gate"}' }), job(2)]);
    const [first, second] = [await stored('JOB-1'), await stored('JOB-2')];
    await day.driver.does('task.arrive', { taskId: first.id });
    await day.driver.does('task.fail', { taskId: second.id, reason: 'Closed' });

    const later = { scheduledDate: '2027-06-20' };
    expect(await statuses([{ externalId: 'JOB-1', ...later }, job(2), job(2, later)])).toEqual([
      'updated',
      'unchanged',
      expect.stringContaining('/reopen'),
    ]);
    expect(await stored('JOB-1')).toMatchObject({
      id: first.id,
      instructions: '{"Back\\gate"}',
      status: 'assigned',
      earlierAttempts: [{ status: 'on_site' }],
    });
  });

  test('refuses each bad job by itself, and takes a repeated one in order', async () => {
    const jobs = [
      job(1, { source: 'office', status: 'assigned', failReason: null }),
      null,
      job(2, { externalId: undefined }),
      { externalId: 'JOB-3' },
      job(4, { assignedVehicleId: randomUUID() }),
      job(1, { instructions: 'Ring first' }),
    ];
    expect(await statuses(jobs)).toEqual([
      'added',
      expect.stringContaining('object'),
      '"externalId" is required.',
      '"type" is required.',
      'There is no such vehicle.',
      'updated',
    ]);
    expect((await stored('JOB-1')).instructions).toBe('Ring first');
    expect(await put(Array(501).fill(job(5)))).toMatchObject(refusal(400, /500/));
  });

  test("leaves another company's job of the same id alone", async () => {
    await put([job(1)]);
    const rival = await backend.addCompany();
    const tasks = [job(1, { assignedVehicleId: null, customerName: 'Rival' }), job(2)];
    const { results } = (await rival.http.put('/v1/office/tasks', { tasks })).data;
    expect(results).toMatchObject([{ status: 'added' }, { status: 'refused' }]);
    expect((await stored('JOB-1')).customerName).toBe('Shop 1');
  });
});

test('a retired vehicle takes no new task', async () => {
  const sold = await day.company.addVehicle();
  await day.office.patch(`/vehicles/${sold.id}`, { retired: true });
  await expect(day.edit({ assignedVehicleId: sold.id })).rejects.toThrow('retired');
});

test('a search finds an order or a customer, however it is typed', async () => {
  const fields = { customerName: 'Café Ørsted', orderRef: 'PO-2207' };
  const { id } = await day.company.addTask(day.lorry, fields);
  const found = async (query: object) =>
    (await day.office.list('/tasks', query)).map((task) => task.id);
  for (const query of [{ orderRef: 'po 2207' }, { q: 'orsted, CAFE' }, { q: 'po 2207' }]) {
    expect([query, await found(query)]).toEqual([query, [id]]);
  }
  for (const query of [{ orderRef: 'PO-22' }, { orderRef: '-' }, { q: '%' }, { q: 'c_fe' }]) {
    expect([query, await found(query)]).toEqual([query, []]);
  }
});

test('the office hears of a step and of new proof', async () => {
  const { driver, taskId } = day;
  for (const [type, data] of [
    ['task.start', { taskId }],
    ['photo.add', photoOf('task', taskId)],
  ] as const) {
    const office = await backend.listen(day.company.officeKey);
    await driver.does(type, data);
    await office.hears('office:changed', { kind: 'task', id: taskId });
  }
});

test("the office hears of a ticket's later photo, and again when its file arrives", async () => {
  const { driver, company } = day;
  const ticket = newTicket();
  const photo = photoOf('ticket', ticket.ticketId);
  await driver.does('ticket.create', ticket);
  for (const send of [
    () => driver.does('photo.add', photo),
    () => driver.http.put(`/v1/photos/${photo.photoId}/file`, JPEG, asType('image/jpeg')),
  ]) {
    const office = await backend.listen(company.officeKey);
    await send();
    await office.hears('office:changed', { kind: 'ticket', id: ticket.ticketId });
  }
});

describe('addresses and pins', () => {
  const suggested = async (q: string) =>
    (await day.driver.http.get('/v1/addresses', { params: { q } })).data.items;
  const LAY_BY = { lat: 53.81, lng: -1.6 };

  async function driverAdds(fields = {}) {
    const taskId = randomUUID();
    const { type, customerName, address } = await day.task();
    const site = { type, customerName, address, ...LAY_BY, ...fields };
    await day.driver.does('task.create', { taskId, vehicleId: day.lorry.id, ...site });
    return (edits: object) => day.office.patch(`/tasks/${taskId}`, edits);
  }

  test("a driver's pin outlives a new wording, until the office gives its own", async () => {
    const edit = await driverAdds();
    expect(await edit({ address: 'Unit 4, Canal Road' })).toMatchObject(LAY_BY);
    await edit(LEEDS);
    expect(await edit({ address: '9 Park Row' })).toMatchObject({ lat: null });
    const editSuggested = await driverAdds({ pinnedByDriver: false });
    expect(await editSuggested({ address: '9 Park Row' })).toMatchObject({ lat: null });
  });

  test("a driver's pin does not move the office's", async () => {
    await driverAdds();
    expect(await suggested('joinery')).toMatchObject([LEEDS]);
  });

  test('a corrected address is offered only while some task still has it', async () => {
    const editTwin = await driverAdds();
    const address = '41 Kirkstall Road, Leeds';
    await day.edit({ address });
    expect(await suggested('kirkstall')).toHaveLength(2);
    await editTwin({ address });
    expect(await suggested('kirkstall')).toMatchObject([{ address }]);
  });

  test('the house number that was typed comes first', async () => {
    for (let number = 1; number <= 12; number++) {
      await day.company.addTask(day.lorry, { address: `${number} Mill Street, Leeds LS10` });
      backend.advance(MINUTE);
    }
    const typed = '1 Mill Street, Leeds LS10';
    expect((await suggested(typed))[0].address).toBe(typed);
  });

  test('0,0 is no pin', async () => {
    const nowhere = { lat: 0, lng: 0 };
    const unpinned = { lat: null, lng: null };
    expect(await day.company.addTask(day.lorry, nowhere)).toMatchObject(unpinned);
    expect(await day.edit(nowhere)).toMatchObject(unpinned);
  });
});
