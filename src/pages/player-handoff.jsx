import { useEffect, useEffectEvent } from 'react'
import { useDispatch } from 'react-redux'
import { useLocation } from 'react-router-native'

import { removeCredentials } from '#app/api/kodi/remove-credentials.js'
import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { Page } from '#app/components/layout/page.jsx'
import { useAsyncAction } from '#app/hooks/use-async-action.js'
import { useGoBack } from '#app/hooks/use-go-back.js'
import { describePlayerError } from '#app/playback/player-errors.js'
import { encodeForPlayer } from '#app/playback/share-urls.js'
import { playOnPhone } from '#app/store/playback.js'

/** Opens `location.state.media` in an external player and closes when that player returns. */
export function PlayerHandoffPage () {
  const { media } = useLocation().state
  const dispatch = useDispatch()
  const goBack = useGoBack()

  const playback = useAsyncAction(async () => {
    await dispatch(playOnPhone(media))
    goBack()
  })
  const startPlayback = useEffectEvent(() => { playback.run() })
  useEffect(() => startPlayback(), [])

  return (
    <Page title='Play on phone' hasConnectionBanner={false}>
      <EmptyState
        icon='cellphone-play'
        details={{ title: 'Address', text: removeCredentials(encodeForPlayer(media.url)) }}
        {...describeHandoff(media, playback.error)}
      >
        {playback.error && (
          <Button variant='primary' label='Try again' onPress={() => playback.run()} />
        )}
      </EmptyState>
    </Page>
  )
}

function describeHandoff (media, error) {
  if (error) return describePlayerError(error)
  return { title: 'Opening player', message: `${media.title} plays in your video player.` }
}
