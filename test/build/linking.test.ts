import { execFileSync } from 'node:child_process';

import { ROOT } from './expoCli';

test.each([
  ['android', true],
  ['ios', false],
])('on %s, the second location library is linked: %s', (platform, linked) => {
  const command = [require.resolve('expo/bin/autolinking'), 'react-native-config', '--json'];
  const answer = execFileSync(process.execPath, [...command, '--platform', platform], {
    cwd: ROOT,
  });
  const libraries = Object.keys(JSON.parse(String(answer)).dependencies);
  expect(libraries).toContain('react-native-ble-plx');
  expect(libraries.includes('@react-native-community/geolocation')).toBe(linked);
});
