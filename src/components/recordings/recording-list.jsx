import { FlashList } from '@shopify/flash-list'
import { useCallback, useEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { Button } from '#app/components/common/button.jsx'
import { EmptyState } from '#app/components/common/empty-state.jsx'
import { useToday } from '#app/hooks/use-today.js'
import { paths } from '#app/navigation/paths.js'
import {
  filterRecordings, flattenGroups, groupRecordings, listRecordedChannels
} from '#app/recordings/list-rows.js'
import { spacing } from '#app/styles/metrics.js'
import { ActiveNowPanel } from './active-now-panel.jsx'
import { EpisodeRow } from './episode-row.jsx'
import { GroupRow } from './group-row.jsx'
import { RecordingFilters } from './recording-filters.jsx'

export function RecordingList ({ recordings, filterText, onClearFilterText, refreshControl }) {
  const navigate = useNavigate()
  const today = useToday()
  const listRef = useRef(null)
  const [selectedChannelId, setSelectedChannelId] = useState(null)
  const [sortOrder, setSortOrder] = useState('newest')
  const [expandedTitles, setExpandedTitles] = useState([])

  const channels = useMemo(() => listRecordedChannels(recordings), [recordings])
  // The selected channel disappears with its last recording.
  const channelId = channels.some(({ id }) => id === selectedChannelId) ? selectedChannelId : null
  const groups = useMemo(
    () => groupRecordings(filterRecordings(recordings, { channelId, text: filterText }), sortOrder),
    [recordings, channelId, filterText, sortOrder]
  )
  const rows = useMemo(() => flattenGroups(groups, expandedTitles), [groups, expandedTitles])

  useEffect(() => { listRef.current.scrollToTop() }, [filterText])

  const openRecording = useCallback((id) => navigate(paths.recording(id)), [navigate])
  const toggleGroup = useCallback((title) => {
    setExpandedTitles((titles) =>
      titles.includes(title) ? titles.filter((other) => other !== title) : [...titles, title]
    )
  }, [])

  function clearFilters () {
    setSelectedChannelId(null)
    onClearFilterText()
  }

  function renderRow ({ item: row }) {
    if (row.type === 'episode') {
      return <EpisodeRow recording={row.recording} today={today} onOpen={openRecording} />
    }
    return (
      <GroupRow
        recordings={row.recordings}
        isExpanded={row.isExpanded}
        today={today}
        onToggle={toggleGroup}
        onOpen={openRecording}
      />
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      refreshControl={refreshControl}
      ListHeaderComponent={
        <>
          {filterText === '' && <ActiveNowPanel />}
          <RecordingFilters
            channels={channels}
            channelId={channelId}
            sortOrder={sortOrder}
            onChannelChange={setSelectedChannelId}
            onSortOrderChange={setSortOrder}
          />
        </>
      }
      ListEmptyComponent={
        <View style={styles.noMatch}>
          <EmptyState
            icon='magnify-close'
            title='No matching recordings'
            message='Try fewer words or another channel.'
          >
            <Button variant='primary' label='Clear filters' onPress={clearFilters} />
          </EmptyState>
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  noMatch: { paddingTop: spacing.xl }
})
