import { useState } from 'react'

import { ConfirmDialog } from '#app/components/common/confirm-dialog.jsx'
import { FooterBar } from '#app/components/layout/footer-bar.jsx'
import { FooterButton } from '#app/components/layout/footer-button.jsx'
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
      <FooterButton
        color='error'
        icon='trash-can-outline'
        label={label}
        onPress={() => setIsConfirming(true)}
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
