import { randomUUID } from 'node:crypto'

import { shiftDate, shiftMonths } from '@film-crew/domain/calendar'
import { DOCUMENT_KINDS } from '@film-crew/domain/fleet/documents'
import type { User } from '@film-crew/domain/accounts/account-contract'
import type { Severity } from '@film-crew/domain/faults/fault-contract'

import { TARGETS } from '#/app.ts'
import { bookDays } from '#/features/fleet/booking-service.ts'
import {
  saveDocument,
  setDocumentRequired,
} from '#/features/fleet/document-service.ts'
import { saveVehicle } from '#/features/fleet/identity-service.ts'
import { logMileage } from '#/features/fleet/reading-service.ts'
import { returnVehicle, takeVehicle } from '#/features/fleet/trip-service.ts'
import { storePhoto } from '#/features/photos/upload-service.ts'
import { companyDate } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'
import { applyOp, sampleStamp } from './sample-basics.ts'
import { addSampleEvents, addSampleTrailer } from './sample-fleet-events.ts'
import { drawVan } from './sample-van-picture.ts'
import { SAMPLE_VANS } from './sample-vans.ts'
import type { SampleBasics } from './sample-basics.ts'
import type { SampleVan } from './sample-vans.ts'

const DAYS_BACK = 340
const TRIP_KM = [186, 412, 74, 655, 238, 129, 903, 341, 58]
const ISSUERS = {
  inspection: 'Sample Test Centre',
  insurance: 'Sample Insurance',
  transport_card: 'Sample Transport Office',
}

interface AddedVan {
  vehicleId: string
  km: number
}

function earlier(
  scope: Scope,
  user: User,
  daysAgo: number,
  clock = '10:15',
): UserScope {
  return { ...scope, user, now: new Date(sampleStamp(scope, daysAgo, clock)) }
}

async function addDocuments(
  scope: Scope,
  user: User,
  vehicleId: string,
  van: SampleVan,
): Promise<void> {
  const atFirst = earlier(scope, user, DAYS_BACK + 5)
  for (const [index, kind] of DOCUMENT_KINDS.entries()) {
    const daysLeft = van.daysLeft[kind]
    if (daysLeft === null) {
      await setDocumentRequired(atFirst, { vehicleId, kind, required: false })
      continue
    }
    const expiresOn = shiftDate(companyDate(scope), daysLeft)
    const number = `S-${van.details.plate.slice(0, 4)}-${index + 1}`
    const paper = { vehicleId, kind, number, issuer: ISSUERS[kind] }
    const renewedDaysAgo = 370 - daysLeft
    const wasRenewed = renewedDaysAgo > 0 && renewedDaysAgo < DAYS_BACK
    if (wasRenewed) {
      await saveDocument(atFirst, {
        ...paper,
        id: randomUUID(),
        expiresOn: shiftMonths(expiresOn, -12),
      })
    }
    await saveDocument(
      wasRenewed ? earlier(scope, user, renewedDaysAgo) : atFirst,
      { ...paper, id: randomUUID(), expiresOn },
    )
  }
}

async function addVan(
  scope: Scope,
  { people, shoots }: SampleBasics,
  van: SampleVan,
): Promise<AddedVan> {
  const vehicleId = randomUUID()
  const atFirst = earlier(scope, people.all, DAYS_BACK + 5)
  await saveVehicle(atFirst, { ...van.details, id: vehicleId })
  const owner = { ownerType: 'vehicle', ownerId: vehicleId } as const
  const { id } = await storePhoto(
    atFirst,
    TARGETS,
    { ...owner, forEntry: true },
    await drawVan(...van.picture),
  )
  await applyOp(atFirst, 'photo.add', {
    ...owner,
    photoIds: [id],
    asPortrait: true,
  })
  await addDocuments(scope, people.all, vehicleId, van)

  let km = van.details.odometerKm
  for (let daysAgo = DAYS_BACK; daysAgo > 7; daysAgo -= van.daysBetweenTrips) {
    const driver = daysAgo % 3 === 0 ? people.all : people.fleet
    const recentShoot = daysAgo % 4 === 0 ? shoots.spot : shoots.feature
    const shootId = (daysAgo > 120 ? shoots.closed : recentShoot).id
    const distance = TRIP_KM[daysAgo % TRIP_KM.length] ?? 0
    const taking = earlier(scope, driver, daysAgo, `06:${20 + (daysAgo % 35)}`)
    await takeVehicle(taking, { vehicleId, km, shootId })
    km += distance
    const nightsAway = Math.floor(distance / 400)
    await returnVehicle(
      earlier(scope, driver, daysAgo - nightsAway, `20:${10 + (daysAgo % 45)}`),
      { vehicleId, km },
    )
  }
  return { vehicleId, km }
}

export async function addSampleFleet(
  scope: Scope,
  basics: SampleBasics,
): Promise<void> {
  const { people, shoots } = basics
  const camera = await addVan(scope, basics, SAMPLE_VANS.camera)
  const grip = await addVan(scope, basics, SAMPLE_VANS.grip)
  const lighting = await addVan(scope, basics, SAMPLE_VANS.lighting)
  const runner = await addVan(scope, basics, SAMPLE_VANS.runner)
  const driver = (daysAgo: number, clock?: string): UserScope =>
    earlier(scope, people.fleet, daysAgo, clock)
  const office = (daysAgo: number): UserScope =>
    earlier(scope, people.all, daysAgo, '16:40')

  async function report(
    { vehicleId: targetId }: AddedVan,
    daysAgo: number,
    severity: Severity,
    text: string,
  ): Promise<string> {
    const id = randomUUID()
    const fault = { id, targetId, severity, text }
    await applyOp(driver(daysAgo), 'fault.create', {
      ...fault,
      targetType: 'vehicle',
    })
    return id
  }
  const tyre = await report(camera, 41, 'urgent', 'Screw in the rear left tyre')
  await applyOp(office(40), 'fault.update', {
    id: tyre,
    state: 'closed',
    note: 'Both rear tyres replaced',
  })
  await report(camera, 6, 'low', 'Sliding door sticks in the cold')
  const lift = await report(grip, 4, 'urgent', 'Tail lift sinks under load')
  await applyOp(office(2), 'fault.update', {
    id: lift,
    state: 'fixing',
    note: 'Hydraulic seal ordered',
  })

  const typo = { id: randomUUID(), ...camera, km: camera.km * 10 }
  await logMileage(driver(3, '09:02'), typo)
  await applyOp(driver(3, '09:04'), 'mileage.void', {
    id: typo.id,
    reason: 'One digit too many',
  })
  await logMileage(driver(3, '09:05'), { id: randomUUID(), ...camera })

  const dayAhead = (days: number): string => shiftDate(companyDate(scope), days)
  const diary: [AddedVan, number, number, string?][] = [
    [grip, 0, 1],
    [lighting, 0, 1, shoots.feature.id],
    [runner, 0, 0, shoots.spot.id],
    [camera, 2, 3, shoots.feature.id],
  ]
  for (const [{ vehicleId }, first, last, shootId] of diary) {
    const dates = { date: dayAhead(first), until: dayAhead(last) }
    await bookDays(office(2), {
      id: randomUUID(),
      vehicleId,
      ...dates,
      shootId,
    })
  }
  await addSampleEvents(office(5), camera)
  await addSampleTrailer(office(90))
  await takeVehicle(driver(1, '18:30'), {
    ...lighting,
    shootId: shoots.feature.id,
  })
}
