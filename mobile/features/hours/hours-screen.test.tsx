import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'
import * as Sharing from 'expo-sharing'
import { Linking, Platform } from 'react-native'

import { formatDay, localDateOf, shiftDate } from '@film-crew/domain/calendar'

import { newId } from '@/lib/new-id'
import {
  killApp,
  launchApp,
  rememberSession,
  sampleCompanyForFile,
  setSignal,
  tap,
  typeInto,
} from '@/testing/phone.ts'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const company = sampleCompanyForFile()
const daysAgo = (days: number) => shiftDate(localDateOf(new Date()), -days)

test('a day is logged from the empty week, with live figures, and then corrected', async () => {
  const onServer = await rememberSession(company, 'warehouse')
  launchApp('/hours')
  await screen.findByText('No days logged yet.')
  await tap('Previous week')
  await tap(/^Log Wed/)
  await typeInto('Start', '8')
  await typeInto('End', '2030')
  await tap('30', 'radio')
  await tap(/^Shoot: /)
  fireEvent.press(
    await screen.findByText('Faro Norte', { includeHiddenElements: true }),
  )
  await screen.findByLabelText('Worked 12:00')
  await screen.findByLabelText('Overtime 2:00')
  await tap(/^Save for Wed/)

  await tap(/08:00–20:30/)
  await tap('End 15 minutes later')
  await tap(/^Save for Wed/)
  await screen.findByText('Corrected')
  expect((await onServer.get('/workdays/recent')).days).toMatchObject([
    { workedMinutes: 735, shootName: 'Faro Norte' },
  ])
})

test('with no signal a day is kept through a restart, and sent once', async () => {
  const onServer = await rememberSession(company, 'warehouse')
  setSignal(false)
  launchApp(`/hours/day?date=${daysAgo(20)}`)
  await typeInto('Start', '9')
  await typeInto('End', '17')
  await tap('Type its name', 'radio')
  await typeInto('Shoot name', 'faro norte')
  const save = screen.getByRole('button', { name: /^Save/ })
  fireEvent.press(save)
  fireEvent.press(save)
  await screen.findByLabelText('1 waiting to be sent')

  await killApp()
  setSignal(true)
  launchApp()
  await screen.findByText(/was logged to Faro Norte/)
  expect(
    (await onServer.get(`/workdays/totals?to=${daysAgo(15)}`)).totals,
  ).toMatchObject([{ dayCount: 1, workedMinutes: 480 }])
  expect(await AsyncStorage.getAllKeys()).toEqual(['session'])
})

test('a call is shown with its place, and Home’s button logs it after the signal goes', async () => {
  const onServer = await rememberSession(company, 'tech')
  const office = await company.as('office')
  await office.op('person.save', { ...onServer.user, permissions: ['hours'] })
  const date = daysAgo(1)
  await office.op('call.save', {
    id: newId(),
    shootId: (await office.get('/shoots')).shoots[0].id,
    userIds: [onServer.user.id],
    date,
    startAt: `${date}T12:00Z`,
    endAt: `${date}T18:00Z`,
    place: 'Stage 4',
  })
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  launchApp()
  await tap(/Stage 4/)
  await tap('Open in maps')
  expect(openUrl).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? 'maps://?q=Stage%204' : 'geo:0,0?q=Stage%204',
  )

  await tap('Back')
  setSignal(false)
  await tap(`Log ${formatDay(date)}, 12:00–18:00`)
  await tap(/^Save/)
  await screen.findByLabelText('1 waiting to be sent')
  await killApp()
  setSignal(true)
  launchApp()
  await waitFor(async () =>
    expect((await onServer.get('/workdays/recent')).days).toMatchObject([
      { date, workedMinutes: 360 },
    ]),
  )
})

test('a timesheet goes to the share sheet, and no file stays', async () => {
  await rememberSession(company, 'crew')
  let shared = ''
  jest
    .mocked(Sharing.shareAsync)
    .mockImplementation(
      async (uri) => void (shared = await new File(uri).text()),
    )
  launchApp('/hours')
  await tap('Previous week')
  await tap('Share timesheet')
  await tap(/^CSV/)

  await waitFor(() => expect(shared).toContain('Sample Crew,crew@example.com'))
  // Android keeps it a minute for the receiving app, or until the next start.
  if (Platform.OS === 'android') {
    await killApp()
    launchApp()
  }
  await waitFor(() =>
    expect(new Directory(Paths.cache, 'sharing').exists).toBe(false),
  )
})
