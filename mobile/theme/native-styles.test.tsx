import { execFileSync } from 'node:child_process'
import { act, render, screen } from '@testing-library/react-native'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-css/components/Text'
import { registerCSS } from 'react-native-css/jest'
import { colorScheme } from 'react-native-css/native'

import palette from './palette.json'

// A browser shows what the classes do on the web. This runs them through the phones' own compiler.
const TO_CSS = `
  const from = 'theme/global.css'
  require('postcss')([require('@tailwindcss/postcss')()])
    .process(require('node:fs').readFileSync(from, 'utf8'), { from })
    .then(({ css }) => process.stdout.write(css))`
const css = execFileSync(process.execPath, ['-e', TO_CSS], {
  encoding: 'utf8',
  env: { ...process.env, NODE_ENV: 'production' },
})

function styleOf(className: string) {
  render(<Text testID="styled" className={className} />)
  return StyleSheet.flatten(screen.getByTestId('styled').props.style)
}

beforeEach(() => void registerCSS(css, { inlineVariables: false }))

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
