import { ReadableStream as NodeReadableStream } from 'node:stream/web'
import { z } from 'zod'

import { idField } from '@film-crew/domain/fields'
import {
  ANY_OWNER_ACCESS,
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
      summary: 'Store a photo, once however often it is sent',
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
          return request.json(await storePhoto(scope, owners, upload, path))
        }),
      ),
  )
  serveGuarded(
    api,
    {
      method: 'get',
      path: '/photos/{id}',
      summary: 'A photo, or its thumbnail',
      access: ANY_OWNER_ACCESS,
      request: { params, query },
      reply: ['image/jpeg'],
    },
    async (scope, request) => {
      const { id } = parseOrRefuse(params, request.req.param())
      const { size } = parseOrRefuse(query, request.req.query())
      const { chunks, byteCount } = await readPhoto(scope, id, size)
      return request.body(
        NodeReadableStream.from(chunks) as ReadableStream,
        200,
        {
          'Content-Type': 'image/jpeg',
          'Content-Length': String(byteCount),
        },
      )
    },
  )
}
