import { createHash } from 'node:crypto';

import { STRAY_CHIP } from '../../../dev/demo/company';
import { at, expect, test } from '../steps/test';

const CHIP = '00A1B2C3D4E5F601';

const digest = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
const around = (time: string) => expect.stringContaining(`T${time}`);

test('a whole day with no signal, and restarts along the way, reaches the office complete', async ({
  app,
  company,
  office,
  dispatcher,
}) => {
  test.slow();
  const { vehicle, workerTags } = company;
  const bins = await company.addTask(vehicle, {
    customerName: 'Elm Dental',
    type: 'bin_collection',
    expectedBinChips: [CHIP],
  });
  const skip = await company.addTask(vehicle, {
    customerName: 'Moor Farm',
    type: 'skip_collection',
  });
  const locked = await company.addTask(vehicle, { customerName: 'Canal Works' });
  await app.signIn();
  await app.readyToScan();
  await app.set({ offline: true });

  /** Each part of the day starts with the app having been killed, and ends with its work queued. */
  const from = (time: string, pending: number, work: () => Promise<void>) =>
    test.step(time, async () => {
      await app.reload();
      await app.advanceClockTo(at(time));
      await work();
      await expect(app.badge(`${pending} pending`)).toBeVisible();
    });

  await from('07:00', 1, async () => {
    await app.tapTag(vehicle);
    await app.placeWorker(workerTags[0]!, 1);
    await app.tap('Dismiss');
    await app.placeWorker(workerTags[0]!, null);
    await app.drive();
    await app.advanceClockTo(at('07:20'));
    await app.openTab('Map');
    await expect(app.figure('miles today')).toHaveText(/^[4-9]\.\d$/);
    await app.pullOver();
  });

  await from('08:00', 5, async () => {
    await app.arriveAt(bins);
    await app.card('Scan bin').click();
    await app.tap(/^Use Bin reader/);
    await app.readChip(CHIP);
    await app.readChip(STRAY_CHIP);
    await app.tap('Done');
    await app.photograph();
    await app.tap('Complete');
    await expect(app.choice('Done 1')).toBeVisible();
  });

  await from('09:00', 8, async () => {
    await app.arriveAt(skip);
    await app.photograph();
    await app.getSignature('Siân O’Neill');
  });

  await from('09:10', 12, async () => {
    await app.openTask(skip);
    await app.tap('Complete');
    await app.choice('Done 2').click();
    await app.openTask(skip);
    await app.card(/^Weigh/).click();
    for (const [kind, weight] of Object.entries({ Gross: '18400', Tare: '11200' })) {
      await app.choice(kind).click();
      await app.tap('Enter weight by hand');
      await app.field(`${kind} weight in kg`).fill(weight);
      await app.addPhoto();
      await app.tap('Save weight');
    }
    await expect(app.figure('net kg')).toHaveText('7,200');
    await app.tap('Back');
  });

  await from('11:00', 13, async () => {
    await app.openTab('Shift');
    await app.tap('Start break');
  });

  await from('11:30', 17, async () => {
    await app.openTab('Shift');
    await app.tap('End break');
    await app.openTab('Tasks');
    await app.openTask(locked);
    await app.tap('Raise a ticket about this task');
    await app.field('What happened?').fill('The yard is locked.');
    await app.addPhoto();
    await app.tap('Send ticket');
    await app.tap('Fail');
    await app.choice('Site closed').click();
    await app.tap('Fail task');
    await app.tap('New task');
    await app.field('Customer').fill('Roadside works');
    await app.field('Address').fill('Pontefract Lane');
    await app.tap('Save task');
  });

  await app.advanceClockTo(at('15:30'));
  await app.openTab('Shift');
  await app.tap('End shift');
  await app.confirmEndOfShift('48260');
  await expect(app.sheet('Shift ended')).toContainText(
    /2 tasks completed · 1 failed.*17 items queued/,
  );
  await app.reload();
  await app.advanceClockTo(at('18:00'));
  expect(await office.list('/sessions')).toEqual([]);
  const taken = await app.page.evaluate(async () => {
    const { photoFiles } = window.standInPhone.device;
    const ids = await photoFiles.list();
    return Promise.all(ids.map(async (id) => ({ id, jpeg: (await photoFiles.read(id))! })));
  });
  expect(new Set(taken.map(({ jpeg }) => digest(jpeg))).size).toBe(5);

  await app.set({ offline: false });

  await dispatcher.sees('/photos').toMatchObject(taken.map(() => ({ uploadState: 'uploaded' })));
  for (const { id, jpeg } of taken)
    expect(digest(await office.bytes(`/photos/${id}/file`))).toBe(digest(jpeg));
  await dispatcher
    .sees('/shifts')
    .toMatchObject([{ clockIn: around('07:00'), workedMinutes: 480 }]);
  await dispatcher
    .sees('/sessions')
    .toMatchObject([{ endAt: around('15:30'), endOdometer: 48_260 }]);
  await dispatcher.sees('/tasks').toMatchObject([
    { id: bins.id, status: 'completed', completedAt: around('08:0') },
    { id: skip.id, status: 'completed', completedAt: around('09:1') },
    { id: locked.id, status: 'failed', failReason: 'Site closed' },
    { customerName: 'Roadside works', source: 'driver' },
  ]);
  await dispatcher.sees('/bin-scans', { matched: true }).toMatchObject([{ chipCode: CHIP }]);
  await dispatcher.sees('/bin-scans', { matched: false }).toMatchObject([{ chipCode: STRAY_CHIP }]);
  await dispatcher
    .sees('/signatures')
    .toMatchObject([{ taskId: skip.id, signerName: 'Siân O’Neill' }]);
  await dispatcher.seesOne(`/tasks/${skip.id}/weights`).toMatchObject({ netKg: 7200 });
  await dispatcher.sees('/tickets').toMatchObject([{ taskId: locked.id, lat: expect.any(Number) }]);
  await dispatcher.sees('/proximity-events').toMatchObject([{ at: around('07:00') }]);
  await expect.poll(async () => (await dispatcher.track()).distanceM).toBeGreaterThan(6400);
  // The phone cannot know that its clock was left alone while the app was closed.
  const flags = await office.list<{ name: string }>('/flags');
  expect(flags.filter(({ name }) => name !== 'clock_unchecked')).toEqual([]);
});
