import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Text } from '#app/components/common/text.jsx'
import { COMPACT_MAX_FONT_SCALE, HEADER_HEIGHT, PAGE_MARGIN, spacing } from '#app/styles/metrics.js'

/** `titleContent`, such as a search input, replaces the text of `title`. */
export function PageHeader ({ leading, title, titleContent, children }) {
  const { colors } = useTheme()

  return (
    <View style={[styles.header, !leading && styles.indented, { borderColor: colors.divider }]}>
      {leading}
      {titleContent && <View style={styles.titleContent}>{titleContent}</View>}
      {!titleContent && (
        <Text
          role='heading'
          variant='title'
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={[styles.title, leading && styles.shrinkable]}
        >
          {title}
        </Text>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xxs,
    borderBottomWidth: 1
  },
  indented: { paddingLeft: PAGE_MARGIN },
  title: { flexGrow: 1, flexShrink: 0, marginRight: spacing.sm },
  shrinkable: { flexShrink: 1 },
  titleContent: { flex: 1 }
})
