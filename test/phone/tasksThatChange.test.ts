import { isMatched, photosOf, scansOf, tasksOfTheDay, workingDayOf } from '../../domain/tasks';
import { MINUTE, SECOND } from '../../domain/time';
import { STROKES, YARD } from '../standIn/samples';
import { dayBegun, listOf, type TestPhone } from './depot';

const TOMORROW = { scheduledDate: '2027-01-12', dueFrom: '2027-01-12T00:00:00.000Z' };

function listOn({ records }: TestPhone) {
  return tasksOfTheDay(records(), workingDayOf(records().workday, records().day));
}
const marksOn = (phone: TestPhone) => phone.stores.taskMarks.getState().marks;
const chimesOf = (phone: TestPhone) => phone.hardware.alerts.filter((kind) => kind === 'chime');

async function proofTaken() {
  const day = await dayBegun();
  const { phone, task } = day;
  await phone.tasks.start(task.id);
  await phone.tasks.arrive(task.id);
  await phone.tasks.markNoOneOnSite(task.id, true);
  await phone.proof.addPhoto(task.id, await phone.takePhoto());
  await day.pass(SECOND);
  return { ...day, shown: () => phone.records().tasks.get(task.id)! };
}

describe('after the proof is taken', () => {
  test('the next driver cannot complete a reassigned task with it, but the first can', async () => {
    const { phone, office, task, signedIn, pass, restart, atOffice } = await proofTaken();
    const lorry = await office.addVehicle();
    await office.editTask(task.id, { assignedVehicleId: lorry.id });
    const next = await signedIn(await office.addDriver());
    await next.tapTag(lorry.nfcTagUid);
    await pass();

    expect(listOn(next).open).toMatchObject([{ status: 'assigned', noOneOnSite: false }]);
    await expect(next.tasks.complete(task.id)).rejects.toThrow(/photo and get a signature/);
    const first = await restart(phone);
    expect(listOn(first).open).toMatchObject([{ status: 'on_site' }]);
    await first.tasks.complete(task.id);
    await pass();
    expect(atOffice().tasks.get(task.id)).toMatchObject({ status: 'completed', attempt: 1 });
  });

  test('a postponed task is announced, and starts afresh on its day', async () => {
    const { phone, office, task, pass, shown } = await proofTaken();
    await office.editTask(task.id, TOMORROW);
    await pass();
    expect([phone.toast(), listOn(phone).open, chimesOf(phone)]).toMatchObject([
      'The office moved Aire Valley Joinery to a later day.',
      [{ attempt: 1 }],
      ['chime'],
    ]);

    await office.editTask(task.id, { scheduledDate: null, dueFrom: null });
    await pass();
    expect(shown().status).toBe('assigned');
    await expect(phone.tasks.complete(task.id)).rejects.toThrow(/photo and get a signature/);
  });

  test('a cancelled task stays on the list, across a restart, until it is completed', async () => {
    const { office, task, pass, restart, atOffice, ...day } = await proofTaken();
    await office.cancelTask(task.id);
    await pass();
    const phone = await restart(day.phone);
    expect(listOn(phone).open).toMatchObject([{ id: task.id }]);
    await phone.tasks.complete(task.id);
    await pass();
    expect([listOn(phone).open, atOffice().tasks.get(task.id)!.status]).toEqual([[], 'completed']);
  });

  test('a signature takes the place of “No one on site”', async () => {
    const { phone, task, shown } = await proofTaken();
    await phone.proof.addSignature(task.id, 'Dana', STROKES);
    expect(shown().noOneOnSite).toBe(false);
    await expect(phone.tasks.markNoOneOnSite(task.id, true)).rejects.toThrow('Dana has signed');
  });

  test('a photo can be removed, and then no longer counts', async () => {
    const { phone, task, shown, pass } = await proofTaken();
    await phone.proof.removePhoto(task.id, photosOf(phone.records(), shown())[0].id);
    await pass();
    await expect(phone.tasks.complete(task.id)).rejects.toThrow('take at least one photo');
    expect(phone.badge()).toBe(0);
  });
});

test('an added or changed task chimes, and is marked until opened, across a restart', async () => {
  const { office, vehicle, task, pass, restart, ...day } = await dayBegun();
  await office.editTask(task.id, { sortOrder: 7 });
  await day.phone.tasks.create({ ...task, orderRef: '' });
  await pass();
  expect([marksOn(day.phone), chimesOf(day.phone)]).toEqual([{}, []]);

  await day.phone.set({ online: false });
  const added = await office.addTask(vehicle, { customerName: 'Moor Farm' });
  await office.editTask(task.id, { instructions: 'Back gate' });
  await day.phone.set({ online: true });
  expect([day.phone.toast(), chimesOf(day.phone)]).toEqual([
    'The office changed Aire Valley Joinery. The office added Moor Farm.',
    ['chime'],
  ]);

  const phone = await restart(day.phone);
  expect(marksOn(phone)).toEqual({ [added.id]: 'new', [task.id]: 'changed' });
  const close = phone.taskMarks.open(task.id);
  close();
  expect(marksOn(await restart(phone))).toEqual({ [added.id]: 'new' });
});

test('a task that another driver finishes does not leave the list in silence', async () => {
  const { phone, office, task, atWork, pass } = await dayBegun();
  await phone.set({ online: false });
  await phone.tasks.fail(task.id, 'No access');
  await pass(5 * MINUTE);
  const relief = await atWork(await office.addDriver());
  await phone.set({ online: true });
  await pass(3 * MINUTE);
  expect(relief.toast()).toBe('Another driver finished Aire Valley Joinery.');
});

test('a step carries the position, unless that is over 2 min old', async () => {
  const { phone, task, server, pass } = await dayBegun();
  await phone.drive(5 * SECOND, { kmh: 0 });
  await phone.tasks.start(task.id);
  await pass(3 * MINUTE);
  await phone.tasks.fail(task.id, 'No access');
  await pass();
  const steps = listOf(server.tables.applied).filter(({ type }) => type.startsWith('task.'));
  expect(steps).toMatchObject([{ data: YARD }, { data: { lat: null, lng: null } }]);
});

describe('a round of bins', () => {
  async function roundBegun() {
    const day = await dayBegun();
    const stop = (sortOrder: number, expectedBinChips: string[]) =>
      day.office.addTask(day.vehicle, { type: 'bin_collection', sortOrder, expectedBinChips });
    const stops = [await stop(10, ['A1']), await stop(20, ['B1', 'B2'])];
    await day.pass();
    return { ...day, stops, shown: (id: string) => day.phone.records().tasks.get(id)! };
  }

  test('a chip finds its task and marks the arrival, and stops keep their numbers', async () => {
    const { phone, stops, shown } = await roundBegun();
    const { taskId } = await phone.proof.scanBinOnRound('a-1');
    expect(shown(taskId)).toMatchObject({ id: stops[0].id, status: 'on_site' });
    await phone.proof.addPhoto(taskId, await phone.takePhoto());
    await phone.tasks.complete(taskId);

    const { open, stopNumbers } = listOn(phone);
    expect(open.map(({ id }) => stopNumbers.get(id))).toEqual([2, 3]);
    await expect(phone.proof.scanBinOnRound('A1')).rejects.toThrow('already finished');
    await expect(phone.proof.scanBinOnRound('C1')).rejects.toThrow('None of today’s tasks');
  });

  test('scans follow the office’s list of chips, and one can be removed and read again', async () => {
    const { phone, office, stops, shown, pass } = await roundBegun();
    const { id } = stops[1];
    const scans = () => scansOf(phone.records(), shown(id));
    await phone.set({ online: false });
    for (const chip of ['B1', 'B2']) await phone.proof.scanBin(id, chip);
    await office.editTask(id, { expectedBinChips: ['B2'] });
    await phone.set({ online: true });
    expect(scans().map((scan) => isMatched(shown(id), scan))).toEqual([false, true]);

    await phone.proof.removeScan(id, scans()[1].id);
    await pass();
    expect(scans()).toMatchObject([{ chipCode: 'B1' }]);
    expect(await phone.proof.scanBin(id, 'B2')).toMatchObject({ isRepeat: false });
  });
});

test('offline too, the house number that was typed is offered first', async () => {
  const { phone, office, vehicle, pass } = await dayBegun();
  for (const number of [7, 6, 5, 4, 3, 2, 1])
    await office.addTask(vehicle, { address: `${number} Mill Street, Leeds LS10` });
  await pass();
  await phone.set({ online: false });
  const typed = '1 Mill Street, Leeds LS10';
  expect((await phone.findAddresses(typed))[0].address).toBe(typed);
});
