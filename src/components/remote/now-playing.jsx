import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { IconButton } from '#app/components/common/icon-button.jsx'
import { LiveHeading } from '#app/components/common/live-heading.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useIsLandscape } from '#app/hooks/use-is-landscape.js'
import { useKodiCommand } from '#app/hooks/use-kodi-command.js'
import { useNowPlayingTitles } from '#app/hooks/use-now-playing-titles.js'
import { selectKodiStatus } from '#app/store/kodi.js'
import { spacing } from '#app/styles/metrics.js'
import { SeekBar } from './seek-bar.jsx'

/** The content of the status panel while Kodi has a player. */
export function NowPlaying () {
  const sendCommand = useKodiCommand()
  const { player, isFullscreen } = useSelector(selectKodiStatus)
  const { title, subtitle } = useNowPlayingTitles()
  const titleLineCount = useIsLandscape() ? 2 : 1
  const { isPaused } = player

  return (
    <>
      <View style={styles.header}>
        <View style={styles.lines}>
          <LiveHeading title={isPaused ? 'Paused' : 'Now playing'} hasDot={!isPaused} />
          <Text variant='title' numberOfLines={titleLineCount} style={styles.title}>{title}</Text>
          <Text variant='secondary' numberOfLines={1}>{subtitle}</Text>
        </View>
        {!isFullscreen && (
          <IconButton
            icon='fullscreen'
            label='Return to the video'
            onPress={() => sendCommand((client) => client.enterFullscreen())}
            style={styles.fullscreenButton}
          />
        )}
      </View>
      <SeekBar player={player} />
    </>
  )
}

const styles = StyleSheet.create({
  header: { flexGrow: 1, flexDirection: 'row' },
  lines: { flex: 1 },
  title: { marginTop: spacing.sm },
  fullscreenButton: { marginTop: -spacing.md, marginHorizontal: -spacing.md }
})
