import { StyleSheet, View } from 'react-native'

import { LiveHeading } from '#app/components/common/live-heading.jsx'
import { LivePanel } from '#app/components/common/live-panel.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatTunerUsage } from '#app/formatting/tuners.js'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { spacing } from '#app/styles/metrics.js'

/** `tuners` are those in use. `tunerCount` is null when the server cannot report it. */
export function TunersPanel ({ tuners, tunerCount }) {
  const isOffline = useIsOffline()
  const usedCount = tunerCount === null ? tuners.length : `${tuners.length}/${tunerCount}`

  return (
    <LivePanel bordered style={styles.panel}>
      <LiveHeading
        title='Tuners in use'
        hasDot={tuners.length > 0 && !isOffline}
        trailing={<Text variant='liveLabel'>{usedCount}</Text>}
      />
      {tuners.map((tuner) => (
        <View key={tuner.channelId}>
          <Text variant='heading'>{tuner.channelName}</Text>
          <Text variant='metadata'>{formatTunerUsage(tuner)}</Text>
        </View>
      ))}
      {tuners.length === 0 && <Text variant='secondary'>Nothing is being recorded or watched</Text>}
    </LivePanel>
  )
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingVertical: spacing.lg }
})
