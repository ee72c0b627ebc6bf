import { type Permission, PermissionsAndroid, Platform } from 'react-native';
import { State } from 'react-native-ble-plx';

import { reportingAs } from '../errors/phoneErrors';
import { onForeground } from '../lifecycle/onForeground';
import { createListeners } from '../listeners';
import type { Unsubscribe } from '../unsubscribe';
import { bleManager } from './bleManager';
import type { BluetoothState } from './bluetooth';

const ANDROID_12 = 31;

/** Android counts hearing a beacon as learning the phone's position. */
function runTimePermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  const location = [ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION];
  return Platform.Version < ANDROID_12
    ? location
    : [...location, BLUETOOTH_SCAN, BLUETOOTH_CONNECT];
}

async function presentState(): Promise<BluetoothState> {
  const granted = await Promise.all(
    runTimePermissions().map((permission) => PermissionsAndroid.check(permission)),
  );
  const radio = await bleManager().state();
  if (radio === State.Unsupported) return 'unsupported';
  if (radio === State.Unauthorized || granted.includes(false)) return 'permission_refused';
  return radio === State.PoweredOn ? 'on' : 'off';
}

const promptAnswered = createListeners();

export function watchBluetooth(listener: (state: BluetoothState) => void): Unsubscribe {
  let watching = true;
  let reported: BluetoothState | undefined;

  async function report() {
    const state = (await presentState().catch(reportingAs('bluetooth.state'))) ?? 'off';
    if (!watching || state === reported) return;
    reported = state;
    listener(state);
  }

  const radio = bleManager().onStateChange(report);
  // Android has no event for a permission, which changes in a prompt or in Settings.
  const stopOnPrompt = promptAnswered.add(report);
  const stopOnForeground = onForeground(report);
  void report();

  return () => {
    watching = false;
    radio.remove();
    stopOnPrompt();
    stopOnForeground();
  };
}

export async function requestBluetoothAccess(): Promise<void> {
  if (Platform.OS === 'android') await PermissionsAndroid.requestMultiple(runTimePermissions());
  else bleManager();
  await promptAnswered.notify();
}
