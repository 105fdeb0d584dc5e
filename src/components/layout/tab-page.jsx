import { StyleSheet, View } from 'react-native'
import { useNavigate } from 'react-router-native'

import { IconButton } from '#app/components/common/icon-button.jsx'
import { paths } from '#app/navigation/paths.js'
import { PageBody } from './page-body.jsx'
import { PageHeader } from './page-header.jsx'

/** The frame of a tab. Its header ends with `actions` and the Settings button. */
export function TabPage ({ title, titleContent, actions, hasConnectionBanner, children }) {
  const navigate = useNavigate()

  return (
    <View role='main' style={styles.page}>
      <PageHeader title={title} titleContent={titleContent}>
        {actions}
        <IconButton icon='cog-outline' label='Settings' onPress={() => navigate(paths.settings)} />
      </PageHeader>
      <PageBody hasConnectionBanner={hasConnectionBanner}>{children}</PageBody>
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 }
})
