import { openQuestion } from './prompts.ts'

let hold: { path: string; onBack: () => void; isReturning: boolean } | undefined

// The router steps back after a screen closes. That can end after the next tap, and is not the user's Back.
let isRouterStep = false
const go = history.go.bind(history)
history.go = (steps) => {
  isRouterStep = true
  go(steps)
}

// Added as the app loads, to come before the router's own listener.
addEventListener('popstate', (event) => {
  if (isRouterStep) {
    isRouterStep = false
    return
  }
  // A question belongs to the screen that asked it.
  openQuestion.get()?.settle(null)
  if (!hold || (!hold.isReturning && location.pathname === hold.path)) return
  event.stopImmediatePropagation()
  hold.isReturning = !hold.isReturning
  if (hold.isReturning) history.forward()
  else hold.onBack()
})
addEventListener('beforeunload', (event) => hold && event.preventDefault())

/** Undoes the browser's Back and calls `onBack` instead; a reload gets the browser's own question. Returns how to let go. */
export function holdBrowserAt(path: string, onBack: () => void): () => void {
  hold = { path, onBack, isReturning: false }
  return () => {
    hold = undefined
  }
}
