import { parse } from 'csv-parse/sync';

import { silencesOf } from '../../backend/modules/tracks/tracks.answers';
import { DAY, HOUR } from '../../domain/time';
import { createCompany } from '../support/company';
import { daysOf, depotForTests, everyQuarterMinute } from './depot';
import { START } from './drives';

const { backend, startDriving } = depotForTests(START + 5 * DAY);

describe("a vehicle's days", () => {
  test("are split at the company's midnight, whatever its zone is now", async () => {
    const company = await createCompany(backend(), 'Asia/Kathmandu');
    const lorry = await startDriving({ company, startMs: Date.UTC(2027, 2, 1, 18, 5) });
    await lorry.sendAll(everyQuarterMinute(lorry, 0, 3600));
    await lorry.change('session.end', 3900);
    const ids = { vehicleId: lorry.vehicle.id, operatorIds: [lorry.driver.id], stoppedMinutes: 0 };
    expect(await daysOf(lorry)).toMatchObject([
      { ...ids, date: '2027-03-01', distanceM: 6000, movingMinutes: 10, untrackedMinutes: 0 },
      { ...ids, date: '2027-03-02', distanceM: 30_000, movingMinutes: 50, untrackedMinutes: 5 },
    ]);
    expect(await daysOf(lorry, { from: '2027-03-01', to: '2027-03-02' })).toHaveLength(1);
    expect(await daysOf(lorry, { from: lorry.at(900), to: lorry.at(901) })).toMatchObject([
      { distanceM: 30_000 },
    ]);

    await company.office.patch('/company', { timeZone: 'Asia/Kolkata' });
    expect(await daysOf(lorry)).toMatchObject([{ distanceM: 15_000 }, { distanceM: 21_000 }]);
  });

  test('count a gap as untracked, until late fixes fill it', async () => {
    const lorry = await startDriving({ startMs: Date.UTC(2027, 2, 1, 23, 30) });
    const { context } = backend();
    await lorry.sendAll([
      ...everyQuarterMinute(lorry, 600, 1200),
      ...everyQuarterMinute(lorry, 3000, 3600),
    ]);
    expect(await silencesOf(context, [lorry.sessionId])).toMatchObject([
      { start: lorry.at(0), end: lorry.at(600) },
      { start: lorry.at(1200), end: lorry.at(3000) },
      { start: lorry.at(3600), end: null },
    ]);
    await lorry.change('session.end', 3600);
    expect(await daysOf(lorry)).toMatchObject([
      { distanceM: 12_000, movingMinutes: 10, untrackedMinutes: 20 },
      { distanceM: 18_000, movingMinutes: 10, untrackedMinutes: 20 },
    ]);
    await lorry.sendAll(everyQuarterMinute(lorry, 0, 3000));
    expect(await daysOf(lorry)).toMatchObject(
      Array(2).fill({ distanceM: 18_000, untrackedMinutes: 0 }),
    );
    expect(await silencesOf(context, [lorry.sessionId])).toEqual([]);
  });

  test('have 25 hours when the clocks go back, and need no fix', async () => {
    const lorry = await startDriving({ startMs: Date.UTC(2026, 9, 24, 22) });
    expect(await daysOf(lorry, { from: '2026-10-20', to: '2026-10-26' })).toMatchObject([
      { date: '2026-10-24', distanceM: 0, untrackedMinutes: 60 },
      { date: '2026-10-25', distanceM: 0, untrackedMinutes: 1500 },
    ]);
  });

  test("come as CSV in which users' text stays text", async () => {
    const company = await createCompany(backend());
    const vehicle = await company.addVehicle({ registration: '=1+1' });
    const names = ['@SUM(A1), "Zoë"', '+李\n-2'];
    for (const [hours, name] of names.entries()) {
      const lorry = await startDriving({ company, vehicle, name, startMs: START + hours * HOUR });
      await lorry.sendAll(everyQuarterMinute(lorry, 0, 60));
      await lorry.change('session.end', 600);
    }
    const file = Buffer.from(
      await company.office.bytes('/reports/vehicle-days?from=2027-03-01&to=2027-03-02&format=csv'),
    );
    expect(String(file)).toMatch(/^\uFEFF"date"/);
    expect(parse(file, { bom: true, columns: true })).toMatchObject([
      {
        date: '2027-03-01',
        registration: "'=1+1",
        operatorNames: `'${names.join('; ')}`,
        distanceM: '1200',
      },
    ]);
  });
});
