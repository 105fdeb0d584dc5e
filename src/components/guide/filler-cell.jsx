import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { SkeletonBlock } from '#app/components/common/skeleton-block.jsx'
import { Text } from '#app/components/common/text.jsx'
import { COMPACT_MAX_FONT_SCALE, spacing } from '#app/styles/metrics.js'
import { CellLabel } from './cell-label.jsx'
import { cellStyle } from './grid-styles.js'

const MIN_LABEL_WIDTH = 80

/** A part of a row without a program. `type` is the reason. */
export const FillerCell = memo(function FillerCell ({ type, left, width, channelName, scrollX }) {
  const { colors } = useTheme()

  const skeleton = (
    <View accessible role='progressbar' aria-label={`Loading ${channelName}`} style={styles.bars}>
      <SkeletonBlock width={168} height={12} />
      <SkeletonBlock width={80} height={10} />
    </View>
  )
  const message = (
    <Text variant='metadata' numberOfLines={2} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
      {getMessage(type, channelName)}
    </Text>
  )

  return (
    <View style={[cellStyle, { left, width, borderColor: colors.border }]}>
      {width >= MIN_LABEL_WIDTH && (
        <CellLabel left={left} width={width} scrollX={scrollX}>
          {type === 'loading' ? skeleton : message}
        </CellLabel>
      )}
    </View>
  )
})

function getMessage (type, channelName) {
  if (type === 'emptyDay') return `No guide data for ${channelName}`
  return type === 'gap' ? 'Nothing listed' : 'Not loaded'
}

const styles = StyleSheet.create({
  bars: { gap: spacing.sm }
})
