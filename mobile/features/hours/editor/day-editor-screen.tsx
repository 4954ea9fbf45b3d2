import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState } from 'react'
import type { ReactNode } from 'react'

import { localDateOf, weekOf } from '@film-crew/domain/calendar'
import { dateField } from '@film-crew/domain/fields'

import { Spinner, WhenRead } from '@/components/data/when-read.tsx'
import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Page } from '@/components/layout/page.tsx'
import { draftOfDay } from '@/lib/hours/day-draft.ts'
import { proposeDate, proposeDraft } from '@/lib/hours/day-proposal.ts'
import { dayFromEntry, dayFromServer } from '@/lib/hours/logged-days.ts'
import { newId } from '@/lib/new-id.ts'
import { useRetriedEntry } from '@/lib/queue/use-entry-form.ts'
import { useSignedIn } from '@/lib/session/use-session.ts'
import { useRead } from '@/lib/use-read.ts'
import type { LoggedDay } from '@/lib/hours/logged-days.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'
import { useKnownDays } from '../use-logged-days.ts'
import { DayForm } from './day-form.tsx'
import type { KnownDays } from '../use-logged-days.ts'
import type { DayOpening } from './day-form.tsx'

/** With one bar of signal, a blank form now beats a filled one in fifteen seconds. */
const PATIENCE_MS = 1000

function toCorrect(day: LoggedDay): DayOpening {
  return { id: day.id, draft: draftOfDay(day), kept: day }
}

function toRetry(
  entry: QueueEntry<'workday.save'>,
  { shoots }: KnownDays,
): DayOpening {
  const day = dayFromEntry(entry, shoots ?? [])
  const code = entry.failure?.code
  const needsShoot =
    shoots !== undefined &&
    !day.shoot.id &&
    (code === 'unknown_shoot' || code === 'no_earlier_day')
  return {
    // A deleted day stays deleted, so its times become a new one.
    id: code === 'day_deleted' ? newId() : day.id,
    draft: { ...draftOfDay(day), shoot: needsShoot ? null : day.shoot },
    kept: day,
    retries: true,
    refusedTwinId:
      code === 'already_logged' ? entry.failure?.recordId : undefined,
  }
}

function toLog(
  asked: { date?: string; another?: string },
  { days, shoots }: KnownDays,
): DayOpening {
  const now = new Date()
  const proposed = proposeDate(days, now)
  const logged = days.filter(({ date }) => date === proposed).at(-1)
  const today = localDateOf(now)
  if (logged && !asked.date && !asked.another) {
    return {
      ...toCorrect(logged),
      freeToday: days.some(({ date }) => date === today) ? undefined : today,
    }
  }
  return {
    id: newId(),
    draft: proposeDraft(
      asked.date ?? (logged ? today : proposed),
      days,
      shoots,
    ),
  }
}

/** Opens on `id` to correct, on `date` or `another` to add, and with neither as "Log today". */
export function DayEditorScreen(): ReactNode {
  const params = useLocalSearchParams<{
    id?: string
    date?: string
    another?: string
  }>()
  const date = dateField.safeParse(params.date).data
  const retried = useRetriedEntry('workday.save')
  const { outbox } = useSignedIn()
  // The queue as it was on opening, or saving would turn the form into a correction of itself.
  const [entries] = useState(() =>
    outbox.contents
      .get()
      .entries.filter(
        (entry) =>
          entry.type === 'workday.save' || entry.type === 'workday.delete',
      ),
  )
  const known = useKnownDays(weekOf(date ?? localDateOf(new Date())), entries)
  const [opening, setOpening] = useState<DayOpening>()
  const [waitedEnough, setWaitedEnough] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setWaitedEnough(true), PATIENCE_MS)
    return () => clearTimeout(timer)
  }, [])

  const atHand = known.days.find(({ id }) => id === params.id)
  const fetched = useRead(
    'workday',
    { id: params.id ?? '' },
    { enabled: params.id !== undefined && !atHand && !opening && !retried },
  )
  const linked = fetched.data?.day

  if (opening)
    return (
      <DayForm
        key={JSON.stringify(opening.draft)}
        opening={opening}
        entries={entries}
        onOutdated={(day) => setOpening({ ...opening, ...toCorrect(day) })}
      />
    )
  if (!known.loading || waitedEnough) {
    if (retried) setOpening(toRetry(retried, known))
    else if (!params.id) setOpening(toLog({ ...params, date }, known))
    else if (atHand) setOpening(toCorrect(atHand))
    else if (linked && !linked.deletedAt)
      setOpening(toCorrect(dayFromServer(linked)))
  }
  return (
    <Page title={params.id ? 'Correct day' : 'Log a day'} blue>
      {params.id ? (
        <WhenRead reading={fetched}>
          {({ day }) =>
            day.deletedAt && (
              <NothingHere
                icon="trash-outline"
                message="This day was deleted."
              />
            )
          }
        </WhenRead>
      ) : (
        <Spinner />
      )}
    </Page>
  )
}
