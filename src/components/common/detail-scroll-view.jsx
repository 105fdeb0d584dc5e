import { ScrollView, StyleSheet, View } from 'react-native'

import { useIsLandscape } from '#app/hooks/use-is-landscape.js'
import { PAGE_MARGIN, pageContentStyle } from '#app/styles/metrics.js'

/** Scrolls `children` below `header`, such as a large `Thumbnail`, or beside it in landscape. */
export function DetailScrollView ({ header, children }) {
  const isLandscape = useIsLandscape()

  return (
    <View style={styles.columns}>
      {isLandscape && Boolean(header) && <View style={styles.headerColumn}>{header}</View>}
      <ScrollView style={styles.contentColumn}>
        {!isLandscape && header}
        <View style={pageContentStyle}>{children}</View>
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  headerColumn: { width: '40%', overflow: 'hidden', padding: PAGE_MARGIN, paddingRight: 0 },
  contentColumn: { flex: 1 }
})
