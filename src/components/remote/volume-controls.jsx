import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { IconButton } from '#app/components/common/icon-button.jsx'
import { useKeyRepeat } from '#app/hooks/use-key-repeat.js'
import { useKodiCommand } from '#app/hooks/use-kodi-command.js'
import { selectIsKodiConnected, selectKodiStatus } from '#app/store/kodi.js'
import { spacing } from '#app/styles/metrics.js'
import { VolumeMeter } from './volume-meter.jsx'

const VOLUME_STEP = 5

export function VolumeControls () {
  const { colors } = useTheme()
  const sendCommand = useKodiCommand()
  const isConnected = useSelector(selectIsKodiConnected)
  const volume = useSelector((state) => selectKodiStatus(state)?.volume)
  const isMuted = useSelector((state) => selectKodiStatus(state)?.isMuted)

  const changeVolume = (offset) => sendCommand((client) => client.changeVolume(offset))
  const volumeDownProps = useKeyRepeat(() => changeVolume(-VOLUME_STEP))
  const volumeUpProps = useKeyRepeat(() => changeVolume(VOLUME_STEP))

  const keyStyle = {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raisedSurface
  }
  const keyProps = { color: 'text', disabled: !isConnected, style: keyStyle }

  return (
    <View style={styles.controls}>
      <IconButton
        icon='volume-off'
        label={isMuted ? 'Unmute' : 'Mute'}
        color={isMuted ? 'onSelected' : 'text'}
        disabled={!isConnected}
        onPress={() => sendCommand((client) => client.setMuted(!isMuted))}
        style={[keyStyle, isMuted && { backgroundColor: colors.selected }]}
      />
      <IconButton icon='minus' label='Volume down' {...keyProps} {...volumeDownProps} />
      <VolumeMeter volume={volume} isMuted={isMuted} />
      <IconButton icon='plus' label='Volume up' {...keyProps} {...volumeUpProps} />
    </View>
  )
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm }
})
