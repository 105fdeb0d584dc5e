import { darkColors, lightColors, liveColors } from '#app/styles/color-roles.js'
import { TILE_COLORS } from '#app/styles/palette.js'

// WCAG 2.2, success criteria 1.4.3 and 1.4.11.
const MIN_TEXT_CONTRAST = 4.5
const MIN_GRAPHICS_CONTRAST = 3

const PLAIN_SURFACES = ['background', 'raisedSurface']
const ALL_SURFACES = [...PLAIN_SURFACES, 'tintedSurface', 'highlight']

const SURFACES_BY_TEXT_ROLE = {
  text: ALL_SURFACES,
  secondaryText: ALL_SURFACES,
  tertiaryText: PLAIN_SURFACES,
  selected: PLAIN_SURFACES,
  error: ALL_SURFACES,
  success: PLAIN_SURFACES,
  warning: [...ALL_SURFACES, 'warningSurface'],
  onSelected: ['selected'],
  onPrimary: ['primary'],
  onError: ['error']
}

const ROLE_PAIRS = Object.entries(SURFACES_BY_TEXT_ROLE).flatMap(([textRole, surfaceRoles]) =>
  surfaceRoles.map((surfaceRole) => [textRole, surfaceRole])
)

function calculateLuminance (hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const value = parseInt(digits, 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function calculateContrast (...hexColors) {
  const luminances = hexColors.map(calculateLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
  ['live', liveColors]
])('%s theme', (themeName, colors) => {
  test.each(ROLE_PAIRS)('%s is legible on %s', (textRole, surfaceRole) => {
    const contrast = calculateContrast(colors[textRole], colors[surfaceRole])

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
  })

  test.each(PLAIN_SURFACES)('accent graphics are distinguishable on %s', (surfaceRole) => {
    const contrast = calculateContrast(colors.accent, colors[surfaceRole])

    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHICS_CONTRAST)
  })
})

test.each(TILE_COLORS)('initials are legible on the tile color %s', (tileColor) => {
  expect(calculateContrast(lightColors.onTile, tileColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST)
})
