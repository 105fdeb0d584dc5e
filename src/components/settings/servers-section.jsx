import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { SERVER_KINDS } from '#app/api/recording-client.js'
import { formatAddress } from '#app/api/transport.js'
import { AddRow } from '#app/components/common/add-row.jsx'
import { Dot } from '#app/components/common/dot.jsx'
import { Icon } from '#app/components/common/icon.jsx'
import { SectionRow } from '#app/components/common/section-row.jsx'
import { Section } from '#app/components/common/section.jsx'
import { Text } from '#app/components/common/text.jsx'
import { joinLabels } from '#app/formatting/labels.js'
import { paths } from '#app/navigation/paths.js'
import { selectServers } from '#app/store/servers.js'
import { COMPACT_MAX_FONT_SCALE } from '#app/styles/metrics.js'

export function ServersSection () {
  const navigate = useNavigate()
  const servers = useSelector(selectServers)

  const activeMarker = (
    <View style={styles.activeMarker}>
      <Dot size={6} color='success' />
      <Text variant='metadata' color='success' maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        Active
      </Text>
    </View>
  )

  return (
    <Section title='Recording servers'>
      {servers.map((server) => (
        <SectionRow
          key={server.id}
          title={server.name}
          subtitle={joinLabels(formatAddress(server), SERVER_KINDS[server.kind].label)}
          trailing={server.isActive && activeMarker}
          onPress={() => navigate(paths.server(server.id))}
        />
      ))}
      <SectionRow
        title='Server status'
        titleVariant='secondary'
        leading={<Icon name='pulse' size={16} />}
        onPress={() => navigate(paths.serverStatus)}
      />
      <AddRow label='Add server' onPress={() => navigate(paths.newServer)} />
    </Section>
  )
}

const styles = StyleSheet.create({
  activeMarker: { flexDirection: 'row', alignItems: 'center', gap: 6 }
})
