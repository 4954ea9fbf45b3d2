import { randomUUID } from 'node:crypto'
import fc from 'fast-check'
import { expect, test } from 'vitest'

import { baseOf } from '@film-crew/domain/corrections'
import { laterBy } from '@film-crew/domain/hours/stamp'
import { correctionOf } from '@film-crew/domain/ops'

import { serverForFile } from '#/testing/test-server.ts'
import {
  dayEntry,
  memoryDisk,
  noSignal,
  openPhone,
} from '@/testing/queue-rig.ts'
import { withCallEntries } from '../calls/call-entries.ts'
import { baseOfDay, overlayQueue } from '../hours/logged-days.ts'
import { choicesOf, settleEntry } from './clash-form.ts'

const server = serverForFile()

// Every edit writes a value of its own, so each can be followed to its end.
const FIELDS = {
  'workday.save': ['endAt', 'mealMinutes', 'note'],
  'call.save': ['endAt', 'place', 'note'],
} as const
type Edit = keyof typeof FIELDS

const step = fc.record({
  action: fc.constantFrom(
    ...(['edit', 'edit', 'edit', 'edit', 'refused edit', 'open form'] as const),
    ...(['their edit', 'their edit', 'signal', 'signal', 'look'] as const),
    ...([
      'settle',
      'discard',
      'set aside',
      'restart',
      'killed in a write',
    ] as const),
  ),
  type: fc.constantFrom<Edit>('workday.save', 'workday.save', 'call.save'),
  pick: fc.nat(59),
})
type Step = typeof step extends fc.Arbitrary<infer TStep> ? TStep : never

async function play(steps: Step[], met: Record<string, number>) {
  const note = (what: string) => void (met[what] = (met[what] ?? 0) + 1)
  const [me, clerk] = [
    await server.addUser(['hours', 'office']),
    await server.addUser(['office']),
  ]
  const day = dayEntry(0, { shootId: (await server.addShoot()).id }).payload
  const call = {
    ...day,
    id: randomUUID(),
    date: '2026-05-04',
    userIds: [me.id],
  }
  await me.op('workday.save', day)
  await me.op('call.save', call)
  const read = async (): Promise<Record<Edit, any>> => ({
    'workday.save': (await me.get(`/workdays/${day.id}`)).body.day,
    'call.save': (await me.get(`/office/calls/${call.id}`)).body.call,
  })
  const valuesIn = (type: Edit, record: any) =>
    FIELDS[type].map((field) => `${type} ${field} ${record[field]}`)

  const saved = new Set<string>()
  /** It reached the server, or its author changed it or gave it up. */
  const accountedFor = new Set<string>()
  const account = (values: string[]) =>
    values.forEach((one) => accountedFor.add(one))

  let signal = 'off'
  let writesLeft = Infinity
  const disk = memoryDisk()
  const mortal =
    <TArgs extends unknown[]>(write: (...args: TArgs) => Promise<void>) =>
    (...args: TArgs) =>
      writesLeft-- > 0 ? write(...args) : Promise.reject(new Error('Killed'))
  const launch = () =>
    openPhone(
      {
        ...disk,
        setItem: mortal(disk.setItem),
        removeItem: mortal(disk.removeItem),
      },
      me,
      async (url, init) => {
        if (signal === 'off') return noSignal()
        const reply = await server.fetch(url, init)
        for (const [type, record] of Object.entries(await read()))
          account(valuesIn(type as Edit, record))
        return signal === 'on' ? reply : noSignal()
      },
      { onRefused: (_entry, { code }) => note(code) },
    )
  let phone = await launch()
  const unsent = () =>
    phone.contents
      .get()
      .entries.filter(({ state }) => state !== 'sent') as any[]

  let view = await read()
  let openForm: Partial<Record<Edit, any>> = {}
  /** The record as the app's own screens would show it. */
  function shown(type: Edit) {
    const own = unsent().filter((entry) => entry.type === type)
    return type === 'call.save'
      ? withCallEntries([view[type]], own, [])[0]
      : baseOfDay(overlayQueue([view[type]], own, [])[0]!)
  }
  function changed(type: Edit, pick: number, count: number) {
    const field = FIELDS[type][pick % 3]!
    const values = { endAt: laterBy(day.endAt, count), mealMinutes: count }
    return [field, (values as any)[field] ?? `Text ${count}`] as const
  }

  async function edit({ action, type, pick }: Step, count: number) {
    const seen = openForm[type] ?? shown(type)
    openForm = {}
    const [field, value] = changed(type, pick, count)
    const payload = {
      ...seen,
      id: type === 'call.save' ? call.id : day.id,
      [field]: value,
      base: baseOf(correctionOf(type).record, seen),
      ...(action === 'refused edit' && { shootId: randomUUID() }),
    }
    await phone.add({ type, payload })
    saved.add(`${type} ${field} ${value}`)
    account([`${type} ${field} ${seen[field]}`])
    if (seen.shootId !== view[type].shootId) note('made from a doomed entry')
    if (unsent().some((one) => one.failure?.clashes && one.type === type))
      note('edited beside a clash')
  }

  const changesOf = ({ type, payload }: any) =>
    valuesIn(type, payload).filter(
      (one) => !valuesIn(type, payload.base).includes(one),
    )

  async function settle(entry: any, pick: number) {
    const choices = choicesOf(entry)
    const sides = choices.map((_, at) => ((pick + at) % 2 ? 'mine' : 'theirs'))
    for (const [at, { stored }] of choices.entries())
      if (sides[at] === 'theirs')
        account(
          Object.keys(stored).map(
            (field) => `${entry.type} ${field} ${entry.payload[field]}`,
          ),
        )
    const settled = settleEntry(entry, sides)
    await (settled ? phone.add(settled, entry.slot) : phone.discard(entry))
    note('settled')
  }

  async function restart() {
    phone.close()
    await phone.sendNow()
    writesLeft = Infinity
    phone = await launch()
  }

  for (const [index, one] of steps.entries()) {
    const { action, type, pick } = one
    const failed = unsent().filter(({ failure }) => failure)
    const chosen = failed[pick % failed.length]
    const stuck = unsent().find(({ state }) => state === 'waiting')
    if (action === 'edit' || action === 'refused edit')
      await edit(one, index + 1)
    if (action === 'open form') openForm = { [type]: shown(type) }
    if (action === 'their edit') {
      const [field, value] = changed(type, pick, index + 1)
      const payload = {
        ...(await read())[type],
        shootName: null,
        [field]: value,
      }
      await clerk.op(type, { ...payload, reason: 'From the report' })
    }
    if (action === 'signal') signal = ['on', 'off', 'loses replies'][pick % 3]!
    if (action === 'look' && signal === 'on') view = await read()
    if (action === 'settle' && chosen?.failure.clashes)
      await settle(chosen, pick)
    if (action === 'discard' && chosen) {
      account(changesOf(chosen))
      await phone.discard(chosen)
    }
    if (action === 'set aside' && stuck) await phone.setAside(stuck)
    if (action === 'killed in a write') [signal, writesLeft] = ['on', pick % 3]
    await phone.sendNow()
    if (action === 'restart' || action === 'killed in a write') await restart()
    await phone.sendNow()
  }

  signal = 'on'
  await phone.sendNow()
  phone.close()
  expect(unsent().filter(({ failure }) => !failure)).toEqual([])
  account(unsent().flatMap(changesOf))
  expect([...saved].filter((value) => !accountedFor.has(value))).toEqual([])
}

test('every saved field ends on the server or in the failed list, unless its author changed or discarded it', async () => {
  const met: Record<string, number> = {}
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 25, maxLength: 50, size: 'max' }),
      (steps) => play(steps, met),
    ),
    { seed: 20270106, numRuns: 30, endOnFailure: true },
  )
  // The runs must have met what they are about.
  for (const what of [
    'changed_meanwhile',
    'not_found',
    'settled',
    'edited beside a clash',
    'made from a doomed entry',
  ])
    expect(met[what], what).toBeGreaterThan(2)
})
