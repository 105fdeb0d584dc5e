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
const SWITCH_COLUMN_WIDTH = 72

export const ScheduleRow = memo(function ScheduleRow ({
  schedule, channelName, nextRunText, nextRunColor, onToggle, onDelete
}) {
  const { colors } = useTheme()
  const navigate = useNavigate()
  const isOffline = useIsOffline()
  const colorStyle = { backgroundColor: colors.background, borderColor: colors.divider }

  function renderContent ({ isSwiped }) {
    return (
      <View style={[styles.row, colorStyle]}>
        <Touchable
          accessibilityActions={isOffline ? [] : ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onDelete(schedule)}
          onPress={() => !isSwiped && navigate(paths.schedule(schedule.id))}
          style={styles.summary}
        >
          <Text variant='heading' numberOfLines={2}>{schedule.name}</Text>
          <View style={styles.rule}>
            <Badge label={SCHEDULE_TYPE_LABELS[schedule.type]} />
            <Text variant='secondary' numberOfLines={1} style={styles.channel}>{channelName}</Text>
          </View>
          <Text variant='metadata' color={nextRunColor}>{nextRunText}</Text>
        </Touchable>
        <View style={styles.switch}>
          <ScheduleSwitch
            schedule={schedule}
            disabled={isOffline || isSwiped}
            onToggle={onToggle}
          />
        </View>
      </View>
    )
  }

  return (
    // The key stops the list from recycling a swiped or saving row for another schedule.
    <SwipeToDelete key={schedule.id} disabled={isOffline} onDelete={() => onDelete(schedule)}>
      {renderContent}
    </SwipeToDelete>
  )
})

const styles = StyleSheet.create({
  row: { justifyContent: 'center', borderBottomWidth: 1 },
  summary: {
    gap: spacing.xxs,
    paddingLeft: PAGE_MARGIN,
    paddingRight: SWITCH_COLUMN_WIDTH,
    paddingVertical: spacing.md
  },
  // Above the summary, so that the ripple fills the row and TalkBack finds two controls.
  switch: { position: 'absolute', right: spacing.sm, paddingHorizontal: spacing.sm },
  rule: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  channel: { flex: 1 }
})
