import { NO_API_ADDRESS, parseApiAddress } from '../../services/device/buildSettings/apiAddress';
import { parseBluetoothUuid } from '../../services/device/buildSettings/bluetoothUuid';
import { expo, ROOT } from './expoCli';

const readConfig = (settings: Record<string, string>) =>
  expo(ROOT, ['config', '--type', 'public', '--json'], settings);

test.each([
  ['https://binnacle.example', 'https://binnacle.example'],
  [' HTTPS://binnacle.example/ \r', 'https://binnacle.example'],
  ['https://binnacle.example:8443', 'https://binnacle.example:8443'],
  ['https://binnacle.example/v1', null],
  ['http://binnacle.example', null],
  ['binnacle.example', null],
  ['https://', null],
  ['https://office:secret@binnacle.example', null],
  ['https://binnacle.example/?depot=1', null],
  [undefined, null],
])('the address %j is read as %j', (setting, address) => {
  expect(parseApiAddress(setting)).toBe(address);
});

test.each(['', 'http://binnacle.example'])(
  'a build for the address %j stops with what to do, and no stack trace',
  async (BINNACLE_API_URL) => {
    const failure = await readConfig({ BINNACLE_API_URL }).catch((error) => error);
    expect(failure.code).toBe(1);
    expect(failure.stderr.trim().split('\n').at(-1)).toBe(NO_API_ADDRESS);
  },
);

test.each([
  [' 0xFFE0 ', '0000ffe0-0000-1000-8000-00805f9b34fb'],
  ['0000ffe0', '0000ffe0-0000-1000-8000-00805f9b34fb'],
  ['{6E400001-B5A3-F393-E0A9-E50E24DCCA9E}', '6e400001-b5a3-f393-e0a9-e50e24dcca9e'],
  ['6e400001b5a3f393e0a9e50e24dcca9e', '6e400001-b5a3-f393-e0a9-e50e24dcca9e'],
  ['FFE', null],
  ['UART', null],
  [undefined, null],
])('the reader UUID %j is read as %j', (setting, uuid) => {
  expect(parseBluetoothUuid(setting)).toBe(uuid);
});

test('a build with only one of a reader’s two UUIDs stops', async () => {
  await expect(readConfig({ RFID_SERVICE_UUID: 'FFE0' })).rejects.toThrow('Set both RFID_');
});

test('the app is told its server, its reader, and which platforms have a map key', async () => {
  const { stdout } = await readConfig({
    GOOGLE_MAPS_ANDROID_KEY: 'key',
    GOOGLE_MAPS_IOS_KEY: ' ',
    RFID_SERVICE_UUID: 'FFE0',
    RFID_CHARACTERISTIC_UUID: 'FFE1',
  });
  expect(JSON.parse(stdout).extra).toEqual({
    apiUrl: 'https://binnacle.example',
    platformsWithMapKey: ['android'],
    readerProfile: {
      serviceUuid: '0000ffe0-0000-1000-8000-00805f9b34fb',
      characteristicUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
    },
  });
});
