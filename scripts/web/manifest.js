import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import sharp from 'sharp'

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
  // See mobile/lib/install/home-screen.ts.
  await writeFile(join(folder, 'join.webmanifest'), JSON.stringify(MANIFEST))
}
