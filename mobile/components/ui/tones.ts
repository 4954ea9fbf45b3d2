import type { Ink } from './text.tsx'

/** Colour always means something, and `urgent` (red) is only for what can't wait. */
export const TONES = {
  neutral: { ground: 'bg-sunken', ink: 'muted' },
  accent: { ground: 'bg-accent-tint', ink: 'accent' },
  good: { ground: 'bg-good-tint', ink: 'good' },
  warn: { ground: 'bg-warn-tint', ink: 'warn' },
  urgent: { ground: 'bg-urgent-tint', ink: 'urgent' },
} satisfies Record<string, { ground: string; ink: Ink }>

export type Tone = keyof typeof TONES
