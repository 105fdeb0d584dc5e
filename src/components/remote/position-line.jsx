import { useSelector } from 'react-redux'

import { Text } from '#app/components/common/text.jsx'
import { formatPosition } from '#app/formatting/durations.js'
import { joinLabels } from '#app/formatting/labels.js'
import { useDisplayedPosition } from '#app/hooks/use-displayed-position.js'
import { selectCurrentMediaCenter, selectKodiPlayer } from '#app/store/kodi.js'
import { COMPACT_MAX_FONT_SCALE } from '#app/styles/metrics.js'

/** The only part of the now-playing bar that renders as the position advances. */
export function PositionLine () {
  const name = useSelector((state) => selectCurrentMediaCenter(state)?.name)
  const player = useSelector(selectKodiPlayer)
  const positionSec = useDisplayedPosition(player)
  const positionLabel = player.durationSec > 0
    ? `${formatPosition(positionSec)} / ${formatPosition(player.durationSec)}`
    : 'Live'

  return (
    <Text variant='metadata' numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
      {joinLabels(name, positionLabel)}
    </Text>
  )
}
