import type { Command } from 'commander'

import { readSettings } from '#/env.ts'
import { openCompany, scopeOf } from '#/lib/company.ts'
import type { Settings } from '#/env.ts'
import type { Company, Scope } from '#/lib/company.ts'

export function isDemo(command: Command): boolean {
  return command.optsWithGlobals<{ demo?: boolean }>().demo ?? false
}

export function settingsFor(command: Command): Settings {
  return readSettings({ demo: isDemo(command) })
}

/** `reads` refuses a folder with no database; `writes` makes one. */
export async function withCompany(
  command: Command,
  intent: 'reads' | 'writes',
  work: (scope: Scope, company: Company) => Promise<void>,
): Promise<void> {
  const demo = isDemo(command)
  const company = await openCompany({
    ...settingsFor(command),
    mustExist: intent === 'reads' && !demo,
  })
  try {
    if (demo)
      await (
        await import('#/sample/sample-company.ts')
      ).ensureSampleCompany(company)
    await work(scopeOf(company), company)
  } finally {
    await company.close()
  }
}
