import { View } from 'react-native'
import { Icon as PaperIcon, useTheme } from 'react-native-paper'

/** A decorative Material Design icon. `color` names a color role. */
export function Icon ({ name, size = 22, color = 'secondaryText' }) {
  const { colors } = useTheme()

  return (
    <View aria-hidden>
      <PaperIcon source={name} size={size} color={colors[color]} />
    </View>
  )
}
