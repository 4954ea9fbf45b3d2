import { companyDate } from '#/lib/company.ts'
import { serveRead } from '#/lib/http.ts'
import type { Scope } from '#/lib/company.ts'
import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import { bookDays, cancelBooking, listBookings } from './booking-service.ts'
import { readDistanceAndCost } from './distance-service.ts'
import {
  listDocuments,
  lockDocument,
  removeDocument,
  setDocumentRequired,
  saveDocument,
} from './document-service.ts'
import {
  lockEvent,
  lockEventToSave,
  readEvent,
  removeEvent,
  saveEvent,
} from './event-service.ts'
import { readHistoryPage, readTripsOn } from './history-service.ts'
import { lockIdentity, retireVehicle, saveVehicle } from './identity-service.ts'
import { correctReading, lockReading, logMileage } from './reading-service.ts'
import { readVehicleRecord } from './record-service.ts'
import { returnVehicle, takeVehicle } from './trip-service.ts'
import { lockTrip, undoTrip, voidMileage } from './undo-service.ts'
import { listVehicles, requireVehicle } from './vehicle-service.ts'

export const fleetOpHandlers = {
  'vehicle.save': { lock: lockIdentity, apply: saveVehicle },
  'vehicle.retire': retireVehicle,
  'vehicle.take': takeVehicle,
  'vehicle.return': returnVehicle,
  'document.save': { lock: lockDocument, apply: saveDocument },
  'document.remove': { lock: lockDocument, apply: removeDocument },
  'document.require': setDocumentRequired,
  'mileage.log': logMileage,
  'mileage.correct': { lock: lockReading, apply: correctReading },
  'mileage.void': voidMileage,
  'trip.undo': { lock: lockTrip, apply: undoTrip },
  'event.save': { lock: lockEventToSave, apply: saveEvent },
  'event.remove': { lock: lockEvent, apply: removeEvent },
  'booking.create': bookDays,
  'booking.workshop': bookDays,
  'booking.cancel': cancelBooking,
} satisfies Partial<OpHandlers>

/** An unknown vehicle is a 404, never an empty list. */
function ofKnownVehicle<TInput extends { id: string }, TReply>(
  answer: (scope: Scope, input: TInput) => Promise<TReply>,
): (scope: Scope, input: TInput) => Promise<TReply> {
  return async (scope, input) => {
    await requireVehicle(scope, { vehicleId: input.id })
    return answer(scope, input)
  }
}

export function addFleetRoutes(api: Api): void {
  serveRead(api, 'vehicles', async (scope) => ({
    vehicles: await listVehicles(scope),
    today: companyDate(scope),
  }))
  serveRead(api, 'vehicle', readVehicleRecord)
  serveRead(api, 'vehicleHistory', ofKnownVehicle(readHistoryPage))
  serveRead(
    api,
    'vehicleDocuments',
    ofKnownVehicle(async (scope, { id }) => ({
      documents: await listDocuments(scope, id),
    })),
  )
  serveRead(
    api,
    'vehicleTrips',
    ofKnownVehicle(async (scope, query) => ({
      trips: await readTripsOn(scope, query),
    })),
  )
  serveRead(api, 'vehicleDistance', ofKnownVehicle(readDistanceAndCost))
  serveRead(api, 'vehicleEvent', async (scope, { id }) => ({
    event: await readEvent(scope, id),
  }))
  serveRead(api, 'bookings', async (scope, query) => ({
    bookings: await listBookings(scope, query),
  }))
}
