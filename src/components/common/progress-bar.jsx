import { View } from 'react-native'
import { useTheme } from 'react-native-paper'

/** `progress` is a fraction from 0 to 1; `label` is the accessible name. */
export function ProgressBar ({
  progress, label, height = 4, color = 'accent', trackColor = 'divider', style
}) {
  const { colors, shadows, isLive } = useTheme()
  const percent = Math.min(Math.max(progress || 0, 0), 1) * 100
  const fillStyle = { width: `${percent}%`, height, backgroundColor: colors[color] }

  return (
    <View
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[{ height, backgroundColor: colors[trackColor] }, style]}
    >
      <View style={[fillStyle, isLive && { boxShadow: shadows.glow }]} />
    </View>
  )
}
