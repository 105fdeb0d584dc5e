import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { MAX_VOLUME } from '#app/api/kodi/volume.js'
import { Text } from '#app/components/common/text.jsx'
import { COMPACT_MAX_FONT_SCALE, DISABLED_OPACITY, spacing } from '#app/styles/metrics.js'

const SEGMENT_COUNT = 16

/** `volume` is undefined while the media center is not connected. */
export function VolumeMeter ({ volume, isMuted }) {
  const { colors } = useTheme()
  const filledCount = Math.ceil(((volume ?? 0) / MAX_VOLUME) * SEGMENT_COUNT)
  const segmentColors = Array.from({ length: SEGMENT_COUNT }, (_, index) =>
    index < filledCount ? colors.selected : colors.border
  )

  return (
    <View
      accessible
      role='progressbar'
      aria-label='Volume'
      aria-valuemin={0}
      aria-valuemax={MAX_VOLUME}
      aria-valuenow={volume ?? 0}
      style={styles.meter}
    >
      <View style={[styles.segments, (isMuted || volume === undefined) && styles.inactive]}>
        {segmentColors.map((backgroundColor, index) => (
          <View key={index} style={[styles.segment, { backgroundColor }]} />
        ))}
      </View>
      <Text variant='metadata' maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.value}>
        {volume ?? '–'}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  segments: { flex: 1, flexDirection: 'row', justifyContent: 'space-around' },
  inactive: { opacity: DISABLED_OPACITY },
  segment: { width: 3, height: 18 },
  value: { minWidth: 22, textAlign: 'center' }
})
