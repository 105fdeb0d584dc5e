import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

/** A static status dot. `label` is its accessible name. */
export function Dot ({ size = 8, color = 'accent', label }) {
  const { colors } = useTheme()

  return (
    <View
      role={label ? 'img' : undefined}
      aria-label={label}
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colors[color] }}
    />
  )
}
