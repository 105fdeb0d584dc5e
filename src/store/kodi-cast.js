import { createKodiClient } from '#app/api/kodi/client.js'
import { getClient } from './clients.js'
import { connectMediaCenter, storeKodiStatus } from './kodi.js'
import { saveMediaCenterDetails } from './media-centers.js'
import { countUsage } from './preferences.js'
import { selectActiveServerId } from './servers.js'
import { showToast } from './toast.js'

/**
 * Plays `media` on `mediaCenter` and points the remote at it. Rejects with an `ApiError` when
 * playback does not start.
 * @param {import('#app/storage/settings.js').MediaCenterHost} mediaCenter
 * @param {import('#app/playback/recording-media.js').Media} media
 */
export function castToMediaCenter (mediaCenter, { url, title, subtitle, positionSec, recording }) {
  return async (dispatch, getState) => {
    const serverId = selectActiveServerId(getState())
    const client = await dispatch(getClient(mediaCenter, createKodiClient))
    const status = await client.castMedia({ url, positionSec })

    // Ending the connection saves the position of the previous cast, which needs its `lastCast`.
    dispatch(connectMediaCenter(mediaCenter.id))
    const { file, canSeek } = status.player
    const wasGrowing = recording?.status === 'recording'
    const lastCast = { file, title, subtitle, serverId, recordingId: recording?.id, wasGrowing }
    await dispatch(saveMediaCenterDetails(mediaCenter.id, { lastCast }))
    dispatch(storeKodiStatus(status))

    if (positionSec > 0 && !canSeek) dispatch(showToast('This stream plays only from its start'))
    await dispatch(countUsage('casts'))
  }
}
