import { useWindowDimensions } from 'react-native'

const LARGE_FONT_SCALE = 1.5

/** Returns true when the system font scale leaves a title no room for anything beside it. */
export function useHasLargeFont () {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE
}
