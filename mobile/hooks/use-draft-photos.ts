import { useEffect, useRef, useState } from 'react'

import { PHOTOS_PER_ENTRY } from '@film-crew/domain/photos/photo-contract'
import type { OwnerType } from '@film-crew/domain/photos/photo-contract'

import {
  deleteHeldPhoto,
  sweepAbandonedPhotos,
} from '@/lib/photos/held-photos.ts'
import { useSignedIn } from './use-session.ts'
import {
  CameraDeniedError,
  holdPhoto,
  pickPhotos,
} from '@/lib/photos/pick-photos.ts'
import type { QueuedPhoto } from '@/lib/queue/queue-entry.ts'
import type { PhotoSource } from '@/lib/photos/pick-photos.ts'

export interface DraftPhoto {
  id: string
  /** On the phone, rather than on the server. */
  held: boolean
}

export interface DraftPhotos {
  photos: DraftPhoto[]
  ids: string[]
  room: number
  changed: boolean
  /** A photo is being shrunk; a save now would leave it out. */
  busy: boolean
  problem: 'camera_denied' | 'unusable' | 'too_many' | null
  add: (source: PhotoSource) => Promise<void>
  remove: (id: string) => void
  /** For the entry's `photos`. */
  queuedFor: (ownerType: OwnerType, ownerIdOrPlate: string) => QueuedPhoto[]
}

interface Start {
  ids?: string[] | null
  /** Those of the ids that a failed entry still holds. */
  held?: QueuedPhoto[]
  limit?: number
}

/** A form's photos. Those that no entry has taken are deleted when the form closes. */
export function useDraftPhotos({
  ids,
  held = [],
  limit = PHOTOS_PER_ENTRY,
}: Start = {}): DraftPhotos {
  const { outbox } = useSignedIn()
  const [first] = useState(() =>
    (ids ?? []).map((id) => ({ id, held: held.some((one) => one.id === id) })),
  )
  const [photos, setPhotos] = useState(first)
  const [busy, setBusy] = useState(false)
  const [problem, setProblem] = useState<DraftPhotos['problem']>(null)
  const taken = useRef<string[]>([])
  const room = limit - photos.length

  useEffect(() => {
    const takenHere = taken.current
    sweepAbandonedPhotos().catch(() => undefined)
    return () => {
      const queued = outbox.contents
        .get()
        .entries.flatMap((entry) => entry.photos.map(({ id }) => id))
      const unused = takenHere.filter((id) => !queued.includes(id))
      void Promise.allSettled(unused.map(deleteHeldPhoto))
    }
  }, [outbox])

  async function add(source: PhotoSource): Promise<void> {
    setProblem(null)
    try {
      const picked = await pickPhotos(source, room)
      if (picked.length > room) setProblem('too_many')
      setBusy(true)
      for (const uri of picked.slice(0, room)) {
        const id = await holdPhoto(uri)
        taken.current.push(id)
        setPhotos((before) => [...before, { id, held: true }])
      }
    } catch (error) {
      setProblem(
        error instanceof CameraDeniedError ? 'camera_denied' : 'unusable',
      )
    } finally {
      setBusy(false)
    }
  }

  return {
    photos,
    ids: photos.map(({ id }) => id),
    room,
    changed: photos !== first,
    busy,
    problem,
    add,
    remove: (id) =>
      setPhotos((before) => before.filter((photo) => photo.id !== id)),
    queuedFor: (ownerType, ownerId) =>
      photos
        .filter((photo) => photo.held)
        .map(({ id }) => ({ id, ownerType, ownerId })),
  }
}
