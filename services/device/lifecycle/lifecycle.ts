import type { Unsubscribe } from '../unsubscribe';

export interface Lifecycle {
  /** The app has come back to the front. */
  onForeground(listener: () => void): Unsubscribe;
  /** The system has granted a background run, which lasts until the handler settles. */
  onBackgroundRun(handler: () => Promise<void>): Unsubscribe;
}
