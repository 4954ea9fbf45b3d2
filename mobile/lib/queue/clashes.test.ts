import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'

import { baseOf } from '@film-crew/domain/corrections'
import { formatShift, joinParts } from '@film-crew/domain/hours/figures'
import { correctionOf } from '@film-crew/domain/ops'

import { serverForFile } from '#/testing/test-server.ts'
import { dayEntry, phoneWithSignal } from '@/testing/queue-rig.ts'
import { choicesOf, settleEntry } from './clash-form.ts'
import { listChanges } from './entry-texts.ts'
import type { Side } from './clash-form.ts'

const server = serverForFile()

/** What a form saves when it opened on that record. */
const edit = (
  type: 'workday.save' | 'call.save',
  seen: any,
  changes: object,
) => ({
  type,
  payload: {
    ...seen,
    shootName: null,
    ...changes,
    base: baseOf(correctionOf(type).record, seen),
  },
})

async function setUp() {
  const user = await server.addUser(['hours', 'office'])
  const phone = await phoneWithSignal(user, server.fetch)
  const { payload } = dayEntry(1, { shootId: (await server.addShoot()).id })
  await user.op('workday.save', payload)
  const day = async () => (await user.get(`/workdays/${payload.id}`)).body.day
  async function settle(...sides: Side[]) {
    const [failed] = phone.unsent()
    const settled = settleEntry(failed!, { ...sides })
    await (settled ? phone.add(settled, failed!.slot) : phone.discard(failed!))
    expect(await phone.enter()).toEqual([])
  }
  return { user, phone, payload, day, settle }
}

test('a clash outlasts the next edit of its day, and can then still be settled', async () => {
  const { user, phone, payload, day, settle } = await setUp()
  const late = { endAt: '2026-05-05T22:00:00+02:00', note: 'Rain' }
  const offline = edit('workday.save', await day(), late)
  await user.op('workday.save', {
    ...payload,
    startAt: '2026-05-05T07:00:00+02:00',
  })
  expect(await phone.enter(offline)).toEqual(['failed'])

  const meal = { mealMinutes: 45 }
  expect(await phone.enter(edit('workday.save', await day(), meal))).toEqual([
    'failed',
  ])
  expect(listChanges(phone.unsent()[0]!)).toEqual([
    'Times: Tue 5 May, 08:00–22:00',
    'Note: Rain',
  ])
  await settle('both')
  expect(await day()).toMatchObject({
    ...late,
    ...meal,
    startAt: '2026-05-05T07:00:00+02:00',
  })
})

test.each([
  ['the same end', { endAt: '2026-05-05T19:00:00+02:00' }],
  ['a start after that end', { startAt: '2026-05-05T14:00:00+02:00' }],
])('an end is not combined with %s', async (_, theirs) => {
  const { user, phone, payload, day } = await setUp()
  const offline = edit('workday.save', await day(), {
    endAt: '2026-05-05T12:00:00+02:00',
  })
  await user.op('workday.save', { ...payload, ...theirs })
  await phone.enter(offline)
  expect(choicesOf(phone.unsent()[0]!)).toMatchObject([{ both: undefined }])
})

const on5th = (clock: string) => `2026-05-05T${clock}:00+02:00`
/** From "08:00–13:00, 17:00–23:00". */
const timesOf = (text: string) =>
  joinParts(
    text.split(', ').map((part) => {
      const [startAt, endAt] = part.split('–').map(on5th)
      return { startAt: startAt!, endAt: endAt! }
    }),
  )

test.each([
  ['07:00–13:00, 17:00–23:00', '07:00–14:00', '07:00–14:00, 17:00–23:00'],
  ['07:00–14:00', '07:00–13:00, 17:00–23:00', '07:00–14:00, 17:00–23:00'],
  ['03:00–05:00, 07:00–13:00', '06:30–12:00', '03:00–05:00, 06:30–12:00'],
  ['07:00–13:00, 17:00–23:00', '07:00–18:00', undefined],
  ['07:00–13:00, 17:00–23:00', '07:00–13:00, 18:00–22:00', undefined],
  ['07:00–14:00', '06:00–14:00', undefined],
])('07:00–13:00 made %s and %s combines as %s', async (mine, theirs, both) => {
  const { user, phone, payload, day, settle } = await setUp()
  await user.op('workday.save', { ...payload, ...timesOf('07:00–13:00') })
  const offline = edit('workday.save', await day(), timesOf(mine))
  await user.op('workday.save', { ...payload, ...timesOf(theirs) })
  expect(await phone.enter(offline)).toEqual(['failed'])
  expect(choicesOf(phone.unsent()[0]!)[0]!.both?.text).toBe(
    both && `Tue 5 May, ${both}`,
  )
  await settle(both ? 'both' : 'mine')
  expect(formatShift(await day())).toBe(both ?? mine)
})

async function addPartWhile(theirs: object) {
  const rig = await setUp()
  const first = { ...rig.payload, ...timesOf('07:00–13:00'), mealMinutes: 30 }
  await rig.user.op('workday.save', first)
  const offline = edit('workday.save', await rig.day(), {
    ...timesOf('07:00–13:00, 17:00–23:00'),
    mealMinutes: 60,
  })
  await rig.user.op('workday.save', { ...first, ...theirs })
  return { ...rig, states: await rig.phone.enter(offline) }
}

test.each([
  [45, 'both', 75],
  [60, 'both', 90],
  [60, 'mine', 60],
  [60, 'theirs', 60],
] as const)(
  'a second part’s 30 min meal meets a first that was made %s: %s gives %s',
  async (mealMinutes, side, total) => {
    const { states, settle, day } = await addPartWhile({ mealMinutes })
    expect(states).toEqual(['failed'])
    await settle(side)
    expect(await day()).toMatchObject({
      mealMinutes: total,
      workedMinutes: 720 - total,
    })
  },
)

test('a part and its meal that two people both added count once', async () => {
  const { states, day } = await addPartWhile({
    ...timesOf('07:00–13:00, 17:00–23:00'),
    mealMinutes: 60,
  })
  expect(states).toEqual([])
  expect((await day()).mealMinutes).toBe(60)
})

test('a call’s clash outlasts its next edit, and the person who was added is called', async () => {
  const { user, phone, payload, settle } = await setUp()
  const [ana, ben] = [
    await server.addUser(['hours']),
    await server.addUser(['hours']),
  ]
  const entry = {
    ...payload,
    id: randomUUID(),
    date: '2026-05-05',
    userIds: [user.id],
  }
  await user.op('call.save', entry)
  const call = async () =>
    (await user.get(`/office/calls/${entry.id}`)).body.call
  const offline = edit('call.save', await call(), {
    userIds: [user.id, ana.id],
  })
  await user.op('call.save', { ...entry, userIds: [user.id, ben.id] })
  await phone.enter(offline)

  const place = { place: 'Stage 4' }
  expect(await phone.enter(edit('call.save', await call(), place))).toEqual([
    'failed',
  ])
  await settle('mine')
  expect(await call()).toMatchObject({
    ...place,
    userIds: expect.arrayContaining([ana.id]),
  })
})

test.each([
  ['mine', true],
  ['theirs', false],
] as const)(
  'a delete that clashes on two fields is one choice: %s',
  async (side, isDeleted) => {
    const { user, phone, payload, day, settle } = await setUp()
    const { id, base } = edit('workday.save', await day(), {}).payload
    await user.op('workday.save', { ...payload, mealMinutes: 30, note: 'Rain' })
    await phone.enter({ type: 'workday.delete', payload: { id, base } })
    expect(choicesOf(phone.unsent()[0]!)).toMatchObject([
      {
        storedText: 'Keep it\nMeal: 30 min\nNote: Rain',
        mineText: 'Remove it anyway',
      },
    ])
    await settle(side)
    expect((await day()).deletedAt !== null).toBe(isDeleted)
  },
)
