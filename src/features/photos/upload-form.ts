import { writeFile } from 'node:fs/promises'
import { finished } from 'node:stream'
import busboy from 'busboy'
import type { Context } from 'hono'

import { PHOTO_BYTE_LIMIT } from '@film-crew/domain/photos/photo-contract'
import { RefusalError } from '@film-crew/domain/refusal'

import { bodyStreamOf } from '#/lib/request-body.ts'

const FORM_BYTE_LIMIT = PHOTO_BYTE_LIMIT + 16 * 1024

const tooLarge = (): RefusalError =>
  new RefusalError(413, 'too_large', 'A photo or PDF can be at most 20 MB')
const notAForm = (): RefusalError =>
  new RefusalError(
    400,
    'not_a_photo_form',
    'The body is not a whole multipart form with a file named "file"',
  )

function parserFor(request: Context): busboy.Busboy {
  try {
    return busboy({
      headers: { 'content-type': request.req.header('Content-Type') },
      defParamCharset: 'utf8',
      limits: { fileSize: PHOTO_BYTE_LIMIT + 1, fields: 50, fieldSize: 1024 },
    })
  } catch {
    throw notAForm()
  }
}

/** Writes the form's file to `path` as it arrives, and returns the other fields, with the file's own name as `fileName`. */
export async function receivePhotoForm(
  request: Context,
  path: string,
): Promise<Record<string, string>> {
  if (Number(request.req.header('Content-Length')) > FORM_BYTE_LIMIT)
    throw tooLarge()
  const form = parserFor(request)
  const body = bodyStreamOf(request)
  const fields: Record<string, string> = {}
  let written: Promise<void> | undefined
  let byteCount = 0
  try {
    await new Promise((resolve, reject) => {
      form
        .on('field', (name, value) => (fields[name] = value))
        .on('file', (name, file, { filename }) => {
          file.on('error', () => reject(notAForm()))
          if (name !== 'file' || written) return void file.resume()
          fields.fileName = filename ?? ''
          file.on('limit', () => reject(tooLarge()))
          written = writeFile(path, file).catch(reject)
        })
        .on('error', () => reject(notAForm()))
        .on('close', () =>
          written ? written.then(resolve) : reject(notAForm()),
        )
      // Not pipeline(), which would close the connection before a refusal is sent.
      body.pipe(form)
      body.on('data', (chunk: Uint8Array) => {
        byteCount += chunk.length
        if (byteCount > FORM_BYTE_LIMIT) reject(tooLarge())
      })
      finished(body, (error) => error && reject(notAForm()))
    })
    return fields
  } finally {
    body.unpipe(form)
    form.destroy()
    await written
  }
}
