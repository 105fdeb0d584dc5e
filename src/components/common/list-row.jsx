import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'
import { Touchable } from './touchable.jsx'

const MAX_LINE_COUNT = 2

/** A full-width row with a divider. `children` are further lines below `subtitle`. */
export function ListRow ({
  title, titleVariant = 'body', subtitle, leading, trailing, hasChevron, style, children,
  ...containerProps
}) {
  const { colors } = useTheme()
  const { fontScale } = useWindowDimensions()
  const lineCount = Math.round(MAX_LINE_COUNT * fontScale)
  const Container = containerProps.onPress ? Touchable : View

  return (
    <Container style={[styles.row, { borderColor: colors.divider }, style]} {...containerProps}>
      {leading}
      <View style={styles.lines}>
        {Boolean(title) && <Text variant={titleVariant} numberOfLines={lineCount}>{title}</Text>}
        {Boolean(subtitle) && <Text variant='metadata' numberOfLines={lineCount}>{subtitle}</Text>}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name='chevron-right' size={20} />}
    </Container>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
    borderBottomWidth: 1
  },
  lines: { flex: 1 }
})
