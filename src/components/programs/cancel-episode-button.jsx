import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { Button } from '#app/components/common/button.jsx'
import { ConfirmDialog } from '#app/components/common/confirm-dialog.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { useAsyncAction } from '#app/hooks/use-async-action.js'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { useCancelProgramMutation } from '#app/store/schedules.js'
import { showToast } from '#app/store/toast.js'

/** Asks first only when `isRecording`, because an undo cannot bring back the missed minutes. */
export function CancelEpisodeButton ({ programId, isRecording }) {
  const dispatch = useDispatch()
  const isOffline = useIsOffline()
  const [cancelProgram] = useCancelProgramMutation()
  const [isConfirming, setIsConfirming] = useState(false)

  const cancellation = useAsyncAction(async () => {
    setIsConfirming(false)
    await cancelProgram({ programId }).unwrap()
    dispatch(showToast('Episode cancelled'))
  })

  return (
    <>
      <Button
        label='Cancel this episode'
        disabled={isOffline}
        loading={cancellation.isPending}
        onPress={() => isRecording ? setIsConfirming(true) : cancellation.run()}
      />
      <InlineMessage message={cancellation.error?.message} />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title='Stop recording?'
        message='This episode is recording now. What was recorded so far is kept.'
        cancelLabel='Keep recording'
        confirmLabel='Stop'
        onConfirm={() => cancellation.run()}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  )
}
