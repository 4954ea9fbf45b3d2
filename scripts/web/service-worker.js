import { readFile, readdir } from 'node:fs/promises'
import { join } from 'node:path'
import { build } from 'esbuild'
import { getManifest } from 'workbox-build'

import { writeDigestFile } from './digest-file.js'

/** The first part of each route's path. Any other link is the server's. */
async function appSections() {
  const files = await readdir('mobile/app', { recursive: true })
  const sections = files
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => file.replaceAll(/\(\w+\)./g, '').split(/[/\\.]/)[0])
  return ['', ...new Set(sections)]
}

export async function writeServiceWorker(folder) {
  // Under a digest like the code, so that an install which straddles an upgrade fails as a whole.
  const html = await readFile(join(folder, 'index.html'))
  const page = await writeDigestFile(folder, 'page.html', html)
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The barcode decoder is large, and a code can't be looked up with no signal.
    globIgnores: ['index.html', 'metadata.json', '**/*.wasm'],
    modifyURLPrefix: { '': '/' },
    dontCacheBustURLsMatching: /^\/(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: 20e6,
  })
  if (warnings.length > 0) throw new Error(warnings.join('\n'))
  const files = manifestEntries.sort((one, other) =>
    one.url < other.url ? -1 : 1,
  )
  await build({
    entryPoints: ['mobile/lib/install/service-worker.ts'],
    outdir: folder,
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      'process.env.NODE_ENV': '"production"',
      RELEASE: JSON.stringify({ files, page, sections: await appSections() }),
    },
    logLevel: 'warning',
  })
}
