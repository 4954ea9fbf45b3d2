import { randomUUID } from 'node:crypto'

import { dateOfStamp, laterBy } from '@film-crew/domain/hours/stamp'
import type { User } from '@film-crew/domain/accounts/account-contract'
import type { OpPayload } from '@film-crew/domain/ops'

import { requirePerson } from '#/features/accounts/person-service.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import { applyOp, sampleStamp } from './sample-basics.ts'
import { LAST_CLOSED_DAY, isWorkingDay, sampleShift } from './sample-hours.ts'
import type { SampleBasics } from './sample-basics.ts'

const JOBS = {
  Camera: ['Operator', 'Focus Puller', 'Loader'],
  Lighting: ['Gaffer', 'Electrician', 'Desk Operator'],
  Grip: ['Key Grip', 'Dolly Grip'],
  Sound: ['Sound Mixer', 'Boom Operator'],
  Art: ['Props Master', 'Set Dresser'],
  Costume: ['Costumer', 'Make-up Artist'],
  Production: ['Script Supervisor', 'Runner'],
}
/** By their place in the crew. The last two are missing from the latest calls. */
const [ADJUSTED, ASKING, MISSING_FROM] = [3, 6, 14]

/** They have no password, as if invited and not yet signed in. */
async function addCrew(office: UserScope): Promise<User[]> {
  const crew: User[] = []
  for (const [department, jobs] of Object.entries(JOBS)) {
    for (const job of jobs) {
      const id = randomUUID()
      await applyOp(office, 'person.save', {
        id,
        name: `Sample ${job}`,
        email: `${job.toLowerCase().replace(' ', '.')}@example.com`,
        permissions: ['hours'],
        department,
        payrollNumber: `S-${101 + crew.length}`,
      })
      crew.push(await requirePerson(office, id))
    }
  }
  return crew
}

/** Few, since many tests build the sample. */
function workingDays(scope: Scope, latest: number, count: number): number[] {
  return Array.from({ length: count + 1 }, (_, index) => latest + index)
    .filter((daysAgo) => isWorkingDay(scope, daysAgo))
    .slice(0, count)
    .reverse()
}

async function logDay(
  scope: Scope,
  user: User,
  shift: ReturnType<typeof sampleShift> & { shootId: string },
): Promise<OpPayload<'workday.save'>> {
  const day = { ...shift, id: randomUUID(), note: undefined }
  await applyOp(
    { ...scope, user, now: new Date(day.endAt) },
    'workday.save',
    day,
  )
  return day
}

async function addClosedPeriod(
  office: UserScope,
  crew: User[],
  shootId: string,
): Promise<void> {
  const lastDays = new Map<User, OpPayload<'workday.save'>>()
  for (const daysAgo of workingDays(office, LAST_CLOSED_DAY, 2))
    for (const user of crew)
      lastDays.set(
        user,
        await logDay(office, user, {
          ...sampleShift(office, daysAgo),
          shootId,
        }),
      )
  const noon = (daysAgo: number): string =>
    sampleStamp(office, daysAgo, '12:00')
  await applyOp(
    { ...office, now: new Date(noon(LAST_CLOSED_DAY - 2)) },
    'period.close',
    {
      id: randomUUID(),
      through: dateOfStamp(noon(LAST_CLOSED_DAY)),
    },
  )
  const lastWeek = new Date(noon(7))
  for (const [index, [user, day]] of [...lastDays].entries()) {
    const longer = { ...day, endAt: laterBy(day.endAt, 90) }
    if (index === ADJUSTED)
      await applyOp({ ...office, now: lastWeek }, 'workday.save', {
        ...longer,
        userId: user.id,
        reason: 'Stayed to strike the lights',
      })
    if (index === ASKING)
      await applyOp({ ...office, user }, 'request.create', {
        id: randomUUID(),
        save: longer,
        reason: 'I loaded the truck after the wrap',
      })
  }
}

async function addCalls(
  office: UserScope,
  crew: User[],
  { people, shoots }: SampleBasics,
): Promise<void> {
  const shootId = shoots.feature.id
  const userIds = [...crew, people.crew].map(({ id }) => id)
  const call = (shift: { startAt: string; note?: string }): Promise<unknown> =>
    applyOp(office, 'call.save', {
      ...shift,
      id: randomUUID(),
      shootId,
      userIds,
      place: 'Faro de Cabo Mayor, Santander',
      date: dateOfStamp(shift.startAt),
    })
  const days = workingDays(office, 1, 4)
  for (const [index, daysAgo] of days.entries()) {
    const shift = sampleShift(office, daysAgo)
    await call(shift)
    const daysLeft = days.length - 1 - index
    for (const user of crew.slice(0, MISSING_FROM + daysLeft))
      await logDay(office, user, { ...shift, shootId })
  }
  await call({
    startAt: sampleStamp(office, -1, '07:30'),
    note: 'Park by the gate. Exteriors all day, so bring rain gear.',
  })
}

export async function addSampleOffice(
  scope: Scope,
  basics: SampleBasics,
): Promise<void> {
  const office = { ...scope, user: basics.people.office }
  await applyOp(office, 'company.save', {
    name: 'Sample Pictures',
    taxNumber: 'SAMPLE-0000',
    timeZone: scope.timeZone,
  })
  const crew = await addCrew(office)
  await addClosedPeriod(office, crew, basics.shoots.closed.id)
  await addCalls(office, crew, basics)
}
