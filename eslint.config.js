const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'tools/e2e/**'];
const SERVER = ['@warehouse/server/*', '@/server/*'];
const REACT = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'];

/** Imports run one way: screens → components → hooks and context → services → core. */
function layer(folder, forbidden) {
  const message = `${folder}/ may not import this. See docs/architecture.md.`;
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group: forbidden, message }] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  // The compiler checks imports, and knows the workspaces' export maps.
  {
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  layer('app', SERVER),
  layer('components', ['@/app/*', ...SERVER]),
  layer('hooks', ['@/app/*', '@/components/*', ...SERVER]),
  layer('context', ['@/app/*', '@/components/*', ...SERVER]),
  layer('services', ['@/app/*', '@/components/*', '@/hooks/*', '@/context/*', ...SERVER]),
  layer('server', ['@/*', ...REACT]),
  layer('core', ['@/*', 'node:*', ...REACT, ...SERVER]),
  {
    files: ['{app,components}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', { name: 'fetch', message: 'Call the API through services/.' }],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Use a theme colour.' },
      ],
    },
  },
]);
