import type { DocumentKind } from '@film-crew/domain/fleet/documents'
import type { OpInput } from '@film-crew/domain/ops'

import type { VanShape } from './sample-van-picture.ts'

export interface SampleVan {
  details: Omit<OpInput<'vehicle.save'>, 'id'> & {
    plate: string
    odometerKm: number
  }
  picture: [shape: VanShape, paint: string]
  /** Days from today to each expiry; null marks a kind as not required. */
  daysLeft: Record<DocumentKind, number | null>
  daysBetweenTrips: number
}

const shared = { fuel: 'Diesel', assistancePhone: '+34 900 000 000' }

export const SAMPLE_VANS = {
  camera: {
    details: {
      ...shared,
      plate: '4821 LKM',
      model: 'Mercedes Sprinter L3H2',
      type: 'Van',
      code: 'VAN-01',
      vin: 'SAMPLEVAN00000001',
      firstRegistration: '2021-03-18',
      seats: 3,
      maxMassKg: 3500,
      payloadKg: 1180,
      heightCm: 262,
      cargoLengthCm: 430,
      cargoWidthCm: 178,
      cargoHeightCm: 200,
      notes:
        'Camera van. Shelving on the left; the fuel card is in the glovebox.',
      odometerKm: 118_400,
    },
    picture: ['van', '#f8fafc'],
    daysLeft: { inspection: 204, insurance: 10, transport_card: 411 },
    daysBetweenTrips: 13,
  },
  grip: {
    details: {
      ...shared,
      plate: '7350 KHT',
      model: 'Iveco Daily 35S',
      type: 'Box truck',
      code: 'VAN-02',
      vin: 'SAMPLEVAN00000002',
      firstRegistration: '2018-06-04',
      seats: 3,
      maxMassKg: 3500,
      payloadKg: 820,
      heightCm: 325,
      cargoLengthCm: 420,
      cargoWidthCm: 210,
      cargoHeightCm: 220,
      notes: 'Grip truck, with a 750 kg tail lift.',
      odometerKm: 201_950,
    },
    picture: ['box', '#1d4ed8'],
    daysLeft: { inspection: -6, insurance: 148, transport_card: 290 },
    daysBetweenTrips: 23,
  },
  lighting: {
    details: {
      ...shared,
      plate: '1906 MBF',
      model: 'Ford Transit L2H2',
      type: 'Van',
      code: 'VAN-03',
      firstRegistration: '2022-10-27',
      seats: 3,
      maxMassKg: 3500,
      payloadKg: 1390,
      heightCm: 253,
      cargoLengthCm: 304,
      cargoWidthCm: 178,
      cargoHeightCm: 188,
      odometerKm: 64_120,
    },
    picture: ['van', '#64748b'],
    daysLeft: { inspection: 96, insurance: 251, transport_card: 523 },
    daysBetweenTrips: 19,
  },
  runner: {
    details: {
      ...shared,
      plate: '5574 MRD',
      model: 'Renault Kangoo E-Tech',
      type: 'Small van',
      code: 'VAN-04',
      firstRegistration: '2024-05-09',
      fuel: 'Electric',
      seats: 2,
      maxMassKg: 2230,
      payloadKg: 520,
      heightCm: 186,
      odometerKm: 17_300,
    },
    picture: ['van', '#facc15'],
    daysLeft: { inspection: 330, insurance: 122, transport_card: null },
    daysBetweenTrips: 29,
  },
} satisfies Record<string, SampleVan>
