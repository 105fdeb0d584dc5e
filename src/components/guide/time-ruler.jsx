import { format } from 'date-fns'
import { useMemo } from 'react'
import { Animated, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Text } from '#app/components/common/text.jsx'
import { getOffset, getWidth, listSlotStarts } from '#app/guide/timeline.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { COMPACT_MAX_FONT_SCALE, spacing } from '#app/styles/metrics.js'
import { fontFamilies } from '#app/styles/typography.js'
import { CHANNEL_COLUMN_WIDTH } from './grid-styles.js'

const NOW_MARKER_SIZE = 7

export function TimeRuler ({ timeAxis: { timeline, mountedInterval, scrollX }, nowOffset }) {
  const { colors } = useTheme()
  const { formatTime } = useTimeFormat()
  const translateX = useMemo(() => Animated.multiply(scrollX, -1), [scrollX])

  function renderSlot (startMs) {
    const startsDay = timeline.days.some((day) => day.startMs === startMs)
    const time = formatTime(startMs)
    return (
      <Text
        key={startMs}
        variant='metadata'
        color={startsDay ? 'text' : 'tertiaryText'}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={[styles.slot, startsDay && styles.dayStart, { left: getOffset(timeline, startMs) }]}
      >
        {startsDay ? `${format(startMs, 'EEE')} ${time}` : time}
      </Text>
    )
  }

  // Hidden from screen readers, because the name of each cell includes its times.
  return (
    <View aria-hidden testID='guide-ruler' style={[styles.ruler, { borderColor: colors.border }]}>
      <View style={styles.viewport}>
        <Animated.View
          style={[styles.track, { width: getWidth(timeline), transform: [{ translateX }] }]}
        >
          {listSlotStarts(mountedInterval).map(renderSlot)}
          <View style={[styles.nowMarker, { left: nowOffset, backgroundColor: colors.accent }]} />
        </Animated.View>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  ruler: { height: 28, paddingLeft: CHANNEL_COLUMN_WIDTH, borderBottomWidth: 1 },
  viewport: { flex: 1, overflow: 'hidden' },
  track: { flex: 1, justifyContent: 'center' },
  slot: { position: 'absolute', paddingLeft: spacing.sm },
  dayStart: { fontFamily: fontFamilies.semibold },
  nowMarker: {
    position: 'absolute',
    bottom: 0,
    width: NOW_MARKER_SIZE,
    height: NOW_MARKER_SIZE,
    marginLeft: -Math.floor(NOW_MARKER_SIZE / 2)
  }
})
