import { TZDate } from '@date-fns/tz'

import { shiftDate } from '@film-crew/domain/calendar'
import { stampAt } from '@film-crew/domain/hours/stamp'
import type { User } from '@film-crew/domain/accounts/account-contract'
import type { OpPayload, OpType } from '@film-crew/domain/ops'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { OP_HANDLERS } from '#/app.ts'
import { runHandler } from '#/features/ops/op-service.ts'
import { companyDate } from '#/lib/company.ts'
import type { Scope, UserScope } from '#/lib/company.ts'

/** The people and shoots that each part of the sample builds on. */
export interface SampleBasics {
  people: Record<
    'all' | 'crew' | 'warehouse' | 'fleet' | 'tech' | 'office',
    User
  >
  shoots: Record<'feature' | 'spot' | 'closed', Shoot>
}

/** A clock time in the company's zone, some days before today. */
export function sampleStamp(
  scope: Scope,
  daysAgo: number,
  clock: string,
): string {
  const [year = 0, month = 1, day = 1, hours = 0, minutes = 0] =
    `${shiftDate(companyDate(scope), -daysAgo)}-${clock}`
      .split(/[-:]/)
      .map(Number)
  const moment = new TZDate(
    year,
    month - 1,
    day,
    hours,
    minutes,
    scope.timeZone,
  )
  return stampAt(moment.getTime(), 0 - moment.getTimezoneOffset())
}

export function applyOp<TType extends OpType>(
  scope: UserScope,
  type: TType,
  payload: OpPayload<TType>,
): Promise<unknown> {
  return runHandler(scope, OP_HANDLERS, type, payload)
}
