import { useEffect, useRef, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { useAsyncAction } from '#app/hooks/use-async-action.js'
import { useIsPageVisible } from '#app/hooks/use-is-page-visible.js'
import { paths } from '#app/navigation/paths.js'
import { castToMediaCenter } from '#app/store/kodi-cast.js'
import { selectMediaCenters } from '#app/store/media-centers.js'
import { showToast } from '#app/store/toast.js'
import { CastErrorDialog } from './cast-error-dialog.jsx'
import { CastTargetPicker } from './cast-target-picker.jsx'

/**
 * Plays what `resolveMedia()` returns on a media center and opens the remote.
 * `resolveMedia` returns the media of `castToMediaCenter`, or null to cancel.
 * `castMedia` replaces `castToMediaCenter` with a thunk creator of the same signature.
 */
export function CastButton ({
  label, resolveMedia, castMedia = castToMediaCenter, ...buttonProps
}) {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const mediaCenters = useSelector(selectMediaCenters)
  const isOnScreenRef = useIsOnScreenRef()
  const [mediaAwaitingTarget, setMediaAwaitingTarget] = useState(null)
  const [target, setTarget] = useState(null)

  const casting = useAsyncAction(async (mediaCenter, media) => {
    setTarget(mediaCenter)
    try {
      await dispatch(castMedia(mediaCenter, media))
      if (isOnScreenRef.current) navigate(paths.remote)
    } catch (error) {
      if (isOnScreenRef.current) throw error
      dispatch(showToast(error.message))
    }
  })

  function handlePress () {
    const media = resolveMedia()
    if (!media) return
    if (mediaCenters.length === 1) {
      casting.run(mediaCenters[0], media)
    } else {
      setMediaAwaitingTarget(media)
    }
  }

  return (
    <>
      <Button
        icon='cast'
        label={casting.isPending ? `Starting on ${target.name}` : label}
        loading={casting.isPending}
        onPress={handlePress}
        {...buttonProps}
      />
      {mediaAwaitingTarget && (
        <CastTargetPicker
          mediaCenters={mediaCenters}
          onSelect={(mediaCenter) => casting.run(mediaCenter, mediaAwaitingTarget)}
          onDismiss={() => setMediaAwaitingTarget(null)}
        />
      )}
      {casting.error && (
        <CastErrorDialog
          error={casting.error}
          mediaCenter={target}
          onDismiss={() => casting.reset()}
        />
      )}
    </>
  )
}

/** A cast can take many seconds, during which the user may leave the page. */
function useIsOnScreenRef () {
  const isPageVisible = useIsPageVisible()
  const isOnScreenRef = useRef(false)

  useEffect(() => {
    isOnScreenRef.current = isPageVisible
    return () => {
      isOnScreenRef.current = false
    }
  }, [isPageVisible])

  return isOnScreenRef
}
