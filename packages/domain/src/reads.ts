import type { z } from 'zod'

import { accountReads } from './accounts/account-contract.ts'
import { callReads } from './calls/call-contract.ts'
import { closingReads } from './closing/closing-contract.ts'
import { officeReads } from './office/office-contract.ts'
import { importReads } from './imports/import-contract.ts'
import { faultReads } from './faults/fault-contract.ts'
import { fleetReads } from './fleet/fleet-contract.ts'
import { hoursReads } from './hours/hours-contract.ts'
import { opReads } from './ops.ts'
import { shootReads } from './shoots/shoot-contract.ts'
import { warehouseReads } from './warehouse/warehouse-contract.ts'

/** Every signed-in JSON read. The server's routes, the client and the OpenAPI document all come from it. */
export const READS = {
  ...accountReads,
  ...opReads,
  ...shootReads,
  ...faultReads,
  ...hoursReads,
  ...callReads,
  ...closingReads,
  ...officeReads,
  ...importReads,
  ...fleetReads,
  ...warehouseReads,
}

export type ReadName = keyof typeof READS
export type ReadInput<TName extends ReadName> = z.input<
  (typeof READS)[TName]['input']
>
export type ReadQuery<TName extends ReadName> = z.output<
  (typeof READS)[TName]['input']
>
export type ReadReply<TName extends ReadName> = z.output<
  (typeof READS)[TName]['reply']
>
