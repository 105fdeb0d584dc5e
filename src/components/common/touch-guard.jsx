import { StyleSheet, View } from 'react-native'

import { useDebouncedValue } from '#app/hooks/use-debounced-value.js'

const DOUBLE_TAP_TIMEOUT_MS = 300

/**
 * Covers its parent briefly after `contentKey` changes, so that the second tap of a double tap
 * does not press a control that the first tap has uncovered.
 */
export function TouchGuard ({ contentKey }) {
  const settledContentKey = useDebouncedValue(contentKey, DOUBLE_TAP_TIMEOUT_MS)

  if (settledContentKey === contentKey) return null
  return <View collapsable={false} style={styles.cover} />
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, zIndex: 1 }
})
