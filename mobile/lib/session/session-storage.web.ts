import { get, set } from 'idb-keyval'

import { durableStore } from '../browser-store.ts'

// Browsers have no keychain. Tabs follow each other through localStorage.
const KEY = 'session'
/** A killed browser forgets localStorage's last minute, and there may be no signal to sign in again with. */
const copy = durableStore('session', 'copy')

/** The token that this tab last read or wrote. */
let knownToken: string | null | undefined

function tokenIn(text: string | null): string | null {
  try {
    return (JSON.parse(text ?? '') as { token?: string | null }).token ?? null
  } catch {
    return null
  }
}

/** True once another tab has signed in or out. */
export function hasSessionChangedElsewhere(): boolean {
  return (
    knownToken !== undefined &&
    tokenIn(localStorage.getItem(KEY)) !== knownToken
  )
}

export async function readSessionText(): Promise<string | null> {
  const lost = localStorage.getItem(KEY) ? null : await get<string>(KEY, copy)
  if (lost) localStorage.setItem(KEY, lost)
  const text = localStorage.getItem(KEY)
  knownToken = tokenIn(text)
  return text
}

export async function writeSessionText(text: string): Promise<void> {
  const token = tokenIn(text)
  const isSignIn = token !== null && token !== knownToken
  // A tab that is behind must not undo what the other did.
  if (hasSessionChangedElsewhere() && !isSignIn) return
  localStorage.setItem(KEY, text)
  knownToken = token
  await set(KEY, text, copy)
}
