import { router } from 'expo-router'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { COMPANY_ID } from '@film-crew/domain/accounts/company'

import { FactRow } from '@/components/data/list-row.tsx'
import { QueuedRows } from '@/components/data/queued-rows.tsx'
import { WhenRead } from '@/components/data/when-read.tsx'
import { OfficePage } from '@/components/layout/office-page.tsx'
import { Button } from '@/components/ui/button.tsx'
import { formatTimeZone } from '@/lib/people/company-form.ts'
import { ActionHistory } from './action-history.tsx'
import { useCompanyDetails } from './use-company-details.ts'

export function CompanyScreen(): ReactNode {
  const { reading, company, entries } = useCompanyDetails()
  return (
    <OfficePage title="Company" onRefresh={reading.reload}>
      <QueuedRows entries={entries} />
      <WhenRead reading={reading}>
        {() =>
          company && (
            <View className="max-w-160 gap-6">
              <View>
                <FactRow label="Name" value={company.name ?? 'Not given'} />
                <FactRow
                  label="Tax number"
                  value={company.taxNumber ?? 'Not given'}
                />
                <FactRow
                  label="Time zone"
                  value={formatTimeZone(company.timeZone)}
                />
              </View>
              <Button
                label="Edit details"
                icon="create-outline"
                kind="secondary"
                onPress={() => router.push('/admin/company/edit')}
              />
              <ActionHistory id={COMPANY_ID} />
            </View>
          )
        }
      </WhenRead>
    </OfficePage>
  )
}
