import { useSelector } from 'react-redux'

import { Section } from '#app/components/common/section.jsx'
import { SwitchRow } from '#app/components/common/switch-row.jsx'
import { useSavePreference } from '#app/hooks/use-save-preference.js'
import { selectIsPermissionDenied, setAlertEnabled } from '#app/store/alerts.js'
import { selectPreferences, updatePreferences } from '#app/store/preferences.js'
import { PermissionBanner } from './permission-banner.jsx'
import { PollIntervalRow } from './poll-interval-row.jsx'

const TOGGLES = [
  { preference: 'alertStart', label: 'Recording starts' },
  { preference: 'alertEnd', label: 'Recording ends' },
  { preference: 'alertSchedule', label: 'Schedule changes' }
]

export function AlertsSection () {
  const preferences = useSelector(selectPreferences)
  const isPermissionDenied = useSelector(selectIsPermissionDenied)
  const savePreference = useSavePreference()

  return (
    <Section title='Alerts'>
      {isPermissionDenied && <PermissionBanner />}
      {TOGGLES.map(({ preference, label }) => (
        <SwitchRow
          key={preference}
          label={label}
          value={preferences[preference]}
          onValueChange={(isEnabled) => savePreference(setAlertEnabled({ preference, isEnabled }))}
        />
      ))}
      <PollIntervalRow
        pollMinutes={preferences.pollMinutes}
        onChange={(pollMinutes) => savePreference(updatePreferences({ pollMinutes }))}
      />
    </Section>
  )
}
