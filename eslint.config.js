import { tanstackConfig } from '@tanstack/eslint-config'
import reactHooks from 'eslint-plugin-react-hooks'

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**']

/** Imports run one way; each layer names what lies above it. */
function layer(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  }
}

const otherFeaturesInsides = {
  regex: '^#/features/.*-(store|router)\\.ts$',
  message: 'Reach another feature through its service.',
}
const above = (regex) => ({ regex, message: 'Imports run one way.' })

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
    rules: {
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
  layer(['packages/domain/**'], above('^(#/|@/|@film-crew/|node:)')),
  layer(['packages/api-client/**'], above('^(#/|@/|node:)')),
  layer(['mobile/lib/**'], above('^(#/|@/(app|features|components)/)')),
  layer(['mobile/components/**'], above('^(#/|@/(app|features)/)')),
  layer(['mobile/features/**'], above('^(#/|@/app/)')),
  layer(['src/db/**', 'src/lib/**'], above('^#/(features|cli)/')),
  layer(['src/features/**'], otherFeaturesInsides, above('^#/cli/')),
  layer(['src/cli/**'], otherFeaturesInsides),
  layer(
    ['src/features/**/*-router.ts'],
    above('-store\\.ts$|^#/db/(?!database)|^drizzle-orm'),
  ),
  layer(
    ['src/features/**/*-service.ts'],
    otherFeaturesInsides,
    above('-router\\.ts$|^#/db/schema|^drizzle-orm|^hono'),
  ),
  layer(
    ['src/features/**/*-store.ts'],
    above('^#/features/|-(router|service)\\.ts$'),
  ),
]
