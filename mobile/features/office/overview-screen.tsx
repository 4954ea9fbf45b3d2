import { clsx } from 'clsx'
import { router } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { isNewCompany, overviewLines } from '@film-crew/domain/office/overview'
import type { Overview, OverviewLine } from '@film-crew/domain/office/overview'

import { ListRow } from '@/components/data/list-row.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { OfficePage } from '@/components/layout/office-page.tsx'
import { Section } from '@/components/layout/section.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { StatusTag } from '@/components/ui/status-tag.tsx'
import { TONES } from '@/components/ui/tones.ts'
import { useIsWide } from '@/hooks/use-is-wide.ts'
import { useRead } from '@/hooks/use-read.ts'
import { OFFICE_PAGES } from '@/lib/office-pages.ts'
import { ask } from '@/lib/prompts.ts'
import type { IconName } from '@/components/ui/icon.tsx'

function explainBackups(): void {
  void ask({
    title: 'Backups are made on the server',
    message:
      'Ask whoever runs it to schedule “film-crew backup FILE” every night, and to keep that file on another machine.',
    answers: [],
    cancelLabel: 'Close',
  })
}

const TOPICS: Record<
  OverviewLine['topic'],
  { icon: IconName; open: (overview: Overview) => void }
> = {
  missing: {
    icon: 'calendar-outline',
    open: ({ missing: { firstDate } }) =>
      router.push(
        firstDate ? `/admin/week/missing?from=${firstDate}` : '/admin/week',
      ),
  },
  requests: {
    icon: 'chatbox-outline',
    open: () => router.push('/admin/requests'),
  },
  closing: {
    icon: 'lock-open-outline',
    open: () => router.push('/admin/closing'),
  },
  backup: { icon: 'server-outline', open: explainBackups },
}

const STEPS = [
  {
    has: 'name',
    title: 'Name the company',
    path: '/admin/company',
    icon: 'business-outline',
  },
  {
    has: 'crew',
    title: 'Add your crew',
    path: '/admin/people',
    icon: 'people-outline',
  },
  {
    has: 'shoots',
    title: 'Add a shoot',
    path: '/admin/shoots',
    icon: 'film-outline',
  },
  {
    has: 'calls',
    title: 'Set the first call',
    path: '/admin/calls/edit',
    icon: 'megaphone-outline',
  },
] as const

function NextSteps({ has }: Overview): ReactNode {
  return (
    <Section title="Next steps">
      <View>
        {STEPS.map((step) => (
          <ListRow
            key={step.has}
            title={step.title}
            leading={
              <Icon name={step.icon} ink={has[step.has] ? 'muted' : 'accent'} />
            }
            trailing={
              has[step.has] && (
                <View>
                  <StatusTag icon="checkmark" label="Done" tone="good" />
                </View>
              )
            }
            onPress={() => router.push(step.path)}
          />
        ))}
      </View>
    </Section>
  )
}

function LineList({
  title,
  lines,
  overview,
}: {
  title: string
  lines: OverviewLine[]
  overview: Overview
}): ReactNode {
  if (lines.length === 0) return null
  return (
    <Section title={title}>
      <View>
        {lines.map(({ topic, needsAction, ...texts }) => {
          const { ground, ink } = TONES[needsAction ? 'warn' : 'good']
          return (
            <ListRow
              key={topic}
              {...texts}
              leading={
                <View
                  className={clsx(
                    'size-11 items-center justify-center rounded-control',
                    ground,
                  )}
                >
                  <Icon
                    name={needsAction ? TOPICS[topic].icon : 'checkmark'}
                    ink={ink}
                  />
                </View>
              }
              onPress={() => TOPICS[topic].open(overview)}
            />
          )
        })}
      </View>
    </Section>
  )
}

function Lines({
  overview,
  readAt,
}: {
  overview: Overview
  readAt: number
}): ReactNode {
  const lines = overviewLines(overview, readAt)
  const isNew = isNewCompany(overview)
  return (
    <>
      {isNew && <NextSteps {...overview} />}
      <LineList
        title="Needs you"
        lines={lines.filter(({ needsAction }) => needsAction)}
        overview={overview}
      />
      {!isNew && (
        <LineList
          title="In order"
          lines={lines.filter(({ needsAction }) => !needsAction)}
          overview={overview}
        />
      )}
    </>
  )
}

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
  const reading = useRead('officeOverview', {})
  const company = useRead('company', {}).data
  return (
    <OfficePage
      title="Office"
      subtitle={company?.name ?? undefined}
      onRefresh={reading.reload}
      add={
        reading.data?.has.shoots === false
          ? undefined
          : {
              label: 'New call',
              onPress: () => router.push('/admin/calls/edit'),
            }
      }
    >
      <WhenRead reading={reading}>
        {(overview) => <Lines overview={overview} readAt={reading.readAt} />}
      </WhenRead>
      {!useIsWide() && (
        <Section title="Pages">
          <PageList />
        </Section>
      )}
    </OfficePage>
  )
}
