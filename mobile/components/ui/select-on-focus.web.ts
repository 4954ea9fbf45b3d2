import type { TextInputProps } from 'react-native'

/** Safari keeps only a selection that is made after the tap, so this waits for a timer or the first key. */
function selectBeforeTyping(field: HTMLInputElement): void {
  const waiting = new AbortController()
  const { signal } = waiting
  function select(): void {
    if (!signal.aborted && document.activeElement === field) field.select()
    waiting.abort()
  }
  setTimeout(select)
  field.addEventListener('keydown', select, { signal })
  field.addEventListener('input', () => waiting.abort(), { signal })
}

/** The library's own timer can run after the first key in a busy browser, which makes 9 of 19. */
export function selectOnFocus(
  onFocus: TextInputProps['onFocus'],
): TextInputProps {
  return {
    onFocus: (event) => {
      onFocus?.(event)
      selectBeforeTyping(event.target as unknown as HTMLInputElement)
    },
  }
}
