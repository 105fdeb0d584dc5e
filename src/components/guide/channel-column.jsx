import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { ChannelCell } from './channel-cell.jsx'
import { CHANNEL_COLUMN_WIDTH } from './grid-styles.js'

export function ChannelColumn ({ channels, channelAxis }) {
  const { colors } = useTheme()
  const { rowHeight, mountedRows: { startIndex, stopIndex } } = channelAxis
  const colorStyle = { backgroundColor: colors.tintedSurface, borderColor: colors.border }

  return (
    <View style={[styles.column, colorStyle]}>
      {channels.slice(startIndex, stopIndex).map((channel, index) => (
        <ChannelCell
          key={channel.id}
          channel={channel}
          top={(startIndex + index) * rowHeight}
          height={rowHeight}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  column: { width: CHANNEL_COLUMN_WIDTH, borderRightWidth: 1 }
})
