import { existsSync } from 'node:fs'
import { serveStatic } from '@hono/node-server/serve-static'
import type { OpenAPIHono } from '@hono/zod-openapi'

import { WEB_BUILD_FOLDER } from '#/disk/package-files.ts'

// connect-src is open because the server's address can be changed at sign-in.
const PAGE_POLICY =
  "default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; " +
  "img-src 'self' blob: data:; connect-src * blob: data:; worker-src 'self' blob:; frame-ancestors 'none'"

const NAMED_BY_DIGEST = /^\/(_expo|assets)\//

/** Serves the app's web build on every path that the API left free. */
export function addWebBuild(hono: OpenAPIHono): void {
  if (!existsSync(WEB_BUILD_FOLDER)) return
  const page = serveStatic({ root: WEB_BUILD_FOLDER, path: 'index.html' })
  const files = serveStatic({ root: WEB_BUILD_FOLDER, precompressed: true })
  hono.get('*', (request, next) => {
    if (NAMED_BY_DIGEST.test(request.req.path))
      request.header('Cache-Control', 'public, max-age=31536000, immutable')
    else request.header('Content-Security-Policy', PAGE_POLICY)
    return files(request, next)
  })
  hono.get('*', (request, next) => {
    request.header('Cache-Control', 'no-store')
    // A file of another release is missing, and this release's page must not stand in for it.
    const isPage =
      request.req.header('Accept')?.includes('text/html') &&
      !NAMED_BY_DIGEST.test(request.req.path)
    return isPage ? page(request, next) : next()
  })
}
