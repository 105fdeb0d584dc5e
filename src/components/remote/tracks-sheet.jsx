import { ScrollView } from 'react-native'

import { Sheet } from '#app/components/common/sheet.jsx'
import { formatTrackLabel } from '#app/formatting/tracks.js'
import { useKodiCommand } from '#app/hooks/use-kodi-command.js'
import { TrackGroup } from './track-group.jsx'

/** `tracks` is the result of the Kodi client's `listTracks`. */
export function TracksSheet ({ playerId, tracks, onDismiss }) {
  const sendCommand = useKodiCommand()
  const { audioTracks, audioIndex, subtitleTracks, subtitleIndex } = tracks
  const subtitlesOffOption = {
    index: null,
    label: 'Off',
    description: subtitleTracks.length === 0 ? 'This video has no subtitles' : undefined
  }

  function selectSubtitleTrack (index) {
    onDismiss()
    sendCommand((client) => client.setSubtitleTrack({ playerId, index }))
  }

  function selectAudioTrack (index) {
    onDismiss()
    sendCommand((client) => client.setAudioTrack({ playerId, index }))
  }

  return (
    <Sheet visible title='Subtitles and audio' onDismiss={onDismiss}>
      <ScrollView>
        <TrackGroup
          title='Subtitles'
          options={[subtitlesOffOption, ...subtitleTracks.map(createOption)]}
          selectedIndex={subtitleIndex}
          onSelect={selectSubtitleTrack}
        />
        {audioTracks.length > 0 && (
          <TrackGroup
            title='Audio'
            options={audioTracks.map(createOption)}
            selectedIndex={audioIndex}
            onSelect={selectAudioTrack}
          />
        )}
      </ScrollView>
    </Sheet>
  )
}

function createOption (track) {
  return { index: track.index, label: formatTrackLabel(track), description: track.name }
}
