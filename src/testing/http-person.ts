import { randomUUID } from 'node:crypto'

/** Someone signed in to a server that runs as a process. */
export async function signInOver(url: string, email: string, password: string) {
  let token = ''
  async function call(path: string, body?: object) {
    const response = await fetch(url + path, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${token}` },
      body: body instanceof FormData ? body : JSON.stringify(body),
    })
    const isJson = response.headers.get('Content-Type')?.includes('json')
    const reply: any = isJson
      ? await response.json()
      : Buffer.from(await response.arrayBuffer())
    return { status: response.status, body: reply }
  }
  const { body: signedIn } = await call('/auth/sign-in', { email, password })
  token = signedIn.token
  return {
    id: signedIn.user.id as string,
    token,
    password,
    get: (path: string) => call(path),
    op: (type: string, payload: unknown, opId: string = randomUUID()) =>
      call('/ops', { opId, type, payload }),
    upload: (id: string, ownerType: string, ownerId: string, image: Buffer) => {
      const form = new FormData()
      for (const [name, value] of Object.entries({ id, ownerType, ownerId }))
        form.set(name, value)
      form.set(
        'file',
        new Blob([new Uint8Array(image)], { type: 'image/jpeg' }),
        'photo.jpg',
      )
      return call('/photos', form)
    },
  }
}
