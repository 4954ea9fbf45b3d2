import { QueryClientProvider } from '@tanstack/react-query'
import { Stack, router } from 'expo-router'
import { useEffect } from 'react'
import type { ReactNode } from 'react'

import { usePalette } from '@/hooks/use-palette.ts'
import { accessForRoute } from '@/lib/sections.ts'
import { takeOpenedLink, watchOpenedLinks } from '@/lib/session/opened-link.ts'
import { amendSession, sessionState } from '@/lib/session/session.ts'
import { SignedInContext, useSignedIn } from '@/hooks/use-session.ts'
import { useSignal } from '@/hooks/use-signal.ts'
import { useRead } from '@/hooks/use-read.ts'
import { useGearRoutes } from './lazy/use-gear-routes'
import { SectionGuard } from './section-guard.tsx'

function GuardedStack(): ReactNode {
  const { canvas } = usePalette()
  const { stored, isNew } = useSignedIn()
  const { data: me, readAt } = useRead('me', {})
  useEffect(() => {
    if (!me) return
    const { user, restoredAt = null } = me
    if (
      user.permissions.join() !== stored.permissions.join() ||
      restoredAt !== stored.restoredAt
    )
      void amendSession({ permissions: user.permissions, restoredAt })
  }, [me, stored])
  useEffect(watchOpenedLinks, [])
  useEffect(() => {
    const link = isNew && takeOpenedLink()
    if (link) router.push(link)
  }, [isNew])
  // In a session, the router opens a link by itself. It is kept until that session proves to be alive.
  useEffect(() => {
    if (readAt > 0) takeOpenedLink()
  }, [readAt])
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
