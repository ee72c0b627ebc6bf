import type { Unsubscribe } from './unsubscribe';

/** Shares an event for which a library has only one callback. */
export function createListeners<Event = void>() {
  const listeners = new Set<(event: Event) => unknown>();
  return {
    add(listener: (event: Event) => unknown): Unsubscribe {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Resolves when every listener has finished. */
    async notify(event: Event): Promise<void> {
      await Promise.all([...listeners].map(async (listener) => listener(event)));
    },
  };
}
