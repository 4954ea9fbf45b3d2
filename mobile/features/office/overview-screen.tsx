import { router } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { ListRow } from '@/components/data/list-row.tsx'
import { OfficePage } from '@/components/layout/office-page.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { useIsWide } from '@/hooks/use-is-wide.ts'
import { OFFICE_PAGES } from '@/lib/office-pages.ts'

function PageList(): ReactNode {
  return (
    <View>
      {OFFICE_PAGES.slice(1).map(({ path, label, icon }) => (
        <ListRow
          key={path}
          title={label}
          leading={<Icon name={icon} ink="accent" />}
          onPress={() => router.push(path)}
        />
      ))}
    </View>
  )
}

export function OverviewScreen(): ReactNode {
  return <OfficePage title="Office">{!useIsWide() && <PageList />}</OfficePage>
}
