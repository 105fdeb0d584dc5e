import { useColorScheme } from 'react-native'

import { darkTheme, lightTheme } from '#app/styles/themes.js'

/** Returns the light or dark theme as the system selects it, also inside a `LivePanel`. */
export function useSystemTheme () {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme
}
