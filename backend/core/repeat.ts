import { loggable, type Log } from '../config/logger';

/**
 * Runs a job now and then at intervals, never two at once. The result stops that without waiting,
 * since a run can take hours: it ends with the pool, and the next start takes up what is left.
 */
export function repeat(intervalMs: number, log: Log, job: () => Promise<unknown>) {
  let running: Promise<unknown> | undefined;
  let stopped = false;
  const run = () => {
    running ??= job()
      .catch((error: unknown) => {
        if (!stopped) log.warn('A regular job failed and will run again', loggable(error));
      })
      .finally(() => (running = undefined));
  };
  run();
  const timer = setInterval(run, intervalMs);
  return () => {
    stopped = true;
    clearInterval(timer);
  };
}
