import { useState } from 'react'
import { View } from 'react-native'
import type { ReactNode } from 'react'

import { formatDate } from '@film-crew/domain/calendar'
import {
  documentName,
  formatDaysLeft,
  formatDocument,
} from '@film-crew/domain/fleet/documents'
import type {
  DocumentStatus,
  VehicleDocument,
} from '@film-crew/domain/fleet/documents'
import type { Vehicle } from '@film-crew/domain/fleet/vehicle'

import { Card } from '@/components/layout/section.tsx'
import { Button, IconButton } from '@/components/ui/button.tsx'
import { Icon } from '@/components/ui/icon.tsx'
import { StatusTag, WAITING_LOOK } from '@/components/ui/status-tag.tsx'
import { Text } from '@/components/ui/text.tsx'
import { TONES } from '@/components/ui/tones.ts'
import { PhotoStrip } from '@/features/photos/photo-strip.tsx'
import type { Shown } from '@/lib/queue/apply-entries.ts'
import { DOCUMENT_ICONS, DOCUMENT_STATE_LOOKS } from '../fleet-looks.ts'
import { useDocumentActions } from './use-document-actions.ts'

interface Props {
  vehicle: Vehicle
  today: string
  status: DocumentStatus
  current: Shown<VehicleDocument> | undefined
  earlier: VehicleDocument[]
}

function Particular({
  label,
  value,
}: {
  label: string
  value: string
}): ReactNode {
  if (!value) return null
  return (
    <View className="max-w-full min-w-2/5">
      <Text kind="caption" ink="muted">
        {label}
      </Text>
      <Text selectable>{value}</Text>
    </View>
  )
}

function CurrentDocument({
  today,
  document,
}: {
  today: string
  document: VehicleDocument
}): ReactNode {
  const { state, expiresOn, number, issuer, photoIds, pdfNames } = document
  const { ink } =
    TONES[state === 'valid' ? 'neutral' : DOCUMENT_STATE_LOOKS[state].tone]
  return (
    <>
      {expiresOn ? (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text kind="title">{formatDate(expiresOn)}</Text>
          <Text kind="label" ink={ink}>
            {formatDaysLeft(today, expiresOn)}
          </Text>
        </View>
      ) : (
        <Text ink="muted">Does not expire</Text>
      )}
      {number || issuer ? (
        <View className="flex-row flex-wrap gap-x-4 gap-y-2">
          <Particular label="Number" value={number} />
          <Particular label="Issuer" value={issuer} />
        </View>
      ) : null}
      <PhotoStrip
        photos={photoIds}
        pdfNames={pdfNames}
        title={documentName(document)}
      />
    </>
  )
}

function EarlierDocument({
  document,
  onChange,
}: {
  document: VehicleDocument
  onChange: () => Promise<void>
}): ReactNode {
  const { expiresOn, number, issuer, photoIds, pdfNames } = document
  const until = expiresOn ? `until ${formatDate(expiresOn)}` : 'with no expiry'
  return (
    <View className="gap-2 border-t border-hairline pt-2">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text kind="label">Valid {until}</Text>
          {number || issuer ? (
            <Text kind="small" ink="muted">
              {[number, issuer].filter(Boolean).join(' · ')}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Change the one ${until}`}
          onPress={onChange}
        />
      </View>
      <PhotoStrip
        photos={photoIds}
        pdfNames={pdfNames}
        title={formatDocument(document)}
      />
    </View>
  )
}

export function DocumentCard(props: Props): ReactNode {
  const { vehicle, today, status, current, earlier } = props
  const { kind, state } = status
  const { file, setRequired, offerChanges } = useDocumentActions(
    vehicle,
    status,
  )
  const [showsEarlier, setShowsEarlier] = useState(false)
  const name = documentName(status).toLowerCase()
  const isWaived = state === 'not_required'
  const verb = current ? 'Renew' : 'Add'
  const isDue = state === 'soon' || state === 'expired'

  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-2">
        <Icon name={DOCUMENT_ICONS[kind]} ink="muted" />
        <Text
          role="heading"
          aria-level={2}
          kind="strong"
          className="max-w-full grow"
        >
          {documentName(status)}
        </Text>
        <StatusTag
          {...(current?.waiting ? WAITING_LOOK : DOCUMENT_STATE_LOOKS[state])}
        />
      </View>
      {current && <CurrentDocument today={today} document={current} />}
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        {!isWaived && current?.expiresOn !== null && (
          <Button
            label={verb}
            spokenLabel={`${verb} ${name}`}
            kind={isDue ? 'primary' : 'secondary'}
            className="grow"
            onPress={file}
          />
        )}
        {!current && (
          <Button
            label={isWaived ? 'Mark as required' : 'Not required'}
            spokenLabel={`${isWaived ? 'Mark as required' : 'Not required'}: ${name}`}
            kind="secondary"
            className="grow"
            onPress={() => setRequired(isWaived)}
          />
        )}
        {earlier.length > 0 && (
          <Button
            label={`Earlier (${earlier.length})`}
            spokenLabel={`Earlier (${earlier.length}): ${name}`}
            icon={showsEarlier ? 'chevron-up' : 'chevron-down'}
            kind="quiet"
            onPress={() => setShowsEarlier(!showsEarlier)}
          />
        )}
        {current && (
          <IconButton
            icon="ellipsis-horizontal"
            label={`Change ${name}`}
            onPress={() => offerChanges(current, true)}
          />
        )}
      </View>
      {showsEarlier &&
        earlier.map((document) => (
          <EarlierDocument
            key={document.id}
            document={document}
            onChange={() => offerChanges(document, false)}
          />
        ))}
    </Card>
  )
}
