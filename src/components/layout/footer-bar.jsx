import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'

/** The row of actions at the bottom of a `Page`, above the system's navigation bar. */
export function FooterBar ({ tinted, style, children }) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: tinted ? colors.tintedSurface : colors.background,
    borderColor: colors.border
  }

  return (
    <View style={[styles.bar, barStyle]}>
      <View style={[styles.content, style]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.sm
  }
})
