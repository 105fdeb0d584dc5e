import { useSelector } from 'react-redux'

import { Section } from '#app/components/common/section.jsx'
import { SwitchRow } from '#app/components/common/switch-row.jsx'
import { useSavePreference } from '#app/hooks/use-save-preference.js'
import { selectPreferences, updatePreferences } from '#app/store/preferences.js'
import { UsageCounts } from './usage-counts.jsx'

export function PrivacySection () {
  const preferences = useSelector(selectPreferences)
  const savePreference = useSavePreference()

  return (
    <Section title='Privacy'>
      <SwitchRow
        label='Usage statistics'
        description='Kept on this phone'
        value={preferences.analyticsOptIn}
        onValueChange={(analyticsOptIn) => savePreference(updatePreferences({ analyticsOptIn }))}
      />
      {preferences.analyticsOptIn && <UsageCounts />}
    </Section>
  )
}
