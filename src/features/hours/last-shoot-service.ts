import { byStart } from '@film-crew/domain/hours/shift-rules'
import { minutesBetween } from '@film-crew/domain/hours/stamp'
import { brokenRule } from '@film-crew/domain/refusal'
import type { RefusalError } from '@film-crew/domain/refusal'

import type { Scope } from '#/lib/company.ts'
import { selectSurroundings } from './day-change-store.ts'
import { selectCalledShoots, selectRequestedDays } from './last-shoot-store.ts'
import type { DayPlace } from './day-change-store.ts'

const askForShoot = (why: string): RefusalError =>
  brokenRule('no_earlier_day', `${why}. Pick the shoot.`)

/** The shoot that "same shoot as my last day" means. Its author had no signal, so any doubt goes back to them. */
export async function requireLastShootId(
  { db }: Scope,
  day: DayPlace,
): Promise<string> {
  const { neighbours } = await selectSurroundings(db, day)
  const last = neighbours.sort(byStart).findLast((one) => byStart(one, day) < 0)
  // A day that waits for the office, on another shoot, may be the one meant.
  const isInDoubt =
    !last ||
    (await selectRequestedDays(db, day)).some(
      ({ shootId, startAt }) =>
        shootId !== last.shootId &&
        minutesBetween(last.startAt, startAt) >= 0 &&
        minutesBetween(startAt, day.startAt) > 0,
    )
  if (isInDoubt)
    throw askForShoot('There is no earlier day to take the shoot from')
  const called = await selectCalledShoots(db, day)
  if (called.length > 0 && !called.some(({ id }) => id === last.shootId))
    throw askForShoot(
      `That day’s call was for ${called.map(({ name }) => name).join(' and ')}, and your last day was on another shoot`,
    )
  return last.shootId
}
