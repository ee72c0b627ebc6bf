import { useEffect, useState } from 'react';

import { useServices } from '../contexts/ServicesContext';

/** The result of the latest `load`, which must be memoised. A late or failed one is ignored. */
export function useLoaded<T>(load: () => Promise<T>, delayMs = 0): T | undefined {
  const { errors } = useServices();
  const [value, setValue] = useState<T>();
  useEffect(() => {
    let isLatest = true;
    const timer = setTimeout(() => {
      load().then((result) => isLatest && setValue(result), errors.noting('load'));
    }, delayMs);
    return () => {
      isLatest = false;
      clearTimeout(timer);
    };
  }, [load, delayMs, errors]);
  return value;
}
