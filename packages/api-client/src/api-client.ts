import { z } from 'zod'

import {
  healthSchema,
  signedInSchema,
} from '@film-crew/domain/accounts/account-contract'
import { INSTALLATION_HEADER } from '@film-crew/domain/contract'
import { LENGTH_HEADER } from '@film-crew/domain/download'
import { opReceiptSchema } from '@film-crew/domain/ops'
import { READS } from '@film-crew/domain/reads'
import { RefusalError, refusalBodySchema } from '@film-crew/domain/refusal'
import type {
  Credentials,
  PasswordChange,
  SignedIn,
} from '@film-crew/domain/accounts/account-contract'
import type { OpEnvelope, OpReceipt } from '@film-crew/domain/ops'
import type { ReadInput, ReadName, ReadReply } from '@film-crew/domain/reads'
import type { RefusalStatus } from '@film-crew/domain/refusal'

const REFUSAL_STATUSES: readonly number[] = [400, 401, 403, 404, 409, 413, 429]
const TIMEOUT_MS = 15_000
const FILE_TIMEOUT_MS = 120_000

/** No usable answer came from our server, so the request may or may not have been applied. */
export class NoConnectionError extends Error {
  constructor(message = 'No connection') {
    super(message)
    this.name = 'NoConnectionError'
  }
}

/** Our server answered in a form that this release of the app can't use. */
export class UpdateNeededError extends Error {
  constructor() {
    super('Update the app. The server is newer than it.')
    this.name = 'UpdateNeededError'
  }
}

export interface ApiTarget {
  baseUrl: string
  token?: string
  onSessionEnded?: () => void
  fetch?: (url: string, init: RequestInit) => Promise<Response>
}

type Query = Record<string, string | number | boolean | undefined>

export interface ApiClient {
  installationId: () => Promise<string>
  signIn: (credentials: Credentials) => Promise<SignedIn>
  signOut: () => Promise<void>
  changePassword: (change: PasswordChange) => Promise<void>
  read: <TName extends ReadName>(
    name: TName,
    input: ReadInput<TName>,
  ) => Promise<ReadReply<TName>>
  sendOp: (op: OpEnvelope) => Promise<OpReceipt>
  /** Null when the op never arrived. */
  findAnswer: (opId: string) => Promise<ReadReply<'op'> | null>
  uploadPhoto: (form: FormData) => Promise<void>
  /** For a call that needs its answer now, and so is no op. A form is sent as a file. */
  post: <TSchema extends z.ZodType>(
    path: string,
    body: object,
    reply: TSchema,
  ) => Promise<z.output<TSchema>>
  download: (path: string, query?: Query) => Promise<ArrayBuffer>
}

function fillPath(path: string, input: Query): string {
  const query = Object.entries(input)
    .filter(([key, value]) => value !== undefined && !path.includes(`{${key}}`))
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join('&')
  const filled = path.replace(/\{(\w+)\}/g, (_, key: string) =>
    encodeURIComponent(String(input[key])),
  )
  return query ? `${filled}?${query}` : filled
}

function jsonAs<TSchema extends z.ZodType>(
  schema: TSchema,
): (response: Response) => Promise<z.output<TSchema>> {
  return async (response) => {
    const parsed = schema.safeParse(await response.json())
    if (!parsed.success) throw new UpdateNeededError()
    return parsed.data
  }
}

async function wholeFileOf(response: Response): Promise<ArrayBuffer> {
  const bytes = await response.arrayBuffer()
  const promised = response.headers.get(LENGTH_HEADER)
  if (promised !== null && Number(promised) !== bytes.byteLength)
    throw new NoConnectionError('The download was cut short. Try again.')
  return bytes
}

export function createApiClient(target: ApiTarget): ApiClient {
  async function failureOf(response: Response): Promise<Error> {
    if (!REFUSAL_STATUSES.includes(response.status)) {
      const told = refusalBodySchema.safeParse(await response.json()).data
      return new NoConnectionError(
        told?.message ?? `The server had a problem (${response.status})`,
      )
    }
    const { code, message, recordId, clashes } =
      await jsonAs(refusalBodySchema)(response)
    if (response.status === 401) target.onSessionEnded?.()
    return new RefusalError(
      response.status as RefusalStatus,
      code,
      message,
      recordId,
      clashes,
    )
  }

  async function request<TReply>(
    path: string,
    init: { method?: string; body?: string | FormData; timeoutMs?: number },
    readReply: (response: Response) => Promise<TReply>,
  ): Promise<TReply> {
    const timeout = new AbortController()
    const timer = setTimeout(
      () => timeout.abort(),
      init.timeoutMs ?? TIMEOUT_MS,
    )
    try {
      const response = await (target.fetch ?? fetch)(target.baseUrl + path, {
        method: init.method ?? 'GET',
        body: init.body,
        signal: timeout.signal,
        headers: {
          ...(target.token ? { Authorization: `Bearer ${target.token}` } : {}),
          ...(typeof init.body === 'string'
            ? { 'Content-Type': 'application/json' }
            : {}),
        },
      })
      if (!response.headers.has(INSTALLATION_HEADER)) {
        throw new NoConnectionError(
          `Something other than the company’s server answered (${response.status})`,
        )
      }
      if (!response.ok) throw await failureOf(response)
      return await readReply(response)
    } catch (error) {
      const isKnown = [RefusalError, NoConnectionError, UpdateNeededError].some(
        (kind) => error instanceof kind,
      )
      throw isKnown ? error : new NoConnectionError()
    } finally {
      clearTimeout(timer)
    }
  }

  function post<TSchema extends z.ZodType>(
    path: string,
    body: object,
    reply: TSchema,
  ): Promise<z.output<TSchema>> {
    const content =
      body instanceof FormData
        ? { body, timeoutMs: FILE_TIMEOUT_MS }
        : { body: JSON.stringify(body) }
    return request(path, { method: 'POST', ...content }, jsonAs(reply))
  }

  function read<TName extends ReadName>(
    name: TName,
    input: ReadInput<TName>,
  ): Promise<ReadReply<TName>> {
    const { path, reply } = READS[name]
    return request(fillPath(path, input), {}, jsonAs(reply)) as Promise<
      ReadReply<TName>
    >
  }

  return {
    installationId: async () =>
      (await request('/health', {}, jsonAs(healthSchema))).installationId,
    signIn: (credentials) => post('/auth/sign-in', credentials, signedInSchema),
    signOut: async () => void (await post('/auth/sign-out', {}, z.object({}))),
    changePassword: async (change) =>
      void (await post('/auth/password', change, z.object({}))),
    read,
    findAnswer: (opId) =>
      read('op', { opId }).catch((error: unknown) => {
        if (error instanceof RefusalError && error.status === 404) return null
        throw error
      }),
    sendOp: ({ opId, type, payload, restoredAt }) =>
      post(
        '/ops',
        { opId, type, payload, restoredAt },
        opReceiptSchema.refine((receipt) => receipt.opId === opId),
      ),
    uploadPhoto: async (form) =>
      void (await post('/photos', form, z.object({ id: z.string() }))),
    post,
    download: (path, query = {}) =>
      request(
        fillPath(path, query),
        { timeoutMs: FILE_TIMEOUT_MS },
        wholeFileOf,
      ),
  }
}
