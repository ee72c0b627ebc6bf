import { startLoopbackBackend } from '../server/loopbackBackend';
import { type ClockServerOptions, startClockServer } from './clockServer';

/** The real backend, on a clock that the desk can move forward. */
export async function startDeskBackend(
  options: ClockServerOptions & { databaseUrl: string; port?: number },
) {
  const { databaseUrl, port, allowedOrigins } = options;
  const clockServer = await startClockServer(options);
  const { now } = clockServer;
  const backend = await startLoopbackBackend({ databaseUrl, port, allowedOrigins, now });
  return {
    ...backend,
    now,
    clockUrl: clockServer.url,
    close: () => backend.close().finally(clockServer.close),
  };
}

export type DeskBackend = Awaited<ReturnType<typeof startDeskBackend>>;
