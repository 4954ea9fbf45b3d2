import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState } from 'react'
import type { ReactNode } from 'react'

import { localDateOf, weekOf } from '@film-crew/domain/calendar'
import { dateField } from '@film-crew/domain/fields'

import { Spinner, WhenRead } from '@/components/data/when-read.tsx'
import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Page } from '@/components/layout/page.tsx'
import { correctionOfDay } from '@/lib/hours/day-form.ts'
import { openNewDay, openRetry, openToday } from '@/lib/hours/day-opening.ts'
import { dayFromServer } from '@/lib/hours/logged-days.ts'
import { newId } from '@/lib/new-id.ts'
import { announcement } from '@/lib/prompts.ts'
import { useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useRead } from '@/hooks/use-read.ts'
import type { DayOpening } from '@/lib/hours/day-opening.ts'
import { useDayEntries, useKnownDays } from '../use-logged-days.ts'
import { DayForm } from './day-form.tsx'

/** With one bar of signal, a blank form now beats a filled one in fifteen seconds. */
const PATIENCE_MS = 1000

/** Opens on `id` to correct, on `date` or `another` to add, and with neither as "Log today". */
export function DayEditorScreen(): ReactNode {
  const params = useLocalSearchParams<{
    id?: string
    date?: string
    another?: string
  }>()
  const date = dateField.safeParse(params.date).data
  const retried = useRetriedEntry('workday.save')
  // The queue as it was on opening, or saving would turn the form into a correction of itself.
  const [entries] = useState(useDayEntries())
  const known = useKnownDays(
    weekOf(retried?.payload.date ?? date ?? localDateOf(new Date())),
    entries,
  )
  const [opening, setOpening] = useState<DayOpening>()
  const [waitedEnough, setWaitedEnough] = useState(false)
  useEffect(() => {
    // The last day's "Saved" would read as this one's.
    announcement.set(null)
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
        onOutdated={(day) => setOpening(correctionOfDay(day))}
      />
    )
  if (!known.loading || waitedEnough) {
    const context = { ...known, now: new Date(), newId }
    if (retried) setOpening(openRetry(retried, context))
    else if (atHand) setOpening(correctionOfDay(atHand))
    else if (linked && !linked.deletedAt)
      setOpening(correctionOfDay(dayFromServer(linked)))
    else if (!params.id)
      setOpening(
        date || params.another
          ? openNewDay(date ?? null, context)
          : openToday(context),
      )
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
