import { StyleSheet, View } from 'react-native'

import { spacing } from '#app/styles/metrics.js'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

const SEVERITIES = {
  error: { icon: 'alert-circle-outline', color: 'error', role: 'alert' },
  warning: { icon: 'alert-outline', color: 'warning', role: 'status' },
  success: { icon: 'check-circle-outline', color: 'success', role: 'status' },
  info: { icon: 'information-outline', color: 'secondaryText', role: 'status' }
}

/** A message with an icon, which screen readers announce. Renders nothing without `message`. */
export function InlineMessage ({ message, severity = 'error', style }) {
  if (!message) return null
  const { icon, color, role } = SEVERITIES[severity]

  return (
    <View accessible role={role} aria-live='polite' style={[styles.container, style]}>
      <View style={styles.icon}><Icon name={icon} size={16} color={color} /></View>
      <Text variant='secondary' color={color} style={styles.message}>{message}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: spacing.xxs },
  message: { flex: 1 }
})
