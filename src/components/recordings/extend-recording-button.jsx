import { addMinutes } from 'date-fns'
import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { OptionSheet } from '#app/components/common/option-sheet.jsx'
import { FooterButton } from '#app/components/layout/footer-button.jsx'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { useExtendRecordingMutation } from '#app/store/active-recordings.js'
import { showToast } from '#app/store/toast.js'

const EXTENSION_MINUTES = [15, 30, 60]

export function ExtendRecordingButton ({ recording }) {
  const dispatch = useDispatch()
  const isOffline = useIsOffline()
  const { formatTime } = useTimeFormat()
  const [extendRecording, { isLoading }] = useExtendRecordingMutation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  const options = EXTENSION_MINUTES.map((minutes) => {
    const stop = addMinutes(recording.stop, minutes).toISOString()
    return { value: stop, label: `${minutes} minutes`, description: `Until ${formatTime(stop)}` }
  })

  async function extendUntil (stop) {
    const { error } = await extendRecording({ recordingId: recording.id, stop })
    dispatch(showToast(error ? error.message : `Recording until ${formatTime(stop)}`))
  }

  return (
    <>
      <FooterButton
        icon='clock-plus-outline'
        label='Extend'
        loading={isLoading}
        disabled={isOffline}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        title='Extend by'
        options={options}
        onSelect={extendUntil}
        onDismiss={() => setIsSheetOpen(false)}
      />
    </>
  )
}
