import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '#app/components/common/button.jsx'
import { ConfirmDialog } from '#app/components/common/confirm-dialog.jsx'
import { FooterBar } from '#app/components/layout/footer-bar.jsx'
import { useAsyncAction } from '#app/hooks/use-async-action.js'

/** The footer of an editor: a button that calls the async `onDelete` after a confirmation. */
export function DeleteFooter ({ label, message, onDelete }) {
  const [isConfirming, setIsConfirming] = useState(false)
  const deletion = useAsyncAction(onDelete)

  function closeDialog () {
    setIsConfirming(false)
    deletion.reset()
  }

  return (
    <FooterBar>
      <Button
        variant='text'
        color='error'
        icon='trash-can-outline'
        label={label}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={`${label}?`}
        message={message}
        confirmLabel='Delete'
        loading={deletion.isPending}
        errorMessage={deletion.error?.message}
        onConfirm={() => deletion.run()}
        onDismiss={closeDialog}
      />
    </FooterBar>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 }
})
