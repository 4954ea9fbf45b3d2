import fc from 'fast-check'
import { expect, test } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'
import { dayEntry, memoryDisk, openPhone } from '@/testing/queue-rig.ts'

const server = serverForFile()

const fault = fc.constantFrom(
  'none',
  'lost request',
  'lost reply',
  '500',
  '500 after commit',
  '401',
  'killed after commit',
)
const step = fc.constantFrom('save', 'save', 'send', 'restart')

test('through lost requests and replies, 500s, 401s and restarts, every op is applied once, in order', async () => {
  const shoot = { shootId: (await server.addShoot()).id }
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 20, size: 'max' }),
      fc.array(fault, { maxLength: 25, size: 'max' }),
      async (steps, plannedFaults) => {
        const [crew, disk, faults] = [
          await server.addUser(['hours']),
          memoryDisk(),
          [...plannedFaults],
        ]

        async function launch() {
          const life = { dead: false }
          const phone = await openPhone(disk, crew, async (url, init) => {
            const next = faults.shift()
            if (next === '401')
              return server.fetch(url, {
                ...init,
                headers: { Authorization: 'Bearer expired' },
              })
            const reply =
              next === 'lost request' || next === '500'
                ? null
                : await server.fetch(url, init)
            if (next === 'killed after commit') {
              life.dead = true
              phone.close()
            }
            if (next?.startsWith('500'))
              return new Response('', {
                status: 500,
                headers: { 'Film-Crew-Installation': 'company' },
              })
            return !reply || next === 'lost reply'
              ? Promise.reject(new TypeError('Network request failed'))
              : reply
          })
          return { phone, life }
        }
        let app = await launch()
        async function restart() {
          app.phone.close()
          app = await launch()
        }

        // Each op corrects the same day, so the day's history shows what was applied, and in which order.
        const { id } = dayEntry(0, shoot).payload
        const saved: number[] = []
        for (const action of ['save', ...steps]) {
          if (action === 'restart' || app.life.dead) await restart()
          if (action === 'send') await app.phone.sendNow()
          if (action !== 'save') continue
          const mealMinutes = saved.length
          await app.phone.add(dayEntry(0, shoot, { id, mealMinutes })).then(
            () => saved.push(mealMinutes),
            () => expect(app.life.dead).toBe(true),
          )
        }
        for (
          let round = 0;
          disk.files.size > 0 && round <= plannedFaults.length;
          round += 1
        ) {
          await restart()
          await app.phone.sendNow()
        }
        app.phone.close()

        const { revisions } = (await crew.get(`/workdays/${id}/revisions`)).body
        expect(
          revisions.map((revision: any) => revision.after.mealMinutes),
        ).toEqual(saved)
        expect(disk.files.size).toBe(0)
      },
    ),
    { seed: 20270106, numRuns: 30 },
  )
})
