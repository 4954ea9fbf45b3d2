import { invalidInput } from '@film-crew/domain/refusal'
import { counted } from '@film-crew/domain/text'

const LISTED_LIMIT = 1000
const QUOTED_LIMIT = 60

export function quoted(text: string): string {
  return JSON.stringify(
    text.length > QUOTED_LIMIT ? `${text.slice(0, QUOTED_LIMIT)}…` : text,
  )
}

/** Everything that is wrong with one file, so that it can be mended in one go. */
export class Problems {
  private readonly byCell = new Map<string, { row: number; line: string }>()

  /** A cell keeps its first problem, of which later ones are only echoes. */
  add(row: number, column: string | null, cause: string): void {
    const place = column ? `Row ${row}, column ${column}` : `Row ${row}`
    if (!this.byCell.has(place))
      this.byCell.set(place, { row, line: `${place}: ${cause}` })
  }

  refuseIfAny(): void {
    const { size } = this.byCell
    if (size === 0) return
    const lines = [...this.byCell.values()]
      .sort((one, other) => one.row - other.row)
      .slice(0, LISTED_LIMIT)
      .map(({ line }) => line)
    if (size > LISTED_LIMIT)
      lines.push(`… and ${counted(size - LISTED_LIMIT, 'more', 'more')}`)
    throw invalidInput(
      [
        `Nothing was stored. The file has ${counted(size, 'problem')}:`,
        ...lines,
      ].join('\n'),
    )
  }
}
