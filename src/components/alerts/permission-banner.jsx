import { StyleSheet, View } from 'react-native'

import { Banner } from '#app/components/layout/banner.jsx'
import { useDeviceAdapters } from '#app/hooks/use-device-adapters.js'
import { spacing } from '#app/styles/metrics.js'

export function PermissionBanner () {
  const { notifications } = useDeviceAdapters()

  return (
    <View style={styles.container}>
      <Banner
        icon='bell-off-outline'
        title='Notifications are off'
        message='Allow them in system settings'
        actionLabel='Turn on'
        onAction={() => notifications.openSettings()}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  // The negative margin extends the banner to the border of the section.
  container: { marginHorizontal: -spacing.md, marginVertical: spacing.xs }
})
