import { formatPermissions } from '@film-crew/domain/accounts/person'
import { foldText } from '@film-crew/domain/text'
import type { Account } from '@film-crew/domain/accounts/person'

import { applyEntries } from '../queue/apply-entries.ts'
import type { Shown } from '../queue/apply-entries.ts'
import type { QueueEntry } from '../queue/queue-entry.ts'

export type AccountState = 'disabled' | 'active' | 'invited' | 'needs-link'

export function stateOfAccount(account: Account): AccountState {
  if (account.disabled) return 'disabled'
  if (account.hasPassword) return 'active'
  return account.linkExpiresAt ? 'invited' : 'needs-link'
}

/** By name, with the disabled last. */
export function peopleWithEntries(
  people: readonly Account[],
  entries: readonly QueueEntry[],
): Shown<Account>[] {
  const shown = applyEntries(people, entries, {
    'person.save': {
      idOf: ({ id }) => id,
      apply: (person, { payload: { base: _base, ...details } }) =>
        person && { ...person, ...details },
    },
  })
  const { compare } = new Intl.Collator()
  return shown.sort(
    (one, other) =>
      Number(one.disabled) - Number(other.disabled) ||
      compare(one.name, other.name),
  )
}

/** Those who have every typed word in their name, email, department, number or permissions. */
export function searchPeople<TPerson extends Account>(
  people: readonly TPerson[],
  typed: string,
): TPerson[] {
  const words = foldText(typed).split(' ')
  return people.filter(
    ({ name, email, department, payrollNumber, permissions }) => {
      const text = foldText(
        [
          name,
          email,
          department,
          payrollNumber,
          formatPermissions(permissions),
        ].join(' '),
      )
      return words.every((word) => text.includes(word))
    },
  )
}

/** A link to such an address opens on no other device. */
export function isThisDeviceOnly(serverUrl: string): boolean {
  return /^https?:\/\/(localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])([:/]|$)/i.test(
    serverUrl,
  )
}
