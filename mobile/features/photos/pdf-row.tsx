import { useState } from 'react'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import { IconButton } from '@/components/ui/button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useSignedIn } from '@/hooks/use-session.ts'
import { openPdf } from '@/lib/photos/pdfs.ts'
import { announceProblem } from '@/lib/prompts.ts'

interface Props {
  id: string
  name: string
  /** Still on the phone, so there is nothing to download. */
  held: boolean
  onRemove?: () => unknown
}

export function PdfRow({ id, name, held, onRemove }: Props): ReactNode {
  const { api } = useSignedIn()
  const [isOpening, setIsOpening] = useState(false)

  async function open(): Promise<void> {
    setIsOpening(true)
    await openPdf(api, id, name).catch(announceProblem)
    setIsOpening(false)
  }

  return (
    <View className="w-full flex-row items-center rounded-control bg-sunken">
      <Pressable
        role="button"
        aria-label={`Open ${name}`}
        disabled={held || isOpening}
        onPress={() => void open()}
        className="min-h-11 flex-1 flex-row items-center gap-2 px-3 py-2 active:opacity-60"
      >
        <Icon
          name={isOpening ? 'hourglass-outline' : 'document-text-outline'}
          ink={held ? 'muted' : 'accent'}
        />
        <Text
          kind="label"
          ink={held ? 'ink' : 'accent'}
          numberOfLines={2}
          className="flex-1"
        >
          {name}
        </Text>
      </Pressable>
      {onRemove && (
        <IconButton
          icon="trash-outline"
          ink="muted"
          label={`Remove ${name}`}
          onPress={onRemove}
        />
      )}
    </View>
  )
}
