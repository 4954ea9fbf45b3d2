import { createHash } from 'node:crypto'
import { join } from 'node:path'
import { pino } from 'pino'

import { createApp } from '#/app.ts'
import type { Company } from '#/lib/company.ts'

export const RELEASED_FOLDER = join(
  import.meta.dirname,
  '../features/backup/released',
)

/** What a release showed of the company in its backup, kept beside that backup. */
export interface ReleasedViews {
  madeAt: string
  installationId: string
  rowCounts: Record<string, number>
  /** An op that it had applied, and its answer. */
  sent: { email: string; op: object; answer: object }
  people: { email: string; password: string; replies: Record<string, object> }[]
}

/** Signs in and returns how to call the API. An image comes back as its digest. */
export async function viewAs(
  company: Company,
  credentials: { email: string; password: string },
) {
  const app = createApp(company, {
    log: pino({ level: 'error' }),
    proxyCount: 0,
  })
  let token = ''
  async function call(path: string, body?: object): Promise<any> {
    const response = await app.request(path, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    })
    if (!response.ok) throw new Error(`${path}: ${await response.text()}`)
    if (!path.startsWith('/photos/')) return response.json()
    const image = Buffer.from(await response.arrayBuffer())
    return { sha256: createHash('sha256').update(image).digest('hex') }
  }
  token = (await call('/auth/sign-in', credentials)).token
  return call
}
