import { router } from 'expo-router'
import type { ReactNode } from 'react'

import { formatHours } from '@film-crew/domain/shoots/shoot-contract'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { Table } from '@/components/data/table.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { OfficePage } from '@/components/layout/office-page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { countsAsState } from '@/lib/queue/entry-states.ts'
import type { ListRowProps } from '@/components/data/list-row.tsx'
import type { TableColumn } from '@/components/data/table.tsx'
import type { Shown } from '@/lib/queue/apply-entries.ts'
import { ShootTags } from './shoot-tags.tsx'
import { useShoots } from './use-shoots.ts'

const COLUMNS: TableColumn<Shown<Shoot>>[] = [
  { title: 'Name', cell: ({ name }) => name, share: 3 },
  {
    title: 'Standard day',
    cell: (shoot) => formatHours(shoot.standardDayHours),
  },
  {
    title: 'Turnaround',
    cell: (shoot) => formatHours(shoot.minTurnaroundHours),
  },
  { title: 'Status', cell: (shoot) => <ShootTags shoot={shoot} /> },
]

function asListRow(shoot: Shown<Shoot>): ListRowProps {
  return {
    title: shoot.name,
    detail: `${formatHours(shoot.standardDayHours)} day · ${formatHours(shoot.minTurnaroundHours)} turnaround`,
    tags: (!shoot.active || shoot.waiting) && <ShootTags shoot={shoot} />,
  }
}

const add = (): void => router.push('/admin/shoots/edit')

export function ShootsScreen(): ReactNode {
  const { reading, shoots, entries } = useShoots()
  return (
    <OfficePage
      title="Shoots"
      add={{ label: 'Add a shoot', onPress: add }}
      onRefresh={reading.reload}
    >
      <QueuedRows
        entries={entries.filter(
          (entry) => !countsAsState(entry) || !reading.data,
        )}
      />
      <WhenRead reading={reading}>
        {() =>
          shoots.length === 0 ? (
            <NothingHere
              icon="film-outline"
              message="No shoots yet. Crew need one to log hours."
            >
              <Button label="Add the first" kind="quiet" onPress={add} />
            </NothingHere>
          ) : (
            <Table
              label="Shoots"
              columns={COLUMNS}
              rows={shoots}
              keyOf={({ id }) => id}
              asListRow={asListRow}
              onOpen={({ id }) => router.push(`/admin/shoots/${id}`)}
            />
          )
        }
      </WhenRead>
    </OfficePage>
  )
}
