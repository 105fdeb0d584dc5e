import { useSelector } from 'react-redux'

import { Icon } from '#app/components/common/icon.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useKodiCommand } from '#app/hooks/use-kodi-command.js'
import { selectIsKodiConnected } from '#app/store/kodi.js'
import { COMPACT_MAX_FONT_SCALE } from '#app/styles/metrics.js'

export function CornerKey ({ keyName, label, icon, style }) {
  const sendCommand = useKodiCommand()
  const isConnected = useSelector(selectIsKodiConnected)

  return (
    <Touchable
      aria-label={label}
      disabled={!isConnected}
      onPress={() => sendCommand((client) => client.pressKey(keyName))}
      style={style}
    >
      <Icon name={icon} />
      <Text variant='label' color='secondaryText' maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {label}
      </Text>
    </Touchable>
  )
}
