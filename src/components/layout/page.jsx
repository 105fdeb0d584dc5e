import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '#app/components/common/icon-button.jsx'
import { useGoBack } from '#app/hooks/use-go-back.js'
import { PageBody } from './page-body.jsx'
import { PageHeader } from './page-header.jsx'

/** The frame of a page that covers the tabs. `footer` is a `FooterBar`. */
export function Page ({ title, titleContent, actions, footer, hasConnectionBanner, children }) {
  const goBack = useGoBack()
  const insets = useSafeAreaInsets()
  const backButton = <IconButton icon='arrow-left' label='Go back' onPress={goBack} />

  return (
    <View role='main' style={[styles.page, !footer && { paddingBottom: insets.bottom }]}>
      <PageHeader leading={backButton} title={title} titleContent={titleContent}>
        {actions}
      </PageHeader>
      <PageBody hasConnectionBanner={hasConnectionBanner}>{children}</PageBody>
      {footer}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 }
})
