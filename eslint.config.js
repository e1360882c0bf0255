const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only the layers after it.
const LAYERS = ['app', 'components', 'services', 'utils', 'types'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((outerLayer) => `./src/${outerLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const productionZone = {
  target: ['./src', './index.ts', './create-root.tsx', './device-services.ts'],
  from: ['./dev', './test'],
  message: 'Production code must not import dev/ or test/.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc' },
          'newlines-between': 'ignore',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'src/utils imports no library.' }] },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
