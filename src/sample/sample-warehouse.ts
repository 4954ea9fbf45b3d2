import type { Scope } from '#/lib/company.ts'
import type { SampleCast } from './sample-cast.ts'

export async function addSampleWarehouse(
  _scope: Scope,
  _cast: SampleCast,
): Promise<void> {}
