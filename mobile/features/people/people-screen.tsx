import { router } from 'expo-router'
import { useState } from 'react'
import type { ReactNode } from 'react'

import { formatPermissions } from '@film-crew/domain/accounts/person'
import { counted } from '@film-crew/domain/text'
import type { Account } from '@film-crew/domain/accounts/person'

import { NothingHere } from '@/components/data/nothing-here.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { Table } from '@/components/data/table.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { OfficePage } from '@/components/layout/office-page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { TextBox } from '@/components/ui/text-field.tsx'
import { searchPeople, stateOfAccount } from '@/lib/people/people-list.ts'
import { countsAsState } from '@/lib/queue/entry-states.ts'
import type { ListRowProps } from '@/components/data/list-row.tsx'
import type { TableColumn } from '@/components/data/table.tsx'
import type { Shown } from '@/lib/queue/apply-entries.ts'
import { AccountTags } from './account-tags.tsx'
import { usePeople } from './use-people.ts'

const PAGE_ROWS = 50
const COLUMNS: TableColumn<Shown<Account>>[] = [
  { title: 'Name', cell: ({ name }) => name, share: 3 },
  { title: 'Email', cell: ({ email }) => email, share: 4 },
  { title: 'Department', cell: ({ department }) => department ?? '', share: 2 },
  {
    title: 'Number',
    cell: ({ payrollNumber }) => payrollNumber ?? '',
    share: 2,
  },
  {
    title: 'Permissions',
    cell: ({ permissions }) => formatPermissions(permissions),
    share: 4,
  },
  {
    title: 'Account',
    cell: (person) => <AccountTags person={person} />,
    share: 2,
  },
]

function asListRow(person: Shown<Account>): ListRowProps {
  const { name, department, email, waiting } = person
  const needsTag = stateOfAccount(person) !== 'active' || waiting
  return {
    title: name,
    detail: [department, email].filter(Boolean).join(' · '),
    tags: needsTag && <AccountTags person={person} />,
  }
}

const open = ({ id }: Account): void => router.push(`/admin/people/${id}`)

export function PeopleScreen(): ReactNode {
  const { reading, people, entries } = usePeople()
  const [search, setSearch] = useState('')
  const [rowCount, setRowCount] = useState(PAGE_ROWS)
  const found = searchPeople(people, search)
  const enabledCount = people.filter(({ disabled }) => !disabled).length
  return (
    <OfficePage
      title="People"
      subtitle={
        reading.data ? counted(enabledCount, 'person', 'people') : undefined
      }
      add={{
        label: 'Add a person',
        onPress: () => router.push('/admin/people/add'),
      }}
      onRefresh={reading.reload}
      pinned={
        <TextBox
          label="Search people"
          placeholder="Name, email, department or number"
          className="max-w-160"
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => found.length === 1 && found.forEach(open)}
          inputMode="search"
          autoCapitalize="none"
          autoCorrect={false}
        />
      }
    >
      <QueuedRows
        entries={entries.filter(
          (entry) => !countsAsState(entry) || !reading.data,
        )}
      />
      <WhenRead reading={reading}>
        {() =>
          found.length === 0 ? (
            <NothingHere icon="search-outline" message="Nobody matches.">
              <Button
                label="Clear the search"
                kind="quiet"
                onPress={() => setSearch('')}
              />
            </NothingHere>
          ) : (
            <>
              <Table
                label="People"
                columns={COLUMNS}
                rows={found.slice(0, rowCount)}
                keyOf={({ id }) => id}
                asListRow={asListRow}
                onOpen={open}
              />
              {found.length > rowCount && (
                <Button
                  label={`Show more (${found.length - rowCount} left)`}
                  kind="quiet"
                  onPress={() => setRowCount(rowCount * 2)}
                />
              )}
            </>
          )
        }
      </WhenRead>
    </OfficePage>
  )
}
