import { z } from 'zod'

import { defineCorrection, defineOp } from '../contract.ts'
import { baseField } from '../corrections.ts'
import { faultSchema } from '../faults/fault-contract.ts'
import { TEXT_LIMIT, idField, textField } from '../fields.ts'
import { ANY_OWNER_ACCESS } from '../photos/photo-contract.ts'
import {
  DEVICE_RECORD,
  IN_STOCK,
  LOST,
  deviceDetailsSchema,
  deviceSchema,
} from './device-schemas.ts'
import {
  ITEM_RECORD,
  ITEM_STATUSES,
  ITEM_STATUS_LABELS,
  categorySchema,
  formatMeasurement,
  itemSchema,
  measurementSchema,
  pieceSchema,
} from './item-schemas.ts'
import { LABELLED_TYPES } from '../codes/label-codes.ts'
import type { ReadDefinition } from '../contract.ts'

const warehouse = ['warehouse'] as const
const tech = ['tech'] as const

// Not trimmed, since an exact match comes first. Some scanners pad with NULs.
const scannedField = z
  .string()
  .max(TEXT_LIMIT, 'At most 4,000 characters')
  .overwrite((code) => code.replaceAll('\0', ''))

export const codeMatchSchema = z.object({
  targetType: z.enum(LABELLED_TYPES),
  targetId: z.string(),
  name: z.string(),
  /** The record's own code, whichever was scanned. */
  code: z.string(),
})
export type CodeMatch = z.infer<typeof codeMatchSchema>

const faultLists = {
  openFaults: z.array(faultSchema),
  closedFaults: z.array(faultSchema),
}

export const warehouseReads = {
  codeMatches: {
    path: '/codes/{code}',
    summary:
      'The items, devices and vehicles that a scanned code can mean, of those that you may see',
    access: ANY_OWNER_ACCESS,
    input: z.object({
      code: scannedField,
      symbology: textField.optional().describe('Such as code39 or codabar'),
    }),
    reply: z.object({ matches: z.array(codeMatchSchema) }),
  },
  categories: {
    path: '/categories',
    summary: 'The whole category tree',
    access: warehouse,
    input: z.object({}),
    reply: z.object({ categories: z.array(categorySchema) }),
  },
  items: {
    path: '/items',
    summary:
      'Items whose name, codes or serial hold every word of q, in a category or below it',
    access: warehouse,
    input: z.object({
      q: textField.optional(),
      categoryId: idField.optional(),
      cursor: idField.optional(),
    }),
    reply: z.object({
      items: z.array(itemSchema),
      total: z.number(),
      nextCursor: z.string().nullable(),
    }),
  },
  itemByCode: {
    path: '/items/by-code/{code}',
    summary:
      'The item that a scan of this code or legacy code finds; 409 when it finds several',
    access: warehouse,
    input: z.object({ code: scannedField }),
    reply: z.object({ item: itemSchema }),
  },
  item: {
    path: '/items/{id}',
    summary: 'An item, with what it is in, what is in it and its faults',
    access: warehouse,
    input: z.object({ id: idField }),
    reply: z.object({
      item: itemSchema,
      parent: itemSchema.nullable(),
      contents: z.array(itemSchema),
      ...faultLists,
    }),
  },
  measuringRun: {
    path: '/measuring-run',
    summary:
      "A shoot's or subproject's gear and its contents, less what lies in a box weighed whole",
    access: warehouse,
    input: z.object({
      shootId: idField,
      subprojectId: idField.optional(),
      limit: z.coerce
        .number<number>()
        .int()
        .min(1)
        .max(1000)
        .optional()
        .describe(
          'Gives a part: this many boxes, groups and unmeasured items, with their contents',
        ),
      cursor: textField.optional(),
    }),
    reply: z.object({
      pieces: z.array(pieceSchema),
      nextCursor: z.string().nullable(),
    }),
  },
  devices: {
    path: '/devices',
    summary: 'All hotspots, laptops and phones',
    access: tech,
    input: z.object({}),
    reply: z.object({ devices: z.array(deviceSchema) }),
  },
  deviceFaults: {
    path: '/devices/{id}/faults',
    summary: "A device's faults",
    access: tech,
    input: z.object({ id: idField }),
    reply: z.object(faultLists),
  },
} satisfies Record<string, ReadDefinition>

const deviceKey = (id: string): string => `device:${id}`

export const warehouseOps = {
  'item.status': defineCorrection({
    payload: z.object({
      itemId: idField,
      status: z.enum(ITEM_STATUSES),
      base: baseField,
    }),
    access: warehouse,
    describe: ({ status }) =>
      `Mark an item as ${ITEM_STATUS_LABELS[status].toLowerCase()}`,
    corrects: {
      record: ITEM_RECORD,
      idOf: ({ itemId }) => itemId,
      withValues: () => null,
    },
  }),
  'measurement.save': defineCorrection({
    payload: measurementSchema.extend({ itemId: idField, base: baseField }),
    access: warehouse,
    describe: (measured) => `Measured ${formatMeasurement(measured)}`,
    corrects: {
      record: ITEM_RECORD,
      idOf: ({ itemId }) => itemId,
      values: (measured) => ({
        ...measured,
        weighedWithContents: measured.weighedWithContents ?? false,
      }),
      withValues: () => null,
    },
  }),
  'device.register': defineCorrection({
    payload: deviceDetailsSchema.extend({ id: idField, base: baseField }),
    access: tech,
    describe: ({ name, base }) => `${base ? 'Correct' : 'Register'} ${name}`,
    makes: ({ id, base }) => (base ? null : deviceKey(id)),
    needs: ({ id, base }) => [base ? deviceKey(id) : null],
    corrects: { record: DEVICE_RECORD, idOf: ({ id }) => id },
  }),
  'device.assign': defineOp({
    payload: z
      .object({
        deviceId: idField,
        userId: idField.nullish(),
        shootId: idField.nullish(),
      })
      .refine(
        ({ userId, shootId }) => !userId !== !shootId,
        'Give exactly one of userId and shootId',
      ),
    access: tech,
    describe: ({ userId }) =>
      `Hand a device to a ${userId ? 'person' : 'shoot'}`,
    needs: ({ deviceId }) => [deviceKey(deviceId)],
  }),
  'device.recover': defineCorrection({
    payload: z.object({ deviceId: idField, base: baseField }),
    access: tech,
    describe: () => 'Recover a device',
    needs: ({ deviceId }) => [deviceKey(deviceId)],
    corrects: {
      record: DEVICE_RECORD,
      idOf: ({ deviceId }) => deviceId,
      values: () => IN_STOCK,
      withValues: () => null,
    },
  }),
  'device.lose': defineCorrection({
    payload: z.object({ deviceId: idField, base: baseField }),
    access: tech,
    describe: () => 'Mark a device as lost',
    needs: ({ deviceId }) => [deviceKey(deviceId)],
    corrects: {
      record: DEVICE_RECORD,
      idOf: ({ deviceId }) => deviceId,
      values: () => LOST,
      withValues: () => null,
    },
  }),
}
