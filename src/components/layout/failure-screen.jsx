import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { EmptyState } from '#app/components/common/empty-state.jsx'

/** Replaces the whole app after `error`. `children` are the buttons that recover from it. */
export function FailureScreen ({ title, message, error, children }) {
  const details = { title: 'Details', text: error.message }

  return (
    <SafeAreaView role='main' edges={['bottom']} style={styles.screen}>
      <EmptyState icon='television-classic-off' title={title} message={message} details={details}>
        {children}
      </EmptyState>
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 }
})
