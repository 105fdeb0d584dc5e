import { StyleSheet, View } from 'react-native'

import { spacing } from '#app/styles/metrics.js'
import { LiveDot } from './live-dot.jsx'
import { Text } from './text.jsx'

/** The first line of a `LivePanel`. */
export function LiveHeading ({ title, hasDot = true, trailing }) {
  return (
    <View style={styles.heading}>
      {hasDot && <LiveDot />}
      <Text role='heading' variant='liveLabel' numberOfLines={2} style={styles.title}>{title}</Text>
      {trailing}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 }
})
