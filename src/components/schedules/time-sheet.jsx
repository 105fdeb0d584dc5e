import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '#app/components/common/button.jsx'
import { Field } from '#app/components/common/field.jsx'
import { IconButton } from '#app/components/common/icon-button.jsx'
import { Sheet } from '#app/components/common/sheet.jsx'
import { TextInput } from '#app/components/common/text-input.jsx'
import { useIsLandscape } from '#app/hooks/use-is-landscape.js'
import { useTimeFormat } from '#app/hooks/use-time-format.js'
import { parseTypedTime } from '#app/schedules/time-window.js'
import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'
import { ClockPicker } from './clock-picker.jsx'

const DEFAULT_TIME = '20:00'

/** Picks an `HH:mm` time on a clock face or with the keyboard. */
export function TimeSheet ({ title, initialTime, onSelect, onClear, onDismiss }) {
  const { uses24HourClock } = useTimeFormat()
  const isLandscape = useIsLandscape()
  const [clockTime, setClockTime] = useState(initialTime ?? DEFAULT_TIME)
  const [text, setText] = useState('')
  const [rejectedText, setRejectedText] = useState(null)
  const [prefersKeyboard, setPrefersKeyboard] = useState(false)
  // In landscape the clock face is taller than the sheet.
  const usesKeyboard = prefersKeyboard || isLandscape
  const example = uses24HourClock ? '20:15 or 2015' : '8:15 PM'
  const isRejected = text === rejectedText

  function submitTime () {
    const time = usesKeyboard ? parseTypedTime(text, { uses24HourClock }) : clockTime
    if (time === null) setRejectedText(text)
    else onSelect(time)
  }

  return (
    <Sheet visible title={title} onDismiss={onDismiss}>
      <View style={styles.content}>
        {!usesKeyboard && <ClockPicker time={clockTime} onChange={setClockTime} />}
        {usesKeyboard && (
          <Field label='Time' errorMessage={isRejected && `Enter a time such as ${example}`}>
            <TextInput
              autoFocus
              aria-label='Time'
              placeholder={example}
              inputMode={uses24HourClock ? 'decimal' : 'text'}
              value={text}
              invalid={isRejected}
              onChangeText={setText}
              onSubmitEditing={submitTime}
            />
          </Field>
        )}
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
        <Button variant='primary' label='Set' onPress={submitTime} />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingTop: spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: PAGE_MARGIN
  },
  modeButton: { marginRight: 'auto' }
})
