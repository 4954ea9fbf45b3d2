import { clsx } from 'clsx'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDay, localDateOf } from '@film-crew/domain/calendar'
import { formatDates } from '@film-crew/domain/fleet/bookings'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { runsOf } from '@/lib/fleet/booking-runs.ts'
import type { ShownBooking } from '@/lib/fleet/booking-runs.ts'
import { newId } from '@/lib/new-id'
import { ask, askToConfirm } from '@/lib/prompts.ts'
import { useSaveEntry } from '@/hooks/use-queue.ts'
import { openFleetForm } from '../fleet-routes.ts'

const CELL =
  'min-h-13 flex-1 items-center justify-center rounded-bar px-0.5 py-1'

function UnbookedDay({
  vehicle,
  date,
  today,
}: {
  vehicle: Vehicle
  date: string
  today: string
}): ReactNode {
  const save = useSaveEntry()
  const { id: vehicleId, plate, trip } = vehicle
  const isOut =
    trip !== null &&
    date <= today &&
    (date === today || date >= localDateOf(new Date(trip.takenAt)))

  async function markWorkshop(): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'In the workshop?',
      message: `${plate} can’t be booked or taken on ${formatDay(date)}.`,
      label: 'Mark as in the workshop',
    })
    if (!confirmed) return
    await save({
      type: 'booking.workshop',
      payload: { id: newId(), vehicleId, date },
      about: plate,
      formPath: `/fleet/book?vehicleId=${vehicleId}`,
    })
  }

  return (
    <Pressable
      role="button"
      aria-label={`${plate}, ${formatDay(date)}: ${isOut ? 'In use' : 'free'}`}
      onPress={() => openFleetForm('book', { vehicleId, date })}
      onLongPress={() => void markWorkshop()}
      className={clsx(
        CELL,
        'active:opacity-60',
        isOut ? 'border border-accent' : 'border border-dashed border-outline',
      )}
    >
      {isOut && <Icon name="person-outline" ink="accent" size={16} />}
      <Text
        kind="caption"
        ink={isOut ? 'accent' : 'muted'}
        maxFontSizeMultiplier={1.3}
        className="text-center"
      >
        {isOut ? 'In use' : 'free'}
      </Text>
    </Pressable>
  )
}

/** One bar with the whole name, under a button for each of its days. */
function BookedRun({
  plate,
  days,
}: {
  plate: string
  days: ShownBooking[]
}): ReactNode {
  const save = useSaveEntry()
  const [first] = days
  if (!first) return null
  const isWorkshop = first.kind === 'workshop'
  const what = first.shootName ?? 'Workshop'
  const ink = isWorkshop ? 'ink' : 'accent'
  const until = days.at(-1)?.date
  const placeOf = (date: string): string =>
    `${plate}, ${formatDay(date)}: ${what}`

  async function offerToCancel(
    runId: string,
    runStart: string,
    { id, date }: ShownBooking,
  ): Promise<void> {
    const oneDay =
      days.length > 1
        ? 'Cancel this day'
        : isWorkshop
          ? 'Cancel workshop day'
          : 'Cancel booking'
    const answer = await ask({
      title: 'Already booked',
      message: placeOf(date),
      answers: [
        { value: 'day', label: oneDay, kind: 'secondary' },
        ...(days.length > 1
          ? [
              {
                value: 'run',
                label: `Cancel ${formatDates({ date: runStart, until })}`,
                kind: 'secondary',
              } as const,
            ]
          : []),
      ],
      cancelLabel: 'Keep it',
    })
    const payload = answer === 'run' ? { id: runId, until } : { id }
    if (answer) await save({ type: 'booking.cancel', payload, about: plate })
  }

  return (
    <View className={clsx(CELL, isWorkshop ? 'bg-hairline' : 'bg-accent-tint')}>
      <View aria-hidden className="max-w-full items-center">
        <Icon
          name={
            days.some(({ waiting }) => waiting)
              ? 'cloud-upload-outline'
              : isWorkshop
                ? 'build-outline'
                : 'videocam-outline'
          }
          ink={ink}
          size={16}
        />
        <Text
          kind="tag"
          ink={ink}
          numberOfLines={4}
          maxFontSizeMultiplier={1.3}
          className="max-w-full text-center"
        >
          {isWorkshop && days.length === 1 ? 'Shop' : what}
        </Text>
      </View>
      <View className="absolute top-0 right-0 bottom-0 left-0 flex-row">
        {days.map((day) => (
          <Pressable
            key={day.id}
            role="button"
            aria-label={`${placeOf(day.date)}${day.waiting ? ', waiting' : ''}`}
            onPress={() => void offerToCancel(first.id, first.date, day)}
            // Clear rather than invisible, since iOS sends no touches to an invisible view.
            className="flex-1 opacity-40 active:bg-canvas"
          />
        ))}
      </View>
    </View>
  )
}

interface Props {
  vehicle: Vehicle
  dates: string[]
  today: string
  bookings: ShownBooking[]
}

export function WeekRow({ vehicle, dates, today, bookings }: Props): ReactNode {
  return (
    <View className="flex-row">
      {runsOf(dates, bookings).map(({ date, days }) => (
        <View
          key={date}
          className="flex-row"
          style={{
            width: `${(Math.max(days.length, 1) * 100) / dates.length}%`,
            paddingHorizontal: 1,
          }}
        >
          {days.length > 0 ? (
            <BookedRun plate={vehicle.plate} days={days} />
          ) : (
            <UnbookedDay vehicle={vehicle} date={date} today={today} />
          )}
        </View>
      ))}
    </View>
  )
}
