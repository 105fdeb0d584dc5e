import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { SwitchRow } from '#app/components/common/switch-row.jsx'
import { CastButton } from '#app/components/media-centers/cast-button.jsx'
import { formatPosition } from '#app/formatting/durations.js'
import { paths } from '#app/navigation/paths.js'
import { getRecordingUrl } from '#app/playback/media-urls.js'
import { createRecordingMedia } from '#app/playback/recording-media.js'
import { selectActiveServer } from '#app/store/servers.js'
import { selectShareMappings } from '#app/store/share-mappings.js'
import { spacing } from '#app/styles/metrics.js'
import { LocalPathDialog } from './local-path-dialog.jsx'

export function PlayButtons ({ recording }) {
  const navigate = useNavigate()
  const shareMappings = useSelector(selectShareMappings)
  const prefersStreaming = useSelector((state) => selectActiveServer(state)?.prefersStreaming)
  const [shouldResume, setShouldResume] = useState(true)
  const [blockedTarget, setBlockedTarget] = useState(null)

  const url = getRecordingUrl(recording, { shareMappings, prefersStreaming })
  const streamMedia = recording.httpUrl &&
    createRecordingMedia(recording, { url: recording.httpUrl, shouldResume })

  function resolveMedia (target) {
    if (url) return createRecordingMedia(recording, { url, shouldResume })
    setBlockedTarget(target)
    return null
  }

  function openPlayer (media) {
    if (!media) return
    setBlockedTarget(null)
    navigate(paths.playerHandoff, { state: { media } })
  }

  return (
    <View style={styles.buttons}>
      <CastButton
        variant='primary'
        label='Play on media center'
        resolveMedia={() => resolveMedia('mediaCenter')}
      />
      <Button
        icon='cellphone-play'
        label='Play on phone'
        onPress={() => openPlayer(resolveMedia('phone'))}
      />
      {recording.lastPositionSec > 0 && (
        <SwitchRow
          label={`Resume from ${formatPosition(recording.lastPositionSec)}`}
          value={shouldResume}
          onValueChange={setShouldResume}
        />
      )}
      {blockedTarget && (
        <LocalPathDialog
          filePath={recording.filePath}
          target={blockedTarget}
          streamMedia={streamMedia}
          onPlayOnPhone={openPlayer}
          onDismiss={() => setBlockedTarget(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm }
})
