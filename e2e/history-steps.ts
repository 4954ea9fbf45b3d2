import type { BrowserContext, Page } from '@playwright/test'

function markSteps() {
  const mark = (isStepping: boolean) => Object.assign(window, { isStepping })
  const go = history.go.bind(history)
  history.go = (steps) => {
    mark(true)
    go(steps)
  }
  addEventListener('popstate', () => mark(false))
}

function waitBeforeNavigating(page: Page) {
  const [goto, reload] = [page.goto.bind(page), page.reload.bind(page)]
  const stepEnds = () =>
    page.waitForFunction(() => !Reflect.get(window, 'isStepping'))
  page.goto = (...args) => stepEnds().then(() => goto(...args))
  page.reload = (...args) => stepEnds().then(() => reload(...args))
}

/**
 * The address leaves a closed screen a moment after the next one shows. No thumb is quicker, but Playwright can be,
 * and would then reload the closed screen, or have its `goto` cancelled.
 */
export async function waitForHistorySteps(context: BrowserContext) {
  await context.addInitScript(markSteps)
  context.pages().forEach(waitBeforeNavigating)
  context.on('page', waitBeforeNavigating)
}
