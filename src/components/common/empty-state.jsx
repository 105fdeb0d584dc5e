import { ScrollView, StyleSheet, View } from 'react-native'

import { useIsLandscape } from '#app/hooks/use-is-landscape.js'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'
import { Icon } from './icon.jsx'
import { LivePanel } from './live-panel.jsx'
import { Section } from './section.jsx'
import { Text } from './text.jsx'

/**
 * Fills a page that has nothing else to show. `children` are the buttons; `details` is
 * `{ title, text }` for a section at the bottom. Landscape has no room for the icon.
 */
export function EmptyState ({ icon, title, message, details, refreshControl, children }) {
  const isLandscape = useIsLandscape()

  return (
    <ScrollView
      keyboardShouldPersistTaps='handled'
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    >
      <View style={styles.summary}>
        {!isLandscape && (
          <LivePanel bordered style={styles.panel}>
            <Icon name={icon} size={40} color='text' />
          </LivePanel>
        )}
        <Text role='heading' variant='title' style={styles.text}>{title}</Text>
        {Boolean(message) && <Text variant='secondary' style={styles.text}>{message}</Text>}
        <View style={styles.actions}>{children}</View>
      </View>
      {details && (
        <Section title={details.title} gap={spacing.sm} style={styles.details}>
          <Text selectable variant='secondary'>{details.text}</Text>
        </Section>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  summary: {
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
  actions: { gap: spacing.sm, marginTop: spacing.lg },
  details: { marginHorizontal: PAGE_MARGIN, marginBottom: PAGE_MARGIN }
})
