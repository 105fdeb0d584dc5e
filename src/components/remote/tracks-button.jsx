import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { IconButton } from '#app/components/common/icon-button.jsx'
import { callKodi } from '#app/store/kodi-commands.js'
import { selectKodiPlayer } from '#app/store/kodi.js'
import { showToast } from '#app/store/toast.js'
import { TracksSheet } from './tracks-sheet.jsx'

/** Requests the tracks on a press, which keeps them out of the poll. */
export function TracksButton () {
  const dispatch = useDispatch()
  const playerId = useSelector((state) => selectKodiPlayer(state)?.id)
  const [tracks, setTracks] = useState(null)

  const hasPlayer = playerId !== undefined
  if (tracks && !hasPlayer) setTracks(null)

  async function openSheet () {
    try {
      setTracks(await dispatch(callKodi((client) => client.listTracks(playerId))))
    } catch (error) {
      dispatch(showToast(error.message))
    }
  }

  return (
    <>
      <IconButton
        icon='subtitles-outline'
        label='Subtitles and audio'
        disabled={!hasPlayer}
        onPress={openSheet}
      />
      {tracks && (
        <TracksSheet playerId={playerId} tracks={tracks} onDismiss={() => setTracks(null)} />
      )}
    </>
  )
}
