import { labelCodeField } from '@film-crew/domain/codes/label-codes'
import { nameField } from '@film-crew/domain/fields'
import {
  choiceColumn,
  codeColumn,
  decimalColumn,
  lineColumn,
  listColumn,
} from '@film-crew/domain/imports/columns'
import {
  ITEM_KINDS,
  ITEM_STATUSES,
  dimensionField,
  weightField,
} from '@film-crew/domain/warehouse/item-schemas'

import type { SheetRow } from './sheet.ts'

const code = codeColumn(labelCodeField)
const line = lineColumn(nameField)
const dimension = decimalColumn(dimensionField, 'cm')

export const itemColumns = {
  code,
  name: line,
  legacy_code: code,
  serial: { ...code, aliases: ['serial number', 'serial no'] },
  category: listColumn(nameField, '>'),
  kind: choiceColumn(ITEM_KINDS),
  status: choiceColumn(ITEM_STATUSES),
  holder: { ...line, aliases: ['holder email'] },
  shoot: line,
  subproject: line,
  parent: { ...code, aliases: ['parent code'] },
  length_cm: { ...dimension, aliases: ['length'] },
  width_cm: { ...dimension, aliases: ['width'] },
  height_cm: { ...dimension, aliases: ['height'] },
  weight_kg: { ...decimalColumn(weightField, 'kg'), aliases: ['weight'] },
}

export type ItemRow = SheetRow<typeof itemColumns>
