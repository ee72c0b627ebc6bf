import { spawnSync } from 'node:child_process';

function brokenRules(file: string, imported: string): string[] {
  const lint = [
    'node_modules/eslint/bin/eslint.js',
    '--format=json',
    '--stdin',
    '--stdin-filename',
    file,
  ];
  const { stdout } = spawnSync(process.execPath, lint, {
    input: `import '${imported}';\n`,
    encoding: 'utf8',
  });
  return JSON.parse(stdout)[0].messages.map(({ ruleId }) => ruleId);
}

test.each([
  ['index.ts', './dev/node/virtualClock'],
  ['app/App.tsx', '../dev/node/virtualClock'],
  ['backend/modules/feed/feed.model.ts', '../tasks/tasks.model'],
  ['backend/server.ts', '../test/support/company'],
])('lint keeps %s from importing %s', (file, imported) => {
  expect(brokenRules(file, imported)).toEqual(['import/no-restricted-paths']);
});
