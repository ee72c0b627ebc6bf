import { DeviceEventEmitter } from 'react-native';

const EVENTS = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent'] as const;
const OPERATION_CANCELLED = 2;

export const bleError = (errorCode: number) => JSON.stringify({ errorCode });

export const emitBle = (event: (typeof EVENTS)[number], payload: unknown) =>
  DeviceEventEmitter.emit(event, payload);

const monitors = new Map<string, (error: Error) => void>();
const device = async (id: string) => ({ id });

/** ble-plx's native module, so that the library's own JavaScript can run. */
export const bleModule = {
  ...Object.fromEntries(EVENTS.map((event) => [event, event])),
  addListener() {},
  removeListeners() {},
  createClient: jest.fn(),
  state: jest.fn(async () => 'PoweredOn'),
  startDeviceScan: jest.fn(async () => {}),
  stopDeviceScan: jest.fn(async () => {}),
  isDeviceConnected: jest.fn(async () => false),
  connectToDevice: jest.fn(device),
  cancelDeviceConnection: jest.fn(device),
  discoverAllServicesAndCharacteristicsForDevice: jest.fn(device),
  servicesForDevice: jest.fn(async () => []),
  characteristicsForDevice: jest.fn(async (): Promise<object[]> => []),
  monitorCharacteristicForDevice: jest.fn(
    (_device: string, _service: string, _characteristic: string, transaction: string) =>
      new Promise((_resolve, reject) => monitors.set(transaction, reject)),
  ),
  cancelTransaction: jest.fn(async (transaction: string) =>
    monitors.get(transaction)?.(new Error(bleError(OPERATION_CANCELLED))),
  ),
};
