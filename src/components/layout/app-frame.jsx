import { StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { PaperProvider } from 'react-native-paper'
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context'

import { useSystemTheme } from '#app/hooks/use-system-theme.js'

// The tab bar and the footers draw behind the bottom inset, so each page applies that one.
const SAFE_AREA_EDGES = ['top', 'left', 'right']

/** Provides the theme, gestures, keyboard tracking and safe areas, none of which needs a store. */
export function AppFrame ({ children }) {
  const theme = useSystemTheme()

  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PaperProvider theme={theme}>
            <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
            <SafeAreaView edges={SAFE_AREA_EDGES} style={styles.fill}>{children}</SafeAreaView>
          </PaperProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
