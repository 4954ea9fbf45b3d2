import { dirname, join } from 'node:path'
import { fileURLToPath } from 'node:url'

const here = dirname(fileURLToPath(import.meta.url))
// This code runs from src/disk in a checkout, and from dist once bundled.
const packageRoot = join(here, here.endsWith('disk') ? '../..' : '..')

export const MIGRATIONS_FOLDER = join(packageRoot, 'drizzle')
export const WEB_BUILD_FOLDER = join(packageRoot, 'dist/web')
