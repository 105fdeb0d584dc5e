import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'

import { ListRow } from '#app/components/common/list-row.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { formatCount } from '#app/formatting/numbers.js'
import { useAiringsById } from '#app/hooks/use-airings-by-id.js'
import { indexAirings } from '#app/schedules/airings.js'
import { AiringList } from './airing-list.jsx'

const MAX_SHORT_LIST_LENGTH = 2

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
      fullHeight={airings.length > MAX_SHORT_LIST_LENGTH}
      title={formatCount(matchCount, 'match', 'matches')}
      onDismiss={onDismiss}
    >
      <View style={styles.list}>
        <AiringList
          airings={airings}
          airingsById={airingsById}
          ListFooterComponent={omittedCount > 0 ? footer : null}
        />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  // FlashList takes its height from its parent.
  list: { height: 280, flexGrow: 1, flexShrink: 1 }
})
