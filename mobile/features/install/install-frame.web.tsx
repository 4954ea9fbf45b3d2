import { usePathname } from 'expo-router'
import { useEffect } from 'react'
import type { ReactNode } from 'react'

import { useSignal } from '@/hooks/use-signal.ts'
import { keepAboveKeyboard } from '@/lib/install/above-keyboard.ts'
import {
  askForLastingStorage,
  installPrompt,
  needsHomeScreen,
} from '@/lib/install/home-screen.ts'
import { askToConfirm } from '@/lib/prompts.ts'
import { sessionState } from '@/lib/session/session.ts'
import { HomeScreenSteps } from './home-screen-steps.tsx'
import { useReloads } from './use-reloads.ts'

keepAboveKeyboard()

/** Asks once, on Home, after a sign-in. */
function useInstallOffer(hasJustSignedIn: boolean): void {
  const prompt = useSignal(installPrompt)
  const isDue = usePathname() === '/' && hasJustSignedIn
  useEffect(() => {
    if (!prompt || !isDue) return
    installPrompt.set(null)
    void askToConfirm({
      title: 'Install Film Crew?',
      message: 'It opens from your home screen, also with no signal.',
      label: 'Install',
      cancelLabel: 'Not now',
    }).then((isWanted) => (isWanted ? prompt() : null))
  }, [prompt, isDue])
}

/** Gets the web app onto the phone, and keeps it current. */
export function InstallFrame({ children }: { children: ReactNode }): ReactNode {
  const session = useSignal(sessionState)
  const isSignedIn = session.phase === 'signed-in'
  useReloads()
  useInstallOffer(isSignedIn && session.isNew)
  useEffect(() => {
    if (isSignedIn) askForLastingStorage()
  }, [isSignedIn])
  // In place of the stack, so that an invitation stays unused and in the address bar.
  return useSignal(needsHomeScreen) ? <HomeScreenSteps /> : children
}
