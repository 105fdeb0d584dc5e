import { createSelector } from '@reduxjs/toolkit'

import { removeCredentials } from '#app/api/kodi/remove-credentials.js'
import { mapUncPath } from '#app/playback/share-urls.js'
import { selectCurrentMediaCenter, selectKodiPlayer } from './kodi.js'
import { getRecording, listRecordings } from './recordings.js'
import { selectActiveServerId } from './servers.js'
import { selectShareMappings } from './share-mappings.js'

// Kodi knows only the file name of what it plays, so these selectors identify it by its address.

export const selectPlayingFile = (state) => selectKodiPlayer(state)?.file

/** Selects this phone's last cast to the current media center, while that is what plays. */
export function selectPlayingCast (state) {
  const lastCast = selectCurrentMediaCenter(state)?.lastCast
  return lastCast?.file === selectPlayingFile(state) ? lastCast : undefined
}

/** Selects the id of the playing cast's recording, if it belongs to the active server. */
export function selectCastRecordingId (state) {
  const cast = selectPlayingCast(state)
  return cast?.serverId === selectActiveServerId(state) ? cast?.recordingId : undefined
}

const selectRecordingList = listRecordings.select()

const selectListedRecording = createSelector(
  [selectPlayingFile, (state) => selectRecordingList(state).data, selectShareMappings],
  (file, recordings, shareMappings) => {
    if (!file) return undefined
    return recordings?.find(({ httpUrl, filePath }) =>
      httpUrl === file || removeCredentials(mapUncPath(filePath, shareMappings) ?? '') === file
    )
  }
)

/** Selects the recording that plays, whether this phone, another phone or the TV started it. */
export function selectPlayingRecording (state) {
  const recordingId = selectCastRecordingId(state)
  // The list holds only ended recordings, and a cast can be of one that is still growing.
  if (recordingId) return getRecording.select({ recordingId })(state).data
  return selectListedRecording(state)
}
