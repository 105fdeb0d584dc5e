import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { LiveHeading } from '#app/components/common/live-heading.jsx'
import { LivePanel } from '#app/components/common/live-panel.jsx'
import { ProgressBar } from '#app/components/common/progress-bar.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatTimeLeft } from '#app/formatting/durations.js'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { paths } from '#app/navigation/paths.js'
import { getElapsedFraction } from '#app/playback/elapsed-fraction.js'
import { spacing } from '#app/styles/metrics.js'

export function OnNowPanel ({ program, now }) {
  const navigate = useNavigate()
  const isOffline = useIsOffline()

  return (
    <LivePanel style={styles.panel}>
      <View style={styles.summary}>
        <View style={styles.lines}>
          <LiveHeading title='On now' />
          <Text variant='metadata'>{formatTimeLeft(program.stop, now)}</Text>
        </View>
        <Button
          compact
          variant='primary'
          icon='play'
          label='Watch live'
          disabled={isOffline}
          onPress={() => navigate(paths.liveTv, { state: { channelId: program.channelId } })}
        />
      </View>
      <ProgressBar label='Elapsed' progress={getElapsedFraction(program, now)} />
    </LivePanel>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.xxs }
})
