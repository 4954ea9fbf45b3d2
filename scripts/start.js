import './build.js'
import { pathToFileURL } from 'node:url'

import { FILM_CREW } from './set-up.js'

// In this process, so that a signal from npm or the terminal reaches the server.
process.argv.splice(1, 1, FILM_CREW, 'serve', '--demo')
await import(pathToFileURL(FILM_CREW).href)
