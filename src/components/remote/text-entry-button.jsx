import { useState } from 'react'
import { useSelector } from 'react-redux'

import { WINDOW_IDS } from '#app/api/kodi/window-ids.js'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { selectIsKodiConnected, selectKodiStatus } from '#app/store/kodi.js'
import { TextEntryDialog } from './text-entry-dialog.jsx'

/** Takes the primary color while Kodi shows its keyboard. */
export function TextEntryButton () {
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const isConnected = useSelector(selectIsKodiConnected)
  const isKeyboardOpen = useSelector(
    (state) => selectKodiStatus(state)?.windowId === WINDOW_IDS.keyboard
  )

  return (
    <>
      <IconButton
        icon={isKeyboardOpen ? 'keyboard' : 'keyboard-outline'}
        color={isKeyboardOpen ? 'primary' : undefined}
        label='Type on the TV'
        disabled={!isConnected}
        onPress={() => setIsDialogOpen(true)}
      />
      <TextEntryDialog
        visible={isDialogOpen}
        isKeyboardOpen={isKeyboardOpen}
        onDismiss={() => setIsDialogOpen(false)}
      />
    </>
  )
}
