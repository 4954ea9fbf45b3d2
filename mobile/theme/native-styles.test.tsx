import { act, render, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-css/components/Text'
import { colorScheme } from 'react-native-css/native'

import palette from './palette.json'

function styleOf(className: string) {
  render(<Text testID="styled" className={className} />)
  return StyleSheet.flatten(screen.getByTestId('styled').props.style)
}

test('tokens reach phones as the same points, fonts and shapes as on the web', () => {
  expect(
    styleOf(
      'min-h-12 flex-1 flex-row gap-2 rounded-control border px-4 font-strong text-body min-w-1/3',
    ),
  ).toMatchObject({
    minHeight: 48,
    flexGrow: 1,
    flexDirection: 'row',
    gap: 8,
    borderRadius: 12,
    borderWidth: 1,
    paddingInline: 16,
    fontFamily: 'IBMPlexSans_600SemiBold',
    fontSize: 16,
    minWidth: expect.stringMatching(/^33\.3+\d*%$/),
  })
})

test.each(['light', 'dark'] as const)(
  'colours follow the %s theme',
  (scheme) => {
    act(() => colorScheme.set(scheme))
    const { accent, sunken, hairline } = palette[scheme]
    expect(styleOf('border-hairline bg-sunken text-accent')).toMatchObject({
      color: accent,
      backgroundColor: sunken,
      borderColor: hairline,
    })
  },
)
