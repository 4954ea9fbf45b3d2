import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { baseOf } from '@film-crew/domain/corrections'
import { ITEM_RECORD } from '@film-crew/domain/warehouse/item-schemas'
import type { HasBase } from '@film-crew/domain/corrections'

import { WhenRead } from '@/components/data/when-read.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { Page } from '@/components/layout/page.tsx'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { nameAndCode } from '@/lib/warehouse/item-entries.ts'
import { useAsOpened, useItem } from '@/hooks/use-items.ts'
import type { Measurable } from '@/lib/warehouse/measurement-form.ts'
import { withFailedFirst } from '../queue/failed-first.tsx'
import { MeasurementFields } from './measurement-fields.tsx'
import { useMeasurementDraft } from './use-measurement-draft.ts'

interface Props extends HasBase {
  itemId: string
  about?: string
  piece: Measurable
}

function RemeasureForm({ itemId, about, piece, base }: Props): ReactNode {
  const draft = useMeasurementDraft(piece)
  const { submit, saving, problem } = useEntryForm({ dirty: draft.dirty })

  async function save(): Promise<void> {
    const measurement = await draft.finish()
    if (!measurement) return
    const payload = { itemId, ...measurement, base }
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
function Remeasure(): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId: string }>()
  const retried = useRetriedEntry('measurement.save')
  const { reading, item: latest } = useItem(itemId)
  const item = useAsOpened(latest)

  if (retried) {
    // Only a box's entry says how it was weighed.
    const whole = retried.payload.weighedWithContents
    const kind = item?.kind ?? (typeof whole === 'boolean' ? 'box' : 'item')
    return (
      <RemeasureForm
        itemId={itemId}
        about={retried.about}
        base={retried.payload.base}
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
      about={nameAndCode(item)}
      piece={item}
      base={baseOf(ITEM_RECORD, item)}
    />
  ) : (
    <Page title="Measure" blue>
      <WhenRead reading={reading} />
    </Page>
  )
}

export const RemeasureScreen = withFailedFirst(
  Remeasure,
  ({ itemId }) => itemId,
)
