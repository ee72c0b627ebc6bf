import { BleManager } from 'react-native-ble-plx';

let manager: BleManager | undefined;

/** Made at first use, because making it is what brings up the iOS permission prompt. */
export const bleManager = (): BleManager => (manager ??= new BleManager());
