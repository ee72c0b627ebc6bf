import { SECOND } from '../../domain/time';
import type { Realtime, RealtimeConnection } from '../api/realtime';
import type { Clock } from '../device/clock/clock';
import type { Unsubscribe } from '../device/unsubscribe';

const RETRY_AFTER_TURNED_AWAY = 5 * SECOND;

/**
 * The socket. Its events carry no order, so each one only prompts a pull: records reach the phone
 * by that one road, and a missed event costs nothing.
 */
export function createLiveLink(realtime: Realtime, clock: Clock, pull: () => void) {
  let connection: RealtimeConnection | undefined;
  let connectedAs: string | undefined;
  let cancelRetry: Unsubscribe | undefined;

  function close() {
    cancelRetry?.();
    connection?.close();
    connection = connectedAs = undefined;
  }

  function onTurnedAway() {
    pull();
    cancelRetry?.();
    cancelRetry = clock.after(RETRY_AFTER_TURNED_AWAY, () => {
      close();
      pull();
    });
  }

  return {
    close,
    reconnect: () => connection?.reconnect(),
    connectAs(token: string) {
      if (token === connectedAs) return;
      close();
      connectedAs = token;
      connection = realtime.connect(token, { onConnect: pull, onEvent: pull, onTurnedAway });
    },
  };
}
