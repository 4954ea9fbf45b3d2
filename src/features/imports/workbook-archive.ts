import { SaxesParser } from 'saxes'
import yauzl from 'yauzl'
import type { Entry } from 'yauzl'

import { RefusalError } from '@film-crew/domain/refusal'

const UNPACKED_BYTE_LIMIT = 400 * 1024 * 1024
/** Far above the 32,767 characters that a cell can hold. The parser keeps a tag or text whole. */
const LONGEST_TEXT = 1024 * 1024

/** Tags come without their namespace's prefix. */
export interface XmlListener {
  open?: (tag: string, attributes: Partial<Record<string, string>>) => void
  /** `text` is what came after the last tag. */
  close?: (tag: string, text: string) => void
  /** True to leave the rest unread. */
  isDone?: () => boolean
}

/** Streams one XML file of the archive to a listener. A missing one reads as empty. */
export type ReadPart = (path: string, listener: XmlListener) => Promise<void>

const withoutPrefix = (name: string): string =>
  name.slice(name.indexOf(':') + 1)

async function parseXml(
  chunks: AsyncIterable<string>,
  { open, close, isDone }: XmlListener,
): Promise<void> {
  const parser = new SaxesParser()
  let text = ''
  let sinceLastTag = 0
  parser.on('opentag', ({ name, attributes }) => {
    text = ''
    sinceLastTag = 0
    open?.(withoutPrefix(name), attributes)
  })
  parser.on('text', (more) => (text += more))
  parser.on('cdata', (more) => (text += more))
  parser.on('closetag', ({ name }) => close?.(withoutPrefix(name), text))
  for await (const chunk of chunks) {
    sinceLastTag += chunk.length
    if (sinceLastTag > LONGEST_TEXT) throw new Error('A text is too long')
    parser.write(chunk)
    if (isDone?.()) return
  }
  parser.close()
}

export async function openArchive(bytes: Buffer): Promise<ReadPart> {
  const zip = await yauzl.fromBufferPromise(bytes)
  const entries = new Map<string, Entry>()
  let unpacked = 0
  for await (const entry of zip.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue
    entries.set(entry.fileName, entry)
    unpacked += entry.uncompressedSize
  }
  if (unpacked > UNPACKED_BYTE_LIMIT)
    throw new RefusalError(
      413,
      'workbook_too_large',
      'A workbook can unpack to at most 400 MB. Split it, or save it as CSV.',
    )
  return async (path, listener) => {
    const entry = entries.get(path)
    if (!entry) return
    const stream = await zip.openReadStreamPromise(entry)
    await parseXml(stream.setEncoding('utf8'), listener)
  }
}
