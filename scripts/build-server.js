import { chmod, readFile, readdir, rm } from 'node:fs/promises'
import { build } from 'esbuild'
import { tsImport } from 'tsx/esm/api'

const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'))

for (const file of await readdir('dist').catch(() => [])) {
  if (file.endsWith('.js')) await rm(`dist/${file}`)
}
// The workspace packages are bundled in, since they are not published.
await build({
  entryPoints: { 'film-crew': 'src/cli/main.ts' },
  outdir: 'dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'warning',
})
await chmod('dist/film-crew.js', 0o755)

const { emptyDatabaseArchive } = await tsImport(
  '../src/db/embedded/empty-database.ts',
  import.meta.url,
)
await emptyDatabaseArchive()
