import './build.js'
import { spawnSync } from 'node:child_process'
import { existsSync, mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { ensureBrowser } from './browser.js'
import { ROOT, fail, readJson } from './set-up.js'

const scratch = mkdtempSync(join(tmpdir(), 'film-crew-tests-'))
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }))
const report = join(scratch, 'report.json')

const jestCounts = (result) => ({
  passed: result.numPassedTests,
  failed: result.numFailedTests,
  skipped: result.numPendingTests + result.numTodoTests,
})

const SUITES = {
  logic: {
    args: [
      'vitest',
      'run',
      '--reporter=default',
      '--reporter=json',
      `--outputFile.json=${report}`,
    ],
    counts: jestCounts,
  },
  screens: {
    folder: 'mobile',
    args: ['jest', '--json', `--outputFile=${report}`],
    counts: jestCounts,
  },
  browser: {
    args: ['playwright', 'test', '--reporter=list,json'],
    env: async () => ({
      CHROMIUM_PATH: await ensureBrowser(),
      PLAYWRIGHT_JSON_OUTPUT_FILE: report,
    }),
    counts: ({ stats }) => ({
      passed: stats.expected,
      failed: stats.unexpected + stats.flaky,
      skipped: stats.skipped,
    }),
  },
}

const format = ({ passed, failed, skipped }) =>
  `${passed} passed, ${failed} failed${skipped ? `, ${skipped} skipped` : ''}`

async function runSuite({ folder = '', args, env, counts }, filters) {
  rmSync(report, { force: true })
  const { status } = spawnSync('npx', ['--no-install', ...args, ...filters], {
    cwd: join(ROOT, folder),
    stdio: 'inherit',
    env: {
      ...process.env,
      // No test may reach the company of whoever runs it.
      FILM_CREW_DATA: join(scratch, 'data'),
      DATABASE_URL: undefined,
      ...(await env?.()),
    },
  })
  const result = existsSync(report)
    ? counts(readJson(report))
    : { passed: 0, failed: 0, skipped: 0 }
  // A suite that crashed, or ran nothing, has failed.
  if (status !== 0 || result.passed === 0) result.failed ||= 1
  return result
}

const [chosen, ...filters] = process.argv.slice(2)
if (chosen && !(chosen in SUITES))
  fail(`Usage: npm test [-- ${Object.keys(SUITES).join('|')} [filter]]`)

const total = { passed: 0, failed: 0, skipped: 0 }
const lines = []
for (const name of chosen ? [chosen] : Object.keys(SUITES)) {
  const result = await runSuite(SUITES[name], filters)
  for (const key of Object.keys(total)) total[key] += result[key]
  lines.push(`  ${name} tests: ${format(result)}`)
}
console.log(['', ...lines, format(total)].join('\n'))
process.exitCode = total.failed > 0 ? 1 : 0
