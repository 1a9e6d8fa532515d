const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Forbids imports that match `patterns` in `files`. Product code never imports `dev/`. */
function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'date-fns',
              message: 'Import date-fns/<function>: Metro bundles the index whole.',
            },
            { name: '@expo/vector-icons', message: 'Use components/shared/Icon.' },
          ],
          patterns: ['@/dev/*', '**/dev/*', ...patterns],
        },
      ],
    },
  };
}

const firebaseSdk = ['firebase', 'firebase/*'];
const views = ['@/app/*', '@/components/*'];
const stores = ['@/lib/stores/*'];
const outbox = ['@/lib/outbox/*'];
const firestore = ['@/lib/firestore/*'];

module.exports = defineConfig([
  { ignores: ['**/build/', '**/.expo/', '**/android/', '**/ios/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  // Native-only modules crash at import in a browser, so the dev entry requires them on demand.
  { files: ['dev/services/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  restrictImports(['index.ts', 'constants/**', 'lib/**', 'widgets/**'], []),
  restrictImports(['app/**'], [...firebaseSdk, ...firestore, ...outbox]),
  restrictImports(['components/**'], ['@/app/*', ...firebaseSdk, ...firestore, ...outbox]),
  restrictImports(['lib/stores/**'], [...views, ...firebaseSdk]),
  restrictImports(['lib/outbox/**'], [...views, ...stores, ...firebaseSdk]),
  restrictImports(['lib/firestore/**'], [...views, ...stores, ...outbox]),
  restrictImports(
    ['lib/domain/**'],
    [...views, ...stores, ...outbox, ...firestore, ...firebaseSdk],
  ),
  restrictImports(['types/**'], [...views, '@/lib/*']),
  restrictImports(
    ['functions/**'],
    [...views, '@/constants/*', '!@/constants/palette.json', '@/lib/*', '!@/lib/domain'],
  ),
]);
