/** Opens a place in the device's own maps. A web link, such as a shared pin, opens as it is. */
export function mapLinkOf(place: string, isApple: boolean): string {
  const link = /https?:\/\/\S+/i.exec(place)?.[0]
  const query = encodeURIComponent(place)
  return link ?? (isApple ? `maps://?q=${query}` : `geo:0,0?q=${query}`)
}
