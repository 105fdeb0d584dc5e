import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useDispatch } from 'react-redux'

import { ChannelLogo } from '#app/components/common/channel-logo.jsx'
import { Dot } from '#app/components/common/dot.jsx'
import { ListRow } from '#app/components/common/list-row.jsx'
import { ProgressBar } from '#app/components/common/progress-bar.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatTimeLeft } from '#app/formatting/durations.js'
import { joinLabels } from '#app/formatting/labels.js'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { getElapsedFraction } from '#app/playback/elapsed-fraction.js'
import { tuneChannel } from '#app/store/live-session.js'
import { COMPACT_MAX_FONT_SCALE, DISABLED_OPACITY, spacing } from '#app/styles/metrics.js'

/** A channel with its `current` and `next` program, either of which can be absent. */
export const ChannelRow = memo(function ChannelRow ({ channel, current, next, now, isTuned }) {
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const isOffline = useIsOffline()
  const { formatTime } = useTimeFormat()

  const metadataProps = {
    variant: 'metadata',
    color: isTuned ? 'secondaryText' : 'tertiaryText',
    numberOfLines: 1,
    maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE
  }

  return (
    <ListRow
      aria-selected={isTuned}
      disabled={isOffline}
      leading={<View style={isOffline && styles.dimmed}><ChannelLogo channel={channel} /></View>}
      onPress={() => dispatch(tuneChannel(channel.id))}
      style={[styles.row, isTuned && { backgroundColor: colors.highlight }]}
    >
      <View style={styles.line}>
        <Text {...metadataProps} style={styles.channelName}>
          {joinLabels(channel.number, channel.displayName)}
        </Text>
        {current && <Text {...metadataProps}>{formatTimeLeft(current.stop, now)}</Text>}
      </View>
      {!current && <Text color='secondaryText'>No guide data</Text>}
      {current && (
        <>
          <View style={styles.line}>
            <Text variant='heading' numberOfLines={1} style={styles.title}>{current.title}</Text>
            {current.isScheduled && <Dot label='Recording' />}
          </View>
          <View aria-hidden style={styles.progress}>
            <ProgressBar
              height={2}
              color='secondaryText'
              trackColor={isTuned ? 'border' : 'divider'}
              progress={getElapsedFraction(current, now)}
            />
          </View>
        </>
      )}
      {next && <Text {...metadataProps}>{formatTime(next.start)} {next.title}</Text>}
      {!next && current && <Text {...metadataProps}>Until {formatTime(current.stop)}</Text>}
    </ListRow>
  )
})

const styles = StyleSheet.create({
  // A disabled row dims only its logo, so that the saved programs stay readable.
  row: { minHeight: 86, opacity: 1 },
  dimmed: { opacity: DISABLED_OPACITY },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  channelName: { flex: 1 },
  title: { flexShrink: 1 },
  progress: { paddingVertical: spacing.xs }
})
