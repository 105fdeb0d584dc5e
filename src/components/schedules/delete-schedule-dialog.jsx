import { useDispatch } from 'react-redux'

import { ConfirmDialog } from '#app/components/common/confirm-dialog.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { useAsyncAction } from '#app/hooks/use-async-action.js'
import { useServerQuery } from '#app/hooks/use-server-query.js'
import { listUpcomingRecordings, useDeleteScheduleMutation } from '#app/store/schedules.js'
import { showToast } from '#app/store/toast.js'

export function DeleteScheduleDialog ({ schedule, onDeleted, onDismiss }) {
  const dispatch = useDispatch()
  const [deleteSchedule] = useDeleteScheduleMutation()
  const { data: airings = [] } = useServerQuery(listUpcomingRecordings)
  const isRecording = airings.some(({ scheduleId, status }) =>
    scheduleId === schedule.id && status === 'recording'
  )

  const deletion = useAsyncAction(async () => {
    await deleteSchedule({ scheduleId: schedule.id }).unwrap()
    dispatch(showToast('Schedule deleted'))
    onDeleted()
  })

  return (
    <ConfirmDialog
      visible
      destructive
      title='Delete schedule?'
      message={`${schedule.name} will no longer be recorded. Its recordings are kept.`}
      confirmLabel='Delete'
      loading={deletion.isPending}
      errorMessage={deletion.error?.message}
      onConfirm={() => deletion.run()}
      onDismiss={onDismiss}
    >
      {isRecording && (
        <InlineMessage severity='warning' message='The recording in progress will stop.' />
      )}
    </ConfirmDialog>
  )
}
