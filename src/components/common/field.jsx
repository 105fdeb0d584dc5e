import { StyleSheet, View } from 'react-native'

import { spacing } from '#app/styles/metrics.js'
import { InlineMessage } from './inline-message.jsx'
import { Text } from './text.jsx'

/** Puts `label` above a form control and `errorMessage` below it. The control names itself. */
export function Field ({ label, errorMessage, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      <Text aria-hidden variant='label'>{label}</Text>
      {children}
      <InlineMessage message={errorMessage} />
      {Boolean(hint) && !errorMessage && <Text variant='metadata'>{hint}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs }
})
