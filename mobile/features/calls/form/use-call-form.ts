import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react'

import {
  CALL_RECORD,
  callOfEntry,
  findDoubleCall,
  formatCall,
} from '@film-crew/domain/calls/call-rules'
import { baseOf } from '@film-crew/domain/corrections'
import { dateField } from '@film-crew/domain/fields'
import { termsOfShoot } from '@film-crew/domain/hours/figures'
import type { Call } from '@film-crew/domain/calls/call-contract'
import type { OpPayload } from '@film-crew/domain/ops'
import type { Shoot } from '@film-crew/domain/shoots/shoot-contract'

import { useEntryForm } from '@/hooks/use-entry-form.ts'
import { useRead } from '@/hooks/use-read.ts'
import { useSignedIn } from '@/hooks/use-session.ts'
import {
  draftOfCall,
  newDraft,
  readCallDraft,
  usualShootId,
} from '@/lib/calls/call-draft.ts'
import { findShortTurnarounds } from '@/lib/calls/short-turnarounds.ts'
import { newId } from '@/lib/new-id'
import { askToConfirm } from '@/lib/prompts.ts'
import { explainSaveError } from '@/lib/queue/save-entry.ts'
import type {
  CallDraft,
  PlannedCall,
  Planning,
  ReadCallDraft,
} from '@/lib/calls/call-draft.ts'
import type { ShortTurnaround } from '@/lib/calls/short-turnarounds.ts'
import { useWithCallEntries } from '../use-calls.ts'

export interface CallFormProps {
  planning: Planning
  shoots: readonly Shoot[]
  /** The call being changed. */
  call?: Call
  retried?: OpPayload<'call.save'>
}

export interface CallFormState {
  draft: CallDraft
  read: ReadCallDraft
  /** Shown once Save has been tried. */
  errors: ReadCallDraft['errors']
  edit: (changes: Partial<CallDraft>) => void
  chooseShoot: (shootId: string) => void
  /** Undefined until the server has said what these people work around it. */
  shortTurnarounds: ShortTurnaround[] | undefined
  isOffline: boolean
  /** The call as the form opened, if it changes one. */
  original: Call | undefined
  problem: string | undefined
  saving: boolean
  save: () => Promise<void>
  cancelCall: () => Promise<void>
}

function openingDraft({
  planning,
  shoots,
  call,
  retried,
}: CallFormProps): CallDraft {
  const entered = retried ? callOfEntry(retried, call) : call
  if (entered) return draftOfCall(entered, planning.timeZone)
  const open = shoots.filter(({ active }) => active).map(({ id }) => id)
  const now = new Date()
  return newDraft(planning, usualShootId(planning, open, now), now)
}

export function useCallForm(props: CallFormProps): CallFormState {
  const { planning, shoots, retried } = props
  const { people, timeZone } = planning
  const { outbox } = useSignedIn()
  const [original] = useState(props.call)
  const [id] = useState(() => retried?.id ?? original?.id ?? newId())
  const [opened, setOpened] = useState(() => openingDraft(props))
  const [edits, setEdits] = useState<Partial<CallDraft>>({})
  const [hasTried, setHasTried] = useState(false)
  const [saveProblem, setSaveProblem] = useState<string>()
  const isSaving = useRef(false)
  const repeatIds = useRef(new Map<string, string>())
  const draft = useMemo(() => ({ ...opened, ...edits }), [opened, edits])
  const form = useEntryForm({
    dirty: JSON.stringify(draft) !== JSON.stringify(opened),
  })
  const read = useMemo(() => readCallDraft(draft, timeZone), [draft, timeZone])
  const shoot = shoots.find((one) => one.id === draft.shootId)

  const around = useRead(
    'workAround',
    { date: draft.date },
    { enabled: dateField.safeParse(draft.date).success },
  )
  const knownCalls = useWithCallEntries(around.data?.calls ?? planning.calls)
  const others = useMemo(() => {
    const own = [id, ...repeatIds.current.values()]
    return knownCalls.filter((call) => !own.includes(call.id))
  }, [knownCalls, id])
  const planned = useDeferredValue(read.calls)
  const days = around.data?.days
  const shortTurnarounds = useMemo(() => {
    if (!days || !shoot) return undefined
    const calls = planned.map((call) => ({ ...call, ...termsOfShoot(shoot) }))
    return findShortTurnarounds(calls, { days, calls: others }, people)
  }, [planned, days, others, people, shoot])
  const double = read.calls
    .map((call) => findDoubleCall({ ...call, id }, others, people))
    .find(Boolean)

  const edit = useCallback(
    (changes: Partial<CallDraft>) =>
      setEdits((current) => ({ ...current, ...changes })),
    [],
  )

  function chooseShoot(shootId: string): void {
    if (original ?? retried) return edit({ shootId })
    // What was typed stays; the rest now comes from this shoot's last call.
    setOpened(newDraft(planning, shootId, new Date(), edits.date))
  }

  async function queueRepeats(repeats: PlannedCall[]): Promise<void> {
    for (const call of repeats) {
      // The same id on a second try, so that no date is called twice.
      const repeatId = repeatIds.current.get(call.date) ?? newId()
      repeatIds.current.set(call.date, repeatId)
      await outbox.add({
        type: 'call.save',
        payload: { ...call, id: repeatId },
        about: shoot?.name,
        formPath: '/admin/calls/edit',
      })
    }
  }

  async function save(): Promise<void> {
    setHasTried(true)
    const [call, ...repeats] = read.calls
    if (
      !call ||
      double ||
      Object.keys(read.errors).length > 0 ||
      isSaving.current
    )
      return
    isSaving.current = true
    const base = retried
      ? retried.base
      : original && baseOf(CALL_RECORD, original)
    try {
      await queueRepeats(repeats)
      isSaving.current = await form.submit({
        type: 'call.save',
        payload: { ...call, id, base },
        about: shoot?.name,
      })
    } catch (error) {
      isSaving.current = false
      setSaveProblem(explainSaveError(error))
    }
  }

  async function cancelCall(): Promise<void> {
    if (!original) return
    const about = `${original.shootName}, ${formatCall(original)}`
    const isSure = await askToConfirm({
      title: 'Cancel this call?',
      message: `${about}. Days that are already logged stay.`,
      label: 'Cancel the call',
      kind: 'danger',
      cancelLabel: 'Keep it',
    })
    const payload = { id, base: baseOf(CALL_RECORD, original) }
    if (isSure)
      await form.submit({
        type: 'call.cancel',
        payload,
        about,
        formPath: undefined,
      })
  }

  const errors = hasTried ? read.errors : {}
  return {
    draft,
    read,
    errors,
    edit,
    chooseShoot,
    shortTurnarounds,
    isOffline: around.state === 'offline',
    original,
    // The field at fault may be scrolled out of view.
    problem:
      double?.message ??
      Object.values(errors)[0] ??
      saveProblem ??
      form.problem,
    saving: form.saving,
    save,
    cancelCall,
  }
}
