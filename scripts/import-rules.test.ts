import { ESLint } from 'eslint'
import { expect, test } from 'vitest'

const RULE = 'layout/one-way-imports'

// The project's own settings, less the type checker, which a planted file has no place in.
const eslint = new ESLint({
  overrideConfig: { languageOptions: { parserOptions: { project: false } } },
  ruleFilter: ({ ruleId }) => ruleId === RULE,
})

async function breachesIn(filePath: string, specifier: string) {
  const [result] = await eslint.lintText(
    `import '${specifier}'\nexport * from '${specifier}'\nvoid import('${specifier}')\n`,
    { filePath },
  )
  return result!.messages.map(({ ruleId }) => ruleId)
}

test.each([
  ['src/features/faults/a-service.ts', '#/features/fleet/a-service.ts'],
  ['src/features/photos/a-router.ts', '../fleet/a-service.ts'],
  ['src/features/fleet/a-router.ts', '../faults/a-router.ts'],
  ['src/features/fleet/a-service.ts', '../faults/a-store.ts'],
  ['src/features/fleet/a-router.ts', './a-store.ts'],
  ['src/features/fleet/a-service.ts', 'drizzle-orm'],
  ['src/features/fleet/a-store.ts', './a-service.ts'],
  ['src/features/unlisted/a-service.ts', '#/lib/company.ts'],
  ['src/features/backup/a-service.ts', '#/db/embedded/a.ts'],
  ['src/db/a.ts', '../lib/company.ts'],
  ['src/lib/a.ts', '@/lib/signal.ts'],
  ['packages/domain/src/photos/a.ts', '../fleet/vehicle.ts'],
  ['packages/domain/src/a.ts', 'node:fs'],
  ['mobile/lib/a.ts', '../features/hours/a.tsx'],
  ['mobile/lib/a.ts', 'react'],
  ['mobile/features/faults/a.tsx', '@/features/fleet/a.tsx'],
])('%s may not import %s', async (file, specifier) => {
  expect(await breachesIn(file, specifier)).toEqual([RULE, RULE, RULE])
})

test.each([
  ['src/features/fleet/a-service.ts', '#/features/faults/a-service.ts'],
  ['src/features/fleet/a-store.ts', '#/db/schema/fleet.ts'],
  ['src/app.ts', '#/features/fleet/a-router.ts'],
  ['mobile/features/fleet/a.tsx', '@film-crew/domain/fleet/vehicle'],
])('%s may import %s', async (file, specifier) => {
  expect(await breachesIn(file, specifier)).toEqual([])
})
