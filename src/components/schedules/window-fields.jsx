import { set } from 'date-fns'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Badge } from '#app/components/common/badge.jsx'
import { ButtonField } from '#app/components/common/button-field.jsx'
import { InlineMessage } from '#app/components/common/inline-message.jsx'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { completeWindow, crossesMidnight, parseWindowTime } from '#app/schedules/time-window.js'
import { spacing } from '#app/styles/metrics.js'
import { TimeSheet } from './time-sheet.jsx'

// No zone changes its clocks on this day, so every time exists.
const REFERENCE_DAY = new Date(2001, 0, 10)
const SHEET_TITLES = { windowStart: 'Starts from', windowEnd: 'Starts before' }
const MIN_FIELD_WIDTH = 104
const BADGE_WIDTH = 56

/** The two times between which a program must start. */
export function WindowFields ({ control }) {
  const { formatTime } = useTimeFormat()
  const minFieldWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale
  const start = useController({ control, name: 'windowStart' })
  const end = useController({ control, name: 'windowEnd' })
  const [editedField, setEditedField] = useState(null)
  const timeWindow = { windowStart: start.field.value, windowEnd: end.field.value }
  const endsNextDay = crossesMidnight(timeWindow)

  const formatValue = (time) => time && formatTime(set(REFERENCE_DAY, parseWindowTime(time)))

  function changeWindow ({ windowStart, windowEnd }) {
    start.field.onChange(windowStart)
    end.field.onChange(windowEnd)
    setEditedField(null)
  }

  return (
    <View style={styles.fields}>
      <View style={styles.row}>
        <ButtonField
          label='From'
          value={formatValue(timeWindow.windowStart)}
          placeholder='Any time'
          invalid={start.fieldState.invalid}
          onPress={() => setEditedField('windowStart')}
          style={[styles.field, { flexBasis: minFieldWidth }]}
        />
        <ButtonField
          label='Until'
          value={formatValue(timeWindow.windowEnd)}
          placeholder='Any time'
          trailing={endsNextDay && <Badge label='+1 day' uppercase={false} />}
          invalid={end.fieldState.invalid}
          onPress={() => setEditedField('windowEnd')}
          style={[styles.field, { flexBasis: minFieldWidth + (endsNextDay ? BADGE_WIDTH : 0) }]}
        />
      </View>
      <InlineMessage message={(start.fieldState.error ?? end.fieldState.error)?.message} />
      {editedField !== null && (
        <TimeSheet
          title={SHEET_TITLES[editedField]}
          initialTime={timeWindow[editedField]}
          onSelect={(time) => changeWindow(completeWindow({ ...timeWindow, [editedField]: time }))}
          onClear={() => changeWindow({ windowStart: null, windowEnd: null })}
          onDismiss={() => setEditedField(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fields: { gap: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1 }
})
