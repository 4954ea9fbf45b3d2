import { Platform, Share, View } from 'react-native'
import type { ReactNode } from 'react'

import { invitationLink } from '@film-crew/domain/accounts/invitation'
import { formatMoment } from '@film-crew/domain/calendar'
import type { Invitation } from '@film-crew/domain/accounts/invitation'

import { Notice } from '@/components/data/notice.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { Text } from '@/components/ui/text.tsx'
import { useSignedIn } from '@/hooks/use-session.ts'
import { copyText } from '@/lib/copy-text'
import { isThisDeviceOnly } from '@/lib/people/people-list.ts'
import { announce, announceProblem } from '@/lib/prompts.ts'
import { QrCode } from './qr-code.tsx'

interface Props {
  name: string
  invitation: Invitation
  footer: ReactNode
}

const CAN_SHARE = Platform.OS !== 'web' || 'share' in navigator

async function copy(link: string): Promise<void> {
  if (await copyText(link)) announce('Link copied')
  else announceProblem('It could not be copied. Select the link instead.')
}

/** Not a route: the token stays out of the address bar, and a reload makes no second link. */
export function InvitationPage({ name, invitation, footer }: Props): ReactNode {
  const { serverUrl } = useSignedIn().stored
  const link = invitationLink(serverUrl, invitation.token)
  const message = `${name}, choose your Film Crew password here: ${link}`
  return (
    <Page title={`Link for ${name}`} footer={footer}>
      <View className="gap-2">
        <QrCode text={link} label={`QR code for ${name}`} />
        <Text kind="strong" className="text-center">
          Scan to choose a password
        </Text>
        <Text kind="small" ink="muted" className="text-center">
          Works once, until {formatMoment(invitation.expiresAt)}
        </Text>
      </View>
      <View className="gap-3">
        <Text kind="small" selectable className="rounded-control bg-sunken p-3">
          {link}
        </Text>
        <View className="flex-row flex-wrap gap-3">
          <Button
            kind="secondary"
            icon="copy-outline"
            label="Copy link"
            className="grow"
            onPress={() => copy(link)}
          />
          {CAN_SHARE && (
            <Button
              kind="secondary"
              icon="share-outline"
              label="Share"
              className="grow"
              // Browsers reject when the user only closes the sheet.
              onPress={() => Share.share({ message }).catch(() => undefined)}
            />
          )}
        </View>
        {isThisDeviceOnly(serverUrl) && (
          <Notice
            icon="warning-outline"
            tone="warn"
            label="This link opens only on this computer"
            detail="Open Film Crew at the address that phones use, and make a new link there."
          />
        )}
      </View>
    </Page>
  )
}
