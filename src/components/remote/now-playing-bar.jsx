import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Dot } from '#app/components/common/dot.jsx'
import { LiveDot } from '#app/components/common/live-dot.jsx'
import { LivePanel } from '#app/components/common/live-panel.jsx'
import { Text } from '#app/components/common/text.jsx'
import { Touchable } from '#app/components/common/touchable.jsx'
import { useNowPlayingTitles } from '#app/hooks/use-now-playing-titles.js'
import { paths } from '#app/navigation/paths.js'
import { selectHasKodiPlayer, selectKodiPlayer } from '#app/store/kodi.js'
import { COMPACT_MAX_FONT_SCALE, PAGE_MARGIN, spacing } from '#app/styles/metrics.js'
import { PlayPauseButton } from './play-pause-button.jsx'
import { PositionLine } from './position-line.jsx'

/** Shows what the current media center plays, and opens the remote on a press. */
export function NowPlayingBar () {
  const navigate = useNavigate()
  const hasPlayer = useSelector(selectHasKodiPlayer)
  const isPaused = useSelector((state) => selectKodiPlayer(state)?.isPaused)
  const { title } = useNowPlayingTitles()
  if (!hasPlayer) return null

  return (
    <LivePanel style={styles.bar}>
      <Touchable
        aria-label={`Now playing: ${title}`}
        accessibilityHint='Opens the remote'
        onPress={() => navigate(paths.remote)}
        style={styles.summary}
      >
        {isPaused ? <Dot size={8} color='border' /> : <LiveDot />}
        <View style={styles.lines}>
          <Text variant='strong' numberOfLines={1} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {title}
          </Text>
          <PositionLine />
        </View>
      </Touchable>
      <PlayPauseButton size={26} color='text' />
    </LivePanel>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 0, paddingVertical: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: PAGE_MARGIN,
    paddingVertical: spacing.sm
  },
  lines: { flex: 1 }
})
