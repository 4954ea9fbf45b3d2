// Adds this release's backup to the fixtures: npx tsx src/testing/keep-release-backup.ts
import { randomUUID } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import { gzipSync } from 'node:zlib'

import { shiftDate, weekOf } from '@film-crew/domain/calendar'

import { writeBackup } from '#/features/backup/backup-service.ts'
import { companyDate, openCompany, scopeOf } from '#/lib/company.ts'
import { ensureSampleCompany } from '#/sample/sample-company.ts'
import { version } from '../../package.json'
import { scratchFolder } from './film-crew-process.ts'
import { RELEASED_FOLDER, viewAs } from './released-backup.ts'
import type { ReleasedViews } from './released-backup.ts'

const file = join(RELEASED_FOLDER, `${version}.tar.gz`)
if (fs.existsSync(file)) throw new Error(`${file} is never replaced`)

const now = new Date()
const dataFolder = scratchFolder()
const company = await openCompany({
  dataFolder,
  timeZone: 'Europe/Madrid',
  clock: () => now,
})
const signIns = await ensureSampleCompany(company)
const daysAgo = (days: number) =>
  shiftDate(companyDate(scopeOf(company)), -days)
const weeks = [-7, 0, 7, 14, 21, 28, 35].map((days) => weekOf(daysAgo(days)))

async function viewsOf({ email, password, permissions }: (typeof signIns)[0]) {
  const call = await viewAs(company, { email, password })
  const replies: Record<string, object> = {}
  const read = async (path: string) => (replies[path] ??= await call(path))
  // Only the user, since the rest says when the server was restored.
  replies['/me'] = { user: (await call('/me')).user }
  for (const week of permissions.includes('hours') ? weeks : []) {
    const { days, deleted } = await read(`/workdays?week=${week}`)
    for (const { id } of [...days, ...deleted])
      await read(`/workdays/${id}/revisions`)
  }
  if (permissions.length < 4) return { email, password, replies }

  for (const path of ['/people', '/devices', '/categories']) await read(path)
  for (const path of ['people', 'requests']) await read(`/office/${path}`)
  for (const week of weeks) await read(`/office/week?week=${week}`)
  for (const { id } of (await read('/office/periods')).periods)
    await read(`/office/periods/${id}`)
  for (const week of weeks) await read(`/bookings?week=${week}`)
  for (const { id } of (await read('/shoots')).shoots)
    await read(`/shoots/${id}/subprojects`)
  for (const { id, code } of (await read('/items')).items) {
    await read(`/items/${id}`)
    await read(`/codes/${code}`)
  }
  for (const { id, photoId } of (await read('/vehicles')).vehicles) {
    await read(`/vehicles/${id}/documents`)
    let { nextCursor } = await read(`/vehicles/${id}`)
    while (nextCursor)
      ({ nextCursor } = await read(`/vehicles/${id}?cursor=${nextCursor}`))
    if (photoId) await read(`/photos/${photoId}`)
  }
  return { email, password, replies }
}

const { email, password } = signIns[0]!
const op = {
  opId: randomUUID(),
  type: 'workday.save',
  payload: {
    id: randomUUID(),
    shootName: 'Faro Norte',
    startAt: `${daysAgo(90)}T20:00-05:00`,
    endAt: `${daysAgo(89)}T07:15-05:00`,
    mealMinutes: 45,
    reason: 'Left out of a closed period',
    note: 'Night shoot abroad: “Día 1”\n🎬',
  },
}
const answer = await (await viewAs(company, { email, password }))('/ops', op)
weeks.push(weekOf(daysAgo(90)))
const people = []
for (const signIn of signIns) people.push(await viewsOf(signIn))

fs.mkdirSync(RELEASED_FOLDER, { recursive: true })
const { manifest } = await writeBackup({ dataFolder }, file)
const views: ReleasedViews = {
  madeAt: now.toISOString(),
  installationId: company.installationId,
  rowCounts: Object.fromEntries(
    manifest.tables.map(({ name, rowCount }) => [name, rowCount]),
  ),
  sent: { email, op, answer },
  people,
}
fs.writeFileSync(
  file.replace('.tar.gz', '.views.json.gz'),
  gzipSync(JSON.stringify(views)),
)
await company.close()
fs.rmSync(dataFolder, { recursive: true })
