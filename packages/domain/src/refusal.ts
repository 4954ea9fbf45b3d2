import { z } from 'zod'

export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 429

/** Something that both an entry and someone else changed. */
const clashSchema = z.object({
  label: z.string(),
  stored: z.record(z.string(), z.unknown()),
  storedText: z.string(),
  /** Null when no op made the change, as after an import. */
  changed: z.object({ by: z.string(), at: z.string() }).nullable(),
})
export type Clash = z.infer<typeof clashSchema>

export const refusalBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  /** The record that stands in the way, where the user can act on it. */
  recordId: z.string().optional(),
  clashes: z.array(clashSchema).optional(),
})
export type RefusalBody = z.infer<typeof refusalBodySchema>

/** A deliberate "no", with a message for the person who asked. */
export class RefusalError extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    message: string,
    readonly recordId?: string,
    readonly clashes?: Clash[],
  ) {
    super(message)
    this.name = 'RefusalError'
  }

  get body(): RefusalBody {
    const { code, message, recordId, clashes } = this
    return { code, message, recordId, clashes }
  }
}

export function invalidInput(message: string): RefusalError {
  return new RefusalError(400, 'invalid_input', message)
}

export const NOT_ALLOWED = 'not_allowed'

export function notAllowed(): RefusalError {
  return new RefusalError(403, NOT_ALLOWED, 'Not allowed')
}

export function noSuch(what: string): RefusalError {
  return new RefusalError(404, 'not_found', `${what} not found`)
}

export function brokenRule(
  code: string,
  message: string,
  recordId?: string,
): RefusalError {
  return new RefusalError(409, code, message, recordId)
}

/** An id comes twice when an entry that was set aside had arrived after all, and was then edited. */
export function alreadySaved(what: string): RefusalError {
  return brokenRule(
    'already_saved',
    `This ${what} was already saved, with other details`,
  )
}

export function explainIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 5)
    .map(({ path, message }) =>
      path.length ? `${path.join('.')}: ${message}` : message,
    )
    .join('; ')
}

export function parseOrRefuse<TSchema extends z.ZodType>(
  schema: TSchema,
  value: unknown,
): z.output<TSchema> {
  const parsed = schema.safeParse(value)
  if (!parsed.success) throw invalidInput(explainIssues(parsed.error))
  return parsed.data
}
