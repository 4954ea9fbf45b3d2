const LOCAL_HOST =
  /^(localhost|[\w-]+\.local|(10|127)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})([:/]|$)/i

/** Reads an address as typed. Without a scheme it is https, unless it is on the local network. */
export function readServerAddress(typed: string): string | null {
  const match =
    /^(?:(https?):\/\/)?((?:[\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?(?:\/[^\s?#]*)?)$/i.exec(
      typed.trim(),
    )
  if (!match) return null
  const [, scheme, rest = ''] = match
  return `${scheme?.toLowerCase() ?? (LOCAL_HOST.test(rest) ? 'http' : 'https')}://${rest.replace(/\/+$/, '')}`
}

/** What to tell someone whose sign-in reached nothing, where the phone itself may be the cause. */
export function explainUnreachable(
  serverUrl: string,
  phone: { os: string; isRelease: boolean },
): string | undefined {
  const [scheme, host = ''] = serverUrl.split('://')
  if (phone.os === 'android' && phone.isRelease && scheme === 'http')
    return 'Android lets this app use only https. Ask the office for its https address.'
  if (phone.os === 'ios' && LOCAL_HOST.test(host))
    return 'Join the office’s Wi-Fi, and allow Local Network for Film Crew in the iPhone’s settings.'
  return undefined
}
