const SSL_REQUEST = 80877103
const [SYNC, QUERY, TERMINATE] = Buffer.from('SQX')

/** A step of opening or closing, or the messages that PostgreSQL answers together. */
export type WireRequest = 'encryption' | 'hello' | 'goodbye' | Buffer

/** Give the result a client's bytes as they arrive, and it returns the requests that they complete. */
export function createRequestSplitter(): (chunks: Buffer[]) => WireRequest[] {
  let unread: Buffer[] = []
  let missing = 0
  // The opening packets have no type byte.
  let typeBytes = 0

  return (chunks) => {
    for (const chunk of chunks) {
      unread.push(chunk)
      missing -= chunk.length
    }
    if (missing > 0) return []
    const bytes = Buffer.concat(unread)
    const requests: WireRequest[] = []
    let requestStart = 0
    for (let start = 0, end = 0; ; start = end) {
      const hasLength = start + typeBytes + 4 <= bytes.length
      const length = hasLength ? bytes.readUInt32BE(start + typeBytes) : 4
      end = start + typeBytes + length
      missing = end - bytes.length
      if (missing > 0) break
      const type = bytes[start]
      if (typeBytes === 0) {
        const wantsSsl = bytes.readUInt32BE(start + 4) === SSL_REQUEST
        requests.push(wantsSsl ? 'encryption' : 'hello')
        if (!wantsSsl) typeBytes = 1
      } else if (type === TERMINATE) requests.push('goodbye')
      else if (type === SYNC || type === QUERY)
        requests.push(bytes.subarray(requestStart, end))
      else continue
      requestStart = end
    }
    unread = requestStart < bytes.length ? [bytes.subarray(requestStart)] : []
    return requests
  }
}
