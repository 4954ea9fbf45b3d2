import { Redirect } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import { isOnAppleHomeScreen } from '@/lib/install/home-screen.ts'
import { sessionState } from '@/lib/session/session.ts'
import { JoinScreen } from '../sign-in/join-screen.tsx'

/** An iPhone's app that was added from an invitation starts here every time, also with no signal. */
export function JoinRoute(): ReactNode {
  const [{ phase, stored }] = useState(sessionState.get)
  if (!isOnAppleHomeScreen || !stored) return <JoinScreen />
  return <Redirect href={phase === 'signed-in' ? '/' : '/sign-in'} />
}
