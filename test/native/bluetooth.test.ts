import { PermissionsAndroid } from 'react-native';
import { BleErrorCode, ScanMode } from 'react-native-ble-plx';

import { createPhoneDevice } from '../../services/device/phoneDevice';
import { bleError, bleModule, emitBle } from './phone/bleRadio';
import { APP_PAGE, openedPage, systemPage } from './phone/settingsPage';
import { isAndroid, setAndroidApiLevel, setAppState, flushPromises } from './phone/system';

const EDDYSTONE = '0000feaa-0000-1000-8000-00805f9b34fb';
const UART = {
  serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  characteristicUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
};
const { bluetooth: phoneBluetooth, clock } = createPhoneDevice('https://binnacle.example');
const clientsMadeOnImport = bleModule.createClient.mock.calls.length;

jest.useFakeTimers();

test('loading the app does not bring up the permission prompt', () => {
  expect(clientsMadeOnImport).toBe(0);
});

describe('state', () => {
  let states: string[];
  let stopWatching: () => void;

  async function watch(radio: string) {
    states = [];
    bleModule.state.mockResolvedValue(radio);
    stopWatching = phoneBluetooth.watch((state) => states.push(state));
    await flushPromises();
  }

  async function switchTo(radio: string) {
    bleModule.state.mockResolvedValue(radio);
    emitBle('StateChangeEvent', radio);
    await flushPromises();
  }

  afterEach(() => stopWatching());

  test.each([
    ['PoweredOn', 'on'],
    ['PoweredOff', 'off'],
    ['Unknown', 'off'],
    ['Unauthorized', 'permission_refused'],
    ['Unsupported', 'unsupported'],
  ])('%s is %s', async (radio, state) => {
    await watch(radio);
    expect(states).toEqual([state]);
  });

  test('each change is reported once, for as long as it is watched', async () => {
    await watch('PoweredOn');
    await switchTo('Resetting');
    await switchTo('PoweredOff');
    stopWatching();
    await switchTo('PoweredOn');
    expect(states).toEqual(['on', 'off']);
  });

  if (isAndroid) {
    test.each([
      ['in the prompt', () => phoneBluetooth.requestAccess()],
      ['in Settings', () => setAppState('active')],
    ])('permission given %s is noticed', async (_where, comeBack) => {
      jest.mocked(PermissionsAndroid.check).mockResolvedValue(false);
      await watch('PoweredOn');
      jest.mocked(PermissionsAndroid.check).mockResolvedValue(true);
      await comeBack();
      await flushPromises();
      expect(states).toEqual(['permission_refused', 'on']);
    });

    test.each([
      [30, []],
      [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    ])('API level %i needs location and %j', async (level, more) => {
      setAndroidApiLevel(level);
      await phoneBluetooth.requestAccess();
      const names = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', ...more];
      expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(
        names.map((name) => `android.permission.${name}`),
      );
    });
  }
});

test.each([
  ['off', systemPage('BLUETOOTH_SETTINGS')],
  ['permission_refused', APP_PAGE],
] as const)('%s is fixed on the page %s', async (problem, page) => {
  await phoneBluetooth.openSettings(problem);
  expect(openedPage()).toBe(page);
});

describe('scanning', () => {
  const listeners = { onAdvert: jest.fn(), onError: jest.fn() };
  const tag = { id: 'AA', name: null, localName: 'Tag', rssi: -58, serviceUUIDs: [EDDYSTONE] };

  test('an advert fires the timers that fell due while they were frozen, once', () => {
    const stop = phoneBluetooth.scan([EDDYSTONE], listeners);
    const [due, notDue] = [jest.fn(), jest.fn()];
    clock.after(1000, due);
    const cancel = clock.after(5000, notDue);
    jest.setSystemTime(Date.now() + 2000);
    emitBle('ScanEvent', [null, tag]);
    expect(due).toHaveBeenCalledTimes(1);
    cancel();
    jest.advanceTimersByTime(10_000);
    expect([due.mock.calls.length, notDue.mock.calls.length]).toEqual([1, 0]);
    stop();
  });

  test('asks for every advert, and decodes service data', () => {
    const stop = phoneBluetooth.scan([EDDYSTONE], listeners);
    emitBle('ScanEvent', [null, { ...tag, serviceData: { [EDDYSTONE]: 'AO4B' } }]);
    emitBle('ScanEvent', [null, { ...tag, serviceUUIDs: null, serviceData: null }]);
    stop();
    emitBle('ScanEvent', [null, tag]);

    expect(bleModule.startDeviceScan).toHaveBeenCalledWith([EDDYSTONE], {
      allowDuplicates: true,
      scanMode: ScanMode.LowLatency,
    });
    const advert = { deviceId: 'AA', name: 'Tag', rssi: -58 };
    const serviceData = { [EDDYSTONE]: Uint8Array.of(0x00, 0xee, 0x01) };
    expect(listeners.onAdvert.mock.calls).toEqual([
      [{ ...advert, serviceUuids: [EDDYSTONE], serviceData }],
      [{ ...advert, serviceUuids: [], serviceData: {} }],
    ]);
  });

  test('reports an error whether it comes as a refusal or as an event', async () => {
    const error = bleError(BleErrorCode.ScanStartFailed);
    bleModule.startDeviceScan.mockRejectedValueOnce(new Error(error));
    const stop = phoneBluetooth.scan([EDDYSTONE], listeners);
    await flushPromises();
    expect(listeners.onError).toHaveBeenCalledTimes(1);
    emitBle('ScanEvent', [error, null]);
    expect(listeners.onError).toHaveBeenCalledTimes(2);
    stop();
  });

  test('stopping an old scan again leaves the new one running', () => {
    const stopOld = phoneBluetooth.scan([EDDYSTONE], listeners);
    stopOld();
    const stopNew = phoneBluetooth.scan([EDDYSTONE], listeners);
    stopOld();
    emitBle('ScanEvent', [null, tag]);
    expect(listeners.onAdvert).toHaveBeenCalledTimes(1);
    stopNew();
  });
});

describe('a reader', () => {
  const listeners = { onPacket: jest.fn(), onDisconnect: jest.fn() };
  const connect = () => phoneBluetooth.connect('R1', UART, listeners);
  const transaction = () => bleModule.monitorCharacteristicForDevice.mock.lastCall![3];

  beforeEach(() => {
    bleModule.characteristicsForDevice.mockResolvedValue([{ uuid: UART.characteristicUuid }]);
  });

  test('delivers packets until the app disconnects, which is not a lost link', async () => {
    const disconnect = await connect();
    emitBle('ReadEvent', [null, { value: 'MDA3DQ==' }, transaction()]);
    disconnect();
    emitBle('ReadEvent', [null, { value: 'MDA4DQ==' }, transaction()]);
    await flushPromises();

    expect(bleModule.connectToDevice).toHaveBeenCalledWith('R1', { timeout: 10_000 });
    expect(listeners.onPacket.mock.calls).toEqual([[Uint8Array.of(0x30, 0x30, 0x37, 0x0d)]]);
    expect(bleModule.cancelDeviceConnection).toHaveBeenCalledWith('R1');
    expect(listeners.onDisconnect).not.toHaveBeenCalled();
  });

  test('that goes out of range is reported once', async () => {
    await connect();
    emitBle('DisconnectionEvent', [null, { id: 'R1' }]);
    emitBle('ReadEvent', [bleError(BleErrorCode.DeviceDisconnected), null, transaction()]);
    await flushPromises();
    expect(listeners.onDisconnect).toHaveBeenCalledTimes(1);
  });

  test('of another kind is refused and let go', async () => {
    bleModule.characteristicsForDevice.mockResolvedValue([]);
    await expect(connect()).rejects.toThrow('has no characteristic');
    expect(bleModule.cancelDeviceConnection).toHaveBeenCalledWith('R1');
  });
});
