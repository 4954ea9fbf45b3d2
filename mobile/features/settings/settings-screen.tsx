import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { Switch, View } from 'react-native'
import type { ReactNode } from 'react'

import { counted } from '@film-crew/domain/text'

import { FactRow, ListRow } from '@/components/data/list-row.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { hasBiometrics } from '@/lib/biometrics'
import { usePalette } from '@/hooks/use-palette.ts'
import { announceProblem, askToConfirm } from '@/lib/prompts.ts'
import { useQueueContents } from '@/hooks/use-queue.ts'
import { amendSession, signOutHere } from '@/lib/session/session.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import { useRead } from '@/hooks/use-read.ts'
import { turnOnBiometrics } from '../sign-in/use-biometric-offer.ts'
import { FailedList } from '../queue/failed-list.tsx'
import { WaitingList } from '../queue/waiting-list.tsx'

function BiometricSwitch(): ReactNode {
  const { biometric } = useSignedIn().stored
  const { primary, outline } = usePalette()
  const [available, setAvailable] = useState(false)
  useEffect(() => void hasBiometrics().then(setAvailable), [])
  if (!available && !biometric) return null
  return (
    <ListRow
      title="Biometric sign-in"
      trailing={
        <Switch
          aria-label="Biometric sign-in"
          value={biometric}
          trackColor={{ true: primary, false: outline }}
          onValueChange={(on) =>
            void (
              on ? turnOnBiometrics() : amendSession({ biometric: false })
            ).catch(announceProblem)
          }
        />
      }
    />
  )
}

export function SettingsScreen(): ReactNode {
  const { stored } = useSignedIn()
  const email = useRead('me', {}).data?.user.email
  const unsent = useQueueContents().entries.filter(
    ({ state }) => state !== 'sent',
  ).length

  async function signOut(): Promise<void> {
    const message =
      unsent > 0
        ? `${counted(unsent, 'unsent entry stays', 'unsent entries stay')} on this phone until you sign in again.`
        : 'You will need a connection to sign in again.'
    if (await askToConfirm({ title: 'Sign out?', message, label: 'Sign out' }))
      await signOutHere().catch(announceProblem)
  }

  return (
    <Page title="Settings">
      <FailedList />
      <WaitingList />
      <Section title="Account" icon="person-outline">
        <View>
          {email ? <FactRow label="Signed in as" value={email} /> : null}
          <FactRow label="Server" value={stored.serverUrl} />
          <BiometricSwitch />
          <ListRow
            title="Change password"
            onPress={() => router.push('/settings/password')}
          />
        </View>
        <Button
          label="Sign out"
          icon="log-out-outline"
          kind="secondary"
          onPress={signOut}
        />
      </Section>
    </Page>
  )
}
