import { ScrollView, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '#app/components/common/button.jsx'
import { LiveHeading } from '#app/components/common/live-heading.jsx'
import { LivePanel } from '#app/components/common/live-panel.jsx'
import { Spinner } from '#app/components/common/spinner.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatEpisodeLabel, joinLabels } from '#app/formatting/labels.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { selectCastTarget } from '#app/store/live-playback.js'
import { stopLiveSession } from '#app/store/live-session.js'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'
import { WatchButtons } from './watch-buttons.jsx'

/** The channel that is tuning or live. Both phases share one layout, so no button moves. */
export function TunedPanel ({ session, channelName, program, style }) {
  const dispatch = useDispatch()
  const castTarget = useSelector(selectCastTarget)
  const { formatTimeRange } = useTimeFormat()
  const isTuning = session.phase === 'tuning'

  function formatStatus () {
    if (isTuning) return 'Waiting for the picture'
    if (castTarget) return `Playing on ${castTarget.name}`
    if (!program) return 'Ready to watch'
    return joinLabels(formatTimeRange(program), formatEpisodeLabel(program))
  }

  const stopButton = (
    <Button
      compact
      icon={isTuning ? 'close' : 'stop'}
      label={isTuning ? 'Cancel' : 'Stop'}
      onPress={() => dispatch(stopLiveSession())}
    />
  )

  return (
    <LivePanel bordered style={[styles.panel, style]}>
      <ScrollView contentContainerStyle={styles.content}>
        <View aria-live='polite' style={styles.summary}>
          <LiveHeading
            title={joinLabels(isTuning ? 'Tuning' : 'Live', channelName)}
            hasDot={!isTuning}
            trailing={stopButton}
          />
          <Text variant='title' numberOfLines={2}>{program?.title ?? channelName}</Text>
          <View style={styles.status}>
            {isTuning && <Spinner size={14} />}
            <Text variant='secondary' numberOfLines={1} style={styles.statusText}>
              {formatStatus()}
            </Text>
          </View>
        </View>
        <WatchButtons key={session.channelId} url={session.url} channelName={channelName} />
      </ScrollView>
    </LivePanel>
  )
}

const styles = StyleSheet.create({
  // The remaining borders separate the panel from a dark list and from the now-playing bar.
  panel: { paddingHorizontal: 0, paddingVertical: 0, borderLeftWidth: 0, borderRightWidth: 0 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.md
  },
  summary: { gap: spacing.xxs },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusText: { flex: 1 }
})
