import axios from 'axios'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { Button } from '#app/components/common/button.jsx'
import { spacing } from '#app/styles/metrics.js'

const PHONE_WIDTH = 390
const PHONE_HEIGHT = 844

export function PhonePreview ({ onBackPress }) {
  const { colors } = useTheme()
  const frameRef = useRef(null)

  const restartApp = () => frameRef.current.contentWindow.location.reload()

  async function resetApp (launchOptions) {
    await axios.put('/control-api/launch-state', launchOptions)
    restartApp()
  }

  return (
    <View style={[styles.pane, { backgroundColor: colors.tintedSurface }]}>
      <iframe
        ref={frameRef}
        title='App preview'
        src='/'
        width={PHONE_WIDTH}
        style={{ flex: 1, maxHeight: PHONE_HEIGHT, border: `1px solid ${colors.border}` }}
      />
      <View style={styles.buttons}>
        <Button compact label='Back' onPress={onBackPress} />
        <Button compact label='Restart' onPress={restartApp} />
        <Button compact label='Reset' onPress={() => resetApp({})} />
        <Button compact label='First launch' onPress={() => resetApp({ isFirstLaunch: true })} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  pane: { justifyContent: 'center', gap: spacing.md, padding: spacing.xl },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' }
})
