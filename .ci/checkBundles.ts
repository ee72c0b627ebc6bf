// Checks what `expo export --source-maps` put in each phone's bundle.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

const NEEDED = ['/index.ts', '/app/App.tsx', '/services/device/phoneDevice.ts'];
const STRAY = /^\/(dev|test|bench|backend|node_modules\/(binnacle-dev|react-native-web|pg))\//;

const readJson = (file: string) => JSON.parse(readFileSync(`dist/${file}`, 'utf8'));

for (const platform of ['android', 'ios']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const sources: string[] = readJson(`${bundle}.map`).sources;
  const missing = NEEDED.filter((source) => !sources.includes(source));
  const stray = sources.filter((source) => STRAY.test(source));
  assert.deepEqual({ platform, missing, stray }, { platform, missing: [], stray: [] });
  console.log(`The ${platform} bundle holds the real adapters, and no stand-in or server code.`);
}
