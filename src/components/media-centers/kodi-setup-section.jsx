import { StyleSheet, View } from 'react-native'

import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { spacing } from '#app/styles/metrics.js'

const STEPS = [
  'In Kodi, open Settings > Services > Control.',
  'Set a username and password, then turn on “Allow remote control via HTTP”.',
  'Find the IP address in Settings > System information > Network.'
]

export function KodiSetupSection () {
  return (
    <Section title='Turn on Kodi’s web server' gap={spacing.sm}>
      {STEPS.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <Text variant='secondary' color='text'>{index + 1}.</Text>
          <Text variant='secondary' style={styles.text}>{step}</Text>
        </View>
      ))}
    </Section>
  )
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 }
})
