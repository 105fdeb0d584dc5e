import { useState } from 'react'

import { Button } from '#app/components/common/button.jsx'
import { ConfirmDialog } from '#app/components/common/confirm-dialog.jsx'
import { useAsyncAction } from '#app/hooks/use-async-action.js'
import { DEFAULT_SETTINGS, writeSettings } from '#app/storage/settings.js'
import { FailureScreen } from './failure-screen.jsx'

/** Shown when the saved settings cannot be read. They are overwritten only on confirmation. */
export function StartupFailure ({ error, keyValueStorage, onRetry }) {
  const [isConfirmingReset, setIsConfirmingReset] = useState(false)

  const resetSettings = useAsyncAction(async () => {
    await writeSettings(keyValueStorage, DEFAULT_SETTINGS)
    await onRetry()
  })

  return (
    <FailureScreen
      title='Could not start'
      message='Aircheck could not read its settings on this phone.'
      error={error}
    >
      <Button variant='primary' label='Try again' onPress={onRetry} />
      <Button variant='text' label='Reset settings' onPress={() => setIsConfirmingReset(true)} />
      <ConfirmDialog
        destructive
        visible={isConfirmingReset}
        title='Reset settings?'
        message='You will add your servers and media centers again. Recordings and schedules stay.'
        confirmLabel='Reset'
        loading={resetSettings.isPending}
        errorMessage={resetSettings.error?.message}
        onConfirm={() => resetSettings.run()}
        onDismiss={() => setIsConfirmingReset(false)}
      />
    </FailureScreen>
  )
}
