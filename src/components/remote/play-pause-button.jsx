import { useSelector } from 'react-redux'

import { IconButton } from '#app/components/common/icon-button.jsx'
import { useKodiCommand } from '#app/hooks/use-kodi-command.js'
import { selectHasKodiPlayer, selectKodiPlayer } from '#app/store/kodi.js'

export function PlayPauseButton (iconButtonProps) {
  const sendCommand = useKodiCommand()
  const hasPlayer = useSelector(selectHasKodiPlayer)
  const isPlaying = useSelector((state) => selectKodiPlayer(state)?.isPaused === false)

  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={isPlaying ? 'Pause' : 'Play'}
      disabled={!hasPlayer}
      onPress={() => sendCommand((client) => client.setPaused(isPlaying))}
      {...iconButtonProps}
    />
  )
}
