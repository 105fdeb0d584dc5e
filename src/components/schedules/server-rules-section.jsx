import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { spacing } from '#app/styles/metrics.js'

/** Explains the schedule's read-only values, and lists those that belong to no field. */
export function ServerRulesSection ({ schedule: { readOnlyValues = [] } }) {
  if (readOnlyValues.length === 0) return null

  const rules = readOnlyValues.filter(({ field }) => field === null)
  return (
    <Section title='Set on the server' gap={spacing.sm}>
      {rules.map(({ text }, index) => <Text key={index} variant='row'>{text}</Text>)}
      <Text variant='metadata'>
        Some settings of this schedule can only be changed on the server. Saving here keeps them.
      </Text>
    </Section>
  )
}
