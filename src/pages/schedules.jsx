import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useNavigate } from 'react-router-native'

import { IconButton } from '#app/components/common/icon-button.jsx'
import { QueryResult } from '#app/components/common/query-result.jsx'
import { RefreshControl } from '#app/components/common/refresh-control.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { SkeletonRows } from '#app/components/common/skeleton-rows.jsx'
import { TabPage } from '#app/components/layout/tab-page.jsx'
import { ScheduleList } from '#app/components/schedules/schedule-list.jsx'
import { UpcomingList } from '#app/components/schedules/upcoming-list.jsx'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { usePollingInterval } from '#app/hooks/use-polling-interval.js'
import { useServerQuery } from '#app/hooks/use-server-query.js'
import { paths } from '#app/navigation/paths.js'
import { listSchedules, listUpcomingRecordings } from '#app/store/schedules.js'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'

const POLL_INTERVAL_MS = 30_000

export function SchedulesPage () {
  const navigate = useNavigate()
  const isOffline = useIsOffline()
  const pollingInterval = usePollingInterval(POLL_INTERVAL_MS)
  const schedulesQuery = useServerQuery(listSchedules, undefined, { pollingInterval })
  const upcomingQuery = useServerQuery(listUpcomingRecordings, undefined, { pollingInterval })
  const [view, setView] = useState('schedules')

  const refetchLists = () => Promise.all([schedulesQuery.refetch(), upcomingQuery.refetch()])

  const refreshControl = <RefreshControl onRefresh={refetchLists} />
  const viewOptions = [
    { value: 'schedules', label: appendCount('Schedules', schedulesQuery.data) },
    { value: 'upcoming', label: appendCount('Upcoming', upcomingQuery.data) }
  ]
  const addButton = (
    <IconButton
      icon='plus'
      label='New schedule'
      disabled={isOffline}
      onPress={() => navigate(paths.newSchedule)}
    />
  )

  return (
    <TabPage title='Schedules' actions={addButton}>
      <SegmentedControl
        label='View'
        options={viewOptions}
        value={view}
        onChange={setView}
        style={styles.views}
      />
      {view === 'schedules' && (
        <QueryResult query={schedulesQuery}>
          {(schedules) => (
            <ScheduleList
              schedules={schedules}
              airings={upcomingQuery.data}
              refreshControl={refreshControl}
              refetchSchedules={schedulesQuery.refetch}
            />
          )}
        </QueryResult>
      )}
      {view === 'upcoming' && (
        <QueryResult query={upcomingQuery} skeleton={<SkeletonRows picture='logo' />}>
          {(airings) => <UpcomingList airings={airings} refreshControl={refreshControl} />}
        </QueryResult>
      )}
    </TabPage>
  )
}

function appendCount (label, items) {
  return items?.length ? `${label} ${items.length}` : label
}

const styles = StyleSheet.create({
  views: { marginHorizontal: PAGE_MARGIN, marginTop: spacing.md, marginBottom: spacing.sm }
})
