import { z } from 'zod'
import { bodyLimit } from 'hono/body-limit'
import type { OpenAPIHono, RouteConfig } from '@hono/zod-openapi'
import type { Context, MiddlewareHandler } from 'hono'

import { mayAccess } from '@film-crew/domain/access'
import { OP_BYTE_LIMIT } from '@film-crew/domain/contract'
import { READS } from '@film-crew/domain/reads'
import {
  RefusalError,
  notAllowed,
  parseOrRefuse,
  refusalBodySchema,
} from '@film-crew/domain/refusal'
import type { Access } from '@film-crew/domain/access'
import type { ReadDefinition } from '@film-crew/domain/contract'
import type { ReadName, ReadQuery, ReadReply } from '@film-crew/domain/reads'

import { refuseWhileBodyArrives } from './request-body.ts'
import type { UserScope } from './company.ts'

export interface Api {
  hono: OpenAPIHono
  /** Refuses with 401 unless the request carries a live session. */
  authenticate: (request: Context) => Promise<UserScope>
}

export interface RouteDescription {
  method: 'get' | 'post'
  path: string
  summary: string
  request?: RouteConfig['request']
  /** A schema for a JSON reply, or the media types of a file. */
  reply: z.ZodType | string[]
  /** Runs after the sign-in check, so that a stranger's body is never kept. */
  limit?: MiddlewareHandler
}

export function limitBody(bytes: number, message: string): MiddlewareHandler {
  const refuse = (): never => {
    throw new RefusalError(413, 'too_large', message)
  }
  const limitChunks = bodyLimit({ maxSize: bytes, onError: refuse })
  return (request, next) => {
    // Hono's own check builds a web stream for each request, which is slow.
    const declared = request.req.header('Content-Length')
    if (declared === undefined) return limitChunks(request, next)
    return Number(declared) > bytes ? refuse() : next()
  }
}

export const limitJsonBody = limitBody(
  OP_BYTE_LIMIT,
  'A request can be at most 64 KB',
)

export function jsonContent(schema: z.ZodType): {
  content: Record<string, { schema: z.ZodType }>
} {
  return { content: { 'application/json': { schema } } }
}

export async function readJsonBody<TSchema extends z.ZodType>(
  request: Context,
  schema: TSchema,
): Promise<z.output<TSchema>> {
  const body: unknown = await request.req.json().catch(() => {
    throw new RefusalError(400, 'not_json', 'The body is not valid JSON')
  })
  return parseOrRefuse(schema, body)
}

function describeRoute(
  api: Api,
  { method, path, summary, request, reply }: RouteDescription,
  access?: Access,
): string {
  const file = { schema: z.string().meta({ format: 'binary' }) }
  api.hono.openAPIRegistry.registerPath({
    method,
    path,
    summary,
    request,
    description:
      typeof access === 'object'
        ? `Needs the permission ${access.join(' or ')}.`
        : undefined,
    security: access ? [{ session: [] }] : [],
    responses: {
      200: {
        description: 'Done',
        ...(Array.isArray(reply)
          ? { content: Object.fromEntries(reply.map((type) => [type, file])) }
          : jsonContent(reply)),
      },
      default: { description: 'Refused', ...jsonContent(refusalBodySchema) },
    },
  })
  return path.replace(/\{(\w+)\}/g, ':$1')
}

async function afterLimit(
  route: RouteDescription,
  request: Context,
  answer: () => Promise<Response>,
): Promise<Response> {
  await route.limit?.(request, async () => undefined)
  return answer()
}

export function servePublic(
  api: Api,
  route: RouteDescription,
  answer: (request: Context) => Promise<Response>,
): void {
  api.hono.on(route.method, describeRoute(api, route), (request) =>
    afterLimit(route, request, () => answer(request)).catch((error: unknown) =>
      refuseWhileBodyArrives(request, error),
    ),
  )
}

/** Every route that needs a session is added here, so none can skip its permission check. */
export function serveGuarded(
  api: Api,
  route: RouteDescription & { access: Access },
  answer: (scope: UserScope, request: Context) => Promise<Response>,
): void {
  async function guarded(request: Context): Promise<Response> {
    const scope = await api.authenticate(request)
    if (!mayAccess(scope.user.permissions, route.access)) throw notAllowed()
    return afterLimit(route, request, () => answer(scope, request))
  }
  api.hono.on(
    route.method,
    describeRoute(api, route, route.access),
    (request) =>
      guarded(request).catch((error: unknown) =>
        refuseWhileBodyArrives(request, error),
      ),
  )
}

function splitInput({ path, input }: ReadDefinition): RouteConfig['request'] {
  const fields = Object.entries(input.shape)
  const pick = (inPath: boolean): z.ZodObject =>
    z.object(
      Object.fromEntries(
        fields.filter(([name]) => path.includes(`{${name}}`) === inPath),
      ),
    )
  return { params: pick(true), query: pick(false) }
}

/** Routes match in the order that they are added: add `/x/recent` before `/x/{id}`. */
export function serveRead<TName extends ReadName>(
  api: Api,
  name: TName,
  answer: (
    scope: UserScope,
    input: ReadQuery<TName>,
  ) => Promise<ReadReply<TName>>,
): void {
  const read: ReadDefinition = READS[name]
  serveGuarded(
    api,
    { ...read, method: 'get', request: splitInput(read) },
    async (scope, request) => {
      // An empty `?q=` means the same as none.
      const query = Object.entries(request.req.query()).filter(
        ([, value]) => value !== '',
      )
      const input = parseOrRefuse(read.input, {
        ...Object.fromEntries(query),
        ...request.req.param(),
      })
      return request.json<object>(
        await answer(scope, input as ReadQuery<TName>),
      )
    },
  )
}
