/** Breaks a text into lines at spaces, and inside a word only when it is longer than a line. */
export function wrapText(
  text: string,
  lineWidth: number,
  widthOf: (character: string) => number,
): string[] {
  const lines: string[] = []
  let line = ''
  let width = 0
  for (const word of text.trim().split(/\s+/)) {
    const characters = [...(line ? ` ${word}` : word)]
    const wordWidth = characters.reduce((sum, one) => sum + widthOf(one), 0)
    const movesDown = width + wordWidth > lineWidth && wordWidth <= lineWidth
    for (const [index, character] of characters.entries()) {
      if (
        (movesDown && index === 0) ||
        width + widthOf(character) > lineWidth
      ) {
        lines.push(line)
        line = ''
        width = 0
        if (character === ' ') continue
      }
      line += character
      width += widthOf(character)
    }
  }
  return line ? [...lines, line] : lines
}
