import { randomUUID } from 'node:crypto'
import { buffer } from 'node:stream/consumers'

import { shiftDate } from '@film-crew/domain/calendar'

import { TARGETS } from '#/app.ts'
import { storePhoto } from '#/features/photos/upload-service.ts'
import { companyDate } from '#/lib/company.ts'
import { createPdf } from '#/lib/pdf-document.ts'
import type { UserScope } from '#/lib/company.ts'
import { applyOp, sampleStamp } from './sample-basics.ts'

async function addPdf(
  scope: UserScope,
  ownerId: string,
  title: string,
): Promise<string> {
  const pdf = createPdf({ size: 'A4' }).addPage()
  pdf.font('strong').fontSize(24).text(title)
  pdf.font('regular').fontSize(12).text('A sample, for trying the app.').end()
  const upload = { ownerType: 'vehicle', ownerId, forEntry: true } as const
  const { id } = await storePhoto(
    scope,
    TARGETS,
    upload,
    await buffer(pdf),
    `${title}.pdf`,
  )
  return id
}

export async function addSampleEvents(
  scope: UserScope,
  { vehicleId, km }: { vehicleId: string; km: number },
): Promise<void> {
  const event = (
    daysAgo: number,
    clock: string,
  ): { id: string; vehicleId: string; at: string } => ({
    id: randomUUID(),
    vehicleId,
    at: sampleStamp(scope, daysAgo, clock),
  })
  await applyOp(scope, 'event.save', {
    ...event(200, '11:00'),
    kind: 'service',
    text: 'Oil change',
    garage: 'Sample Garage',
    costCents: 21_450,
    nextDueOn: shiftDate(companyDate(scope), 170),
    nextDueKm: km + 600,
  })
  await applyOp(scope, 'event.save', {
    ...event(15, '13:42'),
    kind: 'fine',
    text: 'Parked in a loading bay',
    costCents: 9000,
    photoIds: [await addPdf(scope, vehicleId, 'Penalty notice')],
  })
  await applyOp(scope, 'document.save', {
    id: randomUUID(),
    vehicleId,
    kind: 'other',
    title: 'Registration',
    photoIds: [await addPdf(scope, vehicleId, 'Registration certificate')],
  })
}

export async function addSampleTrailer(scope: UserScope): Promise<void> {
  const vehicleId = randomUUID()
  await applyOp(scope, 'vehicle.save', {
    id: vehicleId,
    plate: 'R 2210 BCX',
    model: 'Generator trailer, 60 kVA',
    type: 'Trailer',
    hasOdometer: false,
    heightCm: 178,
    maxMassKg: 1800,
  })
  await applyOp(scope, 'document.require', {
    vehicleId,
    kind: 'transport_card',
    required: false,
  })
  for (const kind of ['inspection', 'insurance'] as const) {
    const expiresOn = shiftDate(companyDate(scope), 365)
    await applyOp(scope, 'document.save', {
      id: randomUUID(),
      vehicleId,
      kind,
      expiresOn,
    })
  }
}
