import { AppState } from 'react-native';

import type { Unsubscribe } from '../unsubscribe';

export function onForeground(listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
