import { randomUUID } from 'node:crypto';

import { refusal } from '../support/apiClient';
import type { WireDriver } from '../support/wireDriver';
import { upgradeFirstRelease } from '../upgrade/release';
import { backendForTests, today, type Company } from './testBackend';

const TAG = '0484919A995880';

const backend = backendForTests();
let company: Company, ada: WireDriver;
beforeEach(async () => {
  company = await backend.addCompany();
  ada = await company.signedInDriver('Ada');
});

const add = (registration: string, fields = {}) =>
  company.http.post('/v1/office/vehicles', { registration, type: 'roro', ...fields });
const edit = ({ id }: { id: string }, fields: object) =>
  company.http.patch(`/v1/office/vehicles/${id}`, fields);
const lookUp = (params: object, driver = ada) => driver.http.get('/v1/vehicles', { params });

describe('registrations', () => {
  test.each(['yx24abc', ' YX-24  ABC ', 'ＹＸ２４ ＡＢＣ', 'YX٢٤.ABC'])(
    '%j is taken by YX24 ABC',
    async (typed) => {
      const [{ data: first }, other] = [await add('YX24 ABC'), await company.addVehicle()];
      expect(await add(typed)).toMatchObject(refusal(409, /registration YX24 ABC/));
      expect(await edit(other, { registration: typed })).toMatchObject(refusal(409, /YX24 ABC/));
      expect((await edit(first, { registration: typed })).status).toBe(200);
    },
  );

  test('one is free in another company, and once its vehicle has another', async () => {
    const { data: first } = await add('YX24 ABC');
    await (await backend.addCompany()).addVehicle({ registration: 'YX24 ABC' });
    await edit(first, { registration: 'SK1 PPY' });
    expect([(await add('yx24abc')).status, (await add('sk1ppy')).status]).toEqual([201, 409]);
  });

  test('two that release 1.0.0 stored alike stay editable, and no third joins them', async () => {
    const { office, close } = await upgradeFirstRelease();
    try {
      const [, first, second] = await office.list('/vehicles');
      expect([first.registration, second.registration]).toEqual(['YX24 DEF', 'yx24def']);
      for (const { id, registration } of [first, second])
        await office.patch(`/vehicles/${id}`, { registration, type: 'roro' });
      await office.patch(`/vehicles/${second.id}`, { retired: true });
      await expect(
        office.post('/vehicles', { registration: 'YX-24-DEF', type: 'roro' }),
      ).rejects.toThrow('already has the registration YX24 DEF');
    } finally {
      await close();
    }
  });
});

test("a vehicle needs no tag, and takes the company's odometer unit", async () => {
  expect((await add('HIRE 1')).data).toMatchObject({ nfcTagUid: null, odometerUnit: 'km' });
  await company.office.patch('/company', { odometerUnit: 'mi' });
  expect((await add('HIRE 2')).data).toMatchObject({ nfcTagUid: null, odometerUnit: 'mi' });

  const { data: tagged } = await add('HIRE 3', { nfcTagUid: TAG, odometerUnit: 'km' });
  expect((await edit(tagged, { type: 'rear_loader' })).data).toMatchObject({
    nfcTagUid: TAG,
    odometerUnit: 'km',
  });
  expect((await edit(tagged, { nfcTagUid: null })).data.nfcTagUid).toBeNull();
});

describe('retiring', () => {
  test('keeps the history, frees tag and registration, and reaches the phones', async () => {
    const { data: sold } = await add('YX24 ABC', { nfcTagUid: TAG });
    const { sessionId } = await ada.scans(sold, today('06:00'));
    expect(await edit(sold, { retired: true })).toMatchObject(refusal(409, /Ada holds.+\/end/));
    await ada.does('session.end', { sessionId }, today('09:00'));
    const { cursor } = await ada.pull();

    const retired = { id: sold.id, retiredAt: today('18:00'), status: 'off_road', nfcTagUid: null };
    expect((await edit(sold, { retired: true })).data).toMatchObject(retired);
    expect((await ada.pull(cursor)).changed.vehicles).toMatchObject([retired]);

    const { data: successor } = await add('yx24abc', { nfcTagUid: TAG });
    expect(await company.office.list('/vehicles')).toEqual([successor]);
    expect(await company.office.list('/vehicles', { retired: true })).toMatchObject([retired]);
    expect(await company.office.list('/sessions', { at: today('07:00') })).toMatchObject([
      { vehicleId: sold.id, registration: 'YX24 ABC' },
    ]);
    expect(await edit(sold, { retired: false })).toMatchObject(refusal(409, /yx24abc/));
  });

  test('waits until no open task would be left where no driver sees it', async () => {
    const [sold, other] = [await company.addVehicle(), await company.addVehicle()];
    const [failed, cancelled, moved] = [
      await company.addTask(sold),
      await company.addTask(sold),
      await company.addTask(sold, { scheduledDate: '2027-07-01' }),
    ];
    const { sessionId } = await ada.scans(sold, today('06:00'));
    await ada.does('task.fail', { taskId: failed.id, reason: 'Blocked' }, today('07:00'));
    await ada.does('session.end', { sessionId }, today('09:00'));

    const retire = () => edit(sold, { retired: true });
    expect(await retire()).toMatchObject(refusal(409, /open tasks \(2\)/));
    await company.office.post(`/tasks/${cancelled.id}/cancel`);
    expect(await retire()).toMatchObject(refusal(409, new RegExp(`\\(1\\).+${moved.id}`)));
    await company.office.patch(`/tasks/${moved.id}`, { assignedVehicleId: other.id });
    expect((await retire()).data.retiredAt).toBe(today('18:00'));
  });

  test('is undone only when asked for', async () => {
    const lorry = await company.addVehicle();
    await edit(lorry, { retired: true });
    for (const fields of [{ status: 'available' }, { nfcTagUid: TAG }])
      expect(await edit(lorry, fields)).toMatchObject(refusal(409, /"retired": false/));
    expect((await edit(lorry, { retired: false, nfcTagUid: TAG })).data).toEqual({
      ...lorry,
      nfcTagUid: TAG,
    });
  });
});

test("a driver looks up one of their company's vehicles, by tag or id", async () => {
  const lorry = await company.addVehicle({ nfcTagUid: 'E0040150C1225B9F' });
  await company.addVehicle();
  const stranger = await (await backend.addCompany()).signedInDriver();
  for (const query of [{ id: lorry.id }, { nfcTagUid: '9f5b22c1500104e0' }]) {
    expect((await lookUp(query)).data.items).toEqual([lorry]);
    expect((await lookUp(query, stranger)).data.items).toEqual([]);
  }
  expect((await lookUp({ nfcTagUid: '08A25B75' })).data.items).toEqual([]);
  expect(await lookUp({})).toMatchObject(refusal(400, /id, nfcTagUid/));
});

describe('unknown tags', () => {
  const taps = (driver: WireDriver, at = today('06:00')) =>
    driver.does('tag.sighting', { sightingId: randomUUID(), nfcTagUid: TAG }, at);
  const listed = () => company.office.list('/unknown-tags');

  test.each([
    ['reversed', '80 58 99 9A 91 84 04'],
    ['cut to 4 bytes', '0484919A'],
    ['cut and reversed', '9A918404'],
    ['in decimal', BigInt(`0x${TAG}`).toString().padStart(20, '0')],
    ['reversed, in decimal', BigInt('0x8058999A918404').toString().padStart(20, '0')],
  ])('a UID registered %s is found by the first tap', async (_how, nfcTagUid) => {
    await company.addVehicle();
    const meant = await company.addVehicle({ nfcTagUid });
    await taps(ada);
    expect(await listed()).toMatchObject([
      { nfcTagUid: TAG, at: today('06:00'), operatorId: ada.id, likelyVehicleId: meant.id },
    ]);
  });

  test('a new tag is put down to the vehicle that the driver then chose', async () => {
    const lorry = await company.addVehicle({ nfcTagUid: null });
    await taps(ada);
    expect(await listed()).toMatchObject([{ likelyVehicleId: null }]);
    await ada.scans(lorry, today('06:02'), { method: 'manual' });
    expect(await listed()).toMatchObject([{ likelyVehicleId: lorry.id }]);
  });

  test('each is listed once, by its latest tap, until it is enrolled', async () => {
    const ben = await company.signedInDriver('Ben');
    await taps(ben, today('07:00'));
    await taps(ada, today('06:00'));
    expect(await listed()).toMatchObject([{ at: today('07:00'), operatorId: ben.id }]);
    expect(await (await backend.addCompany()).office.list('/unknown-tags')).toEqual([]);

    await edit(await company.addVehicle(), { nfcTagUid: TAG });
    await taps(ada, today('08:00'));
    expect(await listed()).toEqual([]);
  });
});
