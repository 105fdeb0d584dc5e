import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { COMPACT_MAX_FONT_SCALE } from '#app/styles/metrics.js'
import { Text } from './text.jsx'

export function Badge ({ label, color, uppercase = true }) {
  const { colors } = useTheme()

  return (
    <View style={[styles.badge, { borderColor: colors[color ?? 'border'] }]}>
      <Text
        variant='label'
        color={color ?? 'secondaryText'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.label, !uppercase && styles.originalCase]}
      >
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 5, borderWidth: 1 },
  label: { letterSpacing: 0 },
  originalCase: { textTransform: 'none' }
})
