import { memo } from 'react'
import { StyleSheet } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useDispatch } from 'react-redux'

import { ChannelLogo } from '#app/components/common/channel-logo.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { joinLabels } from '#app/formatting/labels.js'
import { showToast } from '#app/store/toast.js'
import { COMPACT_MAX_FONT_SCALE, spacing } from '#app/styles/metrics.js'

/** The column has no room for the name of the channel, so a press shows it. */
export const ChannelCell = memo(function ChannelCell ({ channel, top, height }) {
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const label = joinLabels(channel.number, channel.displayName)

  return (
    <Touchable
      aria-label={label}
      onPress={() => dispatch(showToast(label))}
      style={[styles.cell, { top, height, borderColor: colors.border }]}
    >
      <ChannelLogo channel={channel} size={38} />
      <Text
        variant='label'
        color='secondaryText'
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.number}
      >
        {channel.number ?? channel.displayName}
      </Text>
    </Touchable>
  )
})

const styles = StyleSheet.create({
  cell: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderBottomWidth: 1
  },
  number: { letterSpacing: 0 }
})
