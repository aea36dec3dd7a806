const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// A layer imports from its own row and from the rows below it.
const LAYERS = [
  ['./src/navigation'],
  ['./src/screens'],
  ['./src/components', './src/hooks'],
  ['./context'],
  ['./src/store'],
  ['./src/api', './src/services'],
  ['./src/lib'],
];

// Type-only modules, which any layer may import.
const SHARED_TYPES = { './src/navigation': ['./types.ts'], './src/api': ['./api.types.ts'] };

const layerZones = LAYERS.flatMap((directories, layerIndex) =>
  LAYERS.slice(0, layerIndex)
    .flat()
    .map((upperDirectory) => ({
      target: directories,
      from: upperDirectory,
      except: SHARED_TYPES[upperDirectory],
      message: 'Imports run from the upper layers to the lower ones; see docs/architecture.md.',
    })),
);

const TEST_FILES = ['**/*.test.{ts,tsx}', 'acceptance/**', 'dev/testing/**'];

module.exports = defineConfig([
  { ignores: ['dist', 'dev/dist', '**/.expo', 'android', 'ios', 'src/api/schema.ts', 'playwright-report'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['App.tsx', 'index.ts', 'context/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: '.', from: './dev', message: 'Product code imports nothing from dev/.' },
            {
              target: ['./App.tsx', './context', './src/!(services)/**', './src/services/*.ts'],
              from: './src/services/device',
              message: 'Only index.ts imports the device adapters.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
