import axios, { AxiosError } from 'axios';

import type { Realtime, RealtimeConnection } from '../../services/api/realtime';
import type { Network } from '../../services/device/network/network';
import type { Hardware } from './hardware';
import type { SharedClock } from './sharedClock';

// The offline switch cuts only these, so the page still reloads and the desk still reaches the office.

export const createNetwork = (hardware: Hardware): Network => ({
  watch: (listener) =>
    hardware.subscribe(({ offline }) => !offline, listener, { fireImmediately: true }),
});

/** An answer still on its way when the signal goes is lost too. */
export function createSwitchedHttp(hardware: Hardware, clock: SharedClock) {
  function needSignal<Message>(message: Message): Message {
    if (hardware.getState().offline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return message;
  }
  const http = axios.create();
  http.interceptors.request.use(needSignal);
  // Heard half-way through a jump in time, an answer would make the phone's clock look wrong.
  http.interceptors.response.use((answer) => clock.agreed().then(() => needSignal(answer)));
  return http;
}

export const switchRealtime = (realtime: Realtime, network: Network): Realtime => ({
  connect(token, listeners) {
    let connection: RealtimeConnection | null = null;
    const stopWatching = network.watch((connected) => {
      connection?.close();
      connection = connected ? realtime.connect(token, listeners) : null;
    });
    return {
      reconnect: () => connection?.reconnect(),
      close() {
        stopWatching();
        connection?.close();
      },
    };
  },
});
