import { useRef, useState } from 'react'

import { NoConnectionError } from '@film-crew/api-client'
import type { OpInput, OpType } from '@film-crew/domain/ops'

import { newId } from '@/lib/new-id'
import { useSignedIn } from './use-session.ts'

export interface DirectOp {
  /** Null when it was not done; `problem` then says why. */
  send: <TType extends OpType>(
    type: TType,
    payload: OpInput<TType>,
  ) => Promise<{ result: unknown } | null>
  sending: boolean
  problem: string | undefined
}

const NO_ANSWER =
  'No connection. This needs the server’s answer now, so try again with a signal.'

/** For an op that must not wait in the queue, such as closing hours. */
export function useDirectOp(): DirectOp {
  const { api, queries } = useSignedIn()
  const [sending, setSending] = useState(false)
  const [problem, setProblem] = useState<string>()
  // An op whose answer was lost keeps its id, so that sending it again does it once.
  const unanswered = useRef<{ opId: string; text: string }>(undefined)

  const send: DirectOp['send'] = async (type, payload) => {
    const text = JSON.stringify([type, payload])
    const opId =
      unanswered.current?.text === text ? unanswered.current.opId : newId()
    unanswered.current = { opId, text }
    setProblem(undefined)
    setSending(true)
    try {
      const receipt = await api.sendOp({ opId, type, payload })
      unanswered.current = undefined
      return receipt
    } catch (error) {
      const hasNoAnswer = error instanceof NoConnectionError
      if (!hasNoAnswer) unanswered.current = undefined
      setProblem(hasNoAnswer ? NO_ANSWER : (error as Error).message)
      return null
    } finally {
      setSending(false)
      void queries.invalidateQueries()
    }
  }
  return { send, sending, problem }
}
