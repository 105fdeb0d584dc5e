import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { ProgramMark } from '#app/components/programs/program-mark.jsx'
import { MARK_LABELS } from '#app/guide/program-state.js'
import { COMPACT_MAX_FONT_SCALE } from '#app/styles/metrics.js'
import { CellLabel } from './cell-label.jsx'
import { cellStyle } from './grid-styles.js'

// The narrowest label that has room for each kind of content.
const MIN_WIDTHS = { title: 40, twoLineTitle: 100 }
const MIN_24_HOUR_WIDTHS = { startTime: 52, timeRange: 110 }
const MIN_12_HOUR_WIDTHS = { startTime: 72, timeRange: 150 }

export const ProgramCell = memo(function ProgramCell ({
  program, phase, mark, left, width, labelWidth, channelName, timeFormat, scrollX, onOpen
}) {
  const { colors } = useTheme()

  const timeRange = timeFormat.formatTimeRange(program)
  const nameParts = [program.title, channelName, timeRange, MARK_LABELS[mark]]
  const backgroundColor = colors[getBackgroundRole({ phase, mark })]
  const hasText = labelWidth >= MIN_WIDTHS.title

  return (
    <Touchable
      aria-label={nameParts.filter(Boolean).join(', ')}
      onPress={() => onOpen(program)}
      style={[cellStyle, { left, width, backgroundColor, borderColor: colors.border }]}
    >
      {!hasText && <View style={styles.markOnly}><ProgramMark mark={mark} /></View>}
      {hasText && (
        <CellLabel left={left} width={width} maxWidth={labelWidth} scrollX={scrollX}>
          <Text
            variant={phase === 'current' ? 'strong' : 'secondary'}
            color={phase === 'past' ? 'secondaryText' : 'text'}
            numberOfLines={labelWidth >= MIN_WIDTHS.twoLineTitle ? 2 : 1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.title}
          >
            {program.title}
          </Text>
          <View style={styles.timeLine}>
            <ProgramMark mark={mark} />
            <Text
              variant='metadata'
              color='secondaryText'
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.time}
            >
              {formatTimeToFit(program, { labelWidth, timeFormat })}
            </Text>
          </View>
        </CellLabel>
      )}
    </Touchable>
  )
})

function formatTimeToFit (program, { labelWidth, timeFormat }) {
  const { uses24HourClock, formatTime, formatTimeRange } = timeFormat
  const minWidths = uses24HourClock ? MIN_24_HOUR_WIDTHS : MIN_12_HOUR_WIDTHS
  if (labelWidth >= minWidths.timeRange) return formatTimeRange(program)
  return labelWidth >= minWidths.startTime ? formatTime(program.start) : null
}

function getBackgroundRole ({ phase, mark }) {
  if (mark === 'scheduled') return 'highlight'
  if (mark === 'conflict') return 'warningSurface'
  return phase === 'current' ? 'raisedSurface' : 'background'
}

const styles = StyleSheet.create({
  markOnly: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  title: { lineHeight: 16 },
  timeLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  time: { flexShrink: 1 }
})
