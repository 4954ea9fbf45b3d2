import { expect, test } from 'vitest'

import { explainUnreachable, readServerAddress } from './server-address.ts'

test.each([
  ['crew.example.com', 'https://crew.example.com'],
  [' HTTPS://crew.example.com/ ', 'https://crew.example.com'],
  ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
  ['localhost.example.com', 'https://localhost.example.com'],
  ['http://office:3000', 'http://office:3000'],
  ['ftp://example.com', null],
  ['two words', null],
  ['', null],
])('%s is %s', (typed, address) => {
  expect(readServerAddress(typed)).toBe(address)
})

test.each([
  ['http://192.168.1.20:3000', 'android', true, /only https/],
  ['http://192.168.1.20:3000', 'android', false, /^$/],
  ['http://office.local', 'ios', true, /Local Network/],
  ['https://crew.example.com', 'ios', true, /^$/],
])('%s unreached on %s names its cause', (url, os, isRelease, cause) => {
  expect(explainUnreachable(url, { os, isRelease }) ?? '').toMatch(cause)
})
