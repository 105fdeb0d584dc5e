import { useDeferredValue, useState } from 'react'
import { useDispatch } from 'react-redux'

import { IconButton } from '#app/components/common/icon-button.jsx'
import { QueryResult } from '#app/components/common/query-result.jsx'
import { RefreshControl } from '#app/components/common/refresh-control.jsx'
import { SkeletonRows } from '#app/components/common/skeleton-rows.jsx'
import { TextInput } from '#app/components/common/text-input.jsx'
import { TabPage } from '#app/components/layout/tab-page.jsx'
import { NoRecordings } from '#app/components/recordings/no-recordings.jsx'
import { RecordingList } from '#app/components/recordings/recording-list.jsx'
import { useBackOverride } from '#app/hooks/use-back-override.js'
import { useServerQuery } from '#app/hooks/use-server-query.js'
import { listRecordings } from '#app/store/recordings.js'
import { serverApi } from '#app/store/server-api.js'

export function RecordingsPage () {
  const dispatch = useDispatch()
  const query = useServerQuery(listRecordings)
  const [isFilterOpen, setIsFilterOpen] = useState(false)
  const [filterText, setFilterText] = useState('')
  const deferredFilterText = useDeferredValue(filterText)
  useBackOverride({ isEnabled: isFilterOpen, onBack: toggleFilter })

  function refreshPage () {
    dispatch(serverApi.util.invalidateTags(['ActiveRecordings', 'Status']))
    return query.refetch()
  }

  function toggleFilter () {
    setIsFilterOpen(!isFilterOpen)
    setFilterText('')
  }

  function renderRecordings (recordings) {
    const refreshControl = <RefreshControl onRefresh={refreshPage} />
    if (recordings.length === 0) return <NoRecordings refreshControl={refreshControl} />
    return (
      <RecordingList
        recordings={recordings}
        filterText={deferredFilterText}
        onClearFilterText={() => setFilterText('')}
        refreshControl={refreshControl}
      />
    )
  }

  const filterInput = (
    <TextInput
      borderless
      autoFocus
      aria-label='Filter by title'
      placeholder='Filter by title'
      returnKeyType='search'
      value={filterText}
      onChangeText={setFilterText}
    />
  )
  const filterButton = (
    <IconButton
      icon={isFilterOpen ? 'close' : 'magnify'}
      label={isFilterOpen ? 'Close filter' : 'Filter recordings'}
      onPress={toggleFilter}
    />
  )

  return (
    <TabPage
      title='Recordings'
      titleContent={isFilterOpen ? filterInput : undefined}
      actions={(isFilterOpen || query.data?.length > 0) && filterButton}
    >
      <QueryResult query={query} skeleton={<SkeletonRows picture='thumbnail' />}>
        {renderRecordings}
      </QueryResult>
    </TabPage>
  )
}
