import { StyleSheet } from 'react-native'

import { getBackgroundPollMinutes, MAX_POLL_MINUTES } from '#app/alerts/alert-preferences.js'
import { Picker } from '#app/components/common/picker.jsx'
import { SectionRow } from '#app/components/common/section-row.jsx'
import { Text } from '#app/components/common/text.jsx'
import { spacing } from '#app/styles/metrics.js'

const LABEL = 'Check every'
const OPTIONS = Array.from({ length: MAX_POLL_MINUTES }, (_, index) => ({
  value: index + 1,
  label: `${index + 1} min`
}))

export function PollIntervalRow ({ pollMinutes, onChange }) {
  const backgroundMinutes = getBackgroundPollMinutes(pollMinutes)

  return (
    <>
      <SectionRow
        title={LABEL}
        trailing={
          <Picker
            label={LABEL}
            options={OPTIONS}
            value={pollMinutes}
            hasFilter={false}
            onChange={onChange}
          />
        }
      />
      <Text variant='metadata' style={styles.note}>
        While Aircheck is closed, Android checks about every {backgroundMinutes} minutes, or less
        often to save battery.
      </Text>
    </>
  )
}

const styles = StyleSheet.create({
  note: { paddingBottom: spacing.sm }
})
