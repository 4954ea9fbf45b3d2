import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { counted } from '@film-crew/domain/text'

import { Notice } from '@/components/data/notice.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useSignal } from '@/hooks/use-signal.ts'
import { needsHomeScreen } from '@/lib/install/home-screen.ts'
import { sessionState } from '@/lib/session/session.ts'
import { WelcomePage } from '../sign-in/welcome-page.tsx'
import type { IconName } from '@/components/ui/icon.tsx'
import type { Outbox } from '@/lib/queue/outbox.ts'

function Step({
  icon,
  title,
  detail,
}: {
  icon: IconName
  title: string
  detail: string
}): ReactNode {
  return (
    <View role="listitem" className="flex-row items-center gap-4">
      <View className="size-12 items-center justify-center rounded-control bg-accent-tint">
        <Icon name={icon} ink="accent" size={24} />
      </View>
      <View className="flex-1">
        <Text kind="strong">{title}</Text>
        <Text kind="small" ink="muted">
          {detail}
        </Text>
      </View>
    </View>
  )
}

function EntriesLeftHere({ outbox }: { outbox: Outbox }): ReactNode {
  const { length } = useSignal(outbox.contents).entries.filter(
    ({ state }) => state !== 'sent',
  )
  if (length === 0) return null
  return (
    <Notice
      icon="cloud-upload-outline"
      tone="warn"
      label={`${counted(length, 'entry is', 'entries are')} still in this browser`}
      detail="Send them from here first. They don’t move to the Home Screen."
      onPress={() => needsHomeScreen.set(false)}
    />
  )
}

/** For an iPhone's browser, before anything can be entered there. */
export function HomeScreenSteps(): ReactNode {
  const session = useSignal(sessionState)
  const [isInvited] = useState(location.pathname === '/join')
  return (
    <WelcomePage
      title="Add it to your Home Screen"
      subtitle="There, hours logged with no signal are safe. The browser can delete them after a week."
    >
      {session.phase === 'signed-in' && (
        <EntriesLeftHere outbox={session.outbox} />
      )}
      <View role="list" className="gap-4">
        <Step
          icon="share-outline"
          title="1. Tap Share"
          detail="In Safari’s bar, or under its ••• button"
        />
        <Step
          icon="add-circle-outline"
          title="2. Tap Add to Home Screen"
          detail="Not in the list? Open this link in Safari"
        />
        <Step
          icon="apps-outline"
          title="3. Open Film Crew from there"
          detail={
            isInvited ? 'You then choose your password' : 'You then sign in'
          }
        />
      </View>
      {isInvited && (
        <Text kind="small" ink="muted">
          Already have the app? Continue in the browser to choose your password,
          then sign in to the app with it.
        </Text>
      )}
      <Button
        label="Continue in the browser"
        kind="quiet"
        onPress={() => needsHomeScreen.set(false)}
      />
    </WelcomePage>
  )
}
