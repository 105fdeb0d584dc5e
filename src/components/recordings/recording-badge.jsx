import { addSeconds } from 'date-fns'
import { View } from 'react-native'

import { Badge } from '#app/components/common/badge.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { formatTimeLeft } from '#app/formatting/durations.js'

/** Shows whether a recording is new, started, watched or incomplete. */
export function RecordingBadge ({ recording }) {
  const { status, start, stop, lastPositionSec, isWatched } = recording

  if (status === 'failed') return <Badge label='Failed' color='error' />
  if (lastPositionSec > 0) {
    return <Badge label={formatTimeLeft(stop, addSeconds(start, lastPositionSec))} />
  }
  if (isWatched) return <View role='img' aria-label='Watched'><Icon name='check' size={20} /></View>
  if (status === 'partial') return <Badge label='Partial' color='warning' />
  return <Badge label='New' />
}
