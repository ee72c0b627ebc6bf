import { SECOND } from '../../../domain/time';
import { createListeners } from '../listeners';
import { waitAtMost } from '../waitAtMost';
import type { DeviceError, OnError } from './errors';

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, error: unknown): void;
  }): void;
}

const listeners = createListeners<DeviceError>();

/** For an adapter's `.catch`. */
export const reportingAs = (where: string) => (error: unknown) => {
  void listeners.notify({ where, error });
  return null;
};

export const onPhoneError: OnError = (listener) => {
  const systemHandler = ErrorUtils.getGlobalHandler();
  // The system's handler ends the app, so it has to wait for the error to be stored.
  const handle = (where: string, error: unknown, isFatal?: boolean) =>
    waitAtMost(SECOND, listeners.notify({ where, error })).finally(() =>
      systemHandler(error, isFatal),
    );

  ErrorUtils.setGlobalHandler((error, isFatal) =>
    handle(isFatal ? 'crash' : 'uncaught', error, isFatal),
  );
  // React Native tracks these only in a development build.
  (globalThis as { HermesInternal?: Hermes }).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => handle('promise', error, false),
  });
  return listeners.add(listener);
};
