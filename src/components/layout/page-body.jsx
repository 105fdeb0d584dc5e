import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { BannerSuppressionContext } from '#app/hooks/use-banner-suppression.js'
import { ConnectionBanner } from './connection-banner.jsx'

/** The content of a page, below the connection banner. */
export function PageBody ({ hasConnectionBanner = true, children }) {
  const [isBannerSuppressed, setIsBannerSuppressed] = useState(false)

  return (
    <BannerSuppressionContext value={setIsBannerSuppressed}>
      {hasConnectionBanner && !isBannerSuppressed && <ConnectionBanner />}
      <View style={styles.content}>{children}</View>
    </BannerSuppressionContext>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1 }
})
