import { useEffect } from 'react'
import { useDispatch } from 'react-redux'
import { useLocation, useNavigate } from 'react-router-native'

import { paths } from '#app/navigation/paths.js'
import { tuneChannel } from '#app/store/live-session.js'

/** Tunes `location.state.channelId`, then clears it so that a return does not tune it again. */
export function useRequestedChannel () {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const channelId = useLocation().state?.channelId

  useEffect(() => {
    if (!channelId) return
    dispatch(tuneChannel(channelId))
    navigate(paths.liveTv, { replace: true })
  }, [channelId, dispatch, navigate])
}
