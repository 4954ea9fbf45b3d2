import { clsx } from 'clsx'
import { Pressable } from 'react-native'
import type { ReactNode } from 'react'

import { formatDay } from '@film-crew/domain/calendar'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import type { ShownBooking } from './use-bookings.ts'
import { newId } from '@/lib/new-id.ts'
import { askToConfirm } from '@/lib/prompts.ts'
import { useSaveEntry } from '@/hooks/use-queue.ts'
import { openFleetForm } from '../fleet-routes.ts'

interface Props {
  vehicle: Vehicle
  date: string
  booking: ShownBooking | undefined
}

const CELL =
  'min-h-13 flex-1 items-center justify-center overflow-hidden rounded-bar px-0.5 active:opacity-60'

function FreeCell({ vehicle, date }: Props): ReactNode {
  const save = useSaveEntry()
  const { id: vehicleId, plate } = vehicle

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
      aria-label={`${plate}, ${formatDay(date)}: free`}
      onPress={() => openFleetForm('book', { vehicleId, date })}
      onLongPress={() => void markWorkshop()}
      className={clsx(CELL, 'border border-dashed border-outline')}
    >
      <Text kind="caption" ink="muted" maxFontSizeMultiplier={1.3}>
        free
      </Text>
    </Pressable>
  )
}

function TakenCell({
  vehicle,
  date,
  booking,
}: Props & { booking: ShownBooking }): ReactNode {
  const save = useSaveEntry()
  const { id, kind, shootName, waiting } = booking
  const isWorkshop = kind === 'workshop'
  const what = isWorkshop ? 'Workshop' : (shootName ?? 'Booked')
  const place = `${vehicle.plate}, ${formatDay(date)}: ${what}`
  const ink = isWorkshop ? 'ink' : 'accent'

  async function offerToCancel(): Promise<void> {
    const confirmed = await askToConfirm({
      title: 'Already booked',
      message: place,
      label: isWorkshop ? 'Cancel workshop day' : 'Cancel booking',
      kind: 'secondary',
      cancelLabel: 'Keep it',
    })
    if (!confirmed) return
    await save({
      type: 'booking.cancel',
      payload: { id },
      about: vehicle.plate,
    })
  }

  return (
    <Pressable
      role="button"
      aria-label={waiting ? `${place}, waiting` : place}
      onPress={() => void offerToCancel()}
      className={clsx(CELL, isWorkshop ? 'bg-hairline' : 'bg-accent-tint')}
    >
      <Icon
        name={
          waiting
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
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="max-w-full"
      >
        {isWorkshop ? 'Shop' : what}
      </Text>
    </Pressable>
  )
}

export function DayCell({ booking, ...place }: Props): ReactNode {
  return booking ? (
    <TakenCell {...place} booking={booking} />
  ) : (
    <FreeCell {...place} booking={undefined} />
  )
}
