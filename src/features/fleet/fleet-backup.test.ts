import { readFileSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'

import {
  runFilmCrew,
  scratchFolder,
  serveFilmCrew,
} from '#/testing/film-crew-process.ts'
import { signInOver } from '#/testing/http-person.ts'

const scratch = scratchFolder()
afterAll(() => rmSync(scratch, { recursive: true }))

test('events, next services, other documents and PDFs come through a backup', async () => {
  const [source, target] = [
    join(scratch, 'sample-company'),
    join(scratch, 'restored'),
  ]
  const backup = join(scratch, 'company.tar.gz')
  const demo = await serveFilmCrew({ FILM_CREW_DATA: scratch }, ['--demo'])
  const password = /all@example.com\s+(\S+)/.exec(demo.banner)![1]!
  async function recordOn({ url }: { url: string }) {
    const person = await signInOver(url, 'all@example.com', password)
    const { vehicles } = (await person.get('/vehicles')).body
    const { id } = vehicles.find(({ services }: any) => services.length > 0)
    return (await person.get(`/vehicles/${id}?kind=fine`)).body
  }
  const saved = await recordOn(demo).finally(demo.stop)
  await runFilmCrew(['backup', backup], { FILM_CREW_DATA: source })
  await runFilmCrew(['restore', backup], { FILM_CREW_DATA: target })

  const restored = await serveFilmCrew({ FILM_CREW_DATA: target })
  expect(await recordOn(restored).finally(restored.stop)).toEqual(saved)
  const pdf = join('photos', `${saved.history[0].photoIds[0]}.pdf`)
  expect(readFileSync(join(target, pdf))).toEqual(
    readFileSync(join(source, pdf)),
  )
})
