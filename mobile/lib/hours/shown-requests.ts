import { daysFrom, localDateOf } from '@film-crew/domain/calendar'
import type { DateRange } from '@film-crew/domain/calendar'
import type { DayRequest } from '@film-crew/domain/closing/closing-contract'

/** A refusal may cost pay, so it stays in view longer. */
const NEWS_DAYS = { waiting: Infinity, accepted: 3, declined: 14 }

/** A request is about a past week, so every week shows it while it is news. Its own week always does. */
export function requestsToShow(
  requests: readonly DayRequest[],
  { from, to }: DateRange,
  today: string,
): DayRequest[] {
  return requests.filter(({ date, state, decision, createdAt }) => {
    const age = daysFrom(
      localDateOf(new Date(decision?.at ?? createdAt)),
      today,
    )
    return (date >= from && date <= to) || age <= NEWS_DAYS[state]
  })
}
