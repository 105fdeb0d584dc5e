import { View } from 'react-native'

import { Dot } from '#app/components/common/dot.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { MARK_LABELS } from '#app/guide/program-state.js'

/** Draws a result of `getProgramMark`: a red dot, a warning sign or nothing. */
export function ProgramMark ({ mark }) {
  if (!mark) return null
  if (mark === 'scheduled') return <Dot label={MARK_LABELS.scheduled} />

  return (
    <View role='img' aria-label={MARK_LABELS.conflict}>
      <Icon name='alert' size={12} color='warning' />
    </View>
  )
}
