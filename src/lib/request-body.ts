import { Readable, finished } from 'node:stream'
import type { IncomingMessage } from 'node:http'
import type { HttpBindings } from '@hono/node-server'
import type { Context } from 'hono'

import { RefusalError } from '@film-crew/domain/refusal'

const DISCARD_BYTE_LIMIT = 64 * 1024 * 1024

/** Undefined when the app is called without a socket. */
const incomingOf = (request: Context): IncomingMessage | undefined =>
  (request.env as HttpBindings | undefined)?.incoming

/** Node's own stream, since the web stream around it buffers whatever its reader is slow to take. */
export function bodyStreamOf(request: Context): Readable {
  return incomingOf(request) ?? Readable.from(request.req.raw.body ?? [])
}

function discardRest(incoming: IncomingMessage): Promise<void> {
  return new Promise((done) => {
    let byteCount = 0
    finished(incoming, () => done())
    incoming
      .unpipe()
      .removeAllListeners('data')
      .on('data', (chunk: Buffer) => {
        byteCount += chunk.length
        if (byteCount > DISCARD_BYTE_LIMIT) done()
      })
      .resume()
  })
}

/**
 * Sends a refusal at once, but ends the reply only when the client has finished sending.
 * Phones read nothing until then, and would take a closed connection for no signal.
 * Any other error is left to the app's handler.
 */
export function refuseWhileBodyArrives(
  request: Context,
  error: unknown,
): Response {
  const incoming = incomingOf(request)
  if (!(error instanceof RefusalError) || !incoming || incoming.complete)
    throw error
  const json = Buffer.from(JSON.stringify(error.body))
  const discarded = discardRest(incoming)
  const reply = new ReadableStream({
    start: (controller) => controller.enqueue(json),
    pull: (controller) => discarded.then(() => controller.close()),
  })
  return request.body(reply, error.status, {
    'Content-Type': 'application/json',
    'Content-Length': String(json.length),
  })
}
