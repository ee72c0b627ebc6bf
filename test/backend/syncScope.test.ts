import { publish, trimFeed } from '../../backend/modules/feed/feed.model';
import type { Vehicle } from '../../domain/records';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import type { SyncPage } from '../../domain/wire';
import type { WireDriver } from '../support/wireDriver';
import { newTicket, photoOf } from './samples';
import { backendForTests, type Company } from './testBackend';

const backend = backendForTests();
let company: Company, driver: WireDriver, lorry: Vehicle, other: Vehicle;
beforeEach(async () => {
  company = await backend.addCompany();
  driver = await company.signedInDriver();
  [lorry, other] = [await company.addVehicle(), await company.addVehicle()];
});

/** Each call gives the next page. */
function phoneOf({ pull }: WireDriver) {
  let cursor: string | undefined;
  return async () => {
    const page = await pull(cursor);
    cursor = page.cursor;
    return page;
  };
}

const idsOf = (records: { id: string }[] = []) => records.map(({ id }) => id).sort();
const taskIds = ({ changed }: SyncPage) => idsOf(changed.tasks);

async function addVehicles(count: number) {
  const vehicles: Vehicle[] = [];
  while (vehicles.length < count)
    vehicles.push(await company.addVehicle({ registration: `SPARE ${vehicles.length}` }));
  return vehicles;
}

test('of other vehicles a phone gets the unstarted tasks due by tomorrow, and no proof', async () => {
  const colleague = await company.signedInDriver();
  const dueOn = (scheduledDate: string | null) => company.addTask(other, { scheduledDate });
  const wanted = [await dueOn(null), await dueOn('2027-06-01'), await dueOn('2027-06-15')];
  const [started, cancelled] = [await dueOn(null), await dueOn(null), await dueOn('2027-06-16')];
  await company.addTask(other, { assignedVehicleId: null });
  await company.office.post(`/tasks/${cancelled.id}/cancel`);
  await colleague.scans(other);
  await colleague.does('task.start', { taskId: started.id });
  await colleague.does('photo.add', photoOf('task', wanted[0].id));

  const page = await driver.pull();
  expect(taskIds(page)).toEqual(idsOf(wanted));
  expect(Object.keys(page.changed).sort()).toEqual(['tasks', 'vehicles']);
  expect(page.holdings).toEqual({
    vehiclesAt: backend.instant(),
    heldVehicleIds: [],
    standby: {
      vehicleIds: idsOf([lorry, other]),
      dueBefore: '2027-06-15T23:00:00.000Z',
      listedAt: backend.instant(),
    },
  });
});

test('a scan brings all of that vehicle’s tasks, with the last driver’s proof', async () => {
  const [colleague, next] = [await company.signedInDriver(), phoneOf(driver)];
  const done = await company.addTask(lorry);
  const nextWeek = await company.addTask(lorry, { scheduledDate: '2027-06-21' });
  await colleague.scans(lorry);
  await colleague.does('photo.add', { ...photoOf('task', done.id), lat: 53.8, lng: -1.55 });
  await colleague.does('task.complete', { taskId: done.id });
  expect(taskIds(await next())).toEqual([]);

  backend.advance(HOUR);
  await driver.scans(lorry);
  const page = await next();
  expect(taskIds(page)).toEqual(idsOf([done, nextWeek]));
  expect(page.changed.photos).toMatchObject([{ parentId: done.id, lat: null, lng: null }]);
  expect(page.holdings.heldVehicleIds).toEqual([lorry.id]);
});

test('other vehicles’ changes wait until the driver holds none', async () => {
  const [next, postponed] = [phoneOf(driver), await company.addTask(other)];
  await next();
  const { sessionId } = await driver.scans(lorry);
  const added = await company.addTask(other);
  await company.addTask(other, { scheduledDate: '2027-07-01' });
  await company.office.patch(`/tasks/${postponed.id}`, { scheduledDate: '2027-07-01' });
  const inCab = await next();
  expect([taskIds(inCab), inCab.holdings.standby]).toEqual([[], undefined]);

  backend.advance(HOUR);
  await driver.does('session.end', { sessionId });
  const onFoot = await next();
  expect([onFoot.reset, taskIds(onFoot)]).toEqual([false, idsOf([added, postponed])]);
});

test('a moved task reaches the old vehicle, as does what its driver then hands in', async () => {
  const [next, { id }] = [phoneOf(driver), await company.addTask(lorry)];
  await driver.scans(lorry);
  await next();
  await company.office.patch(`/tasks/${id}`, { assignedVehicleId: null });
  expect((await next()).changed).toMatchObject({ tasks: [{ id, assignedVehicleId: null }] });

  await company.office.patch(`/tasks/${id}`, { assignedVehicleId: other.id });
  await driver.does('photo.add', photoOf('task', id));
  await driver.does('task.complete', { taskId: id });
  expect((await next()).changed).toMatchObject({
    tasks: [{ id, status: 'completed' }],
    photos: [{ parentId: id }],
  });
});

test('two days after a task moved, the old vehicle hears no more of it', async () => {
  const { id } = await company.addTask(lorry, { scheduledDate: '2027-07-01' });
  const { shiftId } = await driver.scans(lorry);
  await driver.does('photo.add', photoOf('task', id));
  await driver.does('shift.end', { shiftId });
  await company.office.patch(`/tasks/${id}`, { assignedVehicleId: other.id });
  backend.advance(2 * DAY + MINUTE);
  await trimFeed(backend.context);

  await driver.scans(lorry);
  const { tasks, photos } = (await driver.pull()).changed;
  expect([tasks, photos]).toEqual([undefined, undefined]);
  backend.advance(HOUR);
  await driver.scans(other);
  expect(taskIds(await driver.pull())).toEqual([id]);
});

test('20 vehicles are on standby: the planned one, those last driven, then others', async () => {
  const spares = await addVehicles(21);
  const [driven, planned, leftOut] = spares.splice(-3);
  const tasks = [await company.addTask(driven), await company.addTask(planned)];
  await company.addTask(leftOut);
  const next = phoneOf(driver);
  expect(taskIds(await next())).toEqual([]);

  const { shiftId } = await driver.scans(driven);
  backend.advance(HOUR);
  await driver.does('shift.end', { shiftId });
  await company.office.patch(`/operators/${driver.id}`, { plannedVehicleId: planned.id });
  const page = await next();
  expect([page.reset, taskIds(page)]).toEqual([false, idsOf(tasks)]);
  expect(page.holdings.standby?.vehicleIds).toEqual(
    idsOf([planned, driven, lorry, other, ...spares.slice(0, 16)]),
  );
});

test('the vehicle list comes first, and a scan between pages cuts nothing short', async () => {
  const fields = { type: 'bin_collection', customerName: 'Wharf Café', address: '2 Dock Street' };
  for (const { id } of [lorry, other]) {
    const tasks = Array.from({ length: 500 }, (_, stop) => ({
      ...fields,
      externalId: `${id}/${stop}`,
      assignedVehicleId: id,
    }));
    await company.http.put('/v1/office/tasks', { tasks });
  }
  const next = phoneOf(driver);
  const pages = [await next()];
  await driver.scans(other);
  while (pages.at(-1)!.more) pages.push(await next());

  expect(pages.map(({ holdings }) => Object.keys(holdings))).toEqual([
    ['vehiclesAt', 'heldVehicleIds'],
    ['vehiclesAt'],
    ['vehiclesAt', 'heldVehicleIds', 'standby'],
  ]);
  expect(new Set(pages.flatMap(taskIds)).size).toBe(1000);
});

test('the day’s full copy waits for the end of a night shift', async () => {
  const next = phoneOf(driver);
  const { shiftId } = await driver.scans(lorry);
  await next();
  backend.advance(10 * HOUR);
  expect((await next()).reset).toBe(false);
  await driver.does('shift.end', { shiftId });
  expect([(await next()).reset, (await next()).reset]).toEqual([true, false]);
});

test('the driver’s own details come once, and again when the office changes them', async () => {
  const next = phoneOf(driver);
  expect((await next()).operator).toMatchObject({ id: driver.id, name: 'Driver One' });
  expect((await next()).operator).toBeUndefined();
  await company.office.patch(`/operators/${driver.id}`, { name: 'Sam Okafor' });
  expect(await next()).toMatchObject({ reset: false, operator: { name: 'Sam Okafor' } });
});

test('a record that is deleted, or given to another driver, arrives as its id alone', async () => {
  const [next, colleague] = [phoneOf(driver), await company.signedInDriver()];
  const [deleted, moved] = [newTicket(), newTicket()];
  await driver.does('ticket.create', deleted);
  await driver.does('ticket.create', moved);
  await next();
  await backend.context.write(company.companyId, async (write) => {
    await write.sql.rows('delete from tickets where id = $1', [deleted.ticketId]);
    await write.sql.rows('update tickets set operator_id = $2 where id = $1', [
      moved.ticketId,
      colleague.id,
    ]);
    await publish(write, 'tickets', deleted.ticketId, { operatorId: driver.id });
    await publish(write, 'tickets', moved.ticketId, { operatorId: colleague.id });
  });
  const { changed, removed } = await next();
  expect([changed, removed]).toEqual([{}, { tickets: [deleted.ticketId, moved.ticketId] }]);
  expect(idsOf((await colleague.pull()).changed.tickets)).toEqual([moved.ticketId]);
});
