import { Modal, Pressable, StyleSheet } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { ThemeProvider } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'

import { useIsPageVisible } from '#app/hooks/use-is-page-visible.js'
import { useSystemTheme } from '#app/hooks/use-system-theme.js'

/**
 * The window and backdrop of a dialog or sheet. Unlike Paper's portal, a native modal confines
 * TalkBack to its content and keeps the React context of the page.
 */
export function Overlay ({ visible, label, onDismiss, children }) {
  const theme = useSystemTheme()
  const isPageVisible = useIsPageVisible()
  const isMotionReduced = useReducedMotion()
  if (!visible || !isPageVisible) return null

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: theme.colors.backdrop }]}
      />
      <KeyboardAvoidingView behavior='padding' style={styles.content}>
        <ThemeProvider theme={theme}>{children}</ThemeProvider>
      </KeyboardAvoidingView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'box-none' }
})
