import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const strictSource = (files, project) => ({
  files,
  extends: [typescript.configs.strictTypeChecked],
  languageOptions: { parserOptions: { project, tsconfigRootDir: import.meta.dirname } },
  rules: {
    '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
    '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
  },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '.data', 'screenshots', 'test-results']),
  {
    files: ['mobile/**', 'dev/app/**', 'test/mobile/**'].map((folder) => `${folder}/*.{ts,tsx}`),
    extends: [expo],
    // TypeScript and dependency-cruiser already resolve every import, and much faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  typescript.configs.recommended,
  { rules: { eqeqeq: 'error', 'no-empty': 'error' } },
  strictSource(['{contract,server,bench}/**/*.ts', 'dev/server/**/*.ts'], './tsconfig.json'),
  strictSource(['mobile/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'], './dev/tsconfig.json'),
  {
    // Metro, Babel, Tailwind and Jest's mock factories load CommonJS.
    files: ['**/*.cjs', 'mobile/*.js', 'test/mobile/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
