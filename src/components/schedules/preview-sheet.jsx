import { useMemo } from 'react'

import { ListRow } from '#app/components/common/list-row.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { formatCount } from '#app/formatting/numbers.js'
import { useAiringsById } from '#app/hooks/use-airings-by-id.js'
import { indexAirings } from '#app/schedules/airings.js'
import { AiringList } from './airing-list.jsx'

export function PreviewSheet ({ preview: { matchCount, upcomingRecordings: airings }, onDismiss }) {
  const plannedAiringsById = useAiringsById()
  const airingsById = useMemo(
    () => indexAirings([...plannedAiringsById.values(), ...airings]),
    [plannedAiringsById, airings]
  )
  const omittedCount = matchCount - airings.length
  const footer = <ListRow subtitle={`And ${formatCount(omittedCount, 'later program')}`} />

  return (
    <Sheet
      visible
      fullHeight
      title={formatCount(matchCount, 'match', 'matches')}
      onDismiss={onDismiss}
    >
      <AiringList
        airings={airings}
        airingsById={airingsById}
        ListFooterComponent={omittedCount > 0 ? footer : null}
      />
    </Sheet>
  )
}
