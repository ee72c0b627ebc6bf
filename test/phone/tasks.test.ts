import { isOpen } from '../../domain/tasks';
import { SECOND } from '../../domain/time';
import { STROKES, YARD } from '../standIn/samples';
import { dayBegun, listOf } from './depot';

async function onSite(fields = {}) {
  const day = await dayBegun();
  const { phone, office, task } = day;
  await office.editTask(task.id, fields);
  await day.pass();
  await phone.tasks.start(task.id);
  await phone.tasks.arrive(task.id);
  return {
    ...day,
    shown: () => phone.records().tasks.get(task.id)!,
    complete: () => phone.tasks.complete(task.id),
    photograph: async () => phone.proof.addPhoto(task.id, await phone.takePhoto()),
  };
}

describe('steps', () => {
  test('go in order, and a double tap counts once', async () => {
    const { phone, task, server, pass } = await dayBegun();
    const { start, arrive, complete } = phone.tasks;
    await phone.proof.addPhoto(task.id, await phone.takePhoto());
    await phone.proof.addSignature(task.id, 'Site manager', STROKES);
    await arrive(task.id);
    await expect(complete(task.id)).rejects.toThrow('Arrive first');
    for (const step of [start, arrive, complete]) await Promise.all([step(task.id), step(task.id)]);
    await pass();
    const types = listOf(server.tables.applied).map(({ type }) => type);
    expect(types.filter((type) => type.startsWith('task.'))).toEqual([
      'task.start',
      'task.arrive',
      'task.complete',
    ]);
  });

  test('Fail needs a reason, and works before Start', async () => {
    const { phone, task } = await dayBegun();
    await expect(phone.tasks.fail(task.id, ' ')).rejects.toMatchObject({ field: 'reason' });
    await phone.tasks.fail(task.id, ' Road closed ');
    expect(phone.records().tasks.get(task.id)).toMatchObject({
      status: 'failed',
      failReason: 'Road closed',
    });
  });
});

describe('proof', () => {
  test.each(['skip_delivery', 'skip_collection', 'skip_exchange'])(
    '%s needs a photo and a signature',
    async (type) => {
      const { phone, task, complete, photograph, shown } = await onSite({ type });
      await expect(complete()).rejects.toThrow(/photo and get a signature/);
      await photograph();
      await expect(complete()).rejects.toThrow('To complete this task, get a signature');
      await phone.proof.addSignature(task.id, 'Site manager', STROKES);
      await complete();
      expect(shown()).toMatchObject({ status: 'completed', completedAt: expect.any(String) });
    },
  );

  test('“No one on site” replaces the signature, but not the photo', async () => {
    const { phone, task, complete, photograph, shown } = await onSite();
    await phone.tasks.markNoOneOnSite(task.id, true);
    await expect(complete()).rejects.toThrow('take at least one photo.');
    await photograph().then(complete);
    expect(shown().status).toBe('completed');
  });

  test('a blank signature or name is refused', async () => {
    const { phone, task } = await onSite();
    const sign = (name: string, strokes: typeof STROKES) =>
      phone.proof.addSignature(task.id, name, strokes);
    await expect(sign(' ', STROKES)).rejects.toMatchObject({ field: 'signerName' });
    await expect(sign('Site manager', [])).rejects.toMatchObject({ field: 'signature' });
  });

  test('a task takes 10 photos, each with its place, and a file never attached is swept', async () => {
    const { phone, photograph, restart } = await onSite();
    await phone.drive(5 * SECOND, { kmh: 0 });
    await phone.set({ online: false });
    const outcomes = await Promise.allSettled(Array.from({ length: 11 }, photograph));
    expect(outcomes.at(-1)).toMatchObject({ reason: { code: 'too_many_photos' } });
    expect(listOf(phone.records().photos)).toMatchObject(Array(10).fill(YARD));
    await restart(phone);
    expect(phone.hardware.photos.size).toBe(10);
  });

  test('a photo is shown from the phone while it has the file, and then from the server', async () => {
    const { phone, photograph } = await onSite();
    const source = () => {
      const [{ id, remoteUrl }] = listOf(phone.records().photos);
      return phone.photos.source(id, remoteUrl);
    };
    await phone.set({ online: false });
    await photograph();
    expect(await source()).toEqual({ uri: expect.stringMatching(/^memory:/) });
    await phone.set({ online: true });
    phone.hardware.photos.clear();
    expect(await source()).toMatchObject({ uri: expect.stringMatching(/file$/), headers: {} });
  });

  test('a chip is scanned once, and a stranger warns but does not block', async () => {
    const bins = { type: 'bin_collection', expectedBinChips: ['00AB12'] };
    const { phone, task, complete, photograph, shown } = await onSite(bins);
    const codes = ['00:ab:12', '00AB12', 'FF99'];
    expect(
      await Promise.all(codes.map((code) => phone.proof.scanBin(task.id, code))),
    ).toMatchObject([
      { chipCode: '00AB12', matched: true, isRepeat: false },
      { chipCode: '00AB12', matched: true, isRepeat: true },
      { chipCode: 'FF99', matched: false, isRepeat: false },
    ]);
    await photograph().then(complete);
    expect([shown().status, phone.records().binScans.size]).toEqual(['completed', 2]);
  });

  test('with no chips expected, none is a stranger', async () => {
    const { phone, task } = await onSite({ type: 'bin_collection' });
    expect(await phone.proof.scanBin(task.id, 'FF99')).toMatchObject({ matched: true });
  });
});

describe('the office', () => {
  test('wins on address and instructions, and the driver on status', async () => {
    const { phone, office, task, shown, atOffice } = await onSite();
    const edits = { address: '2 New Street', instructions: 'Back gate' };
    await phone.set({ online: false });
    await phone.tasks.fail(task.id, 'No access');
    await office.editTask(task.id, edits);
    await phone.set({ online: true });
    expect(shown()).toMatchObject({ ...edits, status: 'failed' });
    expect(shown()).toEqual(atOffice().tasks.get(task.id));
  });

  test('a cancellation made while offline is announced on reconnecting', async () => {
    const { phone, office, task, shown } = await onSite();
    await phone.set({ online: false });
    await office.cancelTask(task.id);
    await phone.set({ online: true });
    expect([isOpen(shown()), phone.toast()]).toEqual([
      false,
      'The office cancelled Aire Valley Joinery.',
    ]);
  });

  test('a reassignment is announced at once', async () => {
    const { phone, office, task, pass } = await onSite();
    await office.editTask(task.id, { assignedVehicleId: (await office.addVehicle()).id });
    await pass();
    expect(phone.toast()).toBe('The office took Aire Valley Joinery off this vehicle.');
  });

  test('a completion stands although the task was cancelled meanwhile', async () => {
    const { phone, office, task, complete, photograph, atOffice } = await onSite({
      type: 'bin_collection',
    });
    await phone.set({ online: false });
    await office.cancelTask(task.id);
    await photograph().then(complete);
    await phone.set({ online: true });
    expect(atOffice().tasks.get(task.id)!.status).toBe('completed');
    expect(phone.toast()).not.toContain('cancelled');
  });
});

describe('a driver’s own task', () => {
  const site = { customerName: 'Café Léon', address: '3 Mill Lane', ...YARD };
  const form = {
    ...site,
    type: 'bin_collection' as const,
    containerSize: '',
    instructions: '',
    orderRef: '',
  };

  test('goes on their vehicle, and can be worked offline', async () => {
    const { phone, vehicle, atOffice } = await dayBegun();
    await phone.set({ online: false });
    await expect(phone.tasks.create({ ...form, address: '' })).rejects.toMatchObject({
      field: 'address',
    });
    const id = await phone.tasks.create(form);
    await phone.tasks.start(id);
    await phone.set({ online: true });
    expect(atOffice().tasks.get(id)).toMatchObject({
      ...site,
      source: 'driver',
      assignedVehicleId: vehicle.id,
      status: 'en_route',
      orderRef: null,
    });
  });

  test.each([true, false])('suggests each address once (online: %s)', async (online) => {
    const { phone, office, vehicle, pass } = await dayBegun();
    await office.addTask(vehicle, site);
    await office.addTask(vehicle, site);
    await pass();
    await phone.set({ online });
    expect(await phone.findAddresses('cafe LEON')).toEqual([site]);
  });
});
