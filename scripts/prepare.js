// npm runs this after an install in a checkout, and before it packs one or a git URL.
import { ROOT, fail } from './set-up.js'

const { npm_config_global: isGlobal, npm_config_cache: cache } = process.env

// npm would link the command to its own temporary clone, and then delete the clone.
if (isGlobal === 'true' && cache && ROOT.startsWith(cache))
  fail(
    'To install from a git URL, run "npm pack URL", then install the tarball that it names.',
  )
await import('./build.js')
