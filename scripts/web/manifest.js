import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import sharp from 'sharp'

import { writeDigestFile } from './digest-file.js'

const { expo } = JSON.parse(await readFile('mobile/app.json', 'utf8'))
const { light } = JSON.parse(
  await readFile('mobile/theme/palette.json', 'utf8'),
)

const icon = (size, purpose) => ({
  src: `/icons/${size}.png`,
  sizes: `${size}x${size}`,
  type: 'image/png',
  purpose,
})

const MANIFEST = {
  id: '/',
  name: expo.name,
  short_name: expo.name,
  description: 'Hours, vans and gear',
  scope: '/',
  display: 'standalone',
  background_color: light.primary,
  theme_color: light.canvas,
  icons: [icon(192, 'any'), icon(512, 'any'), icon(512, 'maskable')],
}

// With no start_url, an iPhone's app starts at the address that it was added from, so an invitation follows it
// to the Home Screen. Safari keeps the first manifest that the page names, so this must make the only link.
const LINK_MANIFEST = `document.head.append(Object.assign(document.createElement('link'), {
  rel: 'manifest',
  href: location.pathname === '/join' && /iPhone|iPad|Macintosh/.test(navigator.userAgent) ? '/join.webmanifest' : '/manifest.webmanifest',
}))`

/** Writes the manifest and its icons into a build, and returns the tags for its page. */
export async function writeManifest(folder) {
  await mkdir(join(folder, 'icons'))
  for (const size of [180, 192, 512])
    await sharp(join('mobile', expo.icon))
      .resize(size)
      .png({ palette: true })
      .toFile(join(folder, `icons/${size}.png`))
  await writeFile(
    join(folder, 'manifest.webmanifest'),
    JSON.stringify({ ...MANIFEST, start_url: '/' }),
  )
  await writeFile(join(folder, 'join.webmanifest'), JSON.stringify(MANIFEST))
  const script = await writeDigestFile(folder, 'manifest.js', LINK_MANIFEST)
  return [
    '<link rel="icon" href="/icons/192.png">',
    '<link rel="apple-touch-icon" href="/icons/180.png">',
    `<script src="${script}"></script>`,
  ].join('')
}
