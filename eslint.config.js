const { readdirSync } = require('node:fs');
const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const globals = require('globals');

// Imports run one way: each folder may import only those listed for it.
const mayImport = {
  domain: [],
  utils: ['domain'],
  stores: ['domain'],
  services: ['domain', 'utils', 'stores', 'assets'],
  contexts: ['domain', 'utils', 'stores', 'services'],
  hooks: ['domain', 'utils', 'stores', 'services', 'contexts'],
  components: ['domain', 'utils', 'stores', 'services', 'contexts', 'hooks', 'assets'],
  app: ['domain', 'utils', 'stores', 'services', 'contexts', 'hooks', 'components', 'assets'],
  backend: ['domain'],
  plugins: [],
};
const tooling = ['dev', 'test', 'bench'];
const folders = [...Object.keys(mayImport), 'assets', ...tooling];

// So do the backend's modules: each may import only those before it. One not listed comes last.
const moduleOrder = [
  ...['feed', 'flags', 'uploads', 'officeKeys', 'companies', 'operators', 'diagnostics', 'auth'],
  ...['vehicles', 'sessions', 'shifts', 'workdays', 'corrections'],
  ...['positions', 'tracks', 'visits', 'outages', 'fleet', 'reports', 'proximity'],
  ...['addresses', 'tasks', 'proof', 'weighing', 'tickets', 'photos'],
  ...['accounts', 'refusedWork', 'retention', 'driverData', 'changes', 'sync', 'sockets'],
];
const modules = readdirSync(`${__dirname}/backend/modules`);
const modulePath = (name) => `backend/modules/${name}`;

const zones = [
  { target: ['backend/core', 'backend/config'], from: 'backend/modules' },
  ...moduleOrder.map((name, index) => ({
    target: modulePath(name),
    from: modules
      .filter((other) => !moduleOrder.slice(0, index + 1).includes(other))
      .map(modulePath),
  })),
  ...Object.entries(mayImport).map(([target, allowed]) => ({
    target,
    from: folders.filter((folder) => folder !== target && !allowed.includes(folder)),
  })),
  { target: ['index.ts', 'app.config.ts'], from: [...tooling, 'backend'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/.cache', 'android', 'ios', 'test-results'] },
  expo,
  prettier,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      // tsc checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js', 'plugins/**'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
