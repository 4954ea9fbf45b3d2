/** A download's size in bytes. Proxies may drop Content-Length, and Android takes a cut-off body for a whole one. */
export const LENGTH_HEADER = 'Film-Crew-Length'
