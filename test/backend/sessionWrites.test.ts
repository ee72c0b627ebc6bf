import { randomUUID } from 'node:crypto';

import { change, newScan, signInDriver, type WireDriver } from '../support/wireDriver';
import { several } from './sessionPlans';
import { backendForTests, today } from './testBackend';

const backend = backendForTests();

test('50 drivers scanning one vehicle at once, on two servers, leave one open session', async () => {
  const company = await backend.addCompany();
  const servers = [backend, await backend.secondServer()];
  const vehicle = await company.addVehicle();
  const drivers = await several(50, async (index) =>
    signInDriver(servers[index % 2], await company.addLogin()),
  );

  const scans = await Promise.all(drivers.map((driver) => driver.scans(vehicle, today('05:30'))));

  const sessions = await company.office.list('/sessions', { vehicleId: vehicle.id });
  const highestId = scans.map(({ sessionId }) => sessionId).sort()[49];
  expect(sessions.map(({ flags }) => flags)).toEqual(Array(50).fill(['conflict']));
  expect(sessions.filter(({ endAt }) => endAt === null)).toMatchObject([{ id: highestId }]);
});

test('PostgreSQL itself refuses a second driver in a vehicle, and a second vehicle', async () => {
  const company = await backend.addCompany();
  const [ada, ben] = await several(2, () => company.signedInDriver());
  const [lorry, spare] = await several(2, () => company.addVehicle());
  const { shiftId } = await ada.scans(lorry, today('06:00'));
  const insertSession = (driver: WireDriver, vehicle: { id: string }) =>
    backend.sql(
      `insert into vehicle_sessions (id, company_id, operator_id, vehicle_id, shift_id, method, start_at)
       values (gen_random_uuid(), $1, $2, $3, $4, 'nfc', $5)`,
      [company.companyId, driver.id, vehicle.id, shiftId, today('07:00')],
    );

  await expect(insertSession(ben, lorry)).rejects.toThrow('one_driver_per_vehicle');
  await expect(insertSession(ada, spare)).rejects.toThrow('one_vehicle_per_driver');
  await expect(insertSession(ben, spare)).resolves.toEqual([]);
});

test('a refused change leaves nothing behind, stops no other, and can be sent again', async () => {
  const company = await backend.addCompany();
  const driver = await company.signedInDriver();
  const scan = newScan(await company.addVehicle());
  const start = change('session.start', scan, today('06:00'));
  const end = change('session.end', { sessionId: scan.sessionId }, today('07:00'));
  const sameSession = change('session.start', { ...scan, shiftId: randomUUID() }, today('06:30'));

  const results = await driver.upload([end, 'rubbish', start, sameSession, start, end]);

  expect(results.map(({ status }) => status).join(' ')).toBe(
    'refused refused applied refused duplicate applied',
  );
  expect(await company.office.list('/shifts')).toMatchObject([{ id: scan.shiftId }]);
  expect(await company.office.list('/sessions')).toMatchObject([{ endAt: today('07:00') }]);
});
