import { createApiClient } from '@film-crew/api-client'
import { RefusalError } from '@film-crew/domain/refusal'
import type { ApiClient } from '@film-crew/api-client'
import type { SignedIn } from '@film-crew/domain/accounts/account-contract'

import { announcement, openQuestion } from '../prompts.ts'
import { createSignal } from '../signal.ts'
import { openLiveSession } from './live-session.ts'
import { loadStoredSession, saveStoredSession } from './stored-session.ts'
import type { LiveSession } from './live-session.ts'
import type { StoredSession } from './stored-session.ts'

export interface SignedInSession extends LiveSession {
  phase: 'signed-in'
  stored: StoredSession & { token: string }
  mayOfferBiometrics: boolean
  /** The password was typed just now. */
  isNew: boolean
}

export type SessionState =
  | { phase: 'starting'; stored?: undefined }
  | { phase: 'signed-out'; stored: StoredSession | null; notice?: string }
  | { phase: 'locked'; stored: StoredSession & { token: string } }
  | SignedInSession

export const sessionState = createSignal<SessionState>({ phase: 'starting' })

export const unsavedForms = createSignal(0)

/** A form with typed text outlasts its session, since it can still be saved to the queue. */
function formsAreClosed(): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (unsavedForms.get() > 0) return
      stopWatching()
      resolve()
    }
    const stopWatching = unsavedForms.subscribe(check)
    check()
  })
}

async function enter(
  stored: StoredSession & { token: string },
  { mayOfferBiometrics = false, isNew = false } = {},
): Promise<SignedInSession> {
  const entering = openLiveSession(
    stored,
    () => sessionState.get().stored?.restoredAt ?? null,
    () =>
      void entering
        .then(formsAreClosed)
        .then(() => leave(stored.token, 'Your session ended. Sign in again.')),
  )
  const session: SignedInSession = {
    ...(await entering),
    phase: 'signed-in',
    stored,
    mayOfferBiometrics,
    isNew,
  }
  sessionState.set(session)
  return session
}

function tokensOf(stored?: StoredSession | null): StoredSession['tokensToEnd'] {
  if (!stored?.token) return stored?.tokensToEnd ?? []
  const { serverUrl, token } = stored
  return [...stored.tokensToEnd, { serverUrl, token }]
}

/** Tells the server of each sign-out that it has not heard of. */
export async function endLeftSessions(): Promise<void> {
  for (const { serverUrl, token } of sessionState.get().stored?.tokensToEnd ??
    []) {
    const hasEnded = await createApiClient({ baseUrl: serverUrl, token })
      .signOut()
      .then(
        () => true,
        (error: unknown) =>
          error instanceof RefusalError && error.status === 401,
      )
    if (!hasEnded) continue
    const left = sessionState.get().stored?.tokensToEnd ?? []
    await amendSession({
      tokensToEnd: left.filter((one) => one.token !== token),
    })
  }
}

/** Takes the token, so that a late 401 for an earlier session can't end this one. */
async function leave(token: string, reason?: string): Promise<void> {
  const session = sessionState.get()
  if (session.phase !== 'signed-in' || session.stored.token !== token) return
  const keptEntries = session.outbox.contents
    .get()
    .entries.some(({ state }) => state !== 'sent')
  const kept = keptEntries
    ? 'Your unsent entries are kept on this phone until you sign in.'
    : undefined
  const stored = {
    ...session.stored,
    token: null,
    permissions: [],
    // With a reason, it was the server that ended it.
    tokensToEnd: reason ? session.stored.tokensToEnd : tokensOf(session.stored),
  }
  session.close()
  openQuestion.get()?.settle(null)
  announcement.set(null)
  sessionState.set({
    phase: 'signed-out',
    stored,
    notice: [reason, kept].filter(Boolean).join(' ') || undefined,
  })
  await saveStoredSession(stored)
}

/**
 * Called whenever the app is mounted, which the router repeats on some steps through a browser's history, and Android
 * on reopening it. The screens must keep their session, since they would go on reading from it beside a second one.
 */
export async function resumeSession(): Promise<void> {
  const present = sessionState.get()
  if (present.phase === 'signed-in' && present.stored.biometric) {
    present.close()
    return sessionState.set({ phase: 'locked', stored: present.stored })
  }
  if (present.phase !== 'starting') return
  const stored = await loadStoredSession()
  const token = stored?.token
  if (!token) sessionState.set({ phase: 'signed-out', stored })
  else if (stored.biometric)
    sessionState.set({ phase: 'locked', stored: { ...stored, token } })
  else await enter({ ...stored, token })
}

export async function unlockSession(): Promise<void> {
  const session = sessionState.get()
  if (session.phase === 'locked') await enter(session.stored)
}

export function fallBackToPassword(notice?: string): void {
  sessionState.set({
    phase: 'signed-out',
    stored: sessionState.get().stored ?? null,
    notice,
  })
}

/** Starts the session that `prove` gets from the server. Whoever is signed in here is then signed out. */
export async function signInWith(
  serverUrl: string,
  prove: (api: ApiClient) => Promise<SignedIn>,
): Promise<void> {
  const api = createApiClient({ baseUrl: serverUrl })
  // Asked first, so that the password goes only to a Film Crew server.
  const installationId = await api.installationId()
  const { token, user } = await prove(api)
  const present = sessionState.get()
  if (present.phase === 'signed-in') await leave(present.stored.token)
  const earlier = sessionState.get().stored
  const biometric = earlier?.userId === user.id && earlier.biometric
  const stored = {
    token,
    userId: user.id,
    permissions: user.permissions,
    serverUrl,
    installationId,
    biometric,
    restoredAt: null,
    tokensToEnd: tokensOf(earlier),
  }
  await saveStoredSession(stored)
  const { queries } = await enter(stored, {
    mayOfferBiometrics: !user.biometricOffered && !biometric,
    isNew: true,
  })
  queries.setQueryData(['me', {}], { user, restoredAt: null }, { updatedAt: 1 })
  void endLeftSessions()
}

export async function signOutHere(): Promise<void> {
  const session = sessionState.get()
  if (session.phase !== 'signed-in') return
  await leave(session.stored.token)
  await endLeftSessions()
}

export async function amendSession(
  changes: Partial<Omit<StoredSession, 'token'>>,
): Promise<void> {
  const session = sessionState.get()
  if (!session.stored) return
  const stored = { ...session.stored, ...changes }
  sessionState.set({ ...session, stored } as SessionState)
  await saveStoredSession(stored)
}
