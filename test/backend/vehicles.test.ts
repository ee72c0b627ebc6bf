import { randomUUID } from 'node:crypto';

import type { Vehicle } from '../../domain/records';
import { DAY, HOUR, MINUTE } from '../../domain/time';
import { apiClient, refusal } from '../support/apiClient';
import { change, newScan, type WireDriver } from '../support/wireDriver';
import { backendForTests, today, type Company } from './testBackend';

const backend = backendForTests();
let company: Company, ada: WireDriver, ben: WireDriver, lorry: Vehicle;
beforeEach(async () => {
  company = await backend.addCompany();
  [ada, ben] = [await company.signedInDriver('Ada'), await company.signedInDriver('Ben')];
  lorry = await company.addVehicle();
});

const sessions = (query?: object) => company.office.list('/sessions', query);
const lorryNow = () => company.office.get(`/vehicles/${lorry.id}`);
const register = (nfcTagUid: string, owner = company) =>
  owner.http.post('/v1/office/vehicles', { registration: randomUUID(), type: 'roro', nfcTagUid });

describe('cab tags', () => {
  test.each([
    ['04:a2:5b:1a:6c:70:80', '04A25B1A6C7080'],
    [' 04 A2 5B 1A 6C 70 80\n', '04A25B1A6C7080'],
    ['04-a2-5b-1a-6c-70-E0', '04A25B1A6C70E0'],
    ['0x1a2b3ce0', '1A2B3CE0'],
    ['9F5B22C1500104E0', 'E0040150C1225B9F'],
  ])('%j is stored as %s, once in a company', async (typed, stored) => {
    expect((await register(typed)).data.nfcTagUid).toBe(stored);
    expect(await register(stored)).toMatchObject(refusal(409, /already has this tag/));
    expect((await register(stored, await backend.addCompany())).status).toBe(201);
  });

  test('a UID that no phone would read is refused, with the cause', async () => {
    expect(await register('8804A25B75')).toMatchObject(refusal(400, /partial read/));
    expect(await register('08A25B75')).toMatchObject(refusal(400, /random/));
    expect(await register('04A25B')).toMatchObject(refusal(400, /This one has 3/));
    expect(await register('cab tag')).toMatchObject(refusal(400, /hex digits/));
  });

  test('an edit made on one server is in the next pull from another', async () => {
    const elsewhere = apiClient(await backend.secondServer(), company.officeKey);
    await ada.pull();
    await elsewhere.patch(`/v1/office/vehicles/${lorry.id}`, { registration: 'ÅB "1"' });
    expect((await ben.pull()).changed.vehicles).toEqual([await lorryNow()]);
    expect((await ada.pull()).changed.vehicles).toMatchObject([{ registration: 'ÅB "1"' }]);
  });

  test('a replaced tag reaches the phones at once', async () => {
    const [{ cursor }, phone] = [await ada.pull(), await backend.listen(ada.token)];
    await company.office.patch(`/vehicles/${lorry.id}`, { nfcTagUid: '04:11:22:33:44:55:66' });
    await phone.hears('sync:hint');
    expect((await ada.pull(cursor)).changed).toEqual({
      vehicles: [{ ...lorry, nfcTagUid: '04112233445566' }],
    });
  });
});

describe('scans', () => {
  test('a vehicle is in use from the scan until the driver leaves it', async () => {
    const office = await backend.listen(company.officeKey);
    const { sessionId } = await ada.scans(lorry, today('06:00'));
    const holder = { sessionId, operatorId: ada.id, operatorName: 'Ada', since: today('06:00') };
    expect(await lorryNow()).toMatchObject({ status: 'in_use', holder });
    expect(await sessions()).toEqual([{ ...(await office.hears('fleet:session')), distanceM: 0 }]);

    await ada.does('session.end', { sessionId, endOdometer: 1200 }, today('09:00'));
    expect(await lorryNow()).toMatchObject({
      status: 'available',
      holder: null,
      lastOdometer: 1200,
    });
    await office.hears('fleet:session', { id: sessionId, endAt: today('09:00') });
  });

  test('the office hears of a scan with all of its flags', async () => {
    await company.office.patch(`/vehicles/${lorry.id}`, { status: 'off_road' });
    const office = await backend.listen(company.officeKey);
    const scan = change('session.start', { ...newScan(lorry), method: 'manual' }, today('06:00'));
    await ada.upload([scan], today('06:00'));
    expect((await office.hears('fleet:session')).flags).toEqual(['clock', 'manual', 'off_road']);
    expect(await lorryNow()).toMatchObject({ status: 'off_road', holder: { operatorId: ada.id } });
  });

  test('a takeover tells the displaced driver, who keeps the shift', async () => {
    await ada.scans(lorry, today('06:00'));
    const [{ cursor }, phone] = [await ada.pull(), await backend.listen(ada.token)];
    await ben.scans(lorry, today('07:00'));

    await phone.hears('sync:hint');
    expect((await ada.pull(cursor)).changed.sessions).toMatchObject([
      { endAt: today('07:00'), endedBy: 'takeover', takenOverBy: 'Ben', flags: ['conflict'] },
    ]);
    expect(await company.office.list('/shifts', { open: true })).toHaveLength(2);
  });

  test('an earlier end that arrives late clears the conflict on both sides', async () => {
    const { sessionId } = await ada.scans(lorry, today('06:00'));
    await ben.scans(lorry, today('07:00'));
    await ada.does('session.end', { sessionId }, today('06:50'));
    expect(await sessions()).toMatchObject([
      { endAt: today('06:50'), endedBy: 'driver', takenOverBy: null, flags: [] },
      { endAt: null, flags: [] },
    ]);
    expect(await company.office.list('/flags')).toEqual([]);
    expect(await company.office.list('/flags', { cleared: true })).toHaveLength(2);
  });

  test('a lower odometer reading is flagged, whichever reading arrives first', async () => {
    const early = await ada.scans(lorry, today('06:00'));
    const late = await ben.scans(lorry, today('12:00'));
    await ben.does('session.odometer', { sessionId: late.sessionId, startOdometer: 900 });
    await ada.does('session.end', { sessionId: early.sessionId, endOdometer: 950 }, today('11:00'));
    expect(await sessions()).toMatchObject([{ flags: [] }, { flags: ['odometer_lower'] }]);
  });
});

describe('the office', () => {
  test('finds who had a vehicle at any instant', async () => {
    await ada.scans(lorry, today('06:00'));
    const { sessionId } = await ben.scans(lorry, today('10:00'));
    await ben.does('session.end', { sessionId }, today('12:00'));
    const whoAt = async (at: string) =>
      (await sessions({ vehicleId: lorry.id, at })).map(({ operatorName }) => operatorName).join();

    const times = ['05:59:59.999', '06:00', '09:59:59.999', '10:00', '12:00'].map(today);
    expect(await Promise.all(times.map(whoAt))).toEqual(['', 'Ada', 'Ada', 'Ben', '']);
    expect(await whoAt('2027-06-14T10:30+01:00')).toBe('Ada');
    // A plus sign typed straight into an address arrives as a space.
    expect(await whoAt('2027-06-14T10:30:00 01:00')).toBe('Ada');
  });

  test('ends a forgotten session between its start and now', async () => {
    const { sessionId } = await ada.scans(lorry, today('06:00'));
    const end = (body?: object) => company.http.post(`/v1/office/sessions/${sessionId}/end`, body);

    expect(await end({ at: today('05:00') })).toMatchObject(refusal(400, /before/));
    expect(await end({ at: today('19:00') })).toMatchObject(refusal(400, /future/));
    expect((await end()).data).toMatchObject({ endAt: today('18:00'), endedBy: 'office' });
    expect((await end({ at: today('15:00') })).data).toMatchObject({
      endAt: today('15:00'),
      flags: ['ended_by_office'],
    });
    expect(await company.office.list('/shifts')).toMatchObject([{ clockOut: null }]);
  });

  test.each(['session', 'shift'])('frees a vehicle from a %s dated next year', async (kind) => {
    const scan = await ada.scans(lorry, backend.instant(365 * DAY));
    await company.office.post(`/${kind}s/${scan[`${kind}Id`]}/end`);

    backend.advance(MINUTE);
    await ben.scans(lorry);
    expect(await lorryNow()).toMatchObject({ holder: { operatorId: ben.id } });
    expect((await sessions({ operatorId: ada.id }))[0].flags).toContain('future');
  });

  test('marks a flag as seen, and later changes do not bring it back', async () => {
    const { sessionId } = await ada.scans(lorry, today('06:00'));
    await ben.scans(lorry, today('07:00'));
    const [flag] = await company.office.list('/flags', { recordId: sessionId });
    expect(flag).toMatchObject({ name: 'conflict', recordKind: 'sessions', seenAt: null });

    await company.office.patch(`/flags/${flag.id}`, { seen: true });
    backend.advance(HOUR);
    await ada.does('session.end', { sessionId }, today('08:00'));

    expect(await company.office.list('/flags', { seen: false })).toHaveLength(1);
    expect(await company.office.list('/flags', { seen: true })).toEqual([
      { ...flag, seenAt: today('18:00') },
    ]);
  });

  test('renames a driver, and the phones see who holds the vehicle', async () => {
    await ada.scans(lorry);
    const { cursor } = await ben.pull();
    await company.office.patch(`/operators/${ada.id}`, { name: 'Ada Okafor' });
    expect((await ben.pull(cursor)).changed.vehicles).toMatchObject([
      { holder: { operatorName: 'Ada Okafor' } },
    ]);
  });
});
