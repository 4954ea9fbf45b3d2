import { View } from 'react-native'
import type { ReactNode } from 'react'

import { Icon } from './icon.tsx'
import { Text } from './text.tsx'

export interface FieldProps {
  label: string
  error?: string
  hint?: string
  className?: string
}

export function controlFrame(error?: string): string {
  // Each side by name: Android's text inputs ignore px and py.
  return `min-h-12 rounded-control border bg-raised pt-2 pr-3 pb-2 pl-3 ${error ? 'border-urgent' : 'border-outline'}`
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View role="alert" accessible className="flex-row gap-1">
      <Icon name="alert-circle-outline" ink="urgent" size={18} />
      <Text kind="small" ink="urgent" className="flex-1">
        {message}
      </Text>
    </View>
  )
}

export function Field({
  label,
  error,
  hint,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className={`gap-2 ${className ?? ''}`}>
      <Text kind="label" ink="muted">
        {label}
      </Text>
      {children}
      {error ? (
        <FieldError message={error} />
      ) : hint ? (
        <Text kind="small" ink="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  )
}
