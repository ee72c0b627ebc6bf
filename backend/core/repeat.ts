import { loggable, type Log } from '../config/logger';

/** Runs a job now and then at intervals, never two at once. The result stops it and waits for it. */
export function repeat(intervalMs: number, log: Log, job: () => Promise<unknown>) {
  let running: Promise<unknown> | undefined;
  const run = () => {
    running ??= job()
      .catch((error: unknown) =>
        log.warn('A regular job failed and will run again', loggable(error)),
      )
      .finally(() => (running = undefined));
  };
  run();
  const timer = setInterval(run, intervalMs);
  return async () => {
    clearInterval(timer);
    await running;
  };
}
