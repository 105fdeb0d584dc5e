import { StyleSheet } from 'react-native'

import { spacing, TOUCH_TARGET_SIZE } from '#app/styles/metrics.js'
import { ListRow } from './list-row.jsx'

/** A `ListRow` for use inside a `Section`. A pressable one ends in a chevron. */
export function SectionRow (rowProps) {
  return (
    <ListRow
      titleVariant='row'
      hasChevron={Boolean(rowProps.onPress)}
      style={styles.row}
      {...rowProps}
    />
  )
}

const styles = StyleSheet.create({
  // The negative margin extends the ripple to the border of the section.
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    gap: spacing.sm,
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderBottomWidth: 0
  }
})
