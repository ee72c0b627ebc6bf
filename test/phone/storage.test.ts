import { createMemoryDevice } from '../../dev/node/memoryDevice';
import { MINUTE } from '../../domain/time';
import { dayBegun, standInDepot, type TestPhone } from './depot';

const sizes = ({ hardware }: TestPhone) =>
  [...hardware.stored.values()].map(({ length }) => length);
const total = (numbers: number[]) => numbers.reduce((sum, each) => sum + each, 0);

test('one key write commits a change, photos and all', async () => {
  const { phone } = await dayBegun();
  await phone.set({ online: false });
  const photoIds = [await phone.takePhoto(), await phone.takePhoto()];
  const write = jest.spyOn(phone.device.storage, 'set');
  const ticketId = await phone.raiseTicket('Two photos', photoIds);
  expect(write).toHaveBeenCalledTimes(1);
  for (const id of [ticketId, ...photoIds]) expect(write.mock.calls[0][1]).toContain(id);
});

test('a queue and a copy of over 2 MB are kept in small values, and open whole', async () => {
  const { phone, restart, atOffice } = await dayBegun();
  await phone.set({ online: false });
  for (let count = 0; count < 600; count += 1) await phone.raiseTicket('x'.repeat(4000));
  expect(total(sizes(phone))).toBeGreaterThan(2_400_000);
  expect(Math.max(...sizes(phone))).toBeLessThan(20_000);

  const reopened = await restart(phone);
  expect(reopened.badge()).toBe(600);
  await reopened.set({ online: true });
  expect(atOffice().tickets.size).toBe(600);
  expect(Math.max(...sizes(phone))).toBeLessThan(250_000);
  await reopened.set({ online: false });
  expect((await restart(reopened)).records().tickets.size).toBe(600);
});

test('many pulls do not pile up keys', async () => {
  const { phone, office, task, pass, restart } = await dayBegun();
  for (let edit = 1; edit <= 350; edit += 1) {
    await office.editTask(task.id, { instructions: `Edit ${edit}` });
    await pass();
  }
  expect(phone.hardware.stored.size).toBeLessThan(110);
  await phone.set({ online: false });
  expect((await restart(phone)).records().tasks.get(task.id)!.instructions).toBe('Edit 350');
});

test('on a full phone an action is refused in words and changes nothing', async () => {
  const { phone, task, pass, atOffice } = await dayBegun();
  const notSaved = { code: 'not_saved', message: expect.stringContaining('storage is full') };
  await phone.set({ storageFull: true });
  await expect(phone.tasks.start(task.id)).rejects.toMatchObject(notSaved);
  await expect(phone.takePhoto()).rejects.toMatchObject(notSaved);
  expect([phone.records().tasks.get(task.id)!.status, phone.badge()]).toEqual(['assigned', 0]);

  await phone.set({ storageFull: false });
  await phone.tasks.start(task.id);
  await pass();
  expect(atOffice().tasks.get(task.id)!.status).toBe('en_route');
});

test('a full phone still shows the office’s changes, and stores them once it can', async () => {
  const { phone, office, vehicle, pass, restart } = await dayBegun();
  await phone.set({ storageFull: true });
  await office.addTask(vehicle);
  await pass();
  expect([phone.records().tasks.size, phone.status().trouble]).toEqual([2, 'phone_storage']);
  await phone.set({ storageFull: false });
  await pass(MINUTE);
  await phone.set({ online: false });
  expect((await restart(phone)).records().tasks.size).toBe(2);
});

test('a damaged copy is pulled again, and the queue beside it is kept', async () => {
  const { phone, restart, atOffice } = await dayBegun();
  await phone.set({ online: false });
  await phone.raiseTicket();
  for (const key of phone.hardware.stored.keys())
    if (/snapshot\/|^clock|^yardMode/.test(key)) phone.hardware.stored.set(key, '{"tas');
  const reopened = await restart(phone);
  await reopened.set({ online: true });
  expect([reopened.records().tasks.size, atOffice().tickets.size]).toEqual([1, 1]);
});

test('storage that cannot be read is reported, and opens at the next try', async () => {
  const { phone, restart, driver } = await dayBegun();
  jest.spyOn(phone.device.storage, 'keys').mockRejectedValueOnce(new Error('Locked'));
  const reopened = await restart(phone);
  const account = reopened.stores.account.getState;
  expect(account().storage).toEqual({ problem: expect.any(String) });
  expect(await reopened.open()).toBe(true);
  expect(account()).toMatchObject({ storage: 'open', operator: { id: driver.id } });
});

test('work saved by a newer release is left untouched', async () => {
  const { clock, startPhone } = await standInDepot();
  const memory = createMemoryDevice(clock);
  memory.hardware.stored.set('format', '3');
  const phone = await startPhone(memory);
  phone.now();
  expect(phone.stores.account.getState().storage).toEqual({
    problem: expect.stringContaining('Update the app'),
  });
  expect([...memory.hardware.stored]).toEqual([['format', '3']]);
});
