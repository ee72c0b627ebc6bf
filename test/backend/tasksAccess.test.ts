import { randomUUID } from 'node:crypto';

import { DAY, HOUR } from '../../domain/time';
import { asType } from '../support/apiClient';
import { change } from '../support/wireDriver';
import { oneTask } from './oneTask';
import { JPEG, photoOf, signatureFor } from './samples';
import { backendForTests, today } from './testBackend';

const backend = backendForTests();

test("a driver can neither change a colleague's task nor fetch its photo", async () => {
  const { company, driver, lorry, taskId, atWork } = await oneTask(backend);
  const photo = photoOf('task', taskId);
  const file = `/v1/photos/${photo.photoId}/file`;
  await driver.does('photo.add', photo);
  await driver.http.put(file, JPEG, asType('image/jpeg'));
  const site = { type: 'bin_collection', customerName: 'Mill', address: '1 Mill Street' };
  const work = Object.entries({
    'task.create': { taskId: randomUUID(), vehicleId: lorry.id, ...site },
    'task.start': { taskId },
    'task.noOneOnSite': { taskId, noOneOnSite: true },
    'task.fail': { taskId, reason: 'No access' },
    'bin.scan': { scanId: randomUUID(), taskId, chipCode: 'A1' },
    'photo.add': photoOf('task', taskId),
    'signature.add': signatureFor(taskId),
  }).map(([type, data]) => change(type, data, today('09:00')));

  const inAnotherLorry = (await atWork()).driver;
  for (const colleague of [await company.signedInDriver(), inAnotherLorry]) {
    const results = await colleague.upload(work);
    expect(results.map(({ error }) => error?.code)).toEqual(work.map(() => 'not_found'));
    expect((await colleague.http.get(file)).status).toBe(404);
  }

  await inAnotherLorry.scans(lorry);
  expect((await inAnotherLorry.http.get(file)).status).toBe(200);
  const removal = await inAnotherLorry.attempt('photo.remove', { taskId, photoId: photo.photoId });
  expect(removal.status).toBe('refused');
});

test('a task is theirs for 24 h after they leave its vehicle, however late the upload', async () => {
  const { company, driver, lorry, scan, taskId } = await oneTask(backend);
  await driver.does('session.end', { sessionId: scan.sessionId });
  const [soonAfter, longAfter] = [backend.instant(23 * HOUR), backend.instant(25 * HOUR)];
  backend.advance(3 * DAY);
  const newer = await company.addTask(lorry);

  const results = await driver.upload([
    change('task.start', { taskId }, soonAfter),
    change('task.arrive', { taskId }, longAfter),
    change('task.start', { taskId: newer.id }, today('09:00')),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['applied', 'refused', 'refused']);
});

test('work from a token that was cut off is taken, but replaces no outcome', async () => {
  const { driver, office, taskId, task, complete } = await oneTask(backend);
  await office.patch(`/operators/${driver.id}`, { active: false });
  await driver.does('task.fail', { taskId, reason: 'No access' }, today('09:00'));
  await complete(today('10:00'));
  expect(await task()).toMatchObject({
    status: 'failed',
    flags: ['after_cut_off', 'finished_twice', 'outcome_not_applied'],
    steps: [{ type: 'fail' }, { type: 'complete' }],
  });
});

test("a token that was cut off gains nothing by scanning a colleague's lorry", async () => {
  const { company, office, lorry, taskId } = await oneTask(backend);
  const leaver = await company.signedInDriver();
  await office.patch(`/operators/${leaver.id}`, { active: false });
  backend.advance(HOUR);
  await leaver.scans(lorry);
  expect((await leaver.attempt('task.fail', { taskId, reason: 'No' })).status).toBe('refused');
});

test.each([
  ['parked', '18:00'],
  ['held', '05:00'],
  ['held', '07:00'],
])("a deactivated driver's scan of a %s lorry, dated %s, fails no task", async (state, time) => {
  const { company, office, ...day } = await oneTask(backend);
  const lorry = state === 'held' ? day.lorry : await company.addVehicle();
  const { id: taskId } = await company.addTask(lorry);
  const leaver = await company.signedInDriver();
  await office.patch(`/operators/${leaver.id}`, { active: false });
  await leaver.scans(lorry, today(time));
  await leaver.does('task.fail', { taskId, reason: 'No' });
  expect(await office.get(`/tasks/${taskId}`)).toMatchObject({
    status: 'assigned',
    flags: ['after_cut_off', 'outcome_not_applied'],
    steps: [{ type: 'fail' }],
  });
});

test('a takeover and a task done offline stand, though the password was reset since', async () => {
  const { company, office, lorry, task, complete } = await oneTask(backend);
  const relief = await company.signedInDriver();
  await office.patch(`/operators/${relief.id}`, { password: randomUUID() });
  await relief.scans(lorry, today('10:00'));
  await complete(today('11:00'), {}, relief);
  expect(await task()).toMatchObject({ status: 'completed', flags: ['after_cut_off'] });
});

test('queued work still lands after the office corrects its vehicle and its driver', async () => {
  const { company, office, scan, task, complete } = await oneTask(backend);
  const [lorry, driver] = [await company.addVehicle(), await company.signedInDriver()];
  await office.patch(`/sessions/${scan.sessionId}`, { reason: 'Wrong tag', vehicleId: lorry.id });
  await office.patch(`/shifts/${scan.shiftId}`, { reason: 'Wrong phone', operatorId: driver.id });
  await complete(today('09:00'));
  expect(await task()).toMatchObject({ status: 'completed', flags: [] });
});

test("a signature over another driver's is flagged", async () => {
  const { company, lorry, taskId, task, complete } = await oneTask(backend);
  const night = await company.signedInDriver();
  await night.scans(lorry, today('01:00'));
  await complete(today('08:00'));
  await night.does('signature.add', signatureFor(taskId));
  expect((await task()).flags).toEqual(['signed_again']);
});
