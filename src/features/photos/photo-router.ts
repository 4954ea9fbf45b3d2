import { z } from 'zod'

import { idField } from '@film-crew/domain/fields'
import {
  ANY_OWNER_ACCESS,
  PHOTO_BYTE_LIMIT,
  PHOTO_SIZES,
  photoUploadSchema,
} from '@film-crew/domain/photos/photo-contract'
import {
  RefusalError,
  invalidInput,
  parseOrRefuse,
} from '@film-crew/domain/refusal'

import { limitBody, serveGuarded } from '#/lib/http.ts'
import type { Api } from '#/lib/http.ts'
import type { OpHandlers } from '#/lib/op-handlers.ts'
import { readPhoto } from './photo-service.ts'
import { addPhotos, storePhoto } from './upload-service.ts'

const TOO_LARGE = 'A photo can be at most 20 MB'
const OTHER_FIELDS_BYTES = 16 * 1024

const formSchema = photoUploadSchema.extend({
  file: z.file('Must be a file'),
})
const params = z.object({ id: idField })
const query = z.object({ size: z.enum(PHOTO_SIZES).default('full') })

export const photoOpHandlers = {
  'photo.add': addPhotos,
} satisfies Partial<OpHandlers>

export function addPhotoRoutes(api: Api): void {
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
              schema: formSchema.extend({
                file: z.string().meta({ format: 'binary' }),
              }),
            },
          },
        },
      },
      reply: z.object({ id: z.string() }),
      limit: limitBody(PHOTO_BYTE_LIMIT + OTHER_FIELDS_BYTES, TOO_LARGE),
    },
    async (scope, request) => {
      const form = await request.req.parseBody().catch(() => {
        throw invalidInput('The body is not a multipart form')
      })
      const { file, ...upload } = parseOrRefuse(formSchema, form)
      if (file.size > PHOTO_BYTE_LIMIT)
        throw new RefusalError(413, 'too_large', TOO_LARGE)
      const bytes = new Uint8Array(await file.arrayBuffer())
      return request.json(await storePhoto(scope, upload, bytes))
    },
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
      return request.body(await readPhoto(scope, id, size), 200, {
        'Content-Type': 'image/jpeg',
      })
    },
  )
}
