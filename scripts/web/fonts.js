// The fonts of mobile/theme/fonts.ts, each cut in two: what the first screens need, and the rest.
import { readFile, readdir } from 'node:fs/promises'
import { createRequire } from 'node:module'
import { join } from 'node:path'
import subsetFont from 'subset-font'

import { writeDigestFile } from './digest-file.js'

const require = createRequire(import.meta.url)
const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons'
const GLYPHS = require(`${ICONS}/glyphmaps/Ionicons.json`)

/** Western European letters, punctuation, the euro, arrows and the minus sign. */
const FIRST_LETTERS = [
  [0x20, 0xff],
  [0x2010, 0x2026],
  [0x20ac, 0x20ac],
  [0x2190, 0x2193],
  [0x2212, 0x2212],
]
/** The other Latin letters, Greek, Cyrillic, and whatever else the font has. */
const LATER_LETTERS = [[0x100, 0xffff]]

const charactersIn = (ranges) =>
  ranges
    .flatMap(([from, to]) =>
      Array.from({ length: to - from + 1 }, (_, step) =>
        String.fromCharCode(from + step),
      ),
    )
    .join('')

const rangesOfIcons = (names) =>
  names.map((name) => [GLYPHS[name], GLYPHS[name]])

/** Any string in the built code that is an icon's name. */
async function iconsNamedIn(folder, scriptName) {
  const scripts = join(folder, '_expo/static/js/web')
  const names = new Set()
  for (const file of (await readdir(scripts)).sort()) {
    if (!scriptName.test(file)) continue
    const code = await readFile(join(scripts, file), 'utf8')
    for (const [name] of code.matchAll(/(?<=['"`])[a-z-]+(?=['"`])/g))
      if (Object.hasOwn(GLYPHS, name)) names.add(name)
  }
  return [...names]
}

async function writeCut(folder, { family, file }, ranges) {
  const whole = await readFile(require.resolve(file))
  const cut = await subsetFont(whole, charactersIn(ranges), {
    targetFormat: 'woff2',
    noHinting: true,
    keepFeatures: ['kern', 'liga', 'ccmp', 'locl', 'mark', 'mkmk'],
  })
  const url = await writeDigestFile(folder, `${family}.woff2`, cut)
  const range = ranges.map(
    ([from, to]) => `U+${from.toString(16)}-${to.toString(16)}`,
  )
  const rule = `@font-face{font-family:${family};src:url(${url});font-display:block;unicode-range:${range}}`
  return { url, rule }
}

/** Writes the fonts into a build, and returns the tags for its page. */
export async function writeFonts(folder) {
  const icons = await iconsNamedIn(folder, /\.js$/)
  const firstIcons = await iconsNamedIn(folder, /^entry-/)
  const fonts = [
    {
      family: 'ionicons',
      file: `${ICONS}/Fonts/Ionicons.ttf`,
      // The space makes this cut set the line's height.
      first: [[0x20, 0x20], ...rangesOfIcons(firstIcons)],
      later: rangesOfIcons(icons.filter((name) => !firstIcons.includes(name))),
    },
    ...['400Regular', '600SemiBold'].map((weight) => ({
      family: `IBMPlexSans_${weight}`,
      file: `@expo-google-fonts/ibm-plex-sans/${weight}/IBMPlexSans_${weight}.ttf`,
      first: FIRST_LETTERS,
      later: LATER_LETTERS,
    })),
  ]

  const links = []
  const rules = icons.map(
    (name) =>
      `[data-icon=${name}]::before{content:"${String.fromCharCode(GLYPHS[name])}"}`,
  )
  for (const font of fonts) {
    const later = await writeCut(folder, font, font.later)
    const first = await writeCut(folder, font, font.first)
    // Where ranges overlap, the last rule wins.
    rules.push(later.rule, first.rule)
    links.push(`<link rel="preload" as="font" href="${first.url}" crossorigin>`)
  }
  return `${links.join('')}<style>${rules.join('')}</style>`
}
