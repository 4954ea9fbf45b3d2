const palette = require('./palette.json')

const eachColour = (colours, entry) =>
  Object.fromEntries(
    Object.entries(colours).map(([name, value]) => entry(name, value)),
  )
const variablesOf = (colours) => ({
  ':root': eachColour(colours, (name, value) => [`--${name}`, value]),
})

// Gives Tailwind the same colours that TypeScript reads.
module.exports = {
  handler: ({ addBase }) => {
    addBase(variablesOf(palette.light))
    addBase({
      '@media (prefers-color-scheme: dark)': variablesOf(palette.dark),
    })
  },
  config: {
    theme: {
      extend: {
        colors: eachColour(palette.light, (name) => [name, `var(--${name})`]),
      },
    },
  },
}
