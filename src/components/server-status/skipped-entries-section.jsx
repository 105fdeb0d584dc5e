import { View } from 'react-native'

import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatCount } from '#app/formatting/numbers.js'
import { spacing } from '#app/styles/metrics.js'

/** Lists what the last import left out, one group for each source and reason. */
export function SkippedEntriesSection ({ skipped }) {
  if (skipped.length === 0) return null

  return (
    <Section title='Skipped in the last update' gap={spacing.md}>
      {skipped.map(({ source, reason, count, examples }) => (
        <View key={`${source}/${reason}`}>
          <Text variant='row'>{formatCount(count, `${source} entry`, `${source} entries`)}</Text>
          <Text variant='secondary'>{reason}</Text>
          {examples.length > 0 && (
            <Text variant='metadata' numberOfLines={3}>{examples.join(', ')}</Text>
          )}
        </View>
      ))}
    </Section>
  )
}
