import { StyleSheet, View } from 'react-native'
import { Outlet } from 'react-router-native'

import { useAlerts } from '#app/hooks/use-alerts.js'
import { useHardwareBack } from '#app/hooks/use-hardware-back.js'
import { useKodiPolling } from '#app/hooks/use-kodi-polling.js'
import { Toast } from './toast.jsx'

export function RootLayout () {
  useHardwareBack()
  useKodiPolling()
  useAlerts()

  return (
    <>
      <View style={styles.pages}><Outlet /></View>
      <Toast />
    </>
  )
}

const styles = StyleSheet.create({
  pages: { flex: 1, overflow: 'hidden' }
})
