import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { spacing } from '#app/styles/metrics.js'
import { typography } from '#app/styles/typography.js'
import { Text } from './text.jsx'

/** A bordered group with `title` on its top border. `gap` separates the children. */
export function Section ({ title, gap = 0, style, children }) {
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const titleOverhang = (typography.label.lineHeight * fontScale) / 2
  const titleStyle = { marginTop: -titleOverhang, backgroundColor: colors.background }

  return (
    <View style={[styles.section, { marginTop: titleOverhang, borderColor: colors.border }, style]}>
      <Text role='heading' variant='label' style={[styles.title, titleStyle]}>{title}</Text>
      <View style={[styles.content, gap > 0 && styles.spacedContent, { gap }]}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  section: { borderWidth: 1 },
  title: { alignSelf: 'flex-start', marginHorizontal: spacing.sm, paddingHorizontal: spacing.xs },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
  spacedContent: { paddingTop: spacing.sm, paddingBottom: spacing.md }
})
