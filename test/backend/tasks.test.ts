import { randomUUID } from 'node:crypto';

import type { Task, Vehicle } from '../../domain/records';
import { asType, refusal } from '../support/apiClient';
import { change, type WireDriver } from '../support/wireDriver';
import { JPEG, LEEDS, photoOf, PNG, signatureFor } from './samples';
import { backendForTests, today, type Company } from './testBackend';

const backend = backendForTests();
let company: Company, driver: WireDriver, lorry: Vehicle, taskId: string;
beforeEach(async () => {
  company = await backend.addCompany();
  [driver, lorry] = [await company.signedInDriver(), await company.addVehicle()];
  await driver.scans(lorry, today('06:00'));
  taskId = (await company.addTask(lorry, LEEDS)).id;
});

const task = () => company.office.get<Task>(`/tasks/${taskId}`);
const edit = (fields: object) => company.office.patch<Task>(`/tasks/${taskId}`, fields);

async function complete(at = today('09:00')) {
  await driver.does('photo.add', photoOf('task', taskId), at);
  await driver.does('signature.add', signatureFor(taskId), at);
  await driver.does('task.complete', { taskId }, at);
}

describe('a task', () => {
  test('reaches its vehicle live, due from midnight where the company is', async () => {
    const phone = await backend.listen(driver.token);
    const added = await company.addTask(lorry, { scheduledDate: '2027-06-15' });
    expect(await phone.hears('task:upsert', { id: added.id })).toEqual(added);
    expect(added).toMatchObject({ source: 'office', status: 'assigned', dueFrom: today('23:00') });
  });

  test('moves forward through its states, and never back', async () => {
    await driver.does('task.start', { taskId });
    expect((await task()).status).toBe('en_route');
    await driver.does('task.arrive', { taskId });
    await driver.does('task.start', { taskId });
    expect((await task()).status).toBe('on_site');
    await complete();
    await driver.does('task.arrive', { taskId });
    expect(await task()).toMatchObject({
      status: 'completed',
      completedAt: today('09:00'),
      flags: [],
    });
  });

  test("edited on both sides keeps the office's address and the driver's outcome", async () => {
    const fields = { address: '2 Dock Street', instructions: "<b>Ring</b> 'first'; -- ٣" };
    await edit(fields);
    await complete();
    expect(await task()).toMatchObject({ ...fields, lat: null, status: 'completed', flags: [] });
    expect(
      await company.http.patch(`/v1/office/tasks/${taskId}`, { status: 'assigned' }),
    ).toMatchObject(refusal(400, /status/));
  });

  test('cancelled is removed at once, yet work already done stands', async () => {
    const phone = await backend.listen(driver.token);
    await company.office.post(`/tasks/${taskId}/cancel`);
    await phone.hears('task:cancel', { id: taskId, reason: 'cancelled' });
    await complete();
    expect(await task()).toMatchObject({ status: 'completed', flags: ['done_but_cancelled'] });
  });

  test('reassigned leaves one vehicle and reaches the other, yet work done stands', async () => {
    const [other, otherLorry] = [await company.signedInDriver(), await company.addVehicle()];
    await other.scans(otherLorry);
    const [from, to] = [await backend.listen(driver.token), await backend.listen(other.token)];

    await edit({ assignedVehicleId: otherLorry.id });

    await from.hears('task:cancel', { id: taskId, reason: 'reassigned' });
    await to.hears('task:upsert', { id: taskId, ...LEEDS });
    await complete();
    expect(await task()).toMatchObject({ finishedBy: driver.id, flags: ['done_but_reassigned'] });
  });

  test.each(['08:00', '10:00'])('completed at 09:00 outranks a failure at %s', async (time) => {
    const fail = () => driver.does('task.fail', { taskId, reason: 'Blocked' }, today(time));
    await fail();
    await complete();
    await fail();
    expect(await task()).toMatchObject({
      status: 'completed',
      failReason: null,
      finishedAt: today('09:00'),
      flags: ['finished_twice'],
    });
  });

  test.each([
    [false, ['proof_missing']],
    [true, []],
  ])(
    'completed with only a photo, no one on site: %s, has flags %j',
    async (noOneOnSite, flags) => {
      await driver.does('photo.add', photoOf('task', taskId));
      await driver.does('task.noOneOnSite', { taskId, noOneOnSite });
      await driver.does('task.complete', { taskId });
      expect(await task()).toMatchObject({ status: 'completed', flags });
    },
  );

  test("sent twice under the office's own id is added once", async () => {
    await expect(company.addTask(lorry, { id: taskId })).rejects.toThrow(
      'Another task has this id',
    );
  });
});

describe("a driver's own task", () => {
  const site = { customerName: 'Café Ørsted', address: '5 Große Straße', ...LEEDS };
  const newTask = () => ({
    taskId: randomUUID(),
    vehicleId: lorry.id,
    type: 'skip_exchange',
    ...site,
  });

  test('is suggested afterwards, whatever the case and accents, in its company only', async () => {
    await driver.does('task.create', newTask());
    const outsider = await (await backend.addCompany()).signedInDriver();
    const search = async (q: string, { http } = driver) =>
      (await http.get('/v1/addresses', { params: { q } })).data.items;

    expect(await search('STRASSE, cafe orsted')).toEqual([site]);
    expect(await search('c_f%')).toEqual([]);
    expect(await search('cafe', outsider)).toEqual([]);
  });

  test('is listed for the office in pages that miss and repeat nothing', async () => {
    const changes = Array.from({ length: 205 }, () =>
      change('task.create', newTask(), today('08:00')),
    );
    await driver.upload(changes);

    expect((await company.office.get('/tasks')).items).toHaveLength(200);
    const listed = await company.office.list('/tasks', { vehicleId: lorry.id, to: today('09:00') });
    expect(listed.map(({ id }) => id)).toEqual(changes.map(({ data }) => data.taskId).sort());
    expect(listed[0]).toMatchObject({ source: 'driver', ...site });
    await expect(company.office.get('/tasks', { cursor: lorry.id })).rejects.toThrow(/cursor/);
  });
});

describe('proof', () => {
  const sendFile = (photoId: string, file: Buffer, type = 'image/jpeg') =>
    driver.http.put(`/v1/photos/${photoId}/file`, file, asType(type));

  async function takePhoto() {
    const photo = photoOf('task', taskId);
    await driver.does('photo.add', photo);
    return photo.photoId;
  }

  test('a chip is matched in any spelling, and counted once', async () => {
    await edit({ type: 'bin_collection', expectedBinChips: ['00-ab-12'] });
    for (const [minute, chipCode] of ['\u000200AB12\r\n', '00 ab 12', 'AB12'].entries()) {
      await driver.does(
        'bin.scan',
        { scanId: randomUUID(), taskId, chipCode },
        today(`08:0${minute}`),
      );
    }
    expect(await company.office.list('/bin-scans', { taskId })).toMatchObject([
      { chipCode: '00AB12', matched: true },
      { chipCode: 'AB12', matched: false },
    ]);
  });

  test('a signature needs a name and a mark, and is nothing but a path', async () => {
    const faults = [
      { signerName: ' ' },
      { signerName: '\u200b' },
      { svgPath: 'M ' },
      { svgPath: 'M1 1L2 2"/><a' },
    ];
    for (const fault of faults) {
      const { error } = await driver.attempt('signature.add', {
        ...signatureFor(taskId),
        ...fault,
      });
      expect(error?.message).toContain(Object.keys(fault)[0]);
    }
  });

  test.each([
    ['image/jpeg', JPEG],
    ['image/png', PNG],
  ])('an %s photo comes back byte for byte, typed by its content', async (type, file) => {
    const photoId = await takePhoto();
    const remoteUrl = `/v1/office/photos/${photoId}/file`;
    expect(await company.http.get(remoteUrl)).toMatchObject(refusal(404, /not sent/));

    await sendFile(photoId, file);

    expect(await company.office.list('/photos', { parentId: taskId })).toMatchObject([
      { uploadState: 'uploaded', remoteUrl, ...LEEDS },
    ]);
    const { data, headers } = await company.http.get(remoteUrl, { responseType: 'arraybuffer' });
    expect(file.equals(data)).toBe(true);
    expect([headers['content-type'], headers['x-content-type-options']]).toEqual([type, 'nosniff']);
  });

  test('a file must be a picture, can be sent again, and cannot be swapped', async () => {
    const photoId = await takePhoto();
    expect(await sendFile(photoId, Buffer.from('<svg width="1" height="1"/>'))).toMatchObject(
      refusal(415, /JPEG or PNG/),
    );
    expect(await sendFile(photoId, JPEG, 'text/html')).toMatchObject(refusal(400, /image\/jpeg/));
    expect((await sendFile(photoId, JPEG)).status).toBe(200);
    expect((await sendFile(photoId, JPEG)).status).toBe(200);
    expect(await sendFile(photoId, PNG)).toMatchObject(refusal(409));
  });

  test('of two files sent at once one stands, and the phones learn of it', async () => {
    const photoId = await takePhoto();
    const { cursor } = await driver.pull();
    const answers = await Promise.all([JPEG, PNG].map((file) => sendFile(photoId, file)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await driver.pull(cursor)).changed.photos).toMatchObject([{ uploadState: 'uploaded' }]);
  });
});
