import { StyleSheet } from 'react-native'

import { Button } from '#app/components/common/button.jsx'
import { spacing } from '#app/styles/metrics.js'

/** A button that shares the width of a `FooterBar` with its siblings. */
export function FooterButton (buttonProps) {
  return <Button variant='text' style={styles.button} {...buttonProps} />
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md }
})
