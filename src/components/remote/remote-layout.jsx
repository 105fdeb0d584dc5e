import { ScrollView, StyleSheet, View } from 'react-native'

import { useIsLandscape } from '#app/hooks/use-is-landscape.js'
import { spacing } from '#app/styles/metrics.js'
import { DirectionPad } from './direction-pad.jsx'
import { PlaybackControls } from './playback-controls.jsx'
import { StatusPanel } from './status-panel.jsx'
import { VolumeControls } from './volume-controls.jsx'

/** The direction pad takes the spare height; the page scrolls only when there is none. */
export function RemoteLayout () {
  const isLandscape = useIsLandscape()

  if (isLandscape) {
    return (
      <ScrollView contentContainerStyle={styles.landscape}>
        <View style={styles.column}>
          <StatusPanel style={styles.growing} />
          <PlaybackControls />
        </View>
        <View style={styles.column}>
          <DirectionPad />
          <VolumeControls />
        </View>
      </ScrollView>
    )
  }

  return (
    <ScrollView contentContainerStyle={styles.growing}>
      <StatusPanel />
      <View style={styles.portraitControls}>
        <DirectionPad />
        <PlaybackControls />
        <VolumeControls />
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  growing: { flexGrow: 1 },
  portraitControls: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    justifyContent: 'space-evenly',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg
  },
  landscape: { flexGrow: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
  column: { flex: 1, justifyContent: 'center', gap: spacing.sm }
})
