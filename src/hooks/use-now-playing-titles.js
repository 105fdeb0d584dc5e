import { useSelector } from 'react-redux'

import { formatEpisodeLabel } from '#app/formatting/labels.js'
import { selectPlayingCast, selectPlayingRecording } from '#app/store/kodi-now-playing.js'
import { selectKodiPlayer } from '#app/store/kodi.js'

/** Returns the `title` and optional `subtitle` of what the current media center plays. */
export function useNowPlayingTitles () {
  const cast = useSelector(selectPlayingCast)
  const recording = useSelector(selectPlayingRecording)
  const label = useSelector((state) => selectKodiPlayer(state)?.label)

  if (cast) return { title: cast.title, subtitle: cast.subtitle }
  if (recording) return { title: recording.title, subtitle: formatEpisodeLabel(recording) }
  return { title: label }
}
