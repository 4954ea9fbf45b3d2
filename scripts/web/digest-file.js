import { createHash } from 'node:crypto'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'

/** Writes a file under a name that no other content can have, and returns its URL. */
export async function writeDigestFile(folder, name, content) {
  const digest = createHash('sha256').update(content).digest('hex').slice(0, 32)
  const url = `/_expo/static/${name.replace('.', `-${digest}.`)}`
  await writeFile(join(folder, url), content)
  return url
}
