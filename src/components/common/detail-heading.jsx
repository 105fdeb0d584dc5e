import { StyleSheet, View } from 'react-native'

import { formatEpisodeLabel } from '#app/formatting/labels.js'
import { spacing } from '#app/styles/metrics.js'
import { Text } from './text.jsx'

/** The title and episode of `item`, a program or a recording. `children` are further lines. */
export function DetailHeading ({ item, children }) {
  const episodeLabel = formatEpisodeLabel(item)

  return (
    <View style={styles.heading}>
      <Text role='heading' variant='title'>{item.title}</Text>
      {Boolean(episodeLabel) && <Text>{episodeLabel}</Text>}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs }
})
