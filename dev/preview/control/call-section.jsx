import { SectionRow } from '#app/components/common/section-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'

/** Lists the `calls` that a stand-in received, newest first. */
export function CallSection ({ title, emptyText, calls }) {
  const rows = calls.map(({ title, detail, onPress }, index) => (
    <SectionRow key={index} title={title} onPress={onPress}>
      <Text variant='metadata' selectable>{detail}</Text>
    </SectionRow>
  ))

  return (
    <Section title={title}>
      {calls.length === 0 && <SectionRow title='None yet' subtitle={emptyText} />}
      {rows.reverse()}
    </Section>
  )
}
