import { useEffect, useRef, useState } from 'react'

import { NoConnectionError } from '@film-crew/api-client'
import { importReplySchema } from '@film-crew/domain/imports/import-contract'
import { refuseIfTooLarge } from '@film-crew/domain/imports/import-schemas'
import type {
  ImportReply,
  ImportSettings,
  JobProgress,
} from '@film-crew/domain/imports/import-contract'
import type { ImportKind } from '@film-crew/domain/imports/import-schemas'

import { useSignedIn } from '@/hooks/use-session.ts'
import { IMPORT_FILE_TYPES, importPath } from '@/lib/imports/import-form.ts'
import { runJob } from '@/lib/imports/run-job.ts'
import { pickFile } from '@/lib/pick-file'
import { announceProblem } from '@/lib/prompts.ts'
import type { PickedFile } from '@/lib/pick-file.ts'

interface Draft {
  kind: ImportKind
  file?: PickedFile
  settings: ImportSettings
}

export interface ImportState extends Draft {
  /** The server's last word on this file. It stays in view while the next is on its way. */
  reply?: ImportReply
  running?: { step: 'check' | 'store'; progress: JobProgress }
  failure?: string
}

export interface Import extends ImportState {
  chooseKind: (kind: ImportKind) => void
  chooseFile: () => Promise<void>
  checkWith: (settings: ImportSettings) => void
  store: () => void
}

const MAY_BE_STORED =
  'No connection. The file is stored whole or not at all: check it again to see which.'

/** The server keeps no file, so each check sends it again. */
export function useImport(): Import {
  const { stored: server, queries } = useSignedIn()
  const [state, setState] = useState<ImportState>({
    kind: 'people',
    settings: {},
  })
  const current = useRef<AbortController>(undefined)
  useEffect(() => () => current.current?.abort(), [])
  useEffect(() => state.file?.release, [state.file])

  async function run(
    step: 'check' | 'store',
    draft: Draft,
    shown?: ImportReply,
  ): Promise<void> {
    current.current?.abort()
    const { signal } = (current.current = new AbortController())
    const { kind, file, settings } = draft
    const show = (more: Partial<ImportState>): void => {
      if (!signal.aborted)
        setState({ kind, file, settings, reply: shown, ...more })
    }
    if (!file) return show({})
    const onProgress = (progress: JobProgress): void =>
      show({ running: { step, progress } })
    onProgress({ stage: 'Sending', done: 0, total: 0 })
    try {
      refuseIfTooLarge(file.size)
      const path = importPath(step, kind, file.name, settings)
      // Leaving the page gives up a check, but never a file that is being stored.
      const call = {
        path,
        body: file.blob,
        onProgress,
        signal: step === 'check' ? signal : undefined,
      }
      show({ reply: await runJob(server, call, importReplySchema) })
    } catch (error) {
      const isUnsure = step === 'store' && error instanceof NoConnectionError
      const failure = isUnsure ? MAY_BE_STORED : (error as Error).message
      if (signal.aborted && step === 'store') announceProblem(failure)
      show({ failure })
    } finally {
      if (step === 'store') void queries.invalidateQueries()
    }
  }

  const { kind, file, reply } = state
  return {
    ...state,
    chooseKind: (chosen) =>
      void run('check', {
        kind: chosen,
        file: reply?.stored ? undefined : file,
        settings: {},
      }),
    chooseFile: async () => {
      const picked = await pickFile(IMPORT_FILE_TYPES).catch(announceProblem)
      if (!picked) return
      // A file that was mended and chosen again keeps its matches and answers.
      const isSame = picked.name === file?.name && !reply?.stored
      await run('check', {
        kind,
        file: picked,
        settings: isSame ? state.settings : {},
      })
    },
    checkWith: (settings) => void run('check', { kind, file, settings }, reply),
    store: () => void run('store', state, reply),
  }
}
