// For browsers only.

/**
 * An iPhone lays its keyboard over the page, and slides the page under it. This fits the app to the
 * part that is left in view, so that a form's footer and the field being typed in stay there.
 */
export function keepAboveKeyboard(): void {
  const root = document.getElementById('root')
  const view = window.visualViewport
  if (!root || !view) return

  const fit = (): void => {
    const field = document.activeElement
    // Only while typing, since the figures can be stale once the keyboard has gone. A pinch changes them too.
    const isCovered =
      field?.matches('input, textarea') &&
      view.scale < 1.01 &&
      view.height < document.body.clientHeight - 1
    const heightBefore = root.clientHeight
    root.style.cssText = isCovered
      ? `position:fixed;width:100%;top:${view.offsetTop}px;height:${view.height}px`
      : ''
    if (root.clientHeight < heightBefore)
      field?.scrollIntoView({ block: 'nearest' })
  }
  // Safari can send the event before it has the new figures.
  const fitSoon = (): void => void requestAnimationFrame(fit)
  view.addEventListener('resize', fitSoon)
  view.addEventListener('scroll', fitSoon)
  addEventListener('focusin', fitSoon)
  addEventListener('focusout', fitSoon)
}
