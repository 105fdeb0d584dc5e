import { StyleSheet, View } from 'react-native'

import { Icon } from '#app/components/common/icon.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { spacing } from '#app/styles/metrics.js'

const REQUIREMENTS = [
  { icon: 'server', text: 'A recording server on this network' },
  { icon: 'folder-network-outline', text: 'Recordings kept on a network share' },
  { icon: 'cellphone-play', text: 'A .ts video player, such as VLC' },
  { icon: 'cast', text: 'Kodi 13 or later, to play on a TV' }
]

export function RequirementsSection () {
  return (
    <Section title='You need' gap={10}>
      {REQUIREMENTS.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} size={18} />
          <Text variant='secondary' style={styles.text}>{text}</Text>
        </View>
      ))}
    </Section>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 }
})
