import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { COMPANY_ID, COMPANY_RECORD } from '@film-crew/domain/accounts/company'
import { baseOf } from '@film-crew/domain/corrections'
import type { HasBase } from '@film-crew/domain/corrections'

import { FormPage } from '@/components/layout/form-page.tsx'
import { useEntryForm, useRetriedEntry } from '@/hooks/use-entry-form.ts'
import { useRead } from '@/hooks/use-read.ts'
import { readCompanyForm, typedCompanyOf } from '@/lib/people/company-form.ts'
import type { TypedCompany } from '@/lib/people/company-form.ts'
import { CompanyFields } from '../sign-in/company-fields.tsx'
import { withFailedFirst } from '../queue/failed-first.tsx'
import { MissingRecord } from './missing-record.tsx'
import { useCompanyDetails } from './use-company-details.ts'

function CompanyForm(opened: HasBase & { initial: TypedCompany }): ReactNode {
  const [{ initial, base }] = useState(opened)
  const [typed, setTyped] = useState(initial)
  const [tried, setTried] = useState(false)
  const { submit, saving, problem } = useEntryForm({ dirty: typed !== initial })
  const timeZones = useRead('timeZones', {}).remembered?.timeZones
  const { details, errors } = readCompanyForm(typed)

  async function save(): Promise<void> {
    setTried(true)
    if (details)
      await submit({ type: 'company.save', payload: { ...details, base } })
  }

  return (
    <FormPage
      title="Company details"
      saving={saving}
      problem={problem}
      onSubmit={save}
    >
      <View className="gap-4">
        <CompanyFields
          typed={typed}
          errors={tried ? errors : {}}
          timeZones={timeZones ?? []}
          onChange={setTyped}
          onSubmit={() => void save()}
        />
      </View>
    </FormPage>
  )
}

function EditCompany(): ReactNode {
  const retried = useRetriedEntry('company.save')?.payload
  const { reading, company } = useCompanyDetails()
  const opened =
    retried ??
    (company && { ...company, base: baseOf(COMPANY_RECORD, company) })
  if (!opened) return <MissingRecord what="Company" reading={reading} />
  return <CompanyForm initial={typedCompanyOf(opened)} base={opened.base} />
}

export const EditCompanyScreen = withFailedFirst(EditCompany, () => COMPANY_ID)
