import type { Scope } from '#/lib/company.ts'
import type { SampleCast } from './sample-cast.ts'

export async function addSampleFleet(
  _scope: Scope,
  _cast: SampleCast,
): Promise<void> {}
