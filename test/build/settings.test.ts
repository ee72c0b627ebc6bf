import { NO_API_ADDRESS, parseApiAddress } from '../../services/device/buildSettings/apiAddress';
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

test('the app is told its server, and which platforms have a map key', async () => {
  const { stdout } = await readConfig({ GOOGLE_MAPS_ANDROID_KEY: 'key', GOOGLE_MAPS_IOS_KEY: ' ' });
  expect(JSON.parse(stdout).extra).toEqual({
    apiUrl: 'https://binnacle.example',
    platformsWithMapKey: ['android'],
  });
});
