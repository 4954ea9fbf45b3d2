import { router } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { IMPORT_KINDS } from '@film-crew/domain/imports/import-schemas'
import type { ImportKind } from '@film-crew/domain/imports/import-schemas'

import { Notice } from '@/components/data/notice.tsx'
import { OfficePage } from '@/components/layout/office-page.tsx'
import { Card } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Segments } from '@/components/ui/segments.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useIsWide } from '@/hooks/use-is-wide.ts'
import {
  countStored,
  hasOpenQuestion,
  obstacleOf,
} from '@/lib/imports/import-form.ts'
import { CheckLists, CheckSummary } from './check-result.tsx'
import { ColumnMatches, FileQuestions } from './file-reading.tsx'
import { ProgressBar } from './progress-bar.tsx'
import { useImport } from './use-import.ts'
import type { Import } from './use-import.ts'

const KINDS: Record<ImportKind, { label: string; needs: string }> = {
  people: { label: 'People', needs: 'an email and a name' },
  shoots: { label: 'Shoots', needs: 'a name' },
  vehicles: { label: 'Vehicles', needs: 'a plate, a model and a type' },
  items: { label: 'Items', needs: 'a code and a name' },
}
const KIND_CHOICES = IMPORT_KINDS.map((value) => ({
  value,
  label: KINDS[value].label,
}))

function FileCard({
  kind,
  file,
  reply,
  running,
  chooseFile,
}: Import): ReactNode {
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-3">
        <Icon name="document-text-outline" ink="muted" size={24} />
        <View className="grow basis-32">
          <Text kind="strong">{file?.name ?? 'No file chosen'}</Text>
          {!file && (
            <Text kind="small" ink="muted">
              CSV or .xlsx, with {KINDS[kind].needs} in each row
            </Text>
          )}
        </View>
        {file && !reply?.stored && (
          <Button
            kind="quiet"
            label="Replace"
            spokenLabel="Replace the file"
            disabled={running?.step === 'store'}
            onPress={chooseFile}
          />
        )}
      </View>
    </Card>
  )
}

/** The page's one main action, or why there is none. */
function NextStep(state: Import): ReactNode {
  const { kind, file, settings, reply, running, failure, chooseFile } = state
  if (running) return <ProgressBar {...running.progress} />
  if (failure)
    return (
      <Button label="Check again" onPress={() => state.checkWith(settings)} />
    )
  if (!file || !reply)
    return (
      <Button
        icon="folder-open-outline"
        label="Choose a file"
        onPress={chooseFile}
      />
    )
  if (reply.stored)
    return (
      <Button
        kind="secondary"
        label="Import another file"
        onPress={() => state.chooseKind(kind)}
      />
    )
  const obstacle = obstacleOf(reply, settings)
  return obstacle || !reply.check ? (
    <Notice
      icon="information-circle-outline"
      tone="neutral"
      label={obstacle ?? ''}
    />
  ) : (
    <Button
      label={`Import ${countStored(kind, reply.check)}`}
      onPress={state.store}
    />
  )
}

function Outcome({ kind, reply, failure }: Import): ReactNode {
  if (failure)
    return (
      <View role="alert">
        <Notice icon="alert-circle-outline" tone="urgent" label={failure} />
      </View>
    )
  if (!reply?.stored || !reply.check) return null
  return (
    <View role="alert" className="gap-3">
      <Notice
        icon="checkmark-circle-outline"
        tone="good"
        label={`Imported ${countStored(kind, reply.check)}`}
      />
      {kind === 'people' && reply.check.added > 0 && (
        <Notice
          icon="qr-code-outline"
          tone="accent"
          label="Invite the new people"
          onPress={() => router.navigate('/admin/people')}
        />
      )}
    </View>
  )
}

export function ImportsScreen(): ReactNode {
  const state = useImport()
  const { kind, settings, reply, running, failure } = state
  const isWide = useIsWide()
  const whenFree =
    <TValue,>(change: (value: TValue) => void) =>
    (value: TValue) => {
      if (running?.step !== 'store') change(value)
    }

  const reading = reply &&
    !reply.stored && {
      preview: reply,
      settings,
      onChange: whenFree(state.checkWith),
    }
  const check =
    !failure && reply && !hasOpenQuestion(reply, settings) && reply.check
  const start = (
    <>
      <Segments
        label="What to import"
        choices={KIND_CHOICES}
        value={kind}
        onChange={whenFree(state.chooseKind)}
      />
      <FileCard {...state} />
      <Outcome {...state} />
      {reading && <FileQuestions {...reading} />}
    </>
  )
  const columns = reading && <ColumnMatches {...reading} />
  const summary = check && <CheckSummary check={check} stored={reply.stored} />
  const lists = check && <CheckLists check={check} headers={reply.headers} />

  if (!isWide)
    return (
      <OfficePage title="Imports" footer={<NextStep {...state} />}>
        {start}
        {summary}
        {columns}
        {lists}
      </OfficePage>
    )
  return (
    <OfficePage
      title="Imports"
      footer={
        <View className="w-110">
          <NextStep {...state} />
        </View>
      }
    >
      <View className="flex-row gap-8">
        <View className="w-110 gap-6">
          {start}
          {columns}
        </View>
        <View className="flex-1 gap-6">
          {summary}
          {lists}
        </View>
      </View>
    </OfficePage>
  )
}
