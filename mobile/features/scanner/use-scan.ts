import { router, useNavigation } from 'expo-router'
import { useRef, useState } from 'react'
import type { BarcodeScanningResult } from 'expo-camera'

import { RefusalError } from '@film-crew/domain/refusal'
import type { ApiClient } from '@film-crew/api-client'
import type { CodeMatch } from '@film-crew/domain/warehouse/warehouse-contract'

import { useSignedIn } from '@/hooks/use-session.ts'

/** A code that was in view this recently is still the same scan. One that found nothing is tried this often. */
const SAME_SCAN_MS = 2000
const SECTION_OF = { item: 'inventory', device: 'tech', vehicle: 'fleet' }

export type Scan = { code: string; symbology: string } & (
  | { state: 'looking' | 'unknown' | 'offline' }
  | { state: 'refused'; message: string }
  | { state: 'found'; matches: CodeMatch[] }
)

export function openMatch({ targetType, targetId }: CodeMatch): void {
  router.push(`/${SECTION_OF[targetType]}/${targetId}`)
}

async function lookUp(
  api: ApiClient,
  code: string,
  symbology: string,
): Promise<Scan> {
  const scanned = { code, symbology }
  try {
    const { matches } = await api.read('codeMatches', scanned)
    return { ...scanned, state: 'found', matches }
  } catch (error) {
    if (!(error instanceof RefusalError))
      return { ...scanned, state: 'offline' }
    if (error.status !== 404)
      return { ...scanned, state: 'refused', message: error.message }
    return { ...scanned, state: 'unknown' }
  }
}

function onlyMatch(scan: Scan | null): CodeMatch | undefined {
  return scan?.state === 'found' && scan.matches.length === 1
    ? scan.matches[0]
    : undefined
}

/**
 * Turns the camera's stream of events into one look-up for each label. It reads only refs,
 * since on web the camera keeps the first callback that it was given.
 */
export function useScan(): {
  scan: Scan | null
  onBarcode: (event: BarcodeScanningResult) => void
  retry: () => Promise<void>
} {
  const { api } = useSignedIn()
  const navigation = useNavigation()
  const [scan, setScan] = useState<Scan | null>(null)
  const latest = useRef(scan)
  const isLooking = useRef(false)
  const seenAt = useRef(new Map<string, number>())

  function show(next: Scan): void {
    latest.current = next
    setScan(next)
  }

  async function resolve(code: string, symbology: string): Promise<void> {
    const before = onlyMatch(latest.current)
    isLooking.current = true
    if (code !== latest.current?.code)
      show({ code, symbology, state: 'looking' })
    show(await lookUp(api, code, symbology))
    isLooking.current = false
    const match = onlyMatch(latest.current)
    // Back from a record, the camera often still points at it. It stays one tap away.
    if (match && match.targetId !== before?.targetId && navigation.isFocused())
      openMatch(match)
  }

  function onBarcode({ data, raw, type }: BarcodeScanningResult): void {
    // Android's `data` is tidied for display; `raw` is what the label holds.
    const code = raw ?? data
    if (!code || isLooking.current || !navigation.isFocused()) return
    const isRepeat = Date.now() - (seenAt.current.get(code) ?? 0) < SAME_SCAN_MS
    const state = code === latest.current?.code && latest.current.state
    const isMiss = state === 'unknown' || state === 'offline'
    if (!isRepeat || !isMiss) seenAt.current.set(code, Date.now())
    if (!isRepeat && (!state || isMiss)) void resolve(code, type)
  }

  return {
    scan,
    onBarcode,
    retry: async () => {
      if (scan) await resolve(scan.code, scan.symbology)
    },
  }
}
