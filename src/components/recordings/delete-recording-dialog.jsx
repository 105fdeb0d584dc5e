import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { ConfirmDialog } from '#app/components/common/confirm-dialog.jsx'
import { SwitchRow } from '#app/components/common/switch-row.jsx'
import { formatBytes } from '#app/formatting/numbers.js'
import { formatRecordingName } from '#app/recordings/labels.js'
import { useDeleteRecordingMutation } from '#app/store/recordings.js'
import { showToast } from '#app/store/toast.js'

export function DeleteRecordingDialog ({ recording, onDeleted, onDismiss }) {
  const dispatch = useDispatch()
  const [deleteRecording, deletion] = useDeleteRecordingMutation()
  const [alsoDeleteFile, setAlsoDeleteFile] = useState(false)
  const { id: recordingId, fileSizeBytes } = recording
  const freedSpace = fileSizeBytes ? `Frees ${formatBytes(fileSizeBytes)}. ` : ''

  async function handleConfirm () {
    const { error } = await deleteRecording({ recordingId, alsoDeleteFile })
    if (error) return
    dispatch(showToast(alsoDeleteFile ? 'Recording and file deleted' : 'Recording removed'))
    onDeleted()
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title='Delete recording?'
      message={`${formatRecordingName(recording)} will be removed from your recordings.`}
      confirmLabel='Delete'
      loading={deletion.isLoading}
      errorMessage={deletion.error?.message}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    >
      <SwitchRow
        label='Also delete file'
        description={`${freedSpace}Cannot be undone.`}
        value={alsoDeleteFile}
        onValueChange={setAlsoDeleteFile}
      />
    </ConfirmDialog>
  )
}
