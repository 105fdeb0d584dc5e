import { useEffect, useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { formatInitials } from '#app/formatting/labels.js'
import { useIsOffline } from '#app/hooks/use-is-offline.js'
import { getTileColor } from '#app/styles/palette.js'
import { Text } from './text.jsx'

/** The image at `url`, or the initials of `name` when there is none or it fails to load. */
export function Picture ({ url, name, initialsSize, resizeMode, style, children }) {
  const { colors } = useTheme()
  const isOffline = useIsOffline()
  // A recycled list row receives another `url`, so the failure is stored per URL.
  const [failedUrl, setFailedUrl] = useState(null)
  const hasImage = Boolean(url) && url !== failedUrl
  const backgroundColor = hasImage ? colors.divider : getTileColor(name)

  // An image that failed while the server was unreachable loads again after the reconnect.
  useEffect(() => {
    if (!isOffline) setFailedUrl(null)
  }, [isOffline])

  return (
    <View style={[styles.picture, { backgroundColor }, style]}>
      {hasImage && (
        <Image
          aria-hidden
          source={{ uri: url }}
          resizeMode={resizeMode}
          resizeMethod='resize'
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {!hasImage && (
        <Text
          aria-hidden
          variant='title'
          color='onTile'
          allowFontScaling={false}
          style={{ fontSize: initialsSize, lineHeight: initialsSize * 1.25 }}
        >
          {formatInitials(name)}
        </Text>
      )}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' }
})
