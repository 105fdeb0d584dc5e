import { StyleSheet } from 'react-native'

import { SectionRow } from '#app/components/common/section-row.jsx'
import { SegmentedControl } from '#app/components/common/segmented-control.jsx'
import { KODI_LABELS } from './switch-labels.js'
import { SwitchSection } from './switch-section.jsx'

const VERSION_OPTIONS = [12, 13, 17, 20].map((value) => ({ value, label: String(value) }))

export function KodiSection ({ values, onChange }) {
  return (
    <SwitchSection title='Kodi' labels={KODI_LABELS} values={values} onChange={onChange}>
      <SectionRow
        title='Version'
        trailing={
          <SegmentedControl
            label='Kodi version'
            options={VERSION_OPTIONS}
            value={values.version}
            onChange={(version) => onChange({ version })}
            style={styles.versions}
          />
        }
      />
    </SwitchSection>
  )
}

const styles = StyleSheet.create({
  versions: { width: 160 }
})
