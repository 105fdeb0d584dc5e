import { DetailRow } from '#app/components/common/detail-row.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatCount } from '#app/formatting/numbers.js'
import { createMappingExample } from '#app/settings/mapping-example.js'
import { spacing } from '#app/styles/metrics.js'

/** Shows the effect of `mapping`, which is undefined while the form is invalid, on `filePaths`. */
export function MappingExampleSection ({ mapping, filePaths }) {
  if (!mapping) {
    return (
      <Section title='Example' gap={spacing.sm}>
        <Text variant='secondary'>Fill in both fields to see the address that players get.</Text>
      </Section>
    )
  }

  const { filePath, shareUrl, matchCount } = createMappingExample(mapping, filePaths)

  return (
    <Section title='Example' gap={spacing.sm}>
      <DetailRow label='File' value={filePath} color='secondaryText' />
      <DetailRow label='Opens as' value={shareUrl} />
      {matchCount > 0 && (
        <InlineMessage
          severity='success'
          message={`Matches ${formatCount(matchCount, 'recording')}`}
        />
      )}
      {matchCount === 0 && filePaths.length > 0 && (
        <InlineMessage severity='warning' message='None of your recordings is under this path' />
      )}
    </Section>
  )
}
