import { fileURLToPath } from 'node:url'
import { defineConfig } from 'vitest/config'

const folder = (path: string) => fileURLToPath(new URL(path, import.meta.url))

export default defineConfig({
  resolve: {
    alias: [
      { find: /^#\//, replacement: folder('./src/') },
      { find: /^@\//, replacement: folder('./mobile/') },
    ],
  },
  test: {
    // Screens (*.test.tsx) run under jest-expo instead.
    include: ['{src,packages,mobile,scripts}/**/*.test.ts'],
    env: { TZ: 'Europe/Madrid' },
    testTimeout: 90_000,
    hookTimeout: 90_000,
  },
})
