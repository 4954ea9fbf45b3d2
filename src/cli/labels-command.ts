import { Option } from 'commander'
import type { Command } from 'commander'

import { counted } from '@film-crew/domain/text'
import { LABELLED_TYPES } from '@film-crew/domain/codes/label-codes'
import type { LabelledType } from '@film-crew/domain/codes/label-codes'

import { chooseLabels, drawLabels } from '#/features/labels/label-service.ts'
import { print, saveOutput } from './output.ts'
import { createProgressLine } from './progress-line.ts'
import { withCompany } from './with-company.ts'

interface LabelOptions {
  out: string
  type?: LabelledType
}

async function writeLabels(
  codes: string[],
  { out, type }: LabelOptions,
  command: Command,
): Promise<void> {
  const labels = await withCompany(command, 'reads', (scope) =>
    chooseLabels(scope, codes, type),
  )
  const progress = createProgressLine()
  const { pdf, sheets } = await drawLabels(labels, (done) =>
    progress.show('Drawing labels', done, labels.length),
  ).finally(progress.clear)
  await saveOutput(out, pdf)
  print(
    `Wrote ${counted(labels.length, 'label')} on ${counted(sheets, 'sheet')} to ${out}. Print at actual size.`,
  )
}

export function addLabelsCommand(program: Command): void {
  program
    .command('labels')
    .description('make A4 sheets of QR labels, 63.5 × 38.1 mm')
    .argument('[codes...]', 'only the records with these codes')
    .requiredOption('--out <file>', 'the PDF to write')
    .addOption(
      new Option('--type <type>', 'only records of this type').choices(
        LABELLED_TYPES,
      ),
    )
    .action(writeLabels)
}
