import { FlashList } from '@shopify/flash-list'
import { isSameDay } from 'date-fns'

import { ListHeading } from '#app/components/common/list-heading.jsx'
import { formatDay } from '#app/formatting/days.js'
import { useChannelsById } from '#app/hooks/use-channels-by-id.js'
import { AiringRow } from './airing-row.jsx'

/** Lists `airings` under day headings. `airingsById` also holds those that they refer to. */
export function AiringList ({ airings, airingsById, onPressAiring, ...listProps }) {
  const channelsById = useChannelsById()

  function renderAiring ({ item: airing, index }) {
    const startsDay = index === 0 || !isSameDay(airing.start, airings[index - 1].start)
    return (
      <>
        {startsDay && <ListHeading title={formatDay(airing.start)} />}
        <AiringRow
          airing={airing}
          airingsById={airingsById}
          channel={channelsById.get(airing.channelId)}
          onPress={onPressAiring}
        />
      </>
    )
  }

  return (
    <FlashList
      data={airings}
      keyExtractor={(airing) => airing.programId}
      renderItem={renderAiring}
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
    />
  )
}
