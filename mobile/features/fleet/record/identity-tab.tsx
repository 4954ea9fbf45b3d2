import { openURL } from 'expo-linking'
import { router } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDate } from '@film-crew/domain/calendar'
import {
  documentKey,
  documentStatusesOn,
  warningsOn,
} from '@film-crew/domain/fleet/documents'
import { IDENTITY_LABELS } from '@film-crew/domain/fleet/vehicle'
import { formatWhole } from '@film-crew/domain/text'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { Figure, FigureRow } from '@/components/data/figure.tsx'
import { FactRow } from '@/components/data/list-row.tsx'
import { Notice } from '@/components/data/notice.tsx'
import { Card, Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { PhotoStrip } from '@/features/photos/photo-strip.tsx'
import { IDENTITY_GROUPS, formatIdentity } from '@/lib/fleet/identity-form.ts'
import { announceProblem, askToConfirm } from '@/lib/prompts.ts'
import { useSaveEntry } from '@/hooks/use-queue.ts'
import { missingLook, warningLook } from '../fleet-looks.ts'
import { openVehicleReport } from '../fleet-routes.ts'
import { VehicleCautions } from '../vehicle-cautions.tsx'
import { NextServices } from './next-services.tsx'
import { TabBody } from './tab-body.tsx'
import type { VehicleRecord } from './record-context.ts'

/** These have a place of their own on the page. */
const SHOWN_APART = ['plate', 'heightCm', 'payloadKg', 'notes']

/** With the cautions above them, these answer "is it legal today?". */
function PapersNotices({ vehicle, today }: VehicleRecord): ReactNode {
  const statuses = documentStatusesOn(today, vehicle)
  const missing = missingLook(statuses)
  const [firstExpiry] = statuses
    .flatMap(({ expiresOn }) => expiresOn ?? [])
    .sort()
  const open = (): void => router.navigate(`/fleet/${vehicle.id}/documents`)
  return (
    <>
      {statuses.map(
        (status) =>
          status.state === 'soon' &&
          status.expiresOn && (
            <Notice
              key={documentKey(status)}
              {...warningLook(status)}
              detail={`Valid until ${formatDate(status.expiresOn)}`}
              onPress={open}
            />
          ),
      )}
      {missing && <Notice {...missing} onPress={open} />}
      {firstExpiry && warningsOn(today, vehicle).length === 0 ? (
        <Notice
          tone="good"
          icon="shield-checkmark-outline"
          label={`Documents valid until ${formatDate(firstExpiry)}`}
          onPress={open}
        />
      ) : null}
    </>
  )
}

function LoadFigures({ heightCm, payloadKg }: Vehicle): ReactNode {
  return (
    <Card tinted>
      <FigureRow>
        <Figure
          label="Height"
          icon="swap-vertical-outline"
          size={heightCm ? 'figure' : 'small'}
          value={heightCm ? `${(heightCm / 100).toFixed(2)} m` : 'Not set'}
        />
        <Figure
          label="Payload"
          icon="barbell-outline"
          size={payloadKg ? 'figure' : 'small'}
          value={payloadKg ? `${formatWhole(payloadKg)} kg` : 'Not set'}
        />
      </FigureRow>
    </Card>
  )
}

function callAssistance(phone: string): Promise<unknown> {
  // In "+44 (0)20 …" the bracketed zero is not dialled.
  const digits = phone.replace(/^(\+.*)\(0\)/, '$1').replace(/[^\d+]/g, '')
  return openURL(`tel:${digits}`).catch(() =>
    announceProblem(`This device can’t call. The number is ${phone}.`),
  )
}

function RetireButton({ id, plate, retired, trip }: Vehicle): ReactNode {
  const save = useSaveEntry()
  async function change(): Promise<void> {
    if (trip)
      return announceProblem(`${trip.driverName} has not returned it yet`)
    const question = {
      title: `Retire ${plate}?`,
      message:
        'It leaves the fleet and its bookings from today are cancelled. Its record is kept.',
      label: 'Retire',
    }
    if (!retired && !(await askToConfirm(question))) return
    const payload = { vehicleId: id, retired: !retired }
    await save({ type: 'vehicle.retire', payload, about: plate })
  }
  return (
    <Button
      label={retired ? 'Restore to the fleet' : 'Retire vehicle'}
      icon={retired ? 'arrow-undo-outline' : 'archive-outline'}
      kind="secondary"
      onPress={change}
    />
  )
}

function IdentityFacts({ vehicle }: { vehicle: Vehicle }): ReactNode {
  return IDENTITY_GROUPS.map(({ title, fields }) => {
    const facts = fields
      .filter(({ name }) => !SHOWN_APART.includes(name))
      .flatMap((field) => {
        const value =
          field.name === 'odometerKm' && !vehicle.hasOdometer
            ? 'None'
            : formatIdentity(field, vehicle)
        return value ? [{ label: IDENTITY_LABELS[field.name], value }] : []
      })
    return (
      facts.length > 0 && (
        <View key={title} className="pt-2">
          <Text role="heading" aria-level={2} kind="strong">
            {title}
          </Text>
          {facts.map((fact) => (
            <FactRow key={fact.label} {...fact} />
          ))}
        </View>
      )
    )
  })
}

function Identity(record: VehicleRecord): ReactNode {
  const { vehicle, today, openFaults } = record
  const { id, plate, photoId, photoIds, assistancePhone, notes } = vehicle
  const otherPhotos = photoIds.filter((other) => other !== photoId)
  const portraitButton = (
    <Button
      label={photoId ? 'Change vehicle photo' : 'Add vehicle photo'}
      icon="image-outline"
      kind="secondary"
      onPress={() =>
        openVehicleReport('/report/photo', {
          targetId: id,
          name: plate,
          portrait: 'yes',
        })
      }
    />
  )
  return (
    <>
      {!vehicle.retired && (
        <View className="gap-2">
          <VehicleCautions
            vehicle={vehicle}
            today={today}
            date={today}
            urgentFault={openFaults[0]?.text}
          />
          <PapersNotices {...record} />
          <NextServices
            vehicle={vehicle}
            today={today}
            services={record.services.filter(({ state }) => state !== 'valid')}
          />
        </View>
      )}
      <LoadFigures {...vehicle} />
      {photoId ? (
        <PhotoStrip wide photos={[photoId]} title={plate} />
      ) : (
        portraitButton
      )}
      {assistancePhone ? (
        <Button
          label="Call roadside assistance"
          icon="call-outline"
          kind="secondary"
          onPress={() => callAssistance(assistancePhone)}
        />
      ) : null}
      {notes ? (
        <View className="gap-1 rounded-control bg-sunken p-4">
          <Text kind="label" ink="muted">
            Notes
          </Text>
          <Text selectable>{notes}</Text>
        </View>
      ) : null}
      <IdentityFacts vehicle={vehicle} />
      {otherPhotos.length > 0 && (
        <Section title="Latest photos">
          <PhotoStrip photos={otherPhotos} title={plate} />
        </Section>
      )}
      <View className="gap-2 pt-2">
        {photoId ? portraitButton : null}
        <RetireButton {...vehicle} />
      </View>
    </>
  )
}

export function IdentityTab(): ReactNode {
  return <TabBody>{(record) => <Identity {...record} />}</TabBody>
}
