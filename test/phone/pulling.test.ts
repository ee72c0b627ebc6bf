import { holdsTasksOf, tasksListedAt } from '../../domain/holdings';
import { withRecords } from '../../domain/replay/recordSet';
import { tasksOfTheDay, workingDayOf } from '../../domain/tasks';
import { DAY, HOUR, MINUTE, toInstant } from '../../domain/time';
import type { SyncPage } from '../../domain/wire';
import { ApiFailure } from '../../services/api/api';
import { KEYS } from '../../services/store/format';
import type { createStandInServer } from '../standIn/standInServer';
import { dayBegun, listOf, standInDepot, type TestPhone } from './depot';

const hasTasksOf = (phone: TestPhone, { id }: { id: string }) =>
  holdsTasksOf(phone.records().holdings, id, phone.now());
const customersOn = (phone: TestPhone) =>
  listOf(phone.records().tasks).map(({ customerName }) => customerName);

/**
 * For a phone started after this, the next pull is a full copy in two pages, the tasks first. The
 * second page gets through only once the result is called.
 */
function cutNextCopyShort({ api }: ReturnType<typeof createStandInServer>, leftOutId: string) {
  const { pull } = api;
  let second: SyncPage | undefined;
  let hasSignal = false;
  api.pull = async (token, cursor) => {
    if (second && !hasSignal) throw new ApiFailure('unreachable');
    if (second) return cursor === 'half-way' ? second : pull(token, cursor);
    const whole = await pull(token, null);
    const { tasks, ...rest } = whole.changed;
    second = { ...whole, changed: rest, reset: false };
    const changed = { tasks: tasks!.filter(({ id }) => id !== leftOutId) };
    return { ...whole, changed, holdings: {}, cursor: 'half-way', more: true };
  };
  return () => (hasSignal = true);
}

test('in a small firm, any lorry has its tasks with no signal', async () => {
  const { office, signedIn, restart } = await standInDepot();
  const spare = await office.addVehicle();
  const task = await office.addTask(spare);
  const first = await signedIn();
  await first.set({ online: false });
  const phone = await restart(first, DAY);
  expect(await phone.tapTag(spare.nfcTagUid!)).toBeNull();
  expect([hasTasksOf(phone, spare), listOf(phone.records().tasks)]).toEqual([true, [task]]);
});

test('tasks that were fetched for days gone by are not passed off as today’s', async () => {
  const { vehicle, signedIn, restart } = await standInDepot();
  const phone = await signedIn();
  await phone.set({ online: false });
  expect(hasTasksOf(await restart(phone, 2 * DAY), vehicle)).toBe(false);
});

describe('in a large firm', () => {
  async function largeFirm() {
    const depot = await standInDepot();
    const vehicles = [depot.vehicle];
    while (vehicles.length < 21) vehicles.push(await depot.office.addVehicle());
    for (const [index, vehicle] of vehicles.entries())
      await depot.office.addTask(vehicle, { customerName: `Customer ${index + 1}` });
    return { ...depot, last: vehicles[20], phone: await depot.signedIn() };
  }

  test('the 21st lorry clocks in with no signal, and its tasks load with signal', async () => {
    const { phone, last } = await largeFirm();
    await phone.set({ online: false });
    expect(await phone.tapTag(last.nfcTagUid!)).toBeNull();
    expect([hasTasksOf(phone, last), phone.records().tasks.size]).toEqual([false, 20]);
    await phone.set({ online: true });
    expect([hasTasksOf(phone, last), phone.records().tasks.size]).toEqual([true, 21]);
  });

  test('a planned lorry takes the place of another', async () => {
    const { phone, last, office, driver, pass, restart } = await largeFirm();
    await office.changeAccount(driver.id, { plannedVehicleId: last.id });
    await pass();
    await phone.set({ online: false });
    const reopened = await restart(phone);
    expect(hasTasksOf(reopened, last)).toBe(true);
    expect(customersOn(reopened).slice(18)).toEqual(['Customer 19', 'Customer 21']);
  });
});

test('a full copy that is cut short hides nothing, and goes on from its last page', async () => {
  const { phone, server, office, vehicle, task, restart, pass } = await dayBegun();
  await phone.close();
  await office.addTask(vehicle, { customerName: 'Wharf Café' });
  const signalReturns = cutNextCopyShort(server, task.id);

  const reopened = await restart(await restart(phone));
  expect(customersOn(reopened)).toEqual([task.customerName, 'Wharf Café']);
  expect(reopened.workday().session).not.toBeNull();

  signalReturns();
  await pass(MINUTE);
  expect(customersOn(reopened)).toEqual(['Wharf Café']);
  const stored = [...phone.hardware.stored].filter(([key]) => key.includes('/snapshot'));
  expect(stored.join()).not.toContain(task.id);
  await reopened.set({ online: false });
  const offline = await restart(reopened);
  expect([customersOn(offline), offline.workday().vehicle?.id]).toEqual([
    ['Wharf Café'],
    vehicle.id,
  ]);
});

test.each(['{}', '{"tas', '{"tasks":[7]}'])(
  'a part that reads %s costs only itself, until the next pull',
  async (damage) => {
    const { phone, office, vehicle, task, pass, restart } = await dayBegun();
    await office.addTask(vehicle, { customerName: 'Wharf Café' });
    await pass();
    await phone.set({ online: false });
    for (const [key, value] of phone.hardware.stored)
      if (key.includes('/snapshot/') && value.includes('Wharf'))
        phone.hardware.stored.set(key, damage);

    const reopened = await restart(phone);
    expect([customersOn(reopened), hasTasksOf(reopened, vehicle)]).toEqual([
      [task.customerName],
      false,
    ]);
    expect(reopened.workday().session).not.toBeNull();
    await reopened.set({ online: true });
    expect([customersOn(reopened).length, hasTasksOf(reopened, vehicle)]).toEqual([2, true]);
  },
);

test('tasks that change again and again do not pile up in storage', async () => {
  const { phone, server, task, pass } = await dayBegun();
  const storedSize = () => [...phone.hardware.stored.values()].join().length;
  async function officeReorders(sortOrder: number) {
    const tasks = Array.from({ length: 1000 }, (_, id) => ({ ...task, id: `${id}`, sortOrder }));
    server.tables.replace(withRecords(server.tables.records, [{ tasks }]));
    await pass(3 * MINUTE);
    expect(phone.records().tasks.get('999')?.sortOrder).toBe(sortOrder);
  }
  await officeReorders(0);
  const oneCopy = storedSize();
  for (let sortOrder = 1; sortOrder <= 4; sortOrder += 1) {
    await officeReorders(sortOrder);
    expect(storedSize()).toBeLessThan(2.5 * oneCopy);
  }
});

test.each(['{}', '{"las', null])(
  'a manifest that reads %s costs no record, and the driver is told',
  async (damage) => {
    const { phone, driver, vehicle, task, restart } = await dayBegun();
    await phone.set({ online: false });
    const [{ storage }, key] = [phone.device, KEYS.of(driver.id).snapshot];
    await (damage ? storage.set(key, damage) : storage.remove(key));

    const reopened = await restart(phone);
    const { workday, day } = reopened.records();
    expect(workday).toMatchObject({ session: {}, vehicle: { nfcTagUid: vehicle.nfcTagUid } });
    expect(tasksOfTheDay(reopened.records(), workingDayOf(workday, day)!).open).toEqual([task]);
    expect(reopened.toast()).toContain('damaged');
    await reopened.set({ online: true });
    expect((await restart(reopened)).toast()).toBeUndefined();
  },
);

test('a copy that 1.0 stored is shown, and replaced at the first pull', async () => {
  const { phone, driver, vehicle, server, restart } = await dayBegun();
  await phone.set({ online: false });
  const [{ stored }, key] = [phone.hardware, KEYS.of(driver.id).snapshot];
  const { lastPull, parts, additions } = JSON.parse(stored.get(key)!);
  stored.set(key, JSON.stringify({ lastPull, parts, additions }));
  const pull = jest.spyOn(server.api, 'pull');

  const reopened = await restart(phone);
  expect([hasTasksOf(reopened, vehicle), reopened.toast()]).toEqual([true, undefined]);
  await reopened.set({ online: true });
  expect(pull).toHaveBeenNthCalledWith(1, expect.any(String), null);
});

test('standby tasks keep their own age while a vehicle is held', async () => {
  const { office, vehicle, atWork, pass, clock } = await standInDepot();
  const [spare, atSignIn] = [await office.addVehicle(), toInstant(clock.now())];
  const phone = await atWork();
  await pass(HOUR);
  const ages = [vehicle, spare].map(({ id }) => tasksListedAt(phone.records().holdings, id));
  expect(ages).toEqual([toInstant(clock.now()), atSignIn]);
});

test('an event that echoes the phone’s own upload costs no second pull', async () => {
  const { phone, server, office, task, pass } = await dayBegun();
  server.trouble = { delay: (name) => (name === 'sendChanges' ? 50 : 0) };
  server.requests.length = 0;
  await phone.tasks.start(task.id).then(() => pass());
  await office.editTask(task.id, { instructions: 'Side gate' });
  await pass(1000);
  expect(server.requests).toEqual(['sendChanges', 'pull']);
  expect(phone.records().tasks.get(task.id)).toMatchObject({
    status: 'en_route',
    instructions: 'Side gate',
  });
});

test('the age of the vehicle list outlives a restart', async () => {
  const { phone, clock, restart } = await dayBegun();
  const pulledAt = toInstant(clock.now());
  await phone.set({ online: false });
  expect((await restart(phone, 30 * MINUTE)).records().holdings.vehiclesAt).toBe(pulledAt);
});

test('with no screen the app opens no socket, until it comes to the front', async () => {
  const { phone, server, restart } = await dayBegun();
  const connect = jest.spyOn(server.realtime, 'connect');
  await phone.set({ headless: true });
  const reopened = await restart(phone);
  expect(connect).not.toHaveBeenCalled();
  await reopened.set({ headless: false });
  await reopened.comeToFront();
  expect(connect).toHaveBeenCalledTimes(1);
});
