import { format } from 'date-fns'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { formatDay } from '#app/formatting/days.js'
import { useIsLandscape } from '#app/hooks/use-is-landscape.js'
import { COMPACT_MAX_FONT_SCALE, spacing } from '#app/styles/metrics.js'
import { CHANNEL_COLUMN_WIDTH } from './grid-styles.js'

/** `days` are those of the timeline, so the first is today. */
export function DayStrip ({ days, selectedDay, onSelect }) {
  const { colors } = useTheme()
  const isLandscape = useIsLandscape()
  const [today] = days

  function renderDay (day) {
    const isSelected = day === selectedDay
    return (
      <Touchable
        key={day.startMs}
        role='radio'
        aria-label={formatDay(day.startMs, today.startMs)}
        aria-checked={isSelected}
        onPress={() => onSelect(day)}
        style={[
          styles.day,
          isLandscape && styles.singleLineDay,
          day === today && !isLandscape ? styles.columnWidth : styles.equalWidth,
          isSelected && { backgroundColor: colors.selected }
        ]}
      >
        <Text
          variant='label'
          color={isSelected ? 'onSelected' : 'tertiaryText'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {day === today ? 'Today' : format(day.startMs, 'EEE')}
        </Text>
        <Text
          variant='heading'
          color={isSelected ? 'onSelected' : 'text'}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {format(day.startMs, 'd')}
        </Text>
      </Touchable>
    )
  }

  return (
    <View role='radiogroup' aria-label='Day' style={[styles.strip, { borderColor: colors.border }]}>
      {days.map(renderDay)}
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', borderBottomWidth: 1 },
  day: { minHeight: 52, alignItems: 'center', justifyContent: 'center' },
  singleLineDay: { minHeight: 44, flexDirection: 'row', gap: spacing.xs },
  columnWidth: { width: CHANNEL_COLUMN_WIDTH, flexShrink: 1 },
  equalWidth: { flexGrow: 1, flexBasis: 44 }
})
