import { AppState, type AppStateStatus, Platform } from 'react-native';

export const isAndroid = Platform.OS === 'android';

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export function installAppState(): void {
  AppState.currentState = 'active';
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
}

export const forgetAppStateListeners = () => appStateListeners.clear();

export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

export function setAndroidApiLevel(level: number): void {
  if (isAndroid) jest.spyOn(Platform, 'Version', 'get').mockReturnValue(level);
}

/** Lets every native call made so far answer. Needs fake timers. */
export const flushPromises = () => jest.advanceTimersByTimeAsync(0);
