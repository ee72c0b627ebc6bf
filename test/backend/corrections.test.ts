import { randomUUID } from 'node:crypto';

import type { Vehicle } from '../../domain/records';
import { DAY, HOUR } from '../../domain/time';
import { trimFeed } from '../../backend/modules/feed/feed.model';
import { refusal } from '../support/apiClient';
import type { WireDriver } from '../support/wireDriver';
import { backendForTests, today, type Company } from './testBackend';

const backend = backendForTests();
let company: Company, ada: WireDriver, ben: WireDriver, lorry: Vehicle;
let sessionId: string, shiftId: string;
beforeEach(async () => {
  company = await backend.addCompany();
  [ada, ben] = [await company.signedInDriver('Ada'), await company.signedInDriver('Ben')];
  lorry = await company.addVehicle();
  ({ sessionId, shiftId } = await ada.scans(lorry, today('07:00')));
});

const reason = 'From the time sheet';
const shifts = (query?: object) => company.office.list('/shifts', query);
const sessions = (query?: object) => company.office.list('/sessions', query);
const patch = (path: string, body: object) =>
  company.http.patch(`/v1/office${path}`, { reason, ...body });
const patchShift = (body: object) =>
  company.office.patch(`/shifts/${shiftId}`, { reason, ...body });
const patchSession = (body: object, id = sessionId) =>
  company.office.patch(`/sessions/${id}`, { reason, ...body });
const addSession = (body: object) =>
  company.office.post('/sessions', { reason, vehicleId: lorry.id, ...body });

describe('a shift', () => {
  test('that the driver ended at 7:30 for 19:30 is ended by the office at 19:30', async () => {
    backend.advance(2 * HOUR);
    await ada.does('shift.end', { shiftId, trueEnd: today('07:30') });
    expect(
      await company.office.post(`/shifts/${shiftId}/end`, { at: today('19:30') }),
    ).toMatchObject({ workedMinutes: 750, endedBy: 'office' });
    expect(await sessions()).toMatchObject([{ endAt: today('19:30') }]);
  });

  test('keeps what a correction replaced, and shows it to the driver at once', async () => {
    await ada.does('shift.end', { shiftId }, today('15:00'));
    const [{ cursor }, phone] = [await ada.pull(), await backend.listen(ada.token)];
    await patchShift({ clockOut: today('15:30') });
    await patchSession({ endOdometer: 120 });

    const correction = {
      ...{ recordId: shiftId, at: today('18:00'), by: 'Office', reason },
      ...{ before: { clockOut: today('15:00') }, after: { clockOut: today('15:30') } },
    };
    expect(await company.office.list('/corrections', { recordId: shiftId })).toMatchObject([
      correction,
    ]);
    await phone.hears('sync:hint');
    expect((await ada.pull(cursor)).changed.shifts).toMatchObject([
      { corrections: [correction, { recordId: sessionId, before: { endOdometer: null } }] },
    ]);
  });

  test('keeps its corrected values whatever is uploaded later', async () => {
    const rest = { shiftId, breakId: randomUUID() };
    const corrected = {
      clockIn: today('06:30'),
      clockOut: today('15:00'),
      breaks: [{ start: today('12:00'), end: today('12:30') }],
    };
    await patchShift(corrected);
    await ada.scans(lorry, today('05:00'), { shiftId });
    await ada.does('break.start', rest, today('09:00'));
    await ada.does('break.end', rest, today('10:00'));
    await ada.does('shift.end', { shiftId }, today('14:00'));
    await ada.does('session.undo', { sessionId }, today('07:01'));
    expect(await shifts()).toMatchObject([{ ...corrected, workedMinutes: 480 }]);
  });

  test('still running takes the breaks that follow a correction of them', async () => {
    const rest = { shiftId, breakId: randomUUID() };
    await ada.does('break.start', rest, today('17:50'));
    await patchShift({ breaks: [{ start: today('17:40'), end: null }] });
    backend.advance(HOUR);
    await ada.does('break.end', rest, today('18:10'));
    await ada.does('break.start', { shiftId, breakId: randomUUID() }, today('18:50'));
    expect(await shifts()).toMatchObject([{ breakMinutes: 40 }]);
  });

  test('takes its sessions along, without taking a vehicle from anyone', async () => {
    const night = await ben.scans(lorry, today('01:00'));
    await ben.does('shift.end', { shiftId: night.shiftId }, today('07:30'));
    await patchShift({ clockIn: today('08:00') });
    expect(await sessions()).toMatchObject([
      { endAt: today('07:30'), flags: [] },
      { startAt: today('08:00'), flags: [] },
    ]);

    await patchSession({ endAt: today('06:45') }, night.sessionId);
    expect(await patchShift({ clockIn: today('06:00') })).toMatchObject({ workedMinutes: 720 });
    expect(await sessions()).toMatchObject([
      { endAt: today('06:45') },
      { startAt: today('06:45') },
    ]);
  });

  test('moves to another driver with its sessions, and the first phone’s work still arrives', async () => {
    const { cursor } = await ada.pull();
    await patchShift({ operatorId: ben.id });
    expect(await company.office.get(`/vehicles/${lorry.id}`)).toMatchObject({
      holder: { operatorName: 'Ben' },
    });
    expect((await ada.pull(cursor)).removed).toEqual({ shifts: [shiftId], sessions: [sessionId] });

    await ada.does('shift.end', { shiftId }, today('15:00'));
    expect((await ben.pull()).changed).toMatchObject({
      shifts: [{ id: shiftId, workedMinutes: 480 }],
      sessions: [{ operatorId: ben.id, endAt: today('15:00') }],
    });
    expect(await shifts({ operatorId: ada.id })).toEqual([]);
  });

  test('stays on its driver’s phone for two weeks', async () => {
    await ada.does('shift.end', { shiftId }, today('15:00'));
    const heldAfter = async (days: number) => {
      backend.advance(days * DAY);
      await trimFeed(backend.context);
      const { changed } = await ada.pull();
      return [changed.shifts?.length, changed.sessions?.length];
    };
    expect(await heldAfter(14)).toEqual([1, 1]);
    expect(await heldAfter(2)).toEqual([undefined, undefined]);
  });

  test.each([
    [{}, /at least one of clockIn/],
    [{ reason: ' ', clockIn: today('06:00') }, /reason/],
    [{ clockOut: today('19:00') }, /future/],
    [{ clockOut: today('06:00') }, /before the clock-in/],
    [{ breaks: [{ start: today('06:00'), end: today('08:00') }] }, /not within the shift/],
    [{ breaks: [{ start: today('09:00'), end: today('08:00') }] }, /ends before it starts/],
    [{ breaks: Array(2).fill({ start: today('08:00'), end: today('09:00') }) }, /overlaps/],
  ])('refuses %j', async (body, cause) => {
    expect(await patch(`/shifts/${shiftId}`, body)).toMatchObject(refusal(400, cause));
    expect(await shifts()).toMatchObject([{ flags: [] }]);
  });
});

describe('a session', () => {
  test('moves to another vehicle, and the driver it displaced carries on', async () => {
    const [wrong, spare] = [await ben.scans(lorry, today('09:00')), await company.addVehicle()];
    await patchSession({ vehicleId: spare.id }, wrong.sessionId);
    expect(await sessions({ open: true })).toMatchObject([
      { operatorName: 'Ada', vehicleId: lorry.id, flags: [] },
      { operatorName: 'Ben', vehicleId: spare.id, flags: ['corrected_by_office'] },
    ]);
  });

  test('is voided, and made to count again', async () => {
    const wrong = await ben.scans(lorry, today('09:00'));
    const whoAtTen = async () =>
      (await sessions({ at: today('10:00') })).map((it) => it.operatorName);
    await patchSession({ void: true }, wrong.sessionId);
    expect([await whoAtTen(), await shifts({ operatorId: ben.id })]).toEqual([['Ada'], []]);
    await patchSession({ void: false }, wrong.sessionId);
    expect([await whoAtTen(), (await shifts()).length]).toEqual([['Ben'], 2]);
  });

  test('stretches the shift that its driver timed, but not one that the office did', async () => {
    await ada.does('shift.end', { shiftId }, today('15:00'));
    await patchSession({ startAt: today('06:00'), endAt: today('16:00') });
    expect(await shifts()).toMatchObject([{ workedMinutes: 600 }]);

    await patchShift({ clockOut: today('15:30') });
    expect(await patch(`/sessions/${sessionId}`, { endAt: today('17:00') })).toMatchObject(
      refusal(409, /PATCH \/shifts/),
    );
    expect(await sessions()).toMatchObject([{ endAt: today('15:30') }]);
  });

  test('keeps a corrected end against a scan that arrives later', async () => {
    await patchSession({ endAt: today('12:00') });
    await ben.scans(lorry, today('11:00'));
    expect(await sessions()).toMatchObject([
      { endAt: today('12:00'), flags: ['conflict', 'corrected_by_office'] },
      { startAt: today('12:00'), endAt: null, flags: ['conflict'] },
    ]);
  });

  test('that the office only ended gives way to such a scan', async () => {
    await company.office.post(`/sessions/${sessionId}/end`, { at: today('12:00') });
    await ben.scans(lorry, today('11:00'));
    expect(await sessions()).toMatchObject([
      { endAt: today('11:00') },
      { startAt: today('11:00') },
    ]);
  });

  test('is not ended after a scan that is known, and the refusal says what to call', async () => {
    const next = await ben.scans(lorry, today('11:00'));
    expect(await patch(`/sessions/${sessionId}`, { endAt: today('12:00') })).toMatchObject(
      refusal(409, new RegExp(`Ben starts .*${next.sessionId}`)),
    );
    expect(
      await company.http.post(`/v1/office/sessions/${sessionId}/end`, { at: today('12:00') }),
    ).toMatchObject(refusal(409, /PATCH \/sessions/));
    expect(await company.office.list('/corrections')).toEqual([]);

    await patchSession({ startAt: today('12:00') }, next.sessionId);
    expect((await sessions())[0]).toMatchObject({ endAt: today('12:00'), flags: ['conflict'] });
  });

  test('that no phone recorded joins its driver’s shift, or makes one that follows it', async () => {
    await ada.does('session.end', { sessionId }, today('09:00'));
    await ada.does('shift.end', { shiftId }, today('12:00'));
    expect(await addSession({ operatorId: ada.id, startAt: today('10:00') })).toMatchObject({
      shiftId,
      endAt: today('12:00'),
      flags: ['added_by_office'],
    });

    const { id } = await addSession({
      operatorId: ben.id,
      startAt: today('13:00'),
      endAt: today('17:00'),
    });
    expect(await shifts()).toMatchObject([{ workedMinutes: 300 }, { workedMinutes: 240 }]);
    await patchSession({ startAt: today('01:00'), endAt: today('02:00') }, id);
    expect(await shifts({ operatorId: ben.id })).toMatchObject([{ workedMinutes: 60 }]);
  });

  test('cannot be given another company’s vehicle or driver', async () => {
    const other = await backend.addCompany();
    const [{ id: vehicleId }, { id: operatorId }] = [
      await other.addVehicle(),
      await other.signedInDriver(),
    ];
    expect(await patch(`/sessions/${sessionId}`, { vehicleId })).toMatchObject(
      refusal(404, /vehicle/),
    );
    expect(await patch(`/shifts/${shiftId}`, { operatorId })).toMatchObject(
      refusal(404, /operator/),
    );
  });
});

describe('the odometer', () => {
  const lastOdometer = async () => (await company.office.get(`/vehicles/${lorry.id}`)).lastOdometer;
  const flags = async () => (await sessions()).map((session) => session.flags.join());

  async function drives(from: string, until: string, endOdometer: number) {
    const scan = await ada.scans(lorry, today(from), { shiftId });
    await ada.does('session.end', { sessionId: scan.sessionId, endOdometer }, today(until));
    return scan.sessionId;
  }

  beforeEach(() => ada.does('session.end', { sessionId, endOdometer: 154_700 }, today('08:00')));

  test('with a digit too many is flagged, and the next true reading is not', async () => {
    const slip = await drives('09:00', '11:00', 1_547_540);
    await drives('12:00', '14:00', 154_800);
    expect(await flags()).toEqual(['', 'odometer_high', '']);
    await patchSession({ endOdometer: 154_754 }, slip);
    expect(await flags()).toEqual(['', 'corrected_by_office', '']);
  });

  test('once corrected or voided, mends the flags after it and the vehicle’s last reading', async () => {
    const slip = await drives('09:00', '11:00', 154_954);
    const next = await drives('12:00', '14:00', 154_800);
    expect(await flags()).toEqual(['', '', 'odometer_lower']);
    await patchSession({ endOdometer: 154_754 }, slip);
    expect(await flags()).toEqual(['', 'corrected_by_office', '']);
    await patchSession({ void: true }, next);
    expect(await lastOdometer()).toBe(154_754);
  });

  test('may come with the scan', async () => {
    await ada.scans(lorry, today('09:00'), { startOdometer: 154_701 });
    expect(await lastOdometer()).toBe(154_701);
  });
});
