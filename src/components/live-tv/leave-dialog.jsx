import { useDispatch, useSelector } from 'react-redux'

import { Button } from '#app/components/common/button.jsx'
import { ConfirmDialog } from '#app/components/common/confirm-dialog.jsx'
import { Dialog } from '#app/components/common/dialog.jsx'
import { selectCastTarget, selectIsStreamPlaying } from '#app/store/live-playback.js'
import { stopLiveSession } from '#app/store/live-session.js'

const TITLE = 'Stop live TV?'

export function LeaveDialog ({ channelName, onLeave, onStay }) {
  const dispatch = useDispatch()
  const isPlaying = useSelector(selectIsStreamPlaying)
  const castTarget = useSelector(selectCastTarget)

  function stopAndLeave () {
    onLeave()
    dispatch(stopLiveSession())
  }

  if (!isPlaying) {
    return (
      <ConfirmDialog
        visible
        title={TITLE}
        message={`${channelName} is using a tuner. Stopping frees it for other viewers.`}
        cancelLabel='Stay'
        confirmLabel='Stop'
        onConfirm={stopAndLeave}
        onDismiss={onStay}
      />
    )
  }

  const playback = castTarget ? `is playing on ${castTarget.name}` : 'was opened in your player'
  const actions = (
    <>
      <Button label='Stop' onPress={stopAndLeave} />
      <Button variant='primary' label='Keep playing' onPress={onLeave} />
    </>
  )

  return (
    <Dialog
      visible
      title={TITLE}
      message={`${channelName} ${playback}. Stopping ends it there and frees the tuner.`}
      actions={actions}
      onDismiss={onStay}
    />
  )
}
