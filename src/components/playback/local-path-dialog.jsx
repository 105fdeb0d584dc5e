import { Button } from '#app/components/common/button.jsx'
import { Dialog } from '#app/components/common/dialog.jsx'
import { Text } from '#app/components/common/text.jsx'
import { CastButton } from '#app/components/media-centers/cast-button.jsx'

const STREAM_LABEL = 'Stream from the server'

/**
 * Explains that `filePath` is not on a network share, and offers `streamMedia` where there is one.
 * `target` is `phone` or `mediaCenter`.
 */
export function LocalPathDialog ({ filePath, target, streamMedia, onPlayOnPhone, onDismiss }) {
  return (
    <Dialog
      visible
      title='File not shared'
      message='Server must use network-share paths'
      actions={<Button variant='text' label='Close' onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <Text variant='metadata'>This recording is stored as {filePath}</Text>
      {streamMedia && target === 'mediaCenter' && (
        <CastButton variant='primary' label={STREAM_LABEL} resolveMedia={() => streamMedia} />
      )}
      {streamMedia && target === 'phone' && (
        <Button
          variant='primary'
          icon='cellphone-play'
          label={STREAM_LABEL}
          onPress={() => onPlayOnPhone(streamMedia)}
        />
      )}
    </Dialog>
  )
}
