import { StyleSheet } from 'react-native'

import { Button } from '#app/components/common/button.jsx'
import { Dialog } from '#app/components/common/dialog.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { Text } from '#app/components/common/text.jsx'
import { CastButton } from '#app/components/media-centers/cast-button.jsx'

const SHARE_ADVICE = String.raw`Set the server to record to a share, such as \\nas\tv.`

/**
 * Explains that `filePath` is not on a network share, and offers `streamMedia` where there is one.
 * `target` is `phone` or `mediaCenter`.
 */
export function LocalPathDialog ({ filePath, target, streamMedia, onPlayOnPhone, onDismiss }) {
  const streamProps = { variant: 'primary', label: 'Stream from the server', style: styles.button }

  const actions = (
    <>
      {streamMedia && target === 'mediaCenter' && (
        <CastButton {...streamProps} resolveMedia={() => streamMedia} />
      )}
      {streamMedia && target === 'phone' && (
        <Button {...streamProps} icon='cellphone-play' onPress={() => onPlayOnPhone(streamMedia)} />
      )}
      <Button label='Close' onPress={onDismiss} style={styles.button} />
    </>
  )

  return (
    <Dialog
      visible
      title='File not shared'
      message='Server must use network-share paths'
      actions={actions}
      onDismiss={onDismiss}
    >
      <Text variant='metadata'>This recording is stored as {filePath}</Text>
      {!streamMedia && <InlineMessage severity='info' message={SHARE_ADVICE} />}
    </Dialog>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 }
})
