import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { WhenRead } from '@/components/data/when-read.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { Page } from '@/components/layout/page.tsx'
import { useEntryForm, useRetriedEntry } from '@/lib/queue/use-entry-form.ts'
import { useRead } from '@/lib/use-read.ts'
import { useGearEntries, withEntries } from '../inventory/use-gear-entries.ts'
import { MeasurementFields } from './measurement-fields.tsx'
import { useMeasurementDraft } from './use-measurement-draft.ts'
import type { Measurable } from './use-measurement-draft.ts'

interface Props {
  itemId: string
  about?: string
  piece: Measurable
}

function RemeasureForm({ itemId, about, piece }: Props): ReactNode {
  const draft = useMeasurementDraft(piece)
  const { submit, saving, problem } = useEntryForm({ dirty: draft.dirty })

  async function save(): Promise<void> {
    const measurement = draft.finish()
    if (!measurement) return
    const payload = { itemId, ...measurement }
    await submit({ type: 'measurement.save', payload, about })
  }

  return (
    <FormPage
      title="Measure"
      subtitle={about}
      onSubmit={save}
      saving={saving}
      problem={problem}
    >
      <MeasurementFields draft={draft} onDone={save} />
    </FormPage>
  )
}

/** One item outside a run: to mend a typo, or a failed entry. */
export function RemeasureScreen(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>()
  const retried = useRetriedEntry('measurement.save')
  const reading = useRead('item', { id: itemId })
  const entries = useGearEntries()
  const item = reading.remembered?.item

  if (retried) {
    // Only a box's entry says how it was weighed.
    const whole = retried.payload.weighedWithContents
    const kind = item?.kind ?? (typeof whole === 'boolean' ? 'box' : 'item')
    return (
      <RemeasureForm
        itemId={itemId}
        about={retried.about}
        piece={{
          ...retried.payload,
          kind,
          weighedWithContents: whole ?? false,
        }}
      />
    )
  }
  return item ? (
    <RemeasureForm
      itemId={itemId}
      about={`${item.name} (${item.code})`}
      piece={withEntries(item, entries)}
    />
  ) : (
    <Page title="Measure" blue>
      <WhenRead reading={reading} />
    </Page>
  )
}
