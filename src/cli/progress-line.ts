const QUIET_START_MS = 1000

/** Says on standard error how far a long job is: in place on a terminal, else a line now and then. */
export function createProgressLine(): {
  show: (stage: string, done: number, total: number) => void
  clear: () => void
} {
  const { stderr } = process
  const pause = stderr.isTTY ? 200 : 2000
  let next: number | undefined
  const clear = (): void => {
    if (stderr.isTTY) stderr.write('\r\x1b[K')
  }
  return {
    clear,
    show: (stage, done, total) => {
      next ??= performance.now() + QUIET_START_MS
      if (performance.now() < next) return
      next = performance.now() + pause
      clear()
      const percent = Math.floor((100 * done) / Math.max(total, 1))
      stderr.write(`${stage}: ${percent}%${stderr.isTTY ? '' : '\n'}`)
    },
  }
}
