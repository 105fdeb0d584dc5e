import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { LivePanel } from '#app/components/common/live-panel.jsx'
import { selectHasKodiPlayer } from '#app/store/kodi.js'
import { ConnectionSummary } from './connection-summary.jsx'
import { NowPlaying } from './now-playing.jsx'

export function StatusPanel ({ style }) {
  const hasPlayer = useSelector(selectHasKodiPlayer)

  return (
    <LivePanel style={[styles.panel, style]}>
      {hasPlayer ? <NowPlaying /> : <ConnectionSummary />}
    </LivePanel>
  )
}

const styles = StyleSheet.create({
  // One height for all states keeps the keys in place under the thumb.
  panel: { minHeight: 148 }
})
