import { StyleSheet, View } from 'react-native'
import { ThemeProvider } from 'react-native-paper'

import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'
import { liveTheme } from '#app/styles/themes.js'
import { LivePanelBackground } from './live-panel-background.jsx'

/** The dark panel for what is happening now. Its children receive the live theme. */
export function LivePanel ({ bordered, style, children, ...viewProps }) {
  return (
    <ThemeProvider theme={liveTheme}>
      <View style={[styles.panel, bordered && styles.bordered, style]} {...viewProps}>
        <LivePanelBackground />
        {children}
      </View>
    </ThemeProvider>
  )
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: spacing.md,
    backgroundColor: liveTheme.colors.background
  },
  bordered: { borderWidth: 1, borderColor: liveTheme.colors.border }
})
