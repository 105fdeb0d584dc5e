import { isPast } from 'date-fns'

import { DetailRow } from '#app/components/common/detail-row.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { Section } from '#app/components/common/section.jsx'
import { formatAge } from '#app/formatting/days.js'
import { formatCount } from '#app/formatting/numbers.js'
import { useNow } from '#app/hooks/use-now.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { spacing } from '#app/styles/metrics.js'

const CLOCK_INTERVAL_MS = 30_000

export function GuideSection ({ guide }) {
  const now = useNow(CLOCK_INTERVAL_MS)
  const { formatDayAndTime } = useTimeFormat()
  const { programCount, lastProgramStop, lastImportAt, lastImportError } = guide

  return (
    <Section title='Guide' gap={spacing.sm}>
      <DetailRow label='Updated' value={lastImportAt ? formatAge(lastImportAt, now) : 'Never'} />
      <DetailRow label='Lists' value={formatCount(programCount, 'program')} />
      <DetailRow label='Until' value={lastProgramStop && formatDayAndTime(lastProgramStop, now)} />
      {lastProgramStop && isPast(lastProgramStop) && (
        <InlineMessage severity='warning' message='The guide has run out. Check its source.' />
      )}
      <InlineMessage message={lastImportError} />
    </Section>
  )
}
