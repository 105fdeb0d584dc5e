import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useSystemTheme } from '#app/hooks/use-system-theme.js'
import { spacing } from '#app/styles/metrics.js'
import { Overlay } from './overlay.jsx'
import { Text } from './text.jsx'

const DIALOG_PADDING = 20

/** `actions` are the buttons, which stay visible while `message` and `children` scroll. */
export function Dialog ({ visible, title, message, actions, onDismiss, children }) {
  const { colors, shadows } = useSystemTheme()
  const insets = useSafeAreaInsets()
  const surfaceStyle = {
    backgroundColor: colors.raisedSurface,
    borderColor: colors.border,
    boxShadow: shadows.overlay
  }

  return (
    <Overlay visible={visible} label={title} onDismiss={onDismiss}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View style={[styles.dialog, surfaceStyle]}>
          <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.content}>
            <Text role='heading' variant='title'>{title}</Text>
            {Boolean(message) && <Text variant='secondary'>{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'box-none'
  },
  dialog: { width: '100%', maxWidth: 440, flexShrink: 1, borderWidth: 1 },
  content: { gap: spacing.sm, padding: DIALOG_PADDING, paddingBottom: spacing.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: DIALOG_PADDING,
    paddingTop: spacing.md
  }
})
