import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

export function NowLine ({ offset }) {
  const { colors } = useTheme()

  return (
    <View
      testID='guide-now-line'
      style={[styles.line, { left: offset, backgroundColor: colors.accent }]}
    />
  )
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, bottom: 0, width: 1, opacity: 0.7, pointerEvents: 'none' }
})
