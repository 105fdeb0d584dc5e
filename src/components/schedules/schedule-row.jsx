import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'
import { useNavigate } from 'react-router-native'

import { Badge } from '#app/components/common/badge.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { paths } from '#app/navigation/paths.js'
import { SCHEDULE_TYPE_LABELS } from '#app/schedules/schedule-labels.js'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'
import { ScheduleSwitch } from './schedule-switch.jsx'
import { SwipeToDelete } from './swipe-to-delete.jsx'

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }]

export const ScheduleRow = memo(function ScheduleRow ({
  schedule, channelName, nextRunText, nextRunColor, onToggle, onDelete
}) {
  const { colors } = useTheme()
  const navigate = useNavigate()
  const isOffline = useIsOffline()
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.divider }

  return (
    // The key stops the list from recycling a swiped or saving row for another schedule.
    <SwipeToDelete key={schedule.id} disabled={isOffline} onDelete={() => onDelete(schedule)}>
      <View style={[styles.row, colorStyle]}>
        <Touchable
          accessibilityActions={isOffline ? [] : ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete(schedule)}
          onPress={() => navigate(paths.schedule(schedule.id))}
          style={styles.summary}
        >
          <Text variant='heading' numberOfLines={2}>{schedule.name}</Text>
          <View style={styles.rule}>
            <Badge label={SCHEDULE_TYPE_LABELS[schedule.type]} />
            <Text variant='secondary' numberOfLines={1} style={styles.channel}>{channelName}</Text>
          </View>
          <Text variant='metadata' color={nextRunColor}>{nextRunText}</Text>
        </Touchable>
        <ScheduleSwitch schedule={schedule} disabled={isOffline} onToggle={onToggle} />
      </View>
    </SwipeToDelete>
  )
})

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: PAGE_MARGIN,
    borderBottomWidth: 1
  },
  summary: {
    flex: 1,
    gap: spacing.xxs,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.md
  },
  rule: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  channel: { flex: 1 }
})
