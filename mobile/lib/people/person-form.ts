import {
  LAST_OFFICE_MESSAGE,
  personDetailsSchema,
  removesLastOffice,
} from '@film-crew/domain/accounts/person'
import { foldText } from '@film-crew/domain/text'
import type { Permission } from '@film-crew/domain/access'
import type { Account, PersonDetails } from '@film-crew/domain/accounts/person'

import { errorsByField } from '../field-errors.ts'

export interface TypedPerson {
  id: string
  name: string
  email: string
  permissions: Permission[]
  department: string
  payrollNumber: string
}

export interface PersonForm {
  details?: PersonDetails & { id: string }
  errors: Partial<Record<string, string>>
}

export function typedPersonOf(
  person: Partial<PersonDetails> & { id: string },
): TypedPerson {
  return {
    id: person.id,
    name: person.name ?? '',
    email: person.email ?? '',
    permissions: person.permissions ?? ['hours'],
    department: person.department ?? '',
    payrollNumber: person.payrollNumber ?? '',
  }
}

/** The departments in use that hold the typed text, the largest first. */
export function departmentsLike(
  people: readonly Account[],
  typed: string,
): string[] {
  const sizes = new Map<string, number>()
  for (const { department } of people)
    if (department) sizes.set(department, (sizes.get(department) ?? 0) + 1)
  return [...sizes]
    .sort(([, one], [, other]) => other - one)
    .map(([name]) => name)
    .filter((name) => foldText(name).includes(foldText(typed)))
}

export function readPersonForm(
  typed: TypedPerson,
  people: readonly Account[],
): PersonForm {
  const { id } = typed
  const { data, error } = personDetailsSchema.safeParse(typed)
  if (!data) return { errors: errorsByField(error) }
  const others = people.filter((one) => one.id !== id)
  const owner = others.find(({ email }) => email === data.email)
  if (owner) {
    const state = owner.disabled ? ', whose account is disabled' : ''
    return { errors: { email: `This email belongs to ${owner.name}${state}` } }
  }
  if (removesLastOffice(people, [{ id, ...data }]))
    return { errors: { permissions: LAST_OFFICE_MESSAGE } }
  // "camara" joins "Cámara", or the week's filter would list both.
  const department =
    departmentsLike(others, typed.department).find(
      (name) => foldText(name) === foldText(typed.department),
    ) ?? data.department
  return { details: { ...data, id, department }, errors: {} }
}
