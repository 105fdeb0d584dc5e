import { useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useKodiCommand } from '#app/hooks/use-kodi-command.js'
import { selectIsKodiConnected } from '#app/store/kodi.js'
import { COMPACT_MAX_FONT_SCALE } from '#app/styles/metrics.js'

export function SelectKey ({ style }) {
  const { colors } = useTheme()
  const sendCommand = useKodiCommand()
  const isConnected = useSelector(selectIsKodiConnected)

  return (
    <Touchable
      aria-label='OK'
      disabled={!isConnected}
      rippleColor={colors.tertiaryText}
      onPress={() => sendCommand((client) => client.pressKey('select'))}
      style={[style, { backgroundColor: colors.selected }]}
    >
      <Text variant='title' color='onSelected' maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        OK
      </Text>
    </Touchable>
  )
}
