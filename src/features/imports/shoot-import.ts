import { randomUUID } from 'node:crypto'

import { nameField } from '@film-crew/domain/fields'
import {
  hoursColumn,
  lineColumn,
  listColumn,
  yesNoColumn,
} from '@film-crew/domain/imports/columns'
import {
  SHOOT_RECORD,
  minTurnaroundField,
  standardDayField,
} from '@film-crew/domain/shoots/shoot-contract'
import { foldText } from '@film-crew/domain/text'

import { describeChanges } from '#/features/accounts/action-service.ts'
import { actionStatements } from '#/features/accounts/bulk-service.ts'
import {
  listShoots,
  listSubprojects,
  shootStatements,
} from '#/features/shoots/shoot-service.ts'
import type { RecordActions } from '#/features/accounts/bulk-service.ts'
import type { ShootChange } from '#/features/shoots/shoot-service.ts'
import { ChangeList, fieldChange, fieldChanges } from './change-list.ts'
import { HEADER_GUESSES } from './header-guesses.ts'
import { differences, hasFields, inSlices } from './import-plan.ts'
import type { Importer } from './import-plan.ts'

const columns = {
  name: { ...lineColumn(nameField), aliases: ['shoot', 'shoot name'] },
  standard_day_hours: {
    ...hoursColumn(standardDayField),
    aliases: ['standard day', 'standard day h'],
  },
  min_turnaround_hours: {
    ...hoursColumn(minTurnaroundField),
    aliases: ['', 'min', 'minimum'].flatMap((least) =>
      ['', 'h', 'hours'].map((unit) => `${least} turnaround ${unit}`),
    ),
  },
  active: yesNoColumn,
  subprojects: { ...listColumn(nameField, '|'), aliases: ['subproject'] },
}

export const shootImporter: Importer<typeof columns> = {
  layout: {
    columns,
    guesses: HEADER_GUESSES.shoots,
    key: 'name',
    identify: foldText,
  },
  plan: async (scope, { rows }) => {
    const shoots = new Map(
      (await listShoots(scope)).map((one) => [foldText(one.name), one]),
    )
    const knownSubprojects = new Set(
      (await listSubprojects(scope)).map(
        ({ shootId, name }) => shootId + foldText(name),
      ),
    )
    const changes: ShootChange[] = []
    const actions: RecordActions[] = []
    const list = new ChangeList()
    for (const row of rows) {
      const { key: name, values } = row
      const stored = shoots.get(foldText(name))
      const id = stored?.id ?? randomUUID()
      const subprojects: ShootChange['subprojects'] = []
      for (const unit of values.subprojects ?? []) {
        const foldedName = foldText(unit)
        if (knownSubprojects.has(id + foldedName)) continue
        knownSubprojects.add(id + foldedName)
        subprojects.push({ shootId: id, name: unit })
      }
      const given = {
        name,
        standardDayHours: values.standard_day_hours ?? undefined,
        minTurnaroundHours: values.min_turnaround_hours ?? undefined,
        active: values.active ?? undefined,
      }
      if (!stored) {
        changes.push({ added: { id, ...given }, subprojects })
        actions.push({ recordId: id, texts: ['Imported'] })
        list.noteAdded(row)
        continue
      }
      const fields = differences(stored, given)
      if (!hasFields(fields) && subprojects.length === 0) continue
      changes.push({ changed: { id, ...fields }, subprojects })
      const texts = [
        ...describeChanges(SHOOT_RECORD, stored, { ...stored, ...fields }),
        ...subprojects.map((one) => `Imported the subproject ${one.name}`),
      ]
      actions.push({ recordId: id, texts })
      list.noteChanged(row, '', () => [
        ...fieldChanges(row, stored, fields),
        ...subprojects.map((one) => fieldChange('Subproject', null, one.name)),
      ])
    }
    return {
      list,
      prepare: () => [
        ...inSlices(changes, shootStatements),
        ...inSlices(actions, (some) => actionStatements(scope, some)),
      ],
    }
  },
}
