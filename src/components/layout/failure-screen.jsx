import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { EmptyState } from '#app/components/common/empty-state.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'

/** Replaces the whole app after `error`. `children` are the buttons that recover from it. */
export function FailureScreen ({ title, message, error, children }) {
  return (
    <SafeAreaView role='main' edges={['bottom']} style={styles.screen}>
      <EmptyState icon='television-classic-off' title={title} message={message}>
        {children}
      </EmptyState>
      <Section title='Details' gap={spacing.sm} style={styles.details}>
        <Text selectable variant='secondary' numberOfLines={4}>{error.message}</Text>
      </Section>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  details: { marginHorizontal: PAGE_MARGIN, marginBottom: PAGE_MARGIN }
})
