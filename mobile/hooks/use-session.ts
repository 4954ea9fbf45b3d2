import { createContext, useContext } from 'react'

import { mayAccess } from '@film-crew/domain/access'
import type { Access } from '@film-crew/domain/access'

import type { SignedInSession } from '@/lib/session/session.ts'

export const SignedInContext = createContext<SignedInSession | null>(null)

export function useSignedIn(): SignedInSession {
  const session = useContext(SignedInContext)
  if (!session) throw new Error('This screen needs a signed-in user')
  return session
}

export function useMayAccess(access: Access): boolean {
  return mayAccess(useSignedIn().stored.permissions, access)
}
