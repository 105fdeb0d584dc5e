import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Picker } from '#app/components/common/picker.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatBytes } from '#app/formatting/numbers.js'
import { useServerQuery } from '#app/hooks/use-server-query.js'
import { getStatus } from '#app/store/status.js'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'

const SORT_OPTIONS = [
  { value: 'newest', label: 'Newest' },
  { value: 'oldest', label: 'Oldest' },
  { value: 'title', label: 'Title' }
]

export function RecordingFilters ({
  channels, channelId, sortOrder, onChannelChange, onSortOrderChange
}) {
  const { colors } = useTheme()
  const diskUsage = useServerQuery(getStatus).data?.diskUsage
  const channelOptions = [
    { value: null, label: 'All channels' },
    ...channels.map(({ id, name }) => ({ value: id, label: name }))
  ]

  return (
    <View style={[styles.bar, { borderColor: colors.divider }]}>
      <Picker
        label='Channel'
        options={channelOptions}
        value={channelId}
        onChange={onChannelChange}
      />
      <Picker label='Sort' options={SORT_OPTIONS} value={sortOrder} onChange={onSortOrderChange} />
      {diskUsage && (
        <Text variant='metadata' style={styles.freeSpace}>
          {formatBytes(diskUsage.freeBytes)} free
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: 10,
    borderBottomWidth: 1
  },
  freeSpace: { flexGrow: 1, textAlign: 'right' }
})
