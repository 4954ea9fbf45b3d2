import { expect, test } from 'vitest'

import { driverWithVan } from '#/features/fleet/testing/test-fleet.ts'
import { TEST_PASSWORD, serverForFile } from '#/testing/test-server.ts'
import { UpdateNeededError, createApiClient } from './api-client.ts'

const server = serverForFile()

/** Today's server, with each reply changed as a later release might. */
const laterServer = (token: string, change: (reply: any) => void) =>
  createApiClient({
    baseUrl: '',
    token,
    fetch: async (url, init) => {
      const response = await server.fetch(url, init)
      const reply = await response.json()
      change(reply)
      return Response.json(reply, { headers: response.headers })
    },
  })

test('an unknown permission, history entry or field is skipped', async () => {
  const { driver, van } = await driverWithVan(server, { odometerKm: 10 })
  const api = laterServer(driver.token, (reply) => {
    reply.user?.permissions.push('catering')
    reply.history?.push({ ...reply.history[0], kind: 'washed' })
    reply.weather = 'fine'
  })
  const credentials = { email: driver.email, password: TEST_PASSWORD }
  expect((await api.signIn(credentials)).user.permissions).toEqual(['fleet'])
  expect((await api.read('vehicle', { id: van.id })).history).toMatchObject([
    { kind: 'reading', km: 10 },
  ])
})

test('a reply that can’t be used says to update the app, never “No connection”', async () => {
  const { driver } = await driverWithVan(server)
  const api = laterServer(driver.token, (reply) => {
    reply.vehicles[0].status = 'impounded'
  })
  await expect(api.read('vehicles', {})).rejects.toThrow(UpdateNeededError)
})

test('a timesheet that is cut short is no download', async () => {
  const { token } = await server.addUser(['hours'])
  const download = (lost: number) =>
    createApiClient({
      baseUrl: '',
      token,
      fetch: async (url, init) => {
        const response = await server.fetch(url, init)
        const bytes = await response.arrayBuffer()
        return new Response(bytes.slice(0, bytes.byteLength - lost), response)
      },
    }).download('/timesheet', { from: '2027-01-01', to: '2027-01-31' })
  expect((await download(0)).byteLength).toBeGreaterThan(100)
  await expect(download(1)).rejects.toThrow('cut short')
})
