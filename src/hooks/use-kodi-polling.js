import { useEffect } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import {
  selectCastRecordingId, selectPlayingCast, selectPlayingFile
} from '#app/store/kodi-now-playing.js'
import { startKodiPolling } from '#app/store/kodi-polling.js'
import { selectCurrentMediaCenter, selectKodiConnectionId } from '#app/store/kodi.js'
import { selectIsKeepingCastAlive } from '#app/store/live-playback.js'
import { getRecording, listRecordings } from '#app/store/recordings.js'
import { selectActiveServerId } from '#app/store/servers.js'
import { useIsAppActive } from './use-is-app-active.js'

/**
 * Polls the current media center while the app is in the foreground, and loads the server data
 * that identifies the recording it plays. In the background it polls only during a live cast that
 * this phone keeps alive, because that keep-alive must end when the TV stops.
 */
export function useKodiPolling () {
  const dispatch = useDispatch()
  const isAppActive = useIsAppActive()
  const hasMediaCenter = useSelector((state) => selectCurrentMediaCenter(state) !== undefined)
  const isKeepingCastAlive = useSelector(selectIsKeepingCastAlive)
  const shouldPoll = hasMediaCenter && (isAppActive || isKeepingCastAlive)
  const connectionId = useSelector(selectKodiConnectionId)
  const recordingId = useSelector(selectCastRecordingId)
  const needsRecordingList = useSelector(selectNeedsRecordingList)

  getRecording.useQuerySubscription({ recordingId }, { skip: !recordingId })
  listRecordings.useQuerySubscription(undefined, { skip: !needsRecordingList })

  useEffect(() => {
    if (shouldPoll) return dispatch(startKodiPolling())
  }, [dispatch, shouldPoll, connectionId])
}

function selectNeedsRecordingList (state) {
  const hasServer = selectActiveServerId(state) !== undefined
  return hasServer && selectPlayingFile(state) !== undefined && !selectPlayingCast(state)
}
