import type { DriverEvents } from '../../domain/wire';
import type { Realtime, RealtimeListeners } from '../../services/api/realtime';

/** Sockets in memory. `operatorOf` gives null for a token that may not listen. */
export function createEmitter(operatorOf: (token: string) => string | null) {
  const sockets = new Map<RealtimeListeners, string>();

  function turnAwayStrangers() {
    for (const [listeners, token] of sockets) {
      if (operatorOf(token) === null && sockets.delete(listeners)) listeners.onTurnedAway();
    }
  }

  const realtime: Realtime = {
    connect(token, listeners) {
      sockets.set(listeners, token);
      queueMicrotask(() => {
        turnAwayStrangers();
        if (sockets.has(listeners)) listeners.onConnect();
      });
      return { reconnect() {}, close: () => void sockets.delete(listeners) };
    },
  };

  return {
    realtime,
    turnAwayStrangers,
    fire<Name extends keyof DriverEvents>(
      name: Name,
      payload: DriverEvents[Name],
      operatorId: string | undefined,
    ) {
      for (const [listeners, token] of sockets)
        if (operatorOf(token) === operatorId) listeners.onEvent(name, payload);
    },
  };
}

export type Emitter = ReturnType<typeof createEmitter>;
