import { View } from 'react-native'
import type { ReactNode } from 'react'

import { columnLabel } from '@film-crew/domain/imports/column-labels'
import type {
  FilePreview,
  ImportSettings,
} from '@film-crew/domain/imports/import-contract'

import { Card, Section } from '@/components/layout/section.tsx'
import { ChipGroup } from '@/components/ui/chip.tsx'
import { SelectField } from '@/components/ui/select-field.tsx'
import { Text } from '@/components/ui/text.tsx'
import {
  questionTitle,
  withAnswer,
  withMatch,
} from '@/lib/imports/import-form.ts'

interface Props {
  preview: FilePreview
  settings: ImportSettings
  onChange: (settings: ImportSettings) => void
}

export function FileQuestions({
  preview,
  settings,
  onChange,
}: Props): ReactNode {
  return preview.questions.map((question) => (
    <Card key={question.setting}>
      <Text kind="strong" ink={settings[question.setting] ? 'ink' : 'warn'}>
        {questionTitle(question)}
      </Text>
      <ChipGroup
        label={questionTitle(question)}
        choices={question.answers.map(({ value, reads }) => ({
          value,
          label: reads,
        }))}
        value={settings[question.setting]}
        onChange={(value) =>
          onChange(withAnswer(settings, question.setting, value))
        }
      />
    </Card>
  ))
}

export function ColumnMatches({
  preview,
  settings,
  onChange,
}: Props): ReactNode {
  if (preview.headers.length === 0) return null
  const choices = preview.columns.map((value) => ({
    value,
    label: columnLabel(value),
  }))
  // A choice shows at once, before the server has read the file with it.
  const shown = preview.headers.map((one) => ({
    ...one,
    ...settings.matches?.find(({ header }) => header === one.header),
  }))
  return (
    <Section title="Columns">
      <View className="flex-row flex-wrap gap-4">
        {shown.map(({ header, column, examples }, index) => (
          <SelectField
            key={index}
            className="max-w-full grow basis-40"
            label={header}
            choices={choices}
            value={column}
            onChange={(chosen) =>
              onChange(withMatch(settings, shown, { header, column: chosen }))
            }
          >
            <Text kind="caption" ink="muted" numberOfLines={1}>
              {examples.join(' · ')}
            </Text>
          </SelectField>
        ))}
      </View>
    </Section>
  )
}
