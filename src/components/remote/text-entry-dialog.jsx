import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { ConfirmDialog } from '#app/components/common/confirm-dialog.jsx'
import { TextInput } from '#app/components/common/text-input.jsx'
import { useAsyncAction } from '#app/hooks/use-async-action.js'
import { callKodi } from '#app/store/kodi-commands.js'

/** Keeps unsent text while hidden, because the remote may be needed to open the TV's text field. */
export function TextEntryDialog ({ visible, isKeyboardOpen, onDismiss }) {
  const dispatch = useDispatch()
  const [text, setText] = useState('')

  const sending = useAsyncAction(async () => {
    await dispatch(callKodi((client) => client.sendText(text)))
    // Kodi also answers "OK" when no field has received the text.
    if (isKeyboardOpen) setText('')
    onDismiss()
  })

  function closeDialog () {
    sending.reset()
    onDismiss()
  }

  return (
    <ConfirmDialog
      visible={visible}
      title='Type on the TV'
      message={isKeyboardOpen ? 'Kodi is waiting for text.' : 'Open a text field in Kodi first.'}
      confirmLabel='Send'
      loading={sending.isPending}
      errorMessage={sending.error?.message}
      onConfirm={() => sending.run()}
      onDismiss={closeDialog}
    >
      <TextInput
        autoFocus
        aria-label='Text to send'
        placeholder='Text to send'
        autoCapitalize='none'
        enterKeyHint='send'
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => sending.run()}
      />
    </ConfirmDialog>
  )
}
