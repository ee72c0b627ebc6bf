import { randomUUID } from 'node:crypto';

import { asType, refusal } from '../support/apiClient';
import { oneTask } from './oneTask';
import { JPEG, LEEDS, photoOf, signatureFor } from './samples';
import { backendForTests, today } from './testBackend';

const backend = backendForTests();
const TOMORROW = '2027-06-15';
const YORK = { lat: 53.959, lng: -1.0815 };

describe('another attempt', () => {
  test.each(['reassigned', 'postponed'])('%s, a task needs its own proof', async (how) => {
    const { driver, office, taskId, task, edit, atWork } = await oneTask(backend);
    await driver.does('task.arrive', { taskId });
    await driver.does('task.noOneOnSite', { taskId, noOneOnSite: true });
    await driver.does('photo.add', photoOf('task', taskId));
    const next = how === 'reassigned' ? await atWork() : null;

    await edit(next ? { assignedVehicleId: next.lorry.id } : { scheduledDate: TOMORROW });

    expect(await task()).toMatchObject({
      status: 'assigned',
      noOneOnSite: false,
      attempt: 2,
      earlierAttempts: [{ status: 'on_site', noOneOnSite: true }],
    });
    await (next?.driver ?? driver).does('task.complete', { taskId });
    expect((await task()).flags).toEqual(['proof_missing']);
    expect(await office.list('/photos', { parentId: taskId })).toMatchObject([{ attempt: 1 }]);
  });

  test('does not begin when a task is dated today, brought forward or reworded', async () => {
    const { driver, taskId, edit } = await oneTask(backend);
    await driver.does('task.arrive', { taskId });
    for (const scheduledDate of ['2027-06-14', '2027-06-10', '2027-06-14', null]) {
      expect(await edit({ scheduledDate, instructions: 'Ring first' })).toMatchObject({
        status: 'on_site',
        attempt: 1,
      });
    }
  });

  test.each([
    ['names its attempt', { attempt: 1 }],
    ['is from the first release', {}],
  ])('is untouched by late work that %s, short of completing', async (_, named) => {
    const { driver, taskId, task, edit, atWork, complete } = await oneTask(backend);
    await edit({ assignedVehicleId: (await atWork()).lorry.id });

    await driver.does('task.noOneOnSite', { taskId, noOneOnSite: true, ...named });
    await driver.does('task.fail', { taskId, reason: 'No access', ...named });
    expect(await task()).toMatchObject({
      status: 'assigned',
      noOneOnSite: false,
      earlierAttempts: [{ status: 'failed', failReason: 'No access' }],
    });

    await complete(undefined, named);
    expect(await task()).toMatchObject({
      status: 'completed',
      attempt: 1,
      noOneOnSite: false,
      flags: ['done_but_reassigned'],
    });
  });

  test('is not needed when a postponed task was done with no signal', async () => {
    const { task, edit, complete } = await oneTask(backend);
    await edit({ scheduledDate: TOMORROW });
    await complete(undefined, { attempt: 1 });
    expect(await task()).toMatchObject({ status: 'completed', flags: ['earlier_attempt'] });
  });

  test('at a failed task takes a reopen, which a plain move names', async () => {
    const { company, driver, taskId, task, reopen, atWork, complete } = await oneTask(backend);
    const next = await atWork();
    const plan = { assignedVehicleId: next.lorry.id, scheduledDate: TOMORROW };
    const path = `/v1/office/tasks/${taskId}`;
    expect(await company.http.post(`${path}/reopen`)).toMatchObject(refusal(409, /still open/));
    await driver.does('task.fail', { taskId, reason: 'No access', ...YORK }, today('09:00'));

    for (const [field, value] of Object.entries(plan)) {
      const answer = await company.http.patch(path, { [field]: value });
      expect(answer).toMatchObject(refusal(409, /failed.*\/reopen/));
    }
    const phone = await backend.listen(next.driver.token);
    expect(await reopen(plan)).toMatchObject({ ...plan, status: 'assigned', failReason: null });
    await phone.hears('task:upsert', { id: taskId });

    await complete(undefined, {}, next.driver);
    expect(await task()).toMatchObject({
      flags: [],
      steps: [
        { type: 'fail', attempt: 1, operatorId: driver.id, failReason: 'No access' },
        { type: 'complete', attempt: 2, operatorId: next.driver.id },
      ],
    });
  });

  test('that the office asked for is not undone by the first being completed again', async () => {
    const { driver, taskId, task, reopen, complete } = await oneTask(backend);
    await complete(today('09:00'));
    await reopen();
    await driver.does('task.complete', { taskId }, today('09:05'));
    expect(await task()).toMatchObject({ status: 'assigned', flags: ['earlier_attempt'] });
  });

  test.each([
    [1, 2],
    [2, 1],
  ])('that is completed outranks the first, arriving as %i then %i', async (...attempts) => {
    const { task, edit, complete } = await oneTask(backend);
    await edit({ scheduledDate: TOMORROW });
    for (const attempt of attempts)
      await complete(today(attempt === 1 ? '11:00' : '10:00'), { attempt });
    expect(await task()).toMatchObject({ attempt: 2, completedAt: today('10:00') });
  });

  test('brings back a cancelled task', async () => {
    const { office, taskId, reopen } = await oneTask(backend);
    await office.post(`/tasks/${taskId}/cancel`);
    expect(await reopen()).toMatchObject({ status: 'assigned', cancelledAt: null });
  });
});

describe('attendance', () => {
  test('keeps the time, place and distance of each step, for the office alone', async () => {
    const { driver, office, taskId } = await oneTask(backend, { type: 'bin_collection' });
    const gate = { ...LEEDS, lat: LEEDS.lat + 0.001 };
    await driver.does('task.start', { taskId, ...YORK }, today('08:00'));
    await driver.does('task.arrive', { taskId, lat: 0, lng: 0 }, today('08:40'));
    await driver.does('task.fail', { taskId, reason: 'No access', ...gate }, today('08:45'));

    const [{ steps, flags }] = await office.list('/tasks');
    expect(steps).toMatchObject([
      { type: 'start', at: today('08:00'), operatorId: driver.id, ...YORK },
      { type: 'arrive', lat: null, lng: null, distanceM: null },
      { type: 'fail', at: today('08:45'), ...gate, distanceM: 111 },
    ]);
    expect([Math.round(steps[0].distanceM / 1000), flags]).toEqual([36, []]);
    expect(JSON.stringify(await driver.pull())).not.toContain(String(YORK.lng));
  });

  test('flags a Leeds job that was failed from York', async () => {
    const { driver, taskId, task } = await oneTask(backend);
    await driver.does('task.fail', { taskId, reason: 'No access', ...YORK });
    expect(await task()).toMatchObject({ status: 'failed', flags: ['far_from_site'] });
  });

  test('follows a pin that is added or corrected afterwards', async () => {
    const { driver, taskId, task, edit } = await oneTask(backend, { lat: null, lng: null });
    await driver.does('task.fail', { taskId, reason: 'No access', ...YORK });
    expect((await edit(LEEDS)).flags).toEqual(['far_from_site']);
    await edit(YORK);
    expect(await task()).toMatchObject({ flags: [], steps: [{ distanceM: 0 }] });
  });

  test.each([
    [{ lat: null, lng: null }, ['no_position']],
    [{}, []],
  ])('of a failure placed at %j has the flags %j', async (place, flags) => {
    const { driver, taskId, task } = await oneTask(backend);
    await driver.does('task.fail', { taskId, reason: 'No access', ...place });
    expect((await task()).flags).toEqual(flags);
  });
});

describe('proof', () => {
  const scanOf = (taskId: string, chipCode: string) => ({ scanId: randomUUID(), taskId, chipCode });

  test('that arrives after the completion clears its flag', async () => {
    const { driver, taskId, task } = await oneTask(backend);
    await driver.does('task.complete', { taskId });
    await driver.does('photo.add', photoOf('task', taskId));
    expect((await task()).flags).toEqual(['proof_missing']);
    await driver.does('signature.add', signatureFor(taskId));
    expect((await task()).flags).toEqual([]);
  });

  test('never says both that someone signed and that no one was there', async () => {
    const { driver, taskId, task } = await oneTask(backend);
    await driver.does('task.noOneOnSite', { taskId, noOneOnSite: true });
    await driver.does('signature.add', signatureFor(taskId));
    expect((await task()).noOneOnSite).toBe(false);
    await driver.does('task.noOneOnSite', { taskId, noOneOnSite: true });
    expect((await task()).noOneOnSite).toBe(false);
  });

  test('follows the expected chips until the task is finished', async () => {
    const { driver, office, taskId, edit, complete } = await oneTask(backend, {
      expectedBinChips: ['A1'],
    });
    const matched = async () =>
      (await office.list('/bin-scans', { taskId, matched: true })).map(({ chipCode }) => chipCode);
    for (const chip of ['A1', 'B2']) await driver.does('bin.scan', scanOf(taskId, chip));
    await edit({ expectedBinChips: ['B2', 'C3'] });
    expect(await matched()).toEqual(['B2']);
    await complete();
    await edit({ expectedBinChips: ['A1'] });
    expect(await matched()).toEqual(['B2']);
  });

  test('can be taken back until then, and a chip scanned again', async () => {
    const { driver, office, taskId, complete } = await oneTask(backend);
    const [first, second] = [scanOf(taskId, 'A1'), scanOf(taskId, 'A1')];
    await driver.does('bin.scan', first);
    await driver.does('bin.remove', { taskId, scanId: first.scanId });
    await driver.does('bin.scan', second);
    await complete();

    const late = await driver.attempt('bin.remove', { taskId, scanId: second.scanId });
    expect(late.error?.message).toContain('finished');
    expect(await office.list('/bin-scans')).toMatchObject([{ id: second.scanId }]);
    expect(await office.list('/bin-scans', { removed: true })).toMatchObject([
      { id: first.scanId },
    ]);
  });

  test('does not include a removed photo, whose file is dropped even if it comes later', async () => {
    const { company, driver, office, taskId, task } = await oneTask(backend, {
      type: 'bin_collection',
    });
    const photo = photoOf('task', taskId);
    const file = `/photos/${photo.photoId}/file`;
    await driver.does('photo.add', photo);
    await driver.does('photo.remove', { taskId, photoId: photo.photoId });
    await driver.does('task.complete', { taskId });

    expect(await driver.http.put(`/v1${file}`, JPEG, asType('image/jpeg'))).toMatchObject({
      status: 200,
      data: { uploadState: 'deleted', remoteUrl: null },
    });
    expect(await company.http.get(`/v1/office${file}`)).toMatchObject(refusal(404, /deleted/));
    expect([await office.list('/photos'), (await task()).flags]).toEqual([[], ['proof_missing']]);
  });

  test('from a reader on the wrong layout is refused, unless a phone has already recorded it', async () => {
    const { driver, taskId } = await oneTask(backend);
    const { error } = await driver.attempt('bin.scan', scanOf(taskId, 'àà&é"(-è_ç'));
    expect(error?.message).toContain('keyboard layout');
    await driver.does('bin.scan', scanOf(taskId, 'ÀÀÉÈÇ'));
  });
});
