import { clsx } from 'clsx'
import { Text as NativeText } from 'react-native'
import type { ReactNode } from 'react'
import type { TextProps } from 'react-native'

const KINDS = {
  figure: 'font-strong text-figure',
  title: 'font-strong text-title',
  strong: 'font-strong text-body',
  body: 'font-regular text-body',
  label: 'font-strong text-label',
  small: 'font-regular text-label',
  caption: 'font-regular text-caption',
  tag: 'font-strong text-caption',
}

const INKS = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  good: 'text-good',
  warn: 'text-warn',
  urgent: 'text-urgent',
  canvas: 'text-canvas',
  'on-primary': 'text-on-primary',
}

export type Ink = keyof typeof INKS

interface Props extends TextProps {
  kind?: keyof typeof KINDS
  ink?: Ink
}

export function Text({
  kind = 'body',
  ink = 'ink',
  className,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      {...props}
      className={clsx(KINDS[kind], INKS[ink], className)}
    />
  )
}
