import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { Icon } from '#app/components/common/icon.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useKeyRepeat } from '#app/hooks/use-key-repeat.js'
import { useKodiCommand } from '#app/hooks/use-kodi-command.js'
import { selectIsKodiConnected } from '#app/store/kodi.js'

export function ArrowKey ({ keyName, label, style }) {
  const { colors } = useTheme()
  const sendCommand = useKodiCommand()
  const isConnected = useSelector(selectIsKodiConnected)
  const repeatProps = useKeyRepeat(({ isRepeat }) =>
    sendCommand((client) => isRepeat ? client.repeatKey(keyName) : client.pressKey(keyName))
  )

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
