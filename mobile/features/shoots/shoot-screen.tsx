import { router, useLocalSearchParams } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { baseOf } from '@film-crew/domain/corrections'
import {
  SHOOT_RECORD,
  formatHours,
} from '@film-crew/domain/shoots/shoot-contract'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { FactRow, ListRow } from '@/components/data/list-row.tsx'
import { Page } from '@/components/layout/page.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Button } from '@/components/ui/button.tsx'
import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { useSaveEntry } from '@/hooks/use-queue.ts'
import { askToConfirm } from '@/lib/prompts.ts'
import { ActionHistory } from '../people/action-history.tsx'
import { MissingRecord } from '../people/missing-record.tsx'
import { ShootTags } from './shoot-tags.tsx'
import { useShoots, useSubprojects } from './use-shoots.ts'

function Subprojects({ shootId }: { shootId: string }): ReactNode {
  const { subprojects } = useSubprojects(shootId)
  const path = `/admin/shoots/subproject?shootId=${shootId}`
  return (
    <Section title="Subprojects">
      <View>
        {subprojects.map(({ id, name, waiting }) => (
          <ListRow
            key={id}
            title={name}
            tags={waiting && <StatusTag {...WAITING_LOOK} />}
            onPress={() => router.push(`${path}&id=${id}`)}
          />
        ))}
        <Button
          label="Add a subproject"
          icon="add"
          kind="quiet"
          onPress={() => router.push(path)}
        />
      </View>
    </Section>
  )
}

function CloseButton({ shoot }: { shoot: Shoot }): ReactNode {
  const saveEntry = useSaveEntry()

  async function toggle(): Promise<void> {
    const isWanted =
      !shoot.active ||
      (await askToConfirm({
        title: `Close ${shoot.name}?`,
        message:
          'It leaves the lists that crew choose from. Late days and corrections are still accepted.',
        label: 'Close it',
      }))
    const base = baseOf(SHOOT_RECORD, shoot)
    const payload = { ...shoot, active: !shoot.active, base }
    if (isWanted) await saveEntry({ type: 'shoot.save', payload })
  }

  return (
    <Button
      label={shoot.active ? 'Close shoot' : 'Reopen shoot'}
      icon="archive-outline"
      kind="secondary"
      onPress={toggle}
    />
  )
}

export function ShootScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { reading, shoots } = useShoots()
  const shoot = shoots.find((one) => one.id === id)
  if (!shoot || !reading.data)
    return <MissingRecord what="Shoot" reading={reading} />
  return (
    <Page title={shoot.name} onRefresh={reading.reload}>
      <View>
        <ShootTags shoot={shoot} />
        <FactRow
          label="Standard day"
          value={formatHours(shoot.standardDayHours)}
        />
        <FactRow
          label="Minimum turnaround"
          value={formatHours(shoot.minTurnaroundHours)}
        />
      </View>
      <View className="gap-3">
        <Button
          label="Edit details"
          icon="create-outline"
          kind="secondary"
          onPress={() => router.push(`/admin/shoots/edit?id=${id}`)}
        />
        <Button
          label="Recalculate logged days"
          icon="calculator-outline"
          kind="secondary"
          onPress={() => router.push(`/admin/shoots/recalculate?id=${id}`)}
        />
        <CloseButton shoot={shoot} />
      </View>
      <Subprojects shootId={id} />
      <ActionHistory id={id} />
    </Page>
  )
}
