import { FlashList } from '@shopify/flash-list'
import { max } from 'date-fns'
import { useEffect, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { ListHeading } from '#app/components/common/list-heading.jsx'
import { formatDay } from '#app/formatting/days.js'
import { getProgramMark, getProgramPhase } from '#app/guide/program-state.js'
import { useAiringsById } from '#app/hooks/use-airings-by-id.js'
import { useChannelsById } from '#app/hooks/use-channels-by-id.js'
import { useNow } from '#app/hooks/use-now.js'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'
import { RecordTitlesButton } from './record-titles-button.jsx'
import { ResultRow } from './result-row.jsx'

const CLOCK_INTERVAL_MS = 60_000
const SERVER_RESULT_LIMIT = 100
const LIMIT_MESSAGE = `These are the first ${SERVER_RESULT_LIMIT}. Type more to narrow the search.`

export function ResultList ({ programs, searchText }) {
  const listRef = useRef(null)
  const now = useNow(CLOCK_INTERVAL_MS)
  const channelsById = useChannelsById()
  const airingsById = useAiringsById()

  useEffect(() => {
    listRef.current.scrollToTop({ animated: false })
  }, [searchText])

  // A program that started before midnight and is still on belongs to today.
  const formatHeading = (program) => formatDay(max([program.start, now]), now)

  function renderProgram ({ item: program, index }) {
    const heading = formatHeading(program)
    const startsDay = index === 0 || heading !== formatHeading(programs[index - 1])
    return (
      <>
        {startsDay && <ListHeading title={heading} />}
        <ResultRow
          program={program}
          channel={channelsById.get(program.channelId)}
          mark={getProgramMark(program, airingsById)}
          isOnNow={getProgramPhase(program, now) === 'current'}
          searchText={searchText}
        />
      </>
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={programs}
      renderItem={renderProgram}
      keyExtractor={(program) => program.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      ListFooterComponent={
        <View style={styles.footer}>
          {programs.length >= SERVER_RESULT_LIMIT && (
            <InlineMessage severity='info' message={LIMIT_MESSAGE} />
          )}
          <RecordTitlesButton searchText={searchText} />
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  footer: { gap: spacing.lg, padding: PAGE_MARGIN }
})
