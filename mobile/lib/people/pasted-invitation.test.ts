import { expect, test } from 'vitest'

import { invitationLink } from '@film-crew/domain/accounts/invitation'

import { readPastedInvitation } from './pasted-invitation.ts'

const token = '0123456789abcdef'.repeat(3).slice(0, 40)
const serverUrl = 'https://crew.example.com'
const link = invitationLink(serverUrl, token)

test.each([
  link,
  `  ${link}\n`,
  `Ana, choose your Film Crew password here: ${link}`,
  `See https://example.com/help first.\nLink:${link}. Thanks`,
  `<${link}>`,
  `${link}Bea`,
  link.replace('https://', ''),
])('the link is found in %j', (pasted) => {
  expect(readPastedInvitation(pasted)).toEqual({ serverUrl, token })
})

test.each([
  'http://192.168.1.20:3000',
  'http://[fe80::1]:3000',
  'https://example.com/crew',
])('a native build joins %s, as the link says', (server) => {
  expect(readPastedInvitation(invitationLink(server, token))).toEqual({
    serverUrl: server,
    token,
  })
})

test.each(['', 'ana@example.com', serverUrl, token, link.slice(0, -1)])(
  '%j is refused',
  (pasted) => {
    expect(readPastedInvitation(pasted)).toEqual({
      problem: expect.stringContaining('not a whole invitation link'),
    })
  },
)

test('a page joins only its own server', () => {
  expect(readPastedInvitation(link.replace('crew', 'Crew'), serverUrl)).toEqual(
    { serverUrl, token },
  )
  for (const page of ['https://example.com', 'http://crew.example.com'])
    expect(readPastedInvitation(link, page)).toEqual({
      problem: expect.stringContaining(`That link is for ${serverUrl}`),
    })
})
