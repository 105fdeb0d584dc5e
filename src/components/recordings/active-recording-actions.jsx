import { useState } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '#app/components/common/button.jsx'
import { FooterBar } from '#app/components/layout/footer-bar.jsx'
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
      {canExtendRecording && <ExtendRecordingButton recording={recording} style={styles.button} />}
      <Button
        compact
        variant='text'
        color='error'
        icon='stop'
        label='Stop recording'
        disabled={isOffline}
        onPress={() => setIsStopDialogOpen(true)}
        style={styles.button}
      />
      {isStopDialogOpen && (
        <StopRecordingDialog recording={recording} onDismiss={() => setIsStopDialogOpen(false)} />
      )}
    </FooterBar>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 }
})
