import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(__dirname, '../..');
export const BUILD_TIME_OUT = 10 * 60_000;

/** Runs Expo's command line offline, with no build settings but the ones given. */
export function expo(cwd: string, args: string[], settings: Record<string, string> = {}) {
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    CI: '1',
    FORCE_COLOR: '0',
    EXPO_OFFLINE: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    BINNACLE_API_URL: 'https://binnacle.example',
    BINNACLE_APP_ID: '',
    GOOGLE_MAPS_ANDROID_KEY: '',
    GOOGLE_MAPS_IOS_KEY: '',
    RFID_SERVICE_UUID: '',
    RFID_CHARACTERISTIC_UUID: '',
    ...settings,
  };
  return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env,
  });
}
