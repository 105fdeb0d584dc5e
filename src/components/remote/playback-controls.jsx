import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { IconButton } from '#app/components/common/icon-button.jsx'
import { useKodiCommand } from '#app/hooks/use-kodi-command.js'
import { selectHasKodiPlayer, selectKodiPlayer } from '#app/store/kodi.js'
import { PlayPauseButton } from './play-pause-button.jsx'
import { TracksButton } from './tracks-button.jsx'

const SEEK_STEP_SEC = 30

export function PlaybackControls () {
  const { colors } = useTheme()
  const sendCommand = useKodiCommand()
  const hasPlayer = useSelector(selectHasKodiPlayer)
  const canSeek = useSelector((state) => selectKodiPlayer(state)?.canSeek)

  return (
    <View style={styles.controls}>
      <IconButton
        icon='stop'
        label='Stop'
        size={26}
        disabled={!hasPlayer}
        onPress={() => sendCommand((client) => client.stopPlayback())}
      />
      <IconButton
        icon='rewind-30'
        label='Rewind 30 seconds'
        size={30}
        color='text'
        disabled={!canSeek}
        onPress={() => sendCommand((client) => client.seekBy(-SEEK_STEP_SEC))}
      />
      <PlayPauseButton
        size={36}
        color='onPrimary'
        style={[styles.playButton, { backgroundColor: colors.primary }]}
      />
      <IconButton
        icon='fast-forward-30'
        label='Forward 30 seconds'
        size={30}
        color='text'
        disabled={!canSeek}
        onPress={() => sendCommand((client) => client.seekBy(SEEK_STEP_SEC))}
      />
      <TracksButton />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  playButton: { width: 72, height: 72, borderRadius: 36 }
})
