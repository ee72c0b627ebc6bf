import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False while the phone is locked or shows another app. */
export const useIsInFront = () =>
  useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
