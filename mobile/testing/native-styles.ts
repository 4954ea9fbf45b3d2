import { execFileSync } from 'node:child_process'
import { registerCSS } from 'react-native-css/jest'

// Screens are styled as on a phone: Tailwind's output goes through the phones' own compiler.
const TO_CSS = `
  const from = 'theme/global.css'
  require('postcss')([require('@tailwindcss/postcss')()])
    .process(require('node:fs').readFileSync(from, 'utf8'), { from })
    .then(({ css }) => process.stdout.write(css))`
const css = execFileSync(process.execPath, ['-e', TO_CSS], {
  encoding: 'utf8',
  env: { ...process.env, NODE_ENV: 'production' },
})

beforeEach(() => void registerCSS(css, { inlineVariables: false }))
