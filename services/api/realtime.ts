import type { DriverEvents } from '../../domain/wire';

export interface RealtimeListeners {
  /** The socket is in its rooms, so a pull made now misses nothing. */
  onConnect(): void;
  /** The server closed or refused the socket; a pull will show whether the token still holds. */
  onTurnedAway(): void;
  onEvent(name: keyof DriverEvents, payload: unknown): void;
}

export interface RealtimeConnection {
  /** Tries at once if the socket is down, without waiting out its backoff. */
  reconnect(): void;
  close(): void;
}

export interface Realtime {
  connect(token: string, listeners: RealtimeListeners): RealtimeConnection;
}
