import { useEffect } from 'react'

import { checkBiometrics, hasBiometrics } from '@/lib/biometrics'
import { announceProblem, askToConfirm } from '@/lib/prompts.ts'
import { amendSession } from '@/lib/session/session.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import type { Outbox } from '@/lib/queue/outbox.ts'

/** Tried once before it is relied on, so that nobody locks themselves out. */
export async function turnOnBiometrics(): Promise<void> {
  const outcome = await checkBiometrics()
  if (outcome === 'passed') await amendSession({ biometric: true })
  else if (outcome !== 'cancelled')
    announceProblem('Biometric sign-in did not work, so it stays off')
}

const offeredIn = new WeakSet<Outbox>()

async function offer(outbox: Outbox): Promise<void> {
  if (
    offeredIn.has(outbox) ||
    outbox.contents
      .get()
      .entries.some(({ type }) => type === 'biometric.offered')
  )
    return
  offeredIn.add(outbox)
  if (!(await hasBiometrics())) return
  await outbox.add({ type: 'biometric.offered', payload: {} })
  const accepted = await askToConfirm({
    title: 'Sign in with your face or fingerprint?',
    message: 'You can change this in Settings.',
    label: 'Turn on',
    cancelLabel: 'Not now',
  })
  if (accepted) await turnOnBiometrics()
}

export function useBiometricOffer(): void {
  const { mayOfferBiometrics, outbox } = useSignedIn()
  useEffect(() => {
    if (mayOfferBiometrics) offer(outbox).catch(announceProblem)
  }, [mayOfferBiometrics, outbox])
}
