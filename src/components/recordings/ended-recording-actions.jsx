import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { FooterBar } from '#app/components/layout/footer-bar.jsx'
import { FooterButton } from '#app/components/layout/footer-button.jsx'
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
        <FooterButton
          icon={recording.isWatched ? 'undo' : 'check'}
          label={recording.isWatched ? 'Mark unwatched' : 'Mark watched'}
          loading={isUpdating}
          disabled={isOffline}
          onPress={toggleWatched}
        />
      )}
      <FooterButton
        color='error'
        icon='trash-can-outline'
        label='Delete'
        disabled={isOffline}
        onPress={() => setIsDeleteDialogOpen(true)}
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
