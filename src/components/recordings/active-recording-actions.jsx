import { useState } from 'react'

import { FooterBar } from '#app/components/layout/footer-bar.jsx'
import { FooterButton } from '#app/components/layout/footer-button.jsx'
import { useCapabilities } from '#app/hooks/use-capabilities.js'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { ExtendRecordingButton } from './extend-recording-button.jsx'
import { StopRecordingDialog } from './stop-recording-dialog.jsx'

/** An active recording cannot be deleted, so its actions are Extend and Stop. */
export function ActiveRecordingActions ({ recording }) {
  const { canExtendRecording } = useCapabilities()
  const isOffline = useIsOffline()
  const [isStopDialogOpen, setIsStopDialogOpen] = useState(false)

  return (
    <FooterBar>
      {canExtendRecording && <ExtendRecordingButton recording={recording} />}
      <FooterButton
        color='error'
        icon='stop'
        label='Stop recording'
        disabled={isOffline}
        onPress={() => setIsStopDialogOpen(true)}
      />
      {isStopDialogOpen && (
        <StopRecordingDialog recording={recording} onDismiss={() => setIsStopDialogOpen(false)} />
      )}
    </FooterBar>
  )
}
