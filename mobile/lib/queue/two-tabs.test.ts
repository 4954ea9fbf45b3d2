import fc from 'fast-check'
import { expect, test } from 'vitest'

import { serverForFile } from '#/testing/test-server.ts'
import {
  dayEntry,
  memoryDisk,
  noSignal,
  openPhone,
} from '@/testing/queue-rig.ts'

const server = serverForFile()

const step = fc.record({
  tab: fc.constantFrom(0, 1),
  action: fc.constantFrom('save', 'save', 'send', 'send both', 'catch up'),
  signal: fc.constantFrom('on', 'off', 'loses replies'),
})

test('two tabs that never wait for each other apply every op once, in the order of saving', async () => {
  const shoot = { shootId: (await server.addShoot()).id }
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 14, size: 'max' }),
      async (steps) => {
        const [crew, disk] = [await server.addUser(['hours']), memoryDisk()]
        let signal = 'off'
        const openTab = () =>
          openPhone(disk, crew, (url, init) =>
            signal === 'off'
              ? noSignal()
              : server
                  .fetch(url, init)
                  .then((reply) => (signal === 'on' ? reply : noSignal())),
          )
        const tabs = [await openTab(), await openTab()]
        const sendBoth = () => Promise.all(tabs.map((tab) => tab.sendNow()))
        // Each op corrects the same day, so its history shows what was applied, and in which order.
        const { id } = dayEntry(0, shoot).payload
        const saved: number[] = []
        async function save(tab: number) {
          const mealMinutes = saved.length
          await tabs[tab]!.add(dayEntry(0, shoot, { id, mealMinutes }))
          saved.push(mealMinutes)
        }

        await save(0)
        for (const { tab, action, ...network } of steps) {
          signal = network.signal
          if (action === 'save') await save(tab)
          if (action === 'send') void tabs[tab]!.sendNow()
          if (action === 'send both') await sendBoth()
          if (action === 'catch up') await tabs[tab]!.catchUp()
        }
        await sendBoth()
        signal = 'on'
        await sendBoth()
        await sendBoth()
        for (const tab of tabs) tab.close()

        const { revisions } = (await crew.get(`/workdays/${id}/revisions`)).body
        expect(revisions.map((one: any) => one.after.mealMinutes)).toEqual(
          saved,
        )
        expect(disk.files.size).toBe(0)
      },
    ),
    { seed: 20270106, numRuns: 15 },
  )
})

test('entries saved in the same instant are both kept, and both tabs put them in one order', async () => {
  const [crew, disk] = [await server.addUser(['hours']), memoryDisk()]
  const open = () => openPhone(disk, crew, noSignal)
  const tabs = [await open(), await open()]
  await Promise.all(
    tabs.map((tab, index) => tab.add(dayEntry(index, { shootName: 'Any' }))),
  )
  const orders = []
  for (const tab of tabs) {
    await tab.catchUp()
    orders.push(tab.contents.get().entries.map(({ opId }) => opId))
    tab.close()
  }
  expect(orders[0]).toHaveLength(2)
  expect(orders[1]).toEqual(orders[0])
})

test('a failed entry that is open in both tabs is retried only once', async () => {
  const shoot = { shootId: (await server.addShoot()).id }
  const [crew, disk] = [await server.addUser(['hours']), memoryDisk()]
  const first = await openPhone(disk, crew, server.fetch)
  await first.add(dayEntry(0, { shootName: 'No such shoot' }))
  await first.sendNow()
  const second = await openPhone(disk, crew, server.fetch)
  const { slot } = second.contents.get().entries[0]!

  await first.add(dayEntry(0, shoot), slot)
  const again = () => second.add(dayEntry(1, shoot), slot)
  await expect(again()).rejects.toMatchObject({ code: 'entry_settled' })
  await first.sendNow()
  await expect(again()).rejects.toMatchObject({ code: 'entry_settled' })
  for (const tab of [first, second]) tab.close()
  expect((await crew.get('/workdays?week=2026-W19')).body.days).toHaveLength(1)
})
