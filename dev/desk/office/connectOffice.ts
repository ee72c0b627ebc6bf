import { io } from 'socket.io-client';
import { createStore } from 'zustand';

import { sortedBy } from '../../../domain/collections';
import type { FleetEntry, FleetPosition } from '../../../domain/position/fleet';
import { SECOND } from '../../../domain/time';
import { createListeners } from '../../../services/device/listeners';
import type { Unsubscribe } from '../../../services/device/unsubscribe';
import { createOfficeClient } from '../../office/officeClient';
import type { DeskSetup } from '../setup';

/** The socket brings sessions and positions. An office asks for the rest. */
const POLL_INTERVAL = 3 * SECOND;

/** The desk's line to the real office API and socket. */
export function connectOffice(setup: DeskSetup) {
  const client = createOfficeClient(setup.apiUrl, setup.officeKey);
  const live = createStore(() => ({ fleet: [] as FleetEntry[], problem: '' }));
  const refreshes = createListeners();
  const refresh = () => void refreshes.notify();

  /** Reads a list now and at each refresh. An answer that a later one has overtaken is dropped. */
  function watchList<Item>(path: string, show: (items: Item[]) => void): Unsubscribe {
    let [asked, shown] = [0, 0];
    async function read() {
      const turn = ++asked;
      try {
        const items = await client.list<Item>(path);
        if (turn < shown) return;
        shown = turn;
        show(items);
        live.setState({ problem: '' });
      } catch (error) {
        live.setState({ problem: (error as Error).message });
      }
    }
    void read();
    return refreshes.add(read);
  }

  function moveVehicles(positions: FleetPosition[]) {
    const moved = (entry: FleetEntry) => ({
      ...entry,
      position:
        positions.findLast((fix) => fix.vehicleSessionId === entry.session?.id) ?? entry.position,
    });
    live.setState(({ fleet }) => ({ fleet: fleet.map(moved) }));
  }

  watchList<FleetEntry>('/fleet', (entries) =>
    live.setState({ fleet: sortedBy(entries, ({ vehicle }) => vehicle.registration) }),
  );
  setInterval(refresh, POLL_INTERVAL);
  io(setup.apiUrl, { auth: { token: setup.officeKey }, transports: ['websocket'], forceNew: true })
    .on('fleet:session', refresh)
    .on('fleet:positions', moveVehicles);

  return { setup, client, live, watchList, refresh };
}

export type Office = ReturnType<typeof connectOffice>;
