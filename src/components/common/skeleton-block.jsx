import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

/** The placeholder for a line of text or a picture that is loading. */
export function SkeletonBlock ({ width = '100%', height, style }) {
  const { colors } = useTheme()

  return <View style={[{ width, height, backgroundColor: colors.divider }, style]} />
}
