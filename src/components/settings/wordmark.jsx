import { StyleSheet, View } from 'react-native'

import { LiveDot } from '#app/components/common/live-dot.jsx'
import { LivePanel } from '#app/components/common/live-panel.jsx'
import { Text } from '#app/components/common/text.jsx'
import { spacing } from '#app/styles/metrics.js'

export function Wordmark () {
  return (
    <LivePanel bordered style={styles.panel}>
      <View style={styles.row}>
        <LiveDot size={14} />
        <Text role='heading' variant='title' allowFontScaling={false} style={styles.name}>
          Aircheck
        </Text>
      </View>
      <Text variant='secondary'>Your TV recordings, on your phone and on the big screen.</Text>
    </LivePanel>
  )
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xl
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { fontSize: 44, lineHeight: 54 }
})
