import { View } from 'react-native'
import type { ReactNode } from 'react'

import type { Account } from '@film-crew/domain/accounts/person'

import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { stateOfAccount } from '@/lib/people/people-list.ts'
import type { StatusLook } from '@/components/ui/status-tag.tsx'
import type { AccountState } from '@/lib/people/people-list.ts'
import type { Shown } from '@/lib/queue/apply-entries.ts'

const LOOKS: Record<AccountState, StatusLook> = {
  active: { icon: 'checkmark-circle-outline', label: 'Active', tone: 'good' },
  invited: { icon: 'link-outline', label: 'Invited', tone: 'accent' },
  'needs-link': { icon: 'key-outline', label: 'Needs a link', tone: 'warn' },
  disabled: { icon: 'ban-outline', label: 'Disabled', tone: 'neutral' },
}

export function AccountTags({ person }: { person: Shown<Account> }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <StatusTag {...LOOKS[stateOfAccount(person)]} />
      {person.waiting && <StatusTag {...WAITING_LOOK} />}
    </View>
  )
}
