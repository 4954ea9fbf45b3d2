import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState } from 'react'
import type { ReactNode } from 'react'

import { localDateOf, weekOf } from '@film-crew/domain/calendar'
import { dateField, instantField } from '@film-crew/domain/fields'

import { Spinner, WhenRead } from '@/components/data/when-read.tsx'
import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Page } from '@/components/layout/page.tsx'
import { asDayEntry } from '@/lib/hours/day-entry.ts'
import { correctionOfDay } from '@/lib/hours/day-form.ts'
import {
  openAnother,
  openCall,
  openDate,
  openRetry,
  openToday,
} from '@/lib/hours/day-opening.ts'
import { dayEntriesOf, dayFromServer } from '@/lib/hours/logged-days.ts'
import { isAboutDay } from '@/lib/hours/unsent-days.ts'
import { newId } from '@/lib/new-id'
import { announcement } from '@/lib/prompts.ts'
import { useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useEntriesOnOpening } from '@/hooks/use-queue.ts'
import { useRead } from '@/hooks/use-read.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import type { DayCall } from '@/lib/hours/day-calls.ts'
import type { DayOpening } from '@/lib/hours/day-opening.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'
import { FailedFirst } from '../../queue/failed-first.tsx'
import { DayHistory } from '../day-history.tsx'
import { useKnownDays } from '../use-logged-days.ts'
import { DayForm, headerOf } from './day-form.tsx'
import type { DayFormProps } from './use-day-form.ts'

/** With one bar of signal, a blank form now beats a filled one in fifteen seconds. */
const PATIENCE_MS = 1000

interface Props extends Pick<DayFormProps, 'person' | 'calls' | 'requests'> {
  /** The one that the link names. */
  call: DayCall | undefined
  areCallsLoading: boolean
}

/** Opens on `id` to correct, on `call`, `date` or `another` to add, and with none as "Log today". */
type Params = Partial<
  Record<'id' | 'date' | 'call' | 'wrappedAt' | 'another', string>
>

function OpenedEditor({ call, areCallsLoading, ...about }: Props): ReactNode {
  const { person, calls, requests } = about
  const params = useLocalSearchParams<Params>()
  const date = dateField.safeParse(params.date).data
  const failed = useRetriedEntry('workday.save', 'request.create')
  const asked = failed && asDayEntry(failed)
  const retried = asked?.type === 'workday.save' ? asked : undefined
  const { userId } = useSignedIn().stored
  const queued = useEntriesOnOpening()
  const [entries] = useState(() => dayEntriesOf(queued, userId, person?.id))
  const known = useKnownDays(
    weekOf(
      retried?.payload.date ?? call?.date ?? date ?? localDateOf(new Date()),
    ),
    entries,
    person?.id,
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
    { id: params.id ?? '', userId: person?.id },
    { enabled: params.id !== undefined && !atHand && !opening && !retried },
  )
  const linked = fetched.data?.day

  function open(): DayOpening | undefined {
    const needsNamedShoot =
      Boolean(requests?.length) ||
      queued.some(({ type }) => type === 'request.create')
    const context = { ...known, calls, needsNamedShoot, now: new Date(), newId }
    if (retried) return openRetry(retried, context)
    if (atHand) return correctionOfDay(atHand)
    if (params.id)
      return linked && !linked.deletedAt
        ? correctionOfDay(dayFromServer(linked))
        : undefined
    const wrappedAt = instantField.safeParse(params.wrappedAt).data
    if (call) return openCall(call, context, wrappedAt)
    // A call that can't be read is not today's, so its date is left to choose.
    if (params.call || date) return openDate(date ?? '', context)
    return params.another ? openAnother(context) : openToday(context)
  }

  if (opening)
    return (
      <DayForm
        key={JSON.stringify([opening.id, opening.draft])}
        {...about}
        opening={opening}
        entries={entries}
        openAfresh={open}
        onOutdated={setOpening}
      />
    )
  const isLoading = known.loading || (areCallsLoading && !params.id)
  const opened = !isLoading || waitedEnough ? open() : undefined
  if (opened) setOpening(opened)
  return (
    <Page {...headerOf(params.id !== undefined, person)} blue>
      {params.id ? (
        <WhenRead reading={fetched}>
          {({ day }) =>
            day.deletedAt && (
              <>
                <NothingHere
                  icon="trash-outline"
                  message="This day was deleted."
                />
                <DayHistory id={day.id} userId={person?.id} />
              </>
            )
          }
        </WhenRead>
      ) : (
        <Spinner />
      )}
    </Page>
  )
}

export function DayEditor(props: Props): ReactNode {
  const { id, date, call, another } = useLocalSearchParams<Params>()
  const { userId } = useSignedIn().stored
  const isToday = !date && !call && !another
  const day = { id, date: isToday ? localDateOf(new Date()) : date }
  const isAbout = (entry: QueueEntry): boolean =>
    dayEntriesOf(
      [entry.type === 'request.create' ? asDayEntry(entry) : entry],
      userId,
      props.person?.id,
    ).some((one) => isAboutDay(one, day))
  return (
    <FailedFirst isAbout={isAbout}>
      <OpenedEditor {...props} />
    </FailedFirst>
  )
}
