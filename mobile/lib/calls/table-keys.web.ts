const MOVES: Partial<Record<string, [rows: number, columns: number]>> = {
  ArrowUp: [-1, 0],
  ArrowDown: [1, 0],
  ArrowLeft: [0, -1],
  ArrowRight: [0, 1],
}

const within = (element: Element | undefined, role: string): HTMLElement[] => [
  ...(element?.querySelectorAll<HTMLElement>(`[role=${role}]`) ?? []),
]

function moveFocus(event: KeyboardEvent): void {
  const move = MOVES[event.key]
  if (!move || event.altKey || event.metaKey || event.ctrlKey) return
  const target = event.target as Element
  const rows = within(event.currentTarget as Element, 'row')
  let row = rows.findIndex((one) => one.contains(target))
  let column = within(rows[row], 'cell').findIndex((one) =>
    one.contains(target),
  )
  if (column < 0) return
  event.preventDefault()
  for (;;) {
    row += move[0]
    column += move[1]
    const cell = within(rows[row], 'cell')[column]
    const [button] = within(cell, 'button')
    if (button || !cell) return button?.focus()
  }
}

// While capturing, since a Pressable keeps some keys to itself.
export const tableKeys: object = { onKeyDownCapture: moveFocus }
