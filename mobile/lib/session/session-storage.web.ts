// Browsers have no keychain.
const KEY = 'session'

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
}
