import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { WINDOW_IDS } from '#app/api/kodi/window-ids.js'
import { Icon } from '#app/components/common/icon.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useKeyRepeat } from '#app/hooks/use-key-repeat.js'
import { useKodiCommand } from '#app/hooks/use-kodi-command.js'
import { selectIsKodiConnected, selectKodiStatus } from '#app/store/kodi.js'

export function ArrowKey ({ keyName, label, style }) {
  const { colors } = useTheme()
  const sendCommand = useKodiCommand()
  const isConnected = useSelector(selectIsKodiConnected)
  // During fullscreen video an arrow skips up to 10 minutes, so a held key would end the video.
  const canRepeat = useSelector(
    (state) => selectKodiStatus(state)?.windowId !== WINDOW_IDS.fullscreenVideo
  )

  const sendKey = () => sendCommand((client) => client.pressKey(keyName))
  const repeatProps = useKeyRepeat(sendKey, { canRepeat })

  return (
    <Touchable
      aria-label={label}
      disabled={!isConnected}
      style={[style, { backgroundColor: colors.raisedSurface, borderColor: colors.border }]}
      {...repeatProps}
    >
      <Icon name={`chevron-${keyName}`} size={34} color='text' />
    </Touchable>
  )
}
