import { expect } from '@playwright/test';

import type { OfficeClient } from '../../../dev/office/officeClient';
import type { FleetEntry } from '../../../domain/position/fleet';
import type { Track } from '../../../domain/position/track';
import type { Vehicle, VehicleSession, WeighRequest } from '../../../domain/records';

/** What a dispatcher sees and does, through the office API. Each `sees…` asks until it holds. */
export function dispatcherOf(office: OfficeClient) {
  const sees = (path: string, params?: object) =>
    expect.poll(() => office.list(path, params), `the office's ${path}`);

  async function track() {
    const [session] = await office.list<VehicleSession>('/sessions');
    return office.get<Track>(`/sessions/${session!.id}/track`);
  }

  return {
    sees,
    seesOne: (path: string) => expect.poll(() => office.get(path), `the office's ${path}`),
    seesInFleet: ({ id, registration }: Vehicle) =>
      expect.poll(
        async () =>
          (await office.list<FleetEntry>('/fleet')).find(({ vehicle }) => vehicle.id === id),
        `${registration} in the fleet list`,
      ),
    /** Of the company's only session. */
    track,

    async answerWeigh(weightKg: number, ticketNo: string) {
      await sees('/weigh-requests/pending').toHaveLength(1);
      const [request] = await office.list<WeighRequest>('/weigh-requests/pending');
      await office.post(`/weigh-requests/${request!.id}/result`, { weightKg, ticketNo });
    },
  };
}

export type Dispatcher = ReturnType<typeof dispatcherOf>;
