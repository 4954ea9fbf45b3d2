// The fonts of mobile/theme/fonts.ts, cut so that a browser downloads only the parts that a page uses.
import { readFile, readdir } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import subsetFont from 'subset-font'

import { writeDigestFile } from './digest-file.js'

const require = createRequire(import.meta.url)
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons'
const SOURCES = ['app', 'components', 'features', 'hooks', 'lib']

/** Western European letters, punctuation, the euro, arrows and the minus sign. */
const FIRST_RANGES = [
  [0x20, 0xff],
  [0x2010, 0x2026],
  [0x20ac, 0x20ac],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
]
/** The other Latin letters, Greek, Cyrillic, and whatever else the font has. */
const LATER_RANGES = [[0x100, 0xffff]]

const charactersIn = (ranges) =>
  ranges
    .flatMap(([from, to]) =>
      Array.from({ length: to - from + 1 }, (_, step) =>
        String.fromCharCode(from + step),
      ),
    )
    .join('')

async function iconsNamedInSource() {
  const glyphs = require(`${ICONS}/glyphmaps/Ionicons.json`)
  let icons = ''
  for (const folder of SOURCES.map((name) => join('mobile', name))) {
    for (const file of await readdir(folder, { recursive: true })) {
      if (!/(?<!\.test)\.tsx?$/.test(file)) continue
      const source = await readFile(join(folder, file), 'utf8')
      for (const [name] of source.matchAll(/(?<=['"])[a-z-]+(?=['"])/g))
        if (Object.hasOwn(glyphs, name))
          icons += String.fromCodePoint(glyphs[name])
    }
  }
  return icons
}

/** Writes the fonts into a build, and returns the tags for its page. */
export async function writeFonts(folder) {
  async function cut(family, file, text, ranges = [[0, 0xffff]]) {
    const font = await subsetFont(await readFile(require.resolve(file)), text, {
      targetFormat: 'woff2',
      noHinting: true,
      keepFeatures: ['kern', 'liga', 'ccmp', 'locl', 'mark', 'mkmk'],
    })
    const url = await writeDigestFile(folder, `${family}.woff2`, font)
    const range = ranges.map(
      ([from, to]) => `U+${from.toString(16)}-${to.toString(16)}`,
    )
    const rule = `@font-face{font-family:${family};src:url(${url});font-display:block;unicode-range:${range}}`
    return { url, rule }
  }

  const later = []
  const first = [
    await cut(
      'ionicons',
      `${ICONS}/Fonts/Ionicons.ttf`,
      await iconsNamedInSource(),
    ),
  ]
  for (const weight of ['400Regular', '600SemiBold']) {
    const family = `IBMPlexSans_${weight}`
    const file = `@expo-google-fonts/ibm-plex-sans/${weight}/${family}.ttf`
    const cutTo = (ranges) => cut(family, file, charactersIn(ranges), ranges)
    first.push(await cutTo(FIRST_RANGES))
    later.push(await cutTo(LATER_RANGES))
  }
  return [
    ...first.map(
      ({ url }) => `<link rel="preload" as="font" href="${url}" crossorigin>`,
    ),
    // Where ranges overlap, the last rule wins.
    `<style>${[...later, ...first].map(({ rule }) => rule).join('')}</style>`,
  ].join('')
}
