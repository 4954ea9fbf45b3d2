import { router, useLocalSearchParams } from 'expo-router'
import { useRef, useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'
import type { ScrollView } from 'react-native'

import { formatDay, formatRange } from '@film-crew/domain/calendar'
import { formatCall } from '@film-crew/domain/calls/call-rules'
import { counted } from '@film-crew/domain/text'
import type {
  CallFacts,
  MissingDay,
} from '@film-crew/domain/calls/call-contract'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { Notice } from '@/components/data/notice.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Chip } from '@/components/ui/chip.tsx'
import { SelectField } from '@/components/ui/select-field.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useRead } from '@/hooks/use-read.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { toggled } from '@/lib/calls/call-draft.ts'
import {
  filterMissing,
  groupByCall,
  keyOf,
  logFromCalls,
  loggingQuestion,
  reminderText,
} from '@/lib/calls/missing-days.ts'
import { shareText } from '@/lib/calls/share-text'
import { newId } from '@/lib/new-id'
import { announce, announceProblem, ask } from '@/lib/prompts.ts'
import type { LoggingOutcome } from '@/lib/calls/missing-days.ts'
import { ReasonField } from '../../hours/reason-field.tsx'
import { CheckChip, checkStateOf } from '../check-chip.tsx'

interface CallProps {
  call: CallFacts
  days: MissingDay[]
  unticked: string[]
  onToggle: (keys: string[]) => void
}

function MissingOfCall({
  call,
  days,
  unticked,
  onToggle,
}: CallProps): ReactNode {
  const isTicked = (day: MissingDay): boolean => !unticked.includes(keyOf(day))
  const meal =
    call.mealMinutes === null ? 'no meal set' : `${call.mealMinutes} min meal`
  return (
    <View className="gap-2">
      <View>
        <CheckChip
          isGroup
          label={formatCall(call)}
          checked={checkStateOf(days.map(isTicked))}
          onPress={() =>
            onToggle(
              (days.every(isTicked)
                ? days
                : days.filter((day) => !isTicked(day))
              ).map(keyOf),
            )
          }
        />
        <Text kind="small" ink="muted">
          {call.shootName} ·{' '}
          {call.endAt ? meal : 'can’t be logged without a wrap'}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {days.map((day) => (
          <CheckChip
            key={day.userId}
            label={day.userName}
            spokenLabel={`${day.userName}, ${formatDay(day.date)}`}
            checked={isTicked(day)}
            onPress={() => onToggle([keyOf(day)])}
          />
        ))}
        {!call.endAt && (
          <Chip
            icon="create-outline"
            label="Set the wrap"
            onPress={() => router.push(`/admin/calls/edit?id=${call.id}`)}
          />
        )}
      </View>
    </View>
  )
}

/** For someone who didn't work the call's times. */
function OtherTimesField({ missing }: { missing: MissingDay[] }): ReactNode {
  return (
    <SelectField
      label="Log one with other times"
      placeholder="Choose a person"
      choices={missing.map(({ userId, userName, date, call }) => ({
        value: `/admin/week/day?userId=${userId}&date=${date}&call=${call.id}`,
        label: `${userName}, ${formatDay(date)} · ${call.shootName}`,
      }))}
      value={null}
      onChange={(path) => router.push(path)}
    />
  )
}

function Outcome({ skipped, refused, isCutShort }: LoggingOutcome): ReactNode {
  return (
    <View role="alert" className="gap-2">
      {isCutShort && (
        <Notice
          icon="cloud-offline-outline"
          tone="warn"
          label="The connection was lost. Try the rest again with a signal."
        />
      )}
      {skipped > 0 && (
        <Notice
          icon="information-circle-outline"
          tone="neutral"
          label={`${counted(skipped, 'day')} changed meanwhile, and stayed as ${skipped === 1 ? 'it was' : 'they were'}`}
        />
      )}
      {refused.map(({ day, message }) => (
        <Notice
          key={keyOf(day)}
          icon="warning-outline"
          tone="warn"
          label={`Not logged: ${day.userName}, ${formatDay(day.date)}`}
          detail={message}
        />
      ))}
    </View>
  )
}

export function MissingScreen(): ReactNode {
  const { from, to, ...filter } = useLocalSearchParams<Record<string, string>>()
  const { api, queries } = useSignedIn()
  const reading = useRead('missingDays', { from, to })
  const [unticked, setUnticked] = useState<string[]>([])
  const [reason, setReason] = useState('From the call')
  const [done, setDone] = useState<number | null>(null)
  const [outcome, setOutcome] = useState<LoggingOutcome | null>(null)
  const scroll = useRef<ScrollView>(null)
  const missing = filterMissing(reading.data?.missing ?? [], filter)
  const ticked = missing.filter((day) => !unticked.includes(keyOf(day)))
  const loggable = ticked.filter(({ call }) => call.endAt)
  const hasReason = reason.trim() !== ''

  async function logTicked(): Promise<void> {
    const meal = await ask(loggingQuestion(loggable, reason))
    if (meal === null) return
    setDone(0)
    const result = await logFromCalls(
      loggable,
      { reason, meal: Number(meal) },
      {
        readMissing: async () =>
          (await api.read('missingDays', { from, to })).missing,
        saveDay: (day) =>
          api.sendOp({
            opId: newId(),
            type: 'workday.save',
            payload: { ...day, id: newId() },
          }),
        onProgress: setDone,
      },
    )
    await queries.invalidateQueries()
    setDone(null)
    const isWhole = result.logged === loggable.length
    setOutcome(isWhole ? null : result)
    if (!isWhole) scroll.current?.scrollTo({ y: 0 })
    if (result.logged > 0) announce(`${counted(result.logged, 'day')} logged`)
  }

  return (
    <Page
      blue
      title="Missing days"
      subtitle={reading.data && formatRange(reading.data)}
      scrollRef={scroll}
      onRefresh={reading.reload}
      footer={
        missing.length > 0 && (
          <>
            <Button
              kind="secondary"
              icon="share-outline"
              label="Share a reminder"
              disabled={ticked.length === 0}
              onPress={() =>
                shareText(reminderText(ticked)).catch(announceProblem)
              }
            />
            <Button
              label={
                done === null
                  ? `Log ${counted(loggable.length, 'day')} from the call`
                  : `Logging… ${done} done`
              }
              disabled={done !== null || loggable.length === 0 || !hasReason}
              onPress={logTicked}
            />
          </>
        )
      }
    >
      {outcome && <Outcome {...outcome} />}
      <WhenRead reading={reading}>
        {() =>
          missing.length === 0 ? (
            <NothingHere
              icon="checkmark-circle-outline"
              message="No days are missing."
            />
          ) : (
            <>
              {groupByCall(missing).map((group) => (
                <MissingOfCall
                  key={group.call.id}
                  {...group}
                  unticked={unticked}
                  onToggle={(keys) => setUnticked(toggled(unticked, keys))}
                />
              ))}
              <ReasonField
                kind="office"
                reason={reason}
                error={
                  hasReason
                    ? undefined
                    : 'Give a reason, which the crew will see'
                }
                onChange={setReason}
              />
              <OtherTimesField missing={missing} />
            </>
          )
        }
      </WhenRead>
    </Page>
  )
}
