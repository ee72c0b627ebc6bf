import { randomUUID } from 'node:crypto';
import request from 'supertest';

import type { VehicleDay } from '../../backend/modules/reports/reports.vehicleDays';
import { createVirtualClock } from '../../dev/node/virtualClock';
import { startScratchBackend } from '../../dev/server/loopbackBackend';
import type { FleetEntry } from '../../domain/position/fleet';
import type { Track } from '../../domain/position/track';
import type { PositionFix, Vehicle, VehicleSession } from '../../domain/records';
import { HOUR, SECOND, toInstant } from '../../domain/time';
import { createCompany, type TestCompany } from '../support/company';
import { fixAt, START } from './drives';

interface Scan {
  company?: TestCompany;
  vehicle?: Vehicle;
  secondsAgo?: number;
  /** In place of `secondsAgo`. */
  startMs?: number;
  name?: string;
}

/** A real backend on a virtual clock, for all the tests of a file. */
export function depotForTests(nowMs = START + HOUR) {
  const clock = createVirtualClock(nowMs);
  let backend: Awaited<ReturnType<typeof startScratchBackend>>;
  beforeAll(async () => void (backend = await startScratchBackend({ now: clock.now })));
  afterAll(() => backend.close());

  /** A driver in a vehicle, speaking to the API directly. Seconds count from the scan. */
  async function startDriving({ secondsAgo = 60, ...given }: Scan = {}) {
    const company = given.company ?? (await createCompany(backend));
    const vehicle = given.vehicle ?? (await company.addVehicle());
    const driver = await company.addDriver(given.name);
    const login = { email: driver.email, password: driver.password };
    const { token } = (await request(backend.url).post('/v1/sign-in').send(login)).body;
    const [sessionId, startMs] = [randomUUID(), given.startMs ?? clock.now() - secondsAgo * SECOND];

    const post = (path: string, body: object, url = backend.url) =>
      request(url).post(path).auth(token, { type: 'bearer' }).send(body);
    const send = (fixes: unknown[], fields: object = {}, url?: string) =>
      post('/v1/fixes', { vehicleSessionId: sessionId, fixes, ...fields }, url);
    const at = (second: number) => toInstant(startMs + second * SECOND);
    async function change(type: string, second: number, data: object = {}) {
      const changes = [{ id: randomUUID(), type, at: at(second), data: { sessionId, ...data } }];
      expect((await post('/v1/changes', { changes })).body.results[0].status).toBe('applied');
    }
    await change('session.start', 0, {
      shiftId: randomUUID(),
      vehicleId: vehicle.id,
      method: 'nfc',
    });

    return {
      company,
      vehicle,
      driver,
      sessionId,
      at,
      change,
      fix: (second: number, values?: Partial<PositionFix>) => fixAt(second, values, startMs),
      send,
      async sendAll(fixes: PositionFix[]) {
        for (let sent = 0; sent < fixes.length; sent += 1000) {
          await send(fixes.slice(sent, sent + 1000)).expect(200, { refused: [] });
        }
      },
      track: () => company.office.get<Track>(`/sessions/${sessionId}/track`),
      async entry() {
        const fleet = await company.office.list<FleetEntry>('/fleet');
        return fleet.find((entry) => entry.vehicle.id === vehicle.id)!;
      },
      session: () =>
        company.office.get<VehicleSession & { distanceM: number }>(`/sessions/${sessionId}`),
      /** The times of the session's fixes, shown or not. */
      async stored() {
        const rows = await backend.context.sql.rows<{ at: string }>(
          'select at from position_fixes where session_id = $1 order by at',
          [sessionId],
        );
        return rows.map((row) => row.at);
      },
    };
  }

  return { clock, backend: () => backend, startDriving };
}

export const MARCH = { from: '2027-03-01', to: '2027-04-01' };

type Lorry = Awaited<ReturnType<ReturnType<typeof depotForTests>['startDriving']>>;

/** At 10 m/s. */
export const everyQuarterMinute = ({ fix }: Lorry, from: number, to: number) =>
  Array.from({ length: (to - from) / 15 + 1 }, (_, index) => fix(from + 15 * index));

export const daysOf = ({ company }: Lorry, period: object = MARCH) =>
  company.office.list<VehicleDay>('/reports/vehicle-days', period);
