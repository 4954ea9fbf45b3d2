import { useMutation } from '@tanstack/react-query'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { EXPORT_FORMATS } from '@film-crew/domain/timesheets/timesheet-contract'
import type {
  ExportFilter,
  ExportFormat,
} from '@film-crew/domain/timesheets/timesheet-contract'

import { Button } from '@/components/ui/button.tsx'
import { useSignedIn } from '@/hooks/use-session.ts'
import { exportFile } from '@/lib/exports/export-file.ts'
import { shareFile } from '@/lib/share-file'
import { Notice } from './notice.tsx'

const LABELS: Record<ExportFormat, string> = {
  xlsx: 'Excel',
  csv: 'CSV',
  pdf: 'PDF',
  totals: 'Totals CSV',
}

interface Props extends Omit<ExportFilter, 'from'> {
  from?: string | null
  /** More words for the file's name, such as the shoot's. */
  title?: string
}

/** Takes a closed period's id, or two dates. Dates given beside an id only name the file. */
export function ExportButtons({
  periodId,
  from,
  to,
  shootId,
  userId,
  title,
}: Props): ReactNode {
  const { api } = useSignedIn()
  const { mutate, isPending, variables, error } = useMutation({
    // With no signal it fails at once, rather than download by itself later.
    networkMode: 'always',
    mutationFn: async (format: ExportFormat) => {
      const bytes = await api.download('/office/timesheet', {
        ...(periodId ? { periodId } : { from: from ?? undefined, to }),
        shootId,
        userId,
        format,
      })
      await shareFile({ ...exportFile(format, [from, to, title]), bytes })
    },
  })
  return (
    <View className="gap-3">
      <View
        aria-busy={isPending}
        aria-live="polite"
        className="flex-row flex-wrap gap-2"
      >
        {EXPORT_FORMATS.map((format) => {
          const isPreparing = isPending && variables === format
          return (
            <Button
              key={format}
              kind={format === 'xlsx' ? 'primary' : 'secondary'}
              icon={isPreparing ? 'hourglass-outline' : 'download-outline'}
              label={isPreparing ? 'Preparing…' : LABELS[format]}
              spokenLabel={`${isPreparing ? 'Preparing' : 'Download'} ${LABELS[format]}`}
              disabled={isPending}
              className="grow basis-36"
              onPress={() => mutate(format)}
            />
          )
        })}
      </View>
      {error && (
        <View role="alert">
          <Notice
            icon="alert-circle-outline"
            tone="warn"
            label="Not downloaded"
            detail={error.message}
          />
        </View>
      )}
    </View>
  )
}
