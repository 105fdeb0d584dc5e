import { ConfirmDialog } from '#app/components/common/confirm-dialog.jsx'
import { formatCount } from '#app/formatting/numbers.js'

/** Asks before a keep policy deletes recordings. `prompt` comes from `useSaveSchedule`. */
export function ExpiryDialog ({ prompt: { question, close } }) {
  if (!question) return null

  const recordings = formatCount(question.recordingCount, 'recording')
  const effect = question.isExactCount ? `deletes ${recordings}` : `may delete up to ${recordings}`
  return (
    <ConfirmDialog
      visible
      destructive
      title='Delete recordings?'
      message={`This keep setting ${effect} of this schedule from the disk. That cannot be undone.`}
      confirmLabel='Save and delete'
      onConfirm={() => close(true)}
      onDismiss={() => close(false)}
    />
  )
}
