import type { z } from 'zod'

/** The first message for each field, so that a form shows the shared schema's own words. */
export function errorsByField(
  error: z.ZodError | undefined,
): Partial<Record<string, string>> {
  return Object.fromEntries(
    [...(error?.issues ?? [])]
      .reverse()
      .map(({ path, message }) => [String(path[0] ?? 'form'), message]),
  )
}
