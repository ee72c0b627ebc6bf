import { io } from 'socket.io-client';

import { SECOND } from '../../domain/time';
import { DRIVER_EVENTS } from '../../domain/wire';
import type { Realtime } from './realtime';

export function createSocketRealtime(baseUrl: string): Realtime {
  return {
    connect(token, listeners) {
      const socket = io(baseUrl, {
        auth: { token },
        transports: ['websocket', 'polling'],
        tryAllTransports: true,
        reconnectionDelayMax: 15 * SECOND,
        forceNew: true,
      });
      // The client stops reconnecting by itself once the server has turned it away.
      const reportIfTurnedAway = () => socket.active || listeners.onTurnedAway();
      socket.on('connect', listeners.onConnect);
      socket.on('connect_error', reportIfTurnedAway);
      socket.on('disconnect', reportIfTurnedAway);
      for (const name of DRIVER_EVENTS)
        socket.on(name, (payload) => listeners.onEvent(name, payload));

      return {
        reconnect() {
          if (!socket.connected) socket.disconnect().connect();
        },
        close: () => void socket.off().disconnect(),
      };
    },
  };
}
