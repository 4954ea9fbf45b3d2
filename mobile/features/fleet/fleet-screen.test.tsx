import { screen, waitFor } from '@testing-library/react-native'
import * as Linking from 'expo-linking'

import { localDateOf, shiftDate } from '@film-crew/domain/calendar'

import { signOutHere } from '@/lib/session/session.ts'
import { mockNotifications } from '@/testing/fleet-mocks.ts'
import {
  launchApp,
  rememberSession,
  sampleCompanyForFile,
  tap,
  typeInto,
} from '@/testing/phone.ts'

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}))

const company = sampleCompanyForFile()

async function signedInAtVan(plate: string) {
  const driver = await rememberSession(company, 'fleet')
  const { vehicles, today } = await driver.get('/vehicles')
  const { id } = vehicles.find((van: { plate: string }) => van.plate === plate)
  return { driver, id, today }
}

const reminderDatesOf = (line: string) =>
  mockNotifications.scheduled
    .filter(({ content }) => content.body.includes(line))
    .map(({ trigger }) => localDateOf(trigger.date))

test('reminders are asked for on the Documents tab, follow a renewal, and are cleared at sign-out', async () => {
  const { id, today } = await signedInAtVan('4821 LKM')
  launchApp(`/fleet/${id}/documents`)
  await screen.findByText('10 days left')
  expect(mockNotifications).toMatchObject({ granted: false, scheduled: [] })

  await tap(/Turn on reminders/)
  await waitFor(() =>
    expect(reminderDatesOf('4821 LKM: insurance')).toEqual([
      shiftDate(today, 9),
    ]),
  )
  expect([...mockNotifications.channels]).toEqual(
    process.env.EXPO_OS === 'android' ? ['documents'] : [],
  )

  await tap('Renew insurance')
  await tap('Save')
  await waitFor(() =>
    expect(reminderDatesOf('4821 LKM: insurance')).toHaveLength(2),
  )
  expect(reminderDatesOf('4821 LKM: insurance')).not.toContain(
    shiftDate(today, 9),
  )
  expect(
    mockNotifications.scheduled.every(
      ({ trigger }) => trigger.date > new Date(),
    ),
  ).toBe(true)

  await signOutHere()
  await waitFor(() => expect(mockNotifications.scheduled).toEqual([]))
})

test('a tapped reminder launches the app on that van’s documents', async () => {
  const { id } = await signedInAtVan('7350 KHT')
  mockNotifications.launchedBy = {
    notification: { request: { content: { data: { vehicleId: id } } } },
  }
  launchApp()

  await screen.findByText('Expired 6 days ago')
  expect(mockNotifications.launchedBy).toBeNull()
})

test('a driver finds a van, calls assistance, takes it and returns it', async () => {
  const { driver, id } = await signedInAtVan('5574 MRD')
  const { odometerKm } = (await driver.get(`/vehicles/${id}`)).vehicle
  launchApp('/fleet')
  await tap(/5574 MRD/)
  await tap('Call roadside assistance')
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+34900000000')

  await tap('Take vehicle')
  await screen.findByText('Booked today for Café Ibérico spot')
  await tap(/^Still/)
  await tap('Take vehicle')
  await tap('Return vehicle')
  await typeInto('Odometer (km)', String(odometerKm + 37))
  await tap('Return vehicle')
  await tap('History', 'tab')
  await waitFor(async () =>
    expect((await driver.get(`/vehicles/${id}`)).history[0]).toMatchObject({
      shootName: 'Café Ibérico spot',
      end: { km: odometerKm + 37 },
    }),
  )
  await screen.findAllByText('37 km')
})
