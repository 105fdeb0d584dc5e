import { ScrollView, StyleSheet, View } from 'react-native'

import { spacing } from '#app/styles/metrics.js'
import { Icon } from './icon.jsx'
import { LivePanel } from './live-panel.jsx'
import { Text } from './text.jsx'

/** Fills a page that has nothing else to show. `children` are the buttons. */
export function EmptyState ({ icon, title, message, refreshControl, children }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      <LivePanel bordered style={styles.panel}>
        <Icon name={icon} size={40} color='text' />
      </LivePanel>
      <Text role='heading' variant='title' style={styles.text}>{title}</Text>
      {Boolean(message) && <Text variant='secondary' style={styles.text}>{message}</Text>}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl
  },
  panel: {
    width: 128,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg
  },
  text: { width: '100%', maxWidth: 336, textAlign: 'center' },
  actions: { gap: spacing.sm, marginTop: spacing.lg }
})
