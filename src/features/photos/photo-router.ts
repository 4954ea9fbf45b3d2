import { ReadableStream as NodeReadableStream } from 'node:stream/web'
import { z } from 'zod'

import { LENGTH_HEADER } from '@film-crew/domain/download'
import { idField } from '@film-crew/domain/fields'
import {
  ANY_OWNER_ACCESS,
  PDF_TYPE,
  PHOTO_SIZES,
  photoUploadSchema,
} from '@film-crew/domain/photos/photo-contract'
import { parseOrRefuse } from '@film-crew/domain/refusal'

import { serveGuarded } from '#/lib/http.ts'
import { createTurns } from '#/lib/turns.ts'
import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import { withUploadPath } from './photo-files.ts'
import { readPhoto } from './photo-service.ts'
import { receivePhotoForm } from './upload-form.ts'
import { addPhotos, storePhoto } from './upload-service.ts'
import type { PhotoOwners } from './owner-service.ts'

/** Bounds the disk that uploads take until they are resized. */
const takeUploadTurn = createTurns({ atOnce: 50, mayWait: 0 })

const params = z.object({ id: idField })
const query = z.object({ size: z.enum(PHOTO_SIZES).default('full') })

/** A PDF is stored as it came and can hold scripts, so it is a download, and never a page of this origin. */
const PDF_HEADERS = {
  'Content-Type': PDF_TYPE,
  'Content-Disposition': 'attachment; filename="document.pdf"',
  'Content-Security-Policy': "sandbox; default-src 'none'",
}

export function photoOpHandlers(
  owners: PhotoOwners,
): Pick<OpHandlers, 'photo.add'> {
  return { 'photo.add': (scope, entry) => addPhotos(scope, owners, entry) }
}

export function addPhotoRoutes(api: Api, owners: PhotoOwners): void {
  serveGuarded(
    api,
    {
      method: 'post',
      path: '/photos',
      summary:
        'Store a photo or a vehicle’s PDF, once however often it is sent',
      access: ANY_OWNER_ACCESS,
      request: {
        body: {
          content: {
            'multipart/form-data': {
              schema: photoUploadSchema.extend({
                file: z.string().meta({ format: 'binary' }),
              }),
            },
          },
        },
      },
      reply: z.object({ id: z.string() }),
    },
    (scope, request) =>
      takeUploadTurn(() =>
        withUploadPath(scope.dataFolder, async (path) => {
          const fields = await receivePhotoForm(request, path)
          const upload = parseOrRefuse(photoUploadSchema, fields)
          return request.json(
            await storePhoto(scope, owners, upload, path, fields.fileName),
          )
        }),
      ),
  )
  serveGuarded(
    api,
    {
      method: 'get',
      path: '/photos/{id}',
      summary: 'A photo, its thumbnail, or a PDF',
      access: ANY_OWNER_ACCESS,
      request: { params, query },
      reply: ['image/jpeg', PDF_TYPE],
    },
    async (scope, request) => {
      const { id } = parseOrRefuse(params, request.req.param())
      const { size } = parseOrRefuse(query, request.req.query())
      const { chunks, byteCount, isPdf } = await readPhoto(scope, id, size)
      return request.body(
        NodeReadableStream.from(chunks) as ReadableStream,
        200,
        {
          ...(isPdf ? PDF_HEADERS : { 'Content-Type': 'image/jpeg' }),
          [LENGTH_HEADER]: String(byteCount),
          'Content-Length': String(byteCount),
        },
      )
    },
  )
}
