import type {
  ImportCheck,
  Problem,
  ProblemCode,
} from '@film-crew/domain/imports/import-schemas'

const LISTED_LIMIT = 1000
const QUOTED_LIMIT = 60

export function shortened(text: string): string {
  return text.length > QUOTED_LIMIT ? `${text.slice(0, QUOTED_LIMIT)}…` : text
}

export function quoted(text: string): string {
  return JSON.stringify(shortened(text))
}

/** Everything that is wrong with one file, so that it can be mended in one go. */
export class Problems {
  private readonly byCell = new Map<string, Problem>()

  /** A cell keeps its first problem, of which later ones are only echoes. */
  add(
    row: number,
    column: string | null,
    message: string,
    code?: ProblemCode,
  ): void {
    const cell = `${row} ${column ?? ''}`
    if (!this.byCell.has(cell))
      this.byCell.set(cell, { row, column, message, code })
  }

  get count(): number {
    return this.byCell.size
  }

  list(): Pick<ImportCheck, 'problems' | 'problemCount'> {
    const problems = [...this.byCell.values()]
      .sort((one, other) => one.row - other.row)
      .slice(0, LISTED_LIMIT)
    return { problems, problemCount: this.count }
  }
}
