import type { z } from 'zod'

import { NoConnectionError, UpdateNeededError } from '@film-crew/api-client'
import { jobLineSchema } from '@film-crew/domain/imports/import-contract'
import { RefusalError, refusalBodySchema } from '@film-crew/domain/refusal'
import type { JobProgress } from '@film-crew/domain/imports/import-contract'
import type { RefusalStatus } from '@film-crew/domain/refusal'

export interface JobServer {
  serverUrl: string
  token?: string | null
}

export interface JobCall {
  path: string
  body: Blob | string
  signal?: AbortSignal
  onProgress: (progress: JobProgress) => void
  onFilePart?: (base64: string) => void
}

function noConnection(): never {
  throw new NoConnectionError()
}

async function failureOf(response: Response): Promise<Error> {
  const told = refusalBodySchema.safeParse(
    await response.json().catch(() => null),
  ).data
  if (told)
    return new RefusalError(
      response.status as RefusalStatus,
      told.code,
      told.message,
    )
  return response.status === 413
    ? new RefusalError(
        413,
        'too_large_for_proxy',
        'The file is larger than the server’s proxy lets through.',
      )
    : new NoConnectionError()
}

async function readLines(
  body: ReadableStream<Uint8Array>,
  onLine: (line: string) => void,
): Promise<void> {
  const reader = body.getReader()
  const decoder = new TextDecoder()
  let rest = ''
  for (;;) {
    const { done, value } = await reader.read().catch(noConnection)
    if (done) return
    const lines = (rest + decoder.decode(value, { stream: true })).split('\n')
    rest = lines.pop() ?? ''
    lines.forEach(onLine)
  }
}

/** Posts to a route that answers in lines as it works, and resolves with its result. */
export async function runJob<TSchema extends z.ZodType>(
  { serverUrl, token }: JobServer,
  { path, body, signal, onProgress, onFilePart }: JobCall,
  resultSchema: TSchema,
): Promise<z.output<TSchema>> {
  const response = await fetch(serverUrl + path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${token}` },
    body,
    signal,
  }).catch(noConnection)
  if (!response.ok) throw await failureOf(response)
  if (
    !response.body ||
    !response.headers.get('Content-Type')?.includes('ndjson')
  )
    noConnection()

  let result: unknown
  await readLines(response.body, (text) => {
    const line = jobLineSchema.parse(JSON.parse(text))
    if (line.refusal)
      throw new RefusalError(400, line.refusal.code, line.refusal.message)
    if (line.progress) onProgress(line.progress)
    if (line.base64) onFilePart?.(line.base64)
    result ??= line.result
  })
  if (result === undefined)
    throw new NoConnectionError('The server stopped before it had finished')
  const parsed = resultSchema.safeParse(result)
  if (!parsed.success) throw new UpdateNeededError()
  return parsed.data
}
