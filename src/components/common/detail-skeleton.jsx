import { StyleSheet, View } from 'react-native'

import { spacing, THUMBNAIL_ASPECT_RATIO } from '#app/styles/metrics.js'
import { DetailScrollView } from './detail-scroll-view.jsx'
import { SkeletonBlock } from './skeleton-block.jsx'

/** The placeholder for a detail page that is loading: a large picture, then text. */
export function DetailSkeleton () {
  return (
    <DetailScrollView header={<SkeletonBlock style={styles.thumbnail} />}>
      <View accessible role='progressbar' aria-label='Loading' style={styles.lines}>
        <SkeletonBlock width='76%' height={22} />
        <SkeletonBlock width='48%' height={12} />
      </View>
      <View style={styles.lines}>
        <SkeletonBlock height={10} />
        <SkeletonBlock height={10} />
        <SkeletonBlock width='60%' height={10} />
      </View>
    </DetailScrollView>
  )
}

const styles = StyleSheet.create({
  thumbnail: { aspectRatio: THUMBNAIL_ASPECT_RATIO },
  lines: { gap: 10, paddingVertical: spacing.xs }
})
