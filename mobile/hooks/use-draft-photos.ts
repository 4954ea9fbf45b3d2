import { useEffect, useRef, useState } from 'react'

import { PHOTOS_PER_ENTRY } from '@film-crew/domain/photos/photo-contract'
import type {
  OwnerType,
  PdfNames,
} from '@film-crew/domain/photos/photo-contract'

import {
  deleteHeldPhoto,
  sweepAbandonedPhotos,
} from '@/lib/photos/held-photos.ts'
import { useSignedIn } from './use-session.ts'
import { holdPhoto, pickPhotos } from '@/lib/photos/pick-photos.ts'
import type { QueuedPhoto } from '@/lib/queue/queue-entry.ts'
import { pickAndHoldPdf } from '@/lib/photos/pdfs.ts'
import type { PdfProblem } from '@/lib/photos/pdfs.ts'

export interface DraftPhoto {
  id: string
  /** On the phone, rather than on the server. */
  held: boolean
}

export interface DraftPhotos {
  photos: DraftPhoto[]
  ids: string[]
  pdfNames: PdfNames
  room: number
  changed: boolean
  /** A file is being picked, copied or shrunk; a save now would leave it out. */
  busy: boolean
  problem: PdfProblem | 'unusable' | 'too_many' | null
  choose: () => Promise<void>
  /** Takes the file that the app's own camera has written. */
  addShot: (uri: string) => Promise<void>
  addPdf: () => Promise<void>
  remove: (id: string) => void
  /** For the entry's `photos`. */
  queuedFor: (ownerType: OwnerType, ownerIdOrPlate: string) => QueuedPhoto[]
}

interface Start {
  ids?: string[] | null
  pdfNames?: PdfNames | null
  /** Those of the ids that a failed entry still holds. */
  held?: QueuedPhoto[]
  limit?: number
}

/** A form's photos. Those that no entry has taken are deleted when the form closes. */
export function useDraftPhotos({
  ids,
  pdfNames: firstNames,
  held = [],
  limit = PHOTOS_PER_ENTRY,
}: Start = {}): DraftPhotos {
  const { outbox } = useSignedIn()
  const [first] = useState(() =>
    (ids ?? []).map((id) => ({ id, held: held.some((one) => one.id === id) })),
  )
  const [photos, setPhotos] = useState(first)
  const [pdfNames, setPdfNames] = useState(firstNames ?? {})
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

  async function attempt(work: () => Promise<void>): Promise<void> {
    setProblem(null)
    // From the picker's opening, since it may close long before it hands the file over.
    setBusy(true)
    await work().catch(() => setProblem('unusable'))
    setBusy(false)
  }

  function keep(id: string): void {
    taken.current.push(id)
    setPhotos((before) => [...before, { id, held: true }])
  }

  async function holdAll(uris: string[]): Promise<void> {
    if (uris.length > room) setProblem('too_many')
    for (const uri of uris.slice(0, room)) keep(await holdPhoto(uri))
  }

  async function holdPdf(): Promise<void> {
    const pdf = await pickAndHoldPdf()
    if (!pdf) return
    if ('problem' in pdf) return setProblem(pdf.problem)
    setPdfNames((before) => ({ ...before, [pdf.id]: pdf.name }))
    keep(pdf.id)
  }

  return {
    photos,
    ids: photos.map(({ id }) => id),
    pdfNames,
    room,
    changed: photos !== first,
    busy,
    problem,
    choose: () => attempt(async () => holdAll(await pickPhotos(room))),
    addShot: (uri) => attempt(() => holdAll([uri])),
    addPdf: () => attempt(holdPdf),
    remove: (id) =>
      setPhotos((before) => before.filter((photo) => photo.id !== id)),
    queuedFor: (ownerType, ownerId) =>
      photos
        .filter((photo) => photo.held)
        .map(({ id }) => ({ id, ownerType, ownerId })),
  }
}
