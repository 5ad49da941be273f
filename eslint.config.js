const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');

// A layer may import only from itself and from the layers after it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['services', 'store'],
  ['utils', 'config', 'types', 'generated'],
];
const toSourcePaths = directories => directories.map(directory => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
}));
const screenGroupZones = readdirSync('./src/screens').map(group => ({
  target: `./src/screens/${group}`,
  from: './src/screens',
  except: [`./${group}`],
}));
const releaseZone = { target: ['./src', './App.tsx', './index.js'], from: ['./dev', './test'] };

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'server', 'dist', 'src/generated', '.dev-data', 'test-results'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...screenGroupZones, releaseZone] },
      ],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks these, and the rules parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'react/no-unescaped-entities': ['error', { forbid: ['>', '}'] }],
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixture callback is named `use`, which the rule mistakes for a React hook.
  { files: ['test/e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
