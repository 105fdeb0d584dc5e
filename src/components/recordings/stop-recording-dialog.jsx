import { useDispatch } from 'react-redux'

import { ConfirmDialog } from '#app/components/common/confirm-dialog.jsx'
import { formatRecordingName } from '#app/recordings/labels.js'
import { useStopRecordingMutation } from '#app/store/active-recordings.js'
import { showToast } from '#app/store/toast.js'

export function StopRecordingDialog ({ recording, onDismiss }) {
  const dispatch = useDispatch()
  const [stopRecording, stopRequest] = useStopRecordingMutation()

  async function handleConfirm () {
    const { error } = await stopRecording({ recordingId: recording.id })
    if (error) return
    dispatch(showToast('Recording stopped'))
    onDismiss()
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title='Stop recording?'
      message={`${formatRecordingName(recording)} ends here. What was recorded so far is kept.`}
      cancelLabel='Keep recording'
      confirmLabel='Stop'
      loading={stopRequest.isLoading}
      errorMessage={stopRequest.error?.message}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  )
}
