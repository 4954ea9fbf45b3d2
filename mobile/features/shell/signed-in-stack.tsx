import { QueryClientProvider } from '@tanstack/react-query'
import { Stack, router, useFocusEffect } from 'expo-router'
import { useCallback, useEffect } from 'react'
import type { ReactNode } from 'react'

import type { Access } from '@film-crew/domain/access'

import { usePalette } from '@/hooks/use-palette.ts'
import { announceProblem } from '@/lib/prompts.ts'
import { accessForRoute } from '@/lib/sections.ts'
import { takeOpenedLink } from '@/lib/session/opened-link.ts'
import { amendSession, sessionState } from '@/lib/session/session.ts'
import {
  SignedInContext,
  useMayAccess,
  useSignedIn,
} from '@/hooks/use-session.ts'
import { useSignal } from '@/hooks/use-signal.ts'
import { useRead } from '@/hooks/use-read.ts'
import { useGearRoutes } from './lazy/use-gear-routes'

function SectionGuard({
  access,
  children,
}: {
  access: Access
  children: ReactNode
}): ReactNode {
  const allowed = useMayAccess(access)
  useFocusEffect(
    useCallback(() => {
      if (allowed) return
      announceProblem('Not allowed')
      router.dismissTo('/')
    }, [allowed]),
  )
  return allowed ? children : null
}

function GuardedStack(): ReactNode {
  const { canvas } = usePalette()
  const { stored, isNew } = useSignedIn()
  const me = useRead('me', {}).data
  useEffect(() => {
    if (!me) return
    const { user, restoredAt = null } = me
    if (
      user.permissions.join() !== stored.permissions.join() ||
      restoredAt !== stored.restoredAt
    )
      void amendSession({ permissions: user.permissions, restoredAt })
  }, [me, stored])
  useEffect(() => {
    // With a session from before, the router has opened the link by itself.
    const link = takeOpenedLink()
    if (link && isNew) router.push(link)
  }, [isNew])
  // Read now, so that the pickers have it if the signal drops.
  useRead('shoots', {}, { forPicker: true })
  useGearRoutes()

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        contentStyle: { backgroundColor: canvas },
      }}
      screenLayout={({ route, children }) => (
        <SectionGuard access={accessForRoute(route.name, route.params)}>
          {children}
        </SectionGuard>
      )}
    />
  )
}

export function SignedInStack(): ReactNode {
  const session = useSignal(sessionState)
  if (session.phase !== 'signed-in') return null
  return (
    <SignedInContext value={session}>
      <QueryClientProvider client={session.queries}>
        <GuardedStack />
      </QueryClientProvider>
    </SignedInContext>
  )
}
