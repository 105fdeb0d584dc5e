import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { ProgressBar } from '#app/components/common/progress-bar.jsx'
import { Text } from '#app/components/common/text.jsx'
import { formatPosition } from '#app/formatting/durations.js'
import { useDisplayedPosition } from '#app/hooks/use-displayed-position.js'
import { useKodiCommand } from '#app/hooks/use-kodi-command.js'
import { useSliderGesture } from '#app/hooks/use-slider-gesture.js'
import { spacing, TOUCH_TARGET_SIZE } from '#app/styles/metrics.js'

const ACTION_OFFSETS_SEC = { increment: 60, decrement: -60 }
const ACCESSIBILITY_ACTIONS = Object.keys(ACTION_OFFSETS_SEC).map((name) => ({ name }))

export function SeekBar ({ player }) {
  const { colors, shadows } = useTheme()
  const sendCommand = useKodiCommand()
  const playerPositionSec = useDisplayedPosition(player)
  const { durationSec } = player
  const { fraction, responderProps } = useSliderGesture((releasedFraction) =>
    sendCommand((client) => client.seekTo(releasedFraction * durationSec))
  )

  const hasDuration = durationSec > 0
  const isEnabled = player.canSeek && hasDuration
  const positionSec = fraction === null ? playerPositionSec : fraction * durationSec
  const progress = hasDuration ? Math.min(positionSec / durationSec, 1) : 0
  const positionLabel = formatPosition(positionSec)
  const durationLabel = hasDuration ? formatPosition(durationSec) : 'Live'
  const thumbStyle = {
    left: `${progress * 100}%`,
    backgroundColor: colors.text,
    boxShadow: shadows.glow
  }

  function handleAccessibilityAction ({ nativeEvent: { actionName } }) {
    sendCommand((client) => client.seekBy(ACTION_OFFSETS_SEC[actionName]))
  }

  return (
    <View
      accessible
      role='slider'
      aria-label='Position'
      aria-valuetext={hasDuration ? `${positionLabel} of ${durationLabel}` : positionLabel}
      aria-disabled={!isEnabled}
      accessibilityActions={isEnabled ? ACCESSIBILITY_ACTIONS : []}
      onAccessibilityAction={handleAccessibilityAction}
      style={[styles.slider, isEnabled ? styles.enabled : styles.disabled]}
      {...responderProps}
    >
      <View aria-hidden style={styles.track}>
        <ProgressBar progress={progress} />
        {isEnabled && <View style={[styles.thumb, thumbStyle]} />}
      </View>
      <View style={styles.labels}>
        <Text variant='metadata'>{positionLabel}</Text>
        <Text variant='metadata'>{durationLabel}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  slider: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'flex-end', gap: spacing.xs },
  enabled: { pointerEvents: 'box-only' },
  disabled: { pointerEvents: 'none' },
  track: { height: 16, justifyContent: 'center' },
  thumb: { position: 'absolute', width: 6, height: '100%', marginLeft: -3 },
  labels: { flexDirection: 'row', justifyContent: 'space-between' }
})
