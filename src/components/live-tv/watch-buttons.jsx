import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { Button } from '#app/components/common/button.jsx'
import { ConfirmDialog } from '#app/components/common/confirm-dialog.jsx'
import { CastButton } from '#app/components/media-centers/cast-button.jsx'
import { useAsyncAction } from '#app/hooks/use-async-action.js'
import { describePlayerError } from '#app/playback/player-errors.js'
import { watchOnMediaCenter, watchOnPhone } from '#app/store/live-playback.js'
import { spacing } from '#app/styles/metrics.js'

/** Hands `url` to the phone's player or to a media center. Disabled until there is a `url`. */
export function WatchButtons ({ url, channelName }) {
  const dispatch = useDispatch()
  // A player keeps its title while the programs change, so the title names only the channel.
  const media = { url, title: channelName, subtitle: 'Live TV' }
  const phonePlayback = useAsyncAction(() => dispatch(watchOnPhone(media)))

  return (
    <View style={styles.buttons}>
      <Button
        variant='primary'
        icon='cellphone-play'
        label='Watch on phone'
        disabled={!url}
        loading={phonePlayback.isPending}
        onPress={() => phonePlayback.run()}
      />
      <CastButton
        label='Send to media center'
        disabled={!url}
        resolveMedia={() => media}
        castMedia={watchOnMediaCenter}
      />
      {phonePlayback.error && (
        <ConfirmDialog
          visible
          {...describePlayerError(phonePlayback.error)}
          cancelLabel='Close'
          confirmLabel='Try again'
          onConfirm={() => phonePlayback.run()}
          onDismiss={() => phonePlayback.reset()}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm }
})
