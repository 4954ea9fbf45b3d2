import { router } from 'expo-router'

type FleetForm =
  | 'edit'
  | 'take'
  | 'return'
  | 'mileage'
  | 'void'
  | 'correct'
  | 'event'
  | 'document'
  | 'book'

export function openFleetForm(
  form: FleetForm,
  params: Record<string, string | number | undefined> = {},
): void {
  const given = Object.entries(params).filter(
    ([, value]) => value !== undefined,
  )
  router.push({ pathname: `/fleet/${form}`, params: Object.fromEntries(given) })
}

/** With no vehicle, the form asks which. */
export function openVehicleReport(
  form: '/report' | '/report/photo',
  params: { targetId?: string; name?: string; portrait?: 'yes' } = {},
): void {
  router.push({ pathname: form, params: { targetType: 'vehicle', ...params } })
}
