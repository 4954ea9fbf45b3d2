import { randomUUID } from 'node:crypto'

import { nameField } from '@film-crew/domain/fields'
import {
  minTurnaroundField,
  standardDayField,
} from '@film-crew/domain/shoots/shoot-contract'
import { foldText } from '@film-crew/domain/text'

import {
  listShoots,
  listSubprojects,
  shootStatements,
} from '#/features/shoots/shoot-service.ts'
import type { ShootChange } from '#/features/shoots/shoot-service.ts'
import {
  hoursColumn,
  lineColumn,
  listColumn,
  yesNoColumn,
} from '@film-crew/domain/imports/columns'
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
  layout: { columns, key: 'name', identify: foldText },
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
    for (const { key: name, values } of rows) {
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
      const fields = stored && differences(stored, given)
      if (!fields) changes.push({ added: { id, ...given }, subprojects })
      else if (hasFields(fields) || subprojects.length > 0)
        changes.push({ changed: { id, ...fields }, subprojects })
    }
    const added = changes.filter((change) => change.added).length
    return {
      added,
      changed: changes.length - added,
      prepare: () => inSlices(changes, shootStatements),
    }
  },
}
