import { StyleSheet, View } from 'react-native'

import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { ProgressBar } from '#app/components/common/progress-bar.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatBytes } from '#app/formatting/numbers.js'
import { spacing } from '#app/styles/metrics.js'

// About two hours of an HD broadcast.
const LOW_SPACE_BYTES = 10e9

export function DiskSection ({ diskUsage: { freeBytes, totalBytes } }) {
  const isLow = freeBytes < LOW_SPACE_BYTES

  return (
    <Section title='Disk' gap={spacing.sm}>
      <View style={styles.sizes}>
        <Text variant='title'>{formatBytes(freeBytes)} free</Text>
        <Text variant='metadata'>of {formatBytes(totalBytes)}</Text>
      </View>
      <ProgressBar
        label='Disk space used'
        progress={1 - freeBytes / totalBytes}
        height={8}
        color={isLow ? 'accent' : 'selected'}
      />
      {isLow && (
        <InlineMessage severity='warning' message='Almost full. Delete recordings to make room.' />
      )}
    </Section>
  )
}

const styles = StyleSheet.create({
  sizes: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between'
  }
})
