import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { en, registerTranslation, TimePicker } from 'react-native-paper-dates'

import { Button } from '#app/components/common/button.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { useIsLandscape } from '#app/hooks/use-is-landscape.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { formatWindowTime, parseWindowTime } from '#app/schedules/time-window.js'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'

const DEFAULT_TIME = '20:00'

registerTranslation('en', en)

/** Picks an `HH:mm` time on a clock face or with the keyboard. */
export function TimeSheet ({ title, initialTime, onSelect, onClear, onDismiss }) {
  const { uses24HourClock } = useTimeFormat()
  const isLandscape = useIsLandscape()
  const [time, setTime] = useState(() => parseWindowTime(initialTime ?? DEFAULT_TIME))
  const [focusedPart, setFocusedPart] = useState('hours')
  const [prefersKeyboard, setPrefersKeyboard] = useState(false)
  // In landscape the clock face is taller than the sheet.
  const usesKeyboard = prefersKeyboard || isLandscape

  const changeTime = useCallback(({ hours, minutes, focused }) => {
    setTime({ hours, minutes })
    if (focused) setFocusedPart(focused)
  }, [])

  return (
    <Sheet visible title={title} onDismiss={onDismiss}>
      <View style={styles.picker}>
        <TimePicker
          inputType={usesKeyboard ? 'keyboard' : 'picker'}
          use24HourClock={uses24HourClock}
          hours={time.hours}
          minutes={time.minutes}
          focused={focusedPart}
          onFocusInput={setFocusedPart}
          onChange={changeTime}
        />
      </View>
      <View style={styles.actions}>
        <IconButton
          icon={usesKeyboard ? 'clock-outline' : 'keyboard-outline'}
          label={usesKeyboard ? 'Use the clock' : 'Type the time'}
          disabled={isLandscape}
          onPress={() => setPrefersKeyboard(!prefersKeyboard)}
          style={styles.modeButton}
        />
        <Button variant='text' label='Any time' onPress={onClear} />
        <Button variant='primary' label='Set' onPress={() => onSelect(formatWindowTime(time))} />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', paddingTop: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: PAGE_MARGIN },
  modeButton: { marginRight: 'auto' }
})
