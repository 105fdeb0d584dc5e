import { useMemo } from 'react'
import { Animated, ScrollView, StyleSheet, View } from 'react-native'

import { RefreshControl } from '#app/components/common/refresh-control.jsx'
import { findPageOfRow, listPagesOfRows, splitIntoPages } from '#app/guide/channel-pages.js'
import { getDayTarget, getNowTarget, getTonightTarget } from '#app/guide/scroll-targets.js'
import { findDay, getOffset, getWidth } from '#app/guide/timeline.js'
import { useAiringsById } from '#app/hooks/use-airings-by-id.js'
import { useChannelAxis } from '#app/hooks/use-channel-axis.js'
import { useNow } from '#app/hooks/use-now.js'
import { useTimeAxis } from '#app/hooks/use-time-axis.js'
import { ChannelColumn } from './channel-column.jsx'
import { ChannelPageRows } from './channel-page-rows.jsx'
import { DayStrip } from './day-strip.jsx'
import { GuideErrorCard } from './guide-error-card.jsx'
import { JUMP_BUTTONS_CLEARANCE, JumpButtons } from './jump-buttons.jsx'
import { NowLine } from './now-line.jsx'
import { TimeRuler } from './time-ruler.jsx'

const CLOCK_INTERVAL_MS = 30_000

/**
 * The vertical scroll view holds both the channel column and the horizontal scroll view, so the
 * column needs no synchronization. Only the time ruler and the cell labels follow `scrollX`.
 */
export function GuideGrid ({ channels, groupId, onRefresh }) {
  const now = useNow(CLOCK_INTERVAL_MS)
  const timeAxis = useTimeAxis(now)
  const channelAxis = useChannelAxis({ rowCount: channels.length, groupId })
  const airingsById = useAiringsById()
  const channelPages = useMemo(() => splitIntoPages(channels), [channels])

  const { timeline, edgeMs, scrollToTime } = timeAxis
  const nowMs = now.getTime()
  const nowOffset = getOffset(timeline, nowMs)
  const selectedDay = findDay(timeline, edgeMs)
  const topPage = findPageOfRow(channelPages, channelAxis.topIndex)
  const contentHeight = channels.length * channelAxis.rowHeight + JUMP_BUTTONS_CLEARANCE

  return (
    <View style={styles.fill}>
      <DayStrip
        days={timeline.days}
        selectedDay={selectedDay}
        onSelect={(day) => scrollToTime(getDayTarget(timeline, { day, edgeMs, nowMs }))}
      />
      <TimeRuler timeAxis={timeAxis} nowOffset={nowOffset} />
      <ScrollView
        testID='guide-channel-axis'
        {...channelAxis.scrollViewProps}
        refreshControl={<RefreshControl onRefresh={onRefresh} />}
        contentContainerStyle={[styles.content, { height: contentHeight }]}
      >
        <ChannelColumn channels={channels} channelAxis={channelAxis} />
        {/* Android's overscroll stretch would distort the cells but not the time ruler. */}
        <Animated.ScrollView
          horizontal
          testID='guide-time-axis'
          {...timeAxis.scrollViewProps}
          overScrollMode='never'
          showsHorizontalScrollIndicator={false}
          style={styles.fill}
          contentContainerStyle={{ width: getWidth(timeline) }}
        >
          {listPagesOfRows(channelPages, channelAxis.mountedRows).map((channelPage) => (
            <ChannelPageRows
              key={channelPage.startIndex}
              channelPage={channelPage}
              channelAxis={channelAxis}
              timeAxis={timeAxis}
              airingsById={airingsById}
              now={now}
            />
          ))}
          <NowLine offset={nowOffset} />
        </Animated.ScrollView>
      </ScrollView>
      <GuideErrorCard channels={topPage.channels} day={selectedDay} />
      <JumpButtons
        onNowPress={() => scrollToTime(getNowTarget(timeline, nowMs))}
        onTonightPress={() => scrollToTime(getTonightTarget(timeline))}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, flexDirection: 'row' }
})
