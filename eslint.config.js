import { tanstackConfig } from '@tanstack/eslint-config'
import reactHooks from 'eslint-plugin-react-hooks'

import { oneWayImports } from './scripts/import-rules.js'

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**']

export default [
  { ignores: ['**/.expo/**', 'mobile/{android,ios}/**', '**/*env.d.ts'] },
  ...tanstackConfig,
  {
    files: ['**/*.{js,ts,tsx}'],
    languageOptions: {
      parserOptions: {
        project: './tsconfig.lint.json',
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      'import/no-cycle': 'off',
      'import/order': 'off',
      'sort-imports': 'off',
      '@typescript-eslint/array-type': 'off',
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['{src,packages,mobile}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { layout: { rules: { 'one-way-imports': oneWayImports } } },
    rules: {
      'layout/one-way-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: reactHooks.configs.recommended.rules,
  },
  // Metro, Babel and Jest load their settings as CommonJS.
  { files: ['mobile/**/*.js'], rules: { 'import/no-commonjs': 'off' } },
]
