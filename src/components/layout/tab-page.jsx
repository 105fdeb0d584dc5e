import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { IconButton } from '#app/components/common/icon-button.jsx'
import { paths } from '#app/navigation/paths.js'
import { ConnectionBanner } from './connection-banner.jsx'
import { PageHeader } from './page-header.jsx'

/** The frame of a tab. Its header ends with `actions` and the Settings button. */
export function TabPage ({ title, titleContent, actions, hasConnectionBanner = true, children }) {
  const navigate = useNavigate()

  return (
    <View role='main' style={styles.fill}>
      <PageHeader title={title} titleContent={titleContent}>
        {actions}
        <IconButton icon='cog-outline' label='Settings' onPress={() => navigate(paths.settings)} />
      </PageHeader>
      {hasConnectionBanner && <ConnectionBanner />}
      <View style={styles.fill}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
