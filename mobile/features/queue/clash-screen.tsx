import { clsx } from 'clsx'
import { useState } from 'react'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { formatMoment } from '@film-crew/domain/calendar'
import type { Clash } from '@film-crew/domain/refusal'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { FormPage } from '@/components/layout/form-page.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Field } from '@/components/ui/field.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { pressOnSpace } from '@/components/ui/press-keys.ts'
import { Text } from '@/components/ui/text.tsx'
import { leaveScreen } from '@/lib/navigate.ts'
import { announce, announceProblem } from '@/lib/prompts.ts'
import { choicesOf, settleEntry } from '@/lib/queue/clash-form.ts'
import { describeEntry } from '@/lib/queue/queue-entry.ts'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import type { ClashChoices } from '@/lib/queue/clash-form.ts'
import type { QueueEntry } from '@/lib/queue/queue-entry.ts'

const TITLE = 'Keep which?'

interface OptionProps {
  value: string
  source: string
  selected: boolean
  onPress: () => void
}

function Option({ value, source, selected, onPress }: OptionProps): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={selected}
      {...pressOnSpace(onPress)}
      onPress={onPress}
      className={clsx(
        'min-h-16 flex-row items-center gap-3 rounded-control border px-4 py-3 active:opacity-70',
        selected ? 'border-accent bg-accent-tint' : 'border-hairline bg-raised',
      )}
    >
      <Icon
        name={selected ? 'checkmark-circle-outline' : 'ellipse-outline'}
        ink={selected ? 'accent' : 'muted'}
        size={24}
      />
      <View className="flex-1 gap-0.5">
        <Text kind="strong">{value}</Text>
        <Text kind="small" ink="muted">
          {source}
        </Text>
      </View>
    </Pressable>
  )
}

function sourceOf({ changed }: Clash): string {
  return changed
    ? `Saved · ${changed.by}, ${formatMoment(changed.at)}`
    : 'Saved on the server'
}

function ClashForm({ entry }: { entry: QueueEntry }): ReactNode {
  const clashes = choicesOf(entry)
  const { outbox } = useSignedIn()
  const form = useEntryForm({ dirty: false })
  const [choices, setChoices] = useState<ClashChoices>({})
  const [tried, setTried] = useState(false)

  async function save(): Promise<void> {
    setTried(true)
    if (clashes.some((_clash, index) => !choices[index])) return
    const settled = settleEntry(entry, choices)
    if (!settled) await outbox.discard(entry).then(leaveScreen, announceProblem)
    else if (await form.submit(settled)) announce('Saved your choice')
  }

  return (
    <FormPage
      title={TITLE}
      subtitle={[entry.about, describeEntry(entry)].filter(Boolean).join(' · ')}
      saving={form.saving}
      problem={form.problem === entry.failure?.message ? '' : form.problem}
      onSubmit={save}
    >
      {clashes.map((clash, index) => (
        <Field
          key={clash.label}
          label={clash.label}
          error={tried && !choices[index] ? 'Choose one' : undefined}
        >
          <View role="radiogroup" aria-label={clash.label} className="gap-2">
            <Option
              value={clash.storedText}
              source={sourceOf(clash)}
              selected={choices[index] === 'theirs'}
              onPress={() => setChoices({ ...choices, [index]: 'theirs' })}
            />
            <Option
              value={clash.mineText}
              source={`Yours · ${formatMoment(entry.createdAt)}`}
              selected={choices[index] === 'mine'}
              onPress={() => setChoices({ ...choices, [index]: 'mine' })}
            />
            {clash.both && (
              <Option
                value={clash.both.text}
                source="Both changes"
                selected={choices[index] === 'both'}
                onPress={() => setChoices({ ...choices, [index]: 'both' })}
              />
            )}
          </View>
        </Field>
      ))}
    </FormPage>
  )
}

/** For any entry that was refused because someone else changed the same thing first. */
export function ClashScreen(): ReactNode {
  const entry = useRetriedEntry()
  if (entry?.failure?.clashes) return <ClashForm entry={entry} />
  return (
    <Page title={TITLE} blue>
      <NothingHere icon="cloud-done-outline" message="This is settled." />
    </Page>
  )
}
