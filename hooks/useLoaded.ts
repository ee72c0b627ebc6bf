import { useEffect, useState } from 'react';

/** The result of the latest `load`, which must be memoised. A late or failed one is ignored. */
export function useLoaded<T>(load: () => Promise<T>, delayMs = 0): T | undefined {
  const [value, setValue] = useState<T>();
  useEffect(() => {
    let isLatest = true;
    const timer = setTimeout(() => {
      load().then(
        (result) => isLatest && setValue(result),
        () => {},
      );
    }, delayMs);
    return () => {
      isLatest = false;
      clearTimeout(timer);
    };
  }, [load, delayMs]);
  return value;
}
