import type { OnError } from '../services/device/errors/errors';

/** The page's uncaught errors stand in for the phone's. */
export const onPageError: OnError = (listener) => {
  const listening = new AbortController();
  const { signal } = listening;
  addEventListener('error', ({ error }) => listener({ where: 'uncaught', error }), { signal });
  addEventListener(
    'unhandledrejection',
    ({ reason }) => listener({ where: 'promise', error: reason }),
    { signal },
  );
  return () => listening.abort();
};
