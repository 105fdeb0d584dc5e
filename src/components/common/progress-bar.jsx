import { StyleSheet, View } from 'react-native'
import { ProgressBar as PaperProgressBar, useTheme } from 'react-native-paper'

import { themeWithoutAnimation } from '#app/styles/themes.js'
import { clamp } from '#app/utils/clamp.js'

/**
 * `progress` is a fraction from 0 to 1; `label` is the accessible name. An animated bar would lag
 * behind a dragged seek thumb and slide in each recycled list row.
 */
export function ProgressBar ({
  progress, label, height = 4, color = 'accent', trackColor = 'divider', style
}) {
  const { colors, shadows, isLive } = useTheme()
  const fraction = clamp(progress || 0, 0, 1)
  const glowStyle = { width: `${fraction * 100}%`, boxShadow: shadows.glow }

  return (
    <View style={[{ height }, style]}>
      {isLive && <View style={[StyleSheet.absoluteFill, glowStyle]} />}
      <PaperProgressBar
        aria-label={label}
        progress={fraction}
        color={colors[color]}
        theme={themeWithoutAnimation}
        style={{ height, backgroundColor: colors[trackColor] }}
      />
    </View>
  )
}
