// Stands in for the native side of each library that jest-expo does not cover well enough.
import 'react-native-gesture-handler/jestSetup';

import { Linking, NativeModules, PermissionsAndroid } from 'react-native';

import { bleModule } from './bleRadio';
import { nfcModule } from './nfcRadio';
import { installAppState, isAndroid, setAndroidApiLevel } from './system';
import { geolocationModule } from './systemGps';

Object.assign(NativeModules, { BlePlx: bleModule, NfcManager: nfcModule });
if (isAndroid) Object.assign(NativeModules, { RNCGeolocation: geolocationModule });
Object.assign(globalThis.expo.modules, { ExpoIntentLauncher: {} });
installAppState();

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = jest.requireActual('./build').build;
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-location');
jest.mock('expo-notifications', () => jest.requireActual('./notifications'));
jest.mock('expo-task-manager', () => jest.requireActual('./tasks'));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('expo-intent-launcher', () => ({
  ...jest.requireActual('expo-intent-launcher'),
  startActivityAsync: jest.fn(async () => ({ resultCode: 0 })),
}));
jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  const checked = (key: string) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
    return key;
  };
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key) => keychain.get(checked(key)) ?? null),
    setItemAsync: jest.fn(async (key, value) => void keychain.set(checked(key), value)),
    deleteItemAsync: jest.fn(async (key) => void keychain.delete(checked(key))),
  };
});
jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(() => ({ play() {}, async seekTo() {} })),
  setAudioModeAsync: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-maps', () => jest.requireActual('./nativeViews').maps);
jest.mock('react-native-webview', () => jest.requireActual('./nativeViews').webView);

beforeEach(() => {
  jest.clearAllMocks();
  setAndroidApiLevel(35);
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockImplementation();
});
