import { StyleSheet, View } from 'react-native'

import { SkeletonBlock } from '#app/components/common/skeleton-block.jsx'

export function DescriptionSkeleton () {
  return (
    <View accessible role='progressbar' aria-label='Loading the description' style={styles.lines}>
      <SkeletonBlock height={10} />
      <SkeletonBlock width='60%' height={10} />
    </View>
  )
}

const styles = StyleSheet.create({
  lines: { gap: 10, paddingVertical: 5 }
})
