import { expect, test } from 'vitest'

import { readOverview } from '#/features/office/overview-service.ts'
import { serverForFile } from '#/testing/test-server.ts'
import { ensureSampleCompany } from './sample-company.ts'

const server = serverForFile()

test('the sample gives the office something of each kind, even just after midnight on a Monday', async () => {
  server.setClock('2027-03-28T22:10:00Z')
  const signIns = await ensureSampleCompany(server.company)
  expect(signIns.map(({ email }) => email)).toContain('office@example.com')
  expect(await readOverview(server.scope())).toMatchObject({
    missing: { dayCount: 3 },
    waitingRequests: 1,
    openAdjustments: 1,
    closedThrough: '2027-03-04',
  })
})
