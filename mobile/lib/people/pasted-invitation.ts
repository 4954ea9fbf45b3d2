import { readServerAddress } from '../session/server-address.ts'

export interface JoinLink {
  serverUrl: string
  token: string
}

const LINK =
  /((?:https?:\/\/)?(?:[\w.-]+|\[[\da-f:]+\])(?::\d+)?(?:\/[\w.~-]+)*)\/join#([\da-f]{40})/i

/** Finds a whole invitation link, also inside the message that brought it. */
export function findInvitation(pasted: string): JoinLink | null {
  const [, address = '', token = ''] = LINK.exec(pasted) ?? []
  const serverUrl = readServerAddress(address)
  return serverUrl ? { serverUrl, token } : null
}

/** A page joins only `pageServer`, which served it. A native build has none, and joins the server that the link names. */
export function readPastedInvitation(
  pasted: string,
  pageServer?: string,
): JoinLink | { problem: string } {
  const link = findInvitation(pasted)
  if (!link)
    return {
      problem:
        'That is not a whole invitation link. Copy it again from the office’s message.',
    }
  if (!pageServer) return link
  return link.serverUrl.toLowerCase() === pageServer.toLowerCase()
    ? { ...link, serverUrl: pageServer }
    : {
        problem: `That link is for ${link.serverUrl}, and this app is for ${pageServer}. Open the link in your browser instead.`,
      }
}
