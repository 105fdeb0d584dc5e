import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { PAGE_MARGIN, spacing } from '#app/styles/metrics.js'
import { SkeletonBlock } from './skeleton-block.jsx'

const TITLE_WIDTHS_PERCENT = [76, 62, 84, 54, 70, 80, 58, 72]

const PICTURE_SIZES = {
  thumbnail: { width: 96, height: 54 },
  logo: { width: 40, height: 40 }
}

/** Placeholder rows for a list that is loading. `picture` is `thumbnail`, `logo` or absent. */
export function SkeletonRows ({ picture }) {
  const { colors } = useTheme()

  return (
    <View accessible role='progressbar' aria-label='Loading' style={styles.list}>
      {TITLE_WIDTHS_PERCENT.map((widthPercent) => (
        <View key={widthPercent} style={[styles.row, { borderColor: colors.divider }]}>
          {picture && <SkeletonBlock {...PICTURE_SIZES[picture]} />}
          <View style={styles.lines}>
            <SkeletonBlock width={`${widthPercent}%`} height={12} />
            <SkeletonBlock width={`${widthPercent - 26}%`} height={10} />
          </View>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', paddingTop: spacing.sm },
  row: {
    height: 75,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: PAGE_MARGIN,
    borderBottomWidth: 1
  },
  lines: { flex: 1, gap: 10 }
})
