import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { BUILD_TIME_OUT, expo, ROOT } from './expoCli';

const OUTPUT = path.join(ROOT, '.cache', `phone-bundles-${process.pid}`);
// Compiling proves that the phone's engine accepts the code, but Linux on Arm has no compiler.
const BYTECODE = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

const readJson = (file: string) => JSON.parse(readFileSync(path.join(OUTPUT, file), 'utf8'));

beforeAll(
  () => expo(ROOT, ['export', '--source-maps', '--output-dir', OUTPUT, ...BYTECODE]),
  BUILD_TIME_OUT,
);

afterAll(() => rmSync(OUTPUT, { recursive: true, force: true }));

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  let sources: string[];

  beforeAll(() => {
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    ({ sources } = readJson(`${bundle}.map`));
  });

  test('holds the app and the real adapters', () => {
    expect(sources).toEqual(
      expect.arrayContaining(['/index.ts', '/app/App.tsx', '/services/device/phoneDevice.ts']),
    );
  });

  test('holds no stand-in, test, benchmark or server code', () => {
    const stray = /^\/(dev|test|bench|backend|node_modules\/(binnacle-dev|react-native-web|pg))\//;
    expect(sources.filter((source) => stray.test(source))).toEqual([]);
  });
});
