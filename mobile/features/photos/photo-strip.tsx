import { useState } from 'react'
import { Pressable, View } from 'react-native'
import type { ReactNode } from 'react'

import type { PdfNames } from '@film-crew/domain/photos/photo-contract'

import { IconButton } from '@/components/ui/button.tsx'
import { useQueueContents, useSaveEntry } from '@/hooks/use-queue.ts'
import { askToConfirm } from '@/lib/prompts.ts'
import { applyEntries } from '@/lib/queue/apply-entries.ts'
import type { DraftPhoto } from '@/hooks/use-draft-photos.ts'
import { PdfRow } from './pdf-row.tsx'
import { PhotoViewer } from './photo-viewer.tsx'
import { Photo } from './photo.tsx'

interface Props<TPhoto> {
  photos: readonly TPhoto[]
  pdfNames?: PdfNames
  /** What they show, such as "Insurance". */
  title: string
  /** One photo across the page, in place of thumbnails. */
  wide?: boolean
}

interface FilesProps extends Props<DraftPhoto> {
  /** In a form, a file is taken off at once; on a record, only after a question. */
  inForm?: boolean
  onRemove: (id: string) => unknown
}

/** Thumbnails that open full screen, then a row for each PDF. */
export function FileStrip(props: FilesProps): ReactNode {
  const { title, wide, pdfNames = {}, inForm, onRemove } = props
  const [opened, setOpened] = useState<number | null>(null)
  const photos = props.photos.filter(({ id }) => !pdfNames[id])

  async function removePdf(id: string, name: string): Promise<void> {
    const question = {
      title: `Remove ${name}?`,
      label: 'Remove file',
      kind: 'danger',
    } as const
    if (inForm || (await askToConfirm(question))) onRemove(id)
  }

  if (props.photos.length === 0) return null
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.slice(0, wide ? 1 : undefined).map((photo, index) => (
        <View key={photo.id} className={wide ? 'w-full' : 'items-center'}>
          <Pressable
            role="button"
            aria-label={`Open photo ${index + 1}: ${title}`}
            onPress={() => setOpened(index)}
            className={`overflow-hidden bg-sunken active:opacity-70 ${wide ? 'h-44 rounded-card' : 'size-20 rounded-control'}`}
          >
            <Photo {...photo} label={title} size={wide ? 'full' : 'thumb'} />
          </Pressable>
          {inForm && (
            <IconButton
              icon="trash-outline"
              ink="muted"
              label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo.id)}
            />
          )}
        </View>
      ))}
      {props.photos.map(({ id, held }) => {
        const name = pdfNames[id]
        return name ? (
          <PdfRow
            key={id}
            id={id}
            held={held}
            name={name}
            onRemove={() => removePdf(id, name)}
          />
        ) : null
      })}
      {opened !== null && (
        <PhotoViewer
          photos={photos}
          first={opened}
          title={title}
          onClose={() => setOpened(null)}
          onRemove={inForm ? undefined : onRemove}
        />
      )}
    </View>
  )
}

/** A record's photos and PDFs, by their ids. */
export function PhotoStrip({
  photos: ids,
  ...strip
}: Props<string>): ReactNode {
  const save = useSaveEntry()
  const { entries } = useQueueContents()
  const isHeld = (id: string): boolean =>
    entries.some(
      ({ state, photos }) =>
        state !== 'sent' && photos.some((one) => one.id === id),
    )
  const photos = applyEntries(
    ids.map((id) => ({ id, held: isHeld(id) })),
    entries,
    { 'photo.remove': { idOf: ({ id }) => id, apply: () => undefined } },
  ).map(({ id, held }) => ({ id, held }))
  return (
    <FileStrip
      {...strip}
      photos={photos}
      onRemove={(id) =>
        save({ type: 'photo.remove', payload: { id }, about: strip.title })
      }
    />
  )
}
