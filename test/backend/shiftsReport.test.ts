import { randomUUID } from 'node:crypto';

import { backendForTests, today } from './testBackend';

const backend = backendForTests();
const WEEK = { from: '2027-06-08', to: '2027-06-15' };

async function workedWeek() {
  const company = await backend.addCompany('Europe/London');
  const driver = await company.signedInDriver('=Zoë, "Z"');
  const lorry = await company.addVehicle({ registration: 'YX24 ABC' });
  async function works(start: string, end: string) {
    const { shiftId } = await driver.scans(lorry, start);
    await driver.does('shift.end', { shiftId }, end);
    return shiftId;
  }

  const night = await works('2027-06-10T22:00+01:00', '2027-06-11T06:00+01:00');
  await works('2027-06-12T00:30+01:00', '2027-06-12T04:30+01:00');
  await works('2027-06-12T12:00+01:00', '2027-06-12T13:00+01:00');
  const { sessionId } = await driver.scans(lorry, '2027-06-13T07:00Z');
  await driver.does('session.undo', { sessionId }, '2027-06-13T07:01Z');
  const { shiftId } = await driver.scans(lorry, today('16:00'));
  await driver.does('break.start', { shiftId, breakId: randomUUID() }, today('17:45'));
  return { ...company, driver, night };
}

test('hours belong to the company’s day of clock-in, and follow a correction', async () => {
  const { office, driver, night } = await workedWeek();
  expect(await office.list('/reports/hours', WEEK)).toMatchObject([
    { date: '2027-06-10', operatorId: driver.id, workedMinutes: 480, open: false, flags: [] },
    { date: '2027-06-12', workedMinutes: 300 },
    { date: '2027-06-14', workedMinutes: 105, breakMinutes: 15, open: true },
  ]);

  await office.patch(`/shifts/${night}`, { reason: 'Late', clockIn: '2027-06-11T01:00+01:00' });
  expect(await office.list('/reports/hours', { ...WEEK, to: '2027-06-12' })).toMatchObject([
    { date: '2027-06-11', workedMinutes: 300, flags: ['corrected_by_office'] },
  ]);
  expect(await office.list('/reports/hours', { ...WEEK, operatorId: randomUUID() })).toEqual([]);
});

test('as CSV they carry names and registrations, which stay text', async () => {
  const { office, driver } = await workedWeek();
  const csv = await office.get<string>('/reports/hours', { ...WEEK, format: 'csv' });
  expect(csv.split('\r\n').slice(0, 2)).toEqual([
    '"date","operatorName","workedMinutes","breakMinutes","open","registrations","flags","operatorId"',
    `"2027-06-10","'=Zoë, ""Z""",480,0,false,"YX24 ABC",,"${driver.id}"`,
  ]);
});
