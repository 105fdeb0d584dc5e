import { ScrollView, StyleSheet, View } from 'react-native'

import { Text } from '#app/components/common/text.jsx'
import { spacing } from '#app/styles/metrics.js'
import { KodiSection } from './kodi-section.jsx'
import { PhonePreview } from './phone-preview.jsx'
import { ReceivedCalls } from './received-calls.jsx'
import { ARGUS_LABELS, PHONE_LABELS, SERVER_LABELS, TUNER_LABELS } from './switch-labels.js'
import { SwitchSection } from './switch-section.jsx'
import { useStandIns } from './use-stand-ins.js'
import { useSwitches } from './use-switches.js'

export function ControlPage () {
  const { switches, updateSwitches } = useSwitches()
  const { standIns, phoneSwitches, updatePhoneSwitches } = useStandIns()

  const getSwitchProps = (service) => ({
    values: switches[service],
    onChange: (changes) => updateSwitches({ [service]: changes })
  })

  return (
    <View style={styles.page}>
      <PhonePreview onBackPress={() => standIns?.backButton.pressBack()} />
      {switches && standIns && (
        <ScrollView contentContainerStyle={styles.controls}>
          <Text variant='title' role='heading' style={styles.title}>Aircheck controls</Text>
          <View style={styles.column}>
            <SwitchSection
              title='Server faults'
              labels={SERVER_LABELS}
              {...getSwitchProps('server')}
            />
            <SwitchSection title='Tuner' labels={TUNER_LABELS} {...getSwitchProps('tuner')} />
          </View>
          <View style={styles.column}>
            <KodiSection {...getSwitchProps('kodi')} />
            <SwitchSection title='ARGUS TV' labels={ARGUS_LABELS} {...getSwitchProps('argus')} />
          </View>
          <View style={styles.column}>
            <SwitchSection
              title='Phone'
              labels={PHONE_LABELS}
              values={phoneSwitches}
              onChange={updatePhoneSwitches}
            />
            <ReceivedCalls standIns={standIns} />
          </View>
        </ScrollView>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.lg, padding: spacing.xl },
  title: { width: '100%' },
  column: { flexGrow: 1, flexBasis: 250, gap: spacing.lg }
})
