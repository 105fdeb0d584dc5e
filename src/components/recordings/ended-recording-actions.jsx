import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useDispatch } from 'react-redux'

import { Button } from '#app/components/common/button.jsx'
import { FooterBar } from '#app/components/layout/footer-bar.jsx'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { useUpdateRecordingMutation } from '#app/store/recordings.js'
import { showToast } from '#app/store/toast.js'
import { DeleteRecordingDialog } from './delete-recording-dialog.jsx'

export function EndedRecordingActions ({ recording, onDeleted }) {
  const dispatch = useDispatch()
  const isOffline = useIsOffline()
  const [updateRecording, { isLoading: isUpdating }] = useUpdateRecordingMutation()
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false)

  async function toggleWatched () {
    const changes = { isWatched: !recording.isWatched, lastPositionSec: 0 }
    const { error } = await updateRecording({ recordingId: recording.id, changes })
    if (error) dispatch(showToast(error.message))
  }

  return (
    <FooterBar>
      {recording.status !== 'failed' && (
        <Button
          compact
          variant='text'
          icon={recording.isWatched ? 'undo' : 'check'}
          label={recording.isWatched ? 'Mark unwatched' : 'Mark watched'}
          loading={isUpdating}
          disabled={isOffline}
          onPress={toggleWatched}
          style={styles.button}
        />
      )}
      <Button
        compact
        variant='text'
        color='error'
        icon='trash-can-outline'
        label='Delete'
        disabled={isOffline}
        onPress={() => setIsDeleteDialogOpen(true)}
        style={styles.button}
      />
      {isDeleteDialogOpen && (
        <DeleteRecordingDialog
          recording={recording}
          onDeleted={onDeleted}
          onDismiss={() => setIsDeleteDialogOpen(false)}
        />
      )}
    </FooterBar>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 }
})
