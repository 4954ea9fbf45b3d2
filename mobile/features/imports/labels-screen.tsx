import { useEffect, useRef, useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import {
  IMPORT_PATHS,
  labelReplySchema,
} from '@film-crew/domain/imports/import-contract'
import { counted } from '@film-crew/domain/text'
import type { JobProgress } from '@film-crew/domain/imports/import-contract'

import { Notice } from '@/components/data/notice.tsx'
import { OfficePage } from '@/components/layout/office-page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { ChipGroup } from '@/components/ui/chip.tsx'
import { Field } from '@/components/ui/field.tsx'
import { TextField } from '@/components/ui/text-field.tsx'
import { useSignedIn } from '@/hooks/use-session.ts'
import { bytesOfParts, labelRequestOf } from '@/lib/imports/label-form.ts'
import { runJob } from '@/lib/imports/run-job.ts'
import { shareFile } from '@/lib/share-file'
import type { Choice } from '@/components/ui/chip.tsx'
import type { LabelChoice } from '@/lib/imports/label-form.ts'
import { ProgressBar } from './progress-bar.tsx'

const CHOICES: Choice<LabelChoice>[] = [
  { value: 'item', label: 'All items' },
  { value: 'device', label: 'All devices' },
  { value: 'vehicle', label: 'All vehicles' },
  { value: 'codes', label: 'Some codes' },
]
const PDF = {
  name: 'labels.pdf',
  mimeType: 'application/pdf',
  uti: 'com.adobe.pdf',
}

interface Status {
  progress?: JobProgress
  made?: string
  failure?: string
  codesError?: string
}

export function LabelsScreen(): ReactNode {
  const { stored: server } = useSignedIn()
  const [choice, setChoice] = useState<LabelChoice>('item')
  const [typed, setTyped] = useState('')
  const [{ progress, made, failure, codesError }, setStatus] = useState<Status>(
    {},
  )
  const current = useRef<AbortController>(undefined)
  useEffect(() => () => current.current?.abort(), [])

  async function download(): Promise<void> {
    const request = labelRequestOf(choice, typed)
    if (!request) return setStatus({ codesError: 'Type at least one code' })
    current.current?.abort()
    const { signal } = (current.current = new AbortController())
    const parts: string[] = []
    setStatus({ progress: { stage: 'Finding the codes', done: 0, total: 0 } })
    try {
      const { labels, sheets } = await runJob(
        server,
        {
          path: IMPORT_PATHS.labels,
          body: JSON.stringify(request),
          signal,
          onProgress: (now) => setStatus({ progress: now }),
          onFilePart: (part) => parts.push(part),
        },
        labelReplySchema,
      )
      setStatus({
        made: `${counted(labels, 'label')} on ${counted(sheets, 'sheet')}`,
      })
      await shareFile({ ...PDF, bytes: bytesOfParts(parts) })
    } catch (error) {
      setStatus(signal.aborted ? {} : { failure: (error as Error).message })
    }
  }

  const footer = progress ? (
    <View className="max-w-160 flex-row items-center gap-2">
      <View className="flex-1">
        <ProgressBar {...progress} />
      </View>
      <Button
        kind="quiet"
        label="Stop"
        onPress={() => current.current?.abort()}
      />
    </View>
  ) : (
    <Button
      icon="download-outline"
      label="Download PDF"
      className="max-w-160"
      onPress={download}
    />
  )
  return (
    <OfficePage title="Labels" footer={footer}>
      <View className="max-w-160 gap-6">
        <Field
          label="What to label"
          hint="A4 sheets of 21 QR labels, 63.5 × 38.1 mm"
        >
          <ChipGroup
            label="What to label"
            choices={CHOICES}
            value={choice}
            onChange={setChoice}
          />
        </Field>
        {choice === 'codes' && (
          <TextField
            label="Codes"
            hint="One on each line"
            multiline
            autoCapitalize="characters"
            autoCorrect={false}
            value={typed}
            error={codesError}
            onChangeText={setTyped}
          />
        )}
        <View role="alert">
          {failure ? (
            <Notice icon="alert-circle-outline" tone="warn" label={failure} />
          ) : null}
          {made ? (
            <Notice
              icon="checkmark-circle-outline"
              tone="good"
              label={made}
              detail="Print at actual size"
            />
          ) : null}
        </View>
      </View>
    </OfficePage>
  )
}
