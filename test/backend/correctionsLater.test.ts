import type { Vehicle } from '../../domain/records';
import { refusal } from '../support/apiClient';
import type { WireDriver } from '../support/wireDriver';
import { backendForTests, today, type Company } from './testBackend';

const backend = backendForTests();
let company: Company, ada: WireDriver, ben: WireDriver, lorry: Vehicle;
beforeEach(async () => {
  company = await backend.addCompany();
  [ada, ben] = [await company.signedInDriver('Ada'), await company.signedInDriver('Ben')];
  lorry = await company.addVehicle();
});

const reason = 'From the time sheet';
const patch = (path: string, body: object) =>
  company.http.patch(`/v1/office${path}`, { reason, ...body });
const addSession = (startAt: string, endAt: string) =>
  company.office.post('/sessions', {
    reason,
    operatorId: ada.id,
    vehicleId: lorry.id,
    startAt: today(startAt),
    endAt: today(endAt),
  });
const timeOf = (at: string | null) => at?.slice(11, 16) ?? 'open';
const shifts = async () =>
  (await company.office.list('/shifts', { operatorId: ada.id })).map(
    ({ clockOut, workedMinutes }) => `${workedMinutes} to ${timeOf(clockOut)}`,
  );
const whoAt = async (time: string) =>
  (await company.office.list('/sessions', { at: today(time) })).map((it) => it.operatorName).join();

describe('no correction reopens a finished day', () => {
  test('when it splits a shift that the office had ended', async () => {
    const { shiftId } = await ada.scans(lorry, today('01:00'));
    await ada.scans(lorry, today('09:00'), { shiftId });
    await company.office.post(`/shifts/${shiftId}/end`, { at: today('17:00') });
    await patch(`/shifts/${shiftId}`, { clockOut: today('07:00') });
    expect(await shifts()).toEqual(['360 to 07:00', '480 to 17:00']);
  });

  test('when it moves a session past the clock-out', async () => {
    const { shiftId } = await ada.scans(lorry, today('07:00'));
    const { sessionId } = await ada.scans(lorry, today('14:00'), { shiftId });
    await ada.does('shift.end', { shiftId }, today('15:00'));
    await patch(`/sessions/${sessionId}`, { startAt: today('15:30'), endAt: today('16:30') });
    expect(await shifts()).toEqual(['480 to 15:00', '60 to 16:30']);
  });

  test('when an earlier end arrives after a session was added', async () => {
    const { shiftId } = await ada.scans(lorry, today('07:00'));
    await addSession('13:00', '14:00');
    await ada.does('shift.end', { shiftId }, today('12:00'));
    expect(await shifts()).toEqual(['300 to 12:00', '60 to 14:00']);
  });

  test('when the first of two added sessions is shortened', async () => {
    await addSession('12:00', '16:00');
    await patch(`/sessions/${(await addSession('08:00', '12:00')).id}`, { endAt: today('11:45') });
    expect(await shifts()).toEqual(['480 to 16:00']);
  });
});

test("the office's day stands, break and all, when the dead phone uploads its own", async () => {
  const { shiftId } = await addSession('07:00', '15:00');
  await patch(`/shifts/${shiftId}`, { breaks: [{ start: today('11:00'), end: today('12:00') }] });
  const scan = await ada.scans(lorry, today('06:58'));
  await ada.does('shift.end', { shiftId: scan.shiftId }, today('15:00'));
  expect(await shifts()).toEqual(['2 to 15:00', '420 to 15:00']);
});

describe('a start that is moved earlier', () => {
  test("is refused across a colleague's scan", async () => {
    await ben.scans(lorry, today('06:10'));
    const { sessionId } = await ada.scans(lorry, today('07:00'));
    expect(await patch(`/sessions/${sessionId}`, { startAt: today('06:00') })).toMatchObject(
      refusal(409, /Ben starts/),
    );
    expect((await patch(`/sessions/${sessionId}`, { startAt: today('06:30') })).status).toBe(200);
    expect([await whoAt('06:20'), await whoAt('06:40')]).toEqual(['Ben', 'Ada']);
  });

  test('stands when such a scan arrives afterwards', async () => {
    const { sessionId } = await ada.scans(lorry, today('07:00'));
    await patch(`/sessions/${sessionId}`, { startAt: today('06:00') });
    const late = await ben.scans(lorry, today('06:10'));
    expect([await whoAt('06:20'), await whoAt('12:00')]).toEqual(['Ada', 'Ada']);
    expect((await company.office.get(`/sessions/${late.sessionId}`)).flags).toEqual(['conflict']);
  });
});

describe("correcting a shift takes no colleague's lorry", () => {
  test('by reviving a mis-tap', async () => {
    await ben.scans(lorry, today('07:00'));
    const { shiftId } = await ada.scans(lorry, today('09:00'));
    await ada.does('shift.end', { shiftId }, today('09:01'));
    await patch(`/shifts/${shiftId}`, { clockOut: today('15:00') });
    expect([await shifts(), await whoAt('10:00')]).toEqual([['360 to 15:00'], 'Ben']);
  });

  test('by moving it into their time', async () => {
    await ben.scans(lorry, today('01:00'));
    const { shiftId } = await ada.scans(lorry, today('12:00'));
    expect(
      await patch(`/shifts/${shiftId}`, { clockIn: today('05:00'), clockOut: today('09:00') }),
    ).toMatchObject(refusal(409, /from Ben/));
  });
});

test('whatever changes pay shows as a flag on the shift', async () => {
  const { sessionId, shiftId } = await ada.scans(lorry, today('07:00'));
  await ada.does('shift.end', { shiftId }, today('15:00'));
  const shift = () => company.office.get(`/shifts/${shiftId}`);

  await ada.does('session.undo', { sessionId }, today('07:01'));
  expect(await shift()).toMatchObject({ workedMinutes: 480, void: false, flags: ['late'] });

  await patch(`/sessions/${sessionId}`, { void: false, endAt: today('17:00') });
  expect(await shift()).toMatchObject({
    workedMinutes: 600,
    flags: ['corrected_by_office', 'late'],
  });
});
