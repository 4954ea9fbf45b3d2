import { AS_SPEC, UNREAD } from './import-contract.ts'

const LABELS: Partial<Record<string, string>> = {
  [AS_SPEC]: 'Technical spec',
  [UNREAD]: 'Don’t import',
  vin: 'VIN',
  parent: 'Box or group',
  inspection: 'Inspection expiry',
  insurance: 'Insurance expiry',
  transport_card: 'Transport card expiry',
}

/** `weight_kg` is "Weight (kg)". */
export function columnLabel(column: string): string {
  const words = column.replace(/_(kg|cm|km|hours)$/, ' ($1)').replace(/_/g, ' ')
  return LABELS[column] ?? words.charAt(0).toUpperCase() + words.slice(1)
}
