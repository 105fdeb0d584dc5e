import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper'

import { darkColors, lightColors, liveColors } from './color-roles.js'
import { fontFamilies } from './typography.js'

const fonts = configureFonts({
  config: { fontFamily: fontFamilies.regular, fontWeight: 'normal', letterSpacing: 0 }
})

export const lightTheme = createTheme(MD3LightTheme, lightColors)
export const darkTheme = createTheme(MD3DarkTheme, darkColors)
export const liveTheme = { ...createTheme(MD3DarkTheme, liveColors), isLive: true }

/** The `theme` prop that turns off the animation of one Paper component. */
export const themeWithoutAnimation = { animation: { scale: 0 } }

function createTheme (paperTheme, colors) {
  return {
    ...paperTheme,
    fonts,
    roundness: 0,
    isLive: false,
    shadows: { overlay: `0 6px 20px ${colors.shadow}`, glow: `0 0 6px ${colors.glow}` },
    colors: { ...paperTheme.colors, ...mapToMaterialRoles(colors), ...colors }
  }
}

/** Returns the Material roles that Paper's own components read. */
function mapToMaterialRoles (colors) {
  return {
    surface: colors.raisedSurface,
    onSurface: colors.text,
    onBackground: colors.text,
    surfaceVariant: colors.tintedSurface,
    onSurfaceVariant: colors.secondaryText,
    primaryContainer: colors.selected,
    onPrimaryContainer: colors.onSelected,
    secondaryContainer: colors.selected,
    onSecondaryContainer: colors.onSelected,
    tertiaryContainer: colors.selected,
    onTertiaryContainer: colors.onSelected,
    inverseSurface: colors.selected,
    inverseOnSurface: colors.onSelected,
    outline: colors.tertiaryText,
    outlineVariant: colors.divider,
    elevation: {
      level0: 'transparent',
      level1: colors.raisedSurface,
      level2: colors.raisedSurface,
      level3: colors.raisedSurface,
      level4: colors.raisedSurface,
      level5: colors.raisedSurface
    }
  }
}
