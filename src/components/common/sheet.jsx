import { StyleSheet, View } from 'react-native'
import Animated, { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useIsLandscape } from '#app/hooks/use-is-landscape.js'
import { useSystemTheme } from '#app/hooks/use-system-theme.js'
import {
  HEADER_HEIGHT, MAX_CONTENT_WIDTH, PAGE_MARGIN, PAGE_TRANSITION_MS, spacing
} from '#app/styles/metrics.js'
import { IconButton } from './icon-button.jsx'
import { Overlay } from './overlay.jsx'
import { Text } from './text.jsx'

const ENTER_ANIMATION = {
  animationName: { from: { transform: [{ translateY: 64 }] } },
  animationDuration: PAGE_TRANSITION_MS,
  animationTimingFunction: 'ease-out'
}

/** A bottom sheet, as tall as its children unless `fullHeight` is set. */
export function Sheet ({ visible, title, fullHeight, onDismiss, children }) {
  const { colors, shadows } = useSystemTheme()
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  // A tall sheet ends below the page header or, in landscape, above its title.
  const topGap = useIsLandscape() ? spacing.sm : HEADER_HEIGHT
  const surfaceStyle = {
    flexGrow: fullHeight ? 1 : 0,
    paddingBottom: insets.bottom,
    backgroundColor: colors.background,
    borderColor: colors.border,
    boxShadow: shadows.overlay
  }

  return (
    <Overlay visible={visible} label={title} onDismiss={onDismiss}>
      <View style={[styles.container, { marginTop: insets.top + topGap }]}>
        <Animated.View style={[styles.sheet, surfaceStyle, !isMotionReduced && ENTER_ANIMATION]}>
          <View style={[styles.header, { borderColor: colors.divider }]}>
            <Text role='heading' variant='title' numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon='close' label='Close' onPress={onDismiss} />
          </View>
          {children}
        </Animated.View>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none'
  },
  sheet: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, flexShrink: 1, borderTopWidth: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: PAGE_MARGIN,
    borderBottomWidth: 1
  },
  title: { flex: 1 }
})
