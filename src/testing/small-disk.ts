import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import fs from 'node:fs'
import { join } from 'node:path'

import { scratchFolder } from './film-crew-process.ts'

const PRIVATE_MOUNTS = ['--map-root-user', '--mount']

/** Only on Linux, with user namespaces. */
export const CAN_MOUNT =
  spawnSync('unshare', [...PRIVATE_MOUNTS, 'mount', '-t', 'tmpfs', 'x', '/tmp'])
    .status === 0

/** A real file system that only commands run through `wrapper` see at `path`. */
export async function mountSmallDisk(megabytes: number) {
  const path = scratchFolder()
  const holder = spawn('unshare', [
    ...PRIVATE_MOUNTS,
    'sh',
    '-c',
    `mount -t tmpfs -o size=${megabytes}m disk "$0" && echo && cat`,
    path,
  ])
  await once(holder.stdout, 'data')
  /** The same folder, as this process reaches it. */
  const outside = `/proc/${holder.pid}/root${path}`
  const filler = join(outside, 'filler')
  return {
    path,
    outside,
    wrapper: [
      'nsenter',
      `--target=${holder.pid}`,
      '--user',
      '--mount',
      '--preserve-credentials',
    ],
    fill: () => spawnSync('dd', ['if=/dev/zero', `of=${filler}`, 'bs=1M']),
    free: () => fs.rmSync(filler),
    unmount: async () => {
      holder.stdin.end()
      await once(holder, 'exit')
      fs.rmdirSync(path)
    },
  }
}
