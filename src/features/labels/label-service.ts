import { RefusalError, noSuch } from '@film-crew/domain/refusal'
import { LABELLED_TYPES } from '@film-crew/domain/codes/label-codes'
import type { LabelledType } from '@film-crew/domain/codes/label-codes'
import type { CodeMatch } from '@film-crew/domain/warehouse/warehouse-contract'

import { findLabels } from '#/features/codes/code-service.ts'
import { listCaptions } from '#/features/codes/scan-service.ts'
import type { Scope } from '#/lib/company.ts'

/** What to print: the records with these codes, or with no codes, all of them. */
export async function chooseLabels(
  scope: Scope,
  codes: string[],
  type?: LabelledType,
): Promise<CodeMatch[]> {
  const types = type ? [type] : LABELLED_TYPES
  const labels = codes.length === 0 ? await listCaptions(scope, types) : []
  for (const code of codes) {
    const targets = await findLabels(scope, code, types)
    if (targets.length === 0) throw noSuch(`Code "${code}"`)
    labels.push(...(await listCaptions(scope, types, targets)))
  }
  if (labels.length === 0)
    throw new RefusalError(
      400,
      'nothing_to_label',
      `No ${type ?? 'item, device or vehicle'} has a code yet`,
    )
  return labels
}

export async function drawLabels(
  labels: CodeMatch[],
  onProgress?: (done: number) => void,
): Promise<{ pdf: Buffer; sheets: number }> {
  // Loaded here, since the PDF and barcode libraries are slow to start.
  const { LABELS_PER_SHEET, drawLabelSheets } = await import('./label-sheet.ts')
  return {
    pdf: await drawLabelSheets(labels, onProgress),
    sheets: Math.ceil(labels.length / LABELS_PER_SHEET),
  }
}
