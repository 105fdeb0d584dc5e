import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSelector } from 'react-redux'

import { NowPlayingBar } from '#app/components/remote/now-playing-bar.jsx'
import { useIsLandscape } from '#app/hooks/use-is-landscape.js'
import { paths } from '#app/navigation/paths.js'
import { selectActiveServerId } from '#app/store/servers.js'
import { PageLayer } from './page-layer.jsx'
import { RoutePage } from './route-page.jsx'
import { TabBar } from './tab-bar.jsx'

/** Shows the tab at `selectedPath`. The other `locations` stay mounted until the server changes. */
export function TabNavigator ({ routes, locations, selectedPath }) {
  const serverId = useSelector(selectActiveServerId)
  const isLandscape = useIsLandscape()
  const insets = useSafeAreaInsets()

  return (
    <View style={[styles.fill, isLandscape && styles.landscape]}>
      <View style={[styles.fill, isLandscape && { paddingBottom: insets.bottom }]}>
        <View key={serverId} style={styles.fill}>
          {locations.map((location) => (
            <PageLayer key={location.pathname} visible={location.pathname === selectedPath}>
              <RoutePage routes={routes} location={location} />
            </PageLayer>
          ))}
        </View>
        {selectedPath !== paths.remote && <NowPlayingBar />}
      </View>
      <TabBar selectedPath={selectedPath} vertical={isLandscape} />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscape: { flexDirection: 'row-reverse' }
})
