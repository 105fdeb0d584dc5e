import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { spacing } from '#app/styles/metrics.js'
import { Text } from './text.jsx'

const LABEL_WIDTH = 76

/** A labelled value in a `Section`. Renders nothing without a `value`. */
export function DetailRow ({ label, value, color = 'text' }) {
  const { fontScale } = useWindowDimensions()
  if (!value) return null

  return (
    <View style={styles.row}>
      <Text variant='label' style={[styles.label, { width: LABEL_WIDTH * fontScale }]}>
        {label}
      </Text>
      <Text selectable variant='secondary' color={color} style={styles.value}>{value}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  label: { paddingTop: spacing.xxs },
  // With a large font scale the value no longer fits beside the label and wraps below it.
  value: { flexGrow: 1, flexShrink: 1, flexBasis: 180, minWidth: 0 }
})
