import { View } from 'react-native'
import type { ReactNode } from 'react'

import { Button } from '@/components/ui/button.tsx'
import { FieldError } from '@/components/ui/field.tsx'
import { Page } from './page.tsx'
import type { PageProps } from './page.tsx'

interface Props extends Omit<PageProps, 'blue' | 'footer' | 'add'> {
  submitLabel?: string
  onSubmit: () => unknown
  saving?: boolean
  problem?: string
  /** Live figures, kept in view above the button. */
  summary?: ReactNode
}

export function FormPage({
  submitLabel = 'Save',
  onSubmit,
  saving,
  problem,
  summary,
  ...page
}: Props): ReactNode {
  return (
    <Page
      {...page}
      blue
      footer={
        <View className={page.wide ? 'flex-row items-center gap-8' : 'gap-3'}>
          {summary || problem ? (
            <View className={page.wide ? 'flex-1 gap-3' : 'gap-3'}>
              {summary}
              {problem ? <FieldError message={problem} /> : null}
            </View>
          ) : null}
          <Button
            label={submitLabel}
            disabled={saving}
            className={page.wide ? 'ml-auto min-w-64' : undefined}
            onPress={onSubmit}
          />
        </View>
      }
    />
  )
}
