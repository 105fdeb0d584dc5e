import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

export function DescriptionSkeleton () {
  const { colors } = useTheme()
  const lineStyle = [styles.line, { backgroundColor: colors.divider }]

  return (
    <View accessible role='progressbar' aria-label='Loading the description'>
      <View style={lineStyle} />
      <View style={[lineStyle, styles.lastLine]} />
    </View>
  )
}

const styles = StyleSheet.create({
  line: { height: 10, marginVertical: 5 },
  lastLine: { width: '60%' }
})
