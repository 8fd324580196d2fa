const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

// In each list a folder may import only those before it.
const LAYERS = ['quran', 'domain', 'lib', 'components', 'sync', 'features', 'app'];
const FEATURES = [
  'connection',
  'mushaf',
  'notifications',
  'comments',
  'assessment',
  'sessions',
  'progress',
  'parents',
  'students',
  'auth',
  'settings',
];

const oneWay = (folders) =>
  folders.slice(0, -1).map((target, index) => ({
    target,
    from: folders.slice(index + 1),
    message: 'Imports run one way: see docs/architecture.md.',
  }));

module.exports = defineConfig([
  globalIgnores(['.cache', '.expo', 'assets', 'dist', 'drizzle', 'public']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The compiler checks these, and they parse every imported package.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...oneWay(LAYERS.map((layer) => `src/${layer}`)),
            ...oneWay(FEATURES.map((feature) => `src/features/${feature}`)),
            { target: 'src', from: ['dev', 'bench', 'e2e', 'tools'] },
          ],
        },
      ],
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['src/**'], rules: { 'no-console': 'error' } },
  { files: ['**/*.test.{ts,tsx}'], rules: { 'import/no-restricted-paths': 'off' } },
]);
