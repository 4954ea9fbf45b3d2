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

/** `reads` refuses to start a new company. The database is closed when this returns, so do slow work after it. */
export async function withCompany<TResult>(
  command: Command,
  intent: 'reads' | 'writes',
  work: (scope: Scope, company: Company) => Promise<TResult>,
): Promise<TResult> {
  const demo = isDemo(command)
  const settings = settingsFor(command)
  const company = await openCompany({
    ...settings,
    mustExist: intent === 'reads' && !demo,
    onCreated: () => {
      if (!demo)
        console.error(`Started a new company in ${settings.dataFolder}`)
    },
  })
  try {
    if (demo)
      await (
        await import('#/sample/sample-company.ts')
      ).ensureSampleCompany(company)
    return await work(scopeOf(company), company)
  } finally {
    await company.close()
  }
}
