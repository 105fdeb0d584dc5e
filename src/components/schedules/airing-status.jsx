import { StyleSheet, View } from 'react-native'

import { Dot } from '#app/components/common/dot.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { LiveDot } from '#app/components/common/live-dot.jsx'
import { Text } from '#app/components/common/text.jsx'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { describeAiringStatus } from '#app/schedules/airing-status.js'

const MARKERS = {
  scheduled: <Dot />,
  recording: <LiveDot />,
  conflict: <Icon name='alert-outline' size={14} color='warning' />,
  duplicate: <Icon name='repeat' size={14} color='tertiaryText' />,
  cancelled: <Icon name='cancel' size={14} color='tertiaryText' />
}

/** Whether an upcoming airing records and, on a second line, why not. */
export function AiringStatus ({ airing, airingsById, variant = 'metadata' }) {
  const timeFormat = useTimeFormat()
  const { label, reason, color } = describeAiringStatus(airing, { airingsById, timeFormat })

  return (
    <View>
      <View style={styles.status}>
        {MARKERS[airing.status]}
        <Text variant={variant} color={color} style={styles.label}>{label}</Text>
      </View>
      {Boolean(reason) && <Text variant='metadata'>{reason}</Text>}
    </View>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 }
})
