import { randomUUID } from 'node:crypto'

import type { TestPerson, TestServer } from '#/testing/test-server.ts'

/** Closings are company-wide, so it first reopens what earlier tests closed. */
export async function startOffice(server: TestServer) {
  const office = await server.addUser(['office'], 'Olga')
  const crew = await server.addUser(['hours'], 'Ana')
  const shoot = await server.addShoot()
  const periods = async () => (await office.get('/office/periods')).body
  const reopen = (id: string) =>
    office.op('period.reopen', { id, reason: 'Too early' })
  const closed = (await periods()).periods
    .filter((one: any) => !one.reopened)
    .sort((one: any, other: any) => other.through.localeCompare(one.through))
  for (const { id } of closed) await reopen(id)

  const entry = (date: string, start = '08:00', end = '18:00', more = {}) => ({
    id: randomUUID() as string,
    shootId: shoot.id,
    startAt: `${date}T${start}:00+01:00`,
    endAt: `${date}T${end}:00+01:00`,
    mealMinutes: 0,
    ...more,
  })
  const ofCrew = (rows: any[]) =>
    rows.filter(({ userId }) => userId === crew.id)
  const figuresOf = (rows: any[]) =>
    ofCrew(rows).map((row) =>
      [row.date, row.workedMinutes, row.overtimeMinutes].filter(
        (value) => value !== undefined,
      ),
    )

  return {
    office,
    crew,
    shoot,
    entry,
    periods,
    reopen,
    ofCrew,
    forCrew: { userId: crew.id, reason: 'From the report' },
    log: async (...day: Parameters<typeof entry>) =>
      (await mustOp(crew, 'workday.save', entry(...day))).day,
    close: async (through: string) => {
      const id: string = randomUUID()
      await mustOp(office, 'period.close', { id, through })
      return id
    },
    /** The crew member's `[worked, overtime]` and `[date, worked, overtime]` rows. */
    figures: async (id: string) => {
      const { body } = await office.get(`/office/periods/${id}`)
      return {
        totals: figuresOf(body.totals),
        adjustments: figuresOf(body.adjustments),
      }
    },
    owed: async () => figuresOf((await periods()).adjustments),
  }
}

export async function mustOp(
  person: TestPerson,
  type: string,
  payload: object,
) {
  const { status, body } = await person.op(type, payload)
  if (status !== 200) throw new Error(`${type}: ${JSON.stringify(body)}`)
  return body.result
}

export const outcomeOf = ({ status, body }: { status: number; body: any }) =>
  status === 200 ? 'done' : `${status} ${body.code}`
