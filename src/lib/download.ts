import { randomUUID } from 'node:crypto'
import { open, unlink, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { addAbortSignal } from 'node:stream'
import { ReadableStream as WebStream } from 'node:stream/web'
import type { Context } from 'hono'

import { LENGTH_HEADER } from '@film-crew/domain/download'

export interface Download {
  name: string
  mediaType: string
  content: AsyncIterable<string | Uint8Array>
}

/** Writes it to disk first, so that its length is known, and a failure on the way is a refusal and not half a file. */
export async function sendDownload(
  request: Context,
  { name, mediaType, content }: Download,
): Promise<Response> {
  const { signal, method } = request.req.raw
  const path = join(tmpdir(), `film-crew-${randomUUID()}`)
  const file = await open(path, 'wx+', 0o600)
  try {
    // With no name, it lasts only while it is open, even if the server is killed.
    await unlink(path)
    await writeFile(file, content, { signal })
    const length = String((await file.stat()).size)
    const body = addAbortSignal(signal, file.createReadStream({ start: 0 }))
    if (method === 'HEAD') body.destroy()
    // Not Readable.toWeb, which in Node 20 reads the whole file ahead of a slow reader.
    return request.body(WebStream.from(body) as ReadableStream, 200, {
      'Content-Type': mediaType,
      'Content-Disposition': `attachment; filename="${name}"`,
      'Content-Length': length,
      [LENGTH_HEADER]: length,
    })
  } catch (error) {
    await file.close()
    // Nobody is left to answer, and it is no fault of the server's.
    if (signal.aborted) return request.body(null, 408)
    throw error
  }
}
