import { randomUUID } from 'node:crypto';

import type { Vehicle } from '../../domain/records';
import { DAY, HOUR } from '../../domain/time';
import { signInDriver, type WireDriver } from '../support/wireDriver';
import { backendForTests, today, type Company } from './testBackend';

const backend = backendForTests();
let company: Company, ada: WireDriver, ben: WireDriver, lorry: Vehicle, spare: Vehicle;
beforeEach(async () => {
  company = await backend.addCompany();
  [ada, ben] = [await company.signedInDriver('Ada'), await company.signedInDriver('Ben')];
  [lorry, spare] = [await company.addVehicle(), await company.addVehicle()];
  await ada.scans(lorry, today('06:00'));
});

const sessionsOf = ({ id }: WireDriver) => company.office.list('/sessions', { operatorId: id });
const shiftsOf = ({ id }: WireDriver) => company.office.list('/shifts', { operatorId: id });
const UNDISTURBED = [{ endAt: null, flags: [] }];

describe('a tap on another driver’s lorry', () => {
  test('that is left a second later displaces nobody, and answers no question', async () => {
    const { sessionId } = await ben.scans(lorry, today('07:00:00'));
    await ben.does('session.end', { sessionId }, today('07:00:01'));
    expect(await sessionsOf(ada)).toMatchObject(UNDISTURBED);
    expect(await sessionsOf(ben)).toMatchObject([{ void: true, flags: ['void'] }]);
    expect(await shiftsOf(ben)).toMatchObject([{ clockIn: today('07:00') }]);
    expect(await company.office.list('/sessions', { at: today('07:00') })).toMatchObject([
      { operatorName: 'Ada' },
    ]);
  });

  test.each([
    ['07:02:00', null],
    ['07:02:01', today('07:00')],
  ])('at 07:00, replaced at %s, ends their session at %s', async (time, endAt) => {
    const { shiftId } = await ben.scans(lorry, today('07:00'));
    await ben.scans(spare, today(time), { shiftId });
    expect(await sessionsOf(ada)).toMatchObject([{ endAt }]);
  });
});

test('a short session in a free vehicle counts', async () => {
  const { sessionId } = await ben.scans(spare, today('07:00'));
  await ben.does('session.end', { sessionId }, today('07:01'));
  expect(await sessionsOf(ben)).toMatchObject([{ void: false, endAt: today('07:01') }]);
});

test('the same scan under a new change id is one session', async () => {
  await ben.does('session.start', await ben.scans(spare, today('07:00')), today('07:01'));
  expect(await sessionsOf(ben)).toMatchObject([{ startAt: today('07:00') }]);
});

describe('Undo', () => {
  test('of a first scan leaves no shift', async () => {
    const { sessionId } = await ben.scans(spare, today('07:00'));
    await ben.does('session.undo', { sessionId }, today('07:01'));
    expect(await shiftsOf(ben)).toEqual([]);
    expect(await company.office.get(`/vehicles/${spare.id}`)).toMatchObject({ holder: null });
  });

  test('of a change of vehicle puts both drivers back', async () => {
    const { shiftId } = await ben.scans(spare, today('06:00'));
    const { sessionId } = await ben.scans(lorry, today('07:00'), { shiftId });
    await ben.does('session.undo', { sessionId }, today('07:01'));
    expect(await sessionsOf(ada)).toMatchObject(UNDISTURBED);
    expect(await sessionsOf(ben)).toMatchObject([...UNDISTURBED, { void: true }]);
  });

  test('after two minutes only leaves the vehicle', async () => {
    const { sessionId } = await ben.scans(spare, today('07:00'));
    await ben.does('session.undo', { sessionId }, today('15:00'));
    expect(await sessionsOf(ben)).toMatchObject([{ void: false, endAt: today('15:00') }]);
  });
});

describe('after a password reset, the old phone', () => {
  const password = randomUUID();
  beforeEach(async () => {
    await company.office.patch(`/operators/${ben.id}`, { password });
    backend.advance(3 * HOUR);
  });

  test('takes nobody’s lorry, unless the office says that it did', async () => {
    const { sessionId } = await ben.scans(lorry, today('17:00'));
    expect(await sessionsOf(ada)).toMatchObject(UNDISTURBED);
    expect(await sessionsOf(ben)).toMatchObject([{ flags: ['after_cut_off', 'void'] }]);
    await company.office.patch(`/sessions/${sessionId}`, { reason: 'He did', void: false });
    expect(await sessionsOf(ada)).toMatchObject([{ endAt: today('17:00') }]);
  });

  test('ends nothing that its driver has begun on a new one', async () => {
    const newPhone = await signInDriver(backend, { ...ben.login, password });
    const { shiftId } = await newPhone.scans(spare, today('19:00'));
    await ben.scans(await company.addVehicle(), today('20:00'));
    await ben.does('shift.end', { shiftId }, today('20:30'));
    expect(await sessionsOf(ben)).toMatchObject([{ endAt: null }, { void: true }]);
    expect(await shiftsOf(ben)).toMatchObject([{ id: shiftId, clockOut: null }]);
  });
});

describe('deactivation', () => {
  const deactivate = async () => {
    await company.office.patch(`/operators/${ben.id}`, { active: false });
    backend.advance(10 * DAY);
  };

  test.each(['before', 'after'])('ends a shift that reaches the server %s it', async (order) => {
    const steps = [() => ben.scans(spare, today('10:00')), deactivate];
    for (const step of order === 'before' ? steps : steps.reverse()) await step();
    expect(await shiftsOf(ben)).toMatchObject([
      { workedMinutes: 480, flags: expect.arrayContaining(['deactivated']) },
    ]);
    expect(await sessionsOf(ben)).toMatchObject([{ endAt: today('18:00'), endedBy: 'office' }]);
  });

  test.each([
    ['15:00', 300],
    ['20:00', 480],
  ])('and an End Shift at %s that was still on the phone make %i minutes', async (end, minutes) => {
    const { shiftId } = await ben.scans(spare, today('10:00'));
    await deactivate();
    await ben.does('shift.end', { shiftId }, today(end));
    expect(await shiftsOf(ben)).toMatchObject([{ workedMinutes: minutes }]);
  });

  test('leaves no later shift open, but pays one that its phone hands in whole', async () => {
    await deactivate();
    const { shiftId } = await ben.scans(spare, today('19:00'));
    expect(await shiftsOf(ben)).toMatchObject([{ clockOut: today('19:00') }]);
    await ben.does('shift.end', { shiftId }, today('23:00'));
    expect(await shiftsOf(ben)).toMatchObject([
      { workedMinutes: 240, flags: expect.arrayContaining(['after_cut_off']) },
    ]);
  });
});
