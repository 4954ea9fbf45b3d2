import fc from 'fast-check'
import { expect, test } from 'vitest'

import { baseOf } from '@film-crew/domain/corrections'
import { correctionOf } from '@film-crew/domain/ops'

import { addVan } from '#/features/fleet/testing/test-fleet.ts'
import { serverForFile } from '#/testing/test-server.ts'
import { dayEntry, phoneWithSignal } from '@/testing/queue-rig.ts'
import { applyEntries } from './apply-entries.ts'
import { settleEntry } from './clash-form.ts'
import { canRetryAsItIs } from './queue-entry.ts'

const server = serverForFile()

// Every edit writes a value of its own, so a stored value tells who wrote it and what they had seen.
const FIELDS = {
  'vehicle.save': ['model', 'notes'],
  'document.save': ['number', 'issuer'],
  'workday.save': ['note', 'mealMinutes'],
} as const
type Edit = keyof typeof FIELDS
const EDITS = Object.keys(FIELDS) as Edit[]

const step = fc.record({
  phone: fc.nat(2),
  action: fc.constantFrom(
    ...([
      'edit',
      'edit',
      'edit',
      'edit',
      'edit',
      'day',
      'day',
      'trip',
    ] as const),
    ...(['signal', 'signal', 'look', 'mend', 'mend', 'discard'] as const),
    'set aside',
  ),
  pick: fc.nat(59),
})
type Step = typeof step extends fc.Arbitrary<infer TStep> ? TStep : never

async function play(steps: Step[], counts: Record<string, number>) {
  const [crew, colleague] = [
    await server.addUser(['hours', 'fleet']),
    await server.addUser(['fleet']),
  ]
  const shoot = { shootId: (await server.addShoot()).id }
  const [van, otherVan] = [await addVan(crew), await addVan(crew)]
  const day = dayEntry(-1, shoot).payload
  await crew.op('workday.save', day)
  await van.op('document.save', { kind: 'insurance', expiresOn: '2030-01-01' })

  async function stored(): Promise<Record<Edit, any>> {
    const { vehicle, documents } = await van.record()
    return {
      'vehicle.save': vehicle,
      'document.save': documents[0],
      'workday.save': (await crew.get(`/workdays/${day.id}`)).body.day,
    }
  }
  const valuesIn = (records: Record<Edit, any>) =>
    EDITS.flatMap((type) =>
      FIELDS[type].map((field) => `${field}=${records[type][field]}`),
    )
  const written = new Map<string, { phone: number; seen: Set<string> }>()
  const overwrites: string[] = []
  let last = await stored()
  let turn: Promise<unknown> = Promise.resolve()

  /** One request at a time, so that each change is laid at the right phone's door. */
  const watchedFetch = (phone: number) => (url: string, init: RequestInit) => {
    const reply = turn.then(async () => {
      const response = await server.fetch(url, init)
      const before = valuesIn(last)
      last = await stored()
      valuesIn(last).forEach((value, index) => {
        const write = written.get(value)
        const hadSeen = write?.phone === phone && write.seen.has(before[index]!)
        if (value !== before[index] && !hadSeen)
          overwrites.push(`${before[index]} by ${value}`)
      })
      return response
    })
    turn = reply
    return reply
  }
  const phones = await Promise.all(
    [crew, crew, colleague].map(async (user, index) => ({
      ...(await phoneWithSignal(user, watchedFetch(index), {
        onRefused: (_entry, { code }) =>
          void (counts[code] = (counts[code] ?? 0) + 1),
      })),
      index,
      view: last,
      seen: new Set<string>(),
      isDriving: false,
    })),
  )
  type Phone = (typeof phones)[number]
  let count = 0

  async function edit(phone: Phone, pick: number) {
    const type = EDITS[pick % (phone.index === 2 ? 2 : 3)]!
    const field = FIELDS[type][pick % 5 < 3 ? 0 : 1]
    const [shown] = applyEntries([phone.view[type]], phone.unsent(), {
      [type]: {
        idOf: ({ id }: any) => id,
        apply: (before: any, { payload }: any) =>
          before && { ...before, ...payload },
      },
    })
    const value = field === 'mealMinutes' ? count : `Text ${count}`
    phone.seen.add(`${field}=${shown[field]}`)
    written.set(`${field}=${value}`, {
      phone: phone.index,
      seen: new Set(phone.seen),
    })
    const base = baseOf(correctionOf(type).record, shown)
    const payload = { ...shown, shootName: null, [field]: value, base }
    // Some are refused for another reason.
    if (type === 'vehicle.save' && pick > 50)
      payload.plate = otherVan.entry.plate
    await phone.add({ type, payload })
  }

  async function mend(phone: Phone, pick: number) {
    const failed = phone.unsent().filter(({ failure }) => failure)
    const entry = failed[pick % failed.length]
    if (!entry) return
    const { clashes, code } = entry.failure!
    if (clashes) {
      const shown = clashes.flatMap((clash) => Object.entries(clash.stored))
      for (const [field, value] of shown) {
        const mine = written.get(`${field}=${(entry.payload as any)[field]}`)
        mine?.seen.add(`${field}=${String(value)}`)
      }
      const sides = clashes.map((_, at) =>
        (pick + at) % 3 ? 'mine' : 'theirs',
      )
      const settled = settleEntry(entry, sides)
      await (settled ? phone.add(settled, entry.slot) : phone.discard(entry))
    } else if (code === 'unknown_shoot' || !canRetryAsItIs(entry)) {
      const named = { shootName: null, sameShootAsLast: null, ...shoot }
      const payload = { ...entry.payload, ...named }
      await phone.add({ type: entry.type, payload } as never, entry.slot)
    } else await phone.retry([entry])
  }

  async function expectOnlyNeedfulHolds(phone: Phone) {
    const { days } = (await crew.get('/workdays/recent')).body
    const unsent = phone.unsent() as any[]
    for (const held of unsent.filter(({ state }) => state === 'held')) {
      counts.held = (counts.held ?? 0) + 1
      const maker = unsent.find(({ slot }) => slot === held.waitsFor[0])
      expect(['failed', 'held']).toContain(maker.state)
      if (held.type === 'vehicle.return') {
        expect(maker.payload.km).toBe(held.payload.km)
        continue
      }
      expect(held.payload.sameShootAsLast).toBe(true)
      const onServer = days.map(({ id }: any) => id)
      // Unless its reply was lost, and the phone has yet to find out.
      if (maker.failure?.code !== 'set_aside')
        expect(onServer).not.toContain(maker.payload.id)
      expect(
        days.filter(
          ({ startAt, note }: any) =>
            note === `Phone ${phone.index}` &&
            startAt > maker.payload.startAt &&
            startAt < held.payload.startAt,
        ),
      ).toEqual([])
    }
  }

  const tripKm = [0, 0, 0]
  for (const { action, pick, phone: index } of steps) {
    const phone = phones[index]!
    const any = phone.unsent()[pick % phone.unsent().length]
    count += 1
    if (action === 'edit') await edit(phone, pick)
    if (action === 'day' && index < 2) {
      const ways = [shoot, { shootName: 'Typo' }, { sameShootAsLast: true }]
      const more = { note: `Phone ${index}` }
      await phone.add(dayEntry(count, ways[pick % 3] as never, more))
    }
    if (action === 'trip') {
      if (!phone.isDriving) tripKm[index] = count
      await phone.add({
        type: phone.isDriving ? 'vehicle.return' : 'vehicle.take',
        payload: {
          vehicleId: otherVan.id,
          km: tripKm[index]!,
          at: new Date(Date.UTC(2026, 4, 1, count)).toISOString(),
        },
      })
      phone.isDriving = !phone.isDriving
    }
    if (action === 'signal')
      phone.network.signal = (['on', 'off', 'loses replies'] as const)[
        pick % 3
      ]!
    if (action === 'mend') await mend(phone, pick)
    if (action === 'discard' && any && any.state !== 'waiting')
      await phone.discard(any)
    if (action === 'set aside' && any?.state === 'waiting' && any.lastError)
      await phone.setAside(any)
    await phone.sendNow()
    if (phone.network.signal !== 'on') continue
    if (action === 'look') phone.view = last
    expect(phone.unsent().map(({ state }) => state)).not.toContain('waiting')
    await expectOnlyNeedfulHolds(phone)
  }

  for (const phone of phones) {
    await phone.enter()
    await expectOnlyNeedfulHolds(phone)
    for (let round = 1; round <= steps.length; round += 1) {
      const failed = phone.unsent().find(({ failure }) => failure)
      if (!failed) break
      await mend(phone, 0)
      await phone.sendNow()
      const again = phone.unsent().find(({ slot }) => slot === failed.slot)
      if (again) await phone.discard(again)
    }
    expect(phone.unsent()).toEqual([])
    phone.close()
  }
  expect(overwrites).toEqual([])
}

test('three phones never overwrite what they had not seen, and hold only what must wait', async () => {
  const counts: Record<string, number> = {}
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 30, maxLength: 60, size: 'max' }),
      (steps) => play(steps, counts),
    ),
    { seed: 20270106, numRuns: 15, endOnFailure: true },
  )
  // The runs must have met what they are about.
  for (const met of ['changed_meanwhile', 'unknown_shoot', 'in_use', 'held'])
    expect(counts[met], met).toBeGreaterThan(2)
})
