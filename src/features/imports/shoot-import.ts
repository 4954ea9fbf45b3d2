import { randomUUID } from 'node:crypto'

import { nameField } from '@film-crew/domain/fields'
import {
  minTurnaroundField,
  standardDayField,
} from '@film-crew/domain/shoots/shoot-contract'
import { foldText } from '@film-crew/domain/text'

import { listShoots, listSubprojects } from '#/features/shoots/shoot-service.ts'
import { hoursColumn, lineColumn, listColumn, yesNoColumn } from './columns.ts'
import { differences, hasFields, inSlices } from './import-plan.ts'
import { addShoots, addSubprojects, changeShoots } from './import-store.ts'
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
  noun: ['shoot', 'shoots'],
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
    const added: Parameters<typeof addShoots>[0] = []
    const changed: Parameters<typeof changeShoots>[0] = []
    const subprojects: Parameters<typeof addSubprojects>[0] = []
    for (const { key: name, values } of rows) {
      const stored = shoots.get(foldText(name))
      const id = stored?.id ?? randomUUID()
      const subprojectsBefore = subprojects.length
      for (const unit of values.subprojects ?? []) {
        const foldedName = foldText(unit)
        if (knownSubprojects.has(id + foldedName)) continue
        knownSubprojects.add(id + foldedName)
        subprojects.push({ shootId: id, name: unit, foldedName })
      }
      const given = {
        name,
        standardDayHours: values.standard_day_hours ?? undefined,
        minTurnaroundHours: values.min_turnaround_hours ?? undefined,
        active: values.active ?? undefined,
      }
      const changes = stored && differences(stored, given)
      if (!changes) added.push({ id, ...given, foldedName: foldText(name) })
      else if (hasFields(changes) || subprojects.length > subprojectsBefore)
        changed.push({ id, ...changes })
    }
    return {
      added: added.length,
      changed: changed.length,
      prepare: () => [
        ...inSlices(added, addShoots),
        ...inSlices(changed, changeShoots),
        ...inSlices(subprojects, addSubprojects),
      ],
    }
  },
}
