import { readFile, readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'

/** Browsers ask for Brotli over https, and for gzip over plain http. */
export async function compressFiles(folder) {
  const files = await readdir(folder, { recursive: true })
  await Promise.all(
    files
      .filter((file) => /\.(js|css|html|wasm)$/.test(file))
      .map(async (file) => {
        const path = join(folder, file)
        const content = await readFile(path)
        await writeFile(`${path}.gz`, await promisify(gzip)(content))
        if (file.endsWith('.wasm')) return
        await writeFile(`${path}.br`, await promisify(brotliCompress)(content))
      }),
  )
}
