const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A layer may import only the layers after it.
const LAYERS = ['navigation', 'screens', 'hooks', 'store', 'services', 'db', 'domain', 'constants'];

function restrictImports(target, directories) {
  return { target, from: directories.map((directory) => `./src/${directory}`) };
}

const zones = [
  ...LAYERS.slice(1).map((layer, index) => restrictImports(`./src/${layer}`, LAYERS.slice(0, index + 1))),
  restrictImports('./src/components', ['navigation', 'screens', 'hooks', 'store', 'services', 'db']),
  restrictImports(['./src/store', './src/services', './src/db', './src/domain'], ['components']),
  restrictImports(['./App.js', './src/components', ...LAYERS.map((layer) => `./src/${layer}`)], ['adapters']),
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './tests'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['src/{constants,db,domain,services}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', '@expo/*'] }] },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', '{bench,e2e,plugins,scripts,targets,tests}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
]);
