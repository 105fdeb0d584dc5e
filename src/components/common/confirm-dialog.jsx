import { StyleSheet } from 'react-native'

import { spacing } from '#app/styles/metrics.js'
import { Button } from './button.jsx'
import { Dialog } from './dialog.jsx'
import { InlineMessage } from './inline-message.jsx'

/** Asks before an action. `errorMessage` reports a failed attempt and keeps the dialog usable. */
export function ConfirmDialog ({
  confirmLabel, cancelLabel = 'Cancel', destructive, loading, errorMessage, onConfirm, onDismiss,
  children, ...dialogProps
}) {
  const actions = (
    <>
      <Button variant='text' label={cancelLabel} onPress={onDismiss} style={styles.cancelButton} />
      <Button
        variant={destructive ? 'danger' : 'primary'}
        label={confirmLabel}
        loading={loading}
        onPress={onConfirm}
      />
    </>
  )

  return (
    <Dialog actions={actions} onDismiss={onDismiss} {...dialogProps}>
      {children}
      <InlineMessage message={errorMessage} />
    </Dialog>
  )
}

const styles = StyleSheet.create({
  cancelButton: { paddingHorizontal: spacing.md }
})
