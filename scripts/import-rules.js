// The project's layout, as an ESLint rule. A folder that is not listed here can't import or be imported.
import { posix, relative, sep } from 'node:path'

/** Each may import only those before it. The domain package's folders follow the server's. */
const SERVER_FEATURES = [
  ...['changes', 'ops', 'accounts', 'shoots', 'codes', 'photos', 'faults'],
  ...['periods', 'hours', 'calls', 'closing', 'fleet', 'warehouse'],
  ...['timesheets', 'labels', 'imports', 'upkeep', 'backup', 'office'],
]
const APP_FEATURES = [
  ...['sign-in', 'queue', 'photos', 'faults', 'hours', 'fleet', 'inventory'],
  ...['measuring', 'devices', 'scanner', 'people', 'shoots', 'calls'],
  ...['closing', 'exports', 'imports', 'office', 'settings', 'home'],
  ...['install', 'shell'],
]

const within = (folder, names) => names.map((name) => `${folder}/${name}/`)

const DOMAIN = [
  'packages/domain/src/',
  ...within('packages/domain/src', SERVER_FEATURES),
  'packages/domain/src/ops.ts',
  'packages/domain/src/reads.ts',
]
/** Each program's layers, lowest first. */
const PROGRAMS = [
  [
    ...DOMAIN,
    ...['package.json', 'src/env.ts', 'src/disk/', 'src/db/', 'src/lib/'],
    ...within('src/features', SERVER_FEATURES),
    ...['src/app.ts', 'src/sample/', 'src/cli/'],
  ],
  [
    ...DOMAIN,
    'packages/api-client/',
    ...within('mobile', ['theme', 'lib', 'hooks', 'components']),
    ...within('mobile/features', APP_FEATURES),
    'mobile/app/',
  ],
]

/** Who may not import what, whatever their layers. */
const BANS = [
  [/^packages\//, /^node:/, 'The packages also run on phones.'],
  [
    /^mobile\/lib\//,
    /^react$/,
    'Hooks live in mobile/hooks, or in their feature.',
  ],
  [
    /^(?!src\/db\/)/,
    /^src\/db\/embedded\/|^@electric-sql\//,
    'Only src/db knows the embedded database.',
  ],
  [
    /^src\/(features\/.*(?<!-store\.ts)|cli\/.*|sample\/.*|app\.ts)$/,
    /^src\/db\/schema\/|^drizzle-orm/,
    'SQL belongs in a store.',
  ],
  [/-router\.ts$/, /-store\.ts$/, 'A router calls services.'],
  [/-service\.ts$/, /-router\.ts$|^hono/, 'A service knows no HTTP.'],
  [
    /^src\/.*-store\.ts$/,
    /-(router|service)\.ts$/,
    'A store calls no service.',
  ],
]

const ALIASES = [
  ['#/', 'src/'],
  ['@/', 'mobile/'],
  ['@film-crew/api-client', 'packages/api-client/'],
]

/** A path from the project's root, or null for a library. */
function pathOf(file, specifier) {
  const [, inDomain] = /^@film-crew\/domain\/(.*)/.exec(specifier) ?? []
  if (inDomain) return posix.join('packages/domain/src', `${inDomain}.ts`)
  if (specifier.startsWith('.')) return posix.join(file, '..', specifier)
  const [alias, folder] =
    ALIASES.find(([one]) => specifier.startsWith(one)) ?? []
  return alias ? posix.join(folder, specifier.slice(alias.length)) : null
}

const layerOf = (path, layers) =>
  layers.findLastIndex((layer) => path.startsWith(layer))
const featureOf = (path) => /^src\/features\/([^/]+)/.exec(path)?.[1]

function findBreach(file, specifier) {
  const path = pathOf(file, specifier)
  const ban = BANS.find(
    ([who, what]) => who.test(file) && what.test(path ?? specifier),
  )
  if (ban || !path) return ban?.[2]
  const runsDown = PROGRAMS.some((layers) => {
    const target = layerOf(path, layers)
    return target >= 0 && target <= layerOf(file, layers)
  })
  if (!runsDown) return 'Imports run one way: see scripts/import-rules.js.'
  const entersFeature = featureOf(path) && featureOf(path) !== featureOf(file)
  const door =
    file === 'src/app.ts' ? /-(router|service)\.ts$/ : /-service\.ts$/
  if (entersFeature && !door.test(path))
    return 'Reach another feature through its service.'
}

export const oneWayImports = {
  create(context) {
    const file = relative(context.cwd, context.filename).replaceAll(sep, '/')
    function check({ source }) {
      const message =
        typeof source?.value === 'string' && findBreach(file, source.value)
      if (message) context.report({ node: source, message })
    }
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportAllDeclaration: check,
      ExportNamedDeclaration: check,
    }
  },
}
