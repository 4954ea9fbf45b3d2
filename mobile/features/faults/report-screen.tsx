import { useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import { baseOf } from '@film-crew/domain/corrections'
import {
  SEVERITIES,
  faultTextField,
} from '@film-crew/domain/faults/fault-contract'
import { ITEM_RECORD } from '@film-crew/domain/warehouse/item-schemas'
import type { OwnerType } from '@film-crew/domain/photos/photo-contract'

import { FormPage } from '@/components/layout/form-page.tsx'
import { ChipGroup } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { VehicleField } from '@/components/ui/vehicle-field.tsx'
import { PhotoField } from '@/features/photos/photo-field.tsx'
import { useVehicleChoice } from '@/hooks/use-vehicle-choice.ts'
import { newId } from '@/lib/new-id'
import { useDraftPhotos } from '@/hooks/use-draft-photos.ts'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useAsOpened, useItem } from '@/hooks/use-items.ts'
import { SEVERITY_LOOKS } from './fault-looks.ts'

const SEVERITY_CHOICES = SEVERITIES.map((value) => ({
  value,
  ...SEVERITY_LOOKS[value],
}))
const ITEM_STATUS_CHOICES = [
  { value: 'damaged', label: 'Damaged' },
  { value: 'in_repair', label: 'In repair' },
] as const

interface Target {
  targetType: OwnerType
  targetId?: string
  plate?: string
  name?: string
  /** Asks which one it is, where the link did not say. */
  renderPicker?: (showError: boolean) => ReactNode
}

function ReportForm(target: Target): ReactNode {
  const { targetType, targetId, plate, name, renderPicker } = target
  const retried = useRetriedEntry('fault.create')
  const earlier = retried?.payload
  const item = useAsOpened(
    useItem(targetType === 'item' ? targetId : undefined).item,
  )
  const [severity, setSeverity] = useState(earlier?.severity ?? 'medium')
  const [text, setText] = useState(earlier?.text ?? '')
  const [itemStatus, setItemStatus] = useState(earlier?.itemStatus ?? 'damaged')
  const [tried, setTried] = useState(false)
  const photos = useDraftPhotos({
    ids: earlier?.photoIds,
    held: retried?.photos,
  })
  const form = useEntryForm({
    dirty: text !== (earlier?.text ?? '') || photos.changed,
  })
  const textError = faultTextField.safeParse(text).error?.issues[0]?.message

  async function save(): Promise<void> {
    setTried(true)
    const owner = targetId ?? plate
    if (textError || !owner) return
    await form.submit({
      type: 'fault.create',
      payload: {
        // A report that did arrive can't be rewritten, so its new wording is a new report.
        id:
          earlier && retried.failure?.code !== 'already_saved'
            ? earlier.id
            : newId(),
        targetType,
        targetId,
        plate,
        severity,
        text,
        photoIds: photos.ids,
        itemStatus: targetType === 'item' ? itemStatus : undefined,
        base: earlier?.base ?? (item && baseOf(ITEM_RECORD, item)),
        at: earlier?.at ?? new Date().toISOString(),
      },
      about: name,
      photos: photos.queuedFor(targetType, owner),
    })
  }

  return (
    <FormPage
      title={targetType === 'item' ? 'Report damage' : 'Report fault'}
      subtitle={name}
      submitLabel="Send report"
      onSubmit={save}
      saving={form.saving || photos.busy}
      problem={form.problem}
    >
      {renderPicker?.(tried)}
      <Field label="Severity">
        <ChipGroup
          label="Severity"
          choices={SEVERITY_CHOICES}
          value={severity}
          onChange={setSeverity}
        />
      </Field>
      <TextField
        label="Description"
        multiline
        value={text}
        onChangeText={setText}
        error={tried ? textError : undefined}
      />
      {targetType === 'item' && item?.status !== 'in_repair' && (
        <Field label="Mark the item as">
          <ChipGroup
            label="Mark the item as"
            choices={ITEM_STATUS_CHOICES}
            value={itemStatus}
            onChange={setItemStatus}
          />
        </Field>
      )}
      <PhotoField draft={photos} />
    </FormPage>
  )
}

function VehicleReport({ targetId, name }: Target): ReactNode {
  const earlier = useRetriedEntry('fault.create')?.payload
  const choice = useVehicleChoice(targetId, {
    vehicleId: earlier?.targetId,
    plate: earlier?.plate,
  })
  return (
    <ReportForm
      targetType="vehicle"
      targetId={choice.vehicleId}
      plate={choice.plate}
      name={choice.vehicle?.plate ?? name}
      renderPicker={(showError) => (
        <VehicleField choice={choice} showError={showError} />
      )}
    />
  )
}

export function ReportScreen(): ReactNode {
  const { targetType, targetId, name } = useLocalSearchParams<{
    targetType: OwnerType
    targetId?: string
    name?: string
  }>()
  const Form = targetType === 'vehicle' ? VehicleReport : ReportForm
  return <Form targetType={targetType} targetId={targetId} name={name} />
}
