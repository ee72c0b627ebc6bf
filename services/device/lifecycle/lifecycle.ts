import type { Unsubscribe } from '../unsubscribe';

export interface Lifecycle {
  /**
   * The system started the app for a task, and it has not been in front since. Android ends such a
   * run 2 s after the task, and may start one for every reading.
   */
  isHeadless(): boolean;
  /** The app has come back to the front. */
  onForeground(listener: () => void): Unsubscribe;
  /** The system has granted a background run, which lasts until the handler settles. */
  onBackgroundRun(handler: () => Promise<void>): Unsubscribe;
}
