import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Button } from '#app/components/common/button.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { COMPACT_MAX_FONT_SCALE, PAGE_MARGIN, spacing } from '#app/styles/metrics.js'

const TEXT_PROPS = { color: 'warning', maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE }

/** A full-width warning with one action. */
export function Banner ({ icon, title, message, actionLabel, loading, onAction }) {
  const { colors } = useTheme()

  return (
    <View style={[styles.banner, { backgroundColor: colors.warningSurface }]}>
      <Icon name={icon} size={20} color='warning' />
      <View accessible role='status' aria-live='polite' style={styles.lines}>
        <Text variant='strong' {...TEXT_PROPS}>{title}</Text>
        <Text variant='metadata' {...TEXT_PROPS}>{message}</Text>
      </View>
      <Button
        compact
        variant='text'
        color='warning'
        label={actionLabel}
        loading={loading}
        onPress={onAction}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PAGE_MARGIN,
    paddingRight: spacing.xs,
    paddingVertical: 6
  },
  lines: { flex: 1, marginLeft: 10 }
})
