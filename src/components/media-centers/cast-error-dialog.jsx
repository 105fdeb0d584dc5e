import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { Dialog } from '#app/components/common/dialog.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { Text } from '#app/components/common/text.jsx'
import { paths } from '#app/navigation/paths.js'

const ADVICE_BY_ERROR_CODE = {
  playback_failed: 'Check that the file exists and that Kodi can reach this address. ' +
    'For a share with a login, open it once in Kodi and save the password there.',
  unauthorized: 'Enter the login from Kodi’s Settings > Services > Control.',
  unexpected_response: 'Check the host and port of this media center.',
  unreachable: 'Check that Kodi is running and allows remote control via HTTP.',
  unsupported_version: 'Update Kodi on this media center.'
}

export function CastErrorDialog ({ error, mediaCenter, onDismiss }) {
  const navigate = useNavigate()

  function openSettings () {
    onDismiss()
    // The address of a file comes from the share mappings, which the Settings page lists.
    navigate(error.code === 'playback_failed' ? paths.settings : paths.mediaCenter(mediaCenter.id))
  }

  const actions = (
    <>
      <Button variant='text' label='Settings' onPress={openSettings} />
      <Button variant='primary' label='Close' onPress={onDismiss} />
    </>
  )

  return (
    <Dialog visible title='Not playing' actions={actions} onDismiss={onDismiss}>
      <InlineMessage message={error.message} />
      <Text variant='secondary'>{ADVICE_BY_ERROR_CODE[error.code]}</Text>
    </Dialog>
  )
}
